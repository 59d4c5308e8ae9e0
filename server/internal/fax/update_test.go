package fax_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"faxroom/server/internal/openapi"
)

func TestViewedRecordsTheFirstViewerOnly(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)

	expected := patchFax(team.Member, fax, jsonObject{"status": "Viewed"})
	actual := patchFax(team.Owner, fax, jsonObject{"status": "Viewed"})

	require.Equal(t, team.Member.MemberID, *actual.ViewedBy)
	require.Equal(t, expected, actual)
	require.Equal(t, []string{"viewed", "received"}, listEventKinds(team.Owner, buildFaxURL(fax, "/timeline")))
}

func TestMarkAsNewClearsTheViewer(t *testing.T) {
	team := startTeam(t)
	fax := patchFax(team.Member, team.ReceiveFax(harborNumber), jsonObject{"status": "Viewed"})

	actual := patchFax(team.Owner, fax, jsonObject{"status": "New"})

	require.Equal(t, openapi.FaxStatusNew, actual.Status)
	require.Nil(t, actual.ViewedBy)
}

func TestStaleStatusCannotUndoAReply(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)
	logReply(team.Owner, fax, phoneReply)

	for _, status := range []string{"Viewed", "New"} {
		require.Equal(t, openapi.FaxStatusReplied, patchFax(team.Member, fax, jsonObject{"status": status}).Status)
	}
}

func TestStatusCannotBeSetToReplied(t *testing.T) {
	team := startTeam(t)

	response := team.Owner.Patch(buildFaxURL(team.ReceiveFax(harborNumber), ""), jsonObject{"status": "Replied"})

	require.Equal(t, "status", *response.RequireError(http.StatusUnprocessableEntity).Field)
}

func TestEachChangedFlagIsAnEvent(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)

	patchFax(team.Owner, fax, jsonObject{"archived": true, "hidden": true})
	patchFax(team.Owner, fax, jsonObject{"archived": true, "hidden": false})
	patchFax(team.Owner, fax, jsonObject{"archived": false})

	require.Equal(t, []string{"unarchived", "shown", "hidden", "archived", "received"}, listEventKinds(team.Owner, buildFaxURL(fax, "/timeline")))
}

func TestManualCategoryOutlastsAReplyUntilItIsCleared(t *testing.T) {
	team := startTeam(t)
	fax := patchFax(team.Owner, team.ReceiveFax(harborNumber), jsonObject{"category": "NoAction"})

	logReply(team.Owner, fax, phoneReply)

	require.Equal(t, openapi.FaxCategoryNoAction, team.GetFax(fax.ID).Category)
	require.Equal(t, openapi.FaxCategoryRepliedPhone, patchFax(team.Owner, fax, jsonObject{"categoryManual": false}).Category)
}
