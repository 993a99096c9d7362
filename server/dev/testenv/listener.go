package testenv

import (
	"net"
	"testing"

	"github.com/stretchr/testify/require"
)

// ListenOnLoopback opens a free loopback port.
func ListenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}
