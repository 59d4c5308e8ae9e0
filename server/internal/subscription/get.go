// Package subscription keeps each account's trial and paid period. Its changes run in the caller's
// transaction, because the workspace package makes each of them a metadata change.
package subscription

import (
	"context"

	"github.com/google/uuid"

	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
)

// Get returns the subscription that covers an account: its workspace owner's, or else its own.
func Get(ctx context.Context, querier database.Querier, accountID uuid.UUID) (openapi.SubscriptionState, error) {
	return database.QueryRow[openapi.SubscriptionState](ctx, querier, `
		SELECT holder.account_id, trial_ends_at, period_ends_at,
			is_cancelled IS TRUE AS is_cancelled, coalesce(product_id, '') AS product_id,
			CASE
				WHEN period_ends_at > now() THEN 'active'
				WHEN trial_ends_at > now() THEN 'trial'
				WHEN coalesce(period_ends_at, trial_ends_at) IS NOT NULL THEN 'expired'
				ELSE 'none'
			END AS state
		FROM (
			SELECT coalesce(
				(SELECT owner_id FROM workspaces JOIN members ON members.workspace_id = workspaces.id WHERE members.account_id = $1),
				$1) AS account_id
		) AS holder
		LEFT JOIN subscriptions USING (account_id)`, accountID)
}
