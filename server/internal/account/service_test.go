package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rundum/server/dev/apitest"
	"rundum/server/dev/postgrestest"
	"rundum/server/internal/account"
)

const (
	email       = apitest.Email
	password    = apitest.Password
	newPassword = "changed-password"
)

func TestSignInReturnsTheUserOfTheSignUp(t *testing.T) {
	server := apitest.StartServer(t)
	signUpResponse := server.SignUp(t, email, server.ReceiveCode(t, email, "sign-up"), password)
	expected := apitest.DecodeBody[account.Session](t, http.StatusCreated, signUpResponse).User

	actual := apitest.DecodeBody[account.Session](t, http.StatusOK, server.SignIn(t, email, password)).User

	assert.Equal(t, expected, actual)
}

func TestEmailIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	server := apitest.StartServer(t)
	server.CreateAccount(t, "ada@example.test")

	response := server.SignIn(t, " Ada@Example.TEST\n", password)

	assert.EqualValues(t, "ada@example.test", apitest.DecodeBody[account.Session](t, http.StatusOK, response).User.Email)
}

func TestSignInRejectsIncorrectPassword(t *testing.T) {
	server := apitest.StartServer(t)
	server.CreateAccount(t, email)

	response := server.SignIn(t, email, "incorrect-password")

	apitest.AssertProblem(t, http.StatusUnauthorized, "invalid_credentials", response)
}

func TestSignInAcceptsPasswordWithDecomposedUmlaut(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignUp(t, email, server.ReceiveCode(t, email, "sign-up"), "k\u00e4sekuchen")

	response := server.SignIn(t, email, "ka\u0308sekuchen")

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestPasswordIsStoredAsArgon2idHash(t *testing.T) {
	server := apitest.StartServer(t)

	server.CreateAccount(t, email)

	actual := postgrestest.QueryValue[string](t, server.Pool, `SELECT password_hash FROM users`)
	assert.Regexp(t, `^\$argon2id\$v=19\$m=19456,t=2,p=1\$`, actual)
}

func TestSignUpNamesTheInvalidField(t *testing.T) {
	server := apitest.StartServer(t)
	cases := []struct{ email, code, password, expected string }{
		{"ada", "123456", password, `email must be an email address, got "ada"`},
		{"a\x00@example.test", "123456", password, `email must be an email address, got "a\x00@example.test"`},
		{email, "12345", password, "code must have a length of exactly 6, got 5"},
		{email, "123456", "1234567", "password must have a length of at least 8, got 7"},
		{email, "123456", strings.Repeat("ä", 129), "password must have a length of at most 128, got 129"},
	}
	for _, testCase := range cases {
		t.Run(testCase.expected, func(t *testing.T) {
			response := server.SignUp(t, testCase.email, testCase.code, testCase.password)

			actual := apitest.DecodeBody[apitest.Problem](t, http.StatusBadRequest, response)
			assert.Equal(t, testCase.expected, actual.Detail)
		})
	}
}

func TestResetPasswordReplacesThePassword(t *testing.T) {
	server := apitest.StartServer(t)
	server.CreateAccount(t, email)

	server.ResetPassword(t, email, server.ReceiveCode(t, email, "password-reset"), newPassword)

	assert.Equal(t, http.StatusUnauthorized, server.SignIn(t, email, password).Status)
	assert.Equal(t, http.StatusOK, server.SignIn(t, email, newPassword).Status)
}

func TestResponsesDoNotRevealWhetherAnAccountExists(t *testing.T) {
	server := apitest.StartServer(t)
	server.CreateAccount(t, email)
	cases := []struct{ path, purpose string }{
		{"/auth/codes", "sign-up"},
		{"/auth/codes", "password-reset"},
		{"/auth/sign-up", ""},
		{"/auth/reset-password", ""},
		{"/auth/sign-in", ""},
	}
	for _, testCase := range cases {
		t.Run(testCase.path+" "+testCase.purpose, func(t *testing.T) {
			body := apitest.Object{"purpose": testCase.purpose, "language": "en", "code": "000000", "password": newPassword}
			body["email"] = "unknown@example.test"
			expected := server.SendRequest(t, "POST", testCase.path, body)

			body["email"] = email
			actual := server.SendRequest(t, "POST", testCase.path, body)

			require.Equal(t, expected.Status, actual.Status)
			assert.Equal(t, string(expected.Body), string(actual.Body))
		})
	}
}
