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

func startRecognizingTeam(t *testing.T) apitest.Team {
	t.Parallel()
	return apitest.StartWithOptions(t, apitest.Options{Configure: func(settings *config.Config) { settings.IsTextRecognitionOff = false }}).CreateTeam()
}

func waitUntilRecognized(t *testing.T, team apitest.Team, fax openapi.Fax, pageCount int) {
	t.Helper()
	for pageNumber := 1; pageNumber <= pageCount; pageNumber++ {
		apitest.WaitUntil(t, "the page is recognised", func() bool {
			return queryCount(t, team, `SELECT count(*) FROM page_texts WHERE fax_id = $1 AND page_number = $2`, fax.ID, pageNumber) == 1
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
		fax, pages := receiveDocument(t, team, name), findInboundSample(t, name).Pages
		waitUntilRecognized(t, team, fax, len(pages))
		var allWords []string
		for _, page := range pages {
			allWords = append(allWords, page.Words...)
		}
		require.Contains(t, searchFaxIDs(team.Owner, strings.Join(allWords, " ")), fax.ID, name)
	}
}

func TestSearchResultOpensAtTheMatchingPage(t *testing.T) {
	team := startRecognizingTeam(t)
	waitUntilRecognized(t, team, receiveDocument(t, team, "three_pages.tif"), 3)
	words := findInboundSample(t, "three_pages.tif").Pages[2].Words

	match := getFaxList(team.Owner, "query="+url.QueryEscape(strings.Join(words, " "))).Faxes[0].Match

	require.Equal(t, 3, *match.PageNumber)
	require.Contains(t, match.Excerpt, match.MatchedWords[0])
}

func TestUpsideDownPageIsTurnedUpright(t *testing.T) {
	team := startRecognizingTeam(t)
	fax := receiveDocument(t, team, "g4_upside_down.tif")

	waitUntilRecognized(t, team, fax, 1)

	require.Equal(t, []openapi.PageRotation{{PageNumber: 1, Degrees: 180}}, team.GetFax(fax.ID).PageRotations)
}

func TestRecognitionLeavesAMemberRotation(t *testing.T) {
	team := startRecognizingTeam(t)
	// Old history is not fetched or recognised until it is opened.
	fax := team.Receive(simulator.InboundFax{
		Document: apitest.ReadDocument(t, "inbound/g4_upside_down.tif"), CompletedAt: time.Now().AddDate(0, -1, 0),
	})
	for _, degrees := range []int{90, 0} {
		team.Member.Put(buildFaxURL(fax, "/pages/1/rotation"), jsonObject{"degrees": degrees}).RequireSuccess()
	}

	team.Member.Get(buildFaxURL(fax, "/pages/1")).RequireSuccess()
	waitUntilRecognized(t, team, fax, 1)

	require.Equal(t, []openapi.PageRotation{{PageNumber: 1, Degrees: 0}}, team.GetFax(fax.ID).PageRotations)
}

func TestSentFaxIsFoundByTheWordsOnItsPages(t *testing.T) {
	team := sendingTeam{startRecognizingTeam(t), t}
	sent := team.send(apitest.Fields{"toNumber": recipientNumber, "coverText": "The radiology report is attached."})

	waitUntilRecognized(t, team.Team, sent, 1)

	require.Equal(t, collectFaxIDs(sent), searchFaxIDs(team.Owner, "radiology"))
}
