package httpapi

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"readback/api"
)

// The security schemes of the OpenAPI document.
const (
	SchemeNone        = ""
	SchemeUserToken   = "userToken"
	SchemeDispatchKey = "dispatchKey"
	SchemeFleetKey    = "fleetKey"
)

// Operation is what the OpenAPI document declares about one route.
type Operation struct {
	Route  *routers.Route
	Scheme string
	// Roles is empty when every role may call the operation.
	Roles           []api.Role
	IsLicenseExempt bool
}

// LoadOperations returns the document's operations, keyed like "GET /media/:id".
func LoadOperations() (map[string]Operation, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]Operation{}
	for path, item := range document.Paths.Map() {
		for method, declared := range item.Operations() {
			route := &routers.Route{Spec: document, Path: path, PathItem: item, Method: method, Operation: declared}
			operations[method+" "+toGinPattern.Replace(path)] = buildOperation(route)
		}
	}
	return operations, nil
}

func buildOperation(route *routers.Route) Operation {
	operation := Operation{Route: route, IsLicenseExempt: route.Operation.Extensions["x-license-exempt"] == true}
	requirements := route.Spec.Security
	if route.Operation.Security != nil {
		requirements = *route.Operation.Security
	}
	for _, requirement := range requirements {
		for scheme := range requirement {
			operation.Scheme = scheme
		}
	}
	if roles, isRestricted := route.Operation.Extensions["x-roles"]; isRestricted {
		for _, role := range roles.([]any) {
			operation.Roles = append(operation.Roles, api.Role(role.(string)))
		}
	}
	return operation
}

func (o Operation) acceptsContentType(contentType string) bool {
	body := o.Route.Operation.RequestBody
	return body != nil && body.Value.Content[contentType] != nil
}
