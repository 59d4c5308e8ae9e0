// Package apitest runs the whole server for a test: real HTTP, its own PostgreSQL database, running
// jobs, and the stand-ins of the development environment.
package apitest

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"faxroom/server/dev/environment"
	"faxroom/server/dev/simulator"
	"faxroom/server/internal/config"
	"faxroom/server/internal/database/databasetest"
)

const (
	waitTimeout  = time.Minute
	waitInterval = 20 * time.Millisecond
)

// Server is one running instance.
type Server struct {
	*environment.Environment
	URL string
	t   testing.TB
}

// Options changes a Server's defaults.
type Options struct {
	// Provider's zero value completes every send at once.
	Provider  simulator.Options
	Configure func(*config.Config)
}

// Start runs a server with the default Options until the test ends.
func Start(t testing.TB) *Server {
	return StartWithOptions(t, Options{})
}

// StartWithOptions runs a server until the test ends.
func StartWithOptions(t testing.TB, options Options) *Server {
	t.Helper()
	pool := databasetest.CreatePool(t)
	standIns, err := environment.StartStandIns(options.Provider)
	require.NoError(t, err)
	t.Cleanup(standIns.Close)

	httpServer := httptest.NewUnstartedServer(nil)
	settings := standIns.BuildConfig("http://" + httpServer.Listener.Addr().String())
	settings.PollInterval = time.Second
	settings.IsTextRecognitionOff = true
	// The race detector on a busy machine can slow a render past the default.
	settings.PDFTimeout = 5 * time.Minute
	if options.Configure != nil {
		options.Configure(&settings)
	}
	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	running, err := environment.Start(t.Context(), standIns, settings, pool, logger)
	require.NoError(t, err)
	httpServer.Config = running.App.NewHTTPServer(running.App.Handler)
	httpServer.Start()
	t.Cleanup(func() {
		ctx, cancel := context.WithTimeout(context.Background(), time.Second)
		defer cancel()
		require.NoError(t, running.App.Stop(ctx))
		httpServer.Close()
	})
	return &Server{Environment: running, URL: httpServer.URL, t: t}
}

// ExecSQL changes the database directly, such as to move a date into the past.
func (s *Server) ExecSQL(sql string, arguments ...any) {
	s.t.Helper()
	_, err := s.App.Pool.Exec(s.t.Context(), sql, arguments...)
	require.NoError(s.t, err)
}

// WaitUntil fails the test unless isSatisfied returns true within a minute.
func WaitUntil(t testing.TB, description string, isSatisfied func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isSatisfied(); time.Sleep(waitInterval) {
		require.True(t, time.Now().Before(deadline), "timeout while waiting until %s", description)
	}
}
