package auth

import (
	"context"
	"errors"
	"slices"
	"unicode"

	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
)

const maxAttemptCount = 5

var (
	errLinkExpired = apperror.NewInvalid("token", "This link has expired or was already used. Ask for a new e-mail.")
	errCodeExpired = apperror.NewInvalid("code", "This code has expired, was already used or had too many tries. Ask for a new e-mail.")
	errCodeWrong   = apperror.NewInvalid("code", "That code isn't right. Check the e-mail and try again.")
	errCodeLength  = apperror.NewInvalid("code", "Enter the 8-digit code from the e-mail.")
)

// VerifySignIn exchanges a link's token, or an address and its code, for a bearer token.
func (s *Service) VerifySignIn(ctx context.Context, clientAddress string, input openapi.SignInVerification) (string, error) {
	if err := s.consumeClientLimit(ctx, "verify_client", s.ClientLimit*maxAttemptCount, clientAddress); err != nil {
		return "", err
	}
	switch {
	case input.Token != nil:
		return s.redeemToken(ctx, s.hashSecret(*input.Token), errLinkExpired)
	case input.Email == nil || input.Code == nil:
		return "", errCodeLength
	}
	tokenHash, err := s.matchCode(ctx, *input.Email, *input.Code)
	if err != nil {
		return "", err
	}
	return s.redeemToken(ctx, tokenHash, errCodeExpired)
}

// matchCode returns the token hash of the e-mail that held the code. One statement both counts and
// compares the attempt, so concurrent guesses cannot exceed maxAttemptCount.
func (s *Service) matchCode(ctx context.Context, emailInput, codeInput string) ([]byte, error) {
	email, err := ParseEmail(emailInput)
	if err != nil {
		return nil, err
	}
	code := removeCharacters(codeInput, func(character rune) bool { return !unicode.IsDigit(character) })
	if len(code) != codeLength {
		return nil, errCodeLength
	}
	tokenHashes, err := database.QueryColumn[[]byte](ctx, s.Pool, `
		UPDATE sign_in_tokens SET attempt_count = attempt_count + 1
		WHERE token_hash IN (
			SELECT token_hash FROM sign_in_tokens WHERE email = $1 AND expires_at > now() ORDER BY token_hash FOR UPDATE
		) AND attempt_count < $3
		RETURNING CASE WHEN code_hash = $2 THEN token_hash END`,
		email, s.hashSecret(code), maxAttemptCount)
	if err != nil {
		return nil, err
	}
	if len(tokenHashes) == 0 {
		return nil, errCodeExpired
	}
	index := slices.IndexFunc(tokenHashes, func(tokenHash []byte) bool { return tokenHash != nil })
	if index < 0 {
		return nil, errCodeWrong
	}
	return tokenHashes[index], nil
}

// redeemToken deletes the token and creates the session together. An absent token is errAbsent.
func (s *Service) redeemToken(ctx context.Context, tokenHash []byte, errAbsent error) (bearerToken string, err error) {
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		email, err := database.QueryValue[string](ctx, tx, `
			DELETE FROM sign_in_tokens WHERE token_hash = $1 AND expires_at > now() RETURNING email`, tokenHash)
		if errors.Is(err, pgx.ErrNoRows) {
			return errAbsent
		}
		if err != nil {
			return err
		}
		bearerToken, err = s.CreateSession(ctx, tx, email)
		return err
	})
	return bearerToken, err
}
