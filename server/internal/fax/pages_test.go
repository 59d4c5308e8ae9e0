package fax_test

import (
	"bytes"
	"context"
	"fmt"
	"image/png"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/document/documenttest"
	"faxroom/server/internal/openapi"
)

func (team testTeam) receiveDocument(name string) openapi.Fax {
	return team.Receive(simulator.InboundFax{Document: documenttest.ReadFile(team.t, "inbound/"+name), CallerID: harborNumber})
}

func decodePNGWidth(t *testing.T, response apitest.Response) int {
	t.Helper()
	config, err := png.DecodeConfig(bytes.NewReader(response.RequireSuccess().Body))
	require.NoError(t, err)
	return config.Width
}

func TestPageCountIsCorrectedFromTheDocument(t *testing.T) {
	team := startTeam(t)
	fax := team.receiveDocument("three_pages.tif")

	team.waitUntilDocumentsAreStored(fax)

	require.Equal(t, 3, team.GetFax(fax.ID).Pages)
	require.Equal(t, 1728, decodePNGWidth(t, team.Member.Get(buildFaxURL(fax, "/pages/3"))))
	team.Member.Get(buildFaxURL(fax, "/pages/4")).RequireError(http.StatusNotFound)
}

func TestThumbnailIsSmall(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)

	require.Equal(t, 200, decodePNGWidth(t, team.Member.Get(buildFaxURL(fax, "/thumbnail"))))
}

func TestTruncatedPageIsFlaggedIncomplete(t *testing.T) {
	team := startTeam(t)
	fax := team.receiveDocument("truncated_last_strip.tif")
	team.waitUntilDocumentsAreStored(fax)

	lastPage := team.Member.Get(buildFaxURL(fax, fmt.Sprint("/pages/", team.GetFax(fax.ID).Pages)))

	require.Equal(t, "true", lastPage.RequireSuccess().Header.Get("X-Page-Incomplete"))
}

func TestUnreadableDocumentKeepsItsFax(t *testing.T) {
	team := startTeam(t)
	fax := team.receiveDocument("error_page.tif")

	refusal := team.Member.Get(buildFaxURL(fax, "/pages/1")).RequireError(http.StatusUnprocessableEntity)

	require.EqualValues(t, "unreadable_document", refusal.Code)
	require.Equal(t, collectFaxIDs(fax), collectFaxIDs(getFaxList(team.Member, "").Faxes...))
}

func TestPDFIsUsedWhenTheTIFFIsUnusable(t *testing.T) {
	corrupt := func(context.Context, []byte, simulator.Format) ([]byte, error) { return []byte("II*\x00corrupt"), nil }
	team := startTeamWithOptions(t, apitest.Options{Provider: simulator.Options{Convert: corrupt}})
	fax := team.receiveDocument("fax_g4.pdf")

	require.Greater(t, decodePNGWidth(t, team.Member.Get(buildFaxURL(fax, "/pages/1"))), 1000)
}

func TestOldHistoryIsFetchedOnFirstOpen(t *testing.T) {
	team := startTeam(t)
	fax := team.Receive(simulator.InboundFax{
		Document: documenttest.ReadFile(t, "inbound/g4_fine.tif"), CompletedAt: time.Now().AddDate(0, 0, -8),
	})
	team.waitUntilPolled()
	state, err := team.Server.Provider.GetFaxState(fax.ProviderFaxID)
	require.NoError(t, err)
	require.False(t, state.IsDownloaded)

	team.SetFaults(simulator.Faults{Outage: true})
	team.Member.Get(buildFaxURL(fax, "/pages/1")).RequireError(http.StatusServiceUnavailable)
	team.SetFaults(simulator.Faults{})

	require.Equal(t, 1728, decodePNGWidth(t, team.Member.Get(buildFaxURL(fax, "/pages/1"))))
	team.waitUntilDocumentsAreStored(fax)
}

func TestStoredPagesAreReadableDuringAnOutage(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)
	team.waitUntilDocumentsAreStored(fax)

	team.SetFaults(simulator.Faults{Outage: true})

	require.Equal(t, 1728, decodePNGWidth(t, team.Member.Get(buildFaxURL(fax, "/pages/1"))))
}

func TestRotationIsSharedAndReplacesTheLastOne(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)

	for _, degrees := range []int{90, 180, 180} {
		team.Member.Put(buildFaxURL(fax, "/pages/1/rotation"), jsonObject{"degrees": degrees}).RequireSuccess()
	}

	require.Equal(t, []openapi.PageRotation{{PageNumber: 1, Degrees: 180}}, team.GetFax(fax.ID).PageRotations)
	require.Equal(t, []string{"page_rotated", "page_rotated", "received"}, listEventKinds(team.Owner, buildFaxURL(fax, "/timeline")))
}

func TestRotationRefusesAnUnknownPageOrAngle(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)

	team.Member.Put(buildFaxURL(fax, "/pages/2/rotation"), jsonObject{"degrees": 90}).RequireError(http.StatusNotFound)
	team.Member.Put(buildFaxURL(fax, "/pages/1/rotation"), jsonObject{"degrees": 45}).RequireError(http.StatusUnprocessableEntity)
}

func TestPageThatWasCutFromTheFileShowsAsMissing(t *testing.T) {
	team := startTeam(t)
	fax := team.Receive(simulator.InboundFax{Document: documenttest.ReadFile(t, "inbound/truncated_last_ifd.tif"), PageCount: 3})
	team.waitUntilDocumentsAreStored(fax)

	actual := team.Member.Get(buildFaxURL(fax, "/pages/3")).RequireError(http.StatusUnprocessableEntity)

	require.Equal(t, 3, team.GetFax(fax.ID).Pages)
	require.Contains(t, actual.Message, "Page 3 of this fax didn't arrive")
}
