package fax_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

func logReply(client apitest.Client, answered openapi.Fax, input openapi.ReplyLog) openapi.ReplyEvent {
	return apitest.Decode[openapi.ReplyEvent](client.Post(buildFaxURL(answered, "/replies"), input))
}

var phoneReply = openapi.ReplyLog{Method: openapi.ReplyMethodPhone}

func TestFaxIsRepliedOnceItsReplyIsQueued(t *testing.T) {
	team := startTeam(t)
	answered := team.ReceiveFax(recipientNumber)

	sent := team.sendFax(buildReplyFields(answered))

	actual := team.GetFax(answered.ID)
	require.Equal(t, openapi.FaxStatusReplied, actual.Status)
	require.Equal(t, openapi.FaxCategoryRepliedFax, actual.Category)
	require.Equal(t, &sent.ID, actual.LastReply.OutboundFaxID)
	require.Equal(t, "Maya Chen", actual.LastReply.ByMemberName)
}

func TestReplyKeepsAManualCategory(t *testing.T) {
	team := startTeam(t)
	answered := team.ReceiveFax(recipientNumber)
	team.Owner.Patch(buildFaxURL(answered, ""), openapi.FaxUpdate{Category: new(openapi.FaxCategoryNoAction)}).RequireSuccess()

	logReply(team.Owner, answered, phoneReply)

	require.Equal(t, openapi.FaxCategoryNoAction, team.GetFax(answered.ID).Category)
}

func TestFailedReplyReturnsTheFaxToAwaitingReply(t *testing.T) {
	team := startTeam(t)
	answered := team.ReceiveFax(recipientNumber)
	team.Owner.Patch(buildFaxURL(answered, ""), openapi.FaxUpdate{Archived: new(true)}).RequireSuccess()

	team.sendToBusyLine(buildReplyFields(answered))

	awaiting := apitest.Decode[openapi.FaxList](team.Owner.Get("/faxes?filter=awaiting_reply")).Faxes
	require.Len(t, awaiting, 1)
	require.Equal(t, openapi.FaxCategoryNoAction, awaiting[0].Category)
	require.Equal(t, "The line was busy.", team.listTimeline(answered.ID)[0].Detail)
}

func TestFailedReplyLeavesAnotherReplyStanding(t *testing.T) {
	team := startTeam(t)
	answered := team.ReceiveFax(recipientNumber)
	logReply(team.Member, answered, openapi.ReplyLog{Method: openapi.ReplyMethodText})

	team.sendToBusyLine(buildReplyFields(answered))

	require.Equal(t, openapi.FaxCategoryRepliedText, team.GetFax(answered.ID).Category)
}

func TestRetriedReplyStandsAgain(t *testing.T) {
	team := startTeam(t)
	answered := team.ReceiveFax(recipientNumber)
	failed := team.sendToBusyLine(buildReplyFields(answered))

	team.retrySend(failed.ID, openapi.OutboundRetry{}).RequireSuccess()

	require.Equal(t, openapi.FaxCategoryRepliedFax, team.GetFax(answered.ID).Category)
}

func TestReplyThatATeammateHasOvertakenIsRefused(t *testing.T) {
	team := startTeam(t)
	answered := team.ReceiveFax(recipientNumber)
	fields := buildReplyFields(answered)
	fields["seenVersion"] = strconv.Itoa(answered.Version)
	logReply(team.Member, answered, phoneReply)

	actual := team.postFax(fields).RequireError(http.StatusConflict)

	require.Equal(t, openapi.Error{Code: openapi.ErrorCodeAlreadyReplied, Message: "Dana Ortiz has already replied to this fax."}, actual)
}

func TestSecondReplyIsAcceptedOnceTheFirstWasSeen(t *testing.T) {
	team := startTeam(t)
	answered := team.ReceiveFax(recipientNumber)
	logReply(team.Member, answered, phoneReply)
	fields := buildReplyFields(answered)
	fields["seenVersion"] = strconv.Itoa(team.GetFax(answered.ID).Version)

	team.sendFax(fields)

	require.Len(t, team.listReplies(answered.ID), 2)
}

func TestSentFaxCannotBeRepliedTo(t *testing.T) {
	team := startTeam(t)

	team.postFax(buildReplyFields(team.sendCover())).RequireError(http.StatusUnprocessableEntity)
}

func TestRepeatedLoggedReplyIsStoredOnce(t *testing.T) {
	team := startTeam(t)
	answered := team.ReceiveFax(recipientNumber)
	client := team.Member.WithKey(uuid.New())
	expected := logReply(client, answered, phoneReply)

	actual := logReply(client, answered, phoneReply)

	require.Equal(t, expected, actual)
	require.Len(t, team.listReplies(answered.ID), 1)
}

func TestReplyLoggedOfflineKeepsItsTime(t *testing.T) {
	team := startTeam(t)
	answered := team.Receive(simulator.InboundFax{Document: []byte("fax"), CallerID: recipientNumber, CompletedAt: time.Now().Add(-2 * time.Minute)})
	expected := time.Now().Add(-time.Minute).UTC().Truncate(time.Second)

	logReply(team.Member, answered, openapi.ReplyLog{Method: openapi.ReplyMethodPhone, At: &expected})

	require.Equal(t, expected, team.listReplies(answered.ID)[0].At)
}

func TestLoggedReplyCannotBeInTheFuture(t *testing.T) {
	team := startTeam(t)

	actual := logReply(team.Member, team.ReceiveFax(recipientNumber), openapi.ReplyLog{Method: openapi.ReplyMethodPhone, At: new(time.Now().Add(time.Hour))})

	require.False(t, actual.At.After(time.Now()))
}

func TestReplyReplacesTheAutomaticSpamCategory(t *testing.T) {
	team := startTeam(t)
	addSpamNumber(team.Owner, recipientNumber)
	answered := team.ReceiveFax(recipientNumber)

	logReply(team.Owner, answered, phoneReply)

	require.Equal(t, openapi.FaxCategoryRepliedPhone, team.GetFax(answered.ID).Category)
}
