package workspace

import (
	"context"
	"crypto/rand"

	"github.com/google/uuid"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/phone"
)

var errAlreadyMember = apperror.New(apperror.CodeConflict, "You're already part of a team. Leave it first to join or create another.")

// Create tests the credentials with the provider, then creates a workspace that actor owns.
func (s *Service) Create(ctx context.Context, actor Actor, input openapi.WorkspaceCreation) (openapi.Workspace, error) {
	if actor.WorkspaceID != uuid.Nil {
		return openapi.Workspace{}, errAlreadyMember
	}
	account, faxNumber, err := s.verifyCredentials(ctx, openapi.Credentials{
		AppID: input.AppID, APIKey: input.APIKey, UserID: input.UserID, FaxNumber: input.FaxNumber,
	})
	if err != nil {
		return openapi.Workspace{}, err
	}
	name := phone.Format(faxNumber)
	if input.Name != nil {
		name = NormalizeName(*input.Name)
	}
	workspaceID, err := database.QueryValue[uuid.UUID](ctx, s.Pool, `
		WITH workspace AS (
			INSERT INTO workspaces (name, time_zone, fax_number, app_id, user_id, api_key_cipher, owner_id, webhook_secret)
			VALUES ($1, coalesce($2, 'UTC'), $3, $4, $5, $6, $7, $8)
			RETURNING id
		)
		INSERT INTO members (workspace_id, account_id, invited_email, joined_at)
		SELECT id, $7, $9, now() FROM workspace
		RETURNING workspace_id`,
		name, input.TimeZone, faxNumber, account.appID, account.userID, s.Keyring.Encrypt([]byte(account.apiKey)),
		actor.AccountID, rand.Text(), actor.Email)
	switch {
	case database.IsUniqueViolation(err, "workspaces_owner_id_key"), database.IsUniqueViolation(err, "members_account_id_key"):
		return openapi.Workspace{}, errAlreadyMember
	case database.IsUniqueViolation(err, providerAccountConstraint):
		return openapi.Workspace{}, errProviderAccountInUse
	case err != nil:
		return openapi.Workspace{}, err
	}
	return s.getForAccount(ctx, workspaceID, actor.AccountID)
}
