package httpapi

import (
	"context"

	"readback/api"
	"readback/internal/directory"
)

// ListUsers implements api.StrictServerInterface.
func (s *Server) ListUsers(ctx context.Context, _ api.ListUsersRequestObject) (api.ListUsersResponseObject, error) {
	users, err := directory.ListUsers(ctx, s.Queries, getCaller(ctx).AgencyID, nil)
	return api.ListUsers200JSONResponse{Items: users}, err
}

// ListTeams implements api.StrictServerInterface.
func (s *Server) ListTeams(ctx context.Context, _ api.ListTeamsRequestObject) (api.ListTeamsResponseObject, error) {
	teams, err := directory.ListTeams(ctx, s.Queries, getCaller(ctx).AgencyID, nil)
	return api.ListTeams200JSONResponse{Items: teams}, err
}
