package efax

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
)

// SendRequest is one document for one destination.
type SendRequest struct {
	// ToNumber is in E.164.
	ToNumber string
	// PDF must be flat and unencrypted, and already include any cover sheet.
	PDF []byte
	// Reference lets FindSent locate the fax. The provider does not deduplicate on it.
	Reference string
}

// Send submits a fax at most once and returns its ID, which means accepted, not delivered.
// After ErrUncertain the fax may exist: call FindSent, and do not call Send again.
func (c *Client) Send(ctx context.Context, auth Auth, fax SendRequest) (faxID string, err error) {
	call := newFaxRequest(http.MethodPost, "/faxes", auth)
	call.header.Set("Content-Type", "application/json")
	call.isTransfer, call.isSend = true, true
	call.body, err = json.Marshal(map[string]any{
		"destinations": []map[string]any{{"fax_number": formatDestination(fax.ToNumber)}},
		"documents":    []map[string]any{{"document_type": "PDF", "document_content": fax.PDF}},
		"fax_options":  map[string]any{"image_resolution": "FINE", "include_cover_page": false},
		"client_data":  map[string]any{"client_reference_id": fax.Reference},
	})
	if err != nil {
		return "", fmt.Errorf("send fax: %w: %w", ErrRejected, err)
	}

	var accepted []struct {
		FaxID scalar `json:"fax_id"`
	}
	if err := c.fetchJSON(ctx, call, &accepted); err != nil {
		return "", fmt.Errorf("send fax: %w", err)
	}
	if len(accepted) == 0 || accepted[0].FaxID == "" {
		return "", fmt.Errorf("send fax: %w: response has no fax_id", ErrUncertain)
	}
	return string(accepted[0].FaxID), nil
}

// formatDestination follows the provider's documentation: a plus sign only outside North America.
func formatDestination(number string) string {
	if strings.HasPrefix(number, "+1") {
		return number[1:]
	}
	return number
}

// Cancel asks the provider to stop a transmission. The fax may still be delivered, so read the
// outcome from GetMetadata. A fax that has already finished is ErrConflict.
func (c *Client) Cancel(ctx context.Context, auth Auth, faxID string) error {
	if _, err := c.execute(ctx, newFaxRequest(http.MethodPost, buildFaxPath(faxID, "/cancel"), auth)); err != nil {
		return fmt.Errorf("cancel fax: %w", err)
	}
	return nil
}
