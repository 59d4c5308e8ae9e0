package fax

import (
	"context"
	"time"

	"github.com/google/uuid"

	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

const replyPresenceDuration = 45 * time.Second

// StartReplyPresence shows the actor as replying to a fax for replyPresenceDuration from now.
func (s *Service) StartReplyPresence(ctx context.Context, actor workspace.Actor, faxID uuid.UUID) error {
	_, err := s.changeFax(ctx, actor.WorkspaceID, faxID, func(change workspace.Change, _ openapi.Fax) ([]openapi.AuditEvent, error) {
		_, err := change.Exec(ctx, `
			INSERT INTO reply_presences (fax_id, member_id, expires_at) VALUES ($1, $2, now() + $3::interval)
			ON CONFLICT (fax_id, member_id) DO UPDATE SET expires_at = excluded.expires_at`,
			faxID, actor.MemberID, replyPresenceDuration)
		return nil, err
	})
	return err
}

// EndReplyPresence stops showing the actor as replying to a fax.
func (s *Service) EndReplyPresence(ctx context.Context, actor workspace.Actor, faxID uuid.UUID) error {
	_, err := s.changeFax(ctx, actor.WorkspaceID, faxID, func(change workspace.Change, _ openapi.Fax) ([]openapi.AuditEvent, error) {
		deletion, err := change.Exec(ctx, `DELETE FROM reply_presences WHERE fax_id = $1 AND member_id = $2`, faxID, actor.MemberID)
		if err == nil && deletion.RowsAffected() == 0 {
			return nil, errUnchanged
		}
		return nil, err
	})
	return err
}
