package encryption

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/require"
)

var (
	oldKey = bytes.Repeat([]byte{1}, KeySize)
	newKey = bytes.Repeat([]byte{2}, KeySize)
)

func newTestKeyring(t *testing.T, keys ...[]byte) *Keyring {
	keyring, err := NewKeyring(keys...)
	require.NoError(t, err)
	return keyring
}

func TestPreviousKeyStillDecrypts(t *testing.T) {
	ciphertext := newTestKeyring(t, oldKey).Encrypt([]byte("referral"))

	actual, err := newTestKeyring(t, newKey, oldKey).Decrypt(ciphertext)

	require.NoError(t, err)
	require.Equal(t, "referral", string(actual))
}

func TestRemovedKeyDoesNotDecrypt(t *testing.T) {
	ciphertext := newTestKeyring(t, oldKey).Encrypt([]byte("referral"))

	_, err := newTestKeyring(t, newKey).Decrypt(ciphertext)

	require.ErrorContains(t, err, "no key with identifier")
}

func TestModifiedCiphertextIsRejected(t *testing.T) {
	keyring := newTestKeyring(t, newKey)
	ciphertext := keyring.Encrypt([]byte("referral"))
	ciphertext[len(ciphertext)-1] ^= 1

	_, err := keyring.Decrypt(ciphertext)

	require.Error(t, err)
}

func TestShortKeyIsRejected(t *testing.T) {
	_, err := NewKeyring([]byte("short"))

	require.ErrorContains(t, err, "expected 32")
}
