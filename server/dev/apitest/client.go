// Package apitest calls the API over HTTP and checks every reply against the OpenAPI contract.
package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteslip/server/api"
	"siteslip/server/dev/sample"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	openapi3filter.RegisterBodyDecoder("image/png", openapi3filter.FileBodyDecoder)
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
	spec, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

// Client sends requests to one server. It is safe to use from several goroutines.
type Client struct {
	t       *testing.T
	baseURL string
	header  http.Header
}

// NewClient returns a client with no token.
func NewClient(t *testing.T, baseURL string) Client {
	t.Helper()
	return Client{t: t, baseURL: baseURL, header: http.Header{}}
}

// WithHeader returns a copy of the client that also sends the header.
func (c Client) WithHeader(name, value string) Client {
	c.header = maps.Clone(c.header)
	c.header.Set(name, value)
	return c
}

// WithToken returns a copy of the client that sends the bearer token.
func (c Client) WithToken(token string) Client {
	return c.WithHeader("Authorization", "Bearer "+token)
}

// Get sends a GET request.
func (c Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, http.NoBody)
}

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodDelete, path, http.NoBody)
}

// PostJSON sends a POST request with body encoded as JSON.
func (c Client) PostJSON(path string, body any) Response {
	c.t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.WithHeader("Content-Type", "application/json").Send(http.MethodPost, path, bytes.NewReader(encoded))
}

// RequestCode asks for a sign-in code.
func (c Client) RequestCode(email string) Response {
	c.t.Helper()
	return c.PostJSON("/auth/code", api.SignInCodeRequest{Email: email})
}

// SubmitCode asks for a session.
func (c Client) SubmitCode(email, code string) Response {
	c.t.Helper()
	return c.PostJSON("/auth/session", api.SessionRequest{Email: email, Code: code})
}

// PutAsset uploads content as the asset of the kind.
func (c Client) PutAsset(kind string, content []byte) Response {
	c.t.Helper()
	contentType, body := sample.EncodeMultipart("file", content)
	return c.WithHeader("Content-Type", contentType).Send(http.MethodPut, "/assets/"+kind, bytes.NewReader(body))
}

// Send sends any request.
func (c Client) Send(method, path string, body io.Reader) Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, body)
	require.NoError(c.t, err)
	request.Header = c.header.Clone()
	response, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	defer response.Body.Close()
	return c.readResponse(request, response)
}

func (c Client) readResponse(request *http.Request, response *http.Response) Response {
	c.t.Helper()
	body, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	router, err := loadContractRouter()
	require.NoError(c.t, err)
	// A request that names no operation has no contract to meet.
	if route, _, err := router.FindRoute(request); err == nil {
		assert.NoError(c.t, openapi3filter.ValidateResponse(c.t.Context(), &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
			Status:                 response.StatusCode,
			Header:                 response.Header,
			Body:                   io.NopCloser(bytes.NewReader(body)),
			Options:                &openapi3filter.Options{IncludeResponseStatus: true},
		}), "%s %s breaks the contract", request.Method, request.URL.Path)
	}
	return Response{Status: response.StatusCode, Header: response.Header, Body: body, t: c.t}
}
