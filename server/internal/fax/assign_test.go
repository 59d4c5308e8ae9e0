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

func TestOneOfTwoClaimsWinsAndTheLoserIsToldWho(t *testing.T) {
	team := startTeam(t)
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
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)

	assignFax(team.Owner, fax, &team.Owner.MemberID, nil).RequireSuccess()
	require.Zero(t, team.countNotifications("assigned"))
	for range 2 {
		assignFax(team.Owner, fax, &team.Member.MemberID, &team.Owner.MemberID).RequireSuccess()
	}

	require.Equal(t, 1, team.countNotifications("assigned"))
}

func TestUnassignmentIsAudited(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)
	assignFax(team.Member, fax, &team.Member.MemberID, nil).RequireSuccess()

	actual := apitest.Decode[openapi.Fax](assignFax(team.Owner, fax, nil, &team.Member.MemberID))

	require.Nil(t, actual.AssigneeID)
	require.Equal(t, []string{"unassigned", "assigned"}, listEventKinds(team.Owner, "/activity?group=team"))
}

func TestCannotAssignToAnotherWorkspaceMember(t *testing.T) {
	team := startTeam(t)
	outsider := team.Server.CreateTeam().Owner

	assignFax(team.Owner, team.ReceiveFax(harborNumber), &outsider.MemberID, nil).RequireError(http.StatusUnprocessableEntity)
}
