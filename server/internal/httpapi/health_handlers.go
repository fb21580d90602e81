package httpapi

import (
	"context"
	"time"

	"readback/api"
	"readback/internal/problem"
)

const readinessTimeout = 2 * time.Second

var healthy = api.HealthResponseJSONResponse{Status: "ok"}

// GetLiveness implements api.StrictServerInterface.
func (s *Server) GetLiveness(_ context.Context, _ api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200JSONResponse{HealthResponseJSONResponse: healthy}, nil
}

// GetReadiness implements api.StrictServerInterface.
func (s *Server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if s.Pool.Ping(ctx) != nil {
		return nil, problem.New(api.ProblemCodeUnavailable, "PostgreSQL does not answer")
	}
	return api.GetReadiness200JSONResponse{HealthResponseJSONResponse: healthy}, nil
}
