//go:build faults

package faults_test

import (
	"context"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

const (
	userCount       = 20
	sessionsPerUser = 10
	uploadCount     = userCount * sessionsPerUser

	// The app's backoff of 2 to 60 s, divided by 40.
	minRetryDelay = 50 * time.Millisecond
	maxRetryDelay = 1500 * time.Millisecond
)

// sessionTables lists the tables that an upload writes, each joined to the ID of its user.
var sessionTables = []string{
	"session_uploads AS stored",
	"sessions AS stored",
	"best_efforts AS stored",
	"badge_weeks AS stored",
	"user_badges AS stored",
	"track_batches AS stored JOIN session_uploads ON session_uploads.id = upload_id",
	"session_segments AS stored JOIN sessions ON sessions.id = session_id",
}

// workload is 200 concurrent uploads. Every user uploads the same recordings, so each must end with
// the rows of a reference user, who uploaded them in order before any fault.
type workload struct {
	*deployment
	reference *phone
	phones    []*phone
	// send may be replaced before startUploads, to simulate an unreliable network.
	send func(ctx context.Context, p *phone, r request) response

	confirmedCount     atomic.Int64
	failedAttemptCount atomic.Int64
}

func newWorkload(d *deployment) *workload {
	d.t.Helper()
	w := &workload{deployment: d, reference: d.signUp()}
	w.send = func(ctx context.Context, p *phone, r request) response { return p.send(ctx, r) }
	for index := range sessionsPerUser {
		w.reference.requireSuccess(listUploadRequests(buildUpload(index))...)
	}
	for range userCount {
		w.phones = append(w.phones, d.signUp())
	}
	return w
}

// buildUpload returns a session of two batches and two segments that contains a 5K.
func buildUpload(index int) *sessiontest.Upload {
	recording := tracktest.Run(5000+100*float64(index), 1500).SwitchMode(track.ModeWalk).Move(200, 150)
	return sessiontest.NewUpload(recording, time.Date(2026, time.June, 1+index, 7, 0, 0, 0, time.UTC))
}

func (w *workload) startUploads() {
	var group sync.WaitGroup
	w.t.Cleanup(group.Wait)
	for _, p := range w.phones {
		for index := range sessionsPerUser {
			group.Go(func() { w.uploadUntilConfirmed(p, listUploadRequests(buildUpload(index))) })
		}
	}
}

// uploadUntilConfirmed retries as the app's write queue does: from the first request, with backoff.
func (w *workload) uploadUntilConfirmed(p *phone, requests []request) {
	for delay := minRetryDelay; w.t.Context().Err() == nil; delay = min(2*delay, maxRetryDelay) {
		result := w.attemptUpload(p, requests)
		if result.isSuccess() {
			w.confirmedCount.Add(1)
			return
		}
		if result.status != 0 && result.status < http.StatusInternalServerError {
			w.t.Errorf("a valid upload was rejected: %+v", result)
			return
		}
		w.failedAttemptCount.Add(1)
		time.Sleep(delay)
	}
}

func (w *workload) attemptUpload(p *phone, requests []request) response {
	var result response
	for _, r := range requests {
		if result = w.send(w.t.Context(), p, r); !result.isSuccess() {
			break
		}
	}
	return result
}

func (w *workload) waitForConfirmations(count int64) {
	w.t.Helper()
	waitUntil(w.t, fmt.Sprintf("%d uploads are confirmed", count), func() bool {
		require.False(w.t, w.t.Failed(), "an upload was rejected")
		return w.confirmedCount.Load() >= count
	})
}

func (w *workload) assertEachSessionStoredOnce() {
	w.t.Helper()
	w.waitForConfirmations(uploadCount)
	w.t.Logf("%d uploads were confirmed after %d failed attempts", uploadCount, w.failedAttemptCount.Load())

	assert.Equal(w.t, uploadCount, queryValue[int](w.deployment, "SELECT count(*) FROM sessions WHERE user_id <> $1", w.reference.User.ID))
	for _, table := range sessionTables {
		matchingUserCount := queryValue[int](w.deployment, `
			WITH comparable AS (
				SELECT user_id, to_jsonb(stored) - '{id,user_id,session_id,upload_id,created_at}'::text[] AS fields FROM `+table+`
			), by_user AS (
				SELECT user_id, jsonb_agg(fields ORDER BY fields) AS rows FROM comparable GROUP BY user_id
			)
			SELECT count(*) FROM by_user WHERE user_id <> $1 AND rows = (SELECT rows FROM by_user WHERE user_id = $1)`,
			w.reference.User.ID)
		assert.Equal(w.t, userCount, matchingUserCount, "users who have the reference user's rows in %s", table)
	}
}
