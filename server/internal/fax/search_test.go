package fax_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/propertytest"
)

func TestSearchFindsANumberInAnySpelling(t *testing.T) {
	team := startTeam(t)
	clinic, london := team.ReceiveFax(clinicNumber), team.ReceiveFax("+442079460123")
	team.ReceiveFax("+13125550148")

	for _, query := range []string{"+12125550147", "1 (212) 555-0147", "212.555.0147", "555 0147", "0147", "212"} {
		require.Equal(t, collectFaxIDs(clinic), searchFaxIDs(team.Owner, query), query)
	}
	for _, query := range []string{"020 7946 0123", "+44 (0)20 7946", "0044 20 7946 0123", "011 44 20 7946 0123"} {
		require.Equal(t, collectFaxIDs(london), searchFaxIDs(team.Owner, query), query)
	}
	require.Empty(t, searchFaxIDs(team.Owner, "312 555 0147"))
}

func TestSearchCombinesStationSenderNumberAndNotes(t *testing.T) {
	team := startTeam(t)
	fax := team.Receive(simulator.InboundFax{CallerID: harborNumber, StationID: "PIER NINE"})
	team.ReceiveFax(clinicNumber)
	team.Owner.Put("/senders/"+harborNumber, jsonObject{"name": "Zoë Müller", "organisation": "Harbor Supply"}).RequireSuccess()
	createNote(team.Owner, fax, "Résumé attached")
	createNote(team.Owner, fax, "Straße closed")

	for _, query := range []string{"pier", "zoe MULL", "harb", "RESUM", "strasse résumé", "nine supply attached 555-0134"} {
		require.Equal(t, collectFaxIDs(fax), searchFaxIDs(team.Owner, query), query)
	}
	require.Empty(t, searchFaxIDs(team.Owner, "pier absent"))
}

func TestSearchAlsoMatchesTheNumbersOfDeviceContacts(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)
	team.ReceiveFax(clinicNumber)

	actual := getFaxList(team.Owner, "query=dana&numbers=%27junk&numbers="+url.QueryEscape(harborNumber)).Faxes

	require.Equal(t, collectFaxIDs(fax), collectFaxIDs(actual...))
}

func TestSearchShowsTheMatchingWordsOfANote(t *testing.T) {
	team := startTeam(t)
	createNote(team.Owner, team.ReceiveFax(harborNumber), "Please call Dr Thackeray today.")

	actual := getFaxList(team.Owner, "query=thack").Faxes[0].Match

	require.Equal(t, &openapi.SearchMatch{Excerpt: "Please call Dr Thackeray today.", MatchedWords: []string{"Thackeray"}}, actual)
}

func TestSearchIncludesArchivedFaxesUnlessAFilterExcludesThem(t *testing.T) {
	team := startTeam(t)
	patchFax(team.Owner, team.ReceiveFax(harborNumber), jsonObject{"archived": true})

	for filter, expectedCount := range map[string]int{"all": 1, "archived": 1, "new": 0, "mine": 0, "sent": 0} {
		require.Len(t, getFaxList(team.Owner, "query=0134&filter="+filter).Faxes, expectedCount, filter)
	}
}

func TestSearchIsPaged(t *testing.T) {
	team := startTeam(t)
	team.deliverFaxes(70, time.Now().AddDate(0, -1, 0), time.Minute)
	team.waitUntilFaxCount(70)

	first := getFaxList(team.Owner, "query=0134")
	second := getFaxList(team.Owner, "query=0134&cursor="+url.QueryEscape(*first.NextCursor))

	require.Len(t, first.Faxes, 50)
	require.Len(t, second.Faxes, 20)
	require.True(t, second.Faxes[0].ReceivedAt.Before(first.Faxes[49].ReceivedAt))
}

func TestSearchTreatsOperatorsAsText(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)
	createNote(team.Owner, fax, "O'Brien & sons")

	for _, query := range []string{`"o'brien"`, `!sons`, `brien <-> (sons:*`, `sons\`, "sons\x00\xff"} {
		require.Equal(t, collectFaxIDs(fax), searchFaxIDs(team.Owner, query), query)
	}
	for _, query := range []string{`'`, `&|!`, `%`, `:*`, `(0)`} {
		require.Empty(t, searchFaxIDs(team.Owner, query), query)
	}
}

func TestAnyNoteIsFoundByItsOwnText(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)
	texts := rapid.StringN(1, 60, -1)

	propertytest.Check(t, 100, func(t *rapid.T) {
		text := "a " + texts.Draw(t, "text")
		createNote(team.Owner, fax, text)
		require.Equal(t, collectFaxIDs(fax), searchFaxIDs(team.Owner, text))
	})
}
