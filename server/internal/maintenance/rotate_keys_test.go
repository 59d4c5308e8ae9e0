package maintenance_test

import (
	"bytes"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/database"
	"faxroom/server/internal/database/databasetest"
	"faxroom/server/internal/encryption"
	"faxroom/server/internal/maintenance"
)

const secretCount = 130

var oldKey, newKey = bytes.Repeat([]byte("o"), encryption.KeySize), bytes.Repeat([]byte("n"), encryption.KeySize)

func newKeyring(t *testing.T, keys ...[]byte) *encryption.Keyring {
	keyring, err := encryption.NewKeyring(keys...)
	require.NoError(t, err)
	return keyring
}

// setupSecrets creates a table that RotateKeys has to discover: one NULL, then each id under oldKey.
func setupSecrets(t *testing.T) *pgxpool.Pool {
	t.Parallel()
	pool := databasetest.CreatePool(t)
	_, err := pool.Exec(t.Context(), `CREATE TABLE secrets (id integer, value_cipher bytea); INSERT INTO secrets VALUES (-1, NULL)`)
	require.NoError(t, err)
	for id := range secretCount {
		insertSecret(t, pool, id, oldKey)
	}
	return pool
}

func insertSecret(t *testing.T, pool *pgxpool.Pool, id int, key []byte) {
	_, err := pool.Exec(t.Context(), `INSERT INTO secrets VALUES ($1, $2)`, id, newKeyring(t, key).Encrypt([]byte(strconv.Itoa(id))))
	require.NoError(t, err)
}

func rotateSecrets(t *testing.T, pool *pgxpool.Pool, keys ...[]byte) (rotatedCount int, err error) {
	err = maintenance.RotateKeys(t.Context(), pool, newKeyring(t, keys...), func(_ string, rowCount int) { rotatedCount += rowCount })
	return rotatedCount, err
}

func TestEveryValueOpensWithOnlyNewKey(t *testing.T) {
	pool := setupSecrets(t)

	rotatedCount, err := rotateSecrets(t, pool, newKey, oldKey)

	require.NoError(t, err)
	assert.Equal(t, secretCount, rotatedCount)
	ciphertexts, err := database.QueryColumn[[]byte](t.Context(), pool, `SELECT value_cipher FROM secrets WHERE id >= 0 ORDER BY id`)
	require.NoError(t, err)
	for id, ciphertext := range ciphertexts {
		actual, err := newKeyring(t, newKey).Decrypt(ciphertext)
		require.NoError(t, err)
		assert.Equal(t, strconv.Itoa(id), string(actual))
	}
}

func TestRotationResumesAfterMissingKeyIsSupplied(t *testing.T) {
	pool := setupSecrets(t)
	olderKey := bytes.Repeat([]byte("x"), encryption.KeySize)
	insertSecret(t, pool, secretCount, olderKey)
	_, err := rotateSecrets(t, pool, newKey, oldKey)
	require.ErrorContains(t, err, "secrets.value_cipher")

	remainingCount, err := rotateSecrets(t, pool, newKey, oldKey, olderKey)

	require.NoError(t, err)
	assert.Positive(t, remainingCount)
	assert.Less(t, remainingCount, secretCount)
}
