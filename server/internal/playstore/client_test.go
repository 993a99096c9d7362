package playstore_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteslip/server/dev/testenv"
	"siteslip/server/internal/entitlement"
	"siteslip/server/internal/playstore"
)

const purchaseToken = "purchase-token"

type fields = map[string]any

// startSubscriptionMock replies with an active monthly subscription, changed by overrides.
func startSubscriptionMock(t *testing.T, overrides fields) *googleMock {
	t.Helper()
	reply := fields{
		"kind":                 "androidpublisher#subscriptionPurchaseV2",
		"subscriptionState":    "SUBSCRIPTION_STATE_ACTIVE",
		"acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
		"lineItems":            []fields{{"productId": entitlement.MonthlyProductID, "expiryTime": "2101-01-01T00:00:00.000Z"}},
	}
	maps.Copy(reply, overrides)
	body, err := json.Marshal(reply)
	require.NoError(t, err)
	return startGoogleMock(t, http.StatusOK, string(body))
}

func verifySubscription(t *testing.T, overrides fields) entitlement.Verification {
	t.Helper()
	verification, err := startSubscriptionMock(t, overrides).newClient(t).Verify(t.Context(), purchaseToken)
	require.NoError(t, err)
	return verification
}

func TestTokenIsEscapedInThePath(t *testing.T) {
	mock := startSubscriptionMock(t, nil)

	_, err := mock.newClient(t).Verify(t.Context(), "a/../b?c")

	require.NoError(t, err)
	assert.Equal(t, "GET "+purchasesPath+"/subscriptionsv2/tokens/a%2F..%2Fb%3Fc", testenv.ReceiveValue(t, mock.requests))
}

func TestTokenThatIsAPathSegmentIsNeverSent(t *testing.T) {
	mock := startSubscriptionMock(t, nil)

	_, err := mock.newClient(t).Verify(t.Context(), "..")

	require.ErrorIs(t, err, entitlement.ErrInvalidReceipt)
	assert.Empty(t, mock.requests)
}

func TestOnlyThreeStatesGrantAccess(t *testing.T) {
	for state, expected := range map[string]bool{
		"ACTIVE": true, "IN_GRACE_PERIOD": true, "CANCELED": true,
		"PENDING": false, "PAUSED": false, "ON_HOLD": false, "EXPIRED": false, "PENDING_PURCHASE_CANCELED": false, "UNSPECIFIED": false,
	} {
		purchase := verifySubscription(t, fields{"subscriptionState": "SUBSCRIPTION_STATE_" + state}).Purchase

		assert.Equal(t, expected, purchase.IsActive(time.Now()), state)
	}
}

func TestLatestLineItemOfAKnownProductDecides(t *testing.T) {
	purchase := verifySubscription(t, fields{"lineItems": []fields{
		{"productId": entitlement.MonthlyProductID, "expiryTime": "2101-01-01T00:00:00Z"},
		{"productId": entitlement.YearlyProductID, "expiryTime": "2102-01-01T00:00:00Z"},
		{"productId": "another.product", "expiryTime": "2103-01-01T00:00:00Z"},
	}}).Purchase

	assert.Equal(t, entitlement.YearlyProductID, purchase.ProductID)
	assert.Equal(t, 2102, purchase.ExpiresAt.Year())
}

func TestMissingExpiryGrantsNothing(t *testing.T) {
	purchase := verifySubscription(t, fields{"lineItems": []fields{{"productId": entitlement.MonthlyProductID}}}).Purchase

	assert.False(t, purchase.IsActive(time.Now()))
}

func TestUnknownProductIsRefused(t *testing.T) {
	client := startSubscriptionMock(t, fields{"lineItems": []fields{{"productId": "another.product"}}}).newClient(t)

	_, err := client.Verify(t.Context(), purchaseToken)

	assert.ErrorIs(t, err, entitlement.ErrInvalidReceipt)
}

func TestBuyerComesFromThePurchaseOrTheSubscriptionItResumes(t *testing.T) {
	expected := uuid.New()
	identifiers := fields{"obfuscatedExternalAccountId": expected}

	inApp := verifySubscription(t, fields{"externalAccountIdentifiers": identifiers})
	outOfApp := verifySubscription(t, fields{"outOfAppPurchaseContext": fields{"expiredExternalAccountIdentifiers": identifiers}})

	assert.Equal(t, expected, inApp.BuyerAccountID)
	assert.Equal(t, expected, outOfApp.BuyerAccountID)
}

func TestLinkedPurchaseIsReplacedOnlyByOneThatGrantsAccess(t *testing.T) {
	linked, err := startSubscriptionMock(t, nil).newClient(t).Verify(t.Context(), "linked-token")
	require.NoError(t, err)

	active := verifySubscription(t, fields{"linkedPurchaseToken": "linked-token"})
	cancelled := verifySubscription(t, fields{"linkedPurchaseToken": "linked-token", "subscriptionState": "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"})

	assert.Equal(t, linked.Purchase.PurchaseID, active.ReplacedPurchaseID)
	assert.Empty(t, cancelled.ReplacedPurchaseID)
}

func TestTokenIsKeptOnlyWhileAcknowledgementIsPending(t *testing.T) {
	pending := verifySubscription(t, fields{"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"})

	assert.Equal(t, purchaseToken, pending.Purchase.UnacknowledgedReceipt)
	assert.Empty(t, verifySubscription(t, nil).Purchase.UnacknowledgedReceipt)
}

func TestTestPurchaseNeedsItsSetting(t *testing.T) {
	mock := startSubscriptionMock(t, fields{"testPurchase": fields{}})

	_, err := mock.newClient(t).Verify(t.Context(), purchaseToken)
	require.ErrorIs(t, err, entitlement.ErrInvalidReceipt)

	mock.config.AcceptTestPurchases = true
	_, err = mock.newClient(t).Verify(t.Context(), purchaseToken)
	require.NoError(t, err)
}

func TestRefusedTokenIsToldApartFromAnOutage(t *testing.T) {
	for _, reply := range []struct {
		status   int
		reason   string
		expected error
	}{
		{http.StatusBadRequest, "invalid", entitlement.ErrInvalidReceipt},
		{http.StatusNotFound, "purchaseTokenNotFound", entitlement.ErrInvalidReceipt},
		{http.StatusGone, "subscriptionPurchaseNoLongerAvailable", entitlement.ErrInvalidReceipt},
		{http.StatusNotFound, "applicationNotFound", entitlement.ErrStoreUnavailable},
		{http.StatusUnauthorized, "permissionDenied", entitlement.ErrStoreUnavailable},
		{http.StatusTooManyRequests, "rateLimitExceeded", entitlement.ErrStoreUnavailable},
		{http.StatusServiceUnavailable, "backendError", entitlement.ErrStoreUnavailable},
	} {
		client := startGoogleMock(t, reply.status, `{"error":{"errors":[{"reason":"`+reply.reason+`"}]}}`).newClient(t)

		_, err := client.Verify(t.Context(), purchaseToken)

		assert.ErrorIs(t, err, reply.expected, reply.reason)
	}
}

func TestMalformedReplyIsAnOutage(t *testing.T) {
	_, err := startGoogleMock(t, http.StatusOK, "<html>").newClient(t).Verify(t.Context(), purchaseToken)

	assert.ErrorIs(t, err, entitlement.ErrStoreUnavailable)
}

func TestConnectionFailureIsAnOutageThatOmitsTheToken(t *testing.T) {
	mock := startSubscriptionMock(t, nil)
	mock.server.Close()

	_, err := mock.newClient(t).Verify(t.Context(), purchaseToken)

	require.ErrorIs(t, err, entitlement.ErrStoreUnavailable)
	assert.NotContains(t, err.Error(), purchaseToken)
}

func TestAcknowledgePostsToTheProductsToken(t *testing.T) {
	mock := startGoogleMock(t, http.StatusNoContent, "")

	require.NoError(t, mock.newClient(t).Acknowledge(t.Context(), entitlement.YearlyProductID, purchaseToken))

	assert.Equal(t, "POST "+purchasesPath+"/subscriptions/siteslip.pro.yearly/tokens/purchase-token:acknowledge", testenv.ReceiveValue(t, mock.requests))
}

func TestUnusableServiceAccountKeyIsRefused(t *testing.T) {
	for _, key := range []string{"not JSON", "{}", `{"client_email":"verifier@example.com","private_key":"not PEM","token_uri":"/token"}`} {
		_, err := playstore.NewClient(t.Context(), playstore.Config{ServiceAccountKey: key}, "")

		assert.ErrorContains(t, err, "private_key", key)
	}
}
