package subscription

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/apperror"
)

// Cancel marks a current trial or subscription as cancelled. Access continues until its end.
func Cancel(ctx context.Context, tx pgx.Tx, ownerID uuid.UUID) error {
	result, err := tx.Exec(ctx, `
		UPDATE subscriptions SET is_cancelled = true
		WHERE account_id = $1 AND greatest(trial_ends_at, period_ends_at) > now()`, ownerID)
	if err == nil && result.RowsAffected() == 0 {
		return apperror.New(apperror.CodeConflict, "There's no trial or subscription to cancel.")
	}
	return err
}
