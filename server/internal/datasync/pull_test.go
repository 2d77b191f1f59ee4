package datasync_test

import (
	"bytes"
	"encoding/json"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"rundum/server/dev/apitest"
	"rundum/server/internal/datasync"
)

// listPageSizes pulls all pages and returns the number of changes in each.
func listPageSizes(t *testing.T, client apitest.Client) []int {
	t.Helper()
	var pageSizes []int
	page := datasync.Page{HasMore: true}
	for page.HasMore {
		page = client.PullPage(t, page.Cursor)
		pageSizes = append(pageSizes, len(page.Changes))
	}
	return pageSizes
}

func TestPullReturnsARowWithAnOldTimestampThatWasPushedAfterTheCursor(t *testing.T) {
	client := startClient(t)
	client.PushChanges(t, apitest.NewWaterUpsert(apitest.RowID, 1800608400000, 250))
	cursor := client.PullPage(t, 0).Cursor
	expected := apitest.NewWaterUpsert(apitest.OtherRowID, 1800522000000, 500)
	client.PushChanges(t, expected)

	actual := client.PullPage(t, cursor)

	assertEqualJSON(t, []any{expected}, actual.Changes)
}

func TestPullWithoutNewChangesKeepsTheCursor(t *testing.T) {
	client := startClient(t)
	client.PushChanges(t, apitest.GenerateWaterUpserts(3)...)

	assert.Equal(t, datasync.Page{Changes: []datasync.Change{}, Cursor: 3}, client.PullPage(t, 3))
}

func TestPullSplitsPagesAt2000Changes(t *testing.T) {
	client := startClient(t)
	for batch := range slices.Chunk(apitest.GenerateWaterUpserts(2001), 500) {
		client.PushChanges(t, batch...)
	}

	assert.Equal(t, []int{2000, 1}, listPageSizes(t, client))
}

func TestPullSplitsPagesOfLargeRowsAfter2MiB(t *testing.T) {
	client := startClient(t)
	schedule := apitest.Object{"effectiveDate": "2027-01-22", "weekdays": []int{1, 2, 3, 4, 5, 6, 7}}
	habitOf68KB := apitest.Object{"title": "Read", "archived": false, "schedules": slices.Repeat([]any{schedule}, 1000)}
	for range 33 {
		client.PushChanges(t, apitest.NewUpsert("habits", uuid.NewString(), 1, habitOf68KB))
	}

	assert.Equal(t, []int{31, 2}, listPageSizes(t, client))
}

func TestPullDuringConcurrentPushesMissesNothing(t *testing.T) {
	client := startClient(t)
	var expectedRowIDs []any
	var batches [][]apitest.Object
	for index := range 90 {
		// A small push overtakes a large one that started earlier, unless the server serialises them.
		batch := apitest.GenerateWaterUpserts([]int{40, 1}[index%2])
		batches = append(batches, batch)
		for _, change := range batch {
			expectedRowIDs = append(expectedRowIDs, change["rowId"])
		}
	}

	pushResult := startConcurrentPushes(t, client, batches)
	var actualRowIDs []any
	var page datasync.Page
	for isFinalPull := false; !isFinalPull; {
		isFinalPull = len(pushResult) > 0
		page = client.PullPage(t, page.Cursor)
		for _, change := range page.Changes {
			actualRowIDs = append(actualRowIDs, change.RowID)
		}
	}

	require.NoError(t, <-pushResult)
	assert.ElementsMatch(t, expectedRowIDs, actualRowIDs)
}

// startConcurrentPushes returns a channel that holds the result once all batches are pushed.
func startConcurrentPushes(t *testing.T, client apitest.Client, batches [][]apitest.Object) <-chan error {
	result := make(chan error, 1)
	go func() {
		var group errgroup.Group
		group.SetLimit(3) // The pool has at least 4 connections, so one remains for the pulls.
		for _, batch := range batches {
			group.Go(func() error {
				_, err := client.CallEndpoint(t.Context(), "POST", "/sync/push", apitest.Object{"changes": batch}, nil)
				return err
			})
		}
		result <- group.Wait()
	}()
	return result
}

func TestWriteJSONMatchesTheStandardEncoder(t *testing.T) {
	expected := datasync.Page{Cursor: 7, HasMore: true, Changes: []datasync.Change{
		{Table: "foods", RowID: apitest.RowID, Operation: "upsert", Payload: []byte(`{"name": "Brot, \"Bio\" 100%"}`)},
		{Table: "goals", RowID: apitest.OtherRowID, Operation: "delete", UpdatedAt: 1800608400000},
	}}
	var actual bytes.Buffer

	require.NoError(t, expected.WriteJSON(&actual))

	assertEqualJSON(t, expected, json.RawMessage(actual.Bytes()))
}
