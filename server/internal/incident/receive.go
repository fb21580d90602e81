package incident

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/eventlog"
	"readback/internal/incident/dispatch"
	"readback/internal/integration"
	"readback/internal/integration/payload"
	"readback/internal/problem"
)

// anonymousDuplicateWindow is how long a repeat of text without an ID is taken for a redelivery.
// After it, the same text is a new call to the same address.
const anonymousDuplicateWindow = 5 * time.Minute

// Receive applies a dispatch system's message in one transaction, and returns a receipt for each
// incident that it refers to.
func (s *Service) Receive(ctx context.Context, caller core.IntegrationCaller, message payload.Message) ([]api.IncidentReceipt, error) {
	sender, err := integration.Get(ctx, s.Queries, caller.AgencyID, caller.IntegrationID)
	if err != nil {
		return nil, err
	}
	zone, err := sender.LoadTimeZone()
	if err != nil {
		return nil, err
	}
	updates, err := parseMessage(message, dispatch.Options{TimeZone: zone, PriorityTable: sender.PriorityTable, ReceivedAt: s.Clock.Now()})
	if err != nil {
		return nil, err
	}
	receipts := []api.IncidentReceipt{}
	if len(updates) == 0 {
		return receipts, nil
	}
	digest := sha256.Sum256(message.Body)
	err = s.Events.Append(ctx, caller.AgencyID, func(tx *eventlog.Tx) error {
		ids, err := s.applyOnce(ctx, tx, sender, updates, digest[:])
		if err != nil {
			return err
		}
		receipts, err = s.getReceipts(ctx, tx, ids)
		return err
	})
	return receipts, err
}

func parseMessage(message payload.Message, options dispatch.Options) ([]dispatch.Update, error) {
	// XML declares its own encoding.
	if message.HasSyntax("xml") {
		return dispatch.ParseCAP(message.Body, options)
	}
	text, err := message.DecodeText()
	if err != nil {
		return nil, err
	}
	var update dispatch.Update
	switch {
	case message.HasSyntax("json"):
		update, err = dispatch.ParseJSON(text, options)
	case message.MediaType == "text/plain":
		update, err = dispatch.ParseText(string(text), options)
	default:
		err = problem.New(api.ProblemCodeUnsupportedMediaType,
			"Content-Type must be application/json, text/plain or application/cap+xml; got %.100q", message.MediaType)
	}
	return []dispatch.Update{update}, err
}

// applyOnce applies updates unless a message with the same digest has been, and returns their incidents.
func (s *Service) applyOnce(
	ctx context.Context, tx *eventlog.Tx, sender integration.Integration, updates []dispatch.Update, digest []byte,
) ([]uuid.UUID, error) {
	lookup := store.ListIncidentIDsByDigestParams{IntegrationID: sender.ID, Digest: digest}
	if updates[0].ExternalID == "" {
		lookup.ReceivedAfter = tx.Now.Add(-anonymousDuplicateWindow)
	}
	ids, err := tx.ListIncidentIDsByDigest(ctx, lookup)
	if err != nil || len(ids) > 0 {
		return ids, err
	}
	for _, update := range updates {
		targets, err := s.findTargets(ctx, tx, sender, update)
		if err != nil {
			return nil, err
		}
		for _, target := range targets {
			if err := s.applyUpdate(ctx, tx, sender, target, update); err != nil {
				return nil, err
			}
			if err := rememberMessage(ctx, tx, target, update, digest); err != nil {
				return nil, err
			}
			if !slices.Contains(ids, target.ID) {
				ids = append(ids, target.ID)
			}
		}
	}
	return ids, nil
}

// findTargets returns the incidents that update is about, or one unsaved incident. Only a message
// that ends incidents can have several.
func (s *Service) findTargets(ctx context.Context, tx *eventlog.Tx, sender integration.Integration, update dispatch.Update) ([]record, error) {
	ids, err := tx.ListIncidentIDsByAlias(ctx, store.ListIncidentIDsByAliasParams{IntegrationID: sender.ID, Identifiers: update.Aliases})
	if err == nil && len(ids) == 0 {
		ids, err = tx.ListIncidentIDsByExternalID(ctx, store.ListIncidentIDsByExternalIDParams{IntegrationID: sender.ID, ExternalID: update.ExternalID})
	}
	if err != nil {
		return nil, fmt.Errorf("find incident: %w", err)
	}
	if len(ids) > 1 && !update.EndsIncident() {
		ids = ids[:1]
	}
	if len(ids) > 0 {
		return s.loadRecords(ctx, tx.Queries, tx.AgencyID, ids)
	}
	if update.Title == "" && !update.EndsIncident() {
		return nil, problem.Invalid("CALL", "is required because no incident has the ID %q", update.ExternalID)
	}
	created := newRecord(update, tx.Now)
	created.ID, created.integrationID = uuid.New(), sender.ID
	if created.ExternalID == "" {
		created.ExternalID = generateExternalID()
	}
	return []record{created}, nil
}

// generateExternalID returns 50 random bits, in a form short enough to read out.
func generateExternalID() string {
	return "RB-" + rand.Text()[:10]
}

func (s *Service) applyUpdate(ctx context.Context, tx *eventlog.Tx, sender integration.Integration, stored record, update dispatch.Update) error {
	isRealIncident := stored.isSaved() && !stored.IsExercise
	if isOutdated(stored, update) || (update.IsTestMessage && isRealIncident) {
		return nil
	}
	result := mergeUpdate(stored, update, tx.Now)
	if stored.isSaved() && reflect.DeepEqual(result.current, stored) {
		return nil
	}
	if err := result.current.checkLimits(); err != nil {
		return err
	}
	return s.publishChange(ctx, tx, sender, result)
}

// rememberMessage stores what identifies later messages about target, and a repeat of this one.
func rememberMessage(ctx context.Context, tx *eventlog.Tx, target record, update dispatch.Update, digest []byte) error {
	aliases := store.InsertIncidentAliasesParams{IntegrationID: target.integrationID, IncidentID: target.ID, Identifiers: update.Aliases}
	if err := tx.InsertIncidentAliases(ctx, aliases); err != nil {
		return fmt.Errorf("insert incident aliases: %w", err)
	}
	return tx.InsertIncidentDigest(ctx, store.InsertIncidentDigestParams{
		IntegrationID: target.integrationID, Digest: digest, IncidentID: target.ID, ReceivedAt: tx.Now,
	})
}

func (s *Service) getReceipts(ctx context.Context, tx *eventlog.Tx, ids []uuid.UUID) ([]api.IncidentReceipt, error) {
	records, err := s.loadRecords(ctx, tx.Queries, tx.AgencyID, ids)
	if err != nil {
		return nil, err
	}
	receipts := []api.IncidentReceipt{}
	for _, stored := range records {
		if stored.isTombstone {
			continue
		}
		responderIDs, err := listResponderIDs(ctx, tx, stored)
		if err != nil {
			return nil, err
		}
		receipt := api.IncidentReceipt{ID: stored.ID, ExternalID: stored.ExternalID, UnmatchedUnits: []string{}}
		for index, unit := range stored.Units {
			if len(responderIDs[index]) == 0 {
				receipt.UnmatchedUnits = append(receipt.UnmatchedUnits, unit.Name)
			}
		}
		receipts = append(receipts, receipt)
	}
	return receipts, nil
}

// listResponderIDs returns the active users of each of the incident's units, by unit index.
func listResponderIDs(ctx context.Context, tx *eventlog.Tx, stored record) ([][]uuid.UUID, error) {
	rows, err := tx.ListIncidentResponders(ctx, store.ListIncidentRespondersParams{AgencyID: tx.AgencyID, IncidentID: stored.ID})
	if err != nil {
		return nil, fmt.Errorf("list incident responders: %w", err)
	}
	responderIDs := make([][]uuid.UUID, len(stored.Units))
	for _, row := range rows {
		responderIDs[row.UnitIndex] = append(responderIDs[row.UnitIndex], row.UserID)
	}
	return responderIDs, nil
}
