package faulttest

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/stretchr/testify/assert"

	"readback/internal/apitest"
)

const retryDelay = 25 * time.Millisecond

// errUnavailable marks the failures that an outage may cause. Any other, a 500 included, fails the test.
var errUnavailable = errors.New("the server is unavailable")

// phone calls the API as the app does: it repeats a request until the server confirms it.
type phone struct {
	deployment *deployment
	user       *apitest.User
	index      int
	retryCount atomic.Int64
}

// repeatUntilDone returns false when the test has ended or attempt has failed it.
func (p *phone) repeatUntilDone(ctx context.Context, attempt func(address string) error) bool {
	for {
		err := errUnavailable
		if address, isAvailable := p.deployment.selectAddress(p.index); isAvailable {
			err = attempt(address)
		}
		if !errors.Is(err, errUnavailable) {
			return assert.NoError(p.deployment.t, err)
		}
		p.retryCount.Add(1)
		select {
		case <-ctx.Done():
			return false
		case <-time.After(retryDelay):
		}
	}
}

func (p *phone) postUntilConfirmed(ctx context.Context, path string, body, result any) bool {
	return p.repeatUntilDone(ctx, func(address string) error {
		return p.sendRequest(ctx, http.MethodPost, "http://"+address+path, body, result)
	})
}

func (p *phone) newHeader() http.Header {
	return http.Header{"Authorization": {"Bearer " + p.user.Token}, "Content-Type": {"application/json"}}
}

func (p *phone) sendRequest(ctx context.Context, method, url string, body, result any) error {
	var encoded bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&encoded).Encode(body); err != nil {
			return err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, url, &encoded)
	if err != nil {
		return err
	}
	request.Header = p.newHeader()
	response, err := p.deployment.HTTPClient.Do(request)
	if err != nil {
		return errUnavailable
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	if err != nil {
		return errUnavailable
	}
	if response.StatusCode != http.StatusOK {
		return classifyStatus(response, content)
	}
	return json.Unmarshal(content, result)
}

func classifyStatus(response *http.Response, content []byte) error {
	if response.StatusCode == http.StatusServiceUnavailable {
		return errUnavailable
	}
	return fmt.Errorf("%s returned status %d: %s", response.Request.URL.Path, response.StatusCode, content)
}
