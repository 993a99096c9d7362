package testenv

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// Timeout ends a wait that would otherwise hang. No test measures time against it.
const Timeout = 60 * time.Second

const pollInterval = 20 * time.Millisecond

// WaitUntil polls condition, and fails the test with description after Timeout.
func WaitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(Timeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

// ReceiveValue returns the channel's next value, or the zero value once it is closed.
func ReceiveValue[T any](t *testing.T, channel <-chan T) (value T) {
	t.Helper()
	select {
	case value = <-channel:
	case <-time.After(Timeout):
		require.FailNow(t, "timed out waiting for a channel")
	}
	return value
}

// RunInBackground runs process until the test ends, and then requires a clean exit.
func RunInBackground(t *testing.T, process func(ctx context.Context) error) {
	t.Helper()
	result := make(chan error, 1)
	go func() { result <- process(t.Context()) }()
	t.Cleanup(func() { require.NoError(t, ReceiveValue(t, result)) })
}
