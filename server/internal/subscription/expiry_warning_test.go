package subscription_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/job"
	"faxroom/server/internal/openapi"
)

func runWarningJobs(server *apitest.Server) {
	server.RunJob(job.QueueExpiryWarnings{})
	server.WaitForJobs(job.SendExpiryWarning{})
}

func TestOwnerIsWarnedOnceAt7DaysAndOnceAt1Day(t *testing.T) {
	server, team := setup(t, openapi.SubscriptionPhaseTrial)
	// advanceTime moves every stored end date, as the passing of time would.
	advanceTime := func(interval string) {
		server.ExecSQL(`
			WITH warnings AS (UPDATE expiry_warnings SET ends_at = ends_at - $1::text::interval)
			UPDATE subscriptions SET trial_ends_at = trial_ends_at - $1::text::interval`, interval)
	}
	var actual []int

	for _, interval := range []string{"22 days", "1 day", "5 days", "1 day", "23 hours"} {
		advanceTime(interval)
		runWarningJobs(server)
		actual = append(actual, len(server.Mail.ListMessages(team.Owner.Email)))
	}

	assert.Equal(t, []int{0, 1, 1, 2, 2}, actual)
	assert.Empty(t, server.Mail.ListMessages(team.Member.Email))
}

func TestWarningGivesDateInWorkspaceTimeZone(t *testing.T) {
	server, team := setup(t, openapi.SubscriptionPhaseTrial)
	day := time.Now().UTC().AddDate(0, 0, 3).Truncate(24 * time.Hour)
	require.NoError(t, server.SetSubscription(t.Context(), team.WorkspaceID, openapi.SubscriptionPhaseTrial, new(day.Add(time.Hour))))

	runWarningJobs(server)

	messages := server.Mail.ListMessages(team.Owner.Email)
	require.Len(t, messages, 1)
	assert.Equal(t, "Your Faxroom free trial ends on "+day.AddDate(0, 0, -1).Format("2 January"), messages[0].Subject)
}

func TestPaidPeriodBeyondTrialSuppressesWarning(t *testing.T) {
	server, team := setup(t, openapi.SubscriptionPhaseActive)
	server.ExecSQL(`UPDATE subscriptions SET trial_ends_at = now() + interval '1 hour'`)

	runWarningJobs(server)

	assert.Empty(t, server.Mail.ListMessages(team.Owner.Email))
}
