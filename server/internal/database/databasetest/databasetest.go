// Package databasetest gives each test its own migrated database on the server at DATABASE_URL.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/database"
	"faxroom/server/migrations"
)

// CreateURL creates a database that is dropped after a passing test, and returns its URL.
// The URL keeps pools small, because parallel tests share the server's connection limit.
func CreateURL(t testing.TB) string {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432"))
	require.NoError(t, err, "DATABASE_URL is invalid")
	config := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  "postgres",
		ForceTerminateConnections: true,
	}, migrator{})
	config.Options = "pool_max_conns=5"
	return config.URL()
}

// CreatePool returns a pool on a new database.
func CreatePool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Connect(t.Context(), CreateURL(t))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	pool, err := database.Connect(ctx, config.URL())
	if err != nil {
		return err
	}
	defer pool.Close()
	return database.Migrate(ctx, pool)
}
