// Package fax holds the rules for received and sent faxes. They change the same rows, so inbound
// sync, sending, spam and search share this package, with one file for each operation.
package fax

import (
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"faxroom/server/internal/document"
	"faxroom/server/internal/efax"
	"faxroom/server/internal/encryption"
	"faxroom/server/internal/job"
	"faxroom/server/internal/ocr"
	"faxroom/server/internal/pagecache"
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
	Versions     *VersionListener
	Documents    *document.Processor
	PageCache    *pagecache.Cache
	PollInterval time.Duration
	// Recognizer is nil when text recognition is unavailable.
	Recognizer *ocr.Recognizer

	// submittingByteCount is the size of the documents that this instance is submitting.
	submittingByteCount atomic.Int64
}

// RegisterJobs adds the package's workers and schedules to s.Jobs.
func (s *Service) RegisterJobs() {
	job.Register(s.Jobs, pollLeaseDuration, s.schedulePolls)
	job.Register(s.Jobs, pollLeaseDuration, s.pollProvider)
	job.Register(s.Jobs, time.Minute, s.importFaxes)
	job.Register(s.Jobs, 2*efax.TransferTimeout+time.Minute, s.fetchDocuments)
	job.Register(s.Jobs, 10*time.Minute, s.recognizeText)
	job.Register(s.Jobs, time.Minute, s.deleteProviderFax)
	job.Register(s.Jobs, efax.TransferTimeout+30*time.Second, s.advanceSend)
	job.Register(s.Jobs, time.Minute, s.deleteExpiredPreviews)
	s.Jobs.Schedule(s.PollInterval, job.SchedulePolls{})
	s.Jobs.Schedule(10*time.Minute, job.DeleteExpiredPreviews{})
}
