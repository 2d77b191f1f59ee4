package main

import (
	"bufio"
	"context"
	"crypto/rand"
	"io"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rundum/server/dev/apitest"
	"rundum/server/dev/fakemail"
	"rundum/server/dev/postgrestest"
)

const previewOrigin = "http://localhost:8081"

// startDevServer runs the dev server on a temporary database until the test ends.
func startDevServer(t *testing.T) apitest.Client {
	t.Helper()
	outputReader, outputWriter := io.Pipe()
	runErrors := make(chan error, 1)
	go func() {
		defer outputWriter.Close()
		runErrors <- runOnTemporaryDatabase(t.Context(), "127.0.0.1:0", outputWriter)
	}()
	t.Cleanup(func() { assert.NoError(t, <-runErrors) })

	firstLine, err := bufio.NewReader(outputReader).ReadString('\n')
	require.NoError(t, err)
	require.Contains(t, firstLine, "Dev server: ")
	return apitest.NewClient(regexp.MustCompile(`http://\S+`).FindString(firstLine))
}

func startSignedInClient(t *testing.T) apitest.Client {
	t.Helper()
	client := startDevServer(t)
	return client.WithSession(t, http.StatusOK, client.SignIn(t, testLoginEmail, testLoginPassword))
}

func setFailureMode(t *testing.T, client apitest.Client, mode, email string) {
	t.Helper()
	_, err := client.CallEndpoint(t.Context(), "PUT", "/dev/failure", apitest.Object{"mode": mode, "email": email}, nil)
	require.NoError(t, err)
}

func TestUnreachableDatabaseIsReportedInOneLine(t *testing.T) {
	emptySocketDirectory := t.TempDir()
	var output strings.Builder

	err := runDevServer(t.Context(), "postgres:///rundum?host="+emptySocketDirectory, "127.0.0.1:0", &output)

	require.NoError(t, err)
	assert.Regexp(t, `^PostgreSQL is unreachable.*DATABASE_URL.*\n$`, output.String())
}

func TestTemporaryDatabaseIsDroppedWhenTheServerStops(t *testing.T) {
	pool := postgrestest.NewEmptyPool(t)
	applicationName := rand.Text()
	t.Setenv("PGAPPNAME", applicationName)
	var databaseName string

	t.Run("running server", func(t *testing.T) {
		startDevServer(t)
		databaseName = postgrestest.QueryValue[string](t, pool,
			`SELECT datname FROM pg_stat_activity WHERE application_name = $1 AND datname <> 'postgres'`, applicationName)
	})

	assert.Zero(t, postgrestest.QueryValue[int](t, pool,
		`SELECT count(*) FROM pg_database WHERE datname = $1`, databaseName))
}

func TestCatalogHoldsTheOatDrink(t *testing.T) {
	expected := `{"barcode":"4001234567890","name":"Oat drink","brand":"Example","kcalPer100":45,"proteinPer100":1}`

	response := startDevServer(t).SendRequest(t, "GET", "/foods/barcode/4001234567890", nil)

	assert.JSONEq(t, expected, string(response.Body))
}

func TestMailRouteListsAUsableCode(t *testing.T) {
	client := startDevServer(t)
	client.RequestCode(t, apitest.Email, "sign-up")

	var messages []fakemail.RecordedMessage
	apitest.WaitUntil(t, "the mail is listed", func() bool {
		_, err := client.CallEndpoint(t.Context(), "GET", "/dev/mail?to="+apitest.Email, nil, &messages)
		require.NoError(t, err)
		return len(messages) == 1
	})

	response := client.SignUp(t, apitest.Email, fakemail.FindCode(messages[0].Text), apitest.Password)
	assert.Equal(t, http.StatusCreated, response.Status)
}

func TestCORSAllowsOnlyLocalOrigins(t *testing.T) {
	client := startDevServer(t)
	for origin, expected := range map[string]string{previewOrigin: previewOrigin, "https://example.test": ""} {
		t.Run(origin, func(t *testing.T) {
			client.Origin = origin

			response := client.SendRequest(t, "GET", "/healthz", nil)

			assert.Equal(t, expected, response.Header.Get("Access-Control-Allow-Origin"))
		})
	}
}

func TestPreviewCanOpenAWebSocket(t *testing.T) {
	client := startSignedInClient(t)
	client.Origin = previewOrigin

	assert.EqualValues(t, 0, apitest.ReadCursor(t, client.OpenSyncEvents(t)))
}

func TestFailureModeAppliesToItsAccountUntilItIsRemoved(t *testing.T) {
	client := startSignedInClient(t)
	cases := []struct {
		mode, email    string
		expectedStatus int
	}{
		{"unauthorized", testLoginEmail, http.StatusUnauthorized},
		{"server-error", "", http.StatusInternalServerError},
		{"server-error", apitest.OtherEmail, http.StatusOK},
	}
	for _, testCase := range cases {
		t.Run(testCase.mode+" "+testCase.email, func(t *testing.T) {
			setFailureMode(t, client, testCase.mode, testCase.email)
			assert.Equal(t, testCase.expectedStatus, client.SendRequest(t, "GET", "/sync/pull", nil).Status)

			setFailureMode(t, client, "none", testCase.email)
			assert.Equal(t, http.StatusOK, client.SendRequest(t, "GET", "/sync/pull", nil).Status)
		})
	}
}

func TestUnauthorizedModeAllowsSigningIn(t *testing.T) {
	client := startSignedInClient(t)

	setFailureMode(t, client, "unauthorized", "")

	assert.Equal(t, http.StatusOK, client.SignIn(t, testLoginEmail, testLoginPassword).Status)
}

func TestSlowModeExceedsTheClientsTimeout(t *testing.T) {
	client := startSignedInClient(t)
	setFailureMode(t, client, "slow", "")
	ctx, cancel := context.WithTimeout(t.Context(), 300*time.Millisecond)
	defer cancel()

	_, err := client.CallEndpoint(ctx, "GET", "/sync/pull", nil, nil)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestDropAfterCommitModeStoresAPushWithoutResponding(t *testing.T) {
	client := startSignedInClient(t)
	setFailureMode(t, client, "drop-after-commit", "")
	body := apitest.Object{"changes": apitest.GenerateWaterUpserts(1)}

	_, err := client.CallEndpoint(t.Context(), "POST", "/sync/push", body, nil)

	require.ErrorIs(t, err, io.EOF)
	assert.Len(t, client.PullPage(t, 0).Changes, 1)
}
