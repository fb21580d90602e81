package httpapi

import (
	"context"
	"encoding/json"
	"net/http"

	"readback/api"
	"readback/internal/eventlog"
)

// GetSnapshot implements api.StrictServerInterface.
func (s *Server) GetSnapshot(ctx context.Context, _ api.GetSnapshotRequestObject) (api.GetSnapshotResponseObject, error) {
	snapshot, err := s.Snapshots.GetSnapshot(ctx, getCaller(ctx))
	return api.GetSnapshot200JSONResponse(snapshot), err
}

// ListEvents implements api.StrictServerInterface.
func (s *Server) ListEvents(ctx context.Context, request api.ListEventsRequestObject) (api.ListEventsResponseObject, error) {
	cursor, err := eventlog.ParseCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	caller := getCaller(ctx)
	page, err := s.Events.ReadPage(ctx, eventlog.Reader{AgencyID: caller.AgencyID, UserID: caller.UserID, IsCommand: caller.IsCommand()}, cursor)
	return eventPageResponse(page), err
}

type eventPageResponse eventlog.Page

func (r eventPageResponse) VisitListEventsResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/json")
	return json.NewEncoder(writer).Encode(r)
}

// OpenWebSocket implements api.StrictServerInterface.
func (s *Server) OpenWebSocket(ctx context.Context, _ api.OpenWebSocketRequestObject) (api.OpenWebSocketResponseObject, error) {
	return upgradeResponse(func(writer http.ResponseWriter) error {
		return s.Realtime.Connect(writer, getHTTPRequest(ctx), getIdentity(ctx))
	}), nil
}

type upgradeResponse func(writer http.ResponseWriter) error

func (upgrade upgradeResponse) VisitOpenWebSocketResponse(writer http.ResponseWriter) error {
	return upgrade(writer)
}
