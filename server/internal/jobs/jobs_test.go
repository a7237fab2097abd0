package jobs_test

import (
	"context"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"paceflock/server/internal/apitest"
	"paceflock/server/internal/database"
	"paceflock/server/internal/jobs"
	"paceflock/server/internal/storetest"
)

// registerSum defines a job that adds its payload to the returned sum and then returns result.
func registerSum(runner *jobs.Runner, result error) (*jobs.Job[int64], *atomic.Int64) {
	var sum atomic.Int64
	return jobs.Register(runner, "test.sum", func(_ context.Context, addend int64) error {
		sum.Add(addend)
		return result
	}), &sum
}

func newRunner(client *redis.Client, queue string) *jobs.Runner {
	const interval = 10 * time.Millisecond
	timing := jobs.Timing{PollInterval: interval, RetryDelay: interval, ScheduleInterval: interval}
	return jobs.NewRunner(client, queue, timing, slog.New(slog.DiscardHandler))
}

func startRunner(t *testing.T, runner *jobs.Runner) {
	t.Helper()
	result := make(chan error)
	go func() { result <- runner.Run(t.Context()) }()
	t.Cleanup(func() { require.NoError(t, <-result) })
}

func waitUntilAtLeast(t *testing.T, counter *atomic.Int64, expected int64) {
	t.Helper()
	require.Eventually(t, func() bool { return counter.Load() >= expected }, 10*time.Second, 5*time.Millisecond)
}

func TestJobEnqueuedAfterCommitReceivesPayload(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	job, sum := registerSum(server.Jobs, nil)

	require.NoError(t, database.Transact(t.Context(), server.DB, func(tx *gorm.DB) error {
		job.EnqueueAfterCommit(tx, 42)
		return nil
	}))
	server.WaitForJobs()

	assert.EqualValues(t, 42, sum.Load())
}

func TestFailingJobIsRetriedThreeTimes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	job, attemptCount := registerSum(server.Jobs, assert.AnError)

	require.NoError(t, job.Enqueue(t.Context(), 1))
	server.WaitForJobs()

	assert.EqualValues(t, 4, attemptCount.Load())
}

func TestDuplicateTaskIDIsEnqueuedOnce(t *testing.T) {
	t.Parallel()
	client, queue := storetest.OpenRedis(t)
	job, _ := registerSum(newRunner(client, queue), nil)

	require.NoError(t, job.Enqueue(t.Context(), 1, asynq.TaskID("same")))
	require.NoError(t, job.Enqueue(t.Context(), 1, asynq.TaskID("same")))

	pending, err := asynq.NewInspectorFromRedisClient(client).ListPendingTasks(queue)
	require.NoError(t, err)
	assert.Len(t, pending, 1)
}

func TestJobRunsOnAnotherInstance(t *testing.T) {
	t.Parallel()
	client, queue := storetest.OpenRedis(t)
	job, _ := registerSum(newRunner(client, queue), nil)
	worker := newRunner(client, queue)
	_, workerSum := registerSum(worker, nil)

	require.NoError(t, job.Enqueue(t.Context(), 1))
	startRunner(t, worker)

	waitUntilAtLeast(t, workerSum, 1)
}

func TestPeriodicJobRunsOncePerPeriodAcrossInstances(t *testing.T) {
	t.Parallel()
	client, queue := storetest.OpenRedis(t)
	var longPeriodRunCount, shortPeriodRunCount atomic.Int64

	for range 3 {
		runner := newRunner(client, queue)
		runner.RegisterPeriodic("test.long", 365*24*time.Hour, func(context.Context) error { longPeriodRunCount.Add(1); return nil })
		runner.RegisterPeriodic("test.short", time.Second, func(context.Context) error { shortPeriodRunCount.Add(1); return nil })
		startRunner(t, runner)
	}
	waitUntilAtLeast(t, &shortPeriodRunCount, 3)

	assert.EqualValues(t, 1, longPeriodRunCount.Load())
}
