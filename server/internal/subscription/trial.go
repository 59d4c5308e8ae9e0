package subscription

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/openapi"
)

const trialDuration = 30 * 24 * time.Hour

// StartTrial starts an owner's one trial. A repeat during the trial changes no date, and undoes Cancel.
func StartTrial(ctx context.Context, tx pgx.Tx, ownerID uuid.UUID) error {
	current, err := Get(ctx, tx, ownerID)
	switch {
	case err != nil:
		return err
	case current.State == openapi.SubscriptionPhaseActive:
		return apperror.New(apperror.CodeConflict, "Your team already has a subscription.")
	case current.State == openapi.SubscriptionPhaseExpired && current.TrialEndsAt != nil:
		return apperror.New(apperror.CodeConflict, "You've already had your free trial. Subscribe to continue.")
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO subscriptions AS stored (account_id, trial_ends_at) VALUES ($1, now() + $2::interval)
		ON CONFLICT (account_id) DO UPDATE
		SET trial_ends_at = coalesce(stored.trial_ends_at, excluded.trial_ends_at), is_cancelled = false`,
		ownerID, trialDuration)
	return err
}
