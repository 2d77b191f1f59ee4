package datasync_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rundum/server/dev/apitest"
	"rundum/server/internal/datasync"
)

// startClient returns the client of a new account on a new server.
func startClient(t *testing.T) apitest.Client {
	t.Helper()
	return apitest.StartServer(t).CreateAccount(t, apitest.Email)
}

func assertEqualJSON(t *testing.T, expected, actual any) {
	t.Helper()
	expectedJSON, err := json.Marshal(expected)
	require.NoError(t, err)
	actualJSON, err := json.Marshal(actual)
	require.NoError(t, err)
	assert.JSONEq(t, string(expectedJSON), string(actualJSON))
}

func TestPushResolvesConflicts(t *testing.T) {
	client := startClient(t)
	newUpsert := func(updatedAt int64, amountMl int) apitest.Object {
		return apitest.NewWaterUpsert("", updatedAt, amountMl)
	}
	newDelete := func(updatedAt int64) apitest.Object { return apitest.NewWaterDelete("", updatedAt) }
	cases := []struct {
		name                     string
		stored, pushed, expected apitest.Object
		expectedStatus           datasync.Status
	}{
		{"higher updatedAt wins", newUpsert(1, 250), newUpsert(2, 500), newUpsert(2, 500), "applied"},
		{"lower updatedAt loses", newUpsert(2, 250), newUpsert(1, 500), newUpsert(2, 250), "superseded"},
		{"a tie keeps the stored row", newUpsert(1, 250), newUpsert(1, 500), newUpsert(1, 250), "superseded"},
		{"an edit replaces a generated row", newUpsert(0, 250), newUpsert(1, 500), newUpsert(1, 500), "applied"},
		{"an earlier delete beats an edit", newUpsert(2, 250), newDelete(1), newDelete(1), "applied"},
		{"a deleted row stays deleted", newDelete(1), newUpsert(2, 500), newDelete(1), "superseded"},
		{"a second delete changes nothing", newDelete(1), newDelete(2), newDelete(1), "applied"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			rowID := uuid.NewString()
			testCase.stored["rowId"], testCase.pushed["rowId"], testCase.expected["rowId"] = rowID, rowID, rowID
			cursor := client.PullPage(t, 0).Cursor
			client.PushChanges(t, testCase.stored)

			results := client.PushChanges(t, testCase.pushed)

			assert.Equal(t, testCase.expectedStatus, results[0].Status)
			assertEqualJSON(t, []any{testCase.expected}, client.PullPage(t, cursor).Changes)
		})
	}
}

func TestSupersededResultHoldsTheCurrentRow(t *testing.T) {
	client := startClient(t)
	expected := apitest.NewWaterUpsert(apitest.RowID, 2, 250)
	client.PushChanges(t, expected)

	results := client.PushChanges(t, apitest.NewWaterUpsert(apitest.RowID, 1, 500))

	assertEqualJSON(t, expected, results[0].CurrentRow)
}

func TestRepeatedPushDoesNotMoveTheCursor(t *testing.T) {
	client := startClient(t)
	changes := append(apitest.GenerateWaterUpserts(1), apitest.NewWaterDelete(apitest.RowID, 1))
	client.PushChanges(t, changes...)

	client.PushChanges(t, changes...)

	assert.EqualValues(t, 2, client.PullPage(t, 0).Cursor)
}

func TestPushStoresTheWinnerOfSeveralVersionsOfOneRow(t *testing.T) {
	client := startClient(t)
	expected := apitest.NewWaterUpsert(apitest.RowID, 3, 300)

	client.PushChanges(t,
		apitest.NewWaterUpsert(apitest.RowID, 1, 100), expected, apitest.NewWaterUpsert(apitest.RowID, 2, 200))

	assertEqualJSON(t, []any{expected}, client.PullPage(t, 0).Changes)
}

func TestEqualRowIDsInDifferentTablesAreDifferentRows(t *testing.T) {
	client := startClient(t)
	client.PushChanges(t, apitest.NewWaterDelete(apitest.RowID, 1))

	client.PushChanges(t, apitest.NewUpsert("foods", apitest.RowID, 1, loadPayloads(t)["foods"]))

	assert.Len(t, client.PullPage(t, 0).Changes, 2)
}

func TestRejectedRowDoesNotAffectTheOthers(t *testing.T) {
	client := startClient(t)
	validChanges := apitest.GenerateWaterUpserts(2)
	invalidChange := apitest.NewWaterUpsert(apitest.RowID, 1, 4200)
	expectedResults := []datasync.Result{
		{Status: "applied"}, {Status: "rejected", Error: "amountMl must be at most 3000, got 4200"}, {Status: "applied"},
	}

	actualResults := client.PushChanges(t, validChanges[0], invalidChange, validChanges[1])

	assert.Equal(t, expectedResults, actualResults)
	assertEqualJSON(t, validChanges, client.PullPage(t, 0).Changes)
}

func TestRejectedEditKeepsTheStoredRow(t *testing.T) {
	client := startClient(t)
	expected := apitest.NewWaterUpsert(apitest.RowID, 1, 250)
	client.PushChanges(t, expected)

	client.PushChanges(t, apitest.NewWaterUpsert(apitest.RowID, 2, 4200))

	assertEqualJSON(t, []any{expected}, client.PullPage(t, 0).Changes)
}

func TestOlderSchemaVersionMustUpgradeAfterANewerPush(t *testing.T) {
	client := startClient(t)
	body := apitest.Object{"changes": apitest.GenerateWaterUpserts(1)}

	client.SendRequest(t, "POST", "/sync/push?schemaVersion=2", body)

	apitest.AssertProblem(t, http.StatusConflict, "upgrade_required", client.SendRequest(t, "POST", "/sync/push", body))
	apitest.AssertProblem(t, http.StatusConflict, "upgrade_required", client.SendRequest(t, "GET", "/sync/pull", nil))
}

func TestPushThatStoresNothingKeepsTheSchemaVersion(t *testing.T) {
	client := startClient(t)

	client.SendRequest(t, "POST", "/sync/push?schemaVersion=2", apitest.Object{"changes": []any{}})

	assert.Equal(t, http.StatusOK, client.SendRequest(t, "GET", "/sync/pull?schemaVersion=1", nil).Status)
}
