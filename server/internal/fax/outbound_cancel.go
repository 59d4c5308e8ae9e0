package fax

import (
	"context"

	"github.com/google/uuid"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/audit"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

const cancelledReason = "The fax was cancelled."

// CancelSend stops a fax in progress. A queued fax fails at once. For one that the provider has,
// the request is passed on, and the fax may still be delivered.
func (s *Service) CancelSend(ctx context.Context, actor workspace.Actor, faxID uuid.UUID) (openapi.Fax, error) {
	var attempt sendAttempt
	err := s.Workspaces.ApplyChange(ctx, actor.WorkspaceID, func(change workspace.Change) (err error) {
		var fax openapi.Fax
		if fax, attempt, err = getOutboundFax(ctx, change, actor.WorkspaceID, faxID); err != nil || attempt.IsCancelRequested {
			return err
		}
		if attempt.Phase == phaseFinished || attempt.Phase == phaseUnconfirmed {
			return apperror.New(apperror.CodeConflict, "This fax has already finished, so it can't be cancelled.")
		}
		attempt.IsCancelRequested = true
		if _, err := change.Exec(ctx, `UPDATE send_attempts SET is_cancel_requested = true WHERE id = $1`, attempt.ID); err != nil {
			return err
		}
		if err := touchFaxes(ctx, change, faxID); err != nil {
			return err
		}
		return audit.Record(ctx, change, actor.WorkspaceID, newEvent(openapi.AuditEventKindSendCancelled, &actor, fax))
	})
	if err == nil && attempt.Phase == phaseQueued {
		err = s.failAttempt(ctx, attempt, phaseFinished, cancelledReason)
	}
	if err != nil {
		return openapi.Fax{}, err
	}
	return s.Get(ctx, actor, faxID)
}
