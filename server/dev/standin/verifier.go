package standin

import (
	"context"
	"encoding/json"
	"fmt"
	"regexp"
	"time"

	"siteslip/server/internal/entitlement"
)

var purchaseIDPattern = regexp.MustCompile(`^[[:print:]]{1,200}$`)

// Receipt is a fake store receipt. It is sent as JSON text.
type Receipt struct {
	PurchaseID string    `json:"purchaseId"`
	ProductID  string    `json:"productId"`
	ExpiresAt  time.Time `json:"expiresAt"`
}

// NewVerifiers returns verifiers that accept any Receipt for either store. The receipt verified
// last wins, so a purchase can be renewed or expired at will.
func NewVerifiers() map[entitlement.Store]entitlement.Verifier {
	return map[entitlement.Store]entitlement.Verifier{
		entitlement.AppStore:   fakeVerifier{},
		entitlement.GooglePlay: fakeVerifier{},
	}
}

type fakeVerifier struct{}

func (fakeVerifier) Verify(_ context.Context, receiptText string) (entitlement.Verification, error) {
	var receipt Receipt
	err := json.Unmarshal([]byte(receiptText), &receipt)
	if err != nil || !purchaseIDPattern.MatchString(receipt.PurchaseID) || receipt.ExpiresAt.IsZero() {
		return entitlement.Verification{}, fmt.Errorf("%w: expected JSON with purchaseId, productId and expiresAt", entitlement.ErrInvalidReceipt)
	}
	return entitlement.Verification{Purchase: entitlement.Purchase{
		PurchaseID: receipt.PurchaseID,
		ProductID:  receipt.ProductID,
		ExpiresAt:  receipt.ExpiresAt,
		ObservedAt: time.Now(),
	}}, nil
}
