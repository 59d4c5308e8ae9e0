// Package maintenance holds the upkeep that spans the tables of several features.
package maintenance

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"faxroom/server/internal/job"
)

var deleteExpiredStatements = []string{
	`DELETE FROM sign_in_tokens WHERE expires_at < now()`,
	`DELETE FROM sessions WHERE expires_at < now()`,
	`DELETE FROM provider_tokens WHERE expires_at < now() AND lease_until < now()`,
	`DELETE FROM rate_limits WHERE expires_at < now()`,
	`DELETE FROM expiry_warnings WHERE ends_at < now()`,
	`DELETE FROM notification_deliveries WHERE created_at < now() - interval '1 day'`,
}

// RegisterJobs schedules the hourly deletion of expired rows.
func RegisterJobs(jobs *job.Client, pool *pgxpool.Pool) {
	job.Register(jobs, 5*time.Minute, func(ctx context.Context, _ *river.Job[job.DeleteExpiredRows]) (err error) {
		for _, statement := range deleteExpiredStatements {
			_, deleteErr := pool.Exec(ctx, statement)
			err = errors.Join(err, deleteErr)
		}
		return err
	})
	jobs.Schedule(time.Hour, job.DeleteExpiredRows{})
}
