// Command dev runs the real server with stand-ins for the fax provider, the mail server and the
// push gateway, a sample workspace, and the /dev routes.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"
	_ "time/tzdata"

	"faxroom/server/dev/environment"
	"faxroom/server/dev/simulator"
	"faxroom/server/internal/document"
)

const (
	defaultDatabaseURL = "postgres://localhost:5432/faxroom_dev"
	defaultHTTPAddress = "127.0.0.1:8080"
)

func main() {
	isReset := flag.Bool("reset", false, "drop the database and the simulator's state first")
	hasSampleFaxes := flag.Bool("sample", true, "fill a new sample workspace with faxes")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, *isReset, *hasSampleFaxes)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, isReset, hasSampleFaxes bool) error {
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	listener, err := net.Listen("tcp", cmp.Or(os.Getenv("HTTP_ADDR"), defaultHTTPAddress))
	if err != nil {
		return fmt.Errorf("cannot listen on HTTP_ADDR: %w", err)
	}
	pool, stateDirectory, err := prepareDatabase(ctx, cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL), isReset)
	if err != nil {
		return err
	}
	defer pool.Close()

	documents := document.NewProcessor(document.Config{CompilationCacheDirectory: environment.GetDataDirectory("simulator-renderer")})
	defer documents.Close()
	providerOptions := simulator.Options{Convert: simulator.NewConverter(documents), StateDirectory: stateDirectory}
	if err := loadSampleWorkspace(ctx, pool, providerOptions, hasSampleFaxes); err != nil {
		return fmt.Errorf("load the sample workspace: %w", err)
	}

	providerOptions.NewDuration, providerOptions.InProgressDuration = 500*time.Millisecond, 3*time.Second
	standIns, err := environment.StartStandIns(providerOptions)
	if err != nil {
		return err
	}
	defer standIns.Close()
	publicURL := "http://" + listener.Addr().String()
	running, err := environment.Start(ctx, standIns, standIns.BuildConfig(publicURL), pool, logger)
	if err != nil {
		return err
	}
	fmt.Println("Faxroom development server:", publicURL)
	return running.App.Serve(ctx, listener, newHandler(routes{running, documents}))
}
