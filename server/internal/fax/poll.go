package fax

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"faxroom/server/internal/database"
	"faxroom/server/internal/efax"
	"faxroom/server/internal/job"
	"faxroom/server/internal/workspace"
)

// pollsPerRescan spaces the imports that look past the newest page for a fax that was listed late.
const pollsPerRescan = 20

type pollState struct {
	StartedAt           time.Time
	ScannedAt           *time.Time
	IsCredentialRefused bool
}

// pollProvider makes one list request, so a new fax never waits for older ones. The request has no
// time bound: the newest page is the overlap, and no clock can hide a fax from it.
func (s *Service) pollProvider(ctx context.Context, poll *river.Job[job.PollProvider]) error {
	if time.Since(poll.CreatedAt) > pollLeaseDuration {
		return nil // The lease has passed to a newer job, so a backlog cannot grow.
	}
	workspaceID := poll.Args.WorkspaceID
	err := s.storeNewestPage(ctx, workspaceID)
	if err != nil && !errors.Is(err, workspace.ErrClosed) && !errors.Is(err, workspace.ErrCredentialsRefused) {
		s.Logger.WarnContext(ctx, "provider poll failed", "workspace_id", workspaceID, "error", err)
	}
	return s.releasePollLease(context.WithoutCancel(ctx), workspaceID, efax.GetRetryAfter(err))
}

func (s *Service) storeNewestPage(ctx context.Context, workspaceID uuid.UUID) error {
	state, err := s.beginPoll(ctx, workspaceID)
	if err != nil {
		return err
	}
	newestPage := job.ImportFaxes{WorkspaceID: workspaceID}
	if state.ScannedAt != nil {
		newestPage.MinCompletedAt = state.ScannedAt.Add(-maxListingDelay)
	}
	result, err := s.importPage(ctx, newestPage)
	if err != nil {
		return err
	}
	if state.IsCredentialRefused {
		if err := s.Workspaces.SetCredentialRefused(ctx, workspaceID, false); err != nil {
			return err
		}
	}
	return s.finishPoll(ctx, workspaceID, state, result)
}

// beginPoll also restarts the history import if the credentials now name another provider account.
func (s *Service) beginPoll(ctx context.Context, workspaceID uuid.UUID) (pollState, error) {
	state, err := database.QueryRow[pollState](ctx, s.Pool, `
		UPDATE provider_polls SET is_requested = false, provider_user_id = user_id,
			scanned_at = CASE WHEN provider_user_id = user_id THEN scanned_at END,
			connected_at = CASE WHEN provider_user_id = user_id THEN connected_at ELSE coalesce(last_checked_at, created_at) END
		FROM workspaces WHERE workspace_id = $1 AND workspaces.id = $1
		RETURNING now() AS started_at, scanned_at, is_credential_refused`, workspaceID)
	if errors.Is(err, pgx.ErrNoRows) {
		return pollState{}, workspace.ErrClosed
	}
	return state, err
}

// finishPoll advances scanned_at only together with the job that imports the rest of the interval.
func (s *Service) finishPoll(ctx context.Context, workspaceID uuid.UUID, state pollState, result importResult) error {
	isRescanDue := state.ScannedAt == nil || state.StartedAt.Sub(*state.ScannedAt) > pollsPerRescan*s.PollInterval
	isImportDeferred := result.nextPage != nil && !result.isOldestNew && !isRescanDue
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		_, err := tx.Exec(ctx, `UPDATE workspaces SET last_checked_at = now() WHERE id = $1`, workspaceID)
		if err != nil || isImportDeferred {
			return err
		}
		_, err = tx.Exec(ctx, `UPDATE provider_polls SET scanned_at = $2 WHERE workspace_id = $1`, workspaceID, state.StartedAt)
		if err != nil || result.nextPage == nil {
			return err
		}
		_, err = s.Jobs.InsertTx(ctx, tx, *result.nextPage, nil)
		return err
	})
}
