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

const selectMembers = `
	SELECT members.id, members.workspace_id, members.account_id, members.invited_email, members.joined_at,
		coalesce(accounts.display_name, '') AS display_name,
		CASE WHEN members.account_id = workspaces.owner_id THEN 'owner' ELSE 'member' END AS role
	FROM members
	JOIN workspaces ON workspaces.id = members.workspace_id
	LEFT JOIN accounts ON accounts.id = members.account_id
	`

// ListMembers returns the owner, then the members by name, then the pending invitations.
func (s *Service) ListMembers(ctx context.Context, actor Actor) ([]openapi.Member, error) {
	return database.QueryRows[openapi.Member](ctx, s.Pool, selectMembers+`
		WHERE members.workspace_id = $1
		ORDER BY role DESC, lower(accounts.display_name) NULLS LAST, members.invited_email`, actor.WorkspaceID)
}

func (c Change) getMember(ctx context.Context, memberID uuid.UUID) (openapi.Member, error) {
	member, err := database.QueryRow[openapi.Member](ctx, c, selectMembers+`
		WHERE members.workspace_id = $1 AND members.id = $2`, c.WorkspaceID, memberID)
	if errors.Is(err, pgx.ErrNoRows) {
		return member, apperror.New(apperror.CodeNotFound, "This person is no longer on the team.")
	}
	return member, err
}
