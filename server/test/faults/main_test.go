//go:build faults

// Package faults_test runs the production binary against a PostgreSQL cluster and a Redis server of
// its own, which it kills and restarts. Run it with "npm run test:faults".
package faults_test

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"testing"
)

const serverBinaryPath = "../../../build/faults/paceflock-server"

func TestMain(m *testing.M) {
	build := exec.CommandContext(context.Background(), "go", "build", "-o", serverBinaryPath, "paceflock/server/cmd/server")
	if output, err := build.CombinedOutput(); err != nil {
		fmt.Fprintf(os.Stderr, "build the server: %v\n%s", err, output)
		os.Exit(1)
	}
	m.Run()
}
