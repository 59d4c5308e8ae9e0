package fax_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

func TestDoubleTapSendsOneFax(t *testing.T) {
	team := startTeam(t)
	client := team.Owner.WithKey(uuid.New())
	responses := make([]apitest.Response, 4)

	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() { responses[index] = client.Post("/outbound-faxes", buildCoverForm()) })
	}
	requests.Wait()

	expectedID := apitest.Decode[openapi.Fax](responses[0]).ID
	for _, response := range responses {
		require.Equal(t, expectedID, apitest.Decode[openapi.Fax](response).ID)
	}
	team.waitForStatus(expectedID, openapi.FaxStatusCompleted)
	require.Len(t, team.ListTransmissions(), 1)
}

func TestRepeatAfterLostResponseToTheAppSendsOneFax(t *testing.T) {
	team := startTeam(t)
	client := team.Owner.WithKey(uuid.New())
	expected := apitest.Decode[openapi.Fax](client.Post("/outbound-faxes", buildCoverForm()))
	team.waitForStatus(expected.ID, openapi.FaxStatusCompleted)

	actual := apitest.Decode[openapi.Fax](client.Post("/outbound-faxes", buildCoverForm()))

	require.Equal(t, expected.ID, actual.ID)
	require.Len(t, team.ListTransmissions(), 1)
}

func TestRepeatAfterDeletionSendsNothing(t *testing.T) {
	team := startTeam(t)
	client := team.Owner.WithKey(uuid.New())
	sent := apitest.Decode[openapi.Fax](client.Post("/outbound-faxes", buildCoverForm()))
	team.waitForStatus(sent.ID, openapi.FaxStatusCompleted)
	team.Owner.Delete(buildFaxURL(sent, "")).RequireSuccess()

	client.Post("/outbound-faxes", buildCoverForm()).RequireError(http.StatusNotFound)

	require.Len(t, team.ListTransmissions(), 1)
}

func TestLostResponseFromTheProviderSendsOneFax(t *testing.T) {
	team := startTeam(t)
	team.SetFaults(simulator.Faults{SendFault: simulator.SendFaultDropResponse})

	team.waitForStatus(team.sendCover().ID, openapi.FaxStatusCompleted)

	require.Len(t, team.ListTransmissions(), 1)
}

func TestProviderServerErrorSendsOneFax(t *testing.T) {
	team := startTeam(t)
	team.SetFaults(simulator.Faults{SendFault: simulator.SendFaultServerError})

	team.waitForStatus(team.sendCover().ID, openapi.FaxStatusCompleted)

	require.Len(t, team.ListTransmissions(), 1)
}

func TestWorkerDeathAfterAcceptanceSendsOneFax(t *testing.T) {
	team := startTeam(t)
	// Nothing that follows the provider call can be stored, as if the worker had died there.
	team.Server.ExecSQL(`ALTER TABLE send_attempts ADD CONSTRAINT worker_died CHECK (phase <> 'accepted')`)
	sent := team.sendCover()
	team.waitForSendSteps(2)

	team.Server.ExecSQL(`ALTER TABLE send_attempts DROP CONSTRAINT worker_died`)

	team.waitForStatus(sent.ID, openapi.FaxStatusCompleted)
	require.Len(t, team.ListTransmissions(), 1)
}

func TestRateLimitedSendIsRepeated(t *testing.T) {
	team := startTeam(t)
	team.SetFaults(simulator.Faults{SendFault: simulator.SendFaultRateLimit})
	sent := team.sendCover()
	team.waitForSendSteps(1)

	team.SetFaults(simulator.Faults{})

	team.waitForStatus(sent.ID, openapi.FaxStatusCompleted)
	require.Len(t, team.ListTransmissions(), 1)
}

func TestSendResumesWhenCredentialsWorkAgain(t *testing.T) {
	team := startTeam(t)
	team.SetFaults(simulator.Faults{RefuseCredentials: true})
	sent := team.sendCover()
	team.waitForSendSteps(1)

	team.SetFaults(simulator.Faults{})

	team.waitForStatus(sent.ID, openapi.FaxStatusCompleted)
	require.Len(t, team.ListTransmissions(), 1)
}

// sendUnconfirmed returns a fax that has failed for lack of confirmation. The provider's sent list
// stays unavailable until the caller clears the faults.
func (team testTeam) sendUnconfirmed(fault simulator.SendFault) openapi.Fax {
	team.SetFaults(simulator.Faults{SendFault: fault})
	team.Server.ExecSQL(`ALTER TABLE send_attempts ADD CONSTRAINT unlisted CHECK (phase <> 'accepted')`)
	sent := team.sendCover()
	team.waitForSendSteps(2)
	team.SetFaults(simulator.Faults{Outage: true})
	team.Server.ExecSQL(`UPDATE send_attempts SET submitted_at = now() - interval '16 minutes'`)
	failed := team.waitForStatus(sent.ID, openapi.FaxStatusFailed)
	team.Server.ExecSQL(`ALTER TABLE send_attempts DROP CONSTRAINT unlisted`)
	return failed
}

func TestUncertainSendFailsAfterFifteenMinutesWithoutResubmission(t *testing.T) {
	team := startTeam(t)

	actual := team.sendUnconfirmed(simulator.SendFaultServerErrorUnaccepted)

	require.Equal(t, new("We couldn't confirm that this fax was sent."), actual.Outbound.Error)
	counts, err := team.Server.Provider.GetRequestCounts(team.Account.UserID)
	require.NoError(t, err)
	require.Equal(t, 1, counts.Send)
}

func TestUnconfirmedFaxCompletesWhenTheProviderListsIt(t *testing.T) {
	team := startTeam(t)
	failed := team.sendUnconfirmed(simulator.SendFaultServerError)

	team.SetFaults(simulator.Faults{})

	require.Nil(t, team.waitForStatus(failed.ID, openapi.FaxStatusCompleted).Outbound.Error)
}

func TestRetryOfUnconfirmedFaxWarnsFirst(t *testing.T) {
	team := startTeam(t)
	failed := team.sendUnconfirmed(simulator.SendFaultServerErrorUnaccepted)
	team.SetFaults(simulator.Faults{})

	actual := team.retrySend(failed.ID, openapi.OutboundRetry{}).RequireError(http.StatusConflict)

	require.Equal(t, openapi.ErrorCodeUnconfirmedSend, actual.Code)
}

func TestRetryOfUnconfirmedFaxSendsOnceAccepted(t *testing.T) {
	team := startTeam(t)
	failed := team.sendUnconfirmed(simulator.SendFaultServerErrorUnaccepted)
	team.SetFaults(simulator.Faults{})

	team.retrySend(failed.ID, openapi.OutboundRetry{IsDuplicateAccepted: new(true)}).RequireSuccess()

	team.waitForStatus(failed.ID, openapi.FaxStatusCompleted)
	require.Len(t, team.ListTransmissions(), 1)
}

func TestRetryDoesNotResendAFaxThatTheProviderHas(t *testing.T) {
	team := startTeam(t)
	failed := team.sendUnconfirmed(simulator.SendFaultServerError)
	team.SetFaults(simulator.Faults{})

	team.retrySend(failed.ID, openapi.OutboundRetry{IsDuplicateAccepted: new(true)})

	team.waitForStatus(failed.ID, openapi.FaxStatusCompleted)
	require.Len(t, team.ListTransmissions(), 1)
}
