// Package jobs runs background work through asynq. Any instance may run a job, and a job may run
// more than once, so handlers must be idempotent.
package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"paceflock/server/internal/database"
)

const (
	maxRetryCount = 3
	// Workers share the database pool with requests.
	workerCount = 5
)

// Timing holds the delays of a Runner.
type Timing struct {
	// PollInterval is how often an idle worker looks for a job.
	PollInterval time.Duration
	// RetryDelay precedes the first retry, and quadruples for each later one.
	RetryDelay time.Duration
	// ScheduleInterval is how often periodic jobs that are due get enqueued.
	ScheduleInterval time.Duration
}

// Runner enqueues and runs the jobs of one queue.
type Runner struct {
	queue        string
	timing       Timing
	logger       *slog.Logger
	client       *asynq.Client
	server       *asynq.Server
	mux          *asynq.ServeMux
	periodicJobs []periodicJob
}

// NewRunner returns a Runner for the named queue. Register every job before calling Run.
func NewRunner(client *redis.Client, queue string, timing Timing, logger *slog.Logger) *Runner {
	server := asynq.NewServerFromRedisClient(client, asynq.Config{
		Concurrency:              workerCount,
		Queues:                   map[string]int{queue: 1},
		TaskCheckInterval:        timing.PollInterval,
		DelayedTaskCheckInterval: timing.RetryDelay,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return timing.RetryDelay << (2 * retryCount)
		},
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			logger.ErrorContext(ctx, "job failed", "job", task.Type(), "error", err)
		}),
		Logger:   asynqLogger{logger},
		LogLevel: asynq.WarnLevel,
	})
	return &Runner{
		queue:  queue,
		timing: timing,
		logger: logger,
		client: asynq.NewClientFromRedisClient(client),
		server: server,
		mux:    asynq.NewServeMux(),
	}
}

// Run processes jobs until ctx is canceled, and then waits for those in progress.
func (r *Runner) Run(ctx context.Context) error {
	if err := r.server.Start(r.mux); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer r.server.Shutdown()
	r.schedulePeriodicJobs(ctx)
	return nil
}

func (r *Runner) enqueue(ctx context.Context, name string, payload []byte, options ...asynq.Option) error {
	task := asynq.NewTask(name, payload, asynq.Queue(r.queue), asynq.MaxRetry(maxRetryCount))
	if _, err := r.client.EnqueueContext(ctx, task, options...); err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
		return fmt.Errorf("enqueue job %s: %w", name, err)
	}
	return nil
}

// Job is a registered kind of work. Payload must hold only IDs: Redis keeps the payload of a failed
// job for 90 days, which is longer than a deleted account's data may exist.
type Job[Payload any] struct {
	runner *Runner
	name   string
}

// Register defines a job. When handle returns an error, it is retried three times and then dropped.
func Register[Payload any](runner *Runner, name string, handle func(context.Context, Payload) error) *Job[Payload] {
	runner.mux.HandleFunc(name, func(ctx context.Context, task *asynq.Task) error {
		var payload Payload
		if err := json.Unmarshal(task.Payload(), &payload); err != nil {
			return fmt.Errorf("decode payload: %w: %w", err, asynq.SkipRetry)
		}
		return handle(ctx, payload)
	})
	return &Job[Payload]{runner: runner, name: name}
}

// Enqueue adds a run of the job to the queue. With the asynq.TaskID option, it does nothing while
// the queue holds a run with that ID.
func (j *Job[Payload]) Enqueue(ctx context.Context, payload Payload, options ...asynq.Option) error {
	data, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload of job %s: %w", j.name, err)
	}
	return j.runner.enqueue(ctx, j.name, data, options...)
}

// EnqueueAfterCommit calls Enqueue once tx commits. The run is lost if Redis is down then, so work
// that must happen also needs a row that a periodic job looks for.
func (j *Job[Payload]) EnqueueAfterCommit(tx *gorm.DB, payload Payload, options ...asynq.Option) {
	database.AfterCommit(tx, func(ctx context.Context) error { return j.Enqueue(ctx, payload, options...) })
}
