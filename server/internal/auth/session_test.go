package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"faxroom/server/internal/auth"
)

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	server, _ := setup(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	phone.Delete("/auth/session").RequireSuccess()

	phone.Get("/me").RequireError(http.StatusUnauthorized)
	tablet.Get("/me").RequireSuccess()
}

func TestExpiredSessionIsRefused(t *testing.T) {
	server, _ := setup(t)
	client := server.SignIn(email)
	server.ExecSQL(`UPDATE sessions SET expires_at = now()`)

	client.Get("/me").RequireError(http.StatusUnauthorized)
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	server, _ := setup(t)
	other := auth.Service{SessionSecret: []byte("another secret")}
	token, err := other.CreateSession(t.Context(), server.App.Pool, email)
	require.NoError(t, err)

	server.NewClient(token).Get("/me").RequireError(http.StatusUnauthorized)
}
