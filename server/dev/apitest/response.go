package apitest

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"siteslip/server/api"
)

// Response is a complete reply.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t *testing.T
}

// RequireStatus stops the test unless the reply has the status.
func (r Response) RequireStatus(status int) Response {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %.300s", r.Body)
	return r
}

// RequireError stops the test unless the reply is the error.
func (r Response) RequireError(status int, code api.ErrorCode) api.Error {
	r.t.Helper()
	failure := DecodeJSON[api.Error](r.RequireStatus(status))
	require.Equal(r.t, code, failure.Code, "message: %s", failure.Message)
	return failure
}

// DecodeJSON returns the reply's JSON body.
func DecodeJSON[T any](response Response) (value T) {
	response.t.Helper()
	require.NoError(response.t, json.Unmarshal(response.Body, &value), "body: %.300s", response.Body)
	return value
}
