package main_test

import (
	"bufio"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"safarsouq/server/dev/settings"
	"safarsouq/server/internal/testserver"
)

// binaryPath is the release binary that TestMain builds. The tests run it as a child process.
var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "safarsouq-binary-")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(outputDirectory)

	binaryPath = filepath.Join(outputDirectory, "safarsouq")
	if output, err := exec.Command("go", "build", "-o", binaryPath, ".").CombinedOutput(); err != nil {
		panic(fmt.Sprintf("build release binary: %v\n%s", err, output))
	}
	m.Run()
}

// newCommand returns the release binary, configured with the database, uploads and inbox of server.
func newCommand(server *testserver.Server, arguments ...string) *exec.Cmd {
	command := exec.Command(binaryPath, arguments...)
	command.Env = append(os.Environ(), "HOST=127.0.0.1", "PORT=0", "METRICS_ADDRESS=127.0.0.1:0", "LOG_LEVEL=info", "DATABASE_MAX_CONNECTIONS=8")
	environment := settings.NewEnvironment(server.Database.URL(), server.Config.PublicURL, server.Config.UploadDirectory, server.Inbox.Port)
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// process is a running `safarsouq serve`.
type process struct {
	command    *exec.Cmd
	url        string
	metricsURL string
}

// startProcess returns once the process has logged both of its addresses, and kills it after the test.
func startProcess(t *testing.T, server *testserver.Server) *process {
	t.Helper()
	started := &process{command: newCommand(server, "serve")}
	logs, err := started.command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, started.command.Start())
	t.Cleanup(started.sendSIGKILL)

	for lines := bufio.NewScanner(logs); started.url == "" || started.metricsURL == ""; {
		var entry struct{ Msg, Address string }
		require.True(t, lines.Scan(), "process exited before it listened")
		require.NoError(t, json.Unmarshal(lines.Bytes(), &entry), "output: %s", lines.Text())
		switch entry.Msg {
		case "serving API":
			started.url = "http://" + entry.Address
		case "serving metrics":
			started.metricsURL = "http://" + entry.Address + "/metrics"
		}
	}
	go io.Copy(io.Discard, logs) //nolint:errcheck // It ends when the process does.
	return started
}

// sendSIGKILL kills the process, unless it has exited, and waits for it.
func (p *process) sendSIGKILL() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}
