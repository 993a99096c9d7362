// Package event delivers an account's changes to its connected phones.
package event

import (
	"context"

	"github.com/google/uuid"
)

// Type names a kind of change. The values are those of the API contract.
type Type string

// The event types.
const (
	AssetChanged       Type = "asset_changed"
	EntitlementChanged Type = "entitlement_changed"
	SessionRevoked     Type = "session_revoked"
	AccountDeleted     Type = "account_deleted"
)

// Event is one change to an account.
type Event struct {
	Type      Type      `json:"type"`
	AccountID uuid.UUID `json:"accountId"`
	// SessionID, when set, restricts delivery to that session.
	SessionID uuid.UUID `json:"sessionId,omitzero"`
	AssetKind string    `json:"assetKind,omitempty"`
	ETag      string    `json:"etag,omitempty"`
}

// Publisher delivers events on a best-effort basis. The change is already committed when its
// event is published, so a delivery failure is not the caller's failure.
type Publisher interface {
	Publish(ctx context.Context, event Event)
}
