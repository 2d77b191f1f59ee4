package datasync_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rundum/server/dev/apitest"
	"rundum/server/dev/postgrestest"
	"rundum/server/internal/datasync"
)

// analyzedRowCounts holds the rows that another user had when the table statistics were collected.
var analyzedRowCounts = map[string]int{
	"without statistics":              0,
	"with statistics of a tiny table": 5,
	"with statistics of another user": 5000,
}

func insertUserWithRows(t *testing.T, pool *pgxpool.Pool, rowCount int) (userID string) {
	t.Helper()
	userID = postgrestest.QueryValue[string](t, pool,
		`INSERT INTO users (email, password_hash) VALUES ($1, '') RETURNING id`, uuid.NewString())
	postgrestest.ExecuteSQL(t, pool, `
		INSERT INTO sync_rows (user_id, table_name, row_id, sequence, updated_at)
		SELECT $1, 'food_entries', gen_random_uuid(), generate_series(1, $2), 1`, userID, rowCount)
	return userID
}

// createFirstBackup returns a database with a user whose rows are newer than the table statistics.
func createFirstBackup(t *testing.T, analyzedRowCount int) (pool *pgxpool.Pool, userID string) {
	t.Helper()
	pool = postgrestest.NewPool(t)
	postgrestest.ExecuteSQL(t, pool, `ALTER TABLE sync_rows SET (autovacuum_enabled = off)`)
	if analyzedRowCount > 0 {
		insertUserWithRows(t, pool, analyzedRowCount)
		postgrestest.ExecuteSQL(t, pool, `ANALYZE sync_rows`)
	}
	return pool, insertUserWithRows(t, pool, 5000)
}

// explainQuery returns the plan that query has during a push or a pull.
func explainQuery(t *testing.T, pool *pgxpool.Pool, query string, arguments ...any) (plan string) {
	t.Helper()
	var batch pgx.Batch
	batch.Queue(datasync.PreferIndexesSQL)
	batch.Queue("EXPLAIN (FORMAT YAML) "+query, arguments...).QueryRow(func(row pgx.Row) error { return row.Scan(&plan) })
	require.NoError(t, pool.SendBatch(t.Context(), &batch).Close())
	return plan
}

func TestPushReadsStoredRowsByPrimaryKey(t *testing.T) {
	for name, analyzedRowCount := range analyzedRowCounts {
		t.Run(name, func(t *testing.T) {
			pool, userID := createFirstBackup(t, analyzedRowCount)

			plan := explainQuery(t, pool, datasync.SelectRowsSQL, userID, []string{"foods"}, []string{apitest.RowID})

			assert.Contains(t, plan, "sync_rows_pkey")
		})
	}
}

func TestPullReadsPageWithoutSorting(t *testing.T) {
	for name, analyzedRowCount := range analyzedRowCounts {
		t.Run(name, func(t *testing.T) {
			pool, userID := createFirstBackup(t, analyzedRowCount)

			plan := explainQuery(t, pool, datasync.SelectPageSQL, userID, 0, datasync.MaxPageChanges)

			assert.NotContains(t, plan, "Sort")
		})
	}
}
