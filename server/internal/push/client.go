// Package push sends notifications through a self-hosted gorush gateway.
package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"
)

const (
	// maxBatchSize is the default of gorush's core.max_notification.
	maxBatchSize     = 100
	maxResponseBytes = 1 << 20
	requestTimeout   = 30 * time.Second
)

// deadTokenReasons leaves out BadDeviceToken and DeviceTokenNotForTopic, which a misconfigured
// gateway gets for every live token.
var deadTokenReasons = []string{"Unregistered", "ExpiredToken", "NotRegistered", "Requested entity was not found"}

// Config describes the gateway.
type Config struct {
	// URL is the gateway's base address, without /api/push.
	URL string
	// BearerToken is optional.
	BearerToken string
	// BundleID is the iOS app's bundle identifier, which APNs requires as the topic.
	BundleID string
}

// Result lists failures by Notification.ID. gorush reports them only with core.sync enabled.
type Result struct {
	// DeadTokenIDs had a token that will never work again, so the device can be forgotten.
	DeadTokenIDs []string
	// FailedIDs failed for any other reason.
	FailedIDs []string
}

// Client is safe for concurrent use.
type Client struct {
	config     Config
	httpClient *http.Client
}

// NewClient returns a client for the gateway in config.
func NewClient(config Config) *Client {
	return &Client{config: config, httpClient: &http.Client{Timeout: requestTimeout}}
}

// Send posts notifications in batches. It stops at the first batch that the gateway does not
// take, and then returns the Result of the earlier batches together with the error.
func (c *Client) Send(ctx context.Context, notifications []Notification) (Result, error) {
	var result Result
	payloads, err := buildPayloads(notifications, c.config.BundleID)
	if err != nil {
		return result, err
	}
	for batch := range slices.Chunk(payloads, maxBatchSize) {
		failures, err := c.postBatch(ctx, batch)
		if err != nil {
			return result, fmt.Errorf("post to push gateway: %w", err)
		}
		for _, entry := range failures {
			if slices.Contains(deadTokenReasons, strings.TrimSuffix(entry.Error, ".")) {
				result.DeadTokenIDs = append(result.DeadTokenIDs, entry.ID)
			} else {
				result.FailedIDs = append(result.FailedIDs, entry.ID)
			}
		}
	}
	return result, nil
}

type failure struct {
	ID    string `json:"notif_id"`
	Error string `json:"error"`
}

func (c *Client) postBatch(ctx context.Context, batch []payload) ([]failure, error) {
	body, err := json.Marshal(map[string]any{"notifications": batch})
	if err != nil {
		return nil, err
	}
	endpoint := strings.TrimRight(c.config.URL, "/") + "/api/push"
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(body))
	if err != nil {
		return nil, errors.New("gateway URL is invalid")
	}
	request.Header.Set("Content-Type", "application/json")
	if c.config.BearerToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.config.BearerToken)
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		// The URL is left out because it can hold a proxy's secret.
		if urlError, ok := errors.AsType[*url.Error](err); ok {
			return nil, urlError.Err
		}
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("HTTP status %d", response.StatusCode)
	}
	var decoded struct {
		Logs []failure `json:"logs"`
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&decoded); err != nil {
		return nil, fmt.Errorf("decode response: %w", err)
	}
	return decoded.Logs, nil
}
