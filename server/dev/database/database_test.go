package database_test

import (
	"context"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"siteslip/server/dev/database"
	"siteslip/server/dev/testenv"
	"siteslip/server/internal/repository"
)

func TestServersStartingTogetherCreateAndMigrateAMissingDatabase(t *testing.T) {
	serverURL, err := database.GetURL()
	require.NoError(t, err)
	databaseURL := database.WithUniqueName(serverURL)
	t.Cleanup(func() { require.NoError(t, database.Drop(context.Background(), databaseURL)) })

	var servers errgroup.Group
	for range 3 {
		servers.Go(func() error {
			if err := database.CreateIfMissing(t.Context(), databaseURL); err != nil {
				return err
			}
			repo, err := repository.Open(t.Context(), databaseURL.String(), 2)
			if err != nil {
				return err
			}
			defer repo.Close()
			return repo.DeleteExpiredRows(t.Context())
		})
	}

	assert.NoError(t, servers.Wait())
}

func TestUnreachableServerGivesOneLineWithoutThePassword(t *testing.T) {
	listener := testenv.ListenOnLoopback(t)
	address := listener.Addr().String()
	require.NoError(t, listener.Close())

	err := database.CreateIfMissing(t.Context(), &url.URL{Scheme: "postgres", User: url.UserPassword("user", "test"), Host: address, Path: "/siteslip"})

	assert.EqualError(t, err, "cannot reach PostgreSQL at "+address+"; start it or set DATABASE_URL")
}

func TestURLMustNameADatabase(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres://127.0.0.1:5432")

	_, err := database.GetURL()

	assert.ErrorContains(t, err, "DATABASE_URL must have the form")
}
