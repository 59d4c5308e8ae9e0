// Package notification registers devices and pushes notifications to them.
package notification

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"faxroom/server/internal/job"
	"faxroom/server/internal/push"
)

// Service holds the package's dependencies.
type Service struct {
	Pool *pgxpool.Pool
	Jobs *job.Client
	// Gateway is nil when the server has no push gateway.
	Gateway *push.Client
}

// RegisterJobs adds the package's workers to s.Jobs.
func (s *Service) RegisterJobs() {
	job.Register(s.Jobs, time.Minute, s.notifyDevices)
}
