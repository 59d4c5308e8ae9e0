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
	"faxroom/server/internal/openapi"
)

func receiveDocument(t *testing.T, team apitest.Team, name string) openapi.Fax {
	return team.Receive(simulator.InboundFax{Document: apitest.ReadDocument(t, "inbound/"+name), CallerID: harborNumber})
}

func decodePNGWidth(t *testing.T, response apitest.Response) int {
	t.Helper()
	config, err := png.DecodeConfig(bytes.NewReader(response.RequireSuccess().Body))
	require.NoError(t, err)
	return config.Width
}

func TestPageCountIsCorrectedFromTheDocument(t *testing.T) {
	team := startParallelTeam(t)
	fax := receiveDocument(t, team, "three_pages.tif")

	waitUntilDocumentsAreStored(t, team, fax)

	require.Equal(t, 3, team.GetFax(fax.ID).Pages)
	require.Equal(t, 1728, decodePNGWidth(t, team.Member.Get(buildFaxURL(fax, "/pages/3"))))
	team.Member.Get(buildFaxURL(fax, "/pages/4")).RequireError(http.StatusNotFound)
}

func TestThumbnailIsSmall(t *testing.T) {
	team := startParallelTeam(t)
	fax := team.ReceiveFax(harborNumber)

	require.Equal(t, 200, decodePNGWidth(t, team.Member.Get(buildFaxURL(fax, "/thumbnail"))))
}

func TestTruncatedPageIsFlaggedIncomplete(t *testing.T) {
	team := startParallelTeam(t)
	fax := receiveDocument(t, team, "truncated_last_strip.tif")
	waitUntilDocumentsAreStored(t, team, fax)

	lastPage := team.Member.Get(buildFaxURL(fax, fmt.Sprint("/pages/", team.GetFax(fax.ID).Pages)))

	require.Equal(t, "true", lastPage.RequireSuccess().Header.Get("X-Page-Incomplete"))
}

func TestUnreadableDocumentKeepsItsFax(t *testing.T) {
	team := startParallelTeam(t)
	fax := receiveDocument(t, team, "error_page.tif")

	refusal := team.Member.Get(buildFaxURL(fax, "/pages/1")).RequireError(http.StatusUnprocessableEntity)

	require.EqualValues(t, "unreadable_document", refusal.Code)
	require.Equal(t, collectFaxIDs(fax), collectFaxIDs(getFaxList(team.Member, "").Faxes...))
}

func TestPDFIsUsedWhenTheTIFFIsUnusable(t *testing.T) {
	t.Parallel()
	corrupt := func(context.Context, []byte, simulator.Format) ([]byte, error) { return []byte("II*\x00corrupt"), nil }
	team := apitest.StartWithOptions(t, apitest.Options{Provider: simulator.Options{Convert: corrupt}}).CreateTeam()
	fax := receiveDocument(t, team, "fax_g4.pdf")

	require.Greater(t, decodePNGWidth(t, team.Member.Get(buildFaxURL(fax, "/pages/1"))), 1000)
}

func TestOldHistoryIsFetchedOnFirstOpen(t *testing.T) {
	team := startParallelTeam(t)
	fax := team.Receive(simulator.InboundFax{
		Document: apitest.ReadDocument(t, "inbound/g4_fine.tif"), CompletedAt: time.Now().AddDate(0, 0, -8),
	})
	waitUntilPolled(t, team)
	state, err := team.Server.Provider.GetFaxState(fax.ProviderFaxID)
	require.NoError(t, err)
	require.False(t, state.IsDownloaded)

	team.SetFaults(simulator.Faults{Outage: true})
	team.Member.Get(buildFaxURL(fax, "/pages/1")).RequireError(http.StatusServiceUnavailable)
	team.SetFaults(simulator.Faults{})

	require.Equal(t, 1728, decodePNGWidth(t, team.Member.Get(buildFaxURL(fax, "/pages/1"))))
	waitUntilDocumentsAreStored(t, team, fax)
}

func TestStoredPagesAreReadableDuringAnOutage(t *testing.T) {
	team := startParallelTeam(t)
	fax := team.ReceiveFax(harborNumber)
	waitUntilDocumentsAreStored(t, team, fax)

	team.SetFaults(simulator.Faults{Outage: true})

	require.Equal(t, 1728, decodePNGWidth(t, team.Member.Get(buildFaxURL(fax, "/pages/1"))))
}

func TestRotationIsSharedAndReplacesTheLastOne(t *testing.T) {
	team := startParallelTeam(t)
	fax := team.ReceiveFax(harborNumber)

	for _, degrees := range []int{90, 180, 180} {
		team.Member.Put(buildFaxURL(fax, "/pages/1/rotation"), jsonObject{"degrees": degrees}).RequireSuccess()
	}

	require.Equal(t, []openapi.PageRotation{{PageNumber: 1, Degrees: 180}}, team.GetFax(fax.ID).PageRotations)
	require.Equal(t, []string{"page_rotated", "page_rotated", "received"}, listEventKinds(team.Owner, buildFaxURL(fax, "/timeline")))
}

func TestRotationRefusesAnUnknownPageOrAngle(t *testing.T) {
	team := startParallelTeam(t)
	fax := team.ReceiveFax(harborNumber)

	team.Member.Put(buildFaxURL(fax, "/pages/2/rotation"), jsonObject{"degrees": 90}).RequireError(http.StatusNotFound)
	team.Member.Put(buildFaxURL(fax, "/pages/1/rotation"), jsonObject{"degrees": 45}).RequireError(http.StatusUnprocessableEntity)
}

func TestDownloadsAreOffByDefault(t *testing.T) {
	team := startParallelTeam(t)
	fax := team.ReceiveFax(harborNumber)

	for _, path := range []string{buildFaxURL(fax, "/download"), "/activity/export", "/deleted-faxes/export"} {
		team.Owner.Get(path).RequireError(http.StatusForbidden)
	}
	require.Empty(t, listEventKinds(team.Owner, "/activity?group=downloads"))
}

func TestDownloadReturnsTheProviderBytesAndIsAudited(t *testing.T) {
	team := startParallelTeam(t)
	fax := team.ReceiveFax(harborNumber)
	enableDownloads(team, "tiff")

	response := team.Member.Get(buildFaxURL(fax, "/download")).RequireSuccess()

	require.Equal(t, apitest.ReadDocument(t, "inbound/g4_fine.tif"), response.Body)
	require.Regexp(t, `^attachment; filename="fax-[0-9-]+-14155550134\.tiff"$`, response.Header.Get("Content-Disposition"))
	require.Equal(t, []string{"downloaded", "received"}, listEventKinds(team.Owner, buildFaxURL(fax, "/timeline")))
}

func TestDownloadConvertsWhenTheProviderLacksTheFormat(t *testing.T) {
	team := startParallelTeam(t)
	fax := team.ReceiveFax(harborNumber)
	enableDownloads(team, "pdf")

	response := team.Member.Get(buildFaxURL(fax, "/download")).RequireSuccess()

	require.Equal(t, "application/pdf", http.DetectContentType(response.Body))
}
