// Package support forwards users' messages to addresses that the app never sees.
package support

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"faxroom/server/internal/job"
	"faxroom/server/internal/mail"
	"faxroom/server/internal/openapi"
)

// Recipients holds the e-mail addresses of one topic.
type Recipients struct {
	// Default serves each region that ByRegion lacks.
	Default  string
	ByRegion map[openapi.SupportRegion]string
}

// Service holds the package's dependencies.
type Service struct {
	Pool              *pgxpool.Pool
	Jobs              *job.Client
	Mail              *mail.Sender
	RecipientsByTopic map[openapi.SupportTopic]Recipients
}

// RegisterJobs adds the package's workers to s.Jobs.
func (s *Service) RegisterJobs() {
	job.Register(s.Jobs, job.MailTimeout, s.forwardMessage)
}
