package subscription

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// Transfer moves the remaining trial and paid period to a new owner, who keeps any later date of
// their own. A trial counts as used for both accounts, so a transfer never yields another.
func Transfer(ctx context.Context, tx pgx.Tx, oldOwnerID, newOwnerID uuid.UUID) error {
	var batch pgx.Batch
	batch.Queue(`
		INSERT INTO subscriptions AS stored
			(account_id, trial_ends_at, period_ends_at, is_cancelled, product_id, purchaser_id, last_event_at)
		SELECT $2, trial_ends_at, period_ends_at, is_cancelled, product_id, purchaser_id, last_event_at
		FROM subscriptions WHERE account_id = $1
		ON CONFLICT (account_id) DO UPDATE SET
			trial_ends_at = greatest(stored.trial_ends_at, excluded.trial_ends_at),
			period_ends_at = greatest(stored.period_ends_at, excluded.period_ends_at),
			is_cancelled = excluded.is_cancelled,
			product_id = coalesce(nullif(excluded.product_id, ''), stored.product_id),
			purchaser_id = coalesce(excluded.purchaser_id, stored.purchaser_id),
			last_event_at = coalesce(excluded.last_event_at, stored.last_event_at)`,
		oldOwnerID, newOwnerID)
	batch.Queue(`
		UPDATE subscriptions SET trial_ends_at = CASE WHEN trial_ends_at > now() THEN now() ELSE trial_ends_at END,
			period_ends_at = NULL, is_cancelled = false, product_id = '', purchaser_id = NULL
		WHERE account_id = $1`, oldOwnerID)
	return tx.SendBatch(ctx, &batch).Close()
}
