package fax

import (
	"context"
	"crypto/sha256"
	"errors"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/document"
	"faxroom/server/internal/efax"
)

// Submitting takes several times a document's size in memory. Past maxSubmittingBytes on an
// instance, a large document stays queued.
const maxSubmittingBytes = 8 << 20

// submitAttempt gives a queued attempt to the provider once it is its destination's turn.
func (s *Service) submitAttempt(ctx context.Context, attempt sendAttempt) error {
	if attempt.IsCancelRequested {
		return s.failAttempt(ctx, attempt, phaseFinished, cancelledReason)
	}
	isDestinationBusy, err := database.QueryValue[bool](ctx, s.Pool, `
		SELECT EXISTS (
			SELECT FROM send_attempts
			WHERE workspace_id = $1 AND to_number = $2 AND phase IN ('queued', 'submitted', 'accepted') AND created_at < $3
		)`, attempt.WorkspaceID, attempt.ToNumber, attempt.CreatedAt)
	if err != nil || isDestinationBusy {
		return err
	}
	byteCount, err := s.getDocumentByteCount(ctx, attempt.FaxID)
	if err != nil {
		return err
	}
	otherByteCount := s.submittingByteCount.Add(byteCount) - byteCount
	defer s.submittingByteCount.Add(-byteCount)
	if byteCount >= document.MinLargeFileBytes && otherByteCount >= maxSubmittingBytes {
		return nil
	}
	fax, err := getFax(ctx, s.Pool, attempt.WorkspaceID, attempt.FaxID)
	if err != nil {
		return err
	}
	pdf, err := s.loadDocumentPreferring(ctx, fax, document.FormatPDF)
	if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Code == apperror.CodeInvalid {
		return s.failAttempt(ctx, attempt, phaseFinished, refusal.Message)
	}
	if err != nil {
		return err
	}
	return s.Workspaces.CallProvider(ctx, attempt.WorkspaceID, func(auth efax.Auth) error {
		return s.transmit(ctx, auth, attempt, pdf)
	})
}

// transmit records the attempt as submitted, makes the one provider call, and records its answer.
func (s *Service) transmit(ctx context.Context, auth efax.Auth, attempt sendAttempt, pdf []byte) error {
	digest := sha256.Sum256(pdf)
	claim, err := s.Pool.Exec(ctx, `
		UPDATE send_attempts SET phase = 'submitted', submitted_at = now(), document_sha256 = $2
		WHERE id = $1 AND phase = 'queued' AND NOT is_cancel_requested`, attempt.ID, digest[:])
	if err != nil || claim.RowsAffected() == 0 {
		return err
	}
	attempt.Phase = phaseSubmitted
	providerFaxID, sendErr := s.Provider.Send(ctx, auth, efax.SendRequest{ToNumber: attempt.ToNumber, PDF: pdf, Reference: attempt.ID.String()})

	// The answer is recorded even during shutdown, or the fax would have to be searched for.
	ctx = context.WithoutCancel(ctx)
	switch {
	case sendErr == nil:
		return s.acceptAttempt(ctx, attempt, providerFaxID)
	case errors.Is(sendErr, efax.ErrUncertain):
		return sendErr
	case errors.Is(sendErr, efax.ErrForbidden) && s.canListFaxes(ctx, auth):
		return s.failAttempt(ctx, attempt, phaseFinished, "Your fax account isn't allowed to send faxes. Ask your fax provider.")
	case efax.IsSafeToResend(sendErr), errors.Is(sendErr, efax.ErrForbidden):
		_, err := movePhase(ctx, s.Pool, attempt, phaseQueued)
		return errors.Join(sendErr, err)
	default:
		return s.failAttempt(ctx, attempt, phaseFinished, "Your fax provider refused this fax. Check the number and try again.")
	}
}

// canListFaxes tells a missing send permission from a refused user ID, whose sends wait for new credentials.
func (s *Service) canListFaxes(ctx context.Context, auth efax.Auth) bool {
	_, err := s.Provider.ListReceived(ctx, auth, efax.ListOptions{Limit: 1})
	return err == nil
}
