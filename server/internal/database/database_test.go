package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"faxroom/server/internal/database"
	"faxroom/server/internal/database/databasetest"
)

func TestAbandonedTransactionHasATimeout(t *testing.T) {
	actual, err := database.QueryValue[string](t.Context(), databasetest.CreatePool(t), `SHOW idle_in_transaction_session_timeout`)

	require.NoError(t, err)
	require.Equal(t, "1min", actual)
}
