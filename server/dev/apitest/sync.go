package apitest

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rundum/server/dev/apiclient"
	"rundum/server/internal/datasync"
)

// The ids of the rows in tests.
const (
	RowID      = "5b0c7c0e-3f0a-4c56-9d53-0d6f0a1b2c3d"
	OtherRowID = "886313e1-3b8a-5372-9b90-0c9aee199e5d"
)

// NewUpsert returns a change as the app sends it.
func NewUpsert(table, rowID string, updatedAt int64, payload any) Object {
	return Object{"table": table, "rowId": rowID, "op": "upsert", "updatedAt": updatedAt, "payload": payload}
}

// NewWaterUpsert returns a change that saves a water entry.
func NewWaterUpsert(rowID string, updatedAt int64, amountMl int) Object {
	return NewUpsert("water_entries", rowID, updatedAt,
		Object{"date": "2027-01-22", "amountMl": amountMl, "createdAt": 1800608400000, "origin": "phone"})
}

// NewWaterDelete returns a change that deletes a water entry.
func NewWaterDelete(rowID string, updatedAt int64) Object {
	return Object{"table": "water_entries", "rowId": rowID, "op": "delete", "updatedAt": updatedAt}
}

// GenerateWaterUpserts returns changes that save rowCount new water entries.
func GenerateWaterUpserts(rowCount int) []Object {
	changes := make([]Object, rowCount)
	for index := range changes {
		changes[index] = NewWaterUpsert(uuid.NewString(), 1, 250)
	}
	return changes
}

// PushChanges returns the results of a push that must succeed.
func (c Client) PushChanges(t *testing.T, changes ...Object) []datasync.Result {
	t.Helper()
	response := c.SendRequest(t, "POST", "/sync/push", Object{"changes": changes})
	return DecodeBody[struct{ Results []datasync.Result }](t, http.StatusOK, response).Results
}

// PullPage returns the page of a pull that must succeed.
func (c Client) PullPage(t *testing.T, since int64) datasync.Page {
	t.Helper()
	response := c.SendRequest(t, "GET", fmt.Sprintf("/sync/pull?since=%d", since), nil)
	return DecodeBody[datasync.Page](t, http.StatusOK, response)
}

// OpenSyncEvents opens a WebSocket that is closed when the test ends, and sends the token.
func (c Client) OpenSyncEvents(t *testing.T) *websocket.Conn {
	t.Helper()
	connection, err := c.Client.OpenSyncEvents(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { connection.CloseNow() })
	return connection
}

// ReadCursor returns the cursor of the next sync event.
func ReadCursor(t *testing.T, connection *websocket.Conn) int64 {
	t.Helper()
	cursor, err := apiclient.ReadCursor(t.Context(), connection)
	require.NoError(t, err)
	return cursor
}
