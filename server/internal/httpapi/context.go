package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"readback/api"
	"readback/internal/auth"
	"readback/internal/core"
)

type (
	identityKey    struct{}
	integrationKey struct{}
)

// copyContext gives handlers a context that ends with the request and that Gin does not reuse.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

func setContextValue(c *gin.Context, key, value any) {
	c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), key, value))
}

func getIdentity(ctx context.Context) auth.Identity {
	return ctx.Value(identityKey{}).(auth.Identity)
}

// getCaller returns the user of an operation that needs a user token.
func getCaller(ctx context.Context) core.Caller {
	return getIdentity(ctx).Caller
}

// getIntegrationCaller returns the integration of an operation that needs an integration key.
func getIntegrationCaller(ctx context.Context) core.IntegrationCaller {
	return ctx.Value(integrationKey{}).(core.IntegrationCaller)
}

// getHTTPRequest returns the request, for what the generated request objects leave out.
func getHTTPRequest(ctx context.Context) *http.Request {
	return ctx.Value(gin.ContextRequestKey).(*http.Request)
}
