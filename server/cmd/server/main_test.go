package main

import (
	"context"
	"net/http"
	"os/exec"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteslip/server/api"
	"siteslip/server/dev/apitest"
	"siteslip/server/dev/sample"
	"siteslip/server/dev/testenv"
	"siteslip/server/internal/config"
	"siteslip/server/internal/mailer"
)

const ownerEmail = "owner@example.com"

// deployment is what replicas share: PostgreSQL, Redis, S3 and SMTP, each over its real protocol.
type deployment struct {
	t        *testing.T
	settings config.Config
	database *testenv.Database
	s3       *testenv.S3Server
	smtp     *testenv.SMTPServer
}

func newDeployment(t *testing.T, redisURL string) *deployment {
	t.Helper()
	d := &deployment{t: t, database: testenv.NewDatabase(t), s3: testenv.NewS3Server(t), smtp: testenv.NewSMTPServer(t, mailer.StartTLS)}
	d.settings = config.Config{
		TokenSecret:            "token-secret-of-the-production-tests",
		CodesPerIPPerHour:      100,
		DatabaseURL:            d.database.URL,
		DatabaseMaxConnections: 5,
		RedisURL:               redisURL,
		TaskQueue:              testenv.NewQueueName(t, redisURL),
		SMTP:                   d.smtp.Config,
		S3:                     d.s3.Config,
	}
	return d
}

// startReplica returns a client of a new replica, and the function that shuts the replica down.
func (d *deployment) startReplica() (apitest.Client, context.CancelFunc) {
	d.t.Helper()
	listener, log := testenv.ListenOnLoopback(d.t), &testenv.Log{}
	ctx, shutDown := context.WithCancel(d.t.Context())
	testenv.RunInBackground(d.t, func(context.Context) error { return runReplica(ctx, d.settings, listener, log.NewLogger()) })
	testenv.WaitUntil(d.t, "the replica is subscribed", func() bool { return strings.Contains(log.String(), "subscribed to events") })
	return apitest.NewClient(d.t, "http://"+listener.Addr().String()), shutDown
}

func (d *deployment) createToken(replica apitest.Client) string {
	d.t.Helper()
	replica.RequestCode(ownerEmail).RequireStatus(http.StatusNoContent)
	code := regexp.MustCompile(`\d{6}`).FindString(testenv.ReceiveValue(d.t, d.smtp.Inbox).Body)
	return apitest.DecodeJSON[api.Session](replica.SubmitCode(ownerEmail, code).RequireStatus(http.StatusCreated)).Token
}

func (d *deployment) startReplicaAndSignIn() (apitest.Client, context.CancelFunc) {
	d.t.Helper()
	replica, shutDown := d.startReplica()
	return replica.WithToken(d.createToken(replica)), shutDown
}

func TestEventAndRateLimitHoldAcrossTwoReplicas(t *testing.T) {
	d := newDeployment(t, testenv.GetRedisURL(t))
	first, _ := d.startReplica()
	second, _ := d.startReplica()
	token := d.createToken(first)

	socket := second.WithToken(token).OpenEvents()
	stored := apitest.DecodeJSON[api.StoredAsset](first.WithToken(token).PutAsset("seal", sample.EncodePNG(8, 8)))
	assert.Equal(t, api.Event{Type: api.EventTypeAssetChanged, Kind: new(api.AssetKindSeal), Etag: &stored.Etag}, socket.ReadEvent())

	for _, replica := range []apitest.Client{second, first, second, first} {
		replica.RequestCode(ownerEmail).RequireStatus(http.StatusNoContent)
	}
	second.RequestCode(ownerEmail).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestWorkerPurgesADeletedAccount(t *testing.T) {
	d := newDeployment(t, testenv.GetRedisURL(t))
	owner, _ := d.startReplicaAndSignIn()
	owner.PutAsset("logo", sample.EncodePNG(8, 8)).RequireStatus(http.StatusOK)

	owner.Delete("/account").RequireStatus(http.StatusNoContent)

	testenv.WaitUntil(t, "the bucket is empty", func() bool { return d.s3.CountObjects() == 0 })
}

func TestDeletionSucceedsAndIsRecordedWhileRedisAndS3AreDown(t *testing.T) {
	redisServer := miniredis.RunT(t)
	d := newDeployment(t, "redis://"+redisServer.Addr())
	owner, _ := d.startReplicaAndSignIn()
	owner.PutAsset("logo", sample.EncodePNG(8, 8)).RequireStatus(http.StatusOK)
	redisServer.SetError("ERR unavailable")
	d.s3.IsFailing.Store(true)

	owner.Delete("/account").RequireStatus(http.StatusNoContent)

	owner.Get("/assets/logo").RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
	assert.Equal(t, 1, d.database.CountRows("orphaned_objects"))
}

func TestShutdownClosesSocketsAndFinishesRequestsInFlight(t *testing.T) {
	d := newDeployment(t, testenv.GetRedisURL(t))
	owner, shutDown := d.startReplicaAndSignIn()
	socket := owner.OpenEvents()
	d.s3.BeforeNextPut.Store(new(func() {
		shutDown()
		_, _, err := socket.Conn.ReadMessage()
		assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), err)
	}))

	owner.PutAsset("logo", sample.EncodePNG(8, 8)).RequireStatus(http.StatusOK)
}

func TestFakeReceiptsGrantNothing(t *testing.T) {
	d := newDeployment(t, testenv.GetRedisURL(t))
	d.settings.AppStore.BundleID = "com.example.siteslip"
	owner, _ := d.startReplicaAndSignIn()
	request := sample.NewVerificationRequest("purchase", time.Now().AddDate(1, 0, 0))

	owner.PostJSON("/entitlements/verify", request).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidReceipt)

	request.Store = api.StoreGooglePlay
	owner.PostJSON("/entitlements/verify", request).RequireError(http.StatusServiceUnavailable, api.ErrorCodeStoreUnavailable)
}

func TestMalformedRedisURLIsReportedWithoutItsPassword(t *testing.T) {
	_, err := newRedisClient("redis://user:hidden-value@host:port")

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "hidden-value")
}

func TestProductionBinaryLinksNoDevPackage(t *testing.T) {
	packages, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.Contains(t, string(packages), "siteslip/server/internal/httpapi")
	assert.NotContains(t, string(packages), "siteslip/server/dev")
}
