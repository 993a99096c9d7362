package httpapi_test

import (
	"context"
	"errors"
	"io"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"siteslip/server/api"
	"siteslip/server/dev/apitest"
	"siteslip/server/dev/sample"
	"siteslip/server/dev/standin"
	"siteslip/server/dev/testenv"
	"siteslip/server/internal/account"
	"siteslip/server/internal/app"
	"siteslip/server/internal/event"
	"siteslip/server/internal/repository"
)

const (
	ownerEmail = "owner@example.com"
	otherEmail = "other@example.com"
)

var (
	tokenSecret = []byte("token-secret-of-the-http-api-tests")
	firstImage  = sample.EncodePNG(32, 32)
	secondImage = sample.EncodePNG(48, 48)
)

// fixture is a server on its own database and bucket. Background jobs run only when a test calls them.
type fixture struct {
	t          *testing.T
	address    string
	anonymous  apitest.Client
	app        *app.App
	database   *testenv.Database
	repository *repository.Repository
	s3         *testenv.S3Server
	mailer     *switchableMailer
	purges     purgeRecorder
	log        *testenv.Log
}

type option func(*app.Config, *app.Adapters)

func newFixture(t *testing.T, options ...option) *fixture {
	t.Helper()
	f := &fixture{
		t:        t,
		database: testenv.NewDatabase(t),
		s3:       testenv.NewS3Server(t),
		mailer:   &switchableMailer{Outbox: standin.NewOutbox(io.Discard)},
		purges:   make(purgeRecorder, 10),
		log:      &testenv.Log{},
	}
	var err error
	f.repository, err = repository.Open(t.Context(), f.database.URL, 5)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, f.repository.Close()) })

	hub := event.NewHub()
	config := app.Config{
		Account:      account.Config{TokenSecret: tokenSecret, BcryptCost: bcrypt.MinCost, CodesPerIPPerHour: 100},
		PingInterval: app.DefaultPingInterval,
	}
	adapters := app.Adapters{
		Repository: f.repository,
		Mailer:     f.mailer,
		Objects:    f.s3.NewStore(),
		Verifiers:  standin.NewVerifiers(),
		Purges:     f.purges,
		Events:     hub,
		Hub:        hub,
		Logger:     f.log.NewLogger(),
	}
	for _, applyOption := range options {
		applyOption(&config, &adapters)
	}
	f.app, err = app.New(config, adapters)
	require.NoError(t, err)

	listener := testenv.ListenOnLoopback(t)
	testenv.RunInBackground(t, func(ctx context.Context) error { return f.app.Serve(ctx, listener) })
	f.address = listener.Addr().String()
	f.anonymous = apitest.NewClient(t, "http://"+f.address)
	return f
}

func (f *fixture) requestCode(email string) string {
	f.t.Helper()
	f.anonymous.RequestCode(email).RequireStatus(http.StatusNoContent)
	mail, isFound := f.mailer.FindLatest("")
	require.True(f.t, isFound)
	return mail.Code
}

func (f *fixture) createSession(email string) api.Session {
	f.t.Helper()
	return apitest.DecodeJSON[api.Session](f.anonymous.SubmitCode(email, f.requestCode(email)).RequireStatus(http.StatusCreated))
}

func (f *fixture) signIn(email string) apitest.Client {
	f.t.Helper()
	return f.anonymous.WithToken(f.createSession(email).Token)
}

// runScheduledPurges performs the purges that the server has requested so far.
func (f *fixture) runScheduledPurges() (err error) {
	for len(f.purges) > 0 {
		err = errors.Join(err, f.app.PurgeAccount(f.t.Context(), <-f.purges))
	}
	return err
}

func (f *fixture) runSweep() {
	f.t.Helper()
	require.NoError(f.t, f.app.Sweep(f.t.Context()))
}

func (f *fixture) endGracePeriods() {
	f.t.Helper()
	f.database.Exec("UPDATE orphaned_objects SET delete_after = now()")
}

// sendConcurrently counts the replies by error code, with "" for success.
func sendConcurrently(requestCount int, send func(index int) apitest.Response) map[api.ErrorCode]int {
	responses := make([]apitest.Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()

	countByCode := map[api.ErrorCode]int{}
	for _, response := range responses {
		var code api.ErrorCode
		if response.Status >= http.StatusBadRequest {
			code = apitest.DecodeJSON[api.Error](response).Code
		}
		countByCode[code]++
	}
	return countByCode
}

type switchableMailer struct {
	*standin.Outbox
	isFailing      atomic.Bool
	latestLanguage atomic.Value
}

func (m *switchableMailer) SendSignInCode(ctx context.Context, email, code, language string) error {
	if m.isFailing.Load() {
		return errors.New("dial mail.internal: connection refused")
	}
	m.latestLanguage.Store(language)
	return m.Outbox.SendSignInCode(ctx, email, code, language)
}

type purgeRecorder chan uuid.UUID

func (r purgeRecorder) SchedulePurge(_ context.Context, accountID uuid.UUID) {
	r <- accountID
}
