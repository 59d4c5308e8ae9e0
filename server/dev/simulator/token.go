package simulator

import (
	"crypto/rand"
	"encoding/base64"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
)

const tokenLifetimeSeconds = 86399

func (s *Simulator) issueToken(current call) response {
	appID, apiKey, _ := current.BasicAuth()
	if current.owner == nil || s.apps[appID].APIKey != apiKey || current.owner.faults.RefuseCredentials {
		return s.newTokenRefusal()
	}
	isForm := strings.HasPrefix(current.Header.Get("Content-Type"), "application/x-www-form-urlencoded")
	if !isForm || string(current.body) != "grant_type=client_credentials" {
		return newErrorResponse(http.StatusBadRequest, "body must be the form grant_type=client_credentials")
	}

	// Like a JWT, the token has three parts and names its app ID.
	token := "simulator." + base64.RawURLEncoding.EncodeToString([]byte(appID)) + "." + rand.Text()
	err := s.updateApp(s.apps[appID], func(updated *app) {
		updated.Token, updated.TokenExpiresAt = token, s.getNow().Add(tokenLifetimeSeconds*time.Second)
	})
	if err != nil {
		return newInternalErrorResponse(err)
	}
	body := object{
		"access_token": token, "token_type": "bearer", "expires_in": tokenLifetimeSeconds, "scope": "read write",
		"secret_id": uuid.NewString(), "app_id": appID, "jti": uuid.NewString(),
	}
	if s.behavior.has(ExpiresInString) {
		body["expires_in"] = strconv.Itoa(tokenLifetimeSeconds)
	}
	return newJSONResponse(http.StatusOK, body)
}

func (s *Simulator) newTokenRefusal() response {
	statusCode := http.StatusUnauthorized
	switch {
	case s.behavior.has(TokenRefusalNonJSON):
		return newHTMLResponse(statusCode)
	case s.behavior.has(TokenRefusal400):
		statusCode = http.StatusBadRequest
	case s.behavior.has(TokenRefusal403):
		statusCode = http.StatusForbidden
	}
	return newErrorResponse(statusCode, "bad credentials")
}

// requireToken answers 401 for a bad token, and 403 for a user ID outside the token's app ID.
func (s *Simulator) requireToken(handler providerHandler) providerHandler {
	return func(current call) response {
		tokenApp := s.findTokenApp(strings.TrimPrefix(current.Header.Get("Authorization"), "Bearer "))
		switch {
		case tokenApp == nil:
			return newErrorResponse(http.StatusUnauthorized, "token is invalid or expired")
		case current.owner == nil || current.owner.AppID != tokenApp.ID:
			return newErrorResponse(http.StatusForbidden, "user-id does not belong to this app ID")
		case current.owner.faults.RefuseCredentials:
			return newErrorResponse(http.StatusUnauthorized, "token is revoked")
		}
		return handler(current)
	}
}

// findTokenApp returns nil unless token is the current, unexpired token of an app.
func (s *Simulator) findTokenApp(token string) *app {
	encodedAppID, _, _ := strings.Cut(strings.TrimPrefix(token, "simulator."), ".")
	appID, err := base64.RawURLEncoding.DecodeString(encodedAppID)
	candidate := s.apps[string(appID)]
	if err != nil || candidate == nil || candidate.Token != token || !s.getNow().Before(candidate.TokenExpiresAt) {
		return nil
	}
	return candidate
}
