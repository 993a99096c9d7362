package event_test

import (
	"context"
	"log/slog"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteslip/server/dev/testenv"
	"siteslip/server/internal/event"
)

// startBus returns once the bus is subscribed, which it shows by closing earlier subscriptions.
func startBus(t *testing.T, redisURL string) *event.RedisBus {
	t.Helper()
	bus := &event.RedisBus{Redis: testenv.NewRedisClient(t, redisURL), Hub: event.NewHub(), Logger: slog.New(slog.DiscardHandler)}
	probe := subscribeToAccount(t, bus.Hub, uuid.New())
	testenv.RunInBackground(t, func(ctx context.Context) error { bus.Run(ctx); return nil })
	testenv.ReceiveValue(t, probe.Events())
	return bus
}

func TestEventCrossesToAnotherBusUnchanged(t *testing.T) {
	redisURL := testenv.GetRedisURL(t)
	sender, receiver := startBus(t, redisURL), startBus(t, redisURL)
	expected := event.Event{Type: event.AssetChanged, AccountID: uuid.New(), SessionID: uuid.New(), AssetKind: "seal", ETag: `"abc"`}
	subscription, err := receiver.Hub.Subscribe(expected.AccountID, expected.SessionID)
	require.NoError(t, err)

	sender.Publish(t.Context(), expected)

	assert.Equal(t, expected, testenv.ReceiveValue(t, subscription.Events()))
}

func TestEventStaysOnItsReplicaDuringARedisOutage(t *testing.T) {
	server := miniredis.RunT(t)
	bus := startBus(t, "redis://"+server.Addr())
	expected := event.Event{Type: event.AccountDeleted, AccountID: uuid.New()}
	subscription := subscribeToAccount(t, bus.Hub, expected.AccountID)
	server.SetError("ERR unavailable")

	bus.Publish(t.Context(), expected)

	assert.Equal(t, expected, testenv.ReceiveValue(t, subscription.Events()))
}

func TestReconnectionClosesSubscriptionsThatMayHaveMissedEvents(t *testing.T) {
	server := miniredis.RunT(t)
	subscription := subscribeToAccount(t, startBus(t, "redis://"+server.Addr()).Hub, uuid.New())

	server.Close()
	require.NoError(t, server.Restart())

	assert.Zero(t, testenv.ReceiveValue(t, subscription.Events()))
}
