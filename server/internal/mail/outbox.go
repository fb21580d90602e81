// Package mail stores outgoing e-mail in PostgreSQL and sends it from a job.
package mail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"readback/internal/clock"
	"readback/internal/config"
	"readback/internal/database"
	"readback/internal/database/store"
	"readback/internal/encryption"
	"readback/internal/jobs"
)

// ScanName is the name of the scan that retries unsent mail.
const ScanName = "mail"

const (
	taskType        = "mail:send"
	scanInterval    = 5 * time.Second
	claimDuration   = time.Minute
	firstRetryDelay = 5 * time.Second
	maxRetryDelay   = 5 * time.Minute
	defaultLifetime = 7 * 24 * time.Hour
)

// EncryptedColumns lists the columns that key rotation re-encrypts.
var EncryptedColumns = []encryption.Column{{Table: "outgoing_mail", Name: "body_ciphertext"}}

// Message is a plain-text e-mail. Only Body is encrypted while it waits.
type Message struct {
	To      string
	Subject string
	Body    string
	// Lifetime is how long sending is retried. Zero means seven days.
	Lifetime time.Duration
}

// Outbox sends each message at least once within its lifetime.
type Outbox struct {
	queries *store.Queries
	clock   clock.Clock
	keyring *encryption.Keyring
	jobs    *jobs.Runner
	logger  *slog.Logger
	smtp    config.SMTP
}

// NewOutbox returns an outbox and registers its jobs.
func NewOutbox(
	queries *store.Queries, clock clock.Clock, keyring *encryption.Keyring, runner *jobs.Runner, logger *slog.Logger, smtp config.SMTP,
) *Outbox {
	outbox := &Outbox{queries: queries, clock: clock, keyring: keyring, jobs: runner, logger: logger, smtp: smtp}
	runner.RegisterHandler(taskType, outbox.sendStoredMail)
	runner.RegisterScan(ScanName, scanInterval, outbox.dispatchDueMail)
	return outbox
}

// Enqueue stores message in tx. It is sent only if tx commits.
func (o *Outbox) Enqueue(ctx context.Context, tx *database.Tx, message Message) error {
	id, now := uuid.New(), o.clock.Now()
	body, err := o.keyring.Encrypt(id, []byte(message.Body))
	if err != nil {
		return err
	}
	if message.Lifetime == 0 {
		message.Lifetime = defaultLifetime
	}
	err = tx.InsertOutgoingMail(ctx, store.InsertOutgoingMailParams{
		ID: id, Recipient: message.To, Subject: message.Subject, BodyCiphertext: body,
		NextAttemptAt: now, ExpiresAt: now.Add(message.Lifetime),
	})
	if err != nil {
		return fmt.Errorf("store outgoing mail: %w", err)
	}
	tx.AfterCommit(func() { o.jobs.Dispatch(taskType, id) })
	return nil
}

func (o *Outbox) sendStoredMail(ctx context.Context, id uuid.UUID) error {
	now := o.clock.Now()
	row, err := o.queries.ClaimOutgoingMail(ctx, store.ClaimOutgoingMailParams{ID: id, Now: now, ClaimedUntil: now.Add(claimDuration)})
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("claim outgoing mail: %w", err)
	}
	body, err := o.keyring.Decrypt(id, row.BodyCiphertext)
	if err != nil {
		return err
	}
	if err := sendOverSMTP(ctx, o.smtp, Message{To: row.Recipient, Subject: row.Subject, Body: string(body)}); err != nil {
		retryDelay := min(firstRetryDelay*time.Duration(row.AttemptCount), maxRetryDelay)
		retry := store.RescheduleOutgoingMailParams{ID: id, NextAttemptAt: now.Add(retryDelay)}
		return errors.Join(err, o.queries.RescheduleOutgoingMail(ctx, retry))
	}
	return o.queries.DeleteOutgoingMail(ctx, id)
}

func (o *Outbox) dispatchDueMail(ctx context.Context) error {
	now := o.clock.Now()
	expiredCount, err := o.queries.DeleteExpiredOutgoingMail(ctx, now)
	if err != nil {
		return err
	}
	if expiredCount > 0 {
		o.logger.Error("mail expired before it could be sent", "count", expiredCount)
	}
	ids, err := o.queries.ListDueOutgoingMailIDs(ctx, now)
	if err != nil {
		return err
	}
	for _, id := range ids {
		o.jobs.Dispatch(taskType, id)
	}
	return nil
}
