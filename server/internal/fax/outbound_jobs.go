package fax

import (
	"context"
	"time"

	"github.com/riverqueue/river"

	"faxroom/server/internal/job"
)

func (s *Service) registerOutboundJobs() {
	job.Register(s.Jobs, time.Minute, s.deleteExpiredPreviews)
	s.Jobs.Schedule(10*time.Minute, job.DeleteExpiredPreviews{})
}

func (s *Service) deleteExpiredPreviews(ctx context.Context, _ *river.Job[job.DeleteExpiredPreviews]) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM outbound_previews WHERE created_at < now() - interval '1 hour'`)
	return err
}
