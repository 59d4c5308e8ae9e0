package config_test

import (
	"crypto/rand"
	"encoding/base64"
	"maps"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/config"
	"faxroom/server/internal/openapi"
)

func generateSecret() string {
	secret := make([]byte, 32)
	rand.Read(secret)
	return base64.StdEncoding.EncodeToString(secret)
}

func buildRequiredVariables() map[string]string {
	return map[string]string{
		"DATABASE_URL":     "postgres://localhost/faxroom",
		"PUBLIC_URL":       "https://faxroom.example/",
		"SESSION_SECRET":   generateSecret(),
		"ENCRYPTION_KEYS":  generateSecret() + ", " + generateSecret(),
		"FAX_PROVIDER_URL": "https://provider.example",
		"SMTP_HOST":        "mail.example",
		"MAIL_FROM":        "Faxroom <no-reply@faxroom.example>",
		"SUPPORT_EMAIL":    "help@faxroom.example",
	}
}

func loadConfig(overrides map[string]string) (config.Config, error) {
	variables := buildRequiredVariables()
	maps.Copy(variables, overrides)
	return config.Load(func(name string) string { return variables[name] })
}

func TestDefaultsAreSafe(t *testing.T) {
	actual, err := loadConfig(nil)

	require.NoError(t, err)
	assert.Equal(t, "https://faxroom.example", actual.PublicURL)
	assert.Equal(t, 30*time.Second, actual.PollInterval)
	assert.EqualValues(t, "starttls", actual.Mail.TLSMode)
	assert.Len(t, actual.EncryptionKeys, 2)
	assert.Empty(t, actual.TrustedProxies)
	assert.Empty(t, actual.MetricsAddress)
	assert.Empty(t, actual.BillingWebhookSecret)
}

func TestEveryMissingVariableIsNamedAtOnce(t *testing.T) {
	_, err := config.Load(func(string) string { return "" })

	for name := range buildRequiredVariables() {
		assert.ErrorContains(t, err, name+" is required")
	}
}

func TestInvalidValueIsNamedAndNotQuoted(t *testing.T) {
	for _, variable := range [][2]string{
		{"SESSION_SECRET", "hunter2"},
		{"SESSION_SECRET", strings.Repeat("change-this-", 4)},
		{"BILLING_WEBHOOK_SECRET", strings.Repeat("x", 64)},
		{"ENCRYPTION_KEYS", base64.StdEncoding.EncodeToString(make([]byte, 32))},
		{"ENCRYPTION_KEYS", generateSecret() + "," + generateSecret()[:24]},
		{"DATABASE_URL", "postgres://admin:hunter2@localhost:port/faxroom"},
		{"PUBLIC_URL", "http://faxroom.example"},
		{"FAX_PROVIDER_URL", "provider.example"},
		{"PUSH_GATEWAY_URL", "gateway:8088"},
		{"POLL_INTERVAL", "30"},
		{"SMTP_PORT", "70000"},
		{"SMTP_TLS", "ssl"},
		{"SMTP_USERNAME", "without-password"},
		{"SALES_EMAIL_EUROPE", "nobody"},
		{"TRUSTED_PROXIES", "proxy.example"},
		{"SIGN_IN_CLIENT_LIMIT", "-5"},
		{"HTTP_ADDR", "8080"},
		{"LOG_LEVEL", "verbose"},
		{"TEXT_RECOGNITION", "maybe"},
	} {
		name, value := variable[0], variable[1]

		_, err := loadConfig(map[string]string{name: value})

		require.ErrorContains(t, err, name+" ")
		assert.NotContains(t, err.Error(), value)
	}
}

func TestSMTPAuthenticationRequiresTLS(t *testing.T) {
	_, err := loadConfig(map[string]string{"SMTP_USERNAME": "faxroom", "SMTP_PASSWORD": "password", "SMTP_TLS": "none"})

	assert.ErrorContains(t, err, "SMTP_TLS")
}

func TestSalesUsesSupportAddressExceptWhereSet(t *testing.T) {
	settings, err := loadConfig(map[string]string{"SALES_EMAIL_ASIA_PACIFIC": "apac@faxroom.example"})

	require.NoError(t, err)
	actual := settings.SupportRecipients[openapi.SupportTopicSales]
	assert.Equal(t, "help@faxroom.example", actual.Default)
	assert.Equal(t, "apac@faxroom.example", actual.ByRegion[openapi.SupportRegionAsiaPacific])
}
