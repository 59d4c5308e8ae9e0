package workspace_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/environment"
	"faxroom/server/dev/simulator"
	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/document/documenttest"
	"faxroom/server/internal/openapi"
)

func setupCreation(t *testing.T) (*apitest.Server, apitest.Client, simulator.Account) {
	t.Parallel()
	server := apitest.Start(t)
	return server, server.SignIn(guestEmail), addProviderAccount(t, server)
}

func TestCreatorOwnsNewWorkspaceWithoutSubscription(t *testing.T) {
	_, client, account := setupCreation(t)

	created := apitest.Decode[openapi.Workspace](client.Post("/workspaces", openapi.WorkspaceCreation{
		AppID: " " + account.AppID, APIKey: account.APIKey + "\n", UserID: account.UserID, FaxNumber: "+1 (415) 555-0100",
		Name: new(" Northgate\nImaging "), TimeZone: new("Europe/London"),
	}))

	assert.Equal(t, "Northgate Imaging", created.Name)
	assert.Equal(t, environment.FaxNumber, created.FaxNumber)
	profile := getProfile(client)
	assert.Equal(t, openapi.RoleOwner, profile.Member.Role)
	assert.Equal(t, openapi.SubscriptionPhaseNone, profile.Subscription.State)
}

func TestAPIKeyIsEncryptedAndNeverReturned(t *testing.T) {
	server, client, account := setupCreation(t)

	created := client.Post("/workspaces", buildCredentials(account)).RequireSuccess()

	assert.NotContains(t, string(created.Body)+string(client.Get("/me").Body), account.APIKey)
	assert.Zero(t, server.CountRows("workspaces WHERE position($1 IN api_key_cipher) > 0", []byte(account.APIKey)))
}

func TestWrongCredentialNamesFieldAndCreatesNothing(t *testing.T) {
	server, client, account := setupCreation(t)
	_, err := server.Provider.ReceiveFax(account.UserID, simulator.InboundFax{Document: documenttest.ReadFile(t, "inbound/g4_fine.tif")})
	require.NoError(t, err)
	for _, testCase := range []struct {
		expectedField string
		modify        func(*openapi.Credentials)
	}{
		{"apiKey", func(input *openapi.Credentials) { input.APIKey = "wrong" }},
		{"apiKey", func(input *openapi.Credentials) { input.AppID = "wrong" }},
		{"appId", func(input *openapi.Credentials) { input.AppID = " " }},
		{"userId", func(input *openapi.Credentials) { input.UserID = "wrong" }},
		{"faxNumber", func(input *openapi.Credentials) { input.FaxNumber = "555" }},
		{"faxNumber", func(input *openapi.Credentials) { input.FaxNumber = "+14155550199" }},
	} {
		input := buildCredentials(account)
		testCase.modify(&input)

		actual := client.Post("/workspaces", input).RequireError(http.StatusUnprocessableEntity)

		assert.Equal(t, &testCase.expectedField, actual.Field, actual.Message)
	}
	assert.Zero(t, server.CountRows("workspaces"))
}

func TestProviderOutageIsNotFieldError(t *testing.T) {
	server, client, account := setupCreation(t)
	require.NoError(t, server.Provider.SetFaults(account.UserID, simulator.Faults{Outage: true}))

	actual := client.Post("/workspaces", buildCredentials(account)).RequireError(http.StatusServiceUnavailable)

	assert.Nil(t, actual.Field)
	assert.Zero(t, server.CountRows("workspaces"))
}

func TestConcurrentCreationMakesOneWorkspace(t *testing.T) {
	server, client, account := setupCreation(t)

	actual := apitest.CountStatuses(4, func() apitest.Response { return client.Post("/workspaces", buildCredentials(account)) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 3}, actual)
	assert.Equal(t, 1, server.CountRows("workspaces"))
}

func TestProviderAccountBelongsToOneWorkspace(t *testing.T) {
	server, team := setup(t)

	actual := server.SignIn(guestEmail).Post("/workspaces", buildCredentials(team.Account)).RequireError(http.StatusUnprocessableEntity)

	assert.Equal(t, new("userId"), actual.Field)
}

func TestMemberCannotCreateSecondWorkspace(t *testing.T) {
	server, team := setup(t)

	team.Member.Post("/workspaces", buildCredentials(addProviderAccount(t, server))).RequireError(http.StatusConflict)
}
