// Package config holds the server's settings.
package config

import (
	"log/slog"
	"net/netip"
	"time"

	"faxroom/server/internal/mail"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/push"
	"faxroom/server/internal/support"
)

// Config is described variable by variable in docs/deployment.md.
type Config struct {
	DatabaseURL string
	// PublicURL is where phones and e-mailed links reach the server, without a trailing slash.
	PublicURL     string
	SessionSecret []byte
	// EncryptionKeys lists the current key first.
	EncryptionKeys [][]byte
	FaxProviderURL string
	PollInterval   time.Duration
	Mail           mail.Config
	// CacheDirectory holds rendered pages and the compiled PDF renderer. It is safe to delete.
	CacheDirectory string
	// IsTextRecognitionOff leaves Tesseract unused even if it is installed.
	IsTextRecognitionOff bool
	// PDFTimeout bounds the rendering of one PDF page. Zero selects the document package's default.
	PDFTimeout time.Duration
	// SignInClientLimit is how many sign-in e-mails one client address may request in 15 minutes.
	// Zero selects auth.DefaultClientLimit.
	SignInClientLimit    int
	TrustedProxies       []netip.Prefix
	BillingWebhookSecret []byte
	// Push.URL is empty when there is no gateway.
	Push              push.Config
	SupportRecipients map[openapi.SupportTopic]support.Recipients
	HTTPAddress       string
	// MetricsAddress is empty when metrics are not served.
	MetricsAddress string
	LogLevel       slog.Level
}
