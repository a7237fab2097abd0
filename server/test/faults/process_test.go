//go:build faults

package faults_test

import (
	"fmt"
	"math/rand/v2"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	// waitTimeout is long because it only bounds a failing test.
	waitTimeout  = 4 * time.Minute
	pollInterval = 20 * time.Millisecond
	logTailBytes = 4000
)

// process is a child process that can be started again after it exits. All its runs share one log.
type process struct {
	arguments   []string
	environment []string
	// directory is empty for the current one.
	directory string
	// credential is nil for the current user.
	credential *syscall.Credential
	// readyText appears in the log once per run, after the process has opened its port. Probing the
	// port instead could reach another program.
	readyText string
	// stopSignal ends the process at the end of the test.
	stopSignal syscall.Signal

	t        *testing.T
	logPath  string
	runCount int
	command  *exec.Cmd
	exited   chan struct{}
}

func startProcess(t *testing.T, p *process) *process {
	t.Helper()
	p.t, p.logPath = t, filepath.Join(t.TempDir(), "output.log")
	t.Cleanup(func() {
		if t.Failed() {
			log := p.readLog()
			t.Logf("end of the log of %s:\n%s", p.arguments[0], log[max(0, len(log)-logTailBytes):])
		}
	})
	p.start()
	return p
}

func (p *process) start() {
	p.t.Helper()
	logFile, err := os.OpenFile(p.logPath, os.O_WRONLY|os.O_CREATE|os.O_APPEND, 0o600)
	require.NoError(p.t, err)
	defer logFile.Close()

	command := exec.CommandContext(p.t.Context(), p.arguments[0], p.arguments[1:]...)
	// Inheriting the environment could point the process at the developer's own services.
	command.Env = append([]string{"LC_ALL=C"}, p.environment...)
	command.Dir = p.directory
	command.Stdout, command.Stderr = logFile, logFile
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.credential}
	command.Cancel = func() error { return command.Process.Signal(p.stopSignal) }
	require.NoError(p.t, command.Start())

	exited := make(chan struct{})
	go func() {
		defer close(exited)
		_ = command.Wait() // waitForExit returns the exit code.
	}()
	p.t.Cleanup(func() { <-exited })
	p.command, p.exited = command, exited
	p.runCount++

	waitUntil(p.t, p.arguments[0]+" is ready", func() bool {
		require.False(p.t, p.hasExited(), "%s exited at start", p.arguments[0])
		return strings.Count(p.readLog(), p.readyText) >= p.runCount
	})
}

func (p *process) sendSignal(signal syscall.Signal) {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(signal))
}

func (p *process) waitForExit() (exitCode int) {
	p.t.Helper()
	waitUntil(p.t, p.arguments[0]+" exits", p.hasExited)
	return p.command.ProcessState.ExitCode()
}

func (p *process) stop(signal syscall.Signal) (exitCode int) {
	p.t.Helper()
	p.sendSignal(signal)
	return p.waitForExit()
}

func (p *process) hasExited() bool {
	select {
	case <-p.exited:
		return true
	default:
		return false
	}
}

func (p *process) readLog() string {
	p.t.Helper()
	data, err := os.ReadFile(p.logPath)
	require.NoError(p.t, err)
	return string(data)
}

// findFreePort stays below the range that the kernel assigns to outgoing connections, one of which
// could otherwise take the port while its process restarts.
func findFreePort(t *testing.T) int {
	t.Helper()
	const firstPort, portCount = 20_000, 10_000
	var port int
	waitUntil(t, "a port is free", func() bool {
		port = firstPort + rand.N(portCount)
		listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", formatAddress(port))
		return err == nil && listener.Close() == nil
	})
	return port
}

func formatAddress(port int) string {
	return fmt.Sprintf("127.0.0.1:%d", port)
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !condition() {
		require.True(t, time.Now().Before(deadline), "timed out after %s waiting until %s", waitTimeout, description)
		time.Sleep(pollInterval)
	}
}
