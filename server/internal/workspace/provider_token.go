package workspace

import (
	"context"
	"crypto/sha256"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/efax"
)

const (
	tokenLeaseDuration  = efax.RequestTimeout + 2*time.Second
	tokenLeasePollDelay = 50 * time.Millisecond
)

// getToken returns the stored token of account unless it has expired or equals rejectedToken.
// Otherwise one caller across all instances requests a new token, and the others wait for it.
func (s *Service) getToken(ctx context.Context, account credentials, rejectedToken string) (string, error) {
	credentialHash := sha256.Sum256([]byte(account.appID + "\x00" + account.apiKey))
	for {
		var tokenCipher []byte
		var isCurrent bool
		err := s.Pool.QueryRow(ctx, `
			SELECT token_cipher, expires_at > now() + interval '5 minutes' FROM provider_tokens WHERE credential_hash = $1`,
			credentialHash[:]).Scan(&tokenCipher, &isCurrent)
		if err != nil && !errors.Is(err, pgx.ErrNoRows) {
			return "", err
		}
		if isCurrent {
			token, err := s.Keyring.Decrypt(tokenCipher)
			if err != nil || string(token) != rejectedToken {
				return string(token), err
			}
		}
		// Comparing token_cipher stops a second refresh right after another caller's.
		lease, err := s.Pool.Exec(ctx, `
			INSERT INTO provider_tokens AS stored (credential_hash, lease_until) VALUES ($1, now() + $2::interval)
			ON CONFLICT (credential_hash) DO UPDATE SET lease_until = excluded.lease_until
			WHERE stored.lease_until <= now() AND stored.token_cipher IS NOT DISTINCT FROM $3`,
			credentialHash[:], tokenLeaseDuration, tokenCipher)
		if err != nil {
			return "", err
		}
		if lease.RowsAffected() == 1 {
			return s.refreshToken(ctx, account, credentialHash[:])
		}
		time.Sleep(tokenLeasePollDelay)
	}
}

// refreshToken requests and stores a token, and releases the caller's lease.
func (s *Service) refreshToken(ctx context.Context, account credentials, credentialHash []byte) (string, error) {
	token, err := s.Provider.RequestToken(ctx, account.appID, account.apiKey)
	ctx = context.WithoutCancel(ctx)
	if err != nil {
		_, releaseErr := s.Pool.Exec(ctx, `DELETE FROM provider_tokens WHERE credential_hash = $1`, credentialHash)
		return "", errors.Join(err, releaseErr)
	}
	_, err = s.Pool.Exec(ctx, `
		UPDATE provider_tokens SET token_cipher = $2, expires_at = $3, lease_until = now() WHERE credential_hash = $1`,
		credentialHash, s.Keyring.Encrypt([]byte(token.Value)), token.ExpiresAt)
	return token.Value, err
}
