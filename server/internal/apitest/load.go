package apitest

import (
	"slices"
	"sync"
	"testing"
	"time"
)

// SendConcurrently calls send from requestCount goroutines at once, and returns the number of
// responses with each status.
func SendConcurrently(requestCount int, send func(index int) *Response) map[int]int {
	statuses := make([]int, requestCount)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() {
			<-start
			statuses[index] = send(index).Status
		})
	}
	close(start)
	group.Wait()

	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}

// MeasureLatency runs operation in the benchmark's loop and reports its median and 95th percentile.
func MeasureLatency(b *testing.B, operation func()) {
	b.Helper()
	var durations []time.Duration
	for b.Loop() {
		startedAt := time.Now()
		operation()
		durations = append(durations, time.Since(startedAt))
	}
	slices.Sort(durations)
	b.ReportMetric(durations[len(durations)/2].Seconds()*1000, "p50-ms")
	b.ReportMetric(durations[len(durations)*95/100].Seconds()*1000, "p95-ms")
}
