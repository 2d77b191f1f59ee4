package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rundum/server/dev/apitest"
)

func TestLogNamesRouteStatusAndProblemCode(t *testing.T) {
	server := apitest.StartServer(t)

	server.SendRequest(t, "GET", "/sync/pull?since=7", nil)

	assert.Regexp(t, `route="GET /sync/pull" status=401 durationMs=\d+ code=unauthorized`, server.ReadLog(t))
}

func TestLogHoldsNoSecretsOrUserData(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.CreateAccount(t, apitest.Email)
	apitest.ReadCursor(t, client.OpenSyncEvents(t))
	server.SignIn(t, apitest.Email, "mistyped-password")
	food := apitest.Object{"name": "private-name", "kcalPer100": 1, "proteinPer100": 1, "source": "manual"}
	client.PushChanges(t,
		apitest.NewUpsert("foods", apitest.RowID, 1, food),
		apitest.NewUpsert("water_entries", apitest.RowID, 1, apitest.Object{"date": "private-date"}))
	client.SendRequest(t, "POST", "/sync/push", []byte(`{"changes": "private-body`))
	client.PullPage(t, 0)
	client.SendRequest(t, "GET", "/foods/barcode/4001234567890", nil)
	client.SendRequest(t, "GET", "/private-path", nil)
	code := server.ReceiveCode(t, apitest.Email, "password-reset")
	server.ResetPassword(t, apitest.Email, code, apitest.Password)

	actualLog := server.ReadLog(t)

	require.Contains(t, actualLog, "POST /auth/reset-password")
	secrets := []string{
		client.Token, apitest.Email, apitest.Password, "mistyped-password", "private-", apitest.RowID, "4001234567890",
	}
	for _, secret := range secrets {
		assert.NotContains(t, actualLog, secret)
	}
	assert.NotRegexp(t, `\b`+code+`\b`, actualLog)
}
