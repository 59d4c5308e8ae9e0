package fax_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/config"
	"faxroom/server/internal/openapi"
)

// startRarelyPolledTeam returns a team whose provider is polled only on request.
func startRarelyPolledTeam(t *testing.T) testTeam {
	return startTeamWithOptions(t, apitest.Options{Configure: func(settings *config.Config) { settings.PollInterval = time.Hour }})
}

func TestReceivedFaxArrivesAsNewAndNotifiesOnce(t *testing.T) {
	team := startTeam(t)

	fax := team.Receive(simulator.InboundFax{CallerID: "4155550134", StationID: "HARBOR\x00 SUPPLY"})
	team.waitUntilPolled()

	require.Equal(t, openapi.FaxStatusNew, fax.Status)
	require.Equal(t, openapi.FaxCategoryNoAction, fax.Category)
	require.Equal(t, harborNumber, fax.RemoteNumber)
	require.Equal(t, "HARBOR SUPPLY", fax.StationID)
	require.Equal(t, 1, team.countNotifications("received"))
	require.Len(t, getFaxList(team.Owner, "").Faxes, 1)
}

func TestWithheldCallerIDIsAnUnknownSender(t *testing.T) {
	team := startTeam(t)

	require.Empty(t, team.ReceiveFax("anonymous").RemoteNumber)
	require.Empty(t, getFaxList(team.Owner, "remoteNumber=").Faxes)
}

func TestHistoryIsSilentAndArchivedAfterSevenDays(t *testing.T) {
	team := startTeam(t)

	recent := team.Receive(simulator.InboundFax{CompletedAt: time.Now().AddDate(0, 0, -6)})
	old := team.Receive(simulator.InboundFax{CompletedAt: time.Now().AddDate(0, 0, -8)})

	require.False(t, recent.Archived)
	require.True(t, old.Archived)
	require.Zero(t, team.countNotifications("received"))
}

func TestImportLosesNoFax(t *testing.T) {
	spacings := map[string]time.Duration{"equal times": 0, "three a millisecond": time.Millisecond / 3, "one a day": 24 * time.Hour}
	behaviors := map[string]simulator.Behavior{"inclusive": nil, "exclusive": {simulator.TimeBoundsExclusive, simulator.EmptyList404}}
	for spacingName, spacing := range spacings {
		for behaviorName, behavior := range behaviors {
			t.Run(spacingName+" with "+behaviorName+" bounds", func(t *testing.T) {
				team := startTeam(t)
				require.NoError(t, team.Server.Provider.SetBehavior(behavior))
				team.waitUntilPolled()

				team.SetFaults(simulator.Faults{Outage: true})
				team.deliverFaxes(350, time.Now().AddDate(0, -1, 0), spacing)
				team.SetFaults(simulator.Faults{})

				team.waitUntilFaxCount(350)
			})
		}
	}
}

func TestImportSurvivesProviderFaults(t *testing.T) {
	team := startTeam(t)
	team.SetFaults(simulator.Faults{Outage: true})
	team.deliverFaxes(400, time.Now().AddDate(0, -1, 0), time.Hour)

	team.SetFaults(simulator.Faults{Random: simulator.RandomFaults{Seed: 7, DropResponseRate: 0.15, RateLimitRate: 0.1, ServerErrorRate: 0.15}})

	team.waitUntilFaxCount(400)
}

func TestImportResumesAfterACrashBeforeItsJobIsQueued(t *testing.T) {
	team := startTeam(t)
	team.SetFaults(simulator.Faults{Outage: true})
	team.deliverFaxes(150, time.Now().AddDate(0, -1, 0), time.Hour)
	team.Server.ExecSQL(`UPDATE provider_polls SET scanned_at = NULL`)
	team.Server.ExecSQL(`ALTER TABLE river_job ADD CONSTRAINT crash CHECK (kind <> 'import_faxes')`)
	team.SetFaults(simulator.Faults{})
	team.waitUntilFaxCount(100)

	team.Server.ExecSQL(`ALTER TABLE river_job DROP CONSTRAINT crash`)

	team.waitUntilFaxCount(150)
}

func TestFaxListedLateBehindTheNewestPageIsFound(t *testing.T) {
	team := startTeam(t)
	team.deliverFaxes(110, time.Now(), time.Second)
	team.waitUntilFaxCount(110)

	team.deliverFaxes(1, time.Now().Add(-3*time.Hour), 0)
	team.Server.ExecSQL(`UPDATE provider_polls SET scanned_at = scanned_at - interval '1 hour'`)

	team.waitUntilFaxCount(111)
}

func TestNewFaxDoesNotWaitBehindHistory(t *testing.T) {
	team := startTeam(t)
	team.SetFaults(simulator.Faults{Outage: true})
	team.Server.ExecSQL(`ALTER TABLE river_job ADD CONSTRAINT stall CHECK (kind <> 'import_faxes' OR state <> 'running')`)
	team.deliverFaxes(300, time.Now().AddDate(0, -1, 0), time.Hour)
	team.SetFaults(simulator.Faults{})
	team.waitUntilFaxCount(100)

	team.ReceiveFax(harborNumber)

	require.Equal(t, 101, team.Server.CountRows(`faxes`))
}

func TestIdlePollLeavesTheSyncCursor(t *testing.T) {
	team := startTeam(t)
	team.ReceiveFax(harborNumber)
	expected := getFaxList(team.Owner, "").SyncCursor

	team.waitUntilPolled()

	require.Equal(t, expected, getFaxList(team.Owner, "").SyncCursor)
}

func TestPollingResumesWhenRefusedCredentialsWorkAgain(t *testing.T) {
	team := startTeam(t)
	isRefused := func() bool {
		return apitest.Decode[openapi.Profile](team.Member.Get("/me")).Workspace.IsCredentialRefused
	}
	team.SetFaults(simulator.Faults{RefuseCredentials: true})
	apitest.WaitUntil(t, "the refusal is reported", isRefused)
	team.deliverFaxes(1, time.Now(), 0)

	team.SetFaults(simulator.Faults{})

	apitest.WaitUntil(t, "the refusal is cleared", func() bool { return !isRefused() })
	team.waitUntilFaxCount(1)
}

func TestForbiddenListIsACredentialRefusal(t *testing.T) {
	team := startTeam(t)

	team.Server.ExecSQL(`UPDATE workspaces SET user_id = 'unassigned'`)

	apitest.WaitUntil(t, "the refusal is reported", func() bool {
		return apitest.Decode[openapi.Profile](team.Member.Get("/me")).Workspace.IsCredentialRefused
	})
}

func TestAnotherProviderAccountImportsItsHistory(t *testing.T) {
	team := startRarelyPolledTeam(t)
	team.ReceiveFax(harborNumber)
	team.Account = simulator.NewAccount("+14155550111")
	require.NoError(t, team.Server.Provider.AddAccount(team.Account))
	team.deliverFaxes(120, time.Now().AddDate(0, -1, 0), 48*time.Hour)

	team.Owner.Put("/workspace/credentials", openapi.Credentials{
		AppID: team.Account.AppID, APIKey: team.Account.APIKey, UserID: team.Account.UserID, FaxNumber: team.Account.Number,
	}).RequireSuccess()

	team.waitUntilFaxCount(121)
	require.Equal(t, 1, team.countNotifications("received"))
}

func TestHangingWorkspaceDoesNotBlockAnother(t *testing.T) {
	hanging := startTeam(t)
	healthy := hanging.Server.CreateTeam()
	hanging.SetFaults(simulator.Faults{Hang: true})
	hanging.deliverFaxes(1, time.Now(), 0)
	hanging.Owner.Post("/provider-polls", nil).RequireSuccess()

	healthy.ReceiveFax(harborNumber)

	require.Empty(t, getFaxList(hanging.Owner, "").Faxes)
}

func TestPollingResumesWhenAKilledInstanceLeaseExpires(t *testing.T) {
	team := startTeam(t)
	team.waitUntilPolled()

	team.Server.ExecSQL(`UPDATE provider_polls SET lease_until = now() + interval '1 second'`)
	team.deliverFaxes(1, time.Now(), 0)

	team.waitUntilFaxCount(1)
}

func TestWebhookTriggersAPollAndIgnoresItsBody(t *testing.T) {
	team := startRarelyPolledTeam(t)
	server := team.Server
	webhookURL := *apitest.Decode[openapi.Profile](team.Owner.Get("/me")).Workspace.WebhookURL
	team.deliverFaxes(1, time.Now(), 0)

	server.NewClient("").Post(strings.TrimPrefix(webhookURL, server.URL), jsonObject{"fax_id": "invented"}).RequireSuccess()

	team.waitUntilFaxCount(1)
	server.NewClient("").Post("/provider-webhooks/unknown", nil).RequireError(http.StatusNotFound)
}

func TestStaleProviderIsReported(t *testing.T) {
	team := startTeam(t)
	require.Nil(t, getFaxList(team.Owner, "").ProviderStaleSince)

	team.SetFaults(simulator.Faults{Outage: true})

	apitest.WaitUntil(t, "the list reports a stale provider", func() bool {
		team.Server.ExecSQL(`UPDATE workspaces SET last_checked_at = now() - interval '6 minutes'`)
		return getFaxList(team.Owner, "").ProviderStaleSince != nil
	})
}
