package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
)

type periodicJob struct {
	name   string
	period time.Duration
}

// RegisterPeriodic defines a job that runs once in each period, however many instances there are.
func (r *Runner) RegisterPeriodic(name string, period time.Duration, handle func(context.Context) error) {
	r.mux.HandleFunc(name, func(ctx context.Context, _ *asynq.Task) error { return handle(ctx) })
	r.periodicJobs = append(r.periodicJobs, periodicJob{name: name, period: period})
}

// RunPeriodic runs the named periodic job in the calling goroutine, outside its schedule.
func (r *Runner) RunPeriodic(ctx context.Context, name string) error {
	return r.mux.ProcessTask(ctx, asynq.NewTask(name, nil))
}

// schedulePeriodicJobs replaces asynq's Scheduler, which enqueues once per instance and skips a
// period when no instance is up at its start. Here every instance offers the same task ID
// throughout the period, and asynq accepts it once because it retains the completed task.
func (r *Runner) schedulePeriodicJobs(ctx context.Context) {
	ticker := time.NewTicker(r.timing.ScheduleInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case now := <-ticker.C:
			for _, job := range r.periodicJobs {
				taskID := fmt.Sprintf("%s@%d", job.name, now.Truncate(job.period).UnixMilli())
				if err := r.enqueue(ctx, job.name, nil, asynq.TaskID(taskID), asynq.Retention(job.period)); err != nil {
					r.logger.WarnContext(ctx, "periodic job not enqueued", "error", err)
				}
			}
		}
	}
}
