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

type operation struct {
	method, path string
	isPublic     bool
}

// listOperations returns every operation of the contract.
func listOperations(t *testing.T) (operations []operation) {
	t.Helper()
	spec, err := api.GetSpec()
	require.NoError(t, err)
	for path, item := range spec.Paths.Map() {
		for method, definition := range item.Operations() {
			isPublic := definition.Security != nil && len(*definition.Security) == 0
			operations = append(operations, operation{method, strings.Replace(path, "{kind}", "logo", 1), isPublic})
		}
	}
	return operations
}

// requireRefusalOfProtectedOperations stops the test unless each one answers 401 with the code.
func requireRefusalOfProtectedOperations(t *testing.T, client apitest.Client, code api.ErrorCode) {
	t.Helper()
	for _, operation := range listOperations(t) {
		if !operation.isPublic {
			t.Log(operation.method, operation.path)
			client.Send(operation.method, operation.path, http.NoBody).RequireError(http.StatusUnauthorized, code)
		}
	}
}

func (f *fixture) signInWithLogoAndPurchase(email string) apitest.Client {
	f.t.Helper()
	client := f.signIn(email)
	uploadLogo(client, firstImage)
	verifyPurchase(client, "purchase", futureDate).RequireStatus(http.StatusOK)
	return client
}

func TestOperationsNeedATokenUnlessTheContractMarksThemPublic(t *testing.T) {
	f := newFixture(t)

	for _, operation := range listOperations(t) {
		response := f.anonymous.Send(operation.method, operation.path, http.NoBody)

		assert.Equal(t, !operation.isPublic, response.Status == http.StatusUnauthorized, "%s %s answered %d", operation.method, operation.path, response.Status)
	}
}

func TestEveryProtectedOperationRefusesARevokedSession(t *testing.T) {
	f := newFixture(t)
	owner := f.signInWithLogoAndPurchase(ownerEmail)
	f.signIn(ownerEmail)

	owner.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	requireRefusalOfProtectedOperations(t, owner, api.ErrorCodeUnauthorized)
}

func TestEveryProtectedOperationRefusesAnExpiredSession(t *testing.T) {
	f := newFixture(t)
	owner := f.signInWithLogoAndPurchase(ownerEmail)

	f.database.Exec("UPDATE sessions SET expires_at = now()")

	requireRefusalOfProtectedOperations(t, owner, api.ErrorCodeUnauthorized)
}

func TestEveryProtectedOperationReportsADeletedAccount(t *testing.T) {
	owner := newFixture(t).signInWithLogoAndPurchase(ownerEmail)

	owner.Delete("/account").RequireStatus(http.StatusNoContent)

	requireRefusalOfProtectedOperations(t, owner, api.ErrorCodeAccountDeleted)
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
		f.runSweep()
		assert.Positive(t, f.database.CountRows(table), table)

		f.database.Exec("UPDATE " + table + " SET expires_at = now()")
		f.runSweep()
		assert.Zero(t, f.database.CountRows(table), table)
	}
}
