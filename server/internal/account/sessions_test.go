package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rundum/server/dev/apitest"
	"rundum/server/internal/app"
)

const day = 24 * time.Hour

func getPullStatus(t *testing.T, client apitest.Client) int {
	t.Helper()
	return client.SendRequest(t, "GET", "/sync/pull", nil).Status
}

func refreshSession(t *testing.T, client apitest.Client) apitest.Client {
	t.Helper()
	return client.WithSession(t, http.StatusOK, client.SendRequest(t, "POST", "/auth/refresh", nil))
}

func TestTokenExpiresAfter90Days(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.CreateAccount(t, email)

	server.Clock.AdvanceTime(90 * day)

	assert.Equal(t, http.StatusUnauthorized, getPullStatus(t, client))
}

func TestRefreshedTokenIsValidForAnother90Days(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.CreateAccount(t, email)
	server.Clock.AdvanceTime(89 * day)

	client = refreshSession(t, client)
	server.Clock.AdvanceTime(89 * day)

	assert.Equal(t, http.StatusOK, getPullStatus(t, client))
}

func TestRefreshKeepsThePreviousTokenValid(t *testing.T) {
	client := apitest.StartServer(t).CreateAccount(t, email)

	refreshSession(t, client)

	assert.Equal(t, http.StatusOK, getPullStatus(t, client))
}

func TestSignOutRevokesEveryTokenOfTheSession(t *testing.T) {
	client := apitest.StartServer(t).CreateAccount(t, email)
	refreshedClient := refreshSession(t, client)

	refreshedClient.SendRequest(t, "POST", "/auth/sign-out", nil)

	assert.Equal(t, http.StatusUnauthorized, getPullStatus(t, client))
	assert.Equal(t, http.StatusUnauthorized, getPullStatus(t, refreshedClient))
}

func TestSignOutKeepsOtherSessions(t *testing.T) {
	server := apitest.StartServer(t)
	firstPhone := server.CreateAccount(t, email)
	secondPhone := server.WithSession(t, http.StatusOK, server.SignIn(t, email, password))

	firstPhone.SendRequest(t, "POST", "/auth/sign-out", nil)

	assert.Equal(t, http.StatusOK, getPullStatus(t, secondPhone))
}

func TestResetPasswordLeavesOnlyItsOwnTokenValid(t *testing.T) {
	server := apitest.StartServer(t)
	earlierClient := server.CreateAccount(t, email)

	response := server.ResetPassword(t, email, server.ReceiveCode(t, email, "password-reset"), newPassword)

	assert.Equal(t, http.StatusUnauthorized, getPullStatus(t, earlierClient))
	assert.Equal(t, http.StatusOK, getPullStatus(t, server.WithSession(t, http.StatusOK, response)))
}

func TestRotatingTheSecretRevokesTokens(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.CreateAccount(t, email)

	client.BaseURL = server.StartInstance(t, func(options *app.Options) { options.TokenSecret += "-2" }).BaseURL

	assert.Equal(t, http.StatusUnauthorized, getPullStatus(t, client))
}

func TestUnsignedTokenIsRejected(t *testing.T) {
	client := apitest.StartServer(t).CreateAccount(t, email)
	token, _, err := jwt.NewParser().ParseUnverified(client.Token, jwt.MapClaims{})
	require.NoError(t, err)

	unsignedToken := jwt.NewWithClaims(jwt.SigningMethodNone, token.Claims)
	client.Token, err = unsignedToken.SignedString(jwt.UnsafeAllowNoneSignatureType)

	require.NoError(t, err)
	assert.Equal(t, http.StatusUnauthorized, getPullStatus(t, client))
}
