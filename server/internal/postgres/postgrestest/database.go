// Package postgrestest gives tests their own databases on the server at DATABASE_URL.
package postgrestest

import (
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/postgres"
)

// connectionCount keeps parallel tests below PostgreSQL's default of 100 connections.
const connectionCount = 4

// CreateDatabase returns the URL of an empty database that is dropped after the test.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	serverURL := os.Getenv("DATABASE_URL")
	require.NotEmpty(t, serverURL, "DATABASE_URL must be set")
	databaseURL, err := url.Parse(serverURL)
	require.NoError(t, err)

	name := "ovalo_test_" + strings.ToLower(rand.Text())
	executeStatement(t, serverURL, "CREATE DATABASE "+name)
	t.Cleanup(func() { executeStatement(t, serverURL, "DROP DATABASE "+name+" WITH (FORCE)") })
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

// OpenMigrated opens and migrates the database at databaseURL, and closes it after the test.
func OpenMigrated(t testing.TB, databaseURL string) *postgres.Database {
	t.Helper()
	database, err := postgres.Open(databaseURL, connectionCount)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close()) })
	require.NoError(t, database.Migrate(t.Context()))
	return database
}

// DumpUsages returns every row of daily_usages as text.
func DumpUsages(t testing.TB, databaseURL string) []string {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	rows, err := connection.Query(t.Context(), "SELECT daily_usages::text FROM daily_usages")
	require.NoError(t, err)
	texts, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return texts
}

func executeStatement(t testing.TB, databaseURL, statement string) {
	t.Helper()
	// The test's context is cancelled before its cleanup runs.
	ctx := context.WithoutCancel(t.Context())
	connection, err := pgx.Connect(ctx, databaseURL)
	require.NoError(t, err)
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
}
