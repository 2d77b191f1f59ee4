// Package postgrestest gives a test its own temporary database. Without a PostgreSQL server the test fails.
package postgrestest

import (
	"context"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"rundum/server/dev/localdb"
	"rundum/server/internal/postgres"
)

// NewURL returns the address of a database that does not exist yet and is dropped after the test.
func NewURL(t *testing.T) string {
	t.Helper()
	databaseURL, err := localdb.NewTemporaryURL()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, localdb.Drop(context.Background(), databaseURL)) })
	return databaseURL
}

// NewEmptyPool returns a pool on a temporary database without tables.
func NewEmptyPool(t *testing.T) *pgxpool.Pool {
	t.Helper()
	pool, err := localdb.Open(t.Context(), NewURL(t))
	require.NoError(t, err, "tests need a PostgreSQL server at localhost:5432 or DATABASE_URL")
	t.Cleanup(pool.Close)
	return pool
}

// NewPool returns a pool on a temporary database with the current schema.
func NewPool(t *testing.T) *pgxpool.Pool {
	t.Helper()
	pool := NewEmptyPool(t)
	require.NoError(t, postgres.Migrate(t.Context(), pool))
	return pool
}

// QueryValue returns the single value that query selects.
func QueryValue[T any](t *testing.T, pool *pgxpool.Pool, query string, arguments ...any) T {
	t.Helper()
	var value T
	require.NoError(t, pool.QueryRow(t.Context(), query, arguments...).Scan(&value))
	return value
}

// CountRows returns the number of rows in tableName.
func CountRows(t *testing.T, pool *pgxpool.Pool, tableName string) int {
	t.Helper()
	return QueryValue[int](t, pool, "SELECT count(*) FROM "+pgx.Identifier{tableName}.Sanitize())
}
