//go:build faults

package faults_test

import (
	"context"
	"net/http"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestUploadsSurviveKilledInstance(t *testing.T) {
	t.Parallel()
	w := newWorkload(startDeployment(t))

	w.restartDuringUploads(w.instances[0], syscall.SIGKILL)

	w.assertEachSessionStoredOnce()
	assert.Positive(t, w.failedAttemptCount.Load())
}

func TestUploadsSurvivePostgresRestart(t *testing.T) {
	t.Parallel()
	// SIGQUIT skips the checkpoint, so the next start recovers from the write-ahead log.
	for name, signal := range map[string]syscall.Signal{"shutdown": syscall.SIGINT, "crash": syscall.SIGQUIT} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			w := newWorkload(startDeployment(t))

			w.restartDuringUploads(w.postgres, signal)

			w.assertEachSessionStoredOnce()
			assert.Positive(t, w.failedAttemptCount.Load())
		})
	}
}

func TestUploadsSurviveRedisRestart(t *testing.T) {
	t.Parallel()
	w := newWorkload(startDeployment(t))
	releaseFinishes := w.startUploadsAndHoldFinishes()

	w.redis.stop(syscall.SIGKILL)
	releaseFinishes()
	w.waitForConfirmations(uploadCount / 2)
	w.redis.start()

	w.assertEachSessionStoredOnce()
}

func TestUploadsSurviveDroppedResponses(t *testing.T) {
	t.Parallel()
	w := newWorkload(startDeployment(t))
	var answeredPaths sync.Map
	w.send = func(ctx context.Context, p *phone, r request) response {
		result := p.send(ctx, r)
		if _, isRepeat := answeredPaths.LoadOrStore(r.path, true); !isRepeat {
			return response{}
		}
		return result
	}

	w.startUploads()

	w.assertEachSessionStoredOnce()
}

// A retry here can arrive while the server is still handling the attempt before it.
func TestUploadsSurviveDroppedConnections(t *testing.T) {
	t.Parallel()
	w := newWorkload(startDeployment(t))
	connectionCtx, dropConnections := context.WithCancel(t.Context())
	w.send = func(ctx context.Context, p *phone, r request) response {
		if r.method == http.MethodPost && connectionCtx.Err() == nil {
			return p.send(connectionCtx, r)
		}
		return p.send(ctx, r)
	}
	releaseFinishes := w.startUploadsAndHoldFinishes()

	dropConnections()
	releaseFinishes()

	w.assertEachSessionStoredOnce()
}

// restartDuringUploads restarts target twice: while finishes are half written, and at an arbitrary
// point once half of the uploads are confirmed.
func (w *workload) restartDuringUploads(target *process, signal syscall.Signal) {
	w.t.Helper()
	releaseFinishes := w.startUploadsAndHoldFinishes()
	target.stop(signal)
	releaseFinishes()
	target.start()

	w.waitForConfirmations(uploadCount / 2)
	target.stop(signal)
	target.start()
}

// startUploadsAndHoldFinishes makes a fault interrupt transactions on a machine of any speed. It
// locks a table that a finish writes after the session's row, and returns once both instances
// wait for it.
func (w *workload) startUploadsAndHoldFinishes() (release func()) {
	w.t.Helper()
	release = w.lockTable("badge_weeks")
	w.startUploads()
	w.waitForBlockedInstances(instanceCount)
	return release
}
