package workspace_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/efax"
	"faxroom/server/internal/workspace"
)

func listReceived(t *testing.T, team apitest.Team) error {
	workspaces := team.Server.App.Workspaces
	return workspaces.CallProvider(t.Context(), team.WorkspaceID, func(auth efax.Auth) error {
		_, err := workspaces.Provider.ListReceived(t.Context(), auth, efax.ListOptions{Limit: 1})
		return err
	})
}

// countIssuedTokens returns how many tokens 10 concurrent provider calls request.
func countIssuedTokens(t *testing.T, team apitest.Team, prepare func()) int {
	before, err := team.Server.Provider.GetRequestCounts(team.Account.UserID)
	require.NoError(t, err)
	prepare()
	var group sync.WaitGroup
	for range 10 {
		group.Go(func() { assert.NoError(t, listReceived(t, team)) })
	}
	group.Wait()
	after, err := team.Server.Provider.GetRequestCounts(team.Account.UserID)
	require.NoError(t, err)
	return after.Token - before.Token
}

func TestCurrentTokenIsReused(t *testing.T) {
	_, team := setup(t)

	assert.Zero(t, countIssuedTokens(t, team, func() {}))
}

func TestConcurrentCallsRefreshExpiredTokenOnce(t *testing.T) {
	server, team := setup(t)

	actual := countIssuedTokens(t, team, func() { server.ExecSQL(`UPDATE provider_tokens SET expires_at = now()`) })

	assert.Equal(t, 1, actual)
}

func TestConcurrent401sRefreshTokenOnce(t *testing.T) {
	server, team := setup(t)

	actual := countIssuedTokens(t, team, func() { require.NoError(t, server.Provider.InvalidateToken(team.Account.AppID)) })

	assert.Equal(t, 1, actual)
}

func TestSecond401IsCredentialsError(t *testing.T) {
	server, team := setup(t)
	callCount := 0

	err := server.App.Workspaces.CallProvider(t.Context(), team.WorkspaceID, func(efax.Auth) error {
		callCount++
		return efax.ErrUnauthorized
	})

	assert.ErrorIs(t, err, workspace.ErrCredentialsRefused)
	assert.Equal(t, 2, callCount)
}

func TestOutageDoesNotMarkCredentialsRefused(t *testing.T) {
	_, team := setup(t)
	team.SetFaults(simulator.Faults{Outage: true})

	require.Error(t, listReceived(t, team))

	assert.False(t, getProfile(team.Member).Workspace.IsCredentialRefused)
}

func TestNewCredentialsClearRefusedFlag(t *testing.T) {
	server, team := setup(t)
	team.Account.APIKey = "replacement-key"
	require.NoError(t, server.Provider.SetAPIKey(team.Account.AppID, team.Account.APIKey))
	require.ErrorIs(t, listReceived(t, team), workspace.ErrCredentialsRefused)
	require.True(t, getProfile(team.Member).Workspace.IsCredentialRefused)

	team.Owner.Put("/workspace/credentials", buildCredentials(team.Account)).RequireSuccess()

	assert.False(t, getProfile(team.Member).Workspace.IsCredentialRefused)
	assert.NoError(t, listReceived(t, team))
}

func TestRefusalOfReplacedCredentialsIsNotRecorded(t *testing.T) {
	server, team := setup(t)

	err := server.App.Workspaces.CallProvider(t.Context(), team.WorkspaceID, func(efax.Auth) error {
		team.Owner.Put("/workspace/credentials", buildCredentials(team.Account)).RequireSuccess()
		return efax.ErrUnauthorized
	})

	assert.ErrorIs(t, err, workspace.ErrCredentialsRefused)
	assert.False(t, getProfile(team.Member).Workspace.IsCredentialRefused)
}

func TestWrongCredentialsDoNotReplaceWorkingOnes(t *testing.T) {
	_, team := setup(t)
	team.Account.APIKey = "wrong"

	team.Owner.Put("/workspace/credentials", buildCredentials(team.Account)).RequireError(http.StatusUnprocessableEntity)

	assert.NoError(t, listReceived(t, team))
}

func TestCannotTakeProviderAccountOfAnotherWorkspace(t *testing.T) {
	server, team := setup(t)

	actual := team.Owner.Put("/workspace/credentials", buildCredentials(server.CreateTeam().Account)).RequireError(http.StatusUnprocessableEntity)

	assert.Equal(t, new("userId"), actual.Field)
}
