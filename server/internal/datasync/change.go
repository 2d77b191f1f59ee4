package datasync

import (
	"bytes"
	"encoding/json"
	"fmt"
	"reflect"

	"github.com/sourcegraph/conc/iter"

	"rundum/server/internal/validation"
)

// Operation is what a change does to its row.
type Operation string

// The operations of a change.
const (
	OperationUpsert Operation = "upsert"
	OperationDelete Operation = "delete"
)

// Change is one version of a synced row. A delete has no payload.
type Change struct {
	Table     string          `json:"table"`
	RowID     string          `json:"rowId"`
	Operation Operation       `json:"op"`
	UpdatedAt int64           `json:"updatedAt"`
	Payload   json.RawMessage `json:"payload,omitempty"`
}

// changeInput is a Change before validation, in which a missing updatedAt differs from 0.
type changeInput struct {
	Table     string          `json:"table"     validate:"required"`
	RowID     string          `json:"rowId"     validate:"required,id"`
	Operation Operation       `json:"op"        validate:"required,oneof=upsert delete"`
	UpdatedAt *int64          `json:"updatedAt" validate:"required,instant"`
	Payload   json.RawMessage `json:"payload"   validate:"required_if=Operation upsert"`
}

type rowKey struct {
	table, rowID string
}

func (c Change) getKey() rowKey {
	return rowKey{table: c.Table, rowID: c.RowID}
}

// pushedChange is a valid Change, or the reason for its rejection.
type pushedChange struct {
	Change
	err error
}

// parseChanges works in parallel, because parsing a full push on one core takes almost as long as storing it.
func parseChanges(encodedChanges []json.RawMessage) []pushedChange {
	return iter.Map(encodedChanges, func(encodedChange *json.RawMessage) pushedChange {
		change, err := parseChange(*encodedChange)
		return pushedChange{Change: change, err: err}
	})
}

// parseChange validates one element of a push. It ignores the payload of a delete.
func parseChange(encodedChange json.RawMessage) (Change, error) {
	var input changeInput
	if err := json.Unmarshal(encodedChange, &input); err != nil {
		return Change{}, validation.ConvertJSONError(err)
	}
	if err := validation.CheckStruct(&input); err != nil {
		return Change{}, err
	}
	payloadType, ok := payloadTypeByTable[input.Table]
	if !ok {
		return Change{}, fmt.Errorf("table must be a synced table, got %.40q", input.Table)
	}

	change := Change{Table: input.Table, RowID: input.RowID, Operation: input.Operation, UpdatedAt: *input.UpdatedAt}
	if change.Operation == OperationDelete {
		return change, nil
	}
	var err error
	change.Payload, err = normalizePayload(input.Payload, payloadType)
	return change, err
}

// normalizePayload validates encodedPayload and encodes it again. That fills in omitted nullable fields,
// and replaces unpaired surrogates, which PostgreSQL refuses.
func normalizePayload(encodedPayload json.RawMessage, payloadType reflect.Type) (json.RawMessage, error) {
	payload := reflect.New(payloadType).Interface()
	decoder := json.NewDecoder(bytes.NewReader(encodedPayload))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(payload); err != nil {
		return nil, validation.ConvertJSONError(err)
	}
	if err := validation.CheckStruct(payload); err != nil {
		return nil, err
	}
	return json.Marshal(payload)
}
