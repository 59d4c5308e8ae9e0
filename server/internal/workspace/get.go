package workspace

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
)

// Get returns a workspace without its webhook URL, or ErrClosed.
func (s *Service) Get(ctx context.Context, workspaceID uuid.UUID) (openapi.Workspace, error) {
	return s.getForAccount(ctx, workspaceID, uuid.Nil)
}

// getForAccount is Get with the webhook URL if accountID is the owner.
func (s *Service) getForAccount(ctx context.Context, workspaceID, accountID uuid.UUID) (openapi.Workspace, error) {
	workspace, err := database.QueryRow[openapi.Workspace](ctx, s.Pool, `
		SELECT id, name, time_zone, fax_number, app_id, user_id, owner_id, created_at, is_credential_refused, last_checked_at,
			CASE WHEN owner_id = $2 THEN $3 || webhook_secret END AS webhook_url
		FROM workspaces WHERE id = $1`, workspaceID, accountID, s.PublicURL+"/provider-webhooks/")
	if errors.Is(err, pgx.ErrNoRows) {
		return openapi.Workspace{}, ErrClosed
	}
	return workspace, err
}
