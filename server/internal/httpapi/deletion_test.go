package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteslip/server/api"
	"siteslip/server/dev/apitest"
)

func TestDeletionRevokesEverySessionAtOnce(t *testing.T) {
	f := newFixture(t)
	firstPhone, secondPhone := f.signIn(ownerEmail), f.signIn(ownerEmail)

	firstPhone.Delete("/account").RequireStatus(http.StatusNoContent)

	firstPhone.Delete("/account").RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
	secondPhone.Get("/assets/logo").RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
}

func TestDeletionErasesEveryRowAndObject(t *testing.T) {
	f := newFixture(t)
	owner := f.signIn(ownerEmail)
	uploadLogo(owner, firstImage)
	uploadLogo(owner, secondImage)
	verifyPurchase(owner, "purchase", futureDate).RequireStatus(http.StatusOK)
	f.requestCode(ownerEmail)
	require.Contains(t, f.database.DumpRows(), ownerEmail)

	owner.Delete("/account").RequireStatus(http.StatusNoContent)
	require.NoError(t, f.runScheduledPurges())

	assert.Zero(t, f.s3.CountObjects())
	assert.NotContains(t, f.database.DumpRows(), ownerEmail)
	for _, table := range []string{"accounts", "sessions", "sign_in_codes", "assets", "purchases"} {
		assert.Zero(t, f.database.CountRows(table), table)
	}
}

func TestDeletionLeavesOtherAccountsIntact(t *testing.T) {
	f := newFixture(t)
	owner, other := f.signIn(ownerEmail), f.signIn(otherEmail)
	uploadLogo(other, firstImage)

	owner.Delete("/account").RequireStatus(http.StatusNoContent)
	require.NoError(t, f.runScheduledPurges())
	f.runSweep()

	assert.Equal(t, firstImage, downloadLogo(other))
}

func TestSignInAfterDeletionCreatesANewAccount(t *testing.T) {
	f := newFixture(t)
	deleted := f.createSession(ownerEmail)
	f.anonymous.WithToken(deleted.Token).Delete("/account")

	created := f.createSession(ownerEmail)

	assert.False(t, created.IsExistingAccount)
	assert.NotEqual(t, deleted.AccountID, created.AccountID)
}

func TestSweepFinishesADeletionMadeDuringAStorageOutage(t *testing.T) {
	f := newFixture(t)
	owner := f.signIn(ownerEmail)
	uploadLogo(owner, firstImage)
	f.s3.IsFailing.Store(true)
	owner.Delete("/account").RequireStatus(http.StatusNoContent)
	require.Error(t, f.runScheduledPurges())
	require.Error(t, f.app.Sweep(t.Context()))

	f.s3.IsFailing.Store(false)
	f.runSweep()

	assert.Zero(t, f.s3.CountObjects())
	assert.Zero(t, f.database.CountRows("orphaned_objects"))
}

func TestSweepFinishesADeletionWhosePurgeTaskWasLost(t *testing.T) {
	f := newFixture(t)
	owner := f.signIn(ownerEmail)
	uploadLogo(owner, firstImage)
	owner.Delete("/account").RequireStatus(http.StatusNoContent)

	f.runSweep()

	assert.Zero(t, f.s3.CountObjects())
}

// deleteAccountDuringUpload completes a deletion and its purge just before an upload's object is stored.
func (f *fixture) deleteAccountDuringUpload(owner apitest.Client) {
	f.t.Helper()
	f.s3.BeforeNextPut.Store(new(func() {
		assert.Equal(f.t, http.StatusNoContent, owner.Delete("/account").Status)
		assert.NoError(f.t, f.runScheduledPurges())
	}))
	owner.PutAsset("logo", firstImage).RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
	require.Equal(f.t, 1, f.s3.CountObjects())
}

func TestUploadInFlightDuringDeletionIsPurged(t *testing.T) {
	f := newFixture(t)
	f.deleteAccountDuringUpload(f.signIn(ownerEmail))

	require.NoError(t, f.runScheduledPurges())

	assert.Zero(t, f.s3.CountObjects())
}

func TestSweepErasesAnUploadInFlightWhosePurgeTaskWasLost(t *testing.T) {
	f := newFixture(t)
	f.deleteAccountDuringUpload(f.signIn(ownerEmail))

	f.endGracePeriods()
	f.runSweep()

	assert.Zero(t, f.s3.CountObjects())
	assert.Zero(t, f.database.CountRows("orphaned_objects"))
}

func TestPurgeIsIdempotent(t *testing.T) {
	f := newFixture(t)
	session := f.createSession(ownerEmail)
	owner := f.anonymous.WithToken(session.Token)
	uploadLogo(owner, firstImage)
	owner.Delete("/account")

	require.NoError(t, f.app.PurgeAccount(t.Context(), session.AccountID))
	require.NoError(t, f.app.PurgeAccount(t.Context(), session.AccountID))

	assert.Zero(t, f.s3.CountObjects())
}

func TestPurgeIgnoresAnAccountThatExists(t *testing.T) {
	f := newFixture(t)
	session := f.createSession(ownerEmail)
	owner := f.anonymous.WithToken(session.Token)
	uploadLogo(owner, firstImage)
	uploadLogo(owner, secondImage)

	require.NoError(t, f.app.PurgeAccount(t.Context(), session.AccountID))

	assert.Equal(t, 2, f.s3.CountObjects())
}
