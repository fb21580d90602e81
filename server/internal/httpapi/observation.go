package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"readback/internal/auth"
)

const requestIDHeader = "X-Request-Id"

func (s *Server) setCommonHeaders(c *gin.Context) {
	c.Header(requestIDHeader, uuid.NewString())
	c.Header("X-Server-Time", strconv.FormatInt(s.Clock.Now().UnixMilli(), 10))
	// A phone's HTTP cache is not encrypted.
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// observeRequests logs and measures each request by its route pattern, never by its URL, which can
// hold a key or coordinates.
func (s *Server) observeRequests(metrics prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "readback_http_request_duration_seconds",
		Help: "Duration of HTTP requests.",
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		duration := time.Since(startedAt)

		route := "unmatched"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		durations.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(duration.Seconds())
		s.logRequest(c, route, duration)
	}
}

func (s *Server) logRequest(c *gin.Context, route string, duration time.Duration) {
	ctx, level := c.Request.Context(), slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("request_id", c.Writer.Header().Get(requestIDHeader)),
		slog.String("route", route),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_ms", duration.Milliseconds()),
	}
	if identity, isUser := ctx.Value(identityKey{}).(auth.Identity); isUser {
		attributes = append(attributes, slog.String("user_id", identity.Caller.UserID.String()))
	}
	if failure := c.Errors.Last(); failure != nil {
		// A refusal's detail can quote the request, so only the text of a server failure is logged.
		code := classifyError(failure.Err).Code
		attributes = append(attributes, slog.String("code", string(code)))
		if statusByCode[code] >= http.StatusInternalServerError && ctx.Err() == nil {
			level, attributes = slog.LevelError, append(attributes, slog.String("error", failure.Err.Error()))
		}
	}
	s.Logger.LogAttrs(ctx, level, "request", attributes...)
}

// recoverPanic replaces Gin's recovery, which logs the request's URL and headers.
func (s *Server) recoverPanic(c *gin.Context) {
	defer func() {
		switch recovered := recover(); recovered {
		case nil:
		case http.ErrAbortHandler:
			panic(recovered)
		default:
			writeProblem(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}
