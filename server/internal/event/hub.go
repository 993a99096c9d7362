package event

import (
	"context"
	"errors"
	"sync"

	"github.com/google/uuid"
)

const (
	// BufferSize is the number of undelivered events after which a subscription is closed.
	BufferSize = 16
	// MaxSubscriptionsPerAccount bounds one account's connections to one replica.
	MaxSubscriptionsPerAccount = 20
)

// ErrTooManySubscriptions reports that an account is at MaxSubscriptionsPerAccount.
var ErrTooManySubscriptions = errors.New("too many event subscriptions for the account")

// Hub delivers events to the subscriptions of one process.
type Hub struct {
	mu            sync.Mutex
	subscriptions map[uuid.UUID]map[*Subscription]struct{}
}

// Subscription receives the events of one session.
type Subscription struct {
	accountID uuid.UUID
	sessionID uuid.UUID
	events    chan Event
}

// Events returns the channel of events. It is closed when events may have been missed.
func (s *Subscription) Events() <-chan Event {
	return s.events
}

// NewHub returns a hub with no subscriptions.
func NewHub() *Hub {
	return &Hub{subscriptions: map[uuid.UUID]map[*Subscription]struct{}{}}
}

// Subscribe registers a session. The caller must Unsubscribe.
func (h *Hub) Subscribe(accountID, sessionID uuid.UUID) (*Subscription, error) {
	h.mu.Lock()
	defer h.mu.Unlock()
	if len(h.subscriptions[accountID]) >= MaxSubscriptionsPerAccount {
		return nil, ErrTooManySubscriptions
	}
	if h.subscriptions[accountID] == nil {
		h.subscriptions[accountID] = map[*Subscription]struct{}{}
	}
	subscription := &Subscription{accountID: accountID, sessionID: sessionID, events: make(chan Event, BufferSize)}
	h.subscriptions[accountID][subscription] = struct{}{}
	return subscription, nil
}

// Unsubscribe closes the subscription if it is still open.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mu.Lock()
	defer h.mu.Unlock()
	h.removeLocked(subscription)
}

// UnsubscribeAll closes every subscription, which makes the clients reconnect and catch up.
func (h *Hub) UnsubscribeAll() {
	h.mu.Lock()
	defer h.mu.Unlock()
	for _, accountSubscriptions := range h.subscriptions {
		for subscription := range accountSubscriptions {
			h.removeLocked(subscription)
		}
	}
}

// Publish never blocks: it closes a subscription whose buffer is full.
func (h *Hub) Publish(_ context.Context, event Event) {
	h.mu.Lock()
	defer h.mu.Unlock()
	for subscription := range h.subscriptions[event.AccountID] {
		if event.SessionID != uuid.Nil && event.SessionID != subscription.sessionID {
			continue
		}
		select {
		case subscription.events <- event:
		default:
			h.removeLocked(subscription)
		}
	}
}

func (h *Hub) removeLocked(subscription *Subscription) {
	accountSubscriptions := h.subscriptions[subscription.accountID]
	if _, isOpen := accountSubscriptions[subscription]; !isOpen {
		return
	}
	close(subscription.events)
	delete(accountSubscriptions, subscription)
	if len(accountSubscriptions) == 0 {
		delete(h.subscriptions, subscription.accountID)
	}
}
