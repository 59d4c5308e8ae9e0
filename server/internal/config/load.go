package config

import (
	"cmp"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"strings"
	"time"

	"faxroom/server/internal/mail"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/push"
	"faxroom/server/internal/support"
)

// Load reads the settings of `faxroom serve` with getenv. Its error names every variable at
// fault, one per line, and quotes no value.
func Load(getenv func(string) string) (Config, error) {
	env := &environment{getenv: getenv}
	supportAddress := readRequired(env, "SUPPORT_EMAIL", parseEmailAddress)
	settings := Config{
		DatabaseURL:          readRequired(env, "DATABASE_URL", parseDatabaseURL),
		PublicURL:            readRequired(env, "PUBLIC_URL", parseSecureURL),
		SessionSecret:        readRequired(env, "SESSION_SECRET", parseSecret),
		EncryptionKeys:       readRequired(env, "ENCRYPTION_KEYS", parseEncryptionKeys),
		FaxProviderURL:       readRequired(env, "FAX_PROVIDER_URL", parseSecureURL),
		PollInterval:         readOptional(env, "POLL_INTERVAL", parsePollInterval, 30*time.Second),
		Mail:                 env.readMail(),
		CacheDirectory:       env.readCacheDirectory(),
		IsTextRecognitionOff: !readOptional(env, "TEXT_RECOGNITION", parseBoolean, true),
		HTTPAddress:          readOptional(env, "HTTP_ADDR", parseListenAddress, ":8080"),
		MetricsAddress:       readOptional(env, "METRICS_ADDR", parseListenAddress, ""),
		LogLevel:             readOptional(env, "LOG_LEVEL", parseLogLevel, slog.LevelInfo),
		SignInClientLimit:    readOptional(env, "SIGN_IN_CLIENT_LIMIT", parseCount, 0),
		TrustedProxies:       readOptional(env, "TRUSTED_PROXIES", parsePrefixes, nil),
		BillingWebhookSecret: readOptional(env, "BILLING_WEBHOOK_SECRET", parseSecret, nil),
		Push: push.Config{
			URL:         readOptional(env, "PUSH_GATEWAY_URL", parseURL, ""),
			BearerToken: getenv("PUSH_GATEWAY_TOKEN"),
			BundleID:    cmp.Or(getenv("PUSH_BUNDLE_ID"), "com.faxroom.app"),
		},
		SupportRecipients: map[openapi.SupportTopic]support.Recipients{
			openapi.SupportTopicSupport: env.readRecipients("SUPPORT_EMAIL", supportAddress),
			openapi.SupportTopicSales:   env.readRecipients("SALES_EMAIL", readOptional(env, "SALES_EMAIL", parseEmailAddress, supportAddress)),
		},
	}
	return settings, env.err
}

// LoadDatabaseURL reads the one variable that every operator command needs.
func LoadDatabaseURL(getenv func(string) string) (string, error) {
	env := &environment{getenv: getenv}
	databaseURL := readRequired(env, "DATABASE_URL", parseDatabaseURL)
	return databaseURL, env.err
}

// LoadEncryptionKeys reads the keys, the current one first.
func LoadEncryptionKeys(getenv func(string) string) ([][]byte, error) {
	env := &environment{getenv: getenv}
	keys := readRequired(env, "ENCRYPTION_KEYS", parseEncryptionKeys)
	return keys, env.err
}

// environment collects the errors of all variables, so that one start-up reports them together.
type environment struct {
	getenv func(string) string
	err    error
}

func (env *environment) addError(name string, err error) {
	env.err = errors.Join(env.err, fmt.Errorf("%s %w", name, err))
}

func readOptional[T any](env *environment, name string, parse func(string) (T, error), defaultValue T) T {
	text := strings.TrimSpace(env.getenv(name))
	if text == "" {
		return defaultValue
	}
	value, err := parse(text)
	if err != nil {
		env.addError(name, err)
	}
	return value
}

func readRequired[T any](env *environment, name string, parse func(string) (T, error)) T {
	if strings.TrimSpace(env.getenv(name)) == "" {
		env.addError(name, errors.New("is required"))
	}
	var zero T
	return readOptional(env, name, parse, zero)
}

func (env *environment) readMail() mail.Config {
	settings := mail.Config{
		Host:     readRequired(env, "SMTP_HOST", parseText),
		Port:     readOptional(env, "SMTP_PORT", parsePort, 587),
		TLSMode:  readOptional(env, "SMTP_TLS", parseTLSMode, mail.TLSModeStartTLS),
		Username: env.getenv("SMTP_USERNAME"),
		Password: env.getenv("SMTP_PASSWORD"),
		From:     readRequired(env, "MAIL_FROM", parseEmailAddress),
	}
	if (settings.Username == "") != (settings.Password == "") {
		env.addError("SMTP_USERNAME", errors.New("and SMTP_PASSWORD must be set together"))
	}
	if settings.Username != "" && settings.TLSMode == mail.TLSModeNone {
		env.addError("SMTP_TLS", errors.New("must be starttls or tls when SMTP_USERNAME is set"))
	}
	return settings
}

// readCacheDirectory has no fallback to the shared temporary directory, because the cache holds
// compiled code that the server executes.
func (env *environment) readCacheDirectory() string {
	userDirectory, err := os.UserCacheDir()
	if err != nil {
		return readRequired(env, "CACHE_DIRECTORY", parseText)
	}
	return readOptional(env, "CACHE_DIRECTORY", parseText, filepath.Join(userDirectory, "faxroom"))
}

func (env *environment) readRecipients(namePrefix, defaultAddress string) support.Recipients {
	recipients := support.Recipients{Default: defaultAddress, ByRegion: map[openapi.SupportRegion]string{}}
	for region := range support.RegionNames {
		recipients.ByRegion[region] = readOptional(env, namePrefix+"_"+strings.ToUpper(string(region)), parseEmailAddress, "")
	}
	return recipients
}
