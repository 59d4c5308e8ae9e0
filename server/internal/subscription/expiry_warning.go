package subscription

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"faxroom/server/internal/database"
	"faxroom/server/internal/job"
	"faxroom/server/internal/mail"
)

const warningCheckInterval = 15 * time.Minute

const warningText = `Hello %s,

The Faxroom %s for %s ends on %s.

%s

If it ends, your faxes are kept and new ones still arrive, but your team can't read or send them in Faxroom until you subscribe.
`

// ExpiryWarner e-mails each owner 7 days and 1 day before their workspace's access ends.
type ExpiryWarner struct {
	Pool *pgxpool.Pool
	Jobs *job.Client
	Mail *mail.Sender
}

// RegisterJobs adds the warner's workers and schedule to w.Jobs.
func (w *ExpiryWarner) RegisterJobs() {
	job.Register(w.Jobs, time.Minute, w.queueWarnings)
	job.Register(w.Jobs, job.MailTimeout, w.sendWarning)
	w.Jobs.Schedule(warningCheckInterval, job.QueueExpiryWarnings{})
}

// queueWarnings records each warning with its job, so that it is queued once for each end date.
func (w *ExpiryWarner) queueWarnings(ctx context.Context, _ *river.Job[job.QueueExpiryWarnings]) error {
	return pgx.BeginFunc(ctx, w.Pool, func(tx pgx.Tx) error {
		warnings, err := database.QueryRows[job.SendExpiryWarning](ctx, tx, `
			INSERT INTO expiry_warnings (account_id, ends_at, day_count)
			SELECT account_id, ends_at, CASE WHEN ends_at <= now() + interval '1 day' THEN 1 ELSE 7 END
			FROM subscriptions JOIN workspaces ON owner_id = account_id, greatest(trial_ends_at, period_ends_at) AS ends_at
			WHERE ends_at BETWEEN now() AND now() + interval '7 days'
			ON CONFLICT DO NOTHING RETURNING account_id, ends_at`)
		if err != nil {
			return err
		}
		for _, warning := range warnings {
			if _, err := w.Jobs.InsertTx(ctx, tx, warning, nil); err != nil {
				return err
			}
		}
		return nil
	})
}

func (w *ExpiryWarner) sendWarning(ctx context.Context, warning *river.Job[job.SendExpiryWarning]) error {
	var email, ownerName, workspaceName, timeZone string
	var isPaid bool
	err := w.Pool.QueryRow(ctx, `
		SELECT email, display_name, workspaces.name, time_zone, (period_ends_at = $2) IS TRUE
		FROM subscriptions JOIN accounts ON accounts.id = account_id JOIN workspaces ON owner_id = account_id
		WHERE account_id = $1 AND greatest(trial_ends_at, period_ends_at) = $2`, warning.Args.AccountID, warning.Args.EndsAt).
		Scan(&email, &ownerName, &workspaceName, &timeZone, &isPaid)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil // The subscription was renewed or moved meanwhile.
	}
	if err != nil {
		return err
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return err
	}
	endsAt := warning.Args.EndsAt.In(location)
	plan, advice := "free trial", "To carry on, open Settings in Faxroom and choose Subscription."
	if isPaid {
		plan, advice = "subscription", "If it renews automatically, there's nothing to do. Otherwise, open Settings in Faxroom and choose Subscription."
	}
	return w.Mail.Send(ctx, mail.Message{
		To:        email,
		Subject:   fmt.Sprintf("Your Faxroom %s ends on %s", plan, endsAt.Format("2 January")),
		Text:      fmt.Sprintf(warningText, ownerName, plan, workspaceName, endsAt.Format("Monday 2 January 2006 at 15:04 MST"), advice),
		MessageID: fmt.Sprintf("expiry.%s.%d", warning.Args.AccountID, warning.ID),
	})
}
