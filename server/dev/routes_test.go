package main

import (
	"context"
	"io"
	"log/slog"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteslip/server/api"
	"siteslip/server/dev/apitest"
	"siteslip/server/dev/sample"
	"siteslip/server/dev/standin"
	"siteslip/server/dev/testenv"
	"siteslip/server/internal/repository"
)

const ownerEmail, previewOrigin = "owner@example.com", "http://localhost:8081"

func startDevServer(t *testing.T, database *testenv.Database, objectDirectory string) apitest.Client {
	t.Helper()
	repo, err := repository.Open(t.Context(), database.URL, maxConnectionCount)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, repo.Close()) })
	server, err := standin.NewServer(repo, objectDirectory, io.Discard, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	server.App.Handler = addDevRoutes(server.App.Handler, server.Outbox)
	listener := testenv.ListenOnLoopback(t)
	testenv.RunInBackground(t, func(ctx context.Context) error { return server.Run(ctx, listener) })
	return apitest.NewClient(t, "http://"+listener.Addr().String())
}

func startEmptyDevServer(t *testing.T) apitest.Client {
	t.Helper()
	return startDevServer(t, testenv.NewDatabase(t), t.TempDir())
}

func createToken(client apitest.Client) string {
	client.RequestCode(ownerEmail)
	code := apitest.DecodeJSON[standin.Mail](client.Get("/dev/outbox/latest")).Code
	return apitest.DecodeJSON[api.Session](client.SubmitCode(ownerEmail, code).RequireStatus(http.StatusCreated)).Token
}

func TestOutboxFindsTheLatestMailOfOneAddressOrOfAll(t *testing.T) {
	client := startEmptyDevServer(t)
	client.Get("/dev/outbox/latest").RequireStatus(http.StatusNotFound)

	client.RequestCode(ownerEmail)
	client.RequestCode("other@example.com")

	assert.Equal(t, ownerEmail, apitest.DecodeJSON[standin.Mail](client.Get("/dev/outbox/latest?email=Owner%40example.com")).Email)
	assert.Equal(t, "other@example.com", apitest.DecodeJSON[standin.Mail](client.Get("/dev/outbox/latest")).Email)
}

func TestCORSAllowsOnlyLoopbackOrigins(t *testing.T) {
	client := startEmptyDevServer(t)

	for origin, expected := range map[string]string{
		previewOrigin:                  previewOrigin,
		"http://127.0.0.1:19006":       "http://127.0.0.1:19006",
		"http://localhost.example.com": "",
	} {
		assert.Equal(t, expected, client.WithHeader("Origin", origin).Get("/healthz").Header.Get("Access-Control-Allow-Origin"), origin)
	}
}

func TestBrowserSocketAuthenticatesBySubprotocol(t *testing.T) {
	client := startEmptyDevServer(t)

	socket := client.WithHeader("Origin", previewOrigin).WithHeader("Sec-WebSocket-Protocol", "bearer, "+createToken(client)).OpenEvents()

	assert.Equal(t, "bearer", socket.Conn.Subprotocol())
}

func TestSessionAndImageSurviveARestart(t *testing.T) {
	database, objectDirectory, logo := testenv.NewDatabase(t), t.TempDir(), sample.EncodePNG(8, 8)
	original := startDevServer(t, database, objectDirectory)
	token := createToken(original)
	original.WithToken(token).PutAsset("logo", logo)

	restarted := startDevServer(t, database, objectDirectory)

	assert.Equal(t, logo, restarted.WithToken(token).Get("/assets/logo").Body)
}

func TestDeletedAccountsFilesArePurged(t *testing.T) {
	objectDirectory := t.TempDir()
	client := startDevServer(t, testenv.NewDatabase(t), objectDirectory)
	owner := client.WithToken(createToken(client))
	owner.PutAsset("logo", sample.EncodePNG(8, 8)).RequireStatus(http.StatusOK)

	owner.Delete("/account").RequireStatus(http.StatusNoContent)

	testenv.WaitUntil(t, "the object directory is empty", func() bool {
		files, err := os.ReadDir(objectDirectory)
		return err == nil && len(files) == 0
	})
}
