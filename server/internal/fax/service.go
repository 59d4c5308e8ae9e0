// Package fax holds the rules for received and sent faxes. They change the same rows, so inbound
// sync, sending, spam and search share this package, with one file for each operation.
package fax

import (
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"faxroom/server/internal/efax"
	"faxroom/server/internal/encryption"
	"faxroom/server/internal/job"
	"faxroom/server/internal/workspace"
)

// Service holds the package's dependencies.
type Service struct {
	Logger       *slog.Logger
	Pool         *pgxpool.Pool
	Jobs         *job.Client
	Keyring      *encryption.Keyring
	Provider     *efax.Client
	Workspaces   *workspace.Service
	PollInterval time.Duration
}

// RegisterJobs adds the package's workers and schedules to s.Jobs.
func (s *Service) RegisterJobs() {
	s.registerOutboundJobs()
}
