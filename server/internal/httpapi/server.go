// Package httpapi serves the OpenAPI document's operations. Middleware enforces what the document
// declares; each handler only passes the request to a service.
package httpapi

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/prometheus/client_golang/prometheus"

	"readback/api"
	"readback/internal/auth"
	"readback/internal/config"
	"readback/internal/core"
	"readback/internal/directory"
	"readback/internal/fleet"
	"readback/internal/heartrate"
	"readback/internal/incident"
	"readback/internal/integration"
	"readback/internal/license"
	"readback/internal/media"
	"readback/internal/messaging"
	"readback/internal/problem"
	"readback/internal/realtime"
	"readback/internal/snapshot"
	"readback/internal/tracking"
	"readback/internal/webhook"
)

const minCompressedBytes = 4096

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// Services holds the service of every feature.
type Services struct {
	core.Dependencies
	Auth         *auth.Service
	Directory    *directory.Service
	Licenses     *license.Service
	Messaging    *messaging.Service
	Tracking     *tracking.Service
	Integrations *integration.Service
	Incidents    *incident.Service
	Fleet        *fleet.Service
	Webhooks     *webhook.Service
	Media        *media.Service
	HeartRate    *heartrate.Service
	Realtime     *realtime.Hub
	Snapshots    *snapshot.Service
}

// Server implements api.StrictServerInterface.
type Server struct {
	Services
	limits           config.Limits
	callerLimiter    *rateLimiter
	anonymousLimiter *rateLimiter
}

// NewHandler returns the handler of the whole API, and registers its metrics.
func NewHandler(services Services, settings config.Config, metrics prometheus.Registerer) (http.Handler, error) {
	operations, err := LoadOperations()
	if err != nil {
		return nil, err
	}
	s := &Server{
		Services:         services,
		limits:           settings.Limits,
		callerLimiter:    newRateLimiter(settings.Limits.RequestsPerSecond, services.Clock),
		anonymousLimiter: newRateLimiter(settings.Limits.AnonymousRequestsPerSecond, services.Clock),
	}

	engine := gin.New()
	engine.ContextWithFallback = true
	engine.HandleMethodNotAllowed = true
	engine.RedirectTrailingSlash = false
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	engine.Use(s.observeRequests(metrics), s.setCommonHeaders, s.recoverPanic, limitBodyStalls)
	engine.NoRoute(func(c *gin.Context) {
		writeProblem(c, problem.New(api.ProblemCodeNotFound, "no route matches the path"))
	})
	engine.NoMethod(func(c *gin.Context) {
		writeProblem(c, problem.New(api.ProblemCodeMethodNotAllowed, "the route does not support the method"))
	})

	strictHandler := api.NewStrictHandlerWithOptions(s, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeBindingProblem,
		HandlerErrorFunc:         writeProblem,
		ResponseErrorHandlerFunc: writeProblem,
	})
	api.RegisterHandlersWithOptions(engine.Group("", s.recordIntegrationError, s.guardOperations(operations)), strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeBindingProblem(c, err) },
	})

	compress, err := gzhttp.NewWrapper(gzhttp.MinSize(minCompressedBytes), gzhttp.ContentTypes([]string{"application/json", "application/gpx+xml"}))
	if err != nil {
		return nil, err
	}
	return compress(engine), nil
}
