// Package auth signs accounts in by e-mail and keeps their sessions.
package auth

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"faxroom/server/internal/mail"
)

// Service holds the package's dependencies.
type Service struct {
	Pool          *pgxpool.Pool
	Mail          *mail.Sender
	SessionSecret []byte
	PublicURL     string
	// ClientLimit is how many sign-in e-mails one client address may request in 15 minutes.
	ClientLimit int
}
