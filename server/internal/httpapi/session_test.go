package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteslip/server/api"
	"siteslip/server/dev/apitest"
)

// resignToken returns token with its claims changed by edit, under a new signature.
func resignToken(t *testing.T, token string, method jwt.SigningMethod, key any, edit func(*jwt.RegisteredClaims)) string {
	t.Helper()
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(token, &claims)
	require.NoError(t, err)
	edit(&claims)
	resigned, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return resigned
}

func TestOperationsNeedATokenUnlessTheContractMarksThemPublic(t *testing.T) {
	f := newFixture(t)
	spec, err := api.GetSpec()
	require.NoError(t, err)

	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			isPublic := operation.Security != nil && len(*operation.Security) == 0

			response := f.anonymous.Send(method, strings.Replace(path, "{kind}", "logo", 1), http.NoBody)

			assert.Equal(t, !isPublic, response.Status == http.StatusUnauthorized, "%s %s answered %d", method, path, response.Status)
		}
	}
}

func TestOnlyAnIntactTokenIsAccepted(t *testing.T) {
	f := newFixture(t)
	token := f.createSession(ownerEmail).Token
	otherAccountID := f.createSession(otherEmail).AccountID.String()
	keepClaims := func(*jwt.RegisteredClaims) {}
	editClaims := func(edit func(*jwt.RegisteredClaims)) string {
		return resignToken(t, token, jwt.SigningMethodHS256, tokenSecret, edit)
	}
	f.anonymous.WithToken(editClaims(keepClaims)).Get("/entitlements/current").RequireStatus(http.StatusOK)

	for name, invalidToken := range map[string]string{
		"malformed":       "not.a.token",
		"another secret":  resignToken(t, token, jwt.SigningMethodHS256, []byte("another-secret"), keepClaims),
		"another method":  resignToken(t, token, jwt.SigningMethodHS512, tokenSecret, keepClaims),
		"unsigned":        resignToken(t, token, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, keepClaims),
		"expired":         editClaims(func(c *jwt.RegisteredClaims) { c.ExpiresAt = jwt.NewNumericDate(time.Now().Add(-time.Minute)) }),
		"no expiry":       editClaims(func(c *jwt.RegisteredClaims) { c.ExpiresAt = nil }),
		"no session":      editClaims(func(c *jwt.RegisteredClaims) { c.ID = "" }),
		"another account": editClaims(func(c *jwt.RegisteredClaims) { c.Subject = otherAccountID }),
	} {
		assert.Equal(t, http.StatusUnauthorized, f.anonymous.WithToken(invalidToken).Get("/entitlements/current").Status, name)
	}
}

func TestTokenInTheURLIsIgnored(t *testing.T) {
	f := newFixture(t)
	token := f.createSession(ownerEmail).Token

	f.anonymous.Get("/events?access_token="+token).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestSignOutRevokesOnlyTheCallersToken(t *testing.T) {
	f := newFixture(t)
	firstPhone, secondPhone := f.signIn(ownerEmail), f.signIn(ownerEmail)

	firstPhone.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	firstPhone.Get("/entitlements/current").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	secondPhone.Get("/entitlements/current").RequireStatus(http.StatusOK)
}

func TestConcurrentRequestsAreJudgedByTheirOwnSessions(t *testing.T) {
	f := newFixture(t)
	phones := []apitest.Client{f.signIn(ownerEmail), f.signIn(ownerEmail), f.signIn(otherEmail)}
	phones[0].Delete("/auth/session").RequireStatus(http.StatusNoContent)

	countByCode := sendConcurrently(60, func(index int) apitest.Response { return phones[index%len(phones)].Get("/entitlements/current") })

	assert.Equal(t, map[api.ErrorCode]int{"": 40, api.ErrorCodeUnauthorized: 20}, countByCode)
}

func TestExpiredSessionIsRefused(t *testing.T) {
	f := newFixture(t)
	owner := f.signIn(ownerEmail)

	f.database.Exec("UPDATE sessions SET expires_at = now()")

	owner.Get("/entitlements/current").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestAccountLostFromTheDatabaseIsNotReportedAsDeleted(t *testing.T) {
	f := newFixture(t)
	owner := f.signIn(ownerEmail)

	f.database.Exec("DELETE FROM accounts")

	owner.Get("/entitlements/current").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestSweepDropsOnlyExpiredRows(t *testing.T) {
	f := newFixture(t)
	f.signIn(otherEmail).Delete("/account").RequireStatus(http.StatusNoContent)
	f.signIn(ownerEmail)
	f.requestCode(ownerEmail)
	tables := []string{"sessions", "sign_in_codes", "rate_limits", "deleted_accounts"}

	for _, table := range tables {
		f.sweep()
		assert.Positive(t, f.database.CountRows(table), table)

		f.database.Exec("UPDATE " + table + " SET expires_at = now()")
		f.sweep()
		assert.Zero(t, f.database.CountRows(table), table)
	}
}
