package application

import (
	"context"
	"fmt"
	"log/slog"
)

// redisLogger sends go-redis's output to slog.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.WarnContext(ctx, "Redis client warning", "detail", fmt.Sprintf(format, arguments...))
}
