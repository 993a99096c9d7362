package playstore

import (
	"cmp"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"

	"siteslip/server/internal/entitlement"
)

// subscription holds the fields of Google's SubscriptionPurchaseV2 that decide access.
type subscription struct {
	SubscriptionState          string             `json:"subscriptionState"`
	AcknowledgementState       string             `json:"acknowledgementState"`
	LinkedPurchaseToken        string             `json:"linkedPurchaseToken"`
	LineItems                  []lineItem         `json:"lineItems"`
	TestPurchase               *struct{}          `json:"testPurchase"`
	ExternalAccountIdentifiers accountIdentifiers `json:"externalAccountIdentifiers"`
	// OutOfAppPurchaseContext names the buyer of a resubscription made in the Play Store.
	OutOfAppPurchaseContext struct {
		ExpiredExternalAccountIdentifiers accountIdentifiers `json:"expiredExternalAccountIdentifiers"`
	} `json:"outOfAppPurchaseContext"`
}

type lineItem struct {
	ProductID  string    `json:"productId"`
	ExpiryTime time.Time `json:"expiryTime"`
}

type accountIdentifiers struct {
	ObfuscatedExternalAccountID string `json:"obfuscatedExternalAccountId"`
}

func (s subscription) toVerification(token string, observedAt time.Time) (entitlement.Verification, error) {
	item, isFound := s.findLatestLineItem()
	if !isFound {
		return entitlement.Verification{}, fmt.Errorf("%w: no line item has a known product id", entitlement.ErrInvalidReceipt)
	}
	verification := entitlement.Verification{
		BuyerAccountID: s.getBuyerAccountID(),
		Purchase: entitlement.Purchase{
			PurchaseID: hashToken(token),
			ProductID:  item.ProductID,
			// A pending purchase has no expiry time yet.
			ExpiresAt:  cmp.Or(item.ExpiryTime, observedAt),
			IsRevoked:  !s.hasGrantingState(),
			ObservedAt: observedAt,
		},
	}
	if !verification.Purchase.IsActive(observedAt) {
		// For a cancelled pending purchase, the linked token is the subscription that still applies.
		return verification, nil
	}
	if s.LinkedPurchaseToken != "" && s.LinkedPurchaseToken != token {
		verification.ReplacedPurchaseID = hashToken(s.LinkedPurchaseToken)
	}
	if s.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING" {
		verification.Purchase.UnacknowledgedReceipt = token
	}
	return verification, nil
}

// hasGrantingState includes CANCELED, which only means that the subscription will not renew.
func (s subscription) hasGrantingState() bool {
	switch s.SubscriptionState {
	case "SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED":
		return true
	default:
		return false
	}
}

func (s subscription) findLatestLineItem() (latest lineItem, isFound bool) {
	for _, item := range s.LineItems {
		if entitlement.IsKnownProduct(item.ProductID) && (!isFound || item.ExpiryTime.After(latest.ExpiryTime)) {
			latest, isFound = item, true
		}
	}
	return latest, isFound
}

// getBuyerAccountID returns uuid.Nil when the purchase names no account.
func (s subscription) getBuyerAccountID() uuid.UUID {
	accountID, _ := uuid.Parse(cmp.Or(
		s.ExternalAccountIdentifiers.ObfuscatedExternalAccountID,
		s.OutOfAppPurchaseContext.ExpiredExternalAccountIdentifiers.ObfuscatedExternalAccountID,
	))
	return accountID
}

// hashToken gives a purchase a short id that cannot be replayed as a receipt.
func hashToken(token string) string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(token)))
}
