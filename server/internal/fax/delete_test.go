package fax_test

import (
	"context"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"faxroom/server/dev/environment"
	"faxroom/server/dev/simulator"
	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/document"
	"faxroom/server/internal/openapi"
)

func (team testTeam) waitUntilDeletedAtProvider(fax openapi.Fax) {
	apitest.WaitUntil(team.t, "the provider has deleted the fax", func() bool {
		state, err := team.Server.Provider.GetFaxState(fax.ProviderFaxID)
		require.NoError(team.t, err)
		return state.IsDeleted
	})
}

func TestDeletionIsLoggedOnceAndSynced(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)
	cursor := getFaxList(team.Owner, "").SyncCursor

	for range 2 {
		team.Member.Delete(buildFaxURL(fax, "")).RequireSuccess()
	}

	entries := apitest.Decode[openapi.DeletedFaxList](team.Owner.Get("/deleted-faxes")).Entries
	require.Len(t, entries, 1)
	require.Equal(t, []any{harborNumber, 1, "Dana Ortiz"}, []any{entries[0].RemoteNumber, entries[0].Pages, entries[0].DeletedByName})
	require.Equal(t, collectFaxIDs(fax), getFaxList(team.Owner, "since="+cursor).DeletedFaxIDs)
	require.Equal(t, []string{"deleted", "received"}, listEventKinds(team.Owner, "/activity"))
	team.waitUntilDeletedAtProvider(fax)
}

func TestDeletionRemovesAllContent(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)
	team.waitUntilDocumentsAreStored(fax)
	createNote(team.Owner, fax, "Call Thackeray")
	team.Owner.Get(buildFaxURL(fax, "/pages/1")).RequireSuccess()

	team.Owner.Delete(buildFaxURL(fax, "")).RequireSuccess()

	for _, table := range []string{"faxes", "fax_documents", "notes", "page_texts", "search_entries"} {
		require.Zero(t, team.Server.CountRows(table), table)
	}
	require.NoDirExists(t, getPageCachePath(fax))
}

func getPageCachePath(fax openapi.Fax) string {
	return filepath.Join(environment.GetDataDirectory("cache"), "pages", fax.ID.String())
}

func TestCleanUpRemovesThePagesOfAFaxDeletedOnAnotherInstance(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)
	team.Owner.Delete(buildFaxURL(fax, "")).RequireSuccess()
	cache := team.Server.App.Faxes.PageCache
	_, err := cache.GetOrRender(t.Context(), fax.ID, "page", func(context.Context) (document.Page, error) { return document.Page{}, nil })
	require.NoError(t, err)
	require.DirExists(t, getPageCachePath(fax))

	require.NoError(t, team.Server.App.Faxes.CleanPageCache(t.Context(), fax.ReceivedAt))

	require.NoDirExists(t, getPageCachePath(fax))
}

func TestProviderDeletionOutlastsAnOutage(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)
	team.SetFaults(simulator.Faults{Outage: true})
	team.Owner.Delete(buildFaxURL(fax, "")).RequireSuccess()
	apitest.WaitUntil(t, "the deletion has failed once", func() bool {
		return team.Server.CountRows(`river_job WHERE kind = 'delete_provider_fax' AND metadata ? 'snoozes'`) == 1
	})

	team.SetFaults(simulator.Faults{})

	team.waitUntilDeletedAtProvider(fax)
}

func TestDeletedFaxIsNotImportedAgain(t *testing.T) {
	team := startTeam(t)
	require.NoError(t, team.Server.Provider.SetBehavior(simulator.Behavior{simulator.DeleteKeepsRecord}))
	team.Owner.Delete(buildFaxURL(team.ReceiveFax(harborNumber), "")).RequireSuccess()

	team.waitUntilPolled()

	require.Empty(t, getFaxList(team.Owner, "").Faxes)
}
