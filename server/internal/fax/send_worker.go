package fax

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"faxroom/server/internal/database"
	"faxroom/server/internal/efax"
	"faxroom/server/internal/job"
)

const (
	// confirmationTimeout is how long a send with an uncertain outcome stays in progress.
	confirmationTimeout = 15 * time.Minute
	// trackingTimeout is how long the provider is asked about a submitted fax.
	trackingTimeout = 24 * time.Hour

	unconfirmedReason = "We couldn't confirm that this fax was sent."
)

// advanceSend takes the next step of an attempt and snoozes. The step depends only on the stored
// phase, so a job that is rescued from a dead instance never submits a fax again.
func (s *Service) advanceSend(ctx context.Context, sendJob *river.Job[job.AdvanceSend]) error {
	attempt, err := database.QueryRow[sendAttempt](ctx, s.Pool, selectAttempts+`
		WHERE id = $1 AND phase <> 'finished' AND EXISTS (SELECT FROM faxes WHERE id = fax_id)`, sendJob.Args.AttemptID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	age := time.Since(attempt.SubmittedAt)
	switch {
	case attempt.Phase == phaseQueued:
		err, age = s.submitAttempt(ctx, attempt), 0
	case attempt.Phase == phaseAccepted:
		err = s.trackAttempt(ctx, attempt)
	case attempt.Phase == phaseUnconfirmed && age > trackingTimeout:
		return nil
	default:
		err = s.reconcileAttempt(ctx, attempt)
	}
	// A failed step is snoozed too, because a send must outlast an outage of any length.
	if err != nil {
		s.Logger.WarnContext(ctx, "send step failed", "attempt_id", attempt.ID, "phase", attempt.Phase, "error", err)
		age = time.Since(attempt.CreatedAt)
	}
	delay := min(max(age/5, s.PollInterval/10), s.PollInterval)
	if attempt.Phase == phaseUnconfirmed {
		delay *= 10
	}
	return river.JobSnooze(max(delay, efax.GetRetryAfter(err)))
}

// trackAttempt passes on a request to cancel, and mirrors the provider's status.
func (s *Service) trackAttempt(ctx context.Context, attempt sendAttempt) error {
	var sent efax.Fax
	err := s.Workspaces.CallProvider(ctx, attempt.WorkspaceID, func(auth efax.Auth) (err error) {
		var cancelErr error
		if attempt.IsCancelRequested {
			cancelErr = s.Provider.Cancel(ctx, auth, attempt.ProviderFaxID)
		}
		// A failed cancellation must not hide the outcome, or the fax would stay in progress.
		sent, err = s.Provider.GetMetadata(ctx, auth, attempt.ProviderFaxID)
		if err != nil || sent.Status.IsFinal() || errors.Is(cancelErr, efax.ErrConflict) {
			return err
		}
		return cancelErr
	})
	switch {
	case !sent.Status.IsFinal() && time.Since(attempt.SubmittedAt) > trackingTimeout:
		return s.failAttempt(ctx, attempt, phaseUnconfirmed, unconfirmedReason)
	case errors.Is(err, efax.ErrNotFound):
		// The provider's records can lag behind its acceptance.
		return nil
	case err != nil:
		return err
	case sent.Status == efax.StatusComplete:
		return s.completeAttempt(ctx, attempt, sent)
	case sent.Status.IsFinal():
		return s.failAttempt(ctx, attempt, phaseFinished, sent.FailureMessage)
	case sent.Status == efax.StatusInProgress:
		return s.markTransmitting(ctx, attempt)
	default:
		return nil
	}
}

// reconcileAttempt looks for an attempt with an uncertain outcome in the provider's sent list.
func (s *Service) reconcileAttempt(ctx context.Context, attempt sendAttempt) error {
	providerFaxID, err := s.findSentFaxID(ctx, attempt)
	if providerFaxID != "" {
		return s.acceptAttempt(ctx, attempt, providerFaxID)
	}
	if attempt.Phase == phaseSubmitted && time.Since(attempt.SubmittedAt) > confirmationTimeout {
		return s.failAttempt(ctx, attempt, phaseUnconfirmed, unconfirmedReason)
	}
	return err
}

// findSentFaxID returns the provider's ID for attempt, or "" if the provider lists no such fax.
func (s *Service) findSentFaxID(ctx context.Context, attempt sendAttempt) (string, error) {
	var sent efax.Fax
	err := s.Workspaces.CallProvider(ctx, attempt.WorkspaceID, func(auth efax.Auth) (err error) {
		sent, err = s.Provider.FindSent(ctx, auth, attempt.ID.String(), attempt.SubmittedAt)
		return err
	})
	if errors.Is(err, efax.ErrNotFound) {
		return "", nil
	}
	return sent.ID, err
}
