package httpapi_test

import (
	"context"
	"encoding/json"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteslip/server/api"
	"siteslip/server/dev/apitest"
	"siteslip/server/internal/app"
	"siteslip/server/internal/entitlement"
)

// echoStore reports whichever verification its receipt encodes, so a test can state what a store says.
type echoStore struct {
	isVerificationFailing    atomic.Bool
	isAcknowledgementFailing atomic.Bool
	acknowledgementCount     atomic.Int32
}

func (s *echoStore) Verify(_ context.Context, receipt string) (verification entitlement.Verification, err error) {
	if s.isVerificationFailing.Load() {
		return verification, entitlement.ErrStoreUnavailable
	}
	err = json.Unmarshal([]byte(receipt), &verification)
	return verification, err
}

func (s *echoStore) Acknowledge(context.Context, string, string) error {
	if s.isAcknowledgementFailing.Load() {
		return entitlement.ErrStoreUnavailable
	}
	s.acknowledgementCount.Add(1)
	return nil
}

func newStoreFixture(t *testing.T) (*fixture, *echoStore) {
	t.Helper()
	store := &echoStore{}
	return newFixture(t, func(_ *app.Config, adapters *app.Adapters) { adapters.Verifiers[entitlement.GooglePlay] = store }), store
}

func newVerification(purchaseID string) entitlement.Verification {
	return entitlement.Verification{Purchase: entitlement.Purchase{
		PurchaseID:      purchaseID,
		ProductID:       entitlement.YearlyProductID,
		ExpiresAt:       futureDate,
		PeriodStartedAt: pastDate,
		ObservedAt:      pastDate,
	}}
}

func (f *fixture) submitVerification(client apitest.Client, verification entitlement.Verification) apitest.Response {
	f.t.Helper()
	receipt, err := json.Marshal(verification)
	require.NoError(f.t, err)
	return client.PostJSON("/entitlements/verify", api.VerificationRequest{Store: api.StoreGooglePlay, Receipt: string(receipt)})
}

func TestStoreOutageKeepsTheEntitlement(t *testing.T) {
	f, store := newStoreFixture(t)
	owner := f.signIn(ownerEmail)
	f.submitVerification(owner, newVerification("purchase"))
	store.isVerificationFailing.Store(true)

	f.submitVerification(owner, newVerification("purchase")).RequireError(http.StatusServiceUnavailable, api.ErrorCodeStoreUnavailable)

	assert.True(t, getEntitlement(owner).Active)
}

func TestReplayedReceiptDoesNotUndoARefund(t *testing.T) {
	f, _ := newStoreFixture(t)
	owner := f.signIn(ownerEmail)
	original, refund := newVerification("purchase"), newVerification("purchase")
	refund.Purchase.IsRevoked = true
	refund.Purchase.ObservedAt = pastDate.Add(time.Hour)

	for _, verification := range []entitlement.Verification{original, refund, original} {
		f.submitVerification(owner, verification).RequireStatus(http.StatusOK)
	}

	assert.False(t, getEntitlement(owner).Active)
}

func TestFreshlySignedEarlierPeriodDoesNotUndoARenewal(t *testing.T) {
	f, _ := newStoreFixture(t)
	owner := f.signIn(ownerEmail)
	earlierPeriod := newVerification("purchase")
	earlierPeriod.Purchase.PeriodStartedAt = pastDate.AddDate(-1, 0, 0)
	earlierPeriod.Purchase.ExpiresAt = pastDate
	earlierPeriod.Purchase.ObservedAt = pastDate.Add(time.Hour)
	f.submitVerification(owner, newVerification("purchase"))

	f.submitVerification(owner, earlierPeriod).RequireStatus(http.StatusOK)

	assert.True(t, getEntitlement(owner).Active)
}

func TestRevokedPurchaseDoesNotHideAnActiveOne(t *testing.T) {
	f, _ := newStoreFixture(t)
	owner := f.signIn(ownerEmail)
	revoked := newVerification("revoked")
	revoked.Purchase.IsRevoked = true
	revoked.Purchase.ExpiresAt = laterDate

	f.submitVerification(owner, newVerification("active"))
	f.submitVerification(owner, revoked).RequireStatus(http.StatusOK)

	assert.True(t, getEntitlement(owner).Active)
}

func TestPurchaseIsReservedForItsBuyerUntilThatAccountIsDeleted(t *testing.T) {
	f, _ := newStoreFixture(t)
	buyer, other := f.createSession(ownerEmail), f.signIn(otherEmail)
	verification := newVerification("purchase")
	verification.BuyerAccountID = buyer.AccountID

	f.submitVerification(other, verification).RequireError(http.StatusConflict, api.ErrorCodePurchaseOwnedByAnotherAccount)
	f.submitVerification(f.anonymous.WithToken(buyer.Token), verification).RequireStatus(http.StatusOK)
	f.anonymous.WithToken(buyer.Token).Delete("/account")
	f.submitVerification(other, verification).RequireStatus(http.StatusOK)
}

func TestReplacedPurchaseGrantsNothingEvenWhenVerifiedAgain(t *testing.T) {
	f, _ := newStoreFixture(t)
	owner, other := f.signIn(ownerEmail), f.signIn(otherEmail)
	replaced, replacement := newVerification("replaced"), newVerification("replacement")
	replacement.ReplacedPurchaseID = "replaced"
	f.submitVerification(owner, replaced)

	f.submitVerification(other, replacement).RequireStatus(http.StatusOK)
	replaced.Purchase.ObservedAt = pastDate.Add(time.Hour)
	f.submitVerification(owner, replaced).RequireStatus(http.StatusOK)

	assert.False(t, getEntitlement(owner).Active)
	assert.True(t, getEntitlement(other).Active)
}

func TestReplacedPurchaseCannotBeClaimedAfterwards(t *testing.T) {
	f, _ := newStoreFixture(t)
	replacement := newVerification("replacement")
	replacement.ReplacedPurchaseID = "replaced"
	f.submitVerification(f.signIn(ownerEmail), replacement)

	response := f.submitVerification(f.signIn(otherEmail), newVerification("replaced"))

	response.RequireError(http.StatusConflict, api.ErrorCodePurchaseOwnedByAnotherAccount)
}

func newUnacknowledgedVerification() entitlement.Verification {
	verification := newVerification("purchase")
	verification.Purchase.UnacknowledgedReceipt = "purchase-token"
	return verification
}

func TestPurchaseIsAcknowledgedOnce(t *testing.T) {
	f, store := newStoreFixture(t)

	f.submitVerification(f.signIn(ownerEmail), newUnacknowledgedVerification())
	assert.EqualValues(t, 1, store.acknowledgementCount.Load())

	f.runSweep()
	assert.EqualValues(t, 1, store.acknowledgementCount.Load())
}

func TestRefusedPurchaseIsNotAcknowledged(t *testing.T) {
	f, store := newStoreFixture(t)
	verification := newUnacknowledgedVerification()
	verification.BuyerAccountID = f.createSession(ownerEmail).AccountID

	f.submitVerification(f.signIn(otherEmail), verification).RequireStatus(http.StatusConflict)

	assert.Zero(t, store.acknowledgementCount.Load())
}

func TestSweepRetriesAFailedAcknowledgement(t *testing.T) {
	f, store := newStoreFixture(t)
	store.isAcknowledgementFailing.Store(true)
	f.submitVerification(f.signIn(ownerEmail), newUnacknowledgedVerification()).RequireStatus(http.StatusOK)

	store.isAcknowledgementFailing.Store(false)
	f.runSweep()

	assert.EqualValues(t, 1, store.acknowledgementCount.Load())
	assert.NotContains(t, f.database.DumpRows(), "purchase-token")
}
