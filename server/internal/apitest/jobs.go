package apitest

import (
	"slices"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"
)

// WaitForJobs returns once every enqueued job has succeeded or used all its retries.
func (s *Server) WaitForJobs() {
	s.tb.Helper()
	deadline := time.Now().Add(waitTimeout)
	for s.countUnfinishedJobs() > 0 {
		require.True(s.tb, time.Now().Before(deadline), "jobs did not finish within %s", waitTimeout)
		time.Sleep(s.Config.JobTiming.PollInterval / 2)
	}
}

// RunPeriodicJob runs a periodic job, and waits for the jobs that it enqueues. In tests, periodic
// jobs never start on their own.
func (s *Server) RunPeriodicJob(name string) {
	s.tb.Helper()
	require.NoError(s.tb, s.Jobs.RunPeriodic(s.tb.Context(), name))
	s.WaitForJobs()
}

func (s *Server) countUnfinishedJobs() int {
	s.tb.Helper()
	inspector := asynq.NewInspectorFromRedisClient(s.Redis)
	queues, err := inspector.Queues()
	require.NoError(s.tb, err)
	if !slices.Contains(queues, s.Config.RedisPrefix) {
		return 0
	}
	queue, err := inspector.GetQueueInfo(s.Config.RedisPrefix)
	require.NoError(s.tb, err)
	return queue.Pending + queue.Active + queue.Retry
}
