package efax

import (
	"context"
	"encoding/base64"
	"errors"
	"fmt"
	"net/http"
	"time"
)

// documentedTokenLifetime applies when the response has no usable expires_in.
const documentedTokenLifetime = 24 * time.Hour

// Token is a bearer token for one app ID.
type Token struct {
	Value     string
	ExpiresAt time.Time
}

// RequestToken obtains a token, which invalidates every earlier token of appID.
// A wrong appID or apiKey is ErrTokenRefused.
func (c *Client) RequestToken(ctx context.Context, appID, apiKey string) (Token, error) {
	header := http.Header{}
	header.Set("Authorization", "Basic "+base64.StdEncoding.EncodeToString([]byte(appID+":"+apiKey)))
	header.Set("Content-Type", "application/x-www-form-urlencoded")
	call := request{method: http.MethodPost, path: "/tokens", header: header, body: []byte("grant_type=client_credentials")}
	var response struct {
		AccessToken string `json:"access_token"`
		ExpiresIn   scalar `json:"expires_in"`
	}

	requestedAt := time.Now()
	if err := c.fetchJSON(ctx, call, &response); err != nil {
		return Token{}, fmt.Errorf("request provider token: %w", classifyTokenError(err))
	}
	if response.AccessToken == "" {
		return Token{}, fmt.Errorf("request provider token: %w: response has no access_token", ErrUncertain)
	}
	lifetime := time.Duration(response.ExpiresIn.toCount()) * time.Second
	if lifetime == 0 {
		lifetime = documentedTokenLifetime
	}
	return Token{Value: response.AccessToken, ExpiresAt: requestedAt.Add(lifetime)}, nil
}

// classifyTokenError accepts three statuses because the one for wrong credentials is undocumented.
func classifyTokenError(err error) error {
	if failure, ok := errors.AsType[*statusError](err); ok {
		switch failure.statusCode {
		case http.StatusBadRequest, http.StatusUnauthorized, http.StatusForbidden:
			return &statusError{class: ErrTokenRefused, statusCode: failure.statusCode}
		}
	}
	return err
}
