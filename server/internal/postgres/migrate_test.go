package postgres_test

import (
	"io/fs"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"rundum/server/dev/postgrestest"
	"rundum/server/internal/postgres"
	"rundum/server/migrations"
)

func TestEmptyDatabaseHasPendingMigrations(t *testing.T) {
	pool := postgrestest.NewEmptyPool(t)

	assert.ErrorIs(t, postgres.CheckSchema(t.Context(), pool), postgres.ErrPendingMigrations)
}

func TestCheckSchemaAcceptsOnlyACompleteOrNewerSchema(t *testing.T) {
	expectedErrorByAssignment := map[string]error{
		"version = version - 1": postgres.ErrPendingMigrations,
		"dirty = true":          postgres.ErrPendingMigrations,
		"version = version + 1": nil,
	}
	for assignment, expectedError := range expectedErrorByAssignment {
		t.Run(assignment, func(t *testing.T) {
			pool := postgrestest.NewPool(t)
			postgrestest.ExecuteSQL(t, pool, "UPDATE schema_migrations SET "+assignment)

			assert.ErrorIs(t, postgres.CheckSchema(t.Context(), pool), expectedError)
		})
	}
}

func TestConcurrentMigrationsAllSucceed(t *testing.T) {
	pool := postgrestest.NewEmptyPool(t)

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return postgres.Migrate(t.Context(), pool) })
	}

	require.NoError(t, group.Wait())
	assert.NoError(t, postgres.CheckSchema(t.Context(), pool))
}

func TestDownMigrationsRemoveAllTablesOfTheServer(t *testing.T) {
	pool := postgrestest.NewPool(t)
	fileNames, err := fs.Glob(migrations.Files, "*.down.sql")
	require.NoError(t, err)

	for _, fileName := range slices.Backward(fileNames) {
		statements, err := migrations.Files.ReadFile(fileName)
		require.NoError(t, err)
		postgrestest.ExecuteSQL(t, pool, string(statements))
	}

	actualTables := postgrestest.QueryValue[[]string](t, pool,
		`SELECT array_agg(tablename::text) FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'river%'`)
	assert.Equal(t, []string{"schema_migrations"}, actualTables)
}
