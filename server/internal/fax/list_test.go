package fax_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

func TestEachFilterListsAndCountsItsFaxes(t *testing.T) {
	team := startTeam(t)
	unread := team.ReceiveFax(harborNumber)
	viewed := patchFax(team.Owner, team.ReceiveFax(harborNumber), jsonObject{"status": "Viewed"})
	archived := patchFax(team.Owner, team.ReceiveFax(clinicNumber), jsonObject{"archived": true})
	spam := patchFax(team.Owner, team.ReceiveFax(clinicNumber), jsonObject{"category": "Spam"})
	for _, fax := range []openapi.Fax{viewed, archived} {
		assignFax(team.Member, fax, &team.Member.MemberID, nil).RequireSuccess()
	}

	for query, expected := range map[string][]openapi.Fax{
		"": {viewed, unread}, "filter=&query=&cursor=": {viewed, unread},
		"filter=new": {unread}, "filter=awaiting_reply": {viewed, unread}, "filter=mine": {viewed},
		"filter=archived": {archived}, "filter=spam": {spam}, "filter=hidden": {spam}, "filter=sent": {},
		"remoteNumber=" + url.QueryEscape(clinicNumber): {spam, archived},
	} {
		require.Equal(t, collectFaxIDs(expected...), collectFaxIDs(getFaxList(team.Member, query).Faxes...), "query %q", query)
	}
	require.Equal(t, openapi.FaxCounts{New: 1, AwaitingReply: 2, Mine: 1, Spam: 1, Archived: 1, Hidden: 1},
		apitest.Decode[openapi.FaxCounts](team.Member.Get("/fax-counts")))
}

func TestCountsStopAtOneHundred(t *testing.T) {
	team := startTeam(t)
	team.insertFaxes(130)

	require.Equal(t, 100, apitest.Decode[openapi.FaxCounts](team.Owner.Get("/fax-counts")).New)
}

func TestPagesCoverFaxesWithEqualTimesOnce(t *testing.T) {
	team := startTeam(t)
	team.insertFaxes(100)

	first := getFaxList(team.Owner, "")
	second := getFaxList(team.Owner, "cursor="+url.QueryEscape(*first.NextCursor))

	require.Len(t, first.Faxes, 50)
	require.Len(t, second.Faxes, 50)
	require.Nil(t, second.NextCursor)
	for _, fax := range second.Faxes {
		require.NotContains(t, collectFaxIDs(first.Faxes...), fax.ID)
	}
}

func TestListRefusesAnInvalidCursorOrFilter(t *testing.T) {
	team := startTeam(t)

	require.Equal(t, "cursor", *team.Owner.Get("/faxes?cursor=nonsense").RequireError(http.StatusUnprocessableEntity).Field)
	require.Equal(t, "filter", *team.Owner.Get("/faxes?filter=nonsense").RequireError(http.StatusUnprocessableEntity).Field)
}

func TestAnotherWorkspaceCannotReachAFax(t *testing.T) {
	team := startTeam(t)
	other := team.createOtherTeam()
	other.enableDownloads("pdf")
	fax := team.ReceiveFax(harborNumber)
	team.Owner.Get(buildFaxURL(fax, "/pages/1")).RequireSuccess()
	body := jsonObject{"archived": true, "degrees": 90, "text": "Note", "assigneeId": other.Owner.MemberID}

	for _, route := range []string{
		"GET ", "PATCH ", "DELETE ", "GET /pages/1", "PUT /pages/1/rotation", "GET /thumbnail", "GET /download", "GET /timeline",
		"POST /notes", "PUT /assignee", "PUT /reply-presence", "DELETE /reply-presence",
	} {
		method, suffix, _ := strings.Cut(route, " ")
		require.Equal(t, http.StatusNotFound, other.Owner.Do(method, buildFaxURL(fax, suffix), body).Status, route)
	}
	for _, query := range []string{"", "since=0", "query=0134", "remoteNumber=" + url.QueryEscape(harborNumber)} {
		require.Empty(t, getFaxList(other.Owner, query).Faxes, query)
	}
	require.Empty(t, listEventKinds(other.Owner, "/activity"))
}
