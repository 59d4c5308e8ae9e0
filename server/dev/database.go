package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"faxroom/server/dev/environment"
	"faxroom/server/internal/database"
)

// prepareDatabase creates the database if it is missing and migrates it. It also returns the
// directory of the simulator's state, which belongs to that database and is emptied with it.
func prepareDatabase(ctx context.Context, databaseURL string, isReset bool) (*pgxpool.Pool, string, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, "", fmt.Errorf("DATABASE_URL is invalid: %w", err)
	}
	stateDirectory := environment.GetDataDirectory(fmt.Sprintf("simulator-%d-%s", config.Port, config.Database))
	isCreated, err := createDatabase(ctx, config, isReset)
	if err != nil {
		return nil, "", fmt.Errorf("cannot use PostgreSQL at %s:%d; start it, or set DATABASE_URL to its address (%w)",
			config.Host, config.Port, err)
	}
	if isCreated {
		if err := os.RemoveAll(stateDirectory); err != nil {
			return nil, "", err
		}
	}
	pool, err := database.Connect(ctx, databaseURL)
	if err != nil {
		return nil, "", err
	}
	return pool, stateDirectory, database.Migrate(ctx, pool)
}

func createDatabase(ctx context.Context, config *pgx.ConnConfig, isReset bool) (isCreated bool, err error) {
	maintenanceConfig := config.Copy()
	maintenanceConfig.Database, maintenanceConfig.ConnectTimeout = "postgres", 5*time.Second
	connection, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		// pgx reports one line for each address and TLS mode that it tried.
		lines := strings.Split(err.Error(), "\n")
		return false, errors.New(strings.TrimSpace(lines[len(lines)-1]))
	}
	defer connection.Close(ctx)
	quotedName := pgx.Identifier{config.Database}.Sanitize()
	if isReset {
		if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+quotedName+" WITH (FORCE)"); err != nil {
			return false, err
		}
	}
	exists, err := database.QueryValue[bool](ctx, connection, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, config.Database)
	if err != nil || exists {
		return false, err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+quotedName)
	return true, err
}
