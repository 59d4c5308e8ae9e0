package fax

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/job"
)

// pollLeaseDuration is the longest that a killed instance delays a workspace's next poll. A unique
// job would block it until River rescued that job, which takes minutes.
const pollLeaseDuration = 25 * time.Second

// RequestPoll polls a workspace's provider now, or right after the poll that is in progress.
func (s *Service) RequestPoll(ctx context.Context, workspaceID uuid.UUID) error {
	if _, err := s.Pool.Exec(ctx, `UPDATE provider_polls SET is_requested = true WHERE workspace_id = $1`, workspaceID); err != nil {
		return err
	}
	return s.enqueuePolls(ctx, `id = $2`, workspaceID)
}

// ReceiveWebhook is RequestPoll for the workspace whose webhook URL ends in secret.
func (s *Service) ReceiveWebhook(ctx context.Context, secret string) error {
	workspaceID, err := database.QueryValue[uuid.UUID](ctx, s.Pool, `SELECT id FROM workspaces WHERE webhook_secret = $1`, secret)
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.New(apperror.CodeNotFound, "There is nothing at this address.")
	}
	if err != nil {
		return err
	}
	return s.RequestPoll(ctx, workspaceID)
}

func (s *Service) schedulePolls(ctx context.Context, _ *river.Job[job.SchedulePolls]) error {
	return s.enqueuePolls(ctx, `true`)
}

// enqueuePolls takes the lease and enqueues a poll for each workspace that satisfies condition and
// whose lease is free. The arguments of condition start at $2.
func (s *Service) enqueuePolls(ctx context.Context, condition string, arguments ...any) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		workspaceIDs, err := database.QueryColumn[uuid.UUID](ctx, tx, `
			INSERT INTO provider_polls (workspace_id, lease_until, provider_user_id, connected_at)
			SELECT id, now() + $1::interval, user_id, created_at FROM workspaces WHERE `+condition+`
			ORDER BY id FOR KEY SHARE
			ON CONFLICT (workspace_id) DO UPDATE SET lease_until = excluded.lease_until
			WHERE provider_polls.lease_until <= clock_timestamp()
			RETURNING workspace_id`, append([]any{pollLeaseDuration}, arguments...)...)
		if err != nil {
			return err
		}
		var polls []river.InsertManyParams
		for _, workspaceID := range workspaceIDs {
			polls = append(polls, river.InsertManyParams{Args: job.PollProvider{WorkspaceID: workspaceID}})
		}
		return s.enqueueJobs(ctx, tx, polls)
	})
}

// releasePollLease allows the workspace's next poll after delay, and enqueues one that was requested.
func (s *Service) releasePollLease(ctx context.Context, workspaceID uuid.UUID, delay time.Duration) error {
	isRequested, err := database.QueryValue[bool](ctx, s.Pool, `
		UPDATE provider_polls SET lease_until = now() + $2::interval WHERE workspace_id = $1 RETURNING is_requested`,
		workspaceID, delay)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil || !isRequested {
		return err
	}
	return s.enqueuePolls(ctx, `id = $2`, workspaceID)
}

// enqueueJobs accepts an empty list, which River refuses.
func (s *Service) enqueueJobs(ctx context.Context, tx pgx.Tx, jobs []river.InsertManyParams) error {
	if len(jobs) == 0 {
		return nil
	}
	_, err := s.Jobs.InsertManyTx(ctx, tx, jobs)
	return err
}
