package workspace

import (
	"context"

	"faxroom/server/internal/openapi"
)

// Update changes the workspace's name or time zone.
func (s *Service) Update(ctx context.Context, actor Actor, input openapi.WorkspaceUpdate) (openapi.Workspace, error) {
	if input.Name != nil {
		input.Name = new(NormalizeName(*input.Name))
	}
	err := s.applyOwnerChange(ctx, actor, func(change Change) error {
		_, err := change.Exec(ctx, `
			UPDATE workspaces SET name = coalesce($2, name), time_zone = coalesce($3, time_zone) WHERE id = $1`,
			actor.WorkspaceID, input.Name, input.TimeZone)
		return err
	})
	if err != nil {
		return openapi.Workspace{}, err
	}
	return s.getForAccount(ctx, actor.WorkspaceID, actor.AccountID)
}
