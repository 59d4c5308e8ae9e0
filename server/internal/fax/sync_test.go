package fax_test

import (
	"math"
	"math/rand/v2"
	"net/http"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

// holdSync starts a held sync, and returns once the server has read the client's session.
func (team testTeam) holdSync(client apitest.Client) <-chan apitest.Response {
	path := "/faxes?timeoutSeconds=10&since=" + getFaxList(client, "").SyncCursor
	response := make(chan apitest.Response, 1)
	go func() { response <- client.Get(path) }()
	apitest.WaitUntil(team.t, "the sync is held", func() bool { return team.Server.App.Faxes.Versions.CountWaiters() == 1 })
	return response
}

func TestHeldSyncReturnsATeammateChange(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)
	response := team.holdSync(team.Member)

	expected := patchFax(team.Owner, fax, jsonObject{"status": "Viewed"})

	actual := apitest.Decode[openapi.FaxList](<-response)
	require.Equal(t, []openapi.Fax{expected}, actual.Faxes)
	require.False(t, actual.IsWorkspaceChanged)
	require.Empty(t, getFaxList(team.Member, "since="+actual.SyncCursor).Faxes)
}

func TestIdleSyncKeepsItsCursor(t *testing.T) {
	team := startTeam(t)
	cursor := getFaxList(team.Owner, "").SyncCursor

	actual := getFaxList(team.Owner, "timeoutSeconds=1&since="+cursor)

	require.Equal(t, openapi.FaxList{Faxes: []openapi.Fax{}, DeletedFaxIDs: []uuid.UUID{}, SyncCursor: cursor}, actual)
}

func TestHeldSyncSurvivesALostListenerConnection(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)
	response := team.holdSync(team.Member)

	require.Equal(t, 1, team.Server.CountRows(`(
		SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
		WHERE datname = current_database() AND query = 'SELECT id, version FROM workspaces'
	) AS terminated`))
	patchFax(team.Owner, fax, jsonObject{"archived": true})

	require.Len(t, apitest.Decode[openapi.FaxList](<-response).Faxes, 1)
}

func TestMemberRemovedDuringAHeldSyncGetsNothing(t *testing.T) {
	team := startTeam(t)
	response := team.holdSync(team.Member)

	team.Owner.Delete("/members/" + team.Member.MemberID.String()).RequireSuccess()

	require.Contains(t, []int{http.StatusUnauthorized, http.StatusForbidden}, (<-response).Status)
}

func TestHeldSyncReturnsAtShutdown(t *testing.T) {
	team := startTeam(t)
	response := team.holdSync(team.Member)

	require.NoError(t, team.Server.App.Stop(t.Context()))

	require.Empty(t, apitest.Decode[openapi.FaxList](<-response).Faxes)
	require.False(t, team.Server.App.Faxes.Versions.WaitForChange(t.Context(), team.WorkspaceID, math.MaxInt, time.Hour))
}

func TestSyncReportsWorkspaceChanges(t *testing.T) {
	team := startTeam(t)
	cursor := getFaxList(team.Member, "").SyncCursor

	team.enableDownloads("pdf")

	require.True(t, getFaxList(team.Member, "since="+cursor).IsWorkspaceChanged)
}

func TestSyncResetsPastFiveHundredChanges(t *testing.T) {
	team := startTeam(t)
	cursor := getFaxList(team.Owner, "").SyncCursor
	team.insertFaxes(500)
	require.Len(t, getFaxList(team.Owner, "since="+cursor).Faxes, 500)

	team.insertFaxes(1)

	actual := getFaxList(team.Owner, "since="+cursor)
	require.True(t, actual.IsReset)
	require.Empty(t, actual.Faxes)
}

func TestSyncResetsForAnUnknownCursor(t *testing.T) {
	team := startTeam(t)

	for _, cursor := range []string{"nonsense", "-1", "999999", "99999999999999999999"} {
		require.True(t, getFaxList(team.Owner, "since="+cursor).IsReset, cursor)
	}
}

func TestSyncedCopyEqualsTheServerUnderConcurrentWriters(t *testing.T) {
	const faxCount, writerCount = 8, 4
	firstTeam := startTeam(t)
	for seed := range 15 {
		team := firstTeam.createOtherTeam()
		team.insertFaxes(faxCount)
		faxes := getFaxList(team.Owner, "").Faxes
		var writers sync.WaitGroup
		for writerIndex := range writerCount {
			writers.Go(func() { team.writeRandomChanges(faxes, rand.New(rand.NewPCG(uint64(seed), uint64(writerIndex)))) })
		}
		var isFinished atomic.Bool
		go func() { writers.Wait(); isFinished.Store(true) }()

		actual := map[uuid.UUID]openapi.Fax{}
		cursor := applyFaxList(actual, getFaxList(team.Member, "remoteNumber="+url.QueryEscape(harborNumber)))
		for isLastSync := false; !isLastSync; {
			isLastSync = isFinished.Load()
			cursor = applyFaxList(actual, getFaxList(team.Member, "since="+cursor))
		}

		expected := map[uuid.UUID]openapi.Fax{}
		applyFaxList(expected, getFaxList(team.Member, "remoteNumber="+url.QueryEscape(harborNumber)))
		require.Equal(t, expected, actual, "seed %d", seed)
	}
}

// writeRandomChanges ignores the responses, because another writer may have deleted the fax.
func (team testTeam) writeRandomChanges(faxes []openapi.Fax, random *rand.Rand) {
	for range 12 {
		path := buildFaxURL(faxes[random.IntN(len(faxes))], "")
		switch random.IntN(12) {
		case 0:
			team.Owner.Delete(path)
		case 1:
			team.insertFaxes(1)
		default:
			team.Owner.Patch(path, jsonObject{"archived": random.IntN(2) == 0, "hidden": random.IntN(2) == 0})
		}
	}
}

func applyFaxList(faxesByID map[uuid.UUID]openapi.Fax, list openapi.FaxList) (syncCursor string) {
	for _, fax := range list.Faxes {
		faxesByID[fax.ID] = fax
	}
	for _, faxID := range list.DeletedFaxIDs {
		delete(faxesByID, faxID)
	}
	return list.SyncCursor
}
