package workspace_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

func getSettings(client apitest.Client) openapi.Settings {
	return apitest.Decode[openapi.Settings](client.Get("/settings"))
}

func TestDownloadsAreOffByDefault(t *testing.T) {
	_, team := setup(t)

	assert.False(t, getSettings(team.Owner).DownloadsEnabled)
}

func TestOwnersSettingsApplyToTeamAndLeaveOtherFields(t *testing.T) {
	_, team := setup(t)
	expected := getSettings(team.Member)
	expected.DownloadsEnabled, expected.DownloadFormat, expected.SmsTemplate = true, "tiff", "Got it, {org}"

	team.Owner.Patch("/settings", openapi.SettingsUpdate{
		DownloadsEnabled: new(true), DownloadFormat: &expected.DownloadFormat, SmsTemplate: &expected.SmsTemplate,
	}).RequireSuccess()

	assert.Equal(t, expected, getSettings(team.Member))
}

func TestPersonalSettingsAreStoredPerMember(t *testing.T) {
	_, team := setup(t)
	original := getSettings(team.Owner)
	expected := original
	expected.SwipeActions = []openapi.SwipeAction{"spam", "call"}
	expected.FavouriteCountries = []string{"US", "GB", "IT", "DE", "FR", "XK", "AC"}
	expected.ContactsMatching, expected.NotificationsEnabled = false, false

	actual := apitest.Decode[openapi.Settings](team.Member.Patch("/settings", openapi.SettingsUpdate{
		SwipeActions: expected.SwipeActions, FavouriteCountries: expected.FavouriteCountries,
		ContactsMatching: new(false), NotificationsEnabled: new(false),
	}))

	assert.Equal(t, expected, actual)
	assert.Equal(t, original, getSettings(team.Owner))
}

func TestEmptyListClearsSwipeActions(t *testing.T) {
	_, team := setup(t)

	actual := apitest.Decode[openapi.Settings](team.Member.Patch("/settings", map[string]any{"swipeActions": []string{}}))

	assert.Equal(t, []openapi.SwipeAction{}, actual.SwipeActions)
}

func TestInvalidSettingIsRefusedByName(t *testing.T) {
	_, team := setup(t)
	for _, testCase := range []struct {
		field           string
		value           any
		expectedMessage string
	}{
		{"favouriteCountries", []string{"US", "GB", "IT", "DE", "FR", "ES", "PT", "NL"}, "up to 7 favourite countries"},
		{"favouriteCountries", []string{"ZZ"}, "from the list"},
		{"favouriteCountries", []string{"SJ"}, "from the list"},
		{"favouriteCountries", []string{"US", "US"}, "only once"},
		{"swipeActions", []string{"fax", "call", "text", "archive", "hide"}, "up to 4 swipe actions"},
		{"swipeActions", []string{"print"}, "allowed values"},
		{"downloadFormat", "png", "allowed values"},
		{"coverSheetText", strings.Repeat("é", 1001), "at most 1000"},
		{"smsTemplate", strings.Repeat("é", 301), "at most 300"},
	} {
		actual := team.Owner.Patch("/settings", map[string]any{testCase.field: testCase.value}).RequireError(http.StatusUnprocessableEntity)

		assert.Equal(t, &testCase.field, actual.Field)
		assert.Contains(t, actual.Message, testCase.expectedMessage)
	}
}

func TestWorkspaceNameChangesWithoutTimeZone(t *testing.T) {
	_, team := setup(t)

	actual := apitest.Decode[openapi.Workspace](team.Owner.Patch("/workspace", openapi.WorkspaceUpdate{Name: new(" Southgate ")}))

	assert.Equal(t, "Southgate", actual.Name)
	assert.Equal(t, "America/Los_Angeles", actual.TimeZone)
}

func TestUnknownTimeZoneIsRefused(t *testing.T) {
	_, team := setup(t)

	team.Owner.Patch("/workspace", openapi.WorkspaceUpdate{TimeZone: new("Mars/Olympus")}).RequireError(http.StatusUnprocessableEntity)
}

func TestDisplayNameChangesWithoutWorkspace(t *testing.T) {
	server, _ := setup(t)

	actual := apitest.Decode[openapi.Profile](server.SignIn(guestEmail).Patch("/me", openapi.AccountUpdate{DisplayName: " Sam\n Okafor"}))

	assert.Equal(t, "Sam Okafor", actual.Account.DisplayName)
}
