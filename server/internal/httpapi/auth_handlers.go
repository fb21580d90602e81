package httpapi

import (
	"context"

	"readback/api"
	"readback/internal/auth"
)

// RequestCode implements api.StrictServerInterface.
func (s *Server) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	return api.RequestCode202Response{}, s.Auth.RequestCode(ctx, *request.Body)
}

// VerifyCode implements api.StrictServerInterface.
func (s *Server) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	grant, err := s.Auth.VerifyCode(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	session, err := s.buildSession(ctx, grant)
	return api.VerifyCode200JSONResponse(session), err
}

// RefreshToken implements api.StrictServerInterface.
func (s *Server) RefreshToken(ctx context.Context, _ api.RefreshTokenRequestObject) (api.RefreshTokenResponseObject, error) {
	grant, err := s.Auth.RefreshToken(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	session, err := s.buildSession(ctx, grant)
	return api.RefreshToken200JSONResponse(session), err
}

// SignOut implements api.StrictServerInterface.
func (s *Server) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, s.Auth.SignOut(ctx, getCaller(ctx))
}

func (s *Server) buildSession(ctx context.Context, grant auth.Grant) (api.Session, error) {
	profile, err := s.Snapshots.GetProfile(ctx, s.Queries, grant.AgencyID, grant.UserID)
	return api.Session{Token: grant.Token, User: profile.User, Agency: profile.Agency, License: profile.License}, err
}
