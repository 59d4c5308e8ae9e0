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

// prepareBulkReply receives one fax from each of callerIDs and returns a request that answers them.
func (team testTeam) prepareBulkReply(callerIDs ...string) openapi.BulkReplyCreation {
	input := openapi.BulkReplyCreation{CoverText: "Hello {sender} of {org}"}
	for _, callerID := range callerIDs {
		input.FaxIDs = append(input.FaxIDs, team.ReceiveFax(callerID).ID)
	}
	return input
}

func (team testTeam) createBulkReply(input openapi.BulkReplyCreation) openapi.BulkBatch {
	return apitest.Decode[openapi.BulkBatch](team.Owner.Post("/bulk-replies", input))
}

func (team testTeam) waitForBatchState(batchID uuid.UUID, expected openapi.BulkBatchState) {
	apitest.WaitUntil(team.t, "the batch is "+string(expected), func() bool {
		return apitest.Decode[openapi.BulkBatch](team.Owner.Get("/bulk-replies/"+batchID.String())).State == expected
	})
}

func TestBulkReplyMergesDuplicateSenders(t *testing.T) {
	team := startTeam(t)
	input := team.prepareBulkReply(recipientNumber, otherRecipientNumber, "4155550142")

	batch := team.createBulkReply(input)

	team.waitForBatchState(batch.ID, openapi.BulkBatchStateDone)
	require.Len(t, team.ListTransmissions(), 2)
	for _, faxID := range input.FaxIDs {
		require.Equal(t, openapi.FaxCategoryRepliedFax, team.GetFax(faxID).Category)
		require.Equal(t, &batch.ID, team.listReplies(faxID)[0].BulkBatchID)
	}
}

func TestEachBulkRecipientGetsOnlyTheirOwnValues(t *testing.T) {
	team := startTeam(t)
	input := team.prepareBulkReply(recipientNumber, otherRecipientNumber)
	input.Recipients = []openapi.BulkRecipient{{FaxID: input.FaxIDs[0], Name: new("Imani"), Organisation: new("Harbor")}}

	actual := team.createBulkReply(input).OutboundFaxes

	require.Equal(t, new("Hello Imani of Harbor"), actual[0].Outbound.CoverText)
	require.Equal(t, new("Hello +1 415 555 0163 of +1 415 555 0163"), actual[1].Outbound.CoverText)
}

func TestUnknownSendersAreNotMerged(t *testing.T) {
	team := startTeam(t)
	input := team.prepareBulkReply("anonymous", "anonymous")
	input.Recipients = []openapi.BulkRecipient{
		{FaxID: input.FaxIDs[0], ToNumber: new(recipientNumber)}, {FaxID: input.FaxIDs[1], ToNumber: new(otherRecipientNumber)},
	}

	require.Len(t, team.createBulkReply(input).OutboundFaxes, 2)
}

func TestUnknownSenderWithoutANumberQueuesNothing(t *testing.T) {
	team := startTeam(t)
	input := team.prepareBulkReply(recipientNumber, "anonymous")

	team.Owner.Post("/bulk-replies", input).RequireError(http.StatusUnprocessableEntity)

	require.Empty(t, team.listReplies(input.FaxIDs[0]))
}

func TestBulkReplyRefusesSpam(t *testing.T) {
	team := startTeam(t)
	input := team.prepareBulkReply(recipientNumber, otherRecipientNumber)
	team.Owner.Patch("/faxes/"+input.FaxIDs[1].String(), openapi.FaxUpdate{Category: new(openapi.FaxCategorySpam)}).RequireSuccess()

	actual := team.Owner.Post("/bulk-replies", input).RequireError(http.StatusUnprocessableEntity)

	require.Equal(t, new("faxIds"), actual.Field)
}

func TestBulkReplyNeedsTwoFaxes(t *testing.T) {
	team := startTeam(t)

	actual := team.Owner.Post("/bulk-replies", team.prepareBulkReply(recipientNumber)).RequireError(http.StatusUnprocessableEntity)

	require.Equal(t, new("faxIds"), actual.Field)
}

func TestRepeatedBulkReplyReturnsTheFirstBatch(t *testing.T) {
	team := startTeam(t)
	input := team.prepareBulkReply(recipientNumber, otherRecipientNumber)
	team.Owner = team.Owner.WithKey(uuid.New())
	expected := team.createBulkReply(input)

	actual := team.createBulkReply(input)

	require.Equal(t, expected.ID, actual.ID)
	require.Len(t, team.listReplies(input.FaxIDs[0]), 1)
}

func TestBatchIsPartialUntilItsFailedItemsAreRetried(t *testing.T) {
	team := startTeam(t)
	input := team.prepareBulkReply(recipientNumber, otherRecipientNumber)
	team.SetFaults(simulator.Faults{SendFault: simulator.SendFaultBusy})
	batch := team.createBulkReply(input)
	team.waitForBatchState(batch.ID, openapi.BulkBatchStatePartial)
	team.SetFaults(simulator.Faults{})

	for _, failed := range batch.OutboundFaxes {
		team.retrySend(failed.ID, openapi.OutboundRetry{}).RequireSuccess()
	}

	team.waitForBatchState(batch.ID, openapi.BulkBatchStateDone)
}

func TestReplyNumberOnAnyFaxOfASenderIsUsed(t *testing.T) {
	team := startTeam(t)
	input := team.prepareBulkReply(recipientNumber, recipientNumber)
	input.Recipients = []openapi.BulkRecipient{{FaxID: input.FaxIDs[0]}, {FaxID: input.FaxIDs[1], ToNumber: new(otherRecipientNumber)}}

	require.Equal(t, otherRecipientNumber, team.createBulkReply(input).OutboundFaxes[0].RemoteNumber)
}

func TestTwoReplyNumbersForOneSenderAreRefused(t *testing.T) {
	team := startTeam(t)
	input := team.prepareBulkReply(recipientNumber, recipientNumber)
	input.Recipients = []openapi.BulkRecipient{
		{FaxID: input.FaxIDs[0], ToNumber: new(clinicNumber)}, {FaxID: input.FaxIDs[1], ToNumber: new(otherRecipientNumber)},
	}

	actual := team.Owner.Post("/bulk-replies", input).RequireError(http.StatusUnprocessableEntity)

	require.Equal(t, new("recipients"), actual.Field)
}
