//go:build tesseract

package fax_test

import (
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/config"
	"faxroom/server/internal/document/documenttest"
	"faxroom/server/internal/openapi"
)

func startRecognizingTeam(t *testing.T) testTeam {
	return startTeamWithOptions(t, apitest.Options{Configure: func(settings *config.Config) { settings.IsTextRecognitionOff = false }})
}

func (team testTeam) waitUntilRecognized(fax openapi.Fax, pageCount int) {
	team.t.Helper()
	for pageNumber := 1; pageNumber <= pageCount; pageNumber++ {
		apitest.WaitUntil(team.t, "the page is recognised", func() bool {
			return team.Server.CountRows(`page_texts WHERE fax_id = $1 AND page_number = $2`, fax.ID, pageNumber) == 1
		})
	}
}

func findInboundSample(t *testing.T, name string) documenttest.Sample {
	samples := documenttest.ListSamples(t, "inbound")
	return samples[slices.IndexFunc(samples, func(sample documenttest.Sample) bool { return strings.HasSuffix(sample.File, "/"+name) })]
}

func TestManifestWordsFindTheirFaxes(t *testing.T) {
	team := startRecognizingTeam(t)

	for _, name := range []string{"g4_standard.tif", "fax_g4.pdf", "three_pages.tif"} {
		fax, pages := team.receiveDocument(name), findInboundSample(t, name).Pages
		team.waitUntilRecognized(fax, len(pages))
		var allWords []string
		for _, page := range pages {
			allWords = append(allWords, page.Words...)
		}
		require.Contains(t, searchFaxIDs(team.Owner, strings.Join(allWords, " ")), fax.ID, name)
	}
}

func TestSearchResultOpensAtTheMatchingPage(t *testing.T) {
	team := startRecognizingTeam(t)
	team.waitUntilRecognized(team.receiveDocument("three_pages.tif"), 3)
	words := findInboundSample(t, "three_pages.tif").Pages[2].Words

	match := getFaxList(team.Owner, "query="+url.QueryEscape(strings.Join(words, " "))).Faxes[0].Match

	require.Equal(t, 3, *match.PageNumber)
	require.Contains(t, match.Excerpt, match.MatchedWords[0])
}

func TestUpsideDownPageIsTurnedUpright(t *testing.T) {
	team := startRecognizingTeam(t)
	fax := team.receiveDocument("g4_upside_down.tif")

	team.waitUntilRecognized(fax, 1)

	require.Equal(t, []openapi.PageRotation{{PageNumber: 1, Degrees: 180}}, team.GetFax(fax.ID).PageRotations)
}

func TestRecognitionLeavesAMemberRotation(t *testing.T) {
	team := startRecognizingTeam(t)
	// Old history is not fetched or recognised until it is opened.
	fax := team.Receive(simulator.InboundFax{
		Document: documenttest.ReadFile(t, "inbound/g4_upside_down.tif"), CompletedAt: time.Now().AddDate(0, -1, 0),
	})
	for _, degrees := range []int{90, 0} {
		team.Member.Put(buildFaxURL(fax, "/pages/1/rotation"), jsonObject{"degrees": degrees}).RequireSuccess()
	}

	team.Member.Get(buildFaxURL(fax, "/pages/1")).RequireSuccess()
	team.waitUntilRecognized(fax, 1)

	require.Equal(t, []openapi.PageRotation{{PageNumber: 1, Degrees: 0}}, team.GetFax(fax.ID).PageRotations)
}

func TestSentFaxIsFoundByTheWordsOnItsPages(t *testing.T) {
	team := startRecognizingTeam(t)
	sent := team.sendFax(apitest.Fields{"toNumber": recipientNumber, "coverText": "The radiology report is attached."})

	team.waitUntilRecognized(sent, 1)

	require.Equal(t, collectFaxIDs(sent), searchFaxIDs(team.Owner, "radiology"))
}
