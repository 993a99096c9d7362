package appstore

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteslip/server/internal/entitlement"
)

const bundleID = "com.example.siteslip"

var purchasedAt, expiresAt = signedAt.AddDate(0, 0, -1), signedAt.AddDate(0, 1, 0)

func newPayload() jwt.MapClaims {
	return jwt.MapClaims{
		"transactionId":         "2000000002",
		"originalTransactionId": "2000000001",
		"bundleId":              bundleID,
		"environment":           "Production",
		"productId":             entitlement.MonthlyProductID,
		"type":                  "Auto-Renewable Subscription",
		"purchaseDate":          purchasedAt.UnixMilli(),
		"expiresDate":           expiresAt.UnixMilli(),
		"signedDate":            signedAt.UnixMilli(),
	}
}

func newPayloadWith(field string, value any) jwt.MapClaims {
	payload := newPayload()
	payload[field] = value
	return payload
}

func TestGenuineTransactionBecomesAPurchase(t *testing.T) {
	chain, buyerAccountID := newChain(t), uuid.New()

	verification, err := chain.newVerifier().Verify(t.Context(), chain.sign(t, newPayloadWith("appAccountToken", buyerAccountID)))

	require.NoError(t, err)
	assert.Equal(t, entitlement.Verification{
		BuyerAccountID: buyerAccountID,
		Purchase: entitlement.Purchase{
			PurchaseID:      "2000000001",
			ProductID:       entitlement.MonthlyProductID,
			ExpiresAt:       expiresAt.In(time.Local),
			PeriodStartedAt: purchasedAt.In(time.Local),
			ObservedAt:      signedAt.In(time.Local),
		},
	}, verification)
}

func TestRefundedOrUpgradedTransactionIsRevoked(t *testing.T) {
	chain := newChain(t)

	for field, value := range map[string]any{"revocationDate": signedAt.UnixMilli(), "isUpgraded": true} {
		verification, err := chain.newVerifier().Verify(t.Context(), chain.sign(t, newPayloadWith(field, value)))

		require.NoError(t, err, field)
		assert.True(t, verification.Purchase.IsRevoked, field)
	}
}

func TestTransactionThatIsNotASubscriptionOfThisAppIsRefused(t *testing.T) {
	chain := newChain(t)

	for field, value := range map[string]any{"bundleId": "com.example.other", "environment": "Xcode", "expiresDate": nil, "originalTransactionId": ""} {
		_, err := chain.newVerifier().Verify(t.Context(), chain.sign(t, newPayloadWith(field, value)))

		assert.ErrorIs(t, err, entitlement.ErrInvalidReceipt, field)
	}
}

func TestSandboxTransactionNeedsItsSetting(t *testing.T) {
	chain := newChain(t)
	verifier, receipt := chain.newVerifier(), chain.sign(t, newPayloadWith("environment", "Sandbox"))

	_, err := verifier.Verify(t.Context(), receipt)
	require.ErrorIs(t, err, entitlement.ErrInvalidReceipt)

	verifier.Config.AcceptSandbox = true
	_, err = verifier.Verify(t.Context(), receipt)
	require.NoError(t, err)
}
