package realtime

import (
	"context"
	"log/slog"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	signalChannel   = "readback:events"
	publishTimeout  = 500 * time.Millisecond
	signalQueueSize = 1024
)

// signals tells the other instances through Redis which agencies have new events. A lost signal
// only delays delivery until the next poll.
type signals struct {
	logger *slog.Logger
	// prefix identifies this instance's own signals.
	prefix  string
	changed chan uuid.UUID
}

func newSignals(logger *slog.Logger) *signals {
	return &signals{logger: logger, prefix: uuid.NewString() + " ", changed: make(chan uuid.UUID, signalQueueSize)}
}

func (s *signals) markChanged(agencyID uuid.UUID) {
	select {
	case s.changed <- agencyID:
	default:
	}
}

func (s *signals) publishChanges(ctx context.Context, redisClient redis.UniversalClient) {
	for {
		select {
		case <-ctx.Done():
			return
		case agencyID := <-s.changed:
			publishCtx, cancel := context.WithTimeout(ctx, publishTimeout)
			if err := redisClient.Publish(publishCtx, signalChannel, s.prefix+agencyID.String()).Err(); err != nil {
				s.logger.Debug("publishing an event signal failed", "error", err)
			}
			cancel()
		}
	}
}

func (s *signals) receiveChanges(ctx context.Context, redisClient redis.UniversalClient, onChange func(agencyID uuid.UUID)) {
	subscription := redisClient.Subscribe(ctx, signalChannel)
	defer subscription.Close()
	messages := subscription.Channel()
	for {
		select {
		case <-ctx.Done():
			return
		case message := <-messages:
			_, agency, _ := strings.Cut(message.Payload, " ")
			if agencyID, err := uuid.Parse(agency); err == nil && !strings.HasPrefix(message.Payload, s.prefix) {
				onChange(agencyID)
			}
		}
	}
}
