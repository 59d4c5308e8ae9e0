package subscription

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
)

// FindHolder returns the account whose subscription a purchase pays for. That is the purchaser,
// unless they own no workspace and their subscription has moved to a new owner.
func FindHolder(ctx context.Context, querier database.Querier, purchaserID uuid.UUID) (uuid.UUID, error) {
	holderID, err := database.QueryValue[uuid.UUID](ctx, querier, `
		SELECT id FROM (
			SELECT owner_id AS id, 1 AS priority, NULL::timestamptz AS last_event_at FROM workspaces WHERE owner_id = $1
			UNION ALL SELECT account_id, 2, last_event_at FROM subscriptions WHERE purchaser_id = $1
			UNION ALL SELECT id, 3, NULL FROM accounts WHERE id = $1
		) AS candidates ORDER BY priority, last_event_at DESC LIMIT 1`, purchaserID)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, apperror.NewInvalid("accountId", "There is no account with this ID.")
	}
	return holderID, err
}

// ApplyEvent sets the paid period, unless event is no newer than the last one applied.
func ApplyEvent(ctx context.Context, tx pgx.Tx, event openapi.BillingEvent) error {
	if event.PeriodEndsAt.IsZero() {
		return apperror.NewInvalid("periodEndsAt", "This can't be empty.")
	}
	if event.OccurredAt.IsZero() {
		return apperror.NewInvalid("occurredAt", "This can't be empty.")
	}
	holderID, err := FindHolder(ctx, tx, event.AccountID)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO subscriptions AS stored (account_id, purchaser_id, period_ends_at, is_cancelled, product_id, last_event_at)
		VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (account_id) DO UPDATE SET purchaser_id = $2, period_ends_at = $3, is_cancelled = $4, product_id = $5, last_event_at = $6
		WHERE stored.last_event_at IS NULL OR stored.last_event_at < $6`,
		holderID, event.AccountID, event.PeriodEndsAt, event.IsCancelled, event.ProductID, event.OccurredAt)
	return err
}
