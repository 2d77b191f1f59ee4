package account_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rundum/server/dev/apitest"
	"rundum/server/dev/postgrestest"
)

func getIncorrectCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestCodeExpiresAfter15Minutes(t *testing.T) {
	server := apitest.StartServer(t)
	expectedStatusByAge := map[time.Duration]int{
		15*time.Minute - time.Second: http.StatusCreated,
		15 * time.Minute:             http.StatusBadRequest,
	}
	for age, expectedStatus := range expectedStatusByAge {
		t.Run(age.String(), func(t *testing.T) {
			email := age.String() + "@example.test"
			code := server.ReceiveCode(t, email, "sign-up")
			server.Clock.AdvanceTime(age)

			assert.Equal(t, expectedStatus, server.SignUp(t, email, code, password).Status)
		})
	}
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	server := apitest.StartServer(t)
	for failureCount, expectedStatus := range map[int]int{4: http.StatusCreated, 5: http.StatusBadRequest} {
		t.Run(fmt.Sprintf("after %d failures", failureCount), func(t *testing.T) {
			email := fmt.Sprintf("user%d@example.test", failureCount)
			code := server.ReceiveCode(t, email, "sign-up")
			for range failureCount {
				server.SignUp(t, email, getIncorrectCode(code), password)
			}

			assert.Equal(t, expectedStatus, server.SignUp(t, email, code, password).Status)
		})
	}
}

func TestConcurrentRequestsCannotExceedFiveAttempts(t *testing.T) {
	server := apitest.StartServer(t)
	code := getIncorrectCode(server.ReceiveCode(t, email, "sign-up"))

	server.PostConcurrently(t, 15, "/auth/sign-up", apitest.Object{"email": email, "code": code, "password": password})

	assert.Equal(t, 5, postgrestest.QueryValue[int](t, server.Pool, `SELECT attempt_count FROM verification_codes`))
}

func TestCodeWorksOnce(t *testing.T) {
	server := apitest.StartServer(t)
	server.CreateAccount(t, email)
	code := server.ReceiveCode(t, email, "password-reset")
	server.ResetPassword(t, email, code, newPassword)

	response := server.ResetPassword(t, email, code, "third-password")

	apitest.AssertProblem(t, http.StatusBadRequest, "invalid_code", response)
}

func TestConcurrentRequestsRedeemACodeOnce(t *testing.T) {
	server := apitest.StartServer(t)
	server.CreateAccount(t, email)
	body := apitest.Object{"email": email, "code": server.ReceiveCode(t, email, "password-reset"), "password": password}

	actual := server.PostConcurrently(t, 4, "/auth/reset-password", body)

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 3}, actual)
}

func TestNewCodeReplacesThePreviousOne(t *testing.T) {
	server := apitest.StartServer(t)
	previousCode := server.ReceiveCode(t, email, "sign-up")

	newCode := server.ReceiveCode(t, email, "sign-up")

	assert.Equal(t, http.StatusBadRequest, server.SignUp(t, email, previousCode, password).Status)
	assert.Equal(t, http.StatusCreated, server.SignUp(t, email, newCode, password).Status)
}

func TestCodeIsInvalidForAnotherEmail(t *testing.T) {
	server := apitest.StartServer(t)
	server.ReceiveCode(t, email, "sign-up")
	otherCode := server.ReceiveCode(t, apitest.OtherEmail, "sign-up")

	response := server.SignUp(t, email, otherCode, password)

	apitest.AssertProblem(t, http.StatusBadRequest, "invalid_code", response)
}

func TestCodeIsInvalidForAnotherPurpose(t *testing.T) {
	server := apitest.StartServer(t)
	server.CreateAccount(t, email)

	response := server.SignUp(t, email, server.ReceiveCode(t, email, "password-reset"), newPassword)

	apitest.AssertProblem(t, http.StatusBadRequest, "invalid_code", response)
}

func TestCodeFromOneInstanceWorksOnAnother(t *testing.T) {
	server := apitest.StartServer(t)
	code := server.ReceiveCode(t, email, "sign-up")

	response := server.StartInstance(t).SignUp(t, email, code, password)

	assert.Equal(t, http.StatusCreated, response.Status)
}

func TestDatabaseDoesNotHoldTheCode(t *testing.T) {
	server := apitest.StartServer(t)

	code := server.ReceiveCode(t, email, "sign-up")

	// The pattern excludes digits that are a part of an id or a timestamp.
	assert.Empty(t, postgrestest.FindTablesMatching(t, server.Pool, `[^.\w]`+code+`\W`))
}
