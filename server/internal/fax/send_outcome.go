package fax

import (
	"context"
	"time"

	"faxroom/server/internal/audit"
	"faxroom/server/internal/database"
	"faxroom/server/internal/efax"
	"faxroom/server/internal/job"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// applyPhase moves attempt to phase and runs apply in the same change, unless someone else has
// moved the attempt since it was read.
func (s *Service) applyPhase(ctx context.Context, attempt sendAttempt, phase sendPhase, apply func(workspace.Change, openapi.Fax) error) error {
	return s.Workspaces.ApplyChange(ctx, attempt.WorkspaceID, func(change workspace.Change) error {
		if isMoved, err := movePhase(ctx, change, attempt, phase); err != nil || !isMoved {
			return err
		}
		fax, err := getFax(ctx, change, attempt.WorkspaceID, attempt.FaxID)
		if err != nil {
			return err
		}
		return apply(change, fax)
	})
}

// acceptAttempt records that the provider has the fax. An unconfirmed fax stops being Failed.
func (s *Service) acceptAttempt(ctx context.Context, attempt sendAttempt, providerFaxID string) error {
	attempt.ProviderFaxID = providerFaxID
	return s.applyPhase(ctx, attempt, phaseAccepted, func(change workspace.Change, fax openapi.Fax) error {
		if err := setOutboundStatus(ctx, change, attempt, openapi.FaxStatusNewlySent, nil); err != nil {
			return err
		}
		return reinstateReplies(ctx, change, fax.ID)
	})
}

func (s *Service) markTransmitting(ctx context.Context, attempt sendAttempt) error {
	isMarked, err := database.QueryValue[bool](ctx, s.Pool, `SELECT status = 'Transmitting' FROM faxes WHERE id = $1`, attempt.FaxID)
	if err != nil || isMarked {
		return err
	}
	return s.applyPhase(ctx, attempt, phaseAccepted, func(change workspace.Change, _ openapi.Fax) error {
		return setOutboundStatus(ctx, change, attempt, openapi.FaxStatusTransmitting, nil)
	})
}

func (s *Service) completeAttempt(ctx context.Context, attempt sendAttempt, sent efax.Fax) error {
	return s.applyPhase(ctx, attempt, phaseFinished, func(change workspace.Change, fax openapi.Fax) error {
		if err := setOutboundStatus(ctx, change, attempt, openapi.FaxStatusCompleted, nil); err != nil {
			return err
		}
		if _, err := change.Exec(ctx, `
			WITH fax AS (UPDATE faxes SET station_id = $2 WHERE id = $1)
			UPDATE outbound_faxes SET completed_at = nullif($3::timestamptz, $4), duration_seconds = nullif($5, 0),
				(from_name, from_number) = (SELECT name, fax_number FROM workspaces WHERE id = $6)
			WHERE fax_id = $1`,
			fax.ID, sent.DestinationStationID, sent.CompletedAt, time.Time{}, sent.DurationSeconds, change.WorkspaceID); err != nil {
			return err
		}
		return audit.Record(ctx, change, change.WorkspaceID, newEvent(openapi.AuditEventKindSendCompleted, nil, fax))
	})
}

// failAttempt makes the fax Failed and withdraws its replies. Its sender is notified, unless
// someone cancelled it.
func (s *Service) failAttempt(ctx context.Context, attempt sendAttempt, phase sendPhase, reason string) error {
	return s.applyPhase(ctx, attempt, phase, func(change workspace.Change, fax openapi.Fax) error {
		if err := setOutboundStatus(ctx, change, attempt, openapi.FaxStatusFailed, &reason); err != nil {
			return err
		}
		if err := withdrawReplies(ctx, change, fax.ID, reason); err != nil {
			return err
		}
		if attempt.IsCancelRequested && phase == phaseFinished {
			return nil
		}
		event := newEvent(openapi.AuditEventKindSendFailed, nil, fax)
		event.Detail = reason
		if err := audit.Record(ctx, change, change.WorkspaceID, event); err != nil {
			return err
		}
		_, err := s.Jobs.InsertTx(ctx, change.Tx, job.Notify{
			WorkspaceID: change.WorkspaceID, FaxID: fax.ID, Reason: job.NotificationReasonSendFailed,
			PageCount: fax.Pages, MemberID: &attempt.RequestedBy,
		}, nil)
		return err
	})
}
