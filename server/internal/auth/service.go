// Package auth signs accounts in by e-mail and keeps their sessions.
package auth

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"faxroom/server/internal/job"
	"faxroom/server/internal/mail"
)

// Service holds the package's dependencies.
type Service struct {
	Pool          *pgxpool.Pool
	Jobs          *job.Client
	Mail          *mail.Sender
	SessionSecret []byte
	PublicURL     string
}
