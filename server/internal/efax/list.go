package efax

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"time"
)

// MaxPageSize is the most records that the provider returns at once.
const MaxPageSize = 100

// ListOptions selects a page. A zero time is no bound, and a zero Limit is MaxPageSize. The
// provider does not say whether the bounds are inclusive, so overlap intervals and deduplicate.
type ListOptions struct {
	MinCompletedAt time.Time
	MaxCompletedAt time.Time
	Limit          int
	Offset         int
}

// Page is one page of a list.
type Page struct {
	Faxes []Fax
	// MalformedCount is the number of records left out of Faxes because they had no ID.
	MalformedCount int
	// IsFull means that more records may follow. Unlike len(Faxes), it counts malformed records.
	IsFull bool
}

// ListReceived returns received faxes, newest first.
func (c *Client) ListReceived(ctx context.Context, auth Auth, options ListOptions) (Page, error) {
	page, err := c.listFaxes(ctx, auth, "/faxes/received", url.Values{}, options)
	if err != nil {
		return Page{}, fmt.Errorf("list received faxes: %w", err)
	}
	return page, nil
}

func (c *Client) listFaxes(ctx context.Context, auth Auth, path string, query url.Values, options ListOptions) (Page, error) {
	limit := options.Limit
	if limit <= 0 || limit > MaxPageSize {
		limit = MaxPageSize
	}
	setTimestamp(query, "min_completed_timestamp", options.MinCompletedAt)
	setTimestamp(query, "max_completed_timestamp", options.MaxCompletedAt)
	if len(query) > 0 {
		path += "?" + query.Encode()
	}
	call := newFaxRequest(http.MethodGet, path, auth)
	call.header.Set("pagination-limit", strconv.Itoa(limit))
	call.header.Set("pagination-offset", strconv.Itoa(options.Offset))

	body, err := c.execute(ctx, call)
	// An empty list may be a 404 or a 204.
	if errors.Is(err, ErrNotFound) || (err == nil && len(bytes.TrimSpace(body)) == 0) {
		return Page{}, nil
	}
	if err != nil {
		return Page{}, err
	}
	return decodePage(body, limit)
}

func setTimestamp(query url.Values, name string, timestamp time.Time) {
	if !timestamp.IsZero() {
		query.Set(name, timestamp.UTC().Format("2006-01-02T15:04:05.000-0700"))
	}
}

func decodePage(body []byte, limit int) (Page, error) {
	var envelope struct {
		Faxes []json.RawMessage `json:"faxes"`
	}
	if err := decodeJSON(body, &envelope); err != nil {
		return Page{}, err
	}
	page := Page{IsFull: len(envelope.Faxes) >= limit}
	for _, record := range envelope.Faxes {
		if fax, ok := decodeFax(record); ok {
			page.Faxes = append(page.Faxes, fax)
		} else {
			page.MalformedCount++
		}
	}
	return page, nil
}
