package httpapi

import (
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"readback/api"
	"readback/internal/core"
	"readback/internal/problem"
)

// guardOperations lets a request reach its handler only if it meets all that the document declares.
// No body is read before the caller is authorized.
func (s *Server) guardOperations(operations map[string]Operation) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation, isDeclared := operations[c.Request.Method+" "+c.FullPath()]
		if !isDeclared {
			writeProblem(c, fmt.Errorf("route %s is not in the OpenAPI document", c.FullPath()))
			return
		}
		err := s.authorize(c, operation)
		if err == nil {
			err = s.validateRequest(c, operation)
		}
		if err != nil {
			writeProblem(c, err)
		}
	}
}

func (s *Server) authorize(c *gin.Context, operation Operation) (err error) {
	switch operation.Scheme {
	case SchemeNone:
		// The health checks are the only anonymous GET routes, and a load balancer must always reach them.
		if c.Request.Method == http.MethodGet {
			return nil
		}
		return s.anonymousLimiter.admit(c.ClientIP())
	case SchemeUserToken:
		err = s.authorizeUser(c, operation)
	case SchemeDispatchKey:
		err = s.authorizeIntegration(c, core.IntegrationKindDispatch)
	case SchemeFleetKey:
		err = s.authorizeIntegration(c, core.IntegrationKindFleet)
	default:
		return fmt.Errorf("security scheme %q is not implemented", operation.Scheme)
	}
	// Only refused credentials count against the address, so they cannot lock out a valid token behind it.
	if problem.HasCode(err, api.ProblemCodeUnauthorized) {
		if limitErr := s.anonymousLimiter.admit(c.ClientIP()); limitErr != nil {
			return limitErr
		}
	}
	return err
}

func (s *Server) authorizeUser(c *gin.Context, operation Operation) error {
	identity, err := s.Auth.Authenticate(c.Request.Context(), getUserToken(c.Request))
	if err != nil {
		return err
	}
	setContextValue(c, identityKey{}, identity)
	if err := s.callerLimiter.admit(identity.Caller.UserID.String()); err != nil {
		return err
	}
	if !operation.IsLicenseExempt {
		if err := s.checkLicense(identity.License); err != nil {
			return err
		}
	}
	if len(operation.Roles) > 0 && !slices.Contains(operation.Roles, identity.Caller.Role) {
		return problem.New(api.ProblemCodeForbidden, "role must be one of %v; got %s", operation.Roles, identity.Caller.Role)
	}
	return nil
}

func (s *Server) authorizeIntegration(c *gin.Context, kind core.IntegrationKind) error {
	ctx := c.Request.Context()
	caller, err := s.Integrations.AuthenticateKey(ctx, getIntegrationKey(c.Request, kind))
	if err != nil {
		return err
	}
	setContextValue(c, integrationKey{}, caller)
	if err := s.callerLimiter.admit(caller.IntegrationID.String()); err != nil {
		return err
	}
	if caller.Kind != kind {
		return problem.New(api.ProblemCodeForbidden, "the route needs a %s key; got a %s key", kind, caller.Kind)
	}
	term, err := s.Queries.GetLicenseTerm(ctx, caller.AgencyID)
	if err != nil {
		return fmt.Errorf("get license: %w", err)
	}
	return s.checkLicense(core.LicenseTerm(term))
}

func (s *Server) checkLicense(term core.LicenseTerm) error {
	if !term.IsValid(s.Clock.Now()) {
		return problem.New(api.ProblemCodeLicenseInactive, "the agency's license is missing, suspended or expired")
	}
	return nil
}

func getBearerToken(request *http.Request) string {
	scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

// getUserToken also reads the subprotocols, because a browser cannot add a header to a WebSocket request.
func getUserToken(request *http.Request) string {
	if subprotocols := websocket.Subprotocols(request); len(subprotocols) == 2 && subprotocols[0] == "bearer" {
		return subprotocols[1]
	}
	return getBearerToken(request)
}

func getIntegrationKey(request *http.Request, kind core.IntegrationKind) string {
	if _, password, isBasic := request.BasicAuth(); isBasic {
		return password
	}
	if key := getBearerToken(request); key != "" || kind != core.IntegrationKindFleet {
		return key
	}
	return request.URL.Query().Get("key")
}
