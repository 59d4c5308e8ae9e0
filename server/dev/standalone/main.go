// Command standalone runs the provider simulator, the SMTP catcher and the push catcher in a
// process of their own, for tests of the release binary. Once they listen, it prints one line:
//
//	{"httpUrl":"http://127.0.0.1:40123","smtpAddress":"127.0.0.1:40124"}
//
// httpUrl serves the provider's API, the push gateway's API, the routes of simulator.Client and:
//
//	GET /control/mail?to=ADDRESS   caught e-mail, oldest first
//	GET /control/push?token=TOKEN  caught notifications, oldest first
package main

import (
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/netip"
	"os"
	"os/signal"
	"syscall"
	"time"

	"faxroom/server/dev/mailcatcher"
	"faxroom/server/dev/pushcatcher"
	"faxroom/server/dev/simulator"
	"faxroom/server/internal/document"
)

type settings struct {
	httpAddress string
	smtpAddress string
	simulator   simulator.Options
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if err := run(ctx, os.Args[1:], os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, "standalone:", err)
		os.Exit(1)
	}
}

func parseSettings(arguments []string) (settings, error) {
	var parsed settings
	flags := flag.NewFlagSet("standalone", flag.ExitOnError)
	flags.StringVar(&parsed.httpAddress, "http-addr", "127.0.0.1:0", "loopback address for HTTP")
	flags.StringVar(&parsed.smtpAddress, "smtp-addr", "127.0.0.1:0", "loopback address for SMTP")
	flags.StringVar(&parsed.simulator.StateDirectory, "state-dir", "", "directory that keeps the simulator's state across restarts")
	flags.DurationVar(&parsed.simulator.NewDuration, "new-duration", 200*time.Millisecond, "how long a send is NEW")
	flags.DurationVar(&parsed.simulator.InProgressDuration, "in-progress-duration", time.Second, "how long a send is INPROGRESS")
	if err := flags.Parse(arguments); err != nil {
		return settings{}, err
	}
	// The control routes have no authentication.
	for _, address := range []string{parsed.httpAddress, parsed.smtpAddress} {
		if endpoint, err := netip.ParseAddrPort(address); err != nil || !endpoint.Addr().IsLoopback() {
			return settings{}, fmt.Errorf("address %q must be a loopback IP address and a port", address)
		}
	}
	return parsed, nil
}

func run(ctx context.Context, arguments []string, output io.Writer) error {
	parsed, err := parseSettings(arguments)
	if err != nil {
		return err
	}
	parsed.simulator.Convert = simulator.NewConverter(document.NewProcessor(document.Config{}))
	provider, err := simulator.New(parsed.simulator)
	if err != nil {
		return err
	}
	defer provider.Close()
	mailCatcher, err := mailcatcher.Start(parsed.smtpAddress)
	if err != nil {
		return err
	}
	defer mailCatcher.Close()
	listener, err := net.Listen("tcp", parsed.httpAddress)
	if err != nil {
		return err
	}
	server := &http.Server{Handler: newRouter(provider, mailCatcher), ReadHeaderTimeout: time.Minute}
	defer server.Close()
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()

	addresses := map[string]string{"httpUrl": "http://" + listener.Addr().String(), "smtpAddress": mailCatcher.Addr().String()}
	if err := json.NewEncoder(output).Encode(addresses); err != nil {
		return err
	}
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		return nil
	}
}

func newRouter(provider *simulator.Simulator, mailCatcher *mailcatcher.Catcher) http.Handler {
	pushCatcher := &pushcatcher.Catcher{}
	router := http.NewServeMux()
	router.Handle("/", provider)
	router.Handle("/api/push", pushCatcher)
	router.HandleFunc("GET /control/mail", serveList("to", mailCatcher.ListMessages))
	router.HandleFunc("GET /control/push", serveList("token", pushCatcher.ListNotifications))
	return router
}

func serveList[Item any](parameterName string, listItems func(filter string) []Item) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		// Encoding fails only when the client has gone.
		_ = json.NewEncoder(writer).Encode(listItems(request.URL.Query().Get(parameterName)))
	}
}
