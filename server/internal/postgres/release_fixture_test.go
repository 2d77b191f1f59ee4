package postgres_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rundum/server/dev/apitest"
	"rundum/server/dev/postgrestest"
	"rundum/server/internal/catalog"
	"rundum/server/internal/postgres"
)

// startUpgradedServer migrates a database of release 1.0.0 and starts the current server on it.
// The database holds the dev server's foods and login, with a row of each synced table and one tombstone.
func startUpgradedServer(t *testing.T) *apitest.Server {
	t.Helper()
	dump, err := os.ReadFile("testdata/release-1.0.0.sql")
	require.NoError(t, err)
	pool := postgrestest.NewEmptyPool(t)
	postgrestest.ExecuteSQL(t, pool, string(dump))
	pool.Reset() // The dump clears its connection's search_path.
	require.NoError(t, postgres.Migrate(t.Context(), pool))
	return apitest.StartServerOnPool(t, pool)
}

func signInFixtureUser(t *testing.T, server *apitest.Server) apitest.Client {
	t.Helper()
	return server.WithSession(t, http.StatusOK, server.SignIn(t, "demo@rundum.test", "rundum-demo-password"))
}

func TestUpgradeKeepsTheAccountWithItsRows(t *testing.T) {
	client := signInFixtureUser(t, startUpgradedServer(t))

	actual := client.PullPage(t, 0).Changes

	require.Len(t, actual, 15)
	assert.JSONEq(t, `{"language":"de","theme":"system","unitWeight":"kg","unitVolume":"ml","currency":"EUR"}`,
		string(actual[0].Payload))
}

func TestUpgradeKeepsADeletedRowDeleted(t *testing.T) {
	client := signInFixtureUser(t, startUpgradedServer(t))

	results := client.PushChanges(t, apitest.NewWaterUpsert("00000000-0000-4000-8000-000000000015", 1900000000000, 250))

	assert.EqualValues(t, "superseded", results[0].Status)
}

func TestUpgradeKeepsTheCursorsOfPhonesValid(t *testing.T) {
	client := signInFixtureUser(t, startUpgradedServer(t))

	client.PushChanges(t, apitest.NewWaterUpsert(apitest.RowID, 1, 250))

	assert.Len(t, client.PullPage(t, 15).Changes, 1)
}

func TestUpgradeKeepsTheCatalog(t *testing.T) {
	response := startUpgradedServer(t).SendRequest(t, "GET", "/foods/barcode/4001234567890", nil)

	assert.Equal(t, "Oat drink", apitest.DecodeBody[catalog.Food](t, http.StatusOK, response).Name)
}
