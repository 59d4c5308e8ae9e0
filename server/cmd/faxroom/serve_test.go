package main

import (
	"crypto/rand"
	"encoding/base64"
	"io"
	"net/http"
	"regexp"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/environment"
	"faxroom/server/dev/simulator"
	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/database/databasetest"
	"faxroom/server/internal/encryption"
)

// logBuffer can be read while a server writes to it.
type logBuffer struct {
	mutex   sync.Mutex
	content strings.Builder
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(line)
}

// findURL returns the address that was logged with message, or "".
func (b *logBuffer) findURL(message string) string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if match := regexp.MustCompile(message + `","address":"([^"]+)`).FindStringSubmatch(b.content.String()); match != nil {
		return "http://" + match[1]
	}
	return ""
}

type instance struct {
	log    *logBuffer
	result chan error
}

func generateKey() []byte {
	key := make([]byte, encryption.KeySize)
	rand.Read(key)
	return key
}

// buildVariables returns the environment of a server on a database that has no tables.
func buildVariables(t *testing.T) map[string]string {
	pool := databasetest.CreatePool(t)
	_, err := pool.Exec(t.Context(), `DROP SCHEMA public CASCADE; CREATE SCHEMA public`)
	require.NoError(t, err)
	standIns, err := environment.StartStandIns(simulator.Options{})
	require.NoError(t, err)
	t.Cleanup(standIns.Close)
	settings := standIns.BuildConfig("https://faxroom.example")
	return map[string]string{
		"DATABASE_URL": pool.Config().ConnString(), "PUBLIC_URL": settings.PublicURL, "FAX_PROVIDER_URL": settings.FaxProviderURL,
		"SESSION_SECRET": rand.Text() + rand.Text(), "ENCRYPTION_KEYS": base64.StdEncoding.EncodeToString(generateKey()),
		"SMTP_HOST": settings.Mail.Host, "SMTP_PORT": strconv.Itoa(settings.Mail.Port), "SMTP_TLS": "none",
		"MAIL_FROM": settings.Mail.From, "SUPPORT_EMAIL": "help@faxroom.example", "CACHE_DIRECTORY": settings.CacheDirectory,
		"HTTP_ADDR": "127.0.0.1:0", "METRICS_ADDR": "127.0.0.1:0",
	}
}

func startInstance(t *testing.T, variables map[string]string) instance {
	started := instance{log: &logBuffer{}, result: make(chan error, 1)}
	current := process{getenv: func(name string) string { return variables[name] }, stdout: started.log}
	go func() { started.result <- current.run(t.Context(), []string{"serve"}) }()
	t.Cleanup(func() { assert.NoError(t, <-started.result) })
	return started
}

func (i instance) waitForURL(t *testing.T, message string) string {
	apitest.WaitUntil(t, "the instance logs "+message, func() bool { return i.log.findURL(message) != "" || len(i.result) > 0 })
	return i.log.findURL(message)
}

// sendRequest posts body if it is not empty, and returns the response's status and body.
func sendRequest(t *testing.T, url, body string) (int, string) {
	method := http.MethodGet
	if body != "" {
		method = http.MethodPost
	}
	request, err := http.NewRequestWithContext(t.Context(), method, url, strings.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, string(content)
}

func TestTwoInstancesStartAtOnceOnNewDatabase(t *testing.T) {
	t.Parallel()
	variables := buildVariables(t)

	for _, started := range []instance{startInstance(t, variables), startInstance(t, variables)} {
		status, _ := sendRequest(t, started.waitForURL(t, "serving API")+"/healthz", "")

		assert.Equal(t, http.StatusOK, status)
	}
}

func TestSignInLimitHoldsAcrossInstances(t *testing.T) {
	t.Parallel()
	variables := buildVariables(t)
	variables["SIGN_IN_CLIENT_LIMIT"] = "1"
	var actual []int

	for _, started := range []instance{startInstance(t, variables), startInstance(t, variables)} {
		status, _ := sendRequest(t, started.waitForURL(t, "serving API")+"/auth/email", `{"email": "maya@northgate.example"}`)
		actual = append(actual, status)
	}

	assert.Equal(t, []int{http.StatusAccepted, http.StatusTooManyRequests}, actual)
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	t.Parallel()
	started := startInstance(t, buildVariables(t))

	apiStatus, _ := sendRequest(t, started.waitForURL(t, "serving API")+"/metrics", "")
	_, metrics := sendRequest(t, started.waitForURL(t, "serving metrics")+"/metrics", "")

	assert.Equal(t, http.StatusNotFound, apiStatus)
	assert.Contains(t, metrics, `faxroom_http_request_duration_seconds_count{route="/",status="404"} 1`)
	assert.Contains(t, metrics, "faxroom_stale_workspaces 0")
}

func TestWeakSecretStopsStartUp(t *testing.T) {
	_, err := runCommand(t, map[string]string{"SESSION_SECRET": "secret"}, "", "serve")

	assert.ErrorContains(t, err, "SESSION_SECRET must be")
}
