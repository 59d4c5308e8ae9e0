package fax_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

func addSpamNumber(client apitest.Client, number string) openapi.SpamNumber {
	return apitest.Decode[openapi.SpamNumber](client.Post("/spam-numbers", jsonObject{"number": number}))
}

func (team testTeam) addExclusion(entry jsonObject) openapi.ExclusionEntry {
	return apitest.Decode[openapi.ExclusionEntry](team.Owner.Post("/exclusions", entry))
}

func TestMarkSpamHidesAndNotSpamShows(t *testing.T) {
	team := startTeam(t)

	marked := patchFax(team.Member, team.ReceiveFax(harborNumber), jsonObject{"category": "Spam"})
	unmarked := patchFax(team.Member, marked, jsonObject{"categoryManual": false})

	require.True(t, marked.Hidden && marked.CategoryManual)
	require.False(t, unmarked.Hidden || unmarked.CategoryManual)
	require.Equal(t, openapi.FaxCategoryNoAction, unmarked.Category)
	require.Equal(t, []string{"unmarked_spam", "marked_spam"}, listEventKinds(team.Owner, "/activity?group=spam"))
}

func TestFaxFromASpamNumberArrivesHiddenAndSilent(t *testing.T) {
	team := startTeam(t)
	addSpamNumber(team.Owner, "(415) 555-0134")

	fax := team.ReceiveFax(harborNumber)

	require.Equal(t, openapi.FaxCategorySpam, fax.Category)
	require.True(t, fax.Hidden)
	require.False(t, fax.CategoryManual)
	require.Zero(t, team.countNotifications("received"))
}

func TestAddingASpamNumberAgainReturnsTheSameEntry(t *testing.T) {
	team := startTeam(t)

	require.Equal(t, addSpamNumber(team.Owner, harborNumber), addSpamNumber(team.Owner, "415 555 0134"))
	require.Equal(t, []string{"spam_number_added"}, listEventKinds(team.Owner, "/activity"))
}

func TestSpamListRefusesAWithheldOrInvalidNumber(t *testing.T) {
	team := startTeam(t)

	for _, number := range []string{"+266696687", "anonymous", "123"} {
		refusal := team.Owner.Post("/spam-numbers", jsonObject{"number": number}).RequireError(http.StatusUnprocessableEntity)
		require.Equal(t, "number", *refusal.Field, number)
	}
}

func TestMemberAddsOnlyASenderAndRemovesOnlyTheirOwnEntry(t *testing.T) {
	team := startTeam(t)
	team.ReceiveFax(harborNumber)
	team.Member.Post("/spam-numbers", jsonObject{"number": clinicNumber}).RequireError(http.StatusForbidden)
	ownerEntry, memberEntry := addSpamNumber(team.Owner, clinicNumber), addSpamNumber(team.Member, harborNumber)

	team.Member.Delete("/spam-numbers/" + ownerEntry.ID.String()).RequireError(http.StatusForbidden)
	team.Member.Delete("/spam-numbers/" + memberEntry.ID.String()).RequireSuccess()

	require.Equal(t, []openapi.SpamNumber{ownerEntry}, apitest.Decode[openapi.SpamNumberList](team.Member.Get("/spam-numbers")).SpamNumbers)
}

func TestProtectedSenderIsNeverSpam(t *testing.T) {
	for name, exclusion := range map[string]jsonObject{
		"number":                    {"number": "415-555-0134"},
		"organisation number":       {"organisation": "Pier Nine", "organisationNumbers": []string{"x12", harborNumber}},
		"named sender organisation": {"organisation": " HARBOR  supply"},
	} {
		t.Run(name, func(t *testing.T) {
			team := startTeam(t)
			addSpamNumber(team.Owner, harborNumber)
			team.Member.Put("/senders/"+harborNumber, jsonObject{"name": "", "organisation": "Harbor Supply"}).RequireSuccess()
			team.addExclusion(exclusion)

			fax := team.ReceiveFax(harborNumber)

			require.Equal(t, openapi.FaxCategoryNoAction, fax.Category)
			for _, response := range []apitest.Response{
				team.Member.Patch(buildFaxURL(fax, ""), jsonObject{"category": "Spam"}),
				team.Owner.Post("/spam-numbers", jsonObject{"number": harborNumber}),
			} {
				require.Equal(t, "Protected number", response.RequireError(http.StatusUnprocessableEntity).Message)
			}
		})
	}
}

func TestContactOrganisationIsCheckedAgainstTheExclusionList(t *testing.T) {
	team := startTeam(t)
	entry := team.addExclusion(jsonObject{"organisation": "Harbor Supply"})
	fax := team.ReceiveFax(harborNumber)
	update := jsonObject{"category": "Spam", "organisation": "harbor supply "}

	team.Member.Patch(buildFaxURL(fax, ""), update).RequireError(http.StatusUnprocessableEntity)
	team.Owner.Delete("/exclusions/" + entry.ID.String()).RequireSuccess()

	require.Equal(t, openapi.FaxCategorySpam, patchFax(team.Member, fax, update).Category)
}

func TestProtectingAnOrganisationAgainAddsItsNumbers(t *testing.T) {
	team := startTeam(t)
	team.addExclusion(jsonObject{"organisation": "Harbor", "organisationNumbers": []string{harborNumber}})

	team.addExclusion(jsonObject{"organisation": "HARBOR", "organisationNumbers": []string{clinicNumber}})

	entries := apitest.Decode[openapi.ExclusionList](team.Member.Get("/exclusions")).Entries
	require.Len(t, entries, 1)
	require.Equal(t, []string{clinicNumber, harborNumber}, entries[0].OrganisationNumbers)
}

func TestOnlyTheOwnerEditsTheExclusionList(t *testing.T) {
	team := startTeam(t)
	entry := team.addExclusion(jsonObject{"number": harborNumber})

	team.Member.Post("/exclusions", jsonObject{"number": clinicNumber}).RequireError(http.StatusForbidden)
	team.Member.Delete("/exclusions/" + entry.ID.String()).RequireError(http.StatusForbidden)
}

func TestExclusionNeedsEitherANumberOrAnOrganisation(t *testing.T) {
	team := startTeam(t)

	for _, entry := range []jsonObject{{}, {"number": harborNumber, "organisation": "Harbor"}} {
		team.Owner.Post("/exclusions", entry).RequireError(http.StatusUnprocessableEntity)
	}
}

func TestAnotherWorkspaceCannotRemoveAListEntry(t *testing.T) {
	team := startTeam(t)
	other := team.createOtherTeam()

	other.Owner.Delete("/spam-numbers/" + addSpamNumber(team.Owner, clinicNumber).ID.String()).RequireError(http.StatusNotFound)
	other.Owner.Delete("/exclusions/" + team.addExclusion(jsonObject{"number": harborNumber}).ID.String()).RequireError(http.StatusNotFound)
}

func TestRestorationMovesOnlyTheGivenNumbersOutOfSpam(t *testing.T) {
	team := startTeam(t)
	team.insertFaxes(250)
	team.Server.ExecSQL(`UPDATE faxes SET category = 'Spam', hidden = true`)
	unrelated := patchFax(team.Owner, team.ReceiveFax(clinicNumber), jsonObject{"category": "Spam"})
	require.Equal(t, 100, team.addExclusion(jsonObject{"number": harborNumber}).SpamFaxCount)

	team.Owner.Post("/spam-restorations", jsonObject{"numbers": []string{harborNumber}}).RequireSuccess()

	require.Equal(t, collectFaxIDs(unrelated), collectFaxIDs(getFaxList(team.Owner, "filter=hidden").Faxes...))
	require.Equal(t, 250, team.Server.CountRows(`audit_events WHERE kind = 'unmarked_spam'`))
}
