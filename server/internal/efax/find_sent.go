package efax

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"time"
)

const (
	// clockSkewMargin allows for the provider's clock being behind ours.
	clockSkewMargin    = time.Hour
	maxSearchPageCount = 100
)

type sentSearch struct {
	statusFilter string
	// hasTimeBound is false for unfinished faxes, which have no completion time.
	hasTimeBound bool
	// mayBeRejected marks a filter that the provider is not known to accept.
	mayBeRejected bool
}

// sentSearches is in life-cycle order, so a fax that advances during the search is still found.
var sentSearches = []sentSearch{
	{statusFilter: "", hasTimeBound: true, mayBeRejected: true},
	{statusFilter: "NEW"},
	{statusFilter: "INPROGRESS", mayBeRejected: true},
	{statusFilter: misspeltInProgress, mayBeRejected: true},
	{statusFilter: "COMPLETE", hasTimeBound: true},
	{statusFilter: "ERROR", hasTimeBound: true},
	{statusFilter: "CANCELED", hasTimeBound: true},
}

// FindSent searches for the fax that a Send with reference created at or after attemptedAt.
// No match is ErrNotFound, which does not prove that the send failed: the list can lag.
func (c *Client) FindSent(ctx context.Context, auth Auth, reference string, attemptedAt time.Time) (Fax, error) {
	if reference == "" {
		return Fax{}, fmt.Errorf("find sent fax: %w: reference is empty", ErrRejected)
	}
	for _, search := range sentSearches {
		fax, err := c.searchSent(ctx, auth, search, reference, attemptedAt)
		if errors.Is(err, ErrNotFound) || (search.mayBeRejected && errors.Is(err, ErrRejected)) {
			continue
		}
		if err != nil {
			return Fax{}, fmt.Errorf("find sent fax: %w", err)
		}
		return fax, nil
	}
	return Fax{}, fmt.Errorf("find sent fax: %w", ErrNotFound)
}

func (c *Client) searchSent(ctx context.Context, auth Auth, search sentSearch, reference string, attemptedAt time.Time) (Fax, error) {
	query := url.Values{"client_reference_id": {reference}}
	if search.statusFilter != "" {
		query.Set("transmission_status", search.statusFilter)
	}
	var options ListOptions
	if search.hasTimeBound && !attemptedAt.IsZero() {
		options.MinCompletedAt = attemptedAt.Add(-clockSkewMargin)
	}
	for pageIndex := range maxSearchPageCount {
		options.Offset = pageIndex * MaxPageSize
		page, err := c.listFaxes(ctx, auth, "/faxes/sent", query, options)
		if err != nil {
			return Fax{}, err
		}
		// The provider may ignore the reference filter or match a substring.
		for _, fax := range page.Faxes {
			if fax.Reference == reference {
				return fax, nil
			}
		}
		if !page.IsFull {
			return Fax{}, ErrNotFound
		}
	}
	return Fax{}, fmt.Errorf("%w: sent list exceeds %d pages", ErrUncertain, maxSearchPageCount)
}
