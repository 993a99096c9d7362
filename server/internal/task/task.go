// Package task runs the background jobs on asynq.
//
// PostgreSQL records all outstanding work, and a task only triggers it. Losing Redis therefore
// delays the work but loses none.
package task

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	purgeAccountType = "account:purge"
	sweepType        = "maintenance:sweep"

	enqueueTimeout     = 2 * time.Second
	taskTimeout        = 4 * time.Minute
	maxPurgeRetryCount = 5
	workerConcurrency  = 4
)

// Jobs is the background work. Delivery is at least once, so each job must be idempotent.
type Jobs interface {
	PurgeAccount(ctx context.Context, accountID uuid.UUID) error
	Sweep(ctx context.Context) error
}

// Queue enqueues and processes tasks.
type Queue struct {
	Redis *redis.Client
	Name  string
	// SweepSchedule is a cron expression.
	SweepSchedule string
	Logger        *slog.Logger
}

// SchedulePurge implements account.PurgeScheduler.
func (q *Queue) SchedulePurge(ctx context.Context, accountID uuid.UUID) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	purge := asynq.NewTask(purgeAccountType, []byte(accountID.String()),
		asynq.Queue(q.Name), asynq.MaxRetry(maxPurgeRetryCount), asynq.Timeout(taskTimeout))
	if _, err := asynq.NewClientFromRedisClient(q.Redis).EnqueueContext(ctx, purge); err != nil {
		q.Logger.WarnContext(ctx, "account purge deferred to the sweep", "account_id", accountID, "error", err)
	}
}

// Run processes tasks and schedules the sweep until ctx ends.
func (q *Queue) Run(ctx context.Context, jobs Jobs) error {
	scheduler := asynq.NewScheduler(q.getConnectionOptions(), &asynq.SchedulerOpts{Logger: asynqLogger{q.Logger}, LogLevel: asynq.WarnLevel})
	// Every replica schedules the sweep, and Unique drops the duplicates. The next sweep is its retry.
	sweep := asynq.NewTask(sweepType, nil,
		asynq.Queue(q.Name), asynq.Unique(taskTimeout), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
	if _, err := scheduler.Register(q.SweepSchedule, sweep); err != nil {
		return fmt.Errorf("register sweep schedule %q: %w", q.SweepSchedule, err)
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start task scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	worker := asynq.NewServer(q.getConnectionOptions(), asynq.Config{
		Concurrency: workerConcurrency,
		Queues:      map[string]int{q.Name: 1},
		Logger:      asynqLogger{q.Logger},
		LogLevel:    asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, failed *asynq.Task, err error) {
			q.Logger.ErrorContext(ctx, "task failed", "type", failed.Type(), "error", err)
		}),
	})
	if err := worker.Start(newServeMux(jobs)); err != nil {
		return fmt.Errorf("start task worker: %w", err)
	}
	defer worker.Shutdown()

	<-ctx.Done()
	return nil
}

// getConnectionOptions lets the scheduler and the worker open and close their own connections.
func (q *Queue) getConnectionOptions() asynq.RedisClientOpt {
	options := q.Redis.Options()
	return asynq.RedisClientOpt{
		Network:   options.Network,
		Addr:      options.Addr,
		Username:  options.Username,
		Password:  options.Password,
		DB:        options.DB,
		TLSConfig: options.TLSConfig,
	}
}

func newServeMux(jobs Jobs) *asynq.ServeMux {
	mux := asynq.NewServeMux()
	mux.HandleFunc(sweepType, func(ctx context.Context, _ *asynq.Task) error {
		return jobs.Sweep(ctx)
	})
	mux.HandleFunc(purgeAccountType, func(ctx context.Context, purge *asynq.Task) error {
		accountID, err := uuid.ParseBytes(purge.Payload())
		if err != nil {
			return fmt.Errorf("%w: parse account id: %w", asynq.SkipRetry, err)
		}
		return jobs.PurgeAccount(ctx, accountID)
	})
	return mux
}
