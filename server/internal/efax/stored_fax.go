package efax

import (
	"context"
	"errors"
	"fmt"
	"net/http"
)

// Format is a file format in which the provider serves a fax.
type Format string

// The values are those of the desired_format parameter.
const (
	FormatPDF  Format = "PDF"
	FormatTIFF Format = "TIFF"
)

// GetMetadata returns the record of a received or sent fax.
func (c *Client) GetMetadata(ctx context.Context, auth Auth, faxID string) (Fax, error) {
	body, err := c.execute(ctx, newFaxRequest(http.MethodGet, buildFaxPath(faxID, "/metadata"), auth))
	if err != nil {
		return Fax{}, fmt.Errorf("get fax metadata: %w", err)
	}
	fax, ok := decodeFax(body)
	if !ok {
		return Fax{}, fmt.Errorf("get fax metadata: %w: response has no fax_id", ErrUncertain)
	}
	return fax, nil
}

// GetImage returns the document of a fax. The provider then marks the fax as downloaded.
func (c *Client) GetImage(ctx context.Context, auth Auth, faxID string, format Format) ([]byte, error) {
	call := newFaxRequest(http.MethodGet, buildFaxPath(faxID, "/image?desired_format="+string(format)), auth)
	call.isTransfer = true
	var response struct {
		// Image is a pointer so that a zero-byte document differs from a response without one.
		Image *[]byte `json:"image"`
	}
	if err := c.fetchJSON(ctx, call, &response); err != nil {
		return nil, fmt.Errorf("get %s image: %w", format, err)
	}
	if response.Image == nil {
		return nil, fmt.Errorf("get %s image: %w: response has no image", format, ErrUncertain)
	}
	return *response.Image, nil
}

// Delete removes a fax from the provider. It is idempotent: a 404 counts as success.
func (c *Client) Delete(ctx context.Context, auth Auth, faxID string) error {
	_, err := c.execute(ctx, newFaxRequest(http.MethodDelete, buildFaxPath(faxID, ""), auth))
	if err != nil && !errors.Is(err, ErrNotFound) {
		return fmt.Errorf("delete fax: %w", err)
	}
	return nil
}
