package workspace

import (
	"context"
	"errors"
	"strings"
	"unicode"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/efax"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/phone"
)

const providerAccountConstraint = "workspaces_provider_account"

var errProviderAccountInUse = apperror.NewInvalid("userId",
	"Another Faxroom team already uses this fax account. Ask its owner to invite you.")

// UpdateCredentials tests input with the provider, then replaces the workspace's credentials.
func (s *Service) UpdateCredentials(ctx context.Context, actor Actor, input openapi.Credentials) (openapi.Workspace, error) {
	if err := actor.RequireOwner(); err != nil {
		return openapi.Workspace{}, err
	}
	account, faxNumber, err := s.verifyCredentials(ctx, input)
	if err != nil {
		return openapi.Workspace{}, err
	}
	err = s.applyOwnerChange(ctx, actor, func(change Change) error {
		_, err := change.Exec(ctx, `
			UPDATE workspaces SET app_id = $2, user_id = $3, api_key_cipher = $4, fax_number = $5, is_credential_refused = false
			WHERE id = $1`,
			actor.WorkspaceID, account.appID, account.userID, s.Keyring.Encrypt([]byte(account.apiKey)), faxNumber)
		return err
	})
	if database.IsUniqueViolation(err, providerAccountConstraint) {
		return openapi.Workspace{}, errProviderAccountInUse
	}
	if err != nil {
		return openapi.Workspace{}, err
	}
	return s.getForAccount(ctx, actor.WorkspaceID, actor.AccountID)
}

// verifyCredentials tests input with the provider, and returns it cleaned with its number in E.164.
func (s *Service) verifyCredentials(ctx context.Context, input openapi.Credentials) (credentials, string, error) {
	faxNumber, err := phone.Parse("faxNumber", input.FaxNumber, "ZZ")
	if err != nil {
		return credentials{}, "", err
	}
	account := credentials{appID: trimPasted(input.AppID), apiKey: trimPasted(input.APIKey), userID: trimPasted(input.UserID)}
	if strings.ContainsFunc(account.userID, unicode.IsControl) {
		return credentials{}, "", apperror.NewInvalid("userId", "The user ID must be a single line.")
	}
	var newest efax.Page
	err = s.callWithCredentials(ctx, account, func(auth efax.Auth) (err error) {
		newest, err = s.Provider.ListReceived(ctx, auth, efax.ListOptions{Limit: 1})
		return err
	})
	if err != nil {
		return credentials{}, "", describeVerificationError(err)
	}
	for _, fax := range newest.Faxes {
		destination := phone.ParseCallerID(fax.DestinationNumber, phone.GetRegion(faxNumber))
		if destination != "" && destination != faxNumber {
			return credentials{}, "", apperror.NewInvalid("faxNumber", "This account receives faxes on "+phone.Format(destination)+".")
		}
	}
	return account, faxNumber, nil
}

func describeVerificationError(err error) error {
	switch {
	case errors.Is(err, efax.ErrTokenRefused), errors.Is(err, efax.ErrUnauthorized):
		return apperror.NewInvalid("apiKey", "Your fax provider didn't accept this API key. Check the app ID too.")
	case errors.Is(err, efax.ErrForbidden):
		return apperror.NewInvalid("userId", "Your fax provider didn't accept this user ID.")
	default:
		return errors.Join(apperror.New(apperror.CodeUnavailable,
			"We couldn't reach your fax provider. Nothing was saved, so try again in a few minutes."), err)
	}
}

// trimPasted removes the white space and invisible format characters that come with pasted text.
func trimPasted(text string) string {
	return strings.TrimFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
	})
}
