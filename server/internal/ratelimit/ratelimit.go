// Package ratelimit counts requests in PostgreSQL, so that a limit holds across instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"time"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
)

// Limit allows MaxCount requests for each subject in a Window that starts with the first request.
type Limit struct {
	// Name separates this limit's counters from those of other limits.
	Name     string
	MaxCount int
	Window   time.Duration
	// Message is shown to a user who is refused.
	Message string
}

// Consume counts one request by subject, or returns an apperror.CodeRateLimited error.
func (l Limit) Consume(ctx context.Context, querier database.Querier, subject string) error {
	keyHash := sha256.Sum256([]byte(l.Name + "\x00" + subject))
	// NOT EXISTS refuses a flood without a row lock or a write. The last WHERE decides a race.
	result, err := querier.Exec(ctx, `
		INSERT INTO rate_limits AS stored (key_hash, request_count, expires_at)
		SELECT $1, 1, now() + $3::interval
		WHERE NOT EXISTS (SELECT FROM rate_limits WHERE key_hash = $1 AND request_count >= $2 AND expires_at > now())
		ON CONFLICT (key_hash) DO UPDATE SET
			request_count = CASE WHEN stored.expires_at > now() THEN stored.request_count + 1 ELSE 1 END,
			expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
		WHERE stored.request_count < $2 OR stored.expires_at <= now()`,
		keyHash[:], l.MaxCount, l.Window)
	if err == nil && result.RowsAffected() == 0 {
		return apperror.New(apperror.CodeRateLimited, l.Message)
	}
	return err
}
