package fax

import (
	"time"

	"faxroom/server/internal/efax"
	"faxroom/server/internal/job"
)

func (s *Service) registerOutboundJobs() {
	job.Register(s.Jobs, efax.TransferTimeout+30*time.Second, s.advanceSend)
	job.Register(s.Jobs, time.Minute, s.deleteExpiredPreviews)
	s.Jobs.Schedule(10*time.Minute, job.DeleteExpiredPreviews{})
}
