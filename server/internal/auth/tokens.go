package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database"
	"readback/internal/problem"
)

var signingMethod = jwt.SigningMethodHS256

// Identity is what a valid token proves.
type Identity struct {
	Caller         core.Caller
	License        core.LicenseTerm
	TokenExpiresAt time.Time
}

func (s *Service) signToken(sessionID, userID uuid.UUID, expiresAt time.Time) (string, error) {
	claims := jwt.RegisteredClaims{ID: sessionID.String(), Subject: userID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt)}
	return jwt.NewWithClaims(signingMethod, claims).SignedString(s.secret)
}

// Authenticate checks a token against its session, so that an ended session is refused at once.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{signingMethod.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Clock.Now))
	// An expired token has a valid signature, and its phone must still learn of a revocation.
	isExpired := errors.Is(err, jwt.ErrTokenExpired)
	sessionID, idErr := uuid.Parse(claims.ID)
	if (err != nil && !isExpired) || idErr != nil {
		return Identity{}, problem.New(api.ProblemCodeUnauthorized, "the bearer token is missing or invalid")
	}
	identity, err := s.CheckSession(ctx, sessionID)
	if err != nil {
		return Identity{}, err
	}
	if isExpired {
		return Identity{}, problem.New(api.ProblemCodeUnauthorized, "the bearer token has expired")
	}
	identity.TokenExpiresAt = claims.ExpiresAt.Time
	return identity, nil
}

// CheckSession returns the caller and license of a session that has not ended.
func (s *Service) CheckSession(ctx context.Context, sessionID uuid.UUID) (Identity, error) {
	row, err := s.Queries.GetSessionCaller(ctx, sessionID)
	switch {
	case err != nil && !database.IsNotFound(err):
		return Identity{}, fmt.Errorf("get session: %w", err)
	case row.IsRevoked:
		return Identity{}, problem.New(api.ProblemCodeTokenRevoked, "an administrator has revoked the session")
	case err != nil || row.EndedAt != nil || !row.IsActive:
		return Identity{}, problem.New(api.ProblemCodeUnauthorized, "the session has ended")
	}
	return Identity{
		Caller: core.Caller{
			UserID: row.UserID, AgencyID: row.AgencyID, SessionID: sessionID,
			DisplayName: row.DisplayName, Role: api.Role(row.Role), Unit: row.Unit,
		},
		License: core.LicenseTerm{Status: row.LicenseStatus, ExpiresAt: row.LicenseExpiresAt},
	}, nil
}
