package event

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	redisChannel   = "siteslip:events"
	publishTimeout = time.Second
)

// RedisBus carries events to the hub of every replica over Redis pub/sub.
type RedisBus struct {
	Redis  *redis.Client
	Hub    *Hub
	Logger *slog.Logger
}

// Publish implements Publisher. Without Redis, the event still reaches this replica's hub.
func (b *RedisBus) Publish(ctx context.Context, event Event) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	payload, err := json.Marshal(event)
	if err == nil {
		err = b.Redis.Publish(ctx, redisChannel, payload).Err()
	}
	if err != nil {
		b.Logger.WarnContext(ctx, "event delivered to this replica only", "type", event.Type, "error", err)
		b.Hub.Publish(ctx, event)
	}
}

// Run forwards published events to the hub until ctx ends. It reconnects after an outage.
func (b *RedisBus) Run(ctx context.Context) {
	subscription := b.Redis.Subscribe(ctx, redisChannel)
	defer subscription.Close()
	messages := subscription.ChannelWithSubscriptions()
	for {
		select {
		case <-ctx.Done():
			return
		case message, isOpen := <-messages:
			if !isOpen {
				return
			}
			b.handleMessage(ctx, message)
		}
	}
}

func (b *RedisBus) handleMessage(ctx context.Context, message any) {
	switch message := message.(type) {
	case *redis.Subscription:
		// Redis does not replay what was published while this replica was not subscribed.
		b.Hub.UnsubscribeAll()
		b.Logger.InfoContext(ctx, "subscribed to events")
	case *redis.Message:
		var event Event
		if err := json.Unmarshal([]byte(message.Payload), &event); err != nil {
			b.Logger.WarnContext(ctx, "malformed event dropped", "error", err)
			return
		}
		b.Hub.Publish(ctx, event)
	}
}
