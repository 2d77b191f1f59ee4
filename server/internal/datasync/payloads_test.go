package datasync_test

import (
	"encoding/json"
	"maps"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rundum/server/dev/apitest"
)

// loadPayloads returns a valid payload with all fields for each table.
func loadPayloads(t *testing.T) map[string]apitest.Object {
	t.Helper()
	content, err := os.ReadFile("testdata/payloads.json")
	require.NoError(t, err)
	var payloadByTable map[string]apitest.Object
	require.NoError(t, json.Unmarshal(content, &payloadByTable))
	return payloadByTable
}

func loadPayloadSchemas(t *testing.T) openapi3.Schemas {
	t.Helper()
	return apitest.LoadContract(t).Components.Schemas["PayloadByTable"].Value.Properties
}

// newUpsertWithField returns a new row of table whose payload is valid, apart from value in field.
func newUpsertWithField(t *testing.T, table, field string, value any) apitest.Object {
	t.Helper()
	payload := loadPayloads(t)[table]
	payload[field] = value
	return apitest.NewUpsert(table, uuid.NewString(), 1, payload)
}

// listProbeValues returns values of every JSON type, and the values on both sides of each limit of schema.
func listProbeValues(schema *openapi3.Schema) []any {
	values := slices.Concat(schema.Enum, []any{nil, false, -1.0, 0.0, 1.5, "", "x", []any{}, apitest.Object{}})
	if schema.Min != nil {
		values = append(values, *schema.Min-1, *schema.Min)
	}
	if schema.Max != nil {
		values = append(values, *schema.Max, *schema.Max+1)
	}
	if schema.MaxLength != nil {
		longestText := strings.Repeat("ä", int(*schema.MaxLength))
		values = append(values, longestText, longestText+"ä")
	}
	return values
}

// listPayloadVariants returns copies of payload in which one field is omitted or holds a probe value.
func listPayloadVariants(payload apitest.Object, schema *openapi3.Schema) []apitest.Object {
	var variants []apitest.Object
	for field, fieldSchema := range schema.Properties {
		variant := maps.Clone(payload)
		delete(variant, field)
		variants = append(variants, variant)
		for _, value := range listProbeValues(fieldSchema.Value) {
			variant := maps.Clone(payload)
			variant[field] = value
			variants = append(variants, variant)
		}
	}
	return variants
}

func TestPayloadOfEveryTableIsReturnedUnchanged(t *testing.T) {
	client := startClient(t)
	var expected []apitest.Object
	for table := range loadPayloadSchemas(t) {
		expected = append(expected, apitest.NewUpsert(table, uuid.NewString(), 1800608400000, loadPayloads(t)[table]))
	}

	client.PushChanges(t, expected...)

	assertEqualJSON(t, expected, client.PullPage(t, 0).Changes)
}

func TestServerAcceptsExactlyThePayloadsThatOpenAPIAllows(t *testing.T) {
	client := startClient(t)
	for table, schema := range loadPayloadSchemas(t) {
		t.Run(table, func(t *testing.T) {
			payloads := listPayloadVariants(loadPayloads(t)[table], schema.Value)
			var changes []apitest.Object
			for _, payload := range payloads {
				changes = append(changes, apitest.NewUpsert(table, uuid.NewString(), 1, payload))
			}

			results := client.PushChanges(t, changes...)

			for index, payload := range payloads {
				expectedValidity := schema.Value.VisitJSON(payload) == nil
				assert.Equal(t, expectedValidity, results[index].Status == "applied", "%v: %s", payload, results[index].Error)
			}
		})
	}
}

func TestRejectionNamesThePayloadFieldAndItsRule(t *testing.T) {
	client := startClient(t)
	newSchedules := func(weekdays ...int) []any {
		return []any{apitest.Object{"effectiveDate": "2027-01-01", "weekdays": weekdays}}
	}
	cases := []struct {
		table, field string
		value        any
		expected     string
	}{
		{"water_entries", "amountMl", "250", "amountMl must be an integer, got string"},
		{"water_entries", "date", "2027-02-29", `date must be a valid YYYY-MM-DD, got "2027-02-29"`},
		{"water_entries", "origin", "web", `origin must be one of phone, watch, got "web"`},
		{"water_entries", "color", "blue", `invalid JSON: unknown field "color"`},
		{"food_entries", "amountG", 0, "amountG must be greater than 0, got 0"},
		{"foods", "name", "", "name must have a length of at least 1, got 0"},
		{"foods", "name", "a\x00b", `name must not contain "\x00"`},
		{"foods", "barcode", "737628064502", `barcode must be 8 or 13 digits, got "737628064502"`},
		{"plan_items", "startTime", "24:00", `startTime must be a valid HH:mm, got "24:00"`},
		{"profiles", "currency", "eur", `currency must be upper-case, got "eur"`},
		{"goals", "targetValue", 82, "targetValue must differ from startValue, got 82"},
		{"habits", "schedules", newSchedules(8), "schedules[0].weekdays[0] must be at most 7, got 8"},
		{"habits", "schedules", newSchedules(1, 1), "schedules[0].weekdays must not repeat a value, got [1 1]"},
		{"habit_checks", "done", nil, "done is required"},
	}
	for _, testCase := range cases {
		t.Run(testCase.expected, func(t *testing.T) {
			results := client.PushChanges(t, newUpsertWithField(t, testCase.table, testCase.field, testCase.value))

			assert.Equal(t, testCase.expected, results[0].Error)
		})
	}
}
