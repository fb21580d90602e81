package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"fmt"
	"math/big"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/database"
	"readback/internal/database/store"
	"readback/internal/mail"
	"readback/internal/problem"
)

const (
	codeLifetime        = 10 * time.Minute
	validCodeCount      = 3
	possibleCodeCount   = 1_000_000
	maxAgencyCodeLength = 64
	maxEmailLength      = 320
)

// account is what a person typed to name an account, which need not exist.
type account struct {
	store.GetSignInUserParams
	hmac []byte
}

func (s *Service) parseAccount(agencyCode, email string) (account, error) {
	if err := problem.ValidateText("agencyCode", agencyCode, maxAgencyCodeLength); err != nil {
		return account{}, err
	}
	if err := problem.ValidateText("email", email, maxEmailLength); err != nil {
		return account{}, err
	}
	agencyCode, email = strings.ToUpper(strings.TrimSpace(agencyCode)), strings.ToLower(strings.TrimSpace(email))
	return account{
		GetSignInUserParams: store.GetSignInUserParams{AgencyCode: agencyCode, Email: email},
		hmac:                s.computeHMAC("account", agencyCode, email),
	}, nil
}

// RequestCode mails a new code if the account exists. The result does not reveal whether it does.
func (s *Service) RequestCode(ctx context.Context, request api.CodeRequest) error {
	account, err := s.parseAccount(request.AgencyCode, request.Email)
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	return database.Write(ctx, s.Pool, func(tx *database.Tx) error {
		if err := checkAttemptLimits(ctx, tx, account, attemptCodeRequest, now); err != nil {
			return err
		}
		if err := recordAttempt(ctx, tx, account, attemptCodeRequest, now); err != nil {
			return err
		}
		user, err := tx.GetSignInUser(ctx, account.GetSignInUserParams)
		if database.IsNotFound(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("get user: %w", err)
		}
		return s.issueCode(ctx, tx, user, now)
	})
}

func (s *Service) issueCode(ctx context.Context, tx *database.Tx, user store.GetSignInUserRow, now time.Time) error {
	number, err := rand.Int(rand.Reader, big.NewInt(possibleCodeCount))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	err = tx.InsertSignInCode(ctx, store.InsertSignInCodeParams{
		UserID: user.ID, CodeHmac: s.hashCode(user.ID, code), ExpiresAt: now.Add(codeLifetime),
	})
	if err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	return s.Mail.Enqueue(ctx, tx, mail.Message{
		To:      user.Email,
		Subject: "Your Readback sign-in code",
		Body: fmt.Sprintf("Your Readback sign-in code is %s\n\nEnter it within %.0f minutes to sign in to %s.\n"+
			"If you did not ask for it, you can ignore this message.\n", code, codeLifetime.Minutes(), user.AgencyName),
		Lifetime: codeLifetime,
	})
}

func (s *Service) hashCode(userID uuid.UUID, code string) []byte {
	return s.computeHMAC("code", userID.String(), code)
}

// VerifyCode starts a session if the code is one of the account's valid codes, and consumes them all.
func (s *Service) VerifyCode(ctx context.Context, request api.VerifyRequest) (Grant, error) {
	account, err := s.parseAccount(request.AgencyCode, request.Email)
	if err != nil {
		return Grant{}, err
	}
	code, now := strings.Join(strings.Fields(request.Code), ""), s.Clock.Now()

	var grant Grant
	err = database.Write(ctx, s.Pool, func(tx *database.Tx) error {
		if err := checkAttemptLimits(ctx, tx, account, attemptWrongCode, now); err != nil {
			return err
		}
		user, err := s.findCodeOwner(ctx, tx, account, code, now)
		if err != nil {
			return err
		}
		if user == nil {
			// The attempt must be committed, so the refusal is returned after the transaction.
			return recordAttempt(ctx, tx, account, attemptWrongCode, now)
		}
		// No code is left when a concurrent revocation or deactivation has deleted them.
		if consumedCount, err := tx.DeleteUserSignInCodes(ctx, user.ID); err != nil || consumedCount == 0 {
			return err
		}
		if grant, err = s.StartSession(ctx, tx.Queries, user.AgencyID, user.ID); err != nil {
			return err
		}
		return tx.DeleteSignInAttempts(ctx, store.DeleteSignInAttemptsParams{AccountHmac: account.hmac, Kind: attemptCodeRequest})
	})
	if err != nil {
		return Grant{}, err
	}
	if grant.Token == "" {
		return Grant{}, problem.New(api.ProblemCodeInvalidCode, "code is wrong or has expired")
	}
	return grant, nil
}

// findCodeOwner returns the account's user if code is valid, and nil otherwise.
func (s *Service) findCodeOwner(ctx context.Context, tx *database.Tx, account account, code string, now time.Time) (*store.GetSignInUserRow, error) {
	user, err := tx.GetSignInUser(ctx, account.GetSignInUserParams)
	if database.IsNotFound(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("get user: %w", err)
	}
	validHashes, err := tx.ListNewestSignInCodes(ctx, store.ListNewestSignInCodesParams{UserID: user.ID, Now: now, CodeCount: validCodeCount})
	if err != nil {
		return nil, fmt.Errorf("list codes: %w", err)
	}
	hash := s.hashCode(user.ID, code)
	if !slices.ContainsFunc(validHashes, func(validHash []byte) bool { return hmac.Equal(validHash, hash) }) {
		return nil, nil
	}
	return &user, nil
}
