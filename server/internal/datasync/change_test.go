package datasync_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"rundum/server/dev/apitest"
)

func TestRejectionNamesTheChangeFieldAndItsRule(t *testing.T) {
	client := startClient(t)
	cases := []struct {
		field    string
		value    any
		expected string
	}{
		{"table", "notes", `table must be a synced table, got "notes"`},
		{"table", "health_samples", `table must be a synced table, got "health_samples"`},
		{"rowId", "17", `rowId must be a UUID, got "17"`},
		{"rowId", strings.ToUpper(apitest.RowID), `rowId must be lower-case, got "5B0C7C0E-3F0A-4C56-9D53-0D6F0A1B2C3D"`},
		{"op", "patch", `op must be one of upsert, delete, got "patch"`},
		{"updatedAt", nil, "updatedAt is required"},
		{"updatedAt", -1, "updatedAt must be at least 0, got -1"},
		{"updatedAt", 1.5, "updatedAt must be an integer, got number 1.5"},
		{"payload", nil, "date is required"},
		{"payload", []any{}, "the value must be an object, got array"},
	}
	for _, testCase := range cases {
		t.Run(testCase.expected, func(t *testing.T) {
			change := apitest.NewWaterUpsert(apitest.RowID, 1, 250)
			change[testCase.field] = testCase.value

			assert.Equal(t, testCase.expected, client.PushChanges(t, change)[0].Error)
		})
	}
}

func TestOmittedNullableFieldIsReturnedAsNull(t *testing.T) {
	client := startClient(t)
	payload := apitest.Object{"kind": "expense", "icon": "home", "archived": false}

	client.PushChanges(t, apitest.NewUpsert("categories", apitest.RowID, 0, payload))

	actual := client.PullPage(t, 0).Changes[0].Payload
	assert.JSONEq(t, `{"name": null, "kind": "expense", "icon": "home", "archived": false}`, string(actual))
}

func TestUnpairedSurrogateIsStoredAsReplacementCharacter(t *testing.T) {
	client := startClient(t)

	client.PushChanges(t, newUpsertWithField(t, "foods", "name", json.RawMessage(`"Pizza \ud83c"`)))

	assert.Contains(t, string(client.PullPage(t, 0).Changes[0].Payload), "Pizza \ufffd")
}

func TestTombstoneHoldsNoPayload(t *testing.T) {
	client := startClient(t)
	change := apitest.NewWaterUpsert(apitest.RowID, 1, 250)
	change["op"] = "delete"

	client.PushChanges(t, change)

	assertEqualJSON(t, []any{apitest.NewWaterDelete(apitest.RowID, 1)}, client.PullPage(t, 0).Changes)
}
