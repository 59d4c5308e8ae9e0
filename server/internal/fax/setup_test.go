package fax_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

const (
	harborNumber = "+14155550134"
	clinicNumber = "+12125550147"
)

type jsonObject = map[string]any

// testTeam is a Team with the helpers of this package's tests.
type testTeam struct {
	apitest.Team
	t testing.TB
}

// startTeam marks the test as parallel, and returns a team on a server of its own.
func startTeam(t *testing.T) testTeam {
	return startTeamWithOptions(t, apitest.Options{})
}

func startTeamWithOptions(t *testing.T, options apitest.Options) testTeam {
	t.Parallel()
	return testTeam{apitest.StartWithOptions(t, options).CreateTeam(), t}
}

// createOtherTeam returns a second team on the same server.
func (team testTeam) createOtherTeam() testTeam {
	return testTeam{team.Server.CreateTeam(), team.t}
}

func buildFaxURL(fax openapi.Fax, suffix string) string {
	return "/faxes/" + fax.ID.String() + suffix
}

func patchFax(client apitest.Client, fax openapi.Fax, update jsonObject) openapi.Fax {
	return apitest.Decode[openapi.Fax](client.Patch(buildFaxURL(fax, ""), update))
}

func getFaxList(client apitest.Client, query string) openapi.FaxList {
	return apitest.Decode[openapi.FaxList](client.Get("/faxes?" + query))
}

func searchFaxIDs(client apitest.Client, text string) []uuid.UUID {
	return collectFaxIDs(getFaxList(client, "query="+url.QueryEscape(text)).Faxes...)
}

func collectFaxIDs(faxes ...openapi.Fax) []uuid.UUID {
	faxIDs := []uuid.UUID{}
	for _, fax := range faxes {
		faxIDs = append(faxIDs, fax.ID)
	}
	return faxIDs
}

// listEventKinds returns the kinds of the events at path, newest first.
func listEventKinds(client apitest.Client, path string) []string {
	kinds := []string{}
	for _, event := range apitest.Decode[openapi.AuditEventList](client.Get(path)).Events {
		kinds = append(kinds, string(event.Kind))
	}
	return kinds
}

func (team testTeam) countNotifications(reason string) int {
	return team.Server.CountRows(`river_job WHERE kind = 'notify' AND args->>'reason' = $1`, reason)
}

func (team testTeam) waitUntilFaxCount(expectedCount int) {
	team.t.Helper()
	apitest.WaitUntil(team.t, "every fax is imported", func() bool {
		return team.Server.CountRows(`faxes WHERE workspace_id = $1`, team.WorkspaceID) == expectedCount
	})
}

func (team testTeam) waitUntilDocumentsAreStored(fax openapi.Fax) {
	team.t.Helper()
	apitest.WaitUntil(team.t, "both documents are stored", func() bool {
		return team.Server.CountRows(`fax_documents WHERE fax_id = $1`, fax.ID) == 2
	})
}

// waitUntilPolled returns after a poll that began after the call has succeeded.
func (team testTeam) waitUntilPolled() {
	team.t.Helper()
	for range 2 {
		requestedAt := time.Now()
		team.Owner.Post("/provider-polls", nil).RequireSuccess()
		apitest.WaitUntil(team.t, "a poll succeeds", func() bool {
			return team.Server.CountRows(`workspaces WHERE id = $1 AND last_checked_at > $2`, team.WorkspaceID, requestedAt) == 1
		})
	}
}

// deliverFaxes gives the provider count faxes, the first completed at newestAt and each one spacing earlier.
func (team testTeam) deliverFaxes(count int, newestAt time.Time, spacing time.Duration) {
	team.t.Helper()
	for index := count - 1; index >= 0; index-- {
		_, err := team.Server.Provider.ReceiveFax(team.Account.UserID, simulator.InboundFax{
			Document: []byte("unreadable"), CallerID: harborNumber, CompletedAt: newestAt.Add(-time.Duration(index) * spacing),
		})
		require.NoError(team.t, err)
	}
}

// insertFaxes adds count New faxes with equal times directly to the database, in one change.
func (team testTeam) insertFaxes(count int) {
	team.Server.ExecSQL(`
		WITH change AS (UPDATE workspaces SET version = version + 1 WHERE id = $1 RETURNING version)
		INSERT INTO faxes (workspace_id, provider_fax_id, direction, remote_number, pages, received_at, status, category, version)
		SELECT $1, gen_random_uuid(), 'in', $3, 1, now(), 'New', 'NoAction', version FROM change, generate_series(1, $2)`,
		team.WorkspaceID, count, harborNumber)
}

func (team testTeam) enableDownloads(format string) {
	team.Owner.Patch("/settings", jsonObject{"downloadsEnabled": true, "downloadFormat": format}).RequireSuccess()
}
