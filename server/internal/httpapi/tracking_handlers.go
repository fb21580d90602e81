package httpapi

import (
	"context"

	"readback/api"
	"readback/internal/tracking"
)

// CreateFixBatch implements api.StrictServerInterface.
func (s *Server) CreateFixBatch(ctx context.Context, request api.CreateFixBatchRequestObject) (api.CreateFixBatchResponseObject, error) {
	result, err := s.Tracking.CreateFixBatch(ctx, getCaller(ctx), request.Body.Fixes)
	return api.CreateFixBatch200JSONResponse(result), err
}

// ListPositions implements api.StrictServerInterface.
func (s *Server) ListPositions(ctx context.Context, _ api.ListPositionsRequestObject) (api.ListPositionsResponseObject, error) {
	positions, err := s.Tracking.ListPositions(ctx, getCaller(ctx))
	return api.ListPositions200JSONResponse{Items: positions}, err
}

// ListTrackingStates implements api.StrictServerInterface.
func (s *Server) ListTrackingStates(ctx context.Context, _ api.ListTrackingStatesRequestObject) (api.ListTrackingStatesResponseObject, error) {
	states, err := s.Tracking.ListStates(ctx, getCaller(ctx))
	return api.ListTrackingStates200JSONResponse{Items: states}, err
}

// GetTrackingConfig implements api.StrictServerInterface.
func (s *Server) GetTrackingConfig(ctx context.Context, _ api.GetTrackingConfigRequestObject) (api.GetTrackingConfigResponseObject, error) {
	caller := getCaller(ctx)
	config, err := tracking.GetConfig(ctx, s.Queries, caller.AgencyID, caller.UserID)
	return api.GetTrackingConfig200JSONResponse{TrackingConfigResponseJSONResponse: api.TrackingConfigResponseJSONResponse(config)}, err
}

// UpdateTrackingConfig implements api.StrictServerInterface.
func (s *Server) UpdateTrackingConfig(ctx context.Context, request api.UpdateTrackingConfigRequestObject) (api.UpdateTrackingConfigResponseObject, error) {
	config, err := s.Tracking.UpdateOwnConfig(ctx, getCaller(ctx), *request.Body)
	return api.UpdateTrackingConfig200JSONResponse{TrackingConfigResponseJSONResponse: api.TrackingConfigResponseJSONResponse(config)}, err
}

// ConfirmTrackingConfig implements api.StrictServerInterface.
func (s *Server) ConfirmTrackingConfig(ctx context.Context, request api.ConfirmTrackingConfigRequestObject) (api.ConfirmTrackingConfigResponseObject, error) {
	return api.ConfirmTrackingConfig204Response{}, s.Tracking.ConfirmConfig(ctx, getCaller(ctx), request.Body.Version)
}
