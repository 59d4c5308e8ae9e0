package workspace_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/environment"
	"faxroom/server/dev/simulator"
	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

const guestEmail = "sam@northgate.example"

func setup(t *testing.T) (*apitest.Server, apitest.Team) {
	t.Parallel()
	server := apitest.Start(t)
	return server, server.CreateTeam()
}

func getProfile(client apitest.Client) openapi.Profile {
	return apitest.Decode[openapi.Profile](client.Get("/me"))
}

func inviteGuest(team apitest.Team) openapi.Member {
	return apitest.Decode[openapi.Member](team.Owner.Post("/members", openapi.MemberInvitation{Email: guestEmail}))
}

func getMemberPath(memberID uuid.UUID) string {
	return "/members/" + memberID.String()
}

func buildCredentials(account simulator.Account) openapi.Credentials {
	return openapi.Credentials{AppID: account.AppID, APIKey: account.APIKey, UserID: account.UserID, FaxNumber: account.Number}
}

func addProviderAccount(t *testing.T, server *apitest.Server) simulator.Account {
	account := simulator.NewAccount(environment.FaxNumber)
	require.NoError(t, server.Provider.AddAccount(account))
	return account
}

// startSync takes a cursor now, and returns a function that syncs from it.
func startSync(client apitest.Client) func() openapi.FaxList {
	cursor := apitest.Decode[openapi.FaxList](client.Get("/faxes")).SyncCursor
	return func() openapi.FaxList {
		return apitest.Decode[openapi.FaxList](client.Get("/faxes?since=" + cursor))
	}
}
