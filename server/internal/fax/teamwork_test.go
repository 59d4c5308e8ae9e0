package fax_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

func assignFax(client apitest.Client, fax openapi.Fax, assigneeID, expectedAssigneeID *uuid.UUID) apitest.Response {
	return client.Put(buildFaxURL(fax, "/assignee"), openapi.AssigneeUpdate{AssigneeID: assigneeID, ExpectedAssigneeID: expectedAssigneeID})
}

func createNote(client apitest.Client, fax openapi.Fax, text string) openapi.Note {
	return apitest.Decode[openapi.Note](client.Post(buildFaxURL(fax, "/notes"), jsonObject{"text": text}))
}

func TestOneOfTwoClaimsWinsAndTheLoserIsToldWho(t *testing.T) {
	team := startParallelTeam(t)
	fax := team.ReceiveFax(harborNumber)
	responses := map[uuid.UUID]chan apitest.Response{}

	for _, client := range []apitest.Client{team.Owner, team.Member} {
		response := make(chan apitest.Response, 1)
		responses[client.MemberID] = response
		go func() { response <- assignFax(client, fax, &client.MemberID, nil) }()
	}

	winner, winnerResponse, loserResponse := team.Owner, <-responses[team.Owner.MemberID], <-responses[team.Member.MemberID]
	if *team.GetFax(fax.ID).AssigneeID != winner.MemberID {
		winner, winnerResponse, loserResponse = team.Member, loserResponse, winnerResponse
	}
	winnerResponse.RequireSuccess()
	require.Equal(t, winner.DisplayName+" already has this fax.", loserResponse.RequireError(http.StatusConflict).Message)
}

func TestAssigneeIsNotifiedUnlessTheyAssignedThemselves(t *testing.T) {
	team := startParallelTeam(t)
	fax := team.ReceiveFax(harborNumber)

	assignFax(team.Owner, fax, &team.Owner.MemberID, nil).RequireSuccess()
	require.Zero(t, countNotifications(t, team, "assigned"))
	for range 2 {
		assignFax(team.Owner, fax, &team.Member.MemberID, &team.Owner.MemberID).RequireSuccess()
	}

	require.Equal(t, 1, countNotifications(t, team, "assigned"))
}

func TestUnassignmentIsAudited(t *testing.T) {
	team := startParallelTeam(t)
	fax := team.ReceiveFax(harborNumber)
	assignFax(team.Member, fax, &team.Member.MemberID, nil).RequireSuccess()

	actual := apitest.Decode[openapi.Fax](assignFax(team.Owner, fax, nil, &team.Member.MemberID))

	require.Nil(t, actual.AssigneeID)
	require.Equal(t, []string{"unassigned", "assigned"}, listEventKinds(team.Owner, "/activity?group=team"))
}

func TestCannotAssignToAnotherWorkspaceMember(t *testing.T) {
	team := startParallelTeam(t)
	outsider := team.Server.CreateTeam().Owner

	assignFax(team.Owner, team.ReceiveFax(harborNumber), &outsider.MemberID, nil).RequireError(http.StatusUnprocessableEntity)
}

func TestNoteIsReadableOnlyOnTheTimeline(t *testing.T) {
	team := startParallelTeam(t)
	fax := team.ReceiveFax(harborNumber)

	createNote(team.Member, fax, " Call Thackeray ")

	timeline := apitest.Decode[openapi.AuditEventList](team.Owner.Get(buildFaxURL(fax, "/timeline")))
	require.Equal(t, "Call Thackeray", *timeline.Events[0].NoteText)
	require.NotContains(t, string(team.Owner.Get("/activity").RequireSuccess().Body), "Thackeray")
	require.Zero(t, queryCount(t, team, `SELECT count(*) FROM notes WHERE position('Thackeray' IN text_cipher) > 0`))
}

func TestRepeatedNoteIsStoredOnce(t *testing.T) {
	team := startParallelTeam(t)
	fax := team.ReceiveFax(harborNumber)
	client := team.Member.WithKey(uuid.New())

	require.Equal(t, createNote(client, fax, "Urgent"), createNote(client, fax, "Urgent"))
	require.Equal(t, []string{"noted", "received"}, listEventKinds(team.Owner, buildFaxURL(fax, "/timeline")))
}

func TestReplyPresenceIsSyncedUntilItEnds(t *testing.T) {
	team := startParallelTeam(t)
	fax := team.ReceiveFax(harborNumber)
	cursor := getFaxList(team.Owner, "").SyncCursor

	team.Member.Put(buildFaxURL(fax, "/reply-presence"), nil).RequireSuccess()
	started := getFaxList(team.Owner, "since="+cursor)
	team.Member.Delete(buildFaxURL(fax, "/reply-presence")).RequireSuccess()

	require.Equal(t, team.Member.MemberID, started.Faxes[0].ReplyPresences[0].MemberID)
	require.Empty(t, getFaxList(team.Owner, "since="+started.SyncCursor).Faxes[0].ReplyPresences)
}

func TestReplyPresenceExpires(t *testing.T) {
	team := startParallelTeam(t)
	fax := team.ReceiveFax(harborNumber)
	team.Member.Put(buildFaxURL(fax, "/reply-presence"), nil).RequireSuccess()

	team.Server.ExecSQL(`UPDATE reply_presences SET expires_at = expires_at - interval '45 seconds'`)

	require.Empty(t, team.GetFax(fax.ID).ReplyPresences)
}

func TestNamedSenderIsSharedUntilItIsRemoved(t *testing.T) {
	team := startParallelTeam(t)
	listSenders := func() []openapi.Sender { return apitest.Decode[openapi.SenderList](team.Owner.Get("/senders")).Senders }

	for _, name := range []string{"Lee", "Lee Park", "Lee Park"} {
		team.Member.Put("/senders/"+harborNumber, jsonObject{"name": name, "organisation": "", "voiceNumber": "212 555 0147"}).RequireSuccess()
	}
	require.Equal(t, []openapi.Sender{{Number: harborNumber, Name: "Lee Park", VoiceNumber: new(clinicNumber)}}, listSenders())
	team.Member.Delete("/senders/" + harborNumber).RequireSuccess()

	require.Empty(t, listSenders())
	require.Equal(t, []string{"sender_removed", "sender_named", "sender_named"}, listEventKinds(team.Owner, "/activity"))
}

func TestNamedSenderNeedsANameAndValidNumbers(t *testing.T) {
	team := startParallelTeam(t)

	for expectedField, update := range map[string]jsonObject{
		"name": {"name": " "}, "voiceNumber": {"name": "Lee", "voiceNumber": "12"}, "replyFaxNumber": {"name": "Lee", "replyFaxNumber": "fax"},
	} {
		require.Equal(t, expectedField, *team.Owner.Put("/senders/"+harborNumber, update).RequireError(http.StatusUnprocessableEntity).Field)
	}
}
