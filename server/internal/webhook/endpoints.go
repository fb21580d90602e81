package webhook

import (
	"context"
	"crypto/rand"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"net/netip"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/audit"
	"readback/internal/database"
	"readback/internal/database/store"
	"readback/internal/problem"
)

const (
	secretPrefix = "whsec_"
	secretBytes  = 32
)

// EndpointInput describes a new endpoint.
type EndpointInput struct {
	Name string
	URL  string
	// EventTypes defaults to every type.
	EventTypes      []string
	AllowedNetworks []netip.Prefix
}

// Endpoint is a receiver of webhooks. Its URL has no credentials or query.
type Endpoint struct {
	ID              uuid.UUID      `json:"id"`
	Name            string         `json:"name"`
	URL             string         `json:"url"`
	EventTypes      []string       `json:"eventTypes"`
	AllowedNetworks []netip.Prefix `json:"allowedNetworks"`
	DisabledAt      *time.Time     `json:"disabledAt"`
	PendingCount    int64          `json:"pendingCount"`
}

// Delivery is an entry of an endpoint's delivery log.
type Delivery struct {
	WebhookID     string        `json:"webhookId"`
	EventType     string        `json:"eventType"`
	State         DeliveryState `json:"state"`
	AttemptCount  int32         `json:"attemptCount"`
	LastResult    string        `json:"lastResult"`
	CreatedAt     time.Time     `json:"createdAt"`
	LastAttemptAt *time.Time    `json:"lastAttemptAt"`
	NextAttemptAt *time.Time    `json:"nextAttemptAt"`
}

// AddEndpoint stores an endpoint and returns its signing secret.
func (s *Service) AddEndpoint(ctx context.Context, actor audit.Actor, agencyID uuid.UUID, input EndpointInput) (secret string, err error) {
	if err := input.normalize(); err != nil {
		return "", err
	}
	id, secret := uuid.New(), generateSecret()
	encodedTarget, err := json.Marshal(target{URL: input.URL, Secret: secret})
	if err != nil {
		return "", err
	}
	ciphertext, err := s.Keyring.Encrypt(id, encodedTarget)
	if err != nil {
		return "", err
	}
	return secret, database.Write(ctx, s.Pool, func(tx *database.Tx) error {
		insertedCount, err := tx.InsertWebhookEndpoint(ctx, store.InsertWebhookEndpointParams{
			ID: id, AgencyID: agencyID, Name: input.Name, TargetCiphertext: ciphertext,
			EventTypes: input.EventTypes, AllowedNetworks: input.AllowedNetworks, CreatedAt: s.Clock.Now(),
		})
		if err != nil {
			return fmt.Errorf("insert webhook endpoint: %w", err)
		}
		if insertedCount == 0 {
			return problem.New(api.ProblemCodeIDConflict, "webhook %q already exists", input.Name)
		}
		return audit.Record(ctx, tx.Queries, audit.Entry{
			AgencyID: agencyID, OccurredAt: s.Clock.Now(), Actor: actor, Action: "webhook.added", TargetID: id,
			Details: map[string]any{"name": input.Name, "eventTypes": input.EventTypes, "allowedNetworks": input.AllowedNetworks},
		})
	})
}

// normalize fills in the defaults, and refuses an endpoint that could never be delivered to.
func (input *EndpointInput) normalize() error {
	input.AllowedNetworks = append([]netip.Prefix{}, input.AllowedNetworks...)
	var knownTypes []string
	for _, eventType := range EventTypes {
		knownTypes = append(knownTypes, string(eventType))
	}
	if len(input.EventTypes) == 0 {
		input.EventTypes = knownTypes
	}
	for _, eventType := range input.EventTypes {
		if !slices.Contains(knownTypes, eventType) {
			return problem.Invalid("event", "must be one of %s; got %q", strings.Join(knownTypes, ", "), eventType)
		}
	}
	parsed, err := url.Parse(input.URL)
	if err != nil || parsed.Hostname() == "" || (parsed.Scheme != "https" && parsed.Scheme != "http") {
		return problem.Invalid("url", "must have the form https://host/path")
	}
	if address, err := netip.ParseAddr(parsed.Hostname()); err == nil {
		return checkAddress(address, parsed.Scheme == "https", input.AllowedNetworks)
	}
	if parsed.Scheme == "http" && len(input.AllowedNetworks) == 0 {
		return problem.Invalid("url", "must use https unless the endpoint has an allowed network")
	}
	return nil
}

func generateSecret() string {
	key := make([]byte, secretBytes)
	rand.Read(key)
	return secretPrefix + base64.StdEncoding.EncodeToString(key)
}

func (s *Service) decryptTarget(endpoint store.WebhookEndpoint) (target, error) {
	plaintext, err := s.Keyring.Decrypt(endpoint.ID, endpoint.TargetCiphertext)
	if err != nil {
		return target{}, err
	}
	var decoded target
	err = json.Unmarshal(plaintext, &decoded)
	return decoded, err
}

// ListEndpoints returns the agency's endpoints by name.
func (s *Service) ListEndpoints(ctx context.Context, agencyID uuid.UUID) ([]Endpoint, error) {
	rows, err := s.Queries.ListWebhookEndpoints(ctx, agencyID)
	if err != nil {
		return nil, fmt.Errorf("list webhook endpoints: %w", err)
	}
	endpoints := make([]Endpoint, len(rows))
	for index, row := range rows {
		stored := row.WebhookEndpoint
		target, err := s.decryptTarget(stored)
		if err != nil {
			return nil, err
		}
		parsed, err := url.Parse(target.URL)
		if err != nil {
			return nil, removeURL(err)
		}
		parsed.User, parsed.RawQuery = nil, ""
		endpoints[index] = Endpoint{
			ID: stored.ID, Name: stored.Name, URL: parsed.String(), EventTypes: stored.EventTypes,
			AllowedNetworks: stored.AllowedNetworks, DisabledAt: stored.DisabledAt, PendingCount: row.PendingCount,
		}
	}
	return endpoints, nil
}

// EnableEndpoint resumes an endpoint that a 410 disabled, and makes its pending deliveries due.
func (s *Service) EnableEndpoint(ctx context.Context, actor audit.Actor, agencyID uuid.UUID, name string) error {
	return s.changeEndpoint(ctx, actor, agencyID, name, "webhook.enabled", func(tx *database.Tx, id uuid.UUID) error {
		if err := tx.SetWebhookEndpointDisabledAt(ctx, store.SetWebhookEndpointDisabledAtParams{ID: id}); err != nil {
			return err
		}
		return tx.RetryWebhookDeliveriesNow(ctx, store.RetryWebhookDeliveriesNowParams{EndpointID: id, Now: s.Clock.Now()})
	})
}

// RemoveEndpoint deletes an endpoint with its delivery log and pending deliveries.
func (s *Service) RemoveEndpoint(ctx context.Context, actor audit.Actor, agencyID uuid.UUID, name string) error {
	return s.changeEndpoint(ctx, actor, agencyID, name, "webhook.removed", func(tx *database.Tx, id uuid.UUID) error {
		return tx.DeleteWebhookEndpoint(ctx, id)
	})
}

func (s *Service) changeEndpoint(
	ctx context.Context, actor audit.Actor, agencyID uuid.UUID, name, action string, change func(tx *database.Tx, id uuid.UUID) error,
) error {
	return database.Write(ctx, s.Pool, func(tx *database.Tx) error {
		endpoint, err := findEndpoint(ctx, tx.Queries, agencyID, name)
		if err != nil {
			return err
		}
		if err := change(tx, endpoint.ID); err != nil {
			return fmt.Errorf("change webhook endpoint: %w", err)
		}
		return audit.Record(ctx, tx.Queries, audit.Entry{
			AgencyID: agencyID, OccurredAt: s.Clock.Now(), Actor: actor, Action: action, TargetID: endpoint.ID,
			Details: map[string]any{"name": endpoint.Name},
		})
	})
}

// ListDeliveries returns the newest entries of an endpoint's delivery log, newest first.
func (s *Service) ListDeliveries(ctx context.Context, agencyID uuid.UUID, name string, limit int32) ([]Delivery, error) {
	endpoint, err := findEndpoint(ctx, s.Queries, agencyID, name)
	if err != nil {
		return nil, err
	}
	rows, err := s.Queries.ListWebhookDeliveries(ctx, store.ListWebhookDeliveriesParams{EndpointID: endpoint.ID, RowLimit: limit})
	if err != nil {
		return nil, fmt.Errorf("list webhook deliveries: %w", err)
	}
	deliveries := make([]Delivery, len(rows))
	for index, row := range rows {
		deliveries[index] = Delivery{
			WebhookID: getMessageID(row.ID), EventType: row.EventType, State: DeliveryState(row.State),
			AttemptCount: row.AttemptCount, LastResult: row.LastResult, CreatedAt: row.CreatedAt, LastAttemptAt: row.LastAttemptAt,
		}
		if deliveries[index].State == DeliveryPending {
			deliveries[index].NextAttemptAt = &row.NextAttemptAt
		}
	}
	return deliveries, nil
}

func findEndpoint(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, name string) (store.WebhookEndpoint, error) {
	endpoint, err := queries.GetWebhookEndpointByName(ctx, store.GetWebhookEndpointByNameParams{AgencyID: agencyID, Name: name})
	if database.IsNotFound(err) {
		return store.WebhookEndpoint{}, problem.NotFound("webhook", name)
	}
	return endpoint, err
}
