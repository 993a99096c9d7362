package entitlement

import (
	"time"

	"github.com/google/uuid"
)

// Store names an app store. The values are those of the API contract.
type Store string

// The supported stores.
const (
	AppStore   Store = "app_store"
	GooglePlay Store = "google_play"
)

// The subscription products, with the same ids in both stores.
const (
	MonthlyProductID = "siteslip.pro.monthly"
	YearlyProductID  = "siteslip.pro.yearly"
)

// IsKnownProduct reports whether productID is a Siteslip Pro subscription.
func IsKnownProduct(productID string) bool {
	return productID == MonthlyProductID || productID == YearlyProductID
}

// Purchase is the state of one subscription, as its store reported it.
type Purchase struct {
	Store Store
	// PurchaseID stays the same across renewals.
	PurchaseID string
	ProductID  string
	ExpiresAt  time.Time
	// IsRevoked reports that the store withholds access whatever ExpiresAt says, as after a refund.
	IsRevoked bool
	// IsReplaced reports that a later purchase superseded this one. It is permanent.
	IsReplaced bool
	// PeriodStartedAt and then ObservedAt order the reports of a purchase. The latest is kept,
	// so replaying an old receipt undoes neither a renewal nor a refund.
	PeriodStartedAt time.Time
	ObservedAt      time.Time
	// UnacknowledgedReceipt holds the receipt while the store waits for an acknowledgement.
	UnacknowledgedReceipt string
}

// IsActive reports whether the purchase grants access at the given time.
func (p Purchase) IsActive(now time.Time) bool {
	return !p.IsRevoked && !p.IsReplaced && p.ExpiresAt.After(now)
}

// Verification is what a genuine receipt proves.
type Verification struct {
	Purchase Purchase
	// BuyerAccountID is the account that the app named at purchase, or uuid.Nil.
	BuyerAccountID uuid.UUID
	// ReplacedPurchaseID names the purchase that this one supersedes, if any.
	ReplacedPurchaseID string
}

// Entitlement is an account's access. It is the zero value for an account with no purchase.
type Entitlement struct {
	ProductID string
	IsActive  bool
	ExpiresAt time.Time
}

// selectEntitlement prefers an active purchase, and then the latest expiry.
func selectEntitlement(purchases []Purchase, now time.Time) Entitlement {
	var best Entitlement
	for _, purchase := range purchases {
		isActive := purchase.IsActive(now)
		if (isActive && !best.IsActive) || (isActive == best.IsActive && purchase.ExpiresAt.After(best.ExpiresAt)) {
			best = Entitlement{ProductID: purchase.ProductID, IsActive: isActive, ExpiresAt: purchase.ExpiresAt}
		}
	}
	return best
}

func (e Entitlement) equals(other Entitlement) bool {
	return e.ProductID == other.ProductID && e.IsActive == other.IsActive && e.ExpiresAt.Equal(other.ExpiresAt)
}
