package apitest

import (
	"bytes"
	"encoding/json"
	"image"
	"image/png"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
)

// JSON is a JSON object.
type JSON = map[string]any

// Client sends requests as one user on one device. A body is any value that encoding/json can
// marshal, or nil for none.
type Client struct {
	ID           uuid.UUID
	Email        string
	AccessToken  string
	RefreshToken string

	server *Server
}

// WithServer returns a copy of the client that calls another instance.
func (c *Client) WithServer(server *Server) *Client {
	copied := *c
	copied.server = server
	return &copied
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.server.tb.Helper()
	return c.sendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.server.tb.Helper()
	return c.sendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response {
	c.server.tb.Helper()
	return c.sendJSON(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	c.server.tb.Helper()
	return c.sendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.server.tb.Helper()
	return c.sendJSON(http.MethodDelete, path, nil)
}

// UploadFile sends data to POST /media.
func (c *Client) UploadFile(data []byte) *Response {
	tb := c.server.tb
	tb.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "upload")
	require.NoError(tb, err)
	_, err = part.Write(data)
	require.NoError(tb, err)
	require.NoError(tb, form.Close())
	return c.Send(http.MethodPost, "/media", http.Header{"Content-Type": {form.FormDataContentType()}}, body.Bytes())
}

// UploadImage uploads a small image and returns its URL.
func (c *Client) UploadImage() string {
	c.server.tb.Helper()
	var data bytes.Buffer
	require.NoError(c.server.tb, png.Encode(&data, image.NewGray(image.Rect(0, 0, 8, 8))))
	return Decode[oapi.Media](c.UploadFile(data.Bytes())).URL
}

// BlockUser blocks other's user.
func (c *Client) BlockUser(other *Client) {
	c.server.tb.Helper()
	c.Put("/blocks/"+other.ID.String(), nil).RequireStatus(http.StatusNoContent)
}

// Send sends body unchanged, with header and the client's access token. In a test, but not in a
// benchmark, the response must match the OpenAPI document.
func (c *Client) Send(method, path string, header http.Header, body []byte) *Response {
	tb := c.server.tb
	tb.Helper()
	request, err := http.NewRequestWithContext(tb.Context(), method, c.server.URL+path, bytes.NewReader(body))
	require.NoError(tb, err)
	if header != nil {
		request.Header = header.Clone()
	}
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}

	httpResponse, err := c.server.httpClient.Do(request)
	require.NoError(tb, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(tb, err)

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, tb: tb, request: request}
	if !isBenchmark(tb) {
		require.NoError(tb, validateResponse(response), "%s %s does not match the OpenAPI document", method, path)
	}
	return response
}

func (c *Client) sendJSON(method, path string, body any) *Response {
	c.server.tb.Helper()
	if body == nil {
		return c.Send(method, path, nil, nil)
	}
	data, err := json.Marshal(body)
	require.NoError(c.server.tb, err)
	return c.Send(method, path, http.Header{"Content-Type": {"application/json"}}, data)
}
