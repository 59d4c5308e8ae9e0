package workspace

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/efax"
)

// ErrCredentialsRefused means that the provider no longer accepts the workspace's credentials.
var ErrCredentialsRefused = apperror.New(apperror.CodeCredentials,
	"Your fax provider no longer accepts the saved details. The account owner needs to re-enter them.")

type credentials struct {
	appID, apiKey, userID string
	// apiKeyCipher is set on stored credentials, and differs each time that they are saved.
	apiKeyCipher []byte
}

// CallProvider runs call with the workspace's token, and once more with a new token if the
// provider answers 401. A second 401 or a refused API key is recorded and is ErrCredentialsRefused.
// No database connection is held while call runs.
func (s *Service) CallProvider(ctx context.Context, workspaceID uuid.UUID, call func(efax.Auth) error) error {
	stored, err := s.getCredentials(ctx, workspaceID)
	if err != nil {
		return err
	}
	err = s.callWithCredentials(ctx, stored, call)
	if !errors.Is(err, efax.ErrTokenRefused) && !errors.Is(err, efax.ErrUnauthorized) {
		return err
	}
	if err := s.updateRefusedFlag(ctx, workspaceID, true, stored.apiKeyCipher); err != nil {
		return err
	}
	return ErrCredentialsRefused
}

// SetCredentialRefused shows or clears the team's "Re-enter credentials" banner.
func (s *Service) SetCredentialRefused(ctx context.Context, workspaceID uuid.UUID, isRefused bool) error {
	return s.updateRefusedFlag(ctx, workspaceID, isRefused, nil)
}

// updateRefusedFlag changes nothing if apiKeyCipher is set and the owner has since replaced it.
func (s *Service) updateRefusedFlag(ctx context.Context, workspaceID uuid.UUID, isRefused bool, apiKeyCipher []byte) error {
	_, err := s.Pool.Exec(ctx, `
		UPDATE workspaces SET is_credential_refused = $2, version = version + 1, metadata_version = version + 1
		WHERE id = $1 AND is_credential_refused <> $2 AND api_key_cipher = coalesce($3, api_key_cipher)`,
		workspaceID, isRefused, apiKeyCipher)
	return err
}

func (s *Service) callWithCredentials(ctx context.Context, account credentials, call func(efax.Auth) error) error {
	token, err := s.getToken(ctx, account, "")
	if err != nil {
		return err
	}
	if err := call(efax.Auth{Token: token, UserID: account.userID}); !errors.Is(err, efax.ErrUnauthorized) {
		return err
	}
	if token, err = s.getToken(ctx, account, token); err != nil {
		return err
	}
	return call(efax.Auth{Token: token, UserID: account.userID})
}

func (s *Service) getCredentials(ctx context.Context, workspaceID uuid.UUID) (credentials, error) {
	var stored credentials
	err := s.Pool.QueryRow(ctx, `SELECT app_id, user_id, api_key_cipher FROM workspaces WHERE id = $1`, workspaceID).
		Scan(&stored.appID, &stored.userID, &stored.apiKeyCipher)
	if errors.Is(err, pgx.ErrNoRows) {
		return credentials{}, ErrClosed
	}
	if err != nil {
		return credentials{}, err
	}
	apiKey, err := s.Keyring.Decrypt(stored.apiKeyCipher)
	stored.apiKey = string(apiKey)
	return stored, err
}
