package testutil

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"madang/server/internal/auth"
)

// Client calls the API as one user. It is safe for concurrent use.
type Client struct {
	Email          string
	UserID         uuid.UUID
	LoginSessionID uuid.UUID
	MembershipID   uuid.UUID
	HouseholdID    uuid.UUID
	UnitID         uuid.UUID
	server         *Server
	token          string
}

// ConnectTo returns the same user as a client of replica.
func (c *Client) ConnectTo(replica *Server) *Client {
	moved := *c
	moved.server = replica
	return &moved
}

// GetToken returns a token that is valid at the current time of the fake clock.
func (c *Client) GetToken() string {
	if c.UserID == uuid.Nil {
		return c.token
	}
	token, err := auth.SignAccessToken(c.server.Services.Config.TokenSecret, c.server.Clock.Now(), c.UserID, c.LoginSessionID)
	require.NoError(c.server.t, err)
	return token
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.SendJSON(http.MethodGet, path, nil) }

// Post sends body as JSON, or no body for nil.
func (c *Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }

// Put sends body as JSON, or no body for nil.
func (c *Client) Put(path string, body any) Response { return c.SendJSON(http.MethodPut, path, body) }

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON sends body as JSON, or no body for nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	if body == nil {
		return c.Send(method, path, http.Header{}, nil)
	}
	content, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.Send(method, path, http.Header{"Content-Type": {"application/json"}}, content)
}

// Upload posts content as the multipart part "file", followed by fields.
func (c *Client) Upload(path, fileName string, content []byte, fields map[string]string) Response {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", fileName)
	require.NoError(c.server.t, err)
	_, err = part.Write(content)
	require.NoError(c.server.t, err)
	for name, value := range fields {
		require.NoError(c.server.t, writer.WriteField(name, value))
	}
	require.NoError(c.server.t, writer.Close())
	return c.Send(http.MethodPost, path, http.Header{"Content-Type": {writer.FormDataContentType()}}, body.Bytes())
}

// Send sends a raw request and validates the response against the contract.
func (c *Client) Send(method, path string, header http.Header, content []byte) Response {
	t := c.server.t
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(content))
	require.NoError(t, err)
	request.Header = header
	if token := c.GetToken(); token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	received, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	body, err := io.ReadAll(received.Body)
	require.NoError(t, err)
	require.NoError(t, received.Body.Close())
	response := Response{Status: received.StatusCode, Header: received.Header, Body: body, t: t}
	response.validateAgainstContract(request)
	return response
}
