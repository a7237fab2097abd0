//go:build faults

package faults_test

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

// nobodyID is the conventional user and group ID of "nobody".
const nobodyID = 65534

func startPostgres(t *testing.T, password string) (postgres *process, databaseURL string) {
	t.Helper()
	// t.TempDir is inside a directory that only the current user can enter.
	directory, err := os.MkdirTemp("", "paceflock-faults-")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(directory)) })
	dataDirectory, passwordPath := filepath.Join(directory, "data"), filepath.Join(directory, "password")
	require.NoError(t, os.WriteFile(passwordPath, []byte(password), 0o600))

	// PostgreSQL refuses to run as root.
	var credential *syscall.Credential
	if os.Geteuid() == 0 {
		credential = &syscall.Credential{Uid: nobodyID, Gid: nobodyID}
		require.NoError(t, os.Chown(passwordPath, nobodyID, nobodyID))
		require.NoError(t, os.Chown(directory, nobodyID, nobodyID))
	}

	binaryDirectory := findPostgresBinaries(t)
	initdb := exec.CommandContext(t.Context(), filepath.Join(binaryDirectory, "initdb"), "--pgdata", dataDirectory,
		"--username=postgres", "--pwfile", passwordPath, "--auth=scram-sha-256", "--encoding=UTF8", "--no-locale", "--no-sync")
	initdb.Dir, initdb.SysProcAttr = directory, &syscall.SysProcAttr{Credential: credential}
	output, err := initdb.CombinedOutput()
	require.NoError(t, err, "initdb: %s", output)

	port := findFreePort(t)
	postgres = startProcess(t, &process{
		// fsync guards against a crash of the operating system, which no test causes.
		arguments: []string{
			filepath.Join(binaryDirectory, "postgres"), "-D", dataDirectory, "-h", "127.0.0.1", "-p", strconv.Itoa(port),
			"-c", "unix_socket_directories=", "-c", "fsync=off",
		},
		directory:  directory,
		credential: credential,
		readyText:  "database system is ready to accept connections",
		stopSignal: syscall.SIGQUIT,
	})
	return postgres, fmt.Sprintf("postgres://postgres:%s@%s/postgres?sslmode=disable", password, formatAddress(port))
}

// findPostgresBinaries asks pg_config, because Debian keeps the server's programs off PATH.
func findPostgresBinaries(t *testing.T) (directory string) {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), "pg_config", "--bindir").Output()
	require.NoError(t, err, "pg_config must be on PATH")
	return strings.TrimSpace(string(output))
}

// startRedis starts a server without persistence, so a restart also loses every key.
func startRedis(t *testing.T, password string) (redis *process, redisURL string) {
	t.Helper()
	port := findFreePort(t)
	redis = startProcess(t, &process{
		arguments: []string{
			"redis-server", "--bind", "127.0.0.1", "--port", strconv.Itoa(port),
			"--requirepass", password, "--save", "", "--dir", t.TempDir(),
		},
		readyText:  "Ready to accept connections",
		stopSignal: syscall.SIGKILL,
	})
	return redis, fmt.Sprintf("redis://:%s@%s", password, formatAddress(port))
}
