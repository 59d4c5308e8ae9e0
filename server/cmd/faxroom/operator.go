package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"faxroom/server/internal/auth"
	"faxroom/server/internal/bulletin"
	"faxroom/server/internal/config"
	"faxroom/server/internal/database"
	"faxroom/server/internal/encryption"
	"faxroom/server/internal/maintenance"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

func (p process) migrate(ctx context.Context, arguments []string) error {
	return p.runWithPool(ctx, &flag.FlagSet{}, arguments, func(pool *pgxpool.Pool) error {
		return database.Migrate(ctx, pool)
	})
}

func (p process) publishBulletin(ctx context.Context, arguments []string) error {
	flags := &flag.FlagSet{}
	kind := flags.String("kind", "update", "update, promo, support or guide")
	title := flags.String("title", "", "the bulletin's title")
	return p.runWithPool(ctx, flags, arguments, func(pool *pgxpool.Pool) error {
		body, err := io.ReadAll(p.stdin)
		if err != nil {
			return err
		}
		bulletins := bulletin.Service{Pool: pool}
		bulletinID, err := bulletins.Publish(ctx, openapi.BulletinKind(*kind), *title, string(body))
		if err == nil {
			fmt.Fprintln(p.stdout, "Published bulletin", bulletinID)
		}
		return err
	})
}

func (p process) setSubscription(ctx context.Context, arguments []string) error {
	flags := &flag.FlagSet{}
	email := flags.String("email", "", "the workspace owner's address")
	until := flags.String("until", "", "the last paid day in UTC, as YYYY-MM-DD")
	productID := flags.String("product", "invoice", "the product ID to record")
	return p.runWithPool(ctx, flags, arguments, func(pool *pgxpool.Pool) error {
		lastDay, err := time.Parse(time.DateOnly, *until)
		if err != nil {
			return fmt.Errorf("-until is %q, expected YYYY-MM-DD", *until)
		}
		ownerID, err := findOwner(ctx, pool, *email)
		if err != nil {
			return err
		}
		workspaces := workspace.Service{Pool: pool}
		periodEndsAt := lastDay.AddDate(0, 0, 1).Add(-time.Second)
		err = workspaces.ApplyBillingEvent(ctx, openapi.BillingEvent{
			AccountID: ownerID, ProductID: *productID, PeriodEndsAt: periodEndsAt, OccurredAt: time.Now(),
		})
		if err == nil {
			fmt.Fprintln(p.stdout, "The paid period ends at", periodEndsAt.Format(time.RFC3339))
		}
		return err
	})
}

func findOwner(ctx context.Context, pool *pgxpool.Pool, emailInput string) (uuid.UUID, error) {
	email, err := auth.ParseEmail(emailInput)
	if err != nil {
		return uuid.Nil, fmt.Errorf("-email is %q, expected an e-mail address", emailInput)
	}
	ownerID, err := database.QueryValue[uuid.UUID](ctx, pool, `
		SELECT owner_id FROM workspaces JOIN accounts ON accounts.id = owner_id WHERE email = $1`, email)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, fmt.Errorf("-email is %q, which owns no workspace", email)
	}
	return ownerID, err
}

func (p process) rotateKeys(ctx context.Context, arguments []string) error {
	return p.runWithPool(ctx, &flag.FlagSet{}, arguments, func(pool *pgxpool.Pool) error {
		keys, err := config.LoadEncryptionKeys(p.getenv)
		if err != nil {
			return err
		}
		keyring, err := encryption.NewKeyring(keys...)
		if err != nil {
			return err
		}
		return maintenance.RotateKeys(ctx, pool, keyring, func(column string, rowCount int) {
			fmt.Fprintf(p.stdout, "%s: %d rows re-encrypted\n", column, rowCount)
		})
	})
}

// runWithPool parses arguments into flags, then calls run with a pool for DATABASE_URL.
func (p process) runWithPool(ctx context.Context, flags *flag.FlagSet, arguments []string, run func(*pgxpool.Pool) error) error {
	if err := parseFlags(flags, arguments); err != nil {
		return err
	}
	pool, err := p.connect(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	return run(pool)
}

func (p process) connect(ctx context.Context) (*pgxpool.Pool, error) {
	databaseURL, err := config.LoadDatabaseURL(p.getenv)
	if err != nil {
		return nil, err
	}
	pool, err := database.Connect(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("cannot use DATABASE_URL: %w", err)
	}
	return pool, nil
}
