package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rundum/server/dev/apitest"
	"rundum/server/dev/fakemail"
	"rundum/server/dev/fakesmtp"
	"rundum/server/dev/postgrestest"
)

// waitForMailJob returns once a mail job satisfies the SQL condition.
func waitForMailJob(t *testing.T, server *apitest.Server, condition string) {
	t.Helper()
	apitest.WaitUntil(t, "a mail job has "+condition, func() bool {
		return postgrestest.QueryValue[bool](t, server.Pool,
			`SELECT EXISTS (SELECT FROM river_job WHERE kind = 'send_code_mail' AND `+condition+`)`)
	})
}

func TestMailHasTheRequestedLanguage(t *testing.T) {
	server := apitest.StartServer(t)
	expectedSubjectByLanguage := map[string]string{
		"de": "Bestätige deine E-Mail-Adresse für Rundum",
		"en": "Confirm your email address for Rundum",
	}
	for language, expectedSubject := range expectedSubjectByLanguage {
		t.Run(language, func(t *testing.T) {
			body := apitest.Object{"email": email, "purpose": "sign-up", "language": language}

			server.SendRequest(t, "POST", "/auth/codes", body)

			assert.Equal(t, expectedSubject, server.WaitForMail(t, email).Subject)
		})
	}
}

func TestMailExplainsInsteadOfHoldingACodeIfThePurposeDoesNotFit(t *testing.T) {
	server := apitest.StartServer(t)
	server.CreateAccount(t, email)
	cases := []struct{ purpose, email, expectedSubject string }{
		{"sign-up", email, "You already have a Rundum account"},
		{"password-reset", "unknown@example.test", "There is no Rundum account for this address"},
	}
	for _, testCase := range cases {
		t.Run(testCase.purpose, func(t *testing.T) {
			server.RequestCode(t, testCase.email, testCase.purpose)

			actual := server.WaitForMail(t, testCase.email)
			assert.Equal(t, testCase.expectedSubject, actual.Subject)
			assert.Empty(t, fakemail.FindCode(actual.Text))
		})
	}
}

func TestMailIsRetriedAfterATemporarySMTPError(t *testing.T) {
	server := apitest.StartServer(t)
	server.MailServer.DeferNextMessage()

	code := server.ReceiveCode(t, email, "sign-up")

	waitForMailJob(t, server, "attempt = 2")
	assert.Equal(t, http.StatusCreated, server.SignUp(t, email, code, password).Status)
}

func TestMailRetriesEndWhenTheCodeExpires(t *testing.T) {
	server := apitest.StartServer(t)
	server.RequestCode(t, fakesmtp.RejectedRecipient, "sign-up")
	waitForMailJob(t, server, "errors IS NOT NULL")

	server.Clock.AdvanceTime(15 * time.Minute)

	// Every delivery to this recipient fails, so the job can complete only without sending.
	waitForMailJob(t, server, "state = 'completed'")
}

func TestFailedMailJobRecordsNoRecipient(t *testing.T) {
	server := apitest.StartServer(t)

	server.RequestCode(t, fakesmtp.RejectedRecipient, "sign-up")
	waitForMailJob(t, server, "errors IS NOT NULL")

	assert.NotContains(t, postgrestest.FindTablesMatching(t, server.Pool, fakesmtp.RejectedRecipient), "river_job")
	assert.NotContains(t, server.ReadLog(t), fakesmtp.RejectedRecipient)
}

func TestCleanupJobDeletesOnlyExpiredRows(t *testing.T) {
	server := apitest.StartServer(t)
	activeClient := server.CreateAccount(t, email)
	server.CreateAccount(t, "expired-session@example.test")
	server.ReceiveCode(t, "expired-code@example.test", "sign-up")
	server.Clock.AdvanceTime(89 * day)
	refreshSession(t, activeClient)
	server.Clock.AdvanceTime(day)
	server.ReceiveCode(t, email, "password-reset")
	server.Stop()

	// The job runs at start, and deletes the counters last. The two of the latest code request are current.
	server.StartInstance(t)
	apitest.WaitUntil(t, "2 counters remain", func() bool {
		return postgrestest.CountRows(t, server.Pool, "rate_limit_counters") == 2
	})

	assert.Equal(t, []string{email},
		postgrestest.QueryValue[[]string](t, server.Pool, `SELECT array_agg(email) FROM verification_codes`))
	assert.Equal(t, []string{email}, postgrestest.QueryValue[[]string](t, server.Pool,
		`SELECT array_agg(email) FROM sessions JOIN users ON users.id = user_id`))
}
