package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"faxroom/server/migrations"
)

const (
	migrationLockID        = 0x666178726f6f6d // "faxroom"
	migrationLockPollDelay = 100 * time.Millisecond
)

// Migrate applies the application's and River's migrations. Concurrent calls take turns.
func Migrate(ctx context.Context, pool *pgxpool.Pool) error {
	lockConnection, err := pgx.ConnectConfig(ctx, pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	// Closing the connection releases its advisory lock.
	defer lockConnection.Close(context.WithoutCancel(ctx))
	if err := acquireMigrationLock(ctx, lockConnection); err != nil {
		return fmt.Errorf("acquire the migration lock: %w", err)
	}
	if err := migrateApplication(pool); err != nil {
		return fmt.Errorf("apply application migrations: %w", err)
	}
	migrator, err := rivermigrate.New(riverpgxv5.New(pool), &rivermigrate.Config{Logger: slog.New(slog.DiscardHandler)})
	if err != nil {
		return err
	}
	if _, err := migrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("apply River migrations: %w", err)
	}
	return nil
}

// acquireMigrationLock polls, because a blocked pg_advisory_lock would deadlock with a
// CREATE INDEX CONCURRENTLY in the lock holder's migrations.
func acquireMigrationLock(ctx context.Context, connection *pgx.Conn) error {
	for {
		isAcquired, err := QueryValue[bool](ctx, connection, `SELECT pg_try_advisory_lock($1)`, migrationLockID)
		if err != nil || isAcquired {
			return err
		}
		time.Sleep(migrationLockPollDelay)
	}
}

func migrateApplication(pool *pgxpool.Pool) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(pool), &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}
