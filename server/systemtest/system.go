package systemtest

import (
	"cmp"
	"context"
	"crypto/rand"
	"encoding/base64"
	"encoding/json"
	"maps"
	"net"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/database"
	"faxroom/server/internal/encryption"
)

// Variables are environment variables. An empty value counts as unset.
type Variables map[string]string

// System is a database and the stand-ins, which any number of instances share.
type System struct {
	// Variables are given to every instance and command.
	Variables Variables
	// Pool is the test's own access to the database.
	Pool     *pgxpool.Pool
	Provider simulator.Client
	t        testing.TB
}

// Start creates an empty database and runs dev/standalone with standaloneFlags until the test ends.
func Start(t testing.TB, standaloneFlags ...string) *System {
	t.Helper()
	databaseURL := CreateDatabase(t)
	pool, err := database.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	httpURL, smtpAddress := startStandalone(t, standaloneFlags)
	smtpHost, smtpPort, err := net.SplitHostPort(smtpAddress)
	require.NoError(t, err)
	return &System{Pool: pool, Provider: simulator.Client{BaseURL: httpURL}, t: t, Variables: Variables{
		"DATABASE_URL":     databaseURL,
		"PGPASSWORD":       pool.Config().ConnConfig.Password,
		"PUBLIC_URL":       "https://faxroom.example",
		"HTTP_ADDR":        "127.0.0.1:0",
		"SESSION_SECRET":   GenerateSecret(),
		"ENCRYPTION_KEYS":  GenerateSecret(),
		"FAX_PROVIDER_URL": httpURL,
		"POLL_INTERVAL":    "1s",
		"PUSH_GATEWAY_URL": httpURL,
		"SMTP_HOST":        smtpHost,
		"SMTP_PORT":        smtpPort,
		"SMTP_TLS":         "none",
		"MAIL_FROM":        "no-reply@faxroom.example",
		"SUPPORT_EMAIL":    "support@faxroom.example",
		"TEXT_RECOGNITION": "false",
	}}
}

// GenerateSecret returns a value that is valid as a secret and as an encryption key.
func GenerateSecret() string {
	secret := make([]byte, encryption.KeySize)
	rand.Read(secret)
	return base64.StdEncoding.EncodeToString(secret)
}

// CreateDatabase returns the URL of an unmigrated database on the server at DATABASE_URL. It is
// dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432"))
	require.NoError(t, err, "DATABASE_URL is invalid")
	databaseURL.Path = "/postgres"
	connection, err := pgx.Connect(t.Context(), databaseURL.String())
	require.NoError(t, err)
	name := "faxroom_system_" + strings.ToLower(rand.Text()[:12])
	_, err = connection.Exec(t.Context(), "CREATE DATABASE "+name)
	require.NoError(t, err)
	t.Cleanup(func() {
		defer connection.Close(context.Background())
		// WITH (FORCE) is refused to a role that is not a superuser while autovacuum is connected.
		_, err := connection.Exec(context.Background(),
			`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user`, name)
		require.NoError(t, err)
		_, err = connection.Exec(context.Background(), "DROP DATABASE "+name)
		require.NoError(t, err)
	})
	databaseURL.Path = "/" + name
	if databaseURL.User == nil {
		databaseURL.User = url.User(connection.Config().User)
	}
	return databaseURL.String()
}

func startStandalone(t testing.TB, flags []string) (httpURL, smtpAddress string) {
	command := exec.CommandContext(t.Context(), filepath.Join(binaryDirectory, "standalone"), flags...)
	output, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() }) // The end of the test kills it, which is an error.
	var addresses struct{ HTTPURL, SMTPAddress string }
	require.NoError(t, json.NewDecoder(output).Decode(&addresses))
	return addresses.HTTPURL, addresses.SMTPAddress
}

// RunCommand runs the release binary until it exits, and returns all that it printed.
func (s *System) RunCommand(overrides Variables, arguments ...string) (string, error) {
	output, err := s.newCommand(s.t.TempDir(), overrides, arguments...).CombinedOutput()
	return string(output), err
}

// newCommand returns a command that inherits no environment, and is killed when the test ends.
func (s *System) newCommand(directory string, overrides Variables, arguments ...string) *exec.Cmd {
	variables := maps.Clone(s.Variables)
	variables["CACHE_DIRECTORY"] = directory
	maps.Copy(variables, overrides)
	command := exec.CommandContext(s.t.Context(), GetBinaryPath(), arguments...)
	command.Dir = directory
	for name, value := range variables {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// ExecSQL changes the database directly, such as to move a date into the past.
func (s *System) ExecSQL(sql string, arguments ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), sql, arguments...)
	require.NoError(s.t, err)
}

// CountRows returns the number of rows of source, which is a table with an optional WHERE clause.
func (s *System) CountRows(source string, arguments ...any) int {
	s.t.Helper()
	rowCount, err := database.QueryValue[int](s.t.Context(), s.Pool, "SELECT count(*) FROM "+source, arguments...)
	require.NoError(s.t, err)
	return rowCount
}
