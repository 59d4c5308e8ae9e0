package workspace

import "context"

// Close deletes the workspace with its members and faxes. The provider's copies and the
// append-only audit tables remain.
func (s *Service) Close(ctx context.Context, actor Actor) error {
	// Deleting many faxes can outlast the app's timeout, and a rollback would make every try fail.
	ctx = context.WithoutCancel(ctx)
	return s.applyOwnerChange(ctx, actor, func(change Change) error {
		_, err := change.Exec(ctx, `DELETE FROM workspaces WHERE id = $1`, actor.WorkspaceID)
		return err
	})
}
