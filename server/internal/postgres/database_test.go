package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ovalo.app/server/internal/postgres"
	"ovalo.app/server/internal/postgres/postgrestest"
)

func TestMigrateRunsConcurrently(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateDatabase(t)
	var replicas errgroup.Group
	for range 3 {
		database, err := postgres.Open(databaseURL, 1)
		require.NoError(t, err)
		defer database.Close()
		replicas.Go(func() error { return database.Migrate(t.Context()) })
	}

	require.NoError(t, replicas.Wait())
	assert.Empty(t, postgrestest.DumpUsages(t, databaseURL))
}

func TestOpenOmitsPasswordFromError(t *testing.T) {
	t.Parallel()
	_, err := postgres.Open("postgres://ovalo:secret-password@127.0.0.1:port/ovalo", 1)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "secret-password")
}
