package workspace

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
)

var errInvitationNotFound = apperror.New(apperror.CodeNotFound, "This invitation is no longer available. Ask the account owner for a new one.")

// AcceptInvitation makes actor a member of the workspace that invited their address.
func (s *Service) AcceptInvitation(ctx context.Context, actor Actor, invitationID uuid.UUID) error {
	if actor.MemberID == invitationID {
		return nil // A repeat of a request whose response was lost.
	}
	err := s.answerInvitation(ctx, actor, invitationID, `
		UPDATE members SET account_id = $2, joined_at = now() WHERE id = $1 AND account_id IS NULL`, invitationID, actor.AccountID)
	if database.IsUniqueViolation(err, "members_account_id_key") {
		return errAlreadyMember
	}
	return err
}

// DeclineInvitation deletes an invitation to actor's address.
func (s *Service) DeclineInvitation(ctx context.Context, actor Actor, invitationID uuid.UUID) error {
	return s.answerInvitation(ctx, actor, invitationID, `DELETE FROM members WHERE id = $1 AND account_id IS NULL`, invitationID)
}

// answerInvitation runs sql, which affects the invitation's row, in a change of the inviting workspace.
func (s *Service) answerInvitation(ctx context.Context, actor Actor, invitationID uuid.UUID, sql string, arguments ...any) error {
	workspaceID, err := database.QueryValue[uuid.UUID](ctx, s.Pool, `
		SELECT workspace_id FROM members WHERE id = $1 AND invited_email = $2`, invitationID, actor.Email)
	if errors.Is(err, pgx.ErrNoRows) {
		return errInvitationNotFound
	}
	if err != nil {
		return err
	}
	return s.ApplyMetadataChange(ctx, workspaceID, func(change Change) error {
		result, err := change.Exec(ctx, sql, arguments...)
		if err == nil && result.RowsAffected() == 0 {
			return errInvitationNotFound
		}
		return err
	})
}

func (s *Service) listInvitations(ctx context.Context, email string) ([]openapi.Invitation, error) {
	return database.QueryRows[openapi.Invitation](ctx, s.Pool, `
		SELECT members.id, workspaces.name AS workspace_name, accounts.display_name AS owner_name
		FROM members
		JOIN workspaces ON workspaces.id = members.workspace_id
		JOIN accounts ON accounts.id = workspaces.owner_id
		WHERE members.invited_email = $1 AND members.account_id IS NULL
		ORDER BY members.invited_at DESC`, email)
}
