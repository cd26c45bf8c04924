package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	contract "tercet/server/api"
	"tercet/server/internal/api"
)

// JSON is a request body.
type JSON = map[string]any

// Client sends requests as one user, or without a token.
type Client struct {
	Server *Server
	ID     uuid.UUID
	Email  string
	Token  string
}

// Response is a completed exchange.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// RequestOption edits a request before it is sent.
type RequestOption func(*http.Request)

// WithHeader sets a request header.
func WithHeader(name, value string) RequestOption {
	return func(request *http.Request) { request.Header.Set(name, value) }
}

// WithNewIdempotencyKey sets a random key, which is the same on every request that gets this option.
func WithNewIdempotencyKey() RequestOption {
	return WithHeader("Idempotency-Key", uuid.NewString())
}

// NewAnonymousClient returns a client without a token.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{Server: s}
}

// WithServer returns a client with the same session that talks to another server.
func (c *Client) WithServer(server *Server) *Client {
	return &Client{Server: server, ID: c.ID, Email: c.Email, Token: c.Token}
}

// Send requests a path under the API's base path, and validates the response against the contract.
// body is nil, raw bytes, an io.Reader, or a value to encode as JSON.
func (c *Client) Send(t testing.TB, method, path string, body any, options ...RequestOption) Response {
	t.Helper()
	return c.SendToURL(t, method, c.Server.URL+contract.BasePath+path, body, options...)
}

// SendToURL is Send for an absolute URL, which may be outside the API. It follows no redirect.
func (c *Client) SendToURL(t testing.TB, method, url string, body any, options ...RequestOption) Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, url, encodeBody(t, body))
	require.NoError(t, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for _, option := range options {
		option(request)
	}

	received, err := c.Server.httpClient.Do(request)
	require.NoError(t, err)
	defer func() { _ = received.Body.Close() }()
	response := Response{Status: received.StatusCode, Header: received.Header}
	response.Body, err = io.ReadAll(received.Body)
	require.NoError(t, err)
	validateResponse(t, request, response)
	return response
}

// SendRequest sends a request that must succeed, and returns its decoded body.
func SendRequest[Result any](t testing.TB, client *Client, method, path string, body any, options ...RequestOption) Result {
	t.Helper()
	return DecodeBody[Result](t, client.Send(t, method, path, body, options...).RequireSuccess(t))
}

// DecodeBody returns a response's JSON body, or the zero value for an empty body.
func DecodeBody[Result any](t testing.TB, response Response) Result {
	t.Helper()
	var result Result
	if len(response.Body) > 0 {
		require.NoError(t, json.Unmarshal(response.Body, &result))
	}
	return result
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess(t testing.TB) Response {
	t.Helper()
	require.Equal(t, 2, r.Status/100, "expected a 2xx status, received %d: %s", r.Status, r.Body)
	return r
}

// RequireProblem fails the test unless the response is a problem with that status and code.
func (r Response) RequireProblem(t testing.TB, status int, code string) api.Problem {
	t.Helper()
	require.Equal(t, status, r.Status, "body: %s", r.Body)
	problem := DecodeBody[api.Problem](t, r)
	require.Equal(t, code, problem.Code)
	return problem
}

// RequireFieldError fails the test unless the response is a 422 that names field.
func (r Response) RequireFieldError(t testing.TB, field string) api.FieldError {
	t.Helper()
	problem := r.RequireProblem(t, http.StatusUnprocessableEntity, "validation_failed")
	require.NotNil(t, problem.FieldErrors)
	for _, fieldError := range *problem.FieldErrors {
		if fieldError.Field == field {
			return fieldError
		}
	}
	require.Failf(t, "missing field error", "expected field %q in %s", field, r.Body)
	return api.FieldError{}
}

func encodeBody(t testing.TB, body any) io.Reader {
	t.Helper()
	switch typed := body.(type) {
	case nil:
		return nil
	case []byte:
		return bytes.NewReader(typed)
	case io.Reader:
		return typed
	default:
		encoded, err := json.Marshal(body)
		require.NoError(t, err)
		return bytes.NewReader(encoded)
	}
}
