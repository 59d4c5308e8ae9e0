// Package application wires the features together for the release and development entry points.
package application

import (
	"cmp"
	"context"
	"log/slog"
	"net/http"
	"path/filepath"
	"sync"

	"github.com/jackc/pgx/v5/pgxpool"

	"faxroom/server/internal/api"
	"faxroom/server/internal/auth"
	"faxroom/server/internal/bulletin"
	"faxroom/server/internal/config"
	"faxroom/server/internal/document"
	"faxroom/server/internal/efax"
	"faxroom/server/internal/encryption"
	"faxroom/server/internal/fax"
	"faxroom/server/internal/job"
	"faxroom/server/internal/mail"
	"faxroom/server/internal/maintenance"
	"faxroom/server/internal/notification"
	"faxroom/server/internal/ocr"
	"faxroom/server/internal/pagecache"
	"faxroom/server/internal/push"
	"faxroom/server/internal/subscription"
	"faxroom/server/internal/support"
	"faxroom/server/internal/workspace"
)

const maxPageCacheBytes = 1 << 30

// Application is one server instance.
type Application struct {
	*api.Server
	Handler http.Handler
	Jobs    *job.Client

	// loops are the goroutines that each instance runs for itself, unlike jobs.
	loops     sync.WaitGroup
	stopLoops context.CancelFunc
}

// New builds an instance on pool, whose database is migrated. It starts nothing.
func New(settings config.Config, pool *pgxpool.Pool, logger *slog.Logger) (*Application, error) {
	keyring, err := encryption.NewKeyring(settings.EncryptionKeys...)
	if err != nil {
		return nil, err
	}
	mailSender, err := mail.NewSender(settings.Mail)
	if err != nil {
		return nil, err
	}
	jobs, err := job.NewClient(pool, logger)
	if err != nil {
		return nil, err
	}
	pageCache, err := pagecache.New(filepath.Join(settings.CacheDirectory, "pages"), maxPageCacheBytes, keyring)
	if err != nil {
		return nil, err
	}
	provider := efax.NewClient(settings.FaxProviderURL)

	server := &api.Server{
		Logger: logger, Metrics: newMetricsRegistry(pool), Pool: pool, TrustedProxies: settings.TrustedProxies,
		BillingWebhookSecret: settings.BillingWebhookSecret, IsPushAvailable: settings.Push.URL != "",
	}
	server.Auth = &auth.Service{
		Pool: pool, Mail: mailSender, SessionSecret: settings.SessionSecret, PublicURL: settings.PublicURL,
		ClientLimit: cmp.Or(settings.SignInClientLimit, auth.DefaultClientLimit),
	}
	server.Workspaces = &workspace.Service{
		Pool: pool, Jobs: jobs, Keyring: keyring, Provider: provider, Mail: mailSender, PublicURL: settings.PublicURL,
	}
	server.Workspaces.RegisterJobs()
	server.Faxes = &fax.Service{
		Logger: logger, Pool: pool, Jobs: jobs, Keyring: keyring, Provider: provider, Workspaces: server.Workspaces,
		Versions: fax.NewVersionListener(pool.Config().ConnConfig, logger),
		Documents: document.NewProcessor(document.Config{
			CompilationCacheDirectory: filepath.Join(settings.CacheDirectory, "pdfium"), PDFTimeout: settings.PDFTimeout,
		}),
		PageCache: pageCache, PollInterval: settings.PollInterval, Recognizer: findRecognizer(settings, logger),
	}
	server.Faxes.RegisterJobs()
	server.Metrics.MustRegister(newHeldSyncsMetric(server.Faxes.Versions))
	server.Bulletins = &bulletin.Service{Pool: pool}
	server.Support = &support.Service{Pool: pool, Jobs: jobs, Mail: mailSender, RecipientsByTopic: settings.SupportRecipients}
	server.Support.RegisterJobs()
	server.Notifications = &notification.Service{Pool: pool, Jobs: jobs}
	if server.IsPushAvailable {
		server.Notifications.Gateway = push.NewClient(settings.Push)
	}
	server.Notifications.RegisterJobs()
	expiryWarner := &subscription.ExpiryWarner{Pool: pool, Jobs: jobs, Mail: mailSender}
	expiryWarner.RegisterJobs()
	maintenance.RegisterJobs(jobs, pool)

	return &Application{Server: server, Handler: api.NewHandler(server), Jobs: jobs}, nil
}

// findRecognizer returns nil if text recognition is off or Tesseract is not installed.
func findRecognizer(settings config.Config, logger *slog.Logger) *ocr.Recognizer {
	if settings.IsTextRecognitionOff {
		return nil
	}
	recognizer, err := ocr.NewRecognizer()
	if err != nil {
		logger.Warn("search will not cover the words on fax pages", "error", err)
	}
	return recognizer
}

// Start begins the background work, which continues until Stop.
func (a *Application) Start(ctx context.Context) error {
	var loopCtx context.Context
	loopCtx, a.stopLoops = context.WithCancel(context.WithoutCancel(ctx))
	a.loops.Go(func() { a.Faxes.Versions.Run(loopCtx) })
	a.loops.Go(func() { a.Faxes.RunPageCacheCleaner(loopCtx) })
	return a.Jobs.Start(context.WithoutCancel(ctx))
}

// Stop answers held syncs, lets running jobs finish until ctx ends, then cancels the rest.
func (a *Application) Stop(ctx context.Context) error {
	a.stopLoops()
	a.loops.Wait()
	if a.Jobs.Stop(ctx) == nil {
		return nil
	}
	return a.Jobs.StopAndCancel(context.WithoutCancel(ctx))
}
