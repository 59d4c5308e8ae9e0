package main

import (
	"encoding/base64"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/config"
	"faxroom/server/internal/openapi"
)

func runCommand(t *testing.T, variables map[string]string, stdin string, arguments ...string) (string, error) {
	var stdout strings.Builder
	current := process{getenv: func(name string) string { return variables[name] }, stdin: strings.NewReader(stdin), stdout: &stdout}
	err := current.run(t.Context(), arguments)
	return stdout.String(), err
}

func setupOperator(t *testing.T) (apitest.Team, map[string]string) {
	t.Parallel()
	server := apitest.Start(t)
	return server.CreateTeam(), map[string]string{"DATABASE_URL": server.App.Pool.Config().ConnString()}
}

func TestBulletinPublishReachesApp(t *testing.T) {
	team, variables := setupOperator(t)

	_, err := runCommand(t, variables, "Sunday, 02:00.\n", "bulletin", "publish", "-kind", "support", "-title", "Planned work")

	require.NoError(t, err)
	actual := apitest.Decode[openapi.BulletinList](team.Member.Get("/bulletins")).Bulletins[0]
	assert.Equal(t, "Planned work", actual.Title)
	assert.Equal(t, "Sunday, 02:00.", actual.Body)
}

func TestSubscriptionSetCoversWholeLastDay(t *testing.T) {
	team, variables := setupOperator(t)

	_, err := runCommand(t, variables, "", "subscription", "set", "-email", strings.ToUpper(team.Owner.Email), "-until", "2099-12-31")

	require.NoError(t, err)
	actual := apitest.Decode[openapi.SubscriptionState](team.Member.Get("/subscription"))
	assert.Equal(t, openapi.SubscriptionPhaseActive, actual.State)
	assert.Equal(t, "2099-12-31T23:59:59Z", actual.PeriodEndsAt.Format(time.RFC3339))
}

func TestSubscriptionSetRefusesMember(t *testing.T) {
	team, variables := setupOperator(t)

	_, err := runCommand(t, variables, "", "subscription", "set", "-email", team.Member.Email, "-until", "2099-12-31")

	assert.ErrorContains(t, err, "owns no workspace")
}

func TestKeysRotateReencryptsCredentialsAndDocuments(t *testing.T) {
	t.Parallel()
	oldKey, newKey := generateKey(), generateKey()
	server := apitest.StartWithOptions(t, apitest.Options{Configure: func(settings *config.Config) {
		settings.EncryptionKeys = [][]byte{oldKey, newKey}
	}})
	team := server.CreateTeam()
	fax := team.ReceiveFax("+12125550147")
	apitest.WaitUntil(t, "both documents are stored", func() bool { return server.CountRows("fax_documents") == 2 })

	output, err := runCommand(t, map[string]string{
		"DATABASE_URL":    server.App.Pool.Config().ConnString(),
		"ENCRYPTION_KEYS": base64.StdEncoding.EncodeToString(newKey) + "," + base64.StdEncoding.EncodeToString(oldKey),
	}, "", "keys", "rotate")

	require.NoError(t, err)
	assert.Contains(t, output, "workspaces.api_key_cipher: 1 rows")
	assert.Contains(t, output, "fax_documents.content_cipher: 2 rows")
	team.Owner.Get("/faxes/" + fax.ID.String() + "/pages/1").RequireSuccess()
}

func TestUnknownCommandPrintsUsage(t *testing.T) {
	_, err := runCommand(t, nil, "", "bulletin")

	assert.ErrorContains(t, err, usage)
}
