package apitest

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/environment"
	"faxroom/server/internal/openapi"
)

// Client calls the API as one account. Its Actor is as it was at sign-in.
type Client struct {
	environment.Login
	t       testing.TB
	baseURL string
	header  http.Header
}

// RawBody is a request body that is sent as it is. Any other body is encoded as JSON.
type RawBody struct {
	ContentType string
	Content     []byte
}

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a client of the server at baseURL that sends token, which may be empty.
func NewClient(t testing.TB, baseURL, token string) Client {
	return Client{Login: environment.Login{Token: token}, t: t, baseURL: baseURL}
}

// NewClient returns a client that sends token, which may be empty.
func (s *Server) NewClient(token string) Client {
	return NewClient(s.t, s.URL, token)
}

func (s *Server) newLoginClient(login environment.Login) Client {
	return Client{Login: login, t: s.t, baseURL: s.URL}
}

// SignIn returns a client with a new session for email.
func (s *Server) SignIn(email string) Client {
	s.t.Helper()
	login, err := s.Environment.SignIn(s.t.Context(), environment.Person{Email: email})
	require.NoError(s.t, err)
	return s.newLoginClient(login)
}

// WithHeader returns a copy of the client that also sends a header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	if c.header == nil {
		c.header = http.Header{}
	}
	c.header.Set(name, value)
	return c
}

// WithKey returns a copy of the client that repeats one Idempotency-Key. By default each request has a new one.
func (c Client) WithKey(key uuid.UUID) Client {
	return c.WithHeader("Idempotency-Key", key.String())
}

func (c Client) Get(path string) Response             { return c.Do(http.MethodGet, path, nil) }
func (c Client) Post(path string, body any) Response  { return c.Do(http.MethodPost, path, body) }
func (c Client) Put(path string, body any) Response   { return c.Do(http.MethodPut, path, body) }
func (c Client) Patch(path string, body any) Response { return c.Do(http.MethodPatch, path, body) }
func (c Client) Delete(path string) Response          { return c.Do(http.MethodDelete, path, nil) }

// Do sends one request. body is nil, a RawBody, or a value to encode as JSON.
func (c Client) Do(method, path string, body any) Response {
	c.t.Helper()
	response, err := c.Send(c.t.Context(), method, path, body)
	require.NoError(c.t, err)
	return response
}

// Send is Do for a request whose connection may fail.
func (c Client) Send(ctx context.Context, method, path string, body any) (Response, error) {
	raw, isRaw := body.(RawBody)
	if !isRaw && body != nil {
		content, err := json.Marshal(body)
		if err != nil {
			return Response{}, err
		}
		raw = RawBody{ContentType: "application/json", Content: content}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+path, bytes.NewReader(raw.Content))
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Authorization", "Bearer "+c.Token)
	request.Header.Set("Content-Type", raw.ContentType)
	request.Header.Set("Idempotency-Key", uuid.NewString())
	for name, values := range c.header {
		request.Header[name] = values
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: content, t: c.t}, err
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() Response {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %s", r.Body)
	return r
}

// RequireError fails the test unless the response has expectedStatus, and returns its error body.
func (r Response) RequireError(expectedStatus int) openapi.Error {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.500s", r.Body)
	var body openapi.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	return body
}

// Decode returns the JSON body of a response that must be successful.
func Decode[T any](response Response) T {
	response.t.Helper()
	var value T
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess().Body, &value))
	return value
}
