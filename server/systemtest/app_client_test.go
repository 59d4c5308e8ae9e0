//go:build system

package systemtest_test

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
	"faxroom/server/systemtest"
)

const (
	appRequestTimeout = 15 * time.Second
	minRetryDelay     = 100 * time.Millisecond
	maxRetryDelay     = 2 * time.Second
)

type faxesByID map[uuid.UUID]openapi.Fax

// appClient behaves like the app behind a round-robin load balancer: it repeats a failed request
// with the same idempotency key, and keeps a local list current with the sync loop.
type appClient struct {
	instances    []*systemtest.Instance
	token        string
	requestCount atomic.Int64
	retryCount   atomic.Int64

	mutex sync.Mutex
	faxes faxesByID
}

// send returns the first response that the app would not retry.
func (c *appClient) send(ctx context.Context, method, path string, body any) (apitest.Response, error) {
	idempotencyKey := uuid.New()
	for delay := minRetryDelay; ; delay = min(2*delay, maxRetryDelay) {
		instance := c.instances[int(c.requestCount.Add(1))%len(c.instances)]
		requestCtx, cancel := context.WithTimeout(ctx, appRequestTimeout)
		response, err := instance.NewClient(c.token).WithKey(idempotencyKey).Send(requestCtx, method, path, body)
		cancel()
		if err == nil && response.Status < http.StatusInternalServerError && response.Status != http.StatusTooManyRequests {
			return response, nil
		}
		select {
		case <-ctx.Done():
			return response, fmt.Errorf("%s %s: last status %d: %w", method, path, response.Status, ctx.Err())
		case <-time.After(delay):
			c.retryCount.Add(1)
		}
	}
}

// call is send for a request that must succeed. It decodes the response into result unless that is nil.
func (c *appClient) call(ctx context.Context, method, path string, body, result any) error {
	response, err := c.send(ctx, method, path, body)
	switch {
	case err != nil:
		return err
	case response.Status >= http.StatusMultipleChoices:
		return fmt.Errorf("%s %s: status %d: %s", method, path, response.Status, response.Body)
	case result == nil:
		return nil
	}
	return json.Unmarshal(response.Body, result)
}

// fetchFaxes loads every page of Inbox and Sent, and returns the sync cursor of the first.
func (c *appClient) fetchFaxes(ctx context.Context) (faxes faxesByID, syncCursor string, err error) {
	faxes = faxesByID{}
	for _, filter := range []string{"all", "sent"} {
		for query := (url.Values{"filter": {filter}}); ; {
			var page openapi.FaxList
			if err := c.call(ctx, http.MethodGet, "/faxes?"+query.Encode(), nil, &page); err != nil {
				return nil, "", err
			}
			if syncCursor == "" {
				syncCursor = page.SyncCursor
			}
			for _, fax := range page.Faxes {
				faxes[fax.ID] = fax
			}
			if page.NextCursor == nil {
				break
			}
			query.Set("cursor", *page.NextCursor)
		}
	}
	return faxes, syncCursor, nil
}

// runSyncLoop returns only with an error, which is ctx's unless the server refused a request.
func (c *appClient) runSyncLoop(ctx context.Context) error {
	for {
		faxes, syncCursor, err := c.fetchFaxes(ctx)
		if err != nil {
			return err
		}
		c.mutex.Lock()
		c.faxes = faxes
		c.mutex.Unlock()
		if err := c.syncUntilReset(ctx, syncCursor); err != nil {
			return err
		}
	}
}

func (c *appClient) syncUntilReset(ctx context.Context, syncCursor string) error {
	for {
		var changes openapi.FaxList
		if err := c.call(ctx, http.MethodGet, "/faxes?timeoutSeconds=5&since="+syncCursor, nil, &changes); err != nil || changes.IsReset {
			return err
		}
		c.mutex.Lock()
		for _, fax := range changes.Faxes {
			c.faxes[fax.ID] = fax
		}
		for _, faxID := range changes.DeletedFaxIDs {
			delete(c.faxes, faxID)
		}
		c.mutex.Unlock()
		syncCursor = changes.SyncCursor
	}
}

func (c *appClient) copyFaxes() faxesByID {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return maps.Clone(c.faxes)
}

// waitForFax returns the first fax in the local list that matches.
func (c *appClient) waitForFax(ctx context.Context, description string, matches func(openapi.Fax) bool) (found openapi.Fax, err error) {
	err = waitUntil(ctx, description, func() bool {
		c.mutex.Lock()
		defer c.mutex.Unlock()
		for _, found = range c.faxes {
			if matches(found) {
				return true
			}
		}
		return false
	})
	return found, err
}

// waitUntil is apitest.WaitUntil for any goroutine, with the deadline of ctx.
func waitUntil(ctx context.Context, description string, isSatisfied func() bool) error {
	for !isSatisfied() {
		select {
		case <-ctx.Done():
			return fmt.Errorf("wait until %s: %w", description, context.Cause(ctx))
		case <-time.After(250 * time.Millisecond):
		}
	}
	return nil
}
