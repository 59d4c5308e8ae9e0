package fax_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"faxroom/server/internal/document/documenttest"
)

func TestDownloadsAreOffByDefault(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)

	for _, path := range []string{buildFaxURL(fax, "/download"), "/activity/export", "/deleted-faxes/export"} {
		team.Owner.Get(path).RequireError(http.StatusForbidden)
	}
	require.Empty(t, listEventKinds(team.Owner, "/activity?group=downloads"))
}

func TestDownloadReturnsTheProviderBytesAndIsAudited(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)
	team.enableDownloads("tiff")

	response := team.Member.Get(buildFaxURL(fax, "/download")).RequireSuccess()

	require.Equal(t, documenttest.ReadFile(t, "inbound/g4_fine.tif"), response.Body)
	require.Regexp(t, `^attachment; filename="fax-[0-9-]+-14155550134\.tiff"$`, response.Header.Get("Content-Disposition"))
	require.Equal(t, []string{"downloaded", "received"}, listEventKinds(team.Owner, buildFaxURL(fax, "/timeline")))
}

func TestDownloadConvertsWhenTheProviderLacksTheFormat(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)
	team.enableDownloads("pdf")

	response := team.Member.Get(buildFaxURL(fax, "/download")).RequireSuccess()

	require.Equal(t, "application/pdf", http.DetectContentType(response.Body))
}
