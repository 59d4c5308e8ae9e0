package maintenance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/job"
	"faxroom/server/internal/openapi"
)

func TestOnlyExpiredRowsAreDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.CreateTeam()
	server.NewClient("").Post("/auth/email", openapi.SignInRequest{Email: "sam@northgate.example"}).RequireSuccess()
	server.ExecSQL(`DELETE FROM workspaces`) // Its polls would renew the provider token.
	tables := []string{"sign_in_tokens", "sessions", "provider_tokens", "rate_limits"}
	server.RunJob(job.DeleteExpiredRows{})
	for _, table := range tables {
		require.NotZero(t, server.CountRows(table), table)
		server.ExecSQL("UPDATE " + table + " SET expires_at = now()")
	}

	server.RunJob(job.DeleteExpiredRows{})

	for _, table := range tables {
		assert.Zero(t, server.CountRows(table+" WHERE expires_at < now()"), table)
	}
}
