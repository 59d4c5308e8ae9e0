// Package environment runs the real application against stand-ins for the fax provider, the mail
// server and the push gateway. The development server and the Go tests share it.
package environment

import (
	"bytes"
	"context"
	"log/slog"
	"net/http/httptest"
	"os"
	"path/filepath"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"faxroom/server/dev/mailcatcher"
	"faxroom/server/dev/pushcatcher"
	"faxroom/server/dev/simulator"
	"faxroom/server/internal/application"
	"faxroom/server/internal/config"
	"faxroom/server/internal/encryption"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/push"
	"faxroom/server/internal/support"
)

// StandIns are the outside services, each on a free loopback port.
type StandIns struct {
	Provider *simulator.Simulator
	Mail     *mailcatcher.Catcher
	Push     *pushcatcher.Catcher

	providerServer *httptest.Server
	pushServer     *httptest.Server
}

// StartStandIns starts the stand-ins, which run until Close.
func StartStandIns(providerOptions simulator.Options) (*StandIns, error) {
	provider, err := simulator.New(providerOptions)
	if err != nil {
		return nil, err
	}
	mail, err := mailcatcher.Start("127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	pushGateway := &pushcatcher.Catcher{}
	return &StandIns{
		Provider: provider, Mail: mail, Push: pushGateway,
		providerServer: httptest.NewServer(provider), pushServer: httptest.NewServer(pushGateway),
	}, nil
}

// BuildConfig returns development settings that point at the stand-ins.
func (s *StandIns) BuildConfig(publicURL string) config.Config {
	return config.Config{
		PublicURL:      publicURL,
		SessionSecret:  []byte("development-session-secret-not-for-production"),
		EncryptionKeys: [][]byte{bytes.Repeat([]byte("d"), encryption.KeySize)},
		FaxProviderURL: s.providerServer.URL,
		PollInterval:   2 * time.Second,
		Mail:           s.Mail.BuildMailConfig(),
		CacheDirectory: GetDataDirectory("cache"),
		// Every test signs in from the same loopback address.
		SignInClientLimit: 1_000_000,
		Push:              push.Config{URL: s.pushServer.URL, BundleID: "com.faxroom.app"},
		SupportRecipients: map[openapi.SupportTopic]support.Recipients{
			openapi.SupportTopicSupport: {Default: "support@faxroom.example"},
			openapi.SupportTopicSales:   {Default: "sales@faxroom.example"},
		},
	}
}

// Close stops the stand-ins.
func (s *StandIns) Close() {
	s.Provider.Close()
	s.providerServer.Close()
	s.pushServer.Close()
	s.Mail.Close()
}

// GetDataDirectory returns the path of the development data named name, outside the checkout.
func GetDataDirectory(name string) string {
	baseDirectory, err := os.UserCacheDir()
	if err != nil {
		baseDirectory = os.TempDir()
	}
	return filepath.Join(baseDirectory, "faxroom-dev", name)
}

// Environment is a running application with its stand-ins.
type Environment struct {
	*StandIns
	App *application.Application
}

// Start builds and starts an application on pool. The caller serves App.Handler and stops App.
func Start(ctx context.Context, standIns *StandIns, settings config.Config, pool *pgxpool.Pool, logger *slog.Logger) (*Environment, error) {
	app, err := application.New(settings, pool, logger)
	if err != nil {
		return nil, err
	}
	return &Environment{StandIns: standIns, App: app}, app.Start(ctx)
}
