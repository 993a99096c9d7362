package httpapi_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"siteslip/server/api"
	"siteslip/server/dev/apitest"
	"siteslip/server/internal/account"
	"siteslip/server/internal/app"
)

func allowOneCodePerIP(config *app.Config, _ *app.Adapters) {
	config.Account.CodesPerIPPerHour = 1
}

func trustLoopbackProxy(config *app.Config, _ *app.Adapters) {
	config.TrustedProxies = []string{"127.0.0.1"}
}

func (f *fixture) requestFiveCodes() {
	f.t.Helper()
	for range 5 {
		f.requestCode(ownerEmail)
	}
}

func (f *fixture) advanceRateLimitsByAnHour() {
	f.t.Helper()
	f.database.Exec("UPDATE rate_limits SET expires_at = expires_at - interval '1 hour'")
}

func TestSixthCodeInAnHourIsRefusedWithARetryDelay(t *testing.T) {
	f := newFixture(t)
	f.requestFiveCodes()

	response := f.anonymous.RequestCode(" OWNER@example.com")

	failure := response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.LessOrEqual(t, *failure.RetryAfterSeconds, 3600)
	assert.Equal(t, strconv.Itoa(*failure.RetryAfterSeconds), response.Header.Get("Retry-After"))
}

func TestTwentyFirstCodeInADayIsRefused(t *testing.T) {
	f := newFixture(t)
	for range 4 {
		f.requestFiveCodes()
		f.advanceRateLimitsByAnHour()
	}

	failure := f.anonymous.RequestCode(ownerEmail).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	assert.Greater(t, *failure.RetryAfterSeconds, 3600)
}

func TestConcurrentCodeRequestsShareTheHourlyLimit(t *testing.T) {
	f := newFixture(t)

	countByCode := sendConcurrently(20, func(int) apitest.Response { return f.anonymous.RequestCode(ownerEmail) })

	assert.Equal(t, map[api.ErrorCode]int{"": 5, api.ErrorCodeRateLimited: 15}, countByCode)
}

func TestRefusedRequestsDoNotUseTheDailyLimit(t *testing.T) {
	f := newFixture(t)
	f.requestFiveCodes()
	for range 20 {
		f.anonymous.RequestCode(ownerEmail).RequireStatus(http.StatusTooManyRequests)
	}

	f.advanceRateLimitsByAnHour()

	f.anonymous.RequestCode(ownerEmail).RequireStatus(http.StatusNoContent)
}

func TestFailedMailDoesNotUseTheAddressLimit(t *testing.T) {
	f := newFixture(t)
	f.mailer.isFailing.Store(true)
	for range 5 {
		f.anonymous.RequestCode(ownerEmail).RequireStatus(http.StatusServiceUnavailable)
	}

	f.mailer.isFailing.Store(false)

	f.anonymous.RequestCode(ownerEmail).RequireStatus(http.StatusNoContent)
}

// disconnectingMailer fails after the client has left, as when SMTP is slower than the app's timeout.
type disconnectingMailer struct {
	cancelRequest context.CancelFunc
}

func (m disconnectingMailer) SendSignInCode(context.Context, string, string, string) error {
	m.cancelRequest()
	return context.DeadlineExceeded
}

func TestFailedMailDoesNotUseTheAddressLimitAfterTheClientDisconnects(t *testing.T) {
	ctx, cancelRequest := context.WithCancel(t.Context())
	defer cancelRequest()
	f := newFixture(t, func(_ *app.Config, adapters *app.Adapters) { adapters.Mailer = disconnectingMailer{cancelRequest} })
	request := httptest.NewRequestWithContext(ctx, http.MethodPost, "/auth/code", strings.NewReader(`{"email":"owner@example.com"}`))
	request.Header.Set("Content-Type", "application/json")

	f.app.Handler.ServeHTTP(httptest.NewRecorder(), request)

	assert.Equal(t, "1", f.database.QueryText("SELECT sum(request_count)::text FROM rate_limits"), "only the IP limit counts the request")
}

func TestIPLimitIgnoresForwardedForFromAnUntrustedPeer(t *testing.T) {
	f := newFixture(t, allowOneCodePerIP)
	f.requestCode(ownerEmail)

	response := f.anonymous.WithHeader("X-Forwarded-For", "192.0.2.1").RequestCode(otherEmail)

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestIPLimitSeparatesClientsBehindATrustedProxy(t *testing.T) {
	f := newFixture(t, allowOneCodePerIP, trustLoopbackProxy)

	f.anonymous.WithHeader("X-Forwarded-For", "192.0.2.1").RequestCode(ownerEmail).RequireStatus(http.StatusNoContent)
	f.anonymous.WithHeader("X-Forwarded-For", "192.0.2.2").RequestCode(otherEmail).RequireStatus(http.StatusNoContent)
}

func TestIPLimitCoversAWholeIPv6Prefix(t *testing.T) {
	f := newFixture(t, allowOneCodePerIP, trustLoopbackProxy)

	f.anonymous.WithHeader("X-Forwarded-For", "2001:db8::1").RequestCode(ownerEmail).RequireStatus(http.StatusNoContent)
	f.anonymous.WithHeader("X-Forwarded-For", "2001:db8::2").RequestCode(otherEmail).RequireStatus(http.StatusTooManyRequests)
}

func TestIPLimitCoversCodeGuesses(t *testing.T) {
	f := newFixture(t, allowOneCodePerIP)
	for range account.MaxAttemptCount {
		f.anonymous.SubmitCode(ownerEmail, "000000").RequireStatus(http.StatusUnprocessableEntity)
	}

	f.anonymous.SubmitCode(otherEmail, "000000").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
