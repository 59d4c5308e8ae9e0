package systemtest

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"sync/atomic"
	"syscall"

	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/document/documenttest"
)

// InstanceApplicationName is the application_name of every instance's database connections.
const InstanceApplicationName = "faxroom-instance"

var addressPattern = regexp.MustCompile(`"msg":"serving API","address":"([^"]+)"`)

// Instance is one `faxroom serve` process, with its own cache directory. GetURL and NewClient are
// safe for concurrent use.
type Instance struct {
	system    *System
	overrides Variables
	directory string
	// logOffset is where the current process's part of the log starts.
	logOffset int
	command   *exec.Cmd
	exited    chan struct{}
	url       atomic.Value
}

// StartInstance returns once the instance serves requests. It is killed when the test ends.
func (s *System) StartInstance(overrides Variables) *Instance {
	s.t.Helper()
	return s.StartInstances(1, overrides)[0]
}

// StartInstances starts instanceCount instances at the same moment.
func (s *System) StartInstances(instanceCount int, overrides Variables) []*Instance {
	s.t.Helper()
	instances := make([]*Instance, instanceCount)
	for index := range instances {
		instance := &Instance{system: s, overrides: overrides, directory: s.createCacheDirectory()}
		instance.startProcess()
		s.t.Cleanup(func() { <-instance.exited })
		instances[index] = instance
	}
	for _, instance := range instances {
		instance.waitUntilServing()
	}
	return instances
}

// createCacheDirectory links to the tests' compiled PDF renderer, which saves seconds at each start.
// Override CACHE_DIRECTORY for a cache that is entirely empty.
func (s *System) createCacheDirectory() string {
	directory, sharedDirectory := s.t.TempDir(), documenttest.GetCompilationCacheDirectory()
	require.NoError(s.t, os.MkdirAll(sharedDirectory, 0o700))
	require.NoError(s.t, os.Symlink(sharedDirectory, filepath.Join(directory, "pdfium")))
	return directory
}

// Restart starts a stopped or killed instance again, on a new port.
func (i *Instance) Restart() {
	i.system.t.Helper()
	i.logOffset = len(i.ReadLog())
	i.startProcess()
	i.waitUntilServing()
}

func (i *Instance) startProcess() {
	logFile, err := os.OpenFile(i.getLogPath(), os.O_CREATE|os.O_WRONLY|os.O_APPEND, 0o600)
	require.NoError(i.system.t, err)
	defer logFile.Close()
	command, exited := i.system.newCommand(i.directory, i.overrides, "serve"), make(chan struct{})
	command.Env = append(command.Env, "PGAPPNAME="+InstanceApplicationName)
	command.Stdout, command.Stderr = logFile, logFile
	require.NoError(i.system.t, command.Start())
	i.command, i.exited = command, exited
	go func() {
		_ = command.Wait() // Stop reads the result from ProcessState.
		close(exited)
	}()
}

func (i *Instance) waitUntilServing() {
	i.system.t.Helper()
	apitest.WaitUntil(i.system.t, "the instance serves requests", func() bool {
		isRunning, log := i.IsRunning(), i.ReadLog()[i.logOffset:]
		require.True(i.system.t, isRunning, "the instance exited during start-up:\n%s", log)
		match := addressPattern.FindStringSubmatch(log)
		if match != nil {
			i.url.Store("http://" + match[1])
		}
		return match != nil
	})
}

// GetURL returns the instance's address, or "" after Kill, when another program may take its port.
func (i *Instance) GetURL() string {
	return i.url.Load().(string)
}

// NewClient returns a client of the current process that sends token, which may be empty.
func (i *Instance) NewClient(token string) apitest.Client {
	return apitest.NewClient(i.system.t, i.GetURL(), token)
}

// IsRunning reports whether the current process has not exited.
func (i *Instance) IsRunning() bool {
	select {
	case <-i.exited:
		return false
	default:
		return true
	}
}

// Stop sends SIGTERM, and fails the test unless the process exits with status 0.
func (i *Instance) Stop() {
	i.system.t.Helper()
	i.signalAndWait(syscall.SIGTERM)
	require.Zero(i.system.t, i.command.ProcessState.ExitCode(), "log:\n%s", i.ReadLog()[i.logOffset:])
}

// Kill sends SIGKILL and waits for the process to exit.
func (i *Instance) Kill() {
	i.system.t.Helper()
	i.url.Store("")
	i.signalAndWait(syscall.SIGKILL)
}

func (i *Instance) signalAndWait(signal syscall.Signal) {
	i.system.t.Helper()
	require.NoError(i.system.t, i.command.Process.Signal(signal), "the instance had already exited")
	apitest.WaitUntil(i.system.t, "the instance has exited", func() bool { return !i.IsRunning() })
}

// ReadLog returns all that the instance has printed, across restarts.
func (i *Instance) ReadLog() string {
	log, err := os.ReadFile(i.getLogPath())
	require.NoError(i.system.t, err)
	return string(log)
}

func (i *Instance) getLogPath() string {
	return filepath.Join(i.directory, "output.log")
}

// Memory is a process's resident memory.
type Memory struct {
	CurrentMegabytes int
	PeakMegabytes    int
}

// ReadMemory needs Linux.
func (i *Instance) ReadMemory() Memory {
	t := i.system.t
	t.Helper()
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", i.command.Process.Pid))
	require.NoError(t, err)
	readMegabytes := func(field string) int {
		match := regexp.MustCompile(field + `:\s+(\d+) kB`).FindSubmatch(status)
		require.NotNil(t, match, "the process status has no %s", field)
		kilobytes, err := strconv.Atoi(string(match[1]))
		require.NoError(t, err)
		return kilobytes >> 10
	}
	return Memory{CurrentMegabytes: readMegabytes("VmRSS"), PeakMegabytes: readMegabytes("VmHWM")}
}
