package fax_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/document"
	"faxroom/server/internal/openapi"
)

func TestSentFaxIsFoundByRecipientAndNumber(t *testing.T) {
	team := startTeam(t)
	team.ReceiveFax(recipientNumber)

	sent := team.sendFax(apitest.Fields{
		"toNumber": recipientNumber, "coverText": "Hello", "recipientName": "Lee Park", "recipientOrganisation": "Harbor Supply",
	})

	for _, query := range []string{"query=lee+harb", "query=555-0142&filter=sent"} {
		require.Equal(t, collectFaxIDs(sent), collectFaxIDs(getFaxList(team.Owner, query).Faxes...), query)
	}
	require.Len(t, searchFaxIDs(team.Owner, "555-0142"), 2)
}

func TestSentFiltersFollowTheStatus(t *testing.T) {
	team := startTeam(t)
	completed := team.waitForStatus(team.sendCover().ID, openapi.FaxStatusCompleted)
	failed := team.sendToBusyLine(coverFields)

	for filter, expected := range map[string][]openapi.Fax{
		"sent": {failed, completed}, "sent_completed": {completed}, "sent_failed": {failed}, "sent_in_progress": {}, "all": {},
	} {
		require.Equal(t, collectFaxIDs(expected...), collectFaxIDs(getFaxList(team.Owner, "filter="+filter).Faxes...), filter)
	}
}

func TestSentFaxDownloadsAsTIFF(t *testing.T) {
	team := startTeam(t)
	team.enableDownloads("tiff")

	content := team.Member.Get(buildFaxURL(team.sendCover(), "/download")).RequireSuccess().Body

	info, err := team.Server.App.Faxes.Documents.Inspect(t.Context(), content)
	require.NoError(t, err)
	require.Equal(t, document.Info{Format: document.FormatTIFF, PageCount: 1}, info)
}

func TestSentFaxIsDeletedOnlyOnceItHasFinished(t *testing.T) {
	team, finishTransmissions := startSlowTeam(t, nil)
	sent := team.waitForStatus(team.sendCover().ID, openapi.FaxStatusTransmitting)

	team.Owner.Delete(buildFaxURL(sent, "")).RequireError(http.StatusConflict)
	finishTransmissions()
	completed := team.waitForStatus(sent.ID, openapi.FaxStatusCompleted)
	team.Owner.Delete(buildFaxURL(sent, "")).RequireSuccess()

	team.waitUntilDeletedAtProvider(completed)
}

func TestSentFaxHasNoManualCategory(t *testing.T) {
	team := startTeam(t)

	team.Owner.Patch(buildFaxURL(team.sendCover(), ""), jsonObject{"category": "Spam"}).RequireError(http.StatusUnprocessableEntity)
}
