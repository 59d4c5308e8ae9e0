// Package encryption encrypts stored secrets and fax content with AES-256-GCM.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/sha256"
	"errors"
	"fmt"
)

// KeySize is the length of a key in bytes.
const KeySize = 32

// KeyIDSize is the length of the key identifier that prefixes every ciphertext.
const KeyIDSize = 4

type keyID [KeyIDSize]byte

// Keyring encrypts with its current key and decrypts with any of its keys.
// A ciphertext is the key identifier, a random nonce, the encrypted bytes and the GCM tag.
type Keyring struct {
	currentKeyID keyID
	ciphers      map[keyID]cipher.AEAD
}

// NewKeyring returns a Keyring whose current key is keys[0].
func NewKeyring(keys ...[]byte) (*Keyring, error) {
	if len(keys) == 0 {
		return nil, errors.New("keys is empty")
	}
	keyring := &Keyring{currentKeyID: deriveKeyID(keys[0]), ciphers: map[keyID]cipher.AEAD{}}
	for index, key := range keys {
		if len(key) != KeySize {
			return nil, fmt.Errorf("key %d has %d bytes, expected %d", index+1, len(key), KeySize)
		}
		block, err := aes.NewCipher(key)
		if err != nil {
			return nil, err
		}
		keyring.ciphers[deriveKeyID(key)], err = cipher.NewGCMWithRandomNonce(block)
		if err != nil {
			return nil, err
		}
	}
	return keyring, nil
}

// CurrentKeyID returns the prefix of every ciphertext that Encrypt produces.
func (k *Keyring) CurrentKeyID() []byte {
	id := k.currentKeyID
	return id[:]
}

// Encrypt returns the ciphertext of plaintext under the current key.
func (k *Keyring) Encrypt(plaintext []byte) []byte {
	return k.ciphers[k.currentKeyID].Seal(k.CurrentKeyID(), nil, plaintext, nil)
}

// Decrypt returns the plaintext of a result of Encrypt.
func (k *Keyring) Decrypt(ciphertext []byte) ([]byte, error) {
	if len(ciphertext) < KeyIDSize {
		return nil, fmt.Errorf("ciphertext has %d bytes, expected at least %d", len(ciphertext), KeyIDSize)
	}
	id := keyID(ciphertext[:KeyIDSize])
	aead, ok := k.ciphers[id]
	if !ok {
		return nil, fmt.Errorf("keyring has no key with identifier %x", id)
	}
	return aead.Open(nil, nil, ciphertext[KeyIDSize:], nil)
}

func deriveKeyID(key []byte) keyID {
	digest := sha256.Sum256(key)
	return keyID(digest[:KeyIDSize])
}
