package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"siteslip/server/api"
	"siteslip/server/dev/apitest"
	"siteslip/server/dev/sample"
	"siteslip/server/internal/app"
	"siteslip/server/internal/entitlement"
)

var (
	pastDate   = time.Date(2001, 1, 1, 0, 0, 0, 0, time.UTC)
	futureDate = time.Date(2101, 1, 1, 0, 0, 0, 0, time.UTC)
	laterDate  = futureDate.AddDate(1, 0, 0)
)

func verifyPurchase(client apitest.Client, purchaseID string, expiresAt time.Time) apitest.Response {
	return client.PostJSON("/entitlements/verify", sample.NewVerificationRequest(purchaseID, expiresAt))
}

func getEntitlement(client apitest.Client) api.Entitlement {
	return apitest.DecodeJSON[api.Entitlement](client.Get("/entitlements/current").RequireStatus(http.StatusOK))
}

func TestNewAccountHasNoEntitlement(t *testing.T) {
	owner := newFixture(t).signIn(ownerEmail)

	assert.JSONEq(t, `{"productId":null,"active":false,"expiresAt":null}`, string(owner.Get("/entitlements/current").Body))
}

func TestVerifiedPurchaseIsReturnedAndStored(t *testing.T) {
	owner := newFixture(t).signIn(ownerEmail)
	expected := api.Entitlement{ProductID: new(entitlement.MonthlyProductID), Active: true, ExpiresAt: &futureDate}

	response := verifyPurchase(owner, "purchase", futureDate)

	assert.Equal(t, expected, apitest.DecodeJSON[api.Entitlement](response))
	assert.Equal(t, expected, getEntitlement(owner))
}

func TestEntitlementLapsesAtItsExpiry(t *testing.T) {
	f := newFixture(t)
	owner := f.signIn(ownerEmail)
	verifyPurchase(owner, "purchase", futureDate)

	f.database.Exec("UPDATE purchases SET expires_at = $1", pastDate)

	assert.False(t, getEntitlement(owner).Active)
}

func TestLatestReceiptExpiresOrRenewsAPurchase(t *testing.T) {
	owner := newFixture(t).signIn(ownerEmail)
	verifyPurchase(owner, "purchase", futureDate)

	assert.False(t, apitest.DecodeJSON[api.Entitlement](verifyPurchase(owner, "purchase", pastDate)).Active)
	assert.True(t, apitest.DecodeJSON[api.Entitlement](verifyPurchase(owner, "purchase", futureDate)).Active)
}

func TestExpiredPurchaseDoesNotHideAnActiveOne(t *testing.T) {
	owner := newFixture(t).signIn(ownerEmail)
	verifyPurchase(owner, "current", futureDate)

	response := verifyPurchase(owner, "previous", pastDate)

	assert.Equal(t, &futureDate, apitest.DecodeJSON[api.Entitlement](response).ExpiresAt)
}

func TestPurchaseBelongsToOneAccount(t *testing.T) {
	f := newFixture(t)
	owner, other := f.signIn(ownerEmail), f.signIn(otherEmail)
	verifyPurchase(owner, "purchase", futureDate)

	verifyPurchase(other, "purchase", laterDate).RequireError(http.StatusConflict, api.ErrorCodePurchaseOwnedByAnotherAccount)

	assert.False(t, getEntitlement(other).Active)
	assert.Equal(t, &futureDate, getEntitlement(owner).ExpiresAt)
}

func TestConcurrentClaimsGiveAPurchaseOneOwner(t *testing.T) {
	f := newFixture(t)
	clients := []apitest.Client{f.signIn(ownerEmail), f.signIn(otherEmail), f.signIn("third@example.com")}

	countByCode := sendConcurrently(len(clients), func(index int) apitest.Response { return verifyPurchase(clients[index], "purchase", futureDate) })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodePurchaseOwnedByAnotherAccount: 2}, countByCode)
}

func TestPurchaseCanBeRestoredAfterItsAccountIsDeleted(t *testing.T) {
	f := newFixture(t)
	owner, other := f.signIn(ownerEmail), f.signIn(otherEmail)
	verifyPurchase(owner, "purchase", futureDate)
	owner.Delete("/account")

	verifyPurchase(other, "purchase", futureDate).RequireStatus(http.StatusOK)

	assert.True(t, getEntitlement(other).Active)
}

func TestInvalidReceiptIsRefused(t *testing.T) {
	owner := newFixture(t).signIn(ownerEmail)

	for _, receipt := range []string{"malformed", `{"purchaseId":"purchase","productId":"another.product","expiresAt":"2101-01-01T00:00:00Z"}`} {
		owner.PostJSON("/entitlements/verify", api.VerificationRequest{Store: api.StoreGooglePlay, Receipt: receipt}).
			RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidReceipt)
	}
}

func TestUnknownStoreIsRefused(t *testing.T) {
	owner := newFixture(t).signIn(ownerEmail)

	owner.PostJSON("/entitlements/verify", api.VerificationRequest{Store: "other_store", Receipt: "receipt"}).
		RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestUnconfiguredStoreIsUnavailable(t *testing.T) {
	f := newFixture(t, func(_ *app.Config, adapters *app.Adapters) { adapters.Verifiers = nil })

	verifyPurchase(f.signIn(ownerEmail), "purchase", futureDate).RequireError(http.StatusServiceUnavailable, api.ErrorCodeStoreUnavailable)
}

func TestVerificationsAreLimitedPerAccount(t *testing.T) {
	f := newFixture(t)
	owner, other := f.signIn(ownerEmail), f.signIn(otherEmail)
	verifyPurchase(owner, "purchase", futureDate)

	f.database.Exec("UPDATE rate_limits SET request_count = 120")

	verifyPurchase(owner, "purchase", futureDate).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	verifyPurchase(other, "another", futureDate).RequireStatus(http.StatusOK)
}
