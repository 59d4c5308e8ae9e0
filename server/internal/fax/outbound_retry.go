package fax

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/audit"
	"faxroom/server/internal/document"
	"faxroom/server/internal/efax"
	"faxroom/server/internal/job"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

var (
	errNotFailed   = apperror.New(apperror.CodeConflict, "This fax is already on its way or has been delivered.")
	errUnconfirmed = apperror.New(apperror.CodeUnconfirmedSend,
		"We still can't confirm whether this fax was sent. If you send it again, it may arrive twice.")
)

// RetrySend queues a failed fax again, to the same or another number. An unconfirmed fax is first
// searched for, and is not sent again if the provider has it. A repeat of idempotencyKey does nothing.
func (s *Service) RetrySend(ctx context.Context, actor workspace.Actor, faxID, idempotencyKey uuid.UUID, input openapi.OutboundRetry) (openapi.Fax, error) {
	fax, failedAttempt, err := getOutboundFax(ctx, s.Pool, actor.WorkspaceID, faxID)
	if err != nil {
		return openapi.Fax{}, err
	}
	if repeatedFaxID, err := findRequestedFaxID(ctx, s.Pool, actor.WorkspaceID, idempotencyKey); err != nil || repeatedFaxID != nil {
		return fax, err
	}
	if fax.Status != openapi.FaxStatusFailed {
		return openapi.Fax{}, errNotFailed
	}
	toNumber, err := actor.ParseNumber("toNumber", cmp.Or(trimOptional(input.ToNumber), fax.RemoteNumber))
	if err != nil {
		return openapi.Fax{}, err
	}
	switch providerFaxID := s.searchUnconfirmed(ctx, failedAttempt); {
	case providerFaxID != "":
		err = s.acceptAttempt(ctx, failedAttempt, providerFaxID)
	case failedAttempt.Phase == phaseUnconfirmed && (input.IsDuplicateAccepted == nil || !*input.IsDuplicateAccepted):
		err = errUnconfirmed
	default:
		err = s.queueRetry(ctx, actor, fax, failedAttempt, idempotencyKey, toNumber)
	}
	if err != nil {
		return openapi.Fax{}, err
	}
	return s.Get(ctx, actor, faxID)
}

// searchUnconfirmed returns the provider's ID for an unconfirmed attempt whose job still tracks it.
// A failed search is like one without a match: the user is warned and decides.
func (s *Service) searchUnconfirmed(ctx context.Context, attempt sendAttempt) string {
	if attempt.Phase != phaseUnconfirmed || time.Since(attempt.SubmittedAt) > trackingTimeout {
		return ""
	}
	ctx, cancel := context.WithTimeout(ctx, efax.RequestTimeout)
	defer cancel()
	providerFaxID, _ := s.findSentFaxID(ctx, attempt)
	return providerFaxID
}

func (s *Service) queueRetry(ctx context.Context, actor workspace.Actor, fax openapi.Fax, failedAttempt sendAttempt, idempotencyKey uuid.UUID, toNumber string) error {
	coverText := fax.Outbound.CoverText
	var readdressed *document.Composed
	if coverText != nil && toNumber != fax.RemoteNumber {
		text, composed, err := s.readdressCover(ctx, fax, toNumber)
		if err != nil {
			return err
		}
		coverText, readdressed = &text, &composed
	}
	return s.Workspaces.ApplyChange(ctx, actor.WorkspaceID, func(change workspace.Change) error {
		if repeatedFaxID, err := findRequestedFaxID(ctx, change, actor.WorkspaceID, idempotencyKey); err != nil || repeatedFaxID != nil {
			return err
		}
		_, newestAttempt, err := getOutboundFax(ctx, change, actor.WorkspaceID, fax.ID)
		if err != nil {
			return err
		}
		if newestAttempt.ID != failedAttempt.ID || newestAttempt.Phase != failedAttempt.Phase ||
			newestAttempt.ProviderFaxID != failedAttempt.ProviderFaxID {
			return errNotFailed
		}
		attempt := sendAttempt{ID: uuid.New(), FaxID: fax.ID}
		if _, err := change.Exec(ctx, `
			WITH previous AS (UPDATE send_attempts SET phase = 'finished' WHERE id = $1 RETURNING *),
				fax AS (UPDATE faxes SET remote_number = $5 WHERE id = (SELECT fax_id FROM previous)),
				outbound AS (UPDATE outbound_faxes SET cover_text = $6 WHERE fax_id = (SELECT fax_id FROM previous))
			INSERT INTO send_attempts (id, workspace_id, fax_id, attempt_number, idempotency_key, requested_by, to_number)
			SELECT $2, workspace_id, fax_id, attempt_number + 1, $3, $4, $5 FROM previous`,
			failedAttempt.ID, attempt.ID, idempotencyKey, actor.MemberID, toNumber, coverText); err != nil {
			return err
		}
		if readdressed != nil {
			err = s.storeComposed(ctx, change, fax.ID, *readdressed)
		} else if toNumber != fax.RemoteNumber {
			err = s.indexOutboundFax(ctx, change, fax.ID)
		}
		if err != nil {
			return err
		}
		if err := setOutboundStatus(ctx, change, attempt, openapi.FaxStatusNewlySent, nil); err != nil {
			return err
		}
		if err := reinstateReplies(ctx, change, fax.ID); err != nil {
			return err
		}
		fax.RemoteNumber = toNumber
		if err := audit.Record(ctx, change, actor.WorkspaceID, newEvent(openapi.AuditEventKindSendRetried, &actor, fax)); err != nil {
			return err
		}
		_, err = s.Jobs.InsertTx(ctx, change.Tx, job.AdvanceSend{AttemptID: attempt.ID}, nil)
		return err
	})
}
