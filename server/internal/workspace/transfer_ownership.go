package workspace

import (
	"context"

	"github.com/google/uuid"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/subscription"
)

// TransferOwnership makes another member the owner, and moves the subscription to them.
func (s *Service) TransferOwnership(ctx context.Context, actor Actor, memberID uuid.UUID) error {
	return s.applyOwnerChange(ctx, actor, func(change Change) error {
		member, err := change.getMember(ctx, memberID)
		switch {
		case err != nil:
			return err
		case member.AccountID == nil:
			return apperror.NewInvalid("memberId", "This person hasn't joined yet. They can become the owner once they have.")
		case *member.AccountID == actor.AccountID:
			return apperror.NewInvalid("memberId", "You're already the owner.")
		}
		if _, err := change.Exec(ctx, `UPDATE workspaces SET owner_id = $2 WHERE id = $1`, actor.WorkspaceID, member.AccountID); err != nil {
			return err
		}
		return subscription.Transfer(ctx, change, actor.AccountID, *member.AccountID)
	})
}
