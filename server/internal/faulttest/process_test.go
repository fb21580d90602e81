package faulttest

import (
	"bufio"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	// timeout is long because the tests share the machine with every other package.
	timeout      = 4 * time.Minute
	pollInterval = 10 * time.Millisecond
)

var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "readback-faulttest-")
	if err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "readback")
	if output, err := exec.Command("go", "build", "-buildvcs=false", "-o", binaryPath, "readback/cmd/readback").CombinedOutput(); err != nil {
		log.Panicf("build readback: %v\n%s", err, output)
	}
	m.Run()
}

func waitUntil(t *testing.T, description string, isMet func() bool) {
	t.Helper()
	ticker, deadline := time.NewTicker(pollInterval), time.Now().Add(timeout)
	defer ticker.Stop()
	for !isMet() {
		require.False(t, t.Failed(), "stopped waiting until "+description)
		require.True(t, (<-ticker.C).Before(deadline), "timed out waiting until "+description)
	}
}

func runCommand(t *testing.T, command *exec.Cmd) {
	t.Helper()
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s", output)
}

// process is a child process that ends with the test at the latest.
type process struct {
	t       *testing.T
	command *exec.Cmd
	exited  chan struct{}

	mutex sync.Mutex
	lines []string
}

func startProcess(t *testing.T, command *exec.Cmd) *process {
	t.Helper()
	output, err := command.StdoutPipe()
	require.NoError(t, err)
	command.Stderr = command.Stdout
	require.NoError(t, command.Start())
	p := &process{t: t, command: command, exited: make(chan struct{})}
	go func() {
		defer close(p.exited)
		for scanner := bufio.NewScanner(output); scanner.Scan(); {
			p.recordLine(scanner.Text())
		}
		// waitForExit reports the result.
		_ = command.Wait()
	}()
	t.Cleanup(func() {
		p.kill()
		if t.Failed() {
			t.Logf("last output of %s:\n%s", command.Args[0], strings.Join(p.lines[max(0, len(p.lines)-10):], "\n"))
		}
	})
	return p
}

func (p *process) recordLine(line string) {
	if strings.Contains(line, `"level":"INFO","msg":"request"`) {
		return
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.lines = append(p.lines, line)
}

func (p *process) findLine(text string) string {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, line := range p.lines {
		if strings.Contains(line, text) {
			return line
		}
	}
	return ""
}

// waitForLine returns the first line that contains text, or "" if the process exits without one.
func (p *process) waitForLine(text string) string {
	p.t.Helper()
	waitUntil(p.t, "the process prints "+text, func() bool { return p.hasExited() || p.findLine(text) != "" })
	return p.findLine(text)
}

func (p *process) hasExited() bool {
	select {
	case <-p.exited:
		return true
	default:
		return false
	}
}

func (p *process) sendSignal(signal os.Signal) {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(signal))
}

// waitForExit returns the exit code.
func (p *process) waitForExit() int {
	p.t.Helper()
	waitUntil(p.t, "the process exits", p.hasExited)
	return p.command.ProcessState.ExitCode()
}

// kill sends SIGKILL, which fails only when the process has already exited.
func (p *process) kill() {
	_ = p.command.Process.Kill()
	<-p.exited
}
