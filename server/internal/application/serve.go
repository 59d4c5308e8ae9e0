package application

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"
)

// shutdownTimeout fits in the 30 seconds that orchestrators allow before they kill a process.
const shutdownTimeout = 20 * time.Second

// NewHTTPServer returns a server with the default limits. The api package extends the timeouts
// of uploads, documents and exports.
func (a *Application) NewHTTPServer(handler http.Handler) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       20 * time.Second,
		// Longer than a held poll, and than Setup's calls to a slow provider.
		WriteTimeout:   time.Minute,
		IdleTimeout:    2 * time.Minute,
		MaxHeaderBytes: 32 << 10,
		ErrorLog:       slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
}

// Serve answers requests on listener until ctx ends. It then stops the started application, and
// gives requests and jobs in progress up to shutdownTimeout to finish.
func (a *Application) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := a.NewHTTPServer(handler)
	defer server.Close()
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	var serveErr error
	select {
	case serveErr = <-serveResult:
	case <-ctx.Done():
	}

	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	stopResult := make(chan error, 1)
	go func() { stopResult <- a.Stop(ctx) }()
	if server.Shutdown(ctx) != nil {
		a.Logger.WarnContext(ctx, "shutdown timeout reached, closing active connections", "timeout", shutdownTimeout)
	}
	return errors.Join(serveErr, <-stopResult)
}
