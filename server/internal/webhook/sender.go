package webhook

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"net/netip"
	"net/url"
	"strconv"
	"syscall"
	"time"

	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
)

const requestTimeout = 15 * time.Second

// target is where an endpoint's webhooks go and what signs them. It is stored encrypted.
type target struct {
	URL    string `json:"url"`
	Secret string `json:"secret"`
}

// request is one attempt to deliver a webhook.
type request struct {
	target          target
	allowedNetworks []netip.Prefix
	messageID       string
	body            []byte
	sentAt          time.Time
}

// response is the receiver's answer. retryAfter is 0 without a Retry-After header.
type response struct {
	statusCode int
	retryAfter time.Duration
}

// send posts a signed webhook. Its error never holds the URL, which can contain a token.
func (r request) send(ctx context.Context) (response, error) {
	httpRequest, err := r.newHTTPRequest(ctx)
	if err != nil {
		return response{}, removeURL(err)
	}
	httpResponse, err := newHTTPClient(httpRequest.URL.Scheme == "https", r.allowedNetworks).Do(httpRequest)
	if err != nil {
		return response{}, removeURL(err)
	}
	defer httpResponse.Body.Close()
	return response{
		statusCode: httpResponse.StatusCode,
		retryAfter: parseRetryAfter(httpResponse.Header.Get("Retry-After"), r.sentAt),
	}, nil
}

func (r request) newHTTPRequest(ctx context.Context) (*http.Request, error) {
	signer, err := standardwebhooks.NewWebhook(r.target.Secret)
	if err != nil {
		return nil, fmt.Errorf("read signing secret: %w", err)
	}
	signature, err := signer.Sign(r.messageID, r.sentAt, r.body)
	if err != nil {
		return nil, fmt.Errorf("sign webhook: %w", err)
	}
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodPost, r.target.URL, bytes.NewReader(r.body))
	if err != nil {
		return nil, err
	}
	httpRequest.Header.Set("Content-Type", "application/json")
	httpRequest.Header.Set("User-Agent", "Readback")
	httpRequest.Header.Set(standardwebhooks.HeaderWebhookID, r.messageID)
	httpRequest.Header.Set(standardwebhooks.HeaderWebhookTimestamp, strconv.FormatInt(r.sentAt.Unix(), 10))
	httpRequest.Header.Set(standardwebhooks.HeaderWebhookSignature, signature)
	return httpRequest, nil
}

// newHTTPClient returns a client that checks each resolved address just before it connects, so a
// changed DNS answer cannot reach a private host. It uses no proxy and keeps no connection, either
// of which would bypass that check.
func newHTTPClient(usesTLS bool, allowedNetworks []netip.Prefix) *http.Client {
	dialer := &net.Dialer{Control: func(_, address string, _ syscall.RawConn) error {
		addressPort, err := netip.ParseAddrPort(address)
		if err != nil {
			return err
		}
		return checkAddress(addressPort.Addr(), usesTLS, allowedNetworks)
	}}
	return &http.Client{
		Timeout:       requestTimeout,
		Transport:     &http.Transport{DialContext: dialer.DialContext, DisableKeepAlives: true},
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
}

func removeURL(err error) error {
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		return urlError.Err
	}
	return err
}

// parseRetryAfter reads a delay in seconds or an HTTP date, and returns 0 for anything else.
func parseRetryAfter(header string, now time.Time) time.Duration {
	if seconds, err := strconv.ParseUint(header, 10, 32); err == nil {
		return time.Duration(seconds) * time.Second
	}
	if date, err := http.ParseTime(header); err == nil {
		return max(date.Sub(now), 0)
	}
	return 0
}
