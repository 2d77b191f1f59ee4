package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"

	"rundum/server/dev/apiclient"
	"rundum/server/dev/apitest"
	"rundum/server/dev/postgrestest"
)

// subscribeToEvents returns a WebSocket whose initial event has been read.
func subscribeToEvents(t *testing.T, client apitest.Client) *websocket.Conn {
	t.Helper()
	connection := client.OpenSyncEvents(t)
	apitest.ReadCursor(t, connection)
	return connection
}

func readCloseStatus(t *testing.T, connection *websocket.Conn) int {
	t.Helper()
	_, err := apiclient.ReadCursor(t.Context(), connection)
	return int(websocket.CloseStatus(err))
}

func TestFirstEventHoldsTheCurrentCursor(t *testing.T) {
	client := apitest.StartServer(t).CreateAccount(t, apitest.Email)
	client.PushChanges(t, apitest.GenerateWaterUpserts(2)...)

	assert.EqualValues(t, 2, apitest.ReadCursor(t, client.OpenSyncEvents(t)))
}

func TestPushToOneInstanceReachesAWebSocketOnAnother(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.CreateAccount(t, apitest.Email)
	connection := subscribeToEvents(t, client)
	client.BaseURL = server.StartInstance(t).BaseURL

	client.PushChanges(t, apitest.GenerateWaterUpserts(3)...)

	assert.EqualValues(t, 3, apitest.ReadCursor(t, connection))
}

func TestPushDuringALostDatabaseConnectionIsAnnouncedAfterwards(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.CreateAccount(t, apitest.Email)
	connection := subscribeToEvents(t, client)
	apitest.WaitUntil(t, "the listener's connection is terminated", func() bool {
		return postgrestest.QueryValue[int](t, server.Pool, `
			SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
			WHERE datname = current_database() AND query ILIKE 'listen%sync_pushes%'`) == 1
	})

	client.PushChanges(t, apitest.GenerateWaterUpserts(1)...)

	assert.EqualValues(t, 1, apitest.ReadCursor(t, connection))
}

func TestInvalidTokenClosesTheWebSocketWith4401(t *testing.T) {
	client := apitest.StartServer(t).Client
	client.Token = "invalid"

	assert.Equal(t, 4401, readCloseStatus(t, client.OpenSyncEvents(t)))
}

func TestRevokedTokenReceivesNoFurtherEvent(t *testing.T) {
	server := apitest.StartServer(t)
	firstPhone := server.CreateAccount(t, apitest.Email)
	secondPhone := server.WithSession(t, http.StatusOK, server.SignIn(t, apitest.Email, apitest.Password))
	connection := subscribeToEvents(t, firstPhone)
	firstPhone.SendRequest(t, "POST", "/auth/sign-out", nil)

	secondPhone.PushChanges(t, apitest.GenerateWaterUpserts(1)...)

	assert.Equal(t, 4401, readCloseStatus(t, connection))
}

func TestShutdownClosesTheWebSocketWith1001(t *testing.T) {
	server := apitest.StartServer(t)
	connection := subscribeToEvents(t, server.CreateAccount(t, apitest.Email))

	go server.Stop()

	assert.Equal(t, 1001, readCloseStatus(t, connection))
}

// React Native sends the server's own address as the origin.
func TestWebSocketAcceptsTheServersOwnOrigin(t *testing.T) {
	client := apitest.StartServer(t).CreateAccount(t, apitest.Email)
	client.Origin = client.BaseURL

	assert.EqualValues(t, 0, apitest.ReadCursor(t, client.OpenSyncEvents(t)))
}

func TestWebSocketRejectsAnotherOrigin(t *testing.T) {
	client := apiclient.Client{BaseURL: apitest.StartServer(t).BaseURL, Origin: "http://localhost:8081"}

	_, err := client.OpenSyncEvents(t.Context())

	assert.ErrorContains(t, err, "got 403")
}
