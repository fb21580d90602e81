FROM golang:1.26-bookworm AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /out/readback ./cmd/readback && mkdir /out/media

# The image holds CA certificates and time zone data, and runs as user 65532.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /out/readback /usr/local/bin/readback
COPY --from=build --chown=65532:65532 /out/media /var/lib/readback/media
ENV LISTEN_ADDRESS=:8443
EXPOSE 8443
ENTRYPOINT ["/usr/local/bin/readback"]
CMD ["serve"]
