package testenv

import (
	"context"
	"crypto/rand"
	"os"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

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
