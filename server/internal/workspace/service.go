// Package workspace keeps a team: its members, settings, provider credentials and sync version.
package workspace

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"faxroom/server/internal/efax"
	"faxroom/server/internal/encryption"
	"faxroom/server/internal/job"
	"faxroom/server/internal/mail"
)

// Service holds the package's dependencies.
type Service struct {
	Pool      *pgxpool.Pool
	Jobs      *job.Client
	Keyring   *encryption.Keyring
	Provider  *efax.Client
	Mail      *mail.Sender
	PublicURL string
}

// RegisterJobs adds the package's workers to s.Jobs.
func (s *Service) RegisterJobs() {
	job.Register(s.Jobs, job.MailTimeout, s.sendInvitation)
}
