package fax_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

var coverFields = apitest.Fields{"toNumber": recipientNumber, "coverText": "Hello {sender}"}

func TestStatusAndCategoryMirrorTheProvider(t *testing.T) {
	team, finishTransmissions := startSlowTeam(t, nil)

	sent := team.sendCover()

	require.Equal(t, openapi.FaxCategoryTransmitting, team.waitForStatus(sent.ID, openapi.FaxStatusTransmitting).Category)
	finishTransmissions()
	require.Equal(t, openapi.FaxCategoryCompleted, team.waitForStatus(sent.ID, openapi.FaxStatusCompleted).Category)
}

func TestOneDestinationGetsOneFaxAtATime(t *testing.T) {
	team, finishTransmissions := startSlowTeam(t, nil)
	first, second := team.sendCover(), team.sendCover()
	team.waitForStatus(first.ID, openapi.FaxStatusTransmitting)
	team.waitForSendSteps(2)
	require.Len(t, team.ListTransmissions(), 1)

	finishTransmissions()

	team.waitForStatus(second.ID, openapi.FaxStatusTransmitting)
}

func TestBusyLineFailsInPlainWords(t *testing.T) {
	team := startTeam(t)

	actual := team.sendToBusyLine(coverFields)

	require.Equal(t, new("The line was busy."), actual.Outbound.Error)
}

func TestArchivedFailureLeavesTheFailedCount(t *testing.T) {
	team := startTeam(t)
	failed := team.sendToBusyLine(coverFields)
	require.Equal(t, 1, apitest.Decode[openapi.FaxCounts](team.Owner.Get("/fax-counts")).SentFailed)

	team.Owner.Patch(buildFaxURL(failed, ""), openapi.FaxUpdate{Archived: new(true)}).RequireSuccess()

	require.Zero(t, apitest.Decode[openapi.FaxCounts](team.Owner.Get("/fax-counts")).SentFailed)
}

func TestFailureNotifiesOnlyTheSender(t *testing.T) {
	team := startTeam(t)
	team.Owner.Put("/device", openapi.DeviceRegistration{Token: "owner", Platform: openapi.DevicePlatformIos}).RequireSuccess()
	team.Member.Put("/device", openapi.DeviceRegistration{Token: "member", Platform: openapi.DevicePlatformIos}).RequireSuccess()

	team.sendToBusyLine(coverFields)

	apitest.WaitUntil(t, "the sender is notified", func() bool { return len(team.Server.Push.ListNotifications("owner")) == 1 })
	require.Empty(t, team.Server.Push.ListNotifications("member"))
}

func TestCancelledQueuedFaxNeverReachesTheProvider(t *testing.T) {
	team, _ := startSlowTeam(t, nil)
	team.waitForStatus(team.sendCover().ID, openapi.FaxStatusTransmitting)
	queued := team.sendCover()

	actual := apitest.Decode[openapi.Fax](team.Member.Post("/outbound-faxes/"+queued.ID.String()+"/cancel", nil))

	require.Equal(t, new("The fax was cancelled."), actual.Outbound.Error)
	require.Len(t, team.ListTransmissions(), 1)
}

func TestCancelIsPassedToTheProvider(t *testing.T) {
	team, _ := startSlowTeam(t, nil)
	sent := team.waitForStatus(team.sendCover().ID, openapi.FaxStatusTransmitting)

	team.Owner.Post("/outbound-faxes/"+sent.ID.String()+"/cancel", nil).RequireSuccess()

	team.waitForStatus(sent.ID, openapi.FaxStatusFailed)
	require.Equal(t, "CANCELED", team.ListTransmissions()[0].Status)
}

func TestCompletedFaxCannotBeCancelled(t *testing.T) {
	team := startTeam(t)
	sent := team.waitForStatus(team.sendCover().ID, openapi.FaxStatusCompleted)

	team.Owner.Post("/outbound-faxes/"+sent.ID.String()+"/cancel", nil).RequireError(http.StatusConflict)
}

func TestCompletedFaxCannotBeRetried(t *testing.T) {
	team := startTeam(t)
	sent := team.waitForStatus(team.sendCover().ID, openapi.FaxStatusCompleted)

	team.retrySend(sent.ID, openapi.OutboundRetry{}).RequireError(http.StatusConflict)
}

func TestRetryToAnotherNumberReaddressesTheCoverAndKeepsTheAttachment(t *testing.T) {
	team := startTeam(t)
	failed := team.sendToBusyLine(coverFields, team.readAttachment("outbound/text.pdf"))

	team.retrySend(failed.ID, openapi.OutboundRetry{ToNumber: new("(415) 555-0163")}).RequireSuccess()

	actual := team.waitForStatus(failed.ID, openapi.FaxStatusCompleted)
	require.Equal(t, new("Hello +1 415 555 0163"), actual.Outbound.CoverText)
	first, second := team.ListTransmissions()[0], team.ListTransmissions()[1]
	require.Equal(t, otherRecipientNumber, second.ToNumber)
	require.NotEqual(t, team.renderPage(first.PDF, 1), team.renderPage(second.PDF, 1))
	require.Equal(t, team.renderPage(first.PDF, 3), team.renderPage(second.PDF, 3))
}

func TestRepeatedRetryDoesNotSendAgainAfterASecondFailure(t *testing.T) {
	team := startTeam(t)
	failed := team.sendToBusyLine(coverFields)
	team.SetFaults(simulator.Faults{SendFault: simulator.SendFaultBusy})
	team.Owner = team.Owner.WithKey(uuid.New())
	team.retrySend(failed.ID, openapi.OutboundRetry{}).RequireSuccess()
	team.waitForStatus(failed.ID, openapi.FaxStatusFailed)

	actual := apitest.Decode[openapi.Fax](team.retrySend(failed.ID, openapi.OutboundRetry{}))

	require.Equal(t, openapi.FaxStatusFailed, actual.Status)
	require.Len(t, team.ListTransmissions(), 2)
}

func TestNumberIsKnownOnlyAfterASendThatDidNotFail(t *testing.T) {
	team := startTeam(t)
	team.sendToBusyLine(coverFields)
	require.False(t, apitest.Decode[openapi.Recipient](team.Owner.Get("/recipients/"+recipientNumber)).IsKnown)

	team.sendFax(apitest.Fields{"toNumber": recipientNumber, "coverText": "Hello", "recipientName": "Imani Okafor"})

	expected := openapi.Recipient{Number: recipientNumber, Name: "Imani Okafor", IsKnown: true}
	require.Equal(t, expected, apitest.Decode[openapi.Recipient](team.Member.Get("/recipients/"+recipientNumber)))
}

func TestRecentRecipientsAreUniqueAndNewestFirst(t *testing.T) {
	team := startTeam(t)
	for _, number := range []string{recipientNumber, otherRecipientNumber, recipientNumber} {
		team.sendFax(apitest.Fields{"toNumber": number, "coverText": "Hello"})
	}

	actual := apitest.Decode[openapi.RecipientList](team.Member.Get("/recipients")).Recipients

	require.Equal(t, []openapi.Recipient{{Number: recipientNumber, IsKnown: true}, {Number: otherRecipientNumber, IsKnown: true}}, actual)
}
