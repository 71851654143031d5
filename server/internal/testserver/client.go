package testserver

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
)

// Client calls the API as one user. Every response is validated against openapi.yaml.
type Client struct {
	api.Session

	t         testing.TB
	serverURL string
	header    http.Header
}

// NewClient returns a client that uses the access token of session.
func (s *Server) NewClient(session api.Session) *Client {
	return &Client{Session: session, t: s.t, serverURL: s.URL, header: http.Header{}}
}

// NewAnonymousClient returns a client that sends no access token.
func (s *Server) NewAnonymousClient() *Client {
	return s.NewClient(api.Session{})
}

// WithHeader returns a copy of c that sends a header with each request.
func (c *Client) WithHeader(name, value string) *Client {
	client := *c
	client.header = c.header.Clone()
	client.header.Set(name, value)
	return &client
}

// WithIdempotencyKey returns a copy of c that sends key with each request.
func (c *Client) WithIdempotencyKey(key string) *Client {
	return c.WithHeader("Idempotency-Key", key)
}

// WithServerURL returns a copy of c that calls another instance.
func (c *Client) WithServerURL(serverURL string) *Client {
	client := *c
	client.serverURL = serverURL
	return &client
}

// Get sends a GET.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST with body, which may be nil, as JSON.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT with body as JSON.
func (c *Client) Put(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Patch sends a PATCH with body as JSON.
func (c *Client) Patch(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends body, which may be nil, as JSON.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.t.Helper()
	response, err := c.TrySendJSON(method, path, body)
	require.NoError(c.t, err)
	return response
}

// TrySendJSON is SendJSON for a call whose connection is expected to fail.
func (c *Client) TrySendJSON(method, path string, body any) (*Response, error) {
	c.t.Helper()
	var encoded bytes.Buffer
	if body != nil {
		require.NoError(c.t, json.NewEncoder(&encoded).Encode(body))
	}
	return c.TrySendBody(method, path, "application/json", &encoded)
}

// Upload posts content as the app does: a fileName field, then a file part.
func (c *Client) Upload(path, fileName string, content []byte) *Response {
	c.t.Helper()
	response, err := c.TryUpload(path, fileName, content)
	require.NoError(c.t, err)
	return response
}

// TryUpload is Upload for a call whose connection is expected to fail.
func (c *Client) TryUpload(path, fileName string, content []byte) (*Response, error) {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(c.t, form.WriteField("fileName", fileName))
	filePart, err := form.CreateFormFile("file", "upload")
	require.NoError(c.t, err)
	_, err = filePart.Write(content)
	require.NoError(c.t, err)
	require.NoError(c.t, form.Close())
	return c.TrySendBody(http.MethodPost, path, form.FormDataContentType(), &body)
}

// SendBody sends body as it is.
func (c *Client) SendBody(method, path, contentType string, body io.Reader) *Response {
	c.t.Helper()
	response, err := c.TrySendBody(method, path, contentType, body)
	require.NoError(c.t, err)
	return response
}

// TrySendBody is SendBody for a call whose connection is expected to fail.
func (c *Client) TrySendBody(method, path, contentType string, body io.Reader) (*Response, error) {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.serverURL+path, body)
	require.NoError(c.t, err)
	request.Header = c.header.Clone()
	request.Header.Set("Content-Type", contentType)
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}

	// The transport, unlike http.Client, follows no redirect.
	httpResponse, err := http.DefaultTransport.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return nil, fmt.Errorf("read response of %s %s: %w", method, path, err)
	}
	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: c.t}
	response.assertMatchesSpec(request)
	return response, nil
}
