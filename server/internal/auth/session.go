package auth

import (
	"context"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
)

const sessionLifetime = 365 * 24 * time.Hour

// ErrUnauthenticated means that the bearer token is absent, invalid or revoked.
var ErrUnauthenticated = apperror.New(apperror.CodeUnauthenticated, "You've been signed out. Sign in again to continue.")

// CreateSession returns a bearer token for the account of email, creating the account if it is new.
// The caller has verified and lower-cased email.
func (s *Service) CreateSession(ctx context.Context, querier database.Querier, email string) (string, error) {
	localPart, _, _ := strings.Cut(email, "@")
	sessionID, err := database.QueryValue[uuid.UUID](ctx, querier, `
		WITH account AS (
			INSERT INTO accounts (email, display_name) VALUES ($1, left(initcap(translate($2, '._', '  ')), 60))
			ON CONFLICT (email) DO UPDATE SET email = excluded.email
			RETURNING id
		)
		INSERT INTO sessions (account_id, expires_at) SELECT id, $3 FROM account RETURNING id`,
		email, localPart, time.Now().Add(sessionLifetime))
	if err != nil {
		return "", err
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: sessionID.String()}).SignedString(s.SessionSecret)
}

// ParseToken verifies the signature of token and returns the ID of the session row that it names.
// The session is valid only while that row exists and has not expired.
func (s *Service) ParseToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.SessionSecret, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name})); err != nil {
		return uuid.Nil, ErrUnauthenticated
	}
	return uuid.Parse(claims.ID)
}

// SignOut revokes a session, and with it the session's push token.
func (s *Service) SignOut(ctx context.Context, sessionID uuid.UUID) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, sessionID)
	return err
}
