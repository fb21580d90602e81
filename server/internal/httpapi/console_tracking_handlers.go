package httpapi

import (
	"context"
	"io"
	"net/http"

	"readback/api"
	"readback/internal/tracking"
)

// ListConsoleTrackingStates implements api.StrictServerInterface.
func (s *Server) ListConsoleTrackingStates(ctx context.Context, _ api.ListConsoleTrackingStatesRequestObject) (api.ListConsoleTrackingStatesResponseObject, error) {
	states, err := s.Tracking.ListConsoleStates(ctx, getCaller(ctx).AgencyID)
	return api.ListConsoleTrackingStates200JSONResponse{Items: states}, err
}

// GetConsoleTrackingConfig implements api.StrictServerInterface.
func (s *Server) GetConsoleTrackingConfig(ctx context.Context, request api.GetConsoleTrackingConfigRequestObject) (api.GetConsoleTrackingConfigResponseObject, error) {
	config, err := tracking.GetConfig(ctx, s.Queries, getCaller(ctx).AgencyID, request.ID)
	return api.GetConsoleTrackingConfig200JSONResponse{TrackingConfigResponseJSONResponse: api.TrackingConfigResponseJSONResponse(config)}, err
}

// UpdateConsoleTrackingConfig implements api.StrictServerInterface.
func (s *Server) UpdateConsoleTrackingConfig(ctx context.Context, request api.UpdateConsoleTrackingConfigRequestObject) (api.UpdateConsoleTrackingConfigResponseObject, error) {
	config, err := s.Tracking.UpdateConsoleConfig(ctx, getCaller(ctx), request.ID, *request.Body)
	return api.UpdateConsoleTrackingConfig200JSONResponse{TrackingConfigResponseJSONResponse: api.TrackingConfigResponseJSONResponse(config)}, err
}

// ListUserFixes implements api.StrictServerInterface.
func (s *Server) ListUserFixes(ctx context.Context, request api.ListUserFixesRequestObject) (api.ListUserFixesResponseObject, error) {
	query := tracking.HistoryQuery{AgencyID: getCaller(ctx).AgencyID, UserID: request.ID, From: request.Params.From, To: request.Params.To}
	page, err := s.Tracking.ListHistory(ctx, query, request.Params.Cursor)
	return api.ListUserFixes200JSONResponse(page), err
}

// DownloadUserTrack implements api.StrictServerInterface.
func (s *Server) DownloadUserTrack(ctx context.Context, request api.DownloadUserTrackRequestObject) (api.DownloadUserTrackResponseObject, error) {
	query := tracking.HistoryQuery{AgencyID: getCaller(ctx).AgencyID, UserID: request.ID, From: request.Params.From, To: request.Params.To}
	writeTrack, err := s.Tracking.PrepareTrack(ctx, query)
	return trackResponse(writeTrack), err
}

// trackResponse streams GPX straight to the connection.
type trackResponse func(writer io.Writer) error

func (writeTrack trackResponse) VisitDownloadUserTrackResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/gpx+xml")
	writer.Header().Set("Content-Disposition", `attachment; filename="track.gpx"`)
	return writeTrack(writer)
}
