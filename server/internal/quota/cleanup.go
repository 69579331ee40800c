package quota

import (
	"context"
	"log/slog"
	"time"
)

// retentionPeriod exceeds the 26 hours between the extreme UTC offsets, so a deleted counter's date
// has ended everywhere.
const retentionPeriod = 48 * time.Hour

// RunCleanup deletes expired counters at once and then every interval, until ctx is done. Every
// replica can run it.
func (l *Limiter) RunCleanup(ctx context.Context, interval time.Duration, logger *slog.Logger) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for {
		deleteCtx, cancel := context.WithTimeout(ctx, interval)
		deletedCount, err := l.store.DeleteCounters(deleteCtx, l.now().Add(-retentionPeriod))
		cancel()
		if err == nil {
			logger.InfoContext(ctx, "deleted expired counters", "deletedCount", deletedCount)
		} else if ctx.Err() == nil {
			logger.ErrorContext(ctx, "counter cleanup failed", "error", err)
		}
		select {
		case <-ticker.C:
		case <-ctx.Done():
			return
		}
	}
}
