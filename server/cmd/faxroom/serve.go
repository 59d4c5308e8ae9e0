package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"runtime/debug"

	"faxroom/server/internal/application"
	"faxroom/server/internal/config"
	"faxroom/server/internal/database"
)

// defaultMemoryLimit keeps garbage from taking the process past 1 GB. Without a limit, the heap
// grows by defaultGCPercent of its live size before it is collected.
const defaultMemoryLimit = 600 << 20

// defaultGCPercent is half of Go's default, which saves about 70 MB with 5,000 held syncs.
const defaultGCPercent = 50

func (p process) serve(ctx context.Context, arguments []string) error {
	if err := parseFlags(&flag.FlagSet{}, arguments); err != nil {
		return err
	}
	settings, err := config.Load(p.getenv)
	if err != nil {
		return err
	}
	if p.getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimit)
	}
	if p.getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	logger := slog.New(slog.NewJSONHandler(p.stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	pool, err := p.connect(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	app, err := application.New(settings, pool, logger)
	if err != nil {
		return err
	}
	if settings.MetricsAddress != "" {
		metricsServer, err := startMetricsServer(app, settings.MetricsAddress)
		if err != nil {
			return err
		}
		defer metricsServer.Close()
	}
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("cannot listen on HTTP_ADDR: %w", err)
	}
	defer listener.Close()
	if err := app.Start(ctx); err != nil {
		return err
	}
	go func() {
		if err := app.Faxes.Documents.CompilePDFRenderer(); err != nil {
			logger.Error("PDF renderer is unavailable", "error", err)
		}
	}()
	logger.InfoContext(ctx, "serving API", "address", listener.Addr().String())
	return app.Serve(ctx, listener, app.Handler)
}

func startMetricsServer(app *application.Application, address string) (*http.Server, error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return nil, fmt.Errorf("cannot listen on METRICS_ADDR: %w", err)
	}
	app.Logger.Info("serving metrics", "address", listener.Addr().String())
	server := app.NewHTTPServer(app.NewMetricsHandler())
	go func() {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			app.Logger.Error("metrics server failed", "error", err)
		}
	}()
	return server, nil
}
