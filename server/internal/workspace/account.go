package workspace

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/openapi"
)

// UpdateAccount changes actor's display name.
func (s *Service) UpdateAccount(ctx context.Context, actor Actor, input openapi.AccountUpdate) error {
	return s.applyAccountChange(ctx, actor.AccountID, func(tx pgx.Tx) error {
		_, err := tx.Exec(ctx, `UPDATE accounts SET display_name = $2 WHERE id = $1`, actor.AccountID, NormalizeName(input.DisplayName))
		return err
	})
}

// DeleteAccount removes actor from their team, then deletes the account with its sessions,
// subscription and support messages. Audit events keep the name that they recorded.
func (s *Service) DeleteAccount(ctx context.Context, actor Actor) error {
	if actor.IsOwner {
		return apperror.New(apperror.CodeConflict, "Make a teammate the owner, or close the workspace, before you delete your account.")
	}
	if actor.MemberID != uuid.Nil {
		if err := s.RemoveMember(ctx, actor, actor.MemberID); err != nil {
			return err
		}
	}
	_, err := s.Pool.Exec(ctx, `
		WITH tokens AS (DELETE FROM sign_in_tokens WHERE email = $2)
		DELETE FROM accounts WHERE id = $1`, actor.AccountID, actor.Email)
	return err
}

// NormalizeName makes name one line with single spaces.
func NormalizeName(name string) string {
	return strings.Join(strings.Fields(name), " ")
}
