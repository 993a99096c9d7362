package testenv

import (
	"bytes"
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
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

// Receive returns the channel's next value, or the zero value once it is closed.
func Receive[T any](t *testing.T, channel <-chan T) (value T) {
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
	t.Cleanup(func() { require.NoError(t, Receive(t, result)) })
}

// Listen opens a free loopback port.
func Listen(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

// GetRedisURL returns REDIS_URL when it is set, and otherwise starts miniredis.
func GetRedisURL(t *testing.T) string {
	t.Helper()
	if redisURL := os.Getenv("REDIS_URL"); redisURL != "" {
		return redisURL
	}
	return "redis://" + miniredis.RunT(t).Addr()
}

// NewRedisClient returns a client of the server at redisURL.
func NewRedisClient(t *testing.T, redisURL string) *redis.Client {
	t.Helper()
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	client := redis.NewClient(options)
	t.Cleanup(func() { require.NoError(t, client.Close()) })
	return client
}

// NewQueueName returns a task queue name that no other test uses, and deletes its keys afterwards.
func NewQueueName(t *testing.T, redisURL string) string {
	t.Helper()
	name := "siteslip-test-" + rand.Text()
	client := NewRedisClient(t, redisURL)
	t.Cleanup(func() {
		ctx := context.Background()
		for _, key := range client.Keys(ctx, "asynq:{"+name+"}:*").Val() {
			client.Del(ctx, key)
		}
		client.SRem(ctx, "asynq:queues", name)
	})
	return name
}

// Log records what a logger writes.
type Log struct {
	mu     sync.Mutex
	buffer bytes.Buffer
}

// NewLogger returns a logger that writes to l.
func (l *Log) NewLogger() *slog.Logger {
	return slog.New(slog.NewJSONHandler(l, &slog.HandlerOptions{Level: slog.LevelDebug}))
}

func (l *Log) Write(data []byte) (int, error) {
	l.mu.Lock()
	defer l.mu.Unlock()
	return l.buffer.Write(data)
}

func (l *Log) String() string {
	l.mu.Lock()
	defer l.mu.Unlock()
	return l.buffer.String()
}
