package eventlog

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"readback/internal/database/store"
)

// Loader returns the `data` of the events with the given keys. An event whose key is missing from
// the result is not sent.
type Loader func(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, keys []Key) (map[Key]any, error)

// NewLoader builds a Loader from a function that lists entities by id, in any order.
func NewLoader[Entity any](
	list func(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, ids []uuid.UUID) ([]Entity, error),
	getID func(entity Entity) uuid.UUID,
) Loader {
	return func(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, keys []Key) (map[Key]any, error) {
		ids, _ := SplitKeys(keys)
		entities, err := list(ctx, queries, agencyID, ids)
		if err != nil {
			return nil, err
		}
		entitiesByKey := make(map[Key]any, len(entities))
		for _, entity := range entities {
			entitiesByKey[Key{ID: getID(entity)}] = entity
		}
		return entitiesByKey, nil
	}
}

// SplitKeys returns the two fields of keys as parallel slices.
func SplitKeys(keys []Key) (ids, userIDs []uuid.UUID) {
	for _, key := range keys {
		ids, userIDs = append(ids, key.ID), append(userIDs, key.UserID)
	}
	return ids, userIDs
}

// RegisterLoader makes loader supply the data of the given event types.
func (l *Log) RegisterLoader(loader Loader, eventTypes ...Type) {
	for _, eventType := range eventTypes {
		l.loaders[eventType] = loader
	}
}

type encodedEvent struct {
	Type   string `json:"type"`
	Cursor string `json:"cursor"`
	Data   any    `json:"data"`
}

// encodeEvents returns the JSON of each row, or nil for a row that has no entity to send.
func (l *Log) encodeEvents(ctx context.Context, agencyID uuid.UUID, epoch int64, rows []store.Event) ([]json.RawMessage, error) {
	entitiesByType, err := l.loadEntities(ctx, agencyID, rows)
	if err != nil {
		return nil, err
	}
	encoded := make([]json.RawMessage, len(rows))
	for index, row := range rows {
		entity, isLoaded := entitiesByType[Type(row.Type)][getKey(row)]
		if !isLoaded {
			continue
		}
		cursor := Cursor{Epoch: epoch, Sequence: row.Sequence}
		encoded[index], err = json.Marshal(encodedEvent{Type: row.Type, Cursor: cursor.String(), Data: entity})
		if err != nil {
			return nil, fmt.Errorf("encode %s event %s: %w", row.Type, cursor, err)
		}
	}
	return encoded, nil
}

func (l *Log) loadEntities(ctx context.Context, agencyID uuid.UUID, rows []store.Event) (map[Type]map[Key]any, error) {
	keysByType := map[Type][]Key{}
	for _, row := range rows {
		keysByType[Type(row.Type)] = append(keysByType[Type(row.Type)], getKey(row))
	}
	delete(keysByType, SessionEnded)

	entitiesByType := map[Type]map[Key]any{}
	for eventType, keys := range keysByType {
		loader := l.loaders[eventType]
		if loader == nil {
			return nil, fmt.Errorf("event type %s has no loader", eventType)
		}
		entities, err := loader(ctx, l.queries, agencyID, keys)
		if err != nil {
			return nil, fmt.Errorf("load %s events: %w", eventType, err)
		}
		entitiesByType[eventType] = entities
	}
	return entitiesByType, nil
}

func getKey(row store.Event) Key {
	return Key{ID: row.EntityID, UserID: row.EntityUserID}
}
