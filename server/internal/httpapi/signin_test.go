package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/crypto/bcrypt"

	"siteslip/server/api"
	"siteslip/server/dev/apitest"
	"siteslip/server/internal/account"
)

func chooseWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestSecondSignInFindsTheAccountThatTheFirstCreated(t *testing.T) {
	f := newFixture(t)

	first, second := f.createSession(ownerEmail), f.createSession(ownerEmail)

	assert.False(t, first.IsExistingAccount)
	assert.True(t, second.IsExistingAccount)
	assert.Equal(t, first.AccountID, second.AccountID)
}

func TestLetterCaseAndSpacesNameTheSameAccount(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, f.createSession(ownerEmail).AccountID, f.createSession("  Owner@EXAMPLE.com ").AccountID)
}

func TestAddressWithSQLSyntaxIsStoredAsText(t *testing.T) {
	f := newFixture(t)
	owner := f.createSession(ownerEmail)

	session := f.createSession("'or'1'='1'--?@example.com")

	assert.NotEqual(t, owner.AccountID, session.AccountID)
	assert.Equal(t, 2, f.database.CountRows("accounts"))
}

func TestCodeRequestAnswersAlikeForKnownAndUnknownAddresses(t *testing.T) {
	f := newFixture(t)
	f.createSession(ownerEmail)

	known, unknown := f.anonymous.RequestCode(ownerEmail), f.anonymous.RequestCode(otherEmail)

	assert.Equal(t, known.Status, unknown.Status)
	assert.Equal(t, known.Body, unknown.Body)
}

func TestCodeRequestPassesTheLanguageToTheMailer(t *testing.T) {
	f := newFixture(t)

	f.anonymous.PostJSON("/auth/code", api.SignInCodeRequest{Email: ownerEmail, Language: new("ja")}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "ja", f.mailer.latestLanguage.Load())
}

func TestMalformedAddressGetsNoMail(t *testing.T) {
	f := newFixture(t)

	f.anonymous.RequestCode(ownerEmail+"\r\nBcc: "+otherEmail).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	_, isFound := f.mailer.FindLatest("")
	assert.False(t, isFound)
}

func TestCodeIsStoredOnlyAsAHash(t *testing.T) {
	f := newFixture(t)

	code := f.requestCode(ownerEmail)

	storedHash := f.database.QueryText("SELECT encode(code_hash, 'escape') FROM sign_in_codes")
	assert.NoError(t, bcrypt.CompareHashAndPassword([]byte(storedHash), []byte(code)))
}

func TestRightCodeWorksOnTheLastAttempt(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(ownerEmail)
	for range account.MaxAttemptCount - 1 {
		f.anonymous.SubmitCode(ownerEmail, chooseWrongCode(code)).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeWrongCode)
	}

	f.anonymous.SubmitCode(ownerEmail, code).RequireStatus(http.StatusCreated)
}

func TestRightCodeFailsOnceTheAttemptsAreUsed(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(ownerEmail)
	for range account.MaxAttemptCount {
		f.anonymous.SubmitCode(ownerEmail, chooseWrongCode(code))
	}

	f.anonymous.SubmitCode(ownerEmail, code).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeTooManyAttempts)
}

func TestNewCodeRestoresTheAttempts(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(ownerEmail)
	for range account.MaxAttemptCount {
		f.anonymous.SubmitCode(ownerEmail, chooseWrongCode(code))
	}

	f.anonymous.SubmitCode(ownerEmail, f.requestCode(ownerEmail)).RequireStatus(http.StatusCreated)
}

func TestNewCodeReplacesThePreviousOne(t *testing.T) {
	f := newFixture(t)
	previousCode := f.requestCode(ownerEmail)
	for f.requestCode(ownerEmail) == previousCode {
		t.Log("the new code equals the previous one; requesting another")
	}

	f.anonymous.SubmitCode(ownerEmail, previousCode).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeWrongCode)
}

func TestConcurrentGuessesShareTheAttempts(t *testing.T) {
	f := newFixture(t)
	wrongCode := chooseWrongCode(f.requestCode(ownerEmail))

	countByCode := sendConcurrently(30, func(int) apitest.Response { return f.anonymous.SubmitCode(ownerEmail, wrongCode) })

	assert.Equal(t, map[api.ErrorCode]int{api.ErrorCodeWrongCode: 5, api.ErrorCodeTooManyAttempts: 25}, countByCode)
}

func TestCodeWorksOnceEvenWhenSubmittedConcurrently(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(ownerEmail)

	countByCode := sendConcurrently(5, func(int) apitest.Response { return f.anonymous.SubmitCode(ownerEmail, code) })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeExpiredCode: 4}, countByCode)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(ownerEmail)

	f.database.Exec("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'")

	f.anonymous.SubmitCode(ownerEmail, code).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeExpiredCode)
}

func TestCodeDoesNotWorkForAnotherAddress(t *testing.T) {
	f := newFixture(t)

	f.anonymous.SubmitCode(otherEmail, f.requestCode(ownerEmail)).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeExpiredCode)
}

func TestMailFailureIsReportedWithoutItsCause(t *testing.T) {
	f := newFixture(t)
	f.mailer.isFailing.Store(true)

	failure := f.anonymous.RequestCode(ownerEmail).RequireError(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)

	assert.NotContains(t, failure.Message, "mail.internal")
}

func TestMailFailureKeepsThePreviousCode(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(ownerEmail)
	f.mailer.isFailing.Store(true)

	f.anonymous.RequestCode(ownerEmail).RequireStatus(http.StatusServiceUnavailable)

	f.anonymous.SubmitCode(ownerEmail, code).RequireStatus(http.StatusCreated)
}
