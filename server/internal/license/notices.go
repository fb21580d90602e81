package license

import (
	"context"
	"fmt"
	"time"

	"readback/api"
	"readback/internal/database"
	"readback/internal/database/store"
	"readback/internal/eventlog"
	"readback/internal/mail"
)

// NoticeScanName is the name of the scan that e-mails agency admins before and at expiry.
const NoticeScanName = "license-notices"

const (
	noticeScanInterval = 10 * time.Second
	warningPeriod      = 14 * 24 * time.Hour
	noticeTimeLayout   = "2 January 2006 at 15:04 UTC"

	expiringBody = `The %s Readback license of %s expires on %s.

From that moment, your responders cannot send or receive messages, and their location is not tracked.
To avoid an interruption, ask the person who runs your Readback server to renew the license.
`
	expiredBody = `The %s Readback license of %s has expired.

Your responders cannot send or receive messages, and their location is not tracked. Nothing has been deleted.
Ask the person who runs your Readback server to renew the license. Phones then resume by themselves.
`
)

// sendDueNotices stores each notice's record and its mail in one transaction, so that a notice is
// queued exactly once however many instances scan.
func (s *Service) sendDueNotices(ctx context.Context) error {
	now := s.Clock.Now()
	return database.Write(ctx, s.Pool, func(tx *database.Tx) error {
		notices, err := tx.ClaimDueLicenseNotices(ctx, store.ClaimDueLicenseNoticesParams{Now: now, WarningLimit: now.Add(warningPeriod)})
		if err != nil {
			return fmt.Errorf("claim license notices: %w", err)
		}
		for _, notice := range notices {
			if err := s.Mail.Enqueue(ctx, tx, buildNoticeMail(notice)); err != nil {
				return err
			}
		}
		return nil
	})
}

// resetExpiredNotices makes the notice at license.ExpiresAt due again if it was sent early, because
// the status had been set to expired.
func resetExpiredNotices(ctx context.Context, tx *eventlog.Tx, license store.License) error {
	if license.Status == string(api.LicenseStatusExpired) || !license.ExpiresAt.After(tx.Now) {
		return nil
	}
	err := tx.DeleteLicenseExpiredNotices(ctx, store.DeleteLicenseExpiredNoticesParams{AgencyID: tx.AgencyID, ExpiresAt: license.ExpiresAt})
	if err != nil {
		return fmt.Errorf("reset license notices: %w", err)
	}
	return nil
}

func buildNoticeMail(notice store.ClaimDueLicenseNoticesRow) mail.Message {
	if notice.Kind == "expired" {
		return mail.Message{
			To:      notice.Email,
			Subject: "Your Readback license has expired",
			Body:    fmt.Sprintf(expiredBody, notice.LicenseType, notice.AgencyName),
		}
	}
	expiryTime := notice.ExpiresAt.Format(noticeTimeLayout)
	return mail.Message{
		To:      notice.Email,
		Subject: "Your Readback license expires on " + expiryTime,
		Body:    fmt.Sprintf(expiringBody, notice.LicenseType, notice.AgencyName, expiryTime),
	}
}
