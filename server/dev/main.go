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
)

const (
	defaultDatabaseURL = "postgres://localhost:5432/faxroom_dev"
	defaultHTTPAddress = "127.0.0.1:8080"
)

func main() {
	isReset := flag.Bool("reset", false, "drop the database and the simulator's state first")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, *isReset)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, isReset bool) error {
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

	standIns, err := environment.StartStandIns(simulator.Options{
		NewDuration: 500 * time.Millisecond, InProgressDuration: 3 * time.Second, StateDirectory: stateDirectory,
	})
	if err != nil {
		return err
	}
	defer standIns.Close()
	publicURL := "http://" + listener.Addr().String()
	running, err := environment.Start(ctx, standIns, standIns.BuildConfig(publicURL), pool, logger)
	if err != nil {
		return err
	}
	if err := loadSampleWorkspace(ctx, running); err != nil {
		return fmt.Errorf("load the sample workspace: %w", err)
	}

	fmt.Println("Faxroom development server:", publicURL)
	return running.App.Serve(ctx, listener, newHandler(running))
}
