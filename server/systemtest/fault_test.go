//go:build system

package systemtest_test

import (
	"flag"
	"net/http"
	"reflect"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
)

var faultSeed = flag.Uint64("seed", 1, "seed of the fault run's schedule")

// A fault run has one step for each provider alternative. faxCount faxes arrive, as many are sent,
// and a tenth of both are deleted.
type faultRunSize struct {
	faxCount     int
	stepDuration time.Duration
	timeout      time.Duration
}

var (
	shortFaultRun = faultRunSize{faxCount: 60, stepDuration: time.Second, timeout: 8 * time.Minute}
	fullFaultRun  = faultRunSize{faxCount: 500, stepDuration: 4 * time.Second, timeout: 15 * time.Minute}
)

func TestFaultsLoseAndDuplicateNothing(t *testing.T) {
	size := fullFaultRun
	if testing.Short() {
		size = shortFaultRun
	}
	run := startFaultRun(t, *faultSeed, size.timeout)

	run.startUnknowableSend(0)
	alternatives := simulator.ListAlternatives()
	run.random.Shuffle(len(alternatives), reflect.Swapper(alternatives))
	faxIndex := 1
	for stepIndex, alternative := range alternatives {
		run.setAlternative(alternative)
		for ; faxIndex < size.faxCount*(stepIndex+1)/len(alternatives); faxIndex++ {
			run.startReceive(faxIndex%10 == 5)
			run.startSend(faxIndex, faxIndex%10 == 5)
		}
		faultDelay := time.Duration(run.random.Int64N(int64(size.stepDuration / 2)))
		time.Sleep(faultDelay)
		switch {
		case stepIndex == len(alternatives)/2:
			run.hangProvider()
		case stepIndex%3 == 1:
			run.killRandomInstance()
		case stepIndex%3 == 2:
			run.dropConnections()
		}
		time.Sleep(size.stepDuration - faultDelay)
	}
	run.dropConnections()
	run.setFaults(simulator.Faults{})
	run.waitForRecovery()
	run.skipTimers()
	run.waitForCompletion()

	assert.Len(t, run.workload.receivedIDs, size.faxCount)
	assert.Len(t, run.workload.deliveredIDs, size.faxCount)
	assert.Len(t, run.workload.deletedIDs, size.faxCount/5)
	assert.Positive(t, run.workload.unconfirmedCount)
	run.assertEachSendWasTransmittedOnce()
	run.assertDeletionsAreLoggedAndPassedOn()
	run.assertNoJobGaveUp()
	run.assertCredentialBannerClears()
	run.assertClientsConverge(run.assertServerHasEachFaxOnce())
	run.logFigures(len(alternatives))
}

func (r *faultRun) assertEachSendWasTransmittedOnce() {
	transmissions, err := r.Provider.ListTransmissions(r.ctx, r.account.UserID)
	require.NoError(r.t, err)
	var actualIDs []string
	for _, transmission := range transmissions {
		actualIDs = append(actualIDs, transmission.FaxID)
	}
	assert.ElementsMatch(r.t, r.workload.deliveredIDs, actualIDs, "transmissions")
}

func (r *faultRun) assertDeletionsAreLoggedAndPassedOn() {
	loggedIDs, err := database.QueryColumn[string](r.ctx, r.Pool, `SELECT provider_fax_id FROM deleted_fax_logs`)
	require.NoError(r.t, err)
	assert.ElementsMatch(r.t, r.workload.deletedIDs, loggedIDs, "Deleted Log")
	for _, providerFaxID := range slices.Concat(r.workload.receivedIDs, r.workload.deliveredIDs) {
		state, err := r.Provider.GetFaxState(r.ctx, providerFaxID)
		require.NoError(r.t, err)
		assert.Equal(r.t, slices.Contains(r.workload.deletedIDs, providerFaxID), state.IsDeleted, "deletion of %s at the provider", providerFaxID)
	}
}

func (r *faultRun) assertNoJobGaveUp() {
	// A poll has one attempt, because the next poll replaces it.
	assert.Zero(r.t, r.CountRows(`river_job WHERE state = 'discarded' AND queue <> 'poll'`), "discarded jobs")
	assert.Zero(r.t, r.CountRows(`faxes WHERE direction = 'in' AND
		(SELECT count(*) FROM fax_documents WHERE fax_id = faxes.id AND page_count > 0) <> 2`), "faxes without both documents")
}

func (r *faultRun) assertCredentialBannerClears() {
	r.waitUntil("the credential banner is off", func() bool {
		var profile openapi.Profile
		require.NoError(r.t, r.clients[0].call(r.ctx, http.MethodGet, "/me", nil, &profile))
		return !profile.Workspace.IsCredentialRefused
	})
}

// assertServerHasEachFaxOnce returns the server's list.
func (r *faultRun) assertServerHasEachFaxOnce() faxesByID {
	faxes, _, err := r.clients[0].fetchFaxes(r.ctx)
	require.NoError(r.t, err)
	actualIDs := slices.Clone(r.workload.deletedIDs)
	for _, fax := range faxes {
		actualIDs = append(actualIDs, fax.ProviderFaxID)
		assert.Contains(r.t, []openapi.FaxStatus{openapi.FaxStatusViewed, openapi.FaxStatusCompleted}, fax.Status)
	}
	assert.ElementsMatch(r.t, slices.Concat(r.workload.receivedIDs, r.workload.deliveredIDs), actualIDs, "listed and deleted faxes")
	return faxes
}

func (r *faultRun) assertClientsConverge(expected faxesByID) {
	for _, client := range r.clients {
		r.waitUntil("a client's list equals the server's", func() bool {
			return reflect.DeepEqual(expected, client.copyFaxes())
		})
	}
}

func (r *faultRun) logFigures(alternativeCount int) {
	counts, err := r.Provider.GetRequestCounts(r.ctx, r.account.UserID)
	require.NoError(r.t, err)
	var retryCount int64
	for _, client := range r.clients {
		retryCount += client.retryCount.Load()
	}
	r.t.Logf("seed %d: %d received, %d sent, %d deleted", *faultSeed,
		len(r.workload.receivedIDs), len(r.workload.deliveredIDs), len(r.workload.deletedIDs))
	r.t.Logf("%d kills, %d connection drops, %d provider alternatives, provider requests %+v",
		r.killCount, r.connectionDropCount, alternativeCount, counts)
	r.t.Logf("%d repeated client requests, %d unconfirmed sends delivered by Retry", retryCount, r.workload.unconfirmedCount)
}
