package simulator

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
)

// Client controls a Simulator in another process. Each method calls the Simulator method of the
// same name.
type Client struct {
	// BaseURL is the simulator's address, such as "http://127.0.0.1:8091".
	BaseURL string
}

func (c Client) AddAccount(ctx context.Context, added Account) error {
	return c.call(ctx, http.MethodPost, "accounts", added, nil)
}

func (c Client) SetBehavior(ctx context.Context, behavior Behavior) error {
	return c.call(ctx, http.MethodPut, "behavior", behavior, nil)
}

func (c Client) SetAPIKey(ctx context.Context, appID, apiKey string) error {
	return c.call(ctx, http.MethodPut, "apps/"+url.PathEscape(appID)+"/api-key", apiKey, nil)
}

func (c Client) InvalidateToken(ctx context.Context, appID string) error {
	return c.call(ctx, http.MethodDelete, "apps/"+url.PathEscape(appID)+"/token", nil, nil)
}

func (c Client) ReceiveFax(ctx context.Context, userID string, inbound InboundFax) (faxID string, err error) {
	err = c.call(ctx, http.MethodPost, buildAccountPath(userID, "inbound"), inbound, &faxID)
	return faxID, err
}

func (c Client) SetFaults(ctx context.Context, userID string, faults Faults) error {
	return c.call(ctx, http.MethodPut, buildAccountPath(userID, "faults"), faults, nil)
}

func (c Client) ListTransmissions(ctx context.Context, userID string) (transmissions []Transmission, err error) {
	err = c.call(ctx, http.MethodGet, buildAccountPath(userID, "transmissions"), nil, &transmissions)
	return transmissions, err
}

func (c Client) GetRequestCounts(ctx context.Context, userID string) (counts RequestCounts, err error) {
	err = c.call(ctx, http.MethodGet, buildAccountPath(userID, "request-counts"), nil, &counts)
	return counts, err
}

func (c Client) GetFaxState(ctx context.Context, faxID string) (state FaxState, err error) {
	err = c.call(ctx, http.MethodGet, "faxes/"+url.PathEscape(faxID), nil, &state)
	return state, err
}

func buildAccountPath(userID, resource string) string {
	return "accounts/" + url.PathEscape(userID) + "/" + resource
}

func (c Client) call(ctx context.Context, method, path string, input, output any) error {
	var requestBody bytes.Buffer
	if input != nil {
		if err := json.NewEncoder(&requestBody).Encode(input); err != nil {
			return err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+"/control/"+path, &requestBody)
	if err != nil {
		return err
	}
	result, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer result.Body.Close()
	body, err := io.ReadAll(result.Body)
	switch {
	case err != nil:
		return err
	case result.StatusCode == http.StatusNotFound:
		return fmt.Errorf("%s /control/%s: %w", method, path, ErrNotFound)
	case result.StatusCode != http.StatusOK:
		return fmt.Errorf("%s /control/%s: HTTP status %d: %s", method, path, result.StatusCode, bytes.TrimSpace(body))
	case output == nil:
		return nil
	}
	return json.Unmarshal(body, output)
}
