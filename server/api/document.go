// Package api holds the OpenAPI document and the server code generated from it.
package api

import _ "embed"

// Document is the OpenAPI 3.0.3 source of the API.
//
//go:embed openapi.yaml
var Document []byte
