package task_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"

	"siteslip/server/dev/testenv"
	"siteslip/server/internal/task"
)

type jobRecorder struct {
	purges   chan uuid.UUID
	sweeps   chan bool
	purgeErr error
}

func (r jobRecorder) PurgeAccount(_ context.Context, accountID uuid.UUID) error {
	r.purges <- accountID
	return r.purgeErr
}

func (r jobRecorder) Sweep(context.Context) error {
	r.sweeps <- true
	return nil
}

func newQueue(t *testing.T, sweepSchedule string) *task.Queue {
	t.Helper()
	redisURL := testenv.GetRedisURL(t)
	return &task.Queue{
		Redis:         testenv.NewRedisClient(t, redisURL),
		Name:          testenv.NewQueueName(t, redisURL),
		SweepSchedule: sweepSchedule,
		Logger:        slog.New(slog.DiscardHandler),
	}
}

func startWorker(t *testing.T, queue *task.Queue, purgeErr error) jobRecorder {
	t.Helper()
	jobs := jobRecorder{purges: make(chan uuid.UUID, 100), sweeps: make(chan bool, 100), purgeErr: purgeErr}
	testenv.RunInBackground(t, func(ctx context.Context) error { return queue.Run(ctx, jobs) })
	return jobs
}

func TestPurgeScheduledBeforeTheWorkerStartsIsProcessed(t *testing.T) {
	queue, accountID := newQueue(t, "@yearly"), uuid.New()
	queue.SchedulePurge(t.Context(), accountID)

	jobs := startWorker(t, queue, nil)

	assert.Equal(t, accountID, testenv.ReceiveValue(t, jobs.purges))
}

func TestFailedPurgeIsRetried(t *testing.T) {
	queue, accountID := newQueue(t, "@yearly"), uuid.New()
	queue.SchedulePurge(t.Context(), accountID)
	jobs := startWorker(t, queue, errors.New("storage is unavailable"))
	testenv.ReceiveValue(t, jobs.purges)

	inspector := asynq.NewInspectorFromRedisClient(queue.Redis)
	testenv.WaitUntil(t, "the retry is released ahead of its backoff", func() bool {
		releasedCount, err := inspector.RunAllRetryTasks(queue.Name)
		return err == nil && releasedCount == 1
	})

	assert.Equal(t, accountID, testenv.ReceiveValue(t, jobs.purges))
}

func TestSweepRepeatsOnItsSchedule(t *testing.T) {
	jobs := startWorker(t, newQueue(t, "@every 1s"), nil)

	assert.True(t, testenv.ReceiveValue(t, jobs.sweeps))
	assert.True(t, testenv.ReceiveValue(t, jobs.sweeps))
}
