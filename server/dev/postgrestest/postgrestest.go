// Package postgrestest gives a test its own temporary database. Without a PostgreSQL server the test fails.
package postgrestest

import (
	"context"
	"slices"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"rundum/server/dev/localdb"
	"rundum/server/internal/postgres"
)

// NewEmptyPool returns a pool on a temporary database without tables.
func NewEmptyPool(t *testing.T) *pgxpool.Pool {
	t.Helper()
	databaseURL, err := localdb.NewTemporaryURL()
	require.NoError(t, err)
	pool, err := localdb.Open(t.Context(), databaseURL)
	require.NoError(t, err, "tests need a PostgreSQL server at localhost:5432 or DATABASE_URL")
	t.Cleanup(func() {
		pool.Close()
		require.NoError(t, localdb.Drop(context.WithoutCancel(t.Context()), databaseURL))
	})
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

// ExecuteSQL runs statements that must succeed. Several statements cannot have arguments.
func ExecuteSQL(t *testing.T, pool *pgxpool.Pool, statements string, arguments ...any) {
	t.Helper()
	_, err := pool.Exec(t.Context(), statements, arguments...)
	require.NoError(t, err)
}

// FindTablesMatching returns the sorted names of all tables with a row that matches the regular expression pattern.
func FindTablesMatching(t *testing.T, pool *pgxpool.Pool, pattern string) []string {
	t.Helper()
	tableNames := QueryValue[[]string](t, pool,
		`SELECT array_agg(tablename::text ORDER BY tablename) FROM pg_tables WHERE schemaname = 'public'`)
	return slices.DeleteFunc(tableNames, func(tableName string) bool {
		query := "SELECT count(*) FROM " + pgx.Identifier{tableName}.Sanitize() + " AS item WHERE item::text ~ $1"
		return QueryValue[int](t, pool, query, pattern) == 0
	})
}
