package standin

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"siteslip/server/internal/task"
)

const (
	queueCapacity = 100
	sweepInterval = time.Minute
)

// Queue runs the background jobs inside the process.
type Queue struct {
	accountIDs chan uuid.UUID
}

// NewQueue returns an empty queue.
func NewQueue() *Queue {
	return &Queue{accountIDs: make(chan uuid.UUID, queueCapacity)}
}

// SchedulePurge implements account.PurgeScheduler. A full queue leaves the purge to the sweep.
func (q *Queue) SchedulePurge(_ context.Context, accountID uuid.UUID) {
	select {
	case q.accountIDs <- accountID:
	default:
	}
}

// Run performs the scheduled purges and the periodic sweep until ctx ends.
func (q *Queue) Run(ctx context.Context, jobs task.Jobs, logger *slog.Logger) {
	ticker := time.NewTicker(sweepInterval)
	defer ticker.Stop()
	for {
		var err error
		select {
		case <-ctx.Done():
			return
		case accountID := <-q.accountIDs:
			err = jobs.PurgeAccount(ctx, accountID)
		case <-ticker.C:
			err = jobs.Sweep(ctx)
		}
		if err != nil && ctx.Err() == nil {
			logger.ErrorContext(ctx, "background job failed", "error", err)
		}
	}
}
