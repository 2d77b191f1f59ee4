package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rundum/server/dev/apitest"
	"rundum/server/dev/postgrestest"
)

func deleteAccount(t *testing.T, client apitest.Client) {
	t.Helper()
	require.Equal(t, http.StatusNoContent, client.SendRequest(t, "DELETE", "/account", nil).Status)
}

func TestDeleteAccountRevokesTheTokensOfOtherPhones(t *testing.T) {
	server := apitest.StartServer(t)
	firstPhone := server.CreateAccount(t, email)
	secondPhone := server.WithSession(t, http.StatusOK, server.SignIn(t, email, password))

	deleteAccount(t, firstPhone)

	assert.Equal(t, http.StatusUnauthorized, getPullStatus(t, secondPhone))
}

func TestDeleteAccountRemovesTheUserFromAllTablesIncludingJobs(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.CreateAccount(t, email)
	client.PushChanges(t, apitest.NewWaterUpsert(apitest.RowID, 1, 250), apitest.NewWaterDelete(apitest.OtherRowID, 1))
	server.ReceiveCode(t, email, "password-reset")
	userPattern := email + "|" + postgrestest.QueryValue[string](t, server.Pool, `SELECT id FROM users`)
	require.Equal(t, []string{"sessions", "sync_rows", "users", "verification_codes"},
		postgrestest.FindTablesMatching(t, server.Pool, userPattern))

	deleteAccount(t, client)

	assert.Empty(t, postgrestest.FindTablesMatching(t, server.Pool, userPattern))
}

func TestDeleteAccountKeepsTheRowsOfOtherUsers(t *testing.T) {
	server := apitest.StartServer(t)
	otherUser := server.CreateAccount(t, apitest.OtherEmail)
	otherUser.PushChanges(t, apitest.NewWaterUpsert(apitest.RowID, 1, 250))

	deleteAccount(t, server.CreateAccount(t, email))

	assert.Len(t, otherUser.PullPage(t, 0).Changes, 1)
}

func TestEmailOfADeletedAccountGetsAnEmptyAccount(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.CreateAccount(t, email)
	client.PushChanges(t, apitest.NewWaterUpsert(apitest.RowID, 1, 250))
	deleteAccount(t, client)

	client = server.CreateAccount(t, email)

	assert.Empty(t, client.PullPage(t, 0).Changes)
}
