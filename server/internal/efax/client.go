// Package efax is a stateless client for the eFax Corporate Fax Services API. It stores no token
// and repeats no send: the caller decides both from the error classes in errors.go.
package efax

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/http/httptrace"
	"net/url"
	"strings"
	"sync/atomic"
	"time"
	"unicode"
)

const (
	// RequestTimeout bounds each request that carries no document.
	RequestTimeout = 10 * time.Second
	// TransferTimeout bounds GetImage and Send.
	TransferTimeout = 2 * time.Minute

	maxResponseBytes = 4 << 20
	// maxTransferBytes is the provider's own limit for a base64 payload.
	maxTransferBytes = 100 << 20
	// maxIdleConnections covers the workers of one instance; net/http keeps 2 by default.
	maxIdleConnections = 100
)

// Auth selects the account of a request.
type Auth struct {
	Token  string
	UserID string
}

// Client is safe for concurrent use.
type Client struct {
	baseURL       string
	pooledHTTP    *http.Client
	singleUseHTTP *http.Client
}

// NewClient returns a client for the API at baseURL, such as "https://api.securedocex.com".
func NewClient(baseURL string) *Client {
	pooled := http.DefaultTransport.(*http.Transport).Clone()
	pooled.MaxIdleConnsPerHost = maxIdleConnections

	// net/http replays a request only on a reused connection or over HTTP/2, so a send gets a new
	// HTTP/1.1 connection. That also keeps a stale idle connection from making a send uncertain.
	singleUse := &http.Transport{Proxy: http.ProxyFromEnvironment, DisableKeepAlives: true, Protocols: &http.Protocols{}}
	singleUse.Protocols.SetHTTP1(true)

	return &Client{
		baseURL:       strings.TrimRight(baseURL, "/"),
		pooledHTTP:    &http.Client{Transport: pooled, CheckRedirect: refuseRedirect},
		singleUseHTTP: &http.Client{Transport: singleUse, CheckRedirect: refuseRedirect},
	}
}

// refuseRedirect keeps a 307 from repeating a send, and credentials from reaching another host.
func refuseRedirect(*http.Request, []*http.Request) error {
	return http.ErrUseLastResponse
}

type request struct {
	method string
	path   string
	header http.Header
	body   []byte
	// isTransfer selects the timeout and response limit for documents.
	isTransfer bool
	// isSend selects the connection on which net/http cannot replay the request.
	isSend bool
}

func newFaxRequest(method, path string, auth Auth) request {
	header := http.Header{}
	header.Set("Authorization", "Bearer "+auth.Token)
	header.Set("user-id", auth.UserID)
	return request{method: method, path: path, header: header}
}

func buildFaxPath(faxID, suffix string) string {
	return "/faxes/" + url.PathEscape(faxID) + suffix
}

// execute returns the body of a 2xx response, or a classified error.
func (c *Client) execute(ctx context.Context, call request) ([]byte, error) {
	if strings.ContainsFunc(call.header.Get("user-id"), unicode.IsControl) {
		return nil, fmt.Errorf("%w: user ID contains a control character", ErrForbidden)
	}
	httpClient, timeout, maxBytes := c.pooledHTTP, RequestTimeout, int64(maxResponseBytes)
	if call.isTransfer {
		timeout, maxBytes = TransferTimeout, maxTransferBytes
	}
	if call.isSend {
		httpClient = c.singleUseHTTP
	}
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	var hasConnected atomic.Bool
	ctx = httptrace.WithClientTrace(ctx, &httptrace.ClientTrace{
		GotConn: func(httptrace.GotConnInfo) { hasConnected.Store(true) },
	})

	httpRequest, err := http.NewRequestWithContext(ctx, call.method, c.baseURL+call.path, bytes.NewReader(call.body))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnreachable, removeURL(err))
	}
	httpRequest.Header = call.header
	httpRequest.Header.Set("Accept", "application/json")
	response, err := httpClient.Do(httpRequest)
	if err != nil {
		if !hasConnected.Load() {
			return nil, fmt.Errorf("%w: %w", ErrUnreachable, removeURL(err))
		}
		return nil, fmt.Errorf("%w: %w", ErrUncertain, removeURL(err))
	}
	defer response.Body.Close()
	return readResponse(response, maxBytes)
}

func readResponse(response *http.Response, maxBytes int64) ([]byte, error) {
	if response.StatusCode < 200 || response.StatusCode > 299 {
		return nil, &statusError{
			class:      classifyStatus(response.StatusCode),
			statusCode: response.StatusCode,
			retryAfter: parseRetryAfter(response.Header.Get("Retry-After")),
		}
	}
	body, err := io.ReadAll(io.LimitReader(response.Body, maxBytes+1))
	if err != nil {
		return nil, fmt.Errorf("%w: read response: %w", ErrUncertain, err)
	}
	if int64(len(body)) > maxBytes {
		return nil, fmt.Errorf("%w: response exceeds %d bytes", ErrUncertain, maxBytes)
	}
	return body, nil
}

func (c *Client) fetchJSON(ctx context.Context, call request, target any) error {
	body, err := c.execute(ctx, call)
	if err != nil {
		return err
	}
	return decodeJSON(body, target)
}

func decodeJSON(body []byte, target any) error {
	if err := json.Unmarshal(body, target); err != nil {
		return fmt.Errorf("%w: decode response: %w", ErrUncertain, err)
	}
	return nil
}

// removeURL drops the request's URL from err, since a base URL can hold a proxy's secret.
func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
