package apitest

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"siteslip/server/api"
	"siteslip/server/dev/testenv"
)

// Socket is an open connection to /events.
type Socket struct {
	Conn *websocket.Conn

	t *testing.T
}

// DialEvents attempts the handshake. The socket is nil if the server refuses it.
func (c Client) DialEvents() (*Socket, Response) {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), http.MethodGet, c.baseURL+"/events", http.NoBody)
	require.NoError(c.t, err)
	conn, handshake, err := websocket.DefaultDialer.DialContext(c.t.Context(), strings.Replace(request.URL.String(), "http", "ws", 1), c.header)
	require.NotNil(c.t, handshake, "dial: %v", err)
	defer handshake.Body.Close()
	response := c.readResponse(request, handshake)
	if err != nil {
		return nil, response
	}
	c.t.Cleanup(func() { _ = conn.Close() })
	require.NoError(c.t, conn.SetReadDeadline(time.Now().Add(testenv.Timeout)))
	return &Socket{Conn: conn, t: c.t}, response
}

// OpenEvents requires the handshake to succeed.
func (c Client) OpenEvents() *Socket {
	c.t.Helper()
	socket, response := c.DialEvents()
	response.RequireStatus(http.StatusSwitchingProtocols)
	return socket
}

// ReadEvent returns the next message, checked against the contract's Event schema.
func (s *Socket) ReadEvent() (message api.Event) {
	s.t.Helper()
	_, data, err := s.Conn.ReadMessage()
	require.NoError(s.t, err)
	spec, err := api.GetSpec()
	require.NoError(s.t, err)
	var value any
	require.NoError(s.t, json.Unmarshal(data, &value))
	require.NoError(s.t, spec.Components.Schemas["Event"].Value.VisitJSON(value))
	require.NoError(s.t, json.Unmarshal(data, &message))
	return message
}

// RequireClose stops the test unless the next frame closes the socket with closeCode.
func (s *Socket) RequireClose(closeCode int) {
	s.t.Helper()
	_, data, err := s.Conn.ReadMessage()
	require.True(s.t, websocket.IsCloseError(err, closeCode), "error: %v, message: %s", err, data)
}
