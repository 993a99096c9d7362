package event_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteslip/server/dev/testenv"
	"siteslip/server/internal/event"
)

func subscribeToAccount(t *testing.T, hub *event.Hub, accountID uuid.UUID) *event.Subscription {
	t.Helper()
	subscription, err := hub.Subscribe(accountID, uuid.New())
	require.NoError(t, err)
	return subscription
}

func TestFullBufferClosesTheSubscription(t *testing.T) {
	hub, accountID := event.NewHub(), uuid.New()
	subscription := subscribeToAccount(t, hub, accountID)

	for range event.BufferSize + 5 {
		hub.Publish(t.Context(), event.Event{Type: event.AssetChanged, AccountID: accountID})
	}

	for range event.BufferSize {
		assert.Equal(t, event.AssetChanged, testenv.ReceiveValue(t, subscription.Events()).Type)
	}
	assert.Zero(t, testenv.ReceiveValue(t, subscription.Events()))
}

func TestUnsubscribeFreesCapacityAndIsIdempotent(t *testing.T) {
	hub, accountID := event.NewHub(), uuid.New()
	for range event.MaxSubscriptionsPerAccount {
		subscription := subscribeToAccount(t, hub, accountID)
		hub.Unsubscribe(subscription)
		hub.Unsubscribe(subscription)
	}

	_, err := hub.Subscribe(accountID, uuid.New())

	assert.NoError(t, err)
}
