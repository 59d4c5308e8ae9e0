package fax

import (
	"context"
	"time"

	"github.com/google/uuid"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// sendPhase is how far a send attempt has come. The provider cannot deduplicate sends, so an
// attempt is submitted only by the worker that moves it out of phaseQueued, and it returns there
// only when the provider certainly did not accept it.
type sendPhase string

const (
	phaseQueued sendPhase = "queued"
	// phaseSubmitted is recorded before the provider call: the provider may have the fax.
	phaseSubmitted sendPhase = "submitted"
	// phaseAccepted has the provider's ID for the fax.
	phaseAccepted sendPhase = "accepted"
	// phaseUnconfirmed shows as Failed while the search of the provider's sent list goes on.
	phaseUnconfirmed sendPhase = "unconfirmed"
	phaseFinished    sendPhase = "finished"
)

// sendAttempt is a row of send_attempts.
type sendAttempt struct {
	ID                uuid.UUID
	WorkspaceID       uuid.UUID
	FaxID             uuid.UUID
	RequestedBy       uuid.UUID
	ToNumber          string
	Phase             sendPhase
	ProviderFaxID     string
	IsCancelRequested bool
	CreatedAt         time.Time
	// SubmittedAt is CreatedAt until the attempt is submitted.
	SubmittedAt    time.Time
	DocumentSHA256 []byte
}

const selectAttempts = `
	SELECT id, workspace_id, fax_id, requested_by, to_number, phase, provider_fax_id, is_cancel_requested,
		created_at, coalesce(submitted_at, created_at) AS submitted_at, document_sha256
	FROM send_attempts `

// getOutboundFax returns a sent fax with its newest attempt.
func getOutboundFax(ctx context.Context, querier database.Querier, workspaceID, faxID uuid.UUID) (openapi.Fax, sendAttempt, error) {
	fax, err := getFax(ctx, querier, workspaceID, faxID)
	if err != nil {
		return openapi.Fax{}, sendAttempt{}, err
	}
	if fax.Outbound == nil {
		return openapi.Fax{}, sendAttempt{}, apperror.New(apperror.CodeNotFound, "This isn't a fax that your team sent.")
	}
	attempt, err := database.QueryRow[sendAttempt](ctx, querier,
		selectAttempts+`WHERE fax_id = $1 ORDER BY attempt_number DESC LIMIT 1`, faxID)
	return fax, attempt, err
}

// movePhase moves attempt to phase, and reports false if someone else has moved it since it was read.
func movePhase(ctx context.Context, querier database.Querier, attempt sendAttempt, phase sendPhase) (bool, error) {
	result, err := querier.Exec(ctx, `UPDATE send_attempts SET phase = $3, provider_fax_id = $4 WHERE id = $1 AND phase = $2`,
		attempt.ID, attempt.Phase, phase, attempt.ProviderFaxID)
	return result.RowsAffected() == 1, err
}

// setOutboundStatus mirrors status onto a sent fax. failureReason is nil unless status is Failed.
// A failed fax is unarchived, so that the failure shows in Sent.
func setOutboundStatus(ctx context.Context, change workspace.Change, attempt sendAttempt, status openapi.FaxStatus, failureReason *string) error {
	_, err := change.Exec(ctx, `
		WITH outbound AS (UPDATE outbound_faxes SET error = $3 WHERE fax_id = $1)
		UPDATE faxes SET status = $2, provider_fax_id = $4, version = $5, updated_at = now(),
			category = CASE WHEN $2 = 'Failed' THEN 'NoAction' ELSE $2 END,
			archived = archived AND $2 <> 'Failed'
		WHERE id = $1`, attempt.FaxID, status, failureReason, attempt.ProviderFaxID, change.Version)
	return err
}
