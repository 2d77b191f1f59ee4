package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rundum/server/dev/apitest"
	"rundum/server/dev/fakesmtp"
	"rundum/server/internal/mail"
)

var germanMessage = mail.Message{To: apitest.Email, Subject: "Bestätige", Text: "Wähle „Anmelden“.\n\nGrüße"}

func sendMessage(t *testing.T, config mail.SMTPConfig, message mail.Message) error {
	t.Helper()
	mailer, err := mail.NewSMTPMailer(config)
	require.NoError(t, err)
	return mailer.Send(t.Context(), message)
}

func TestSendDeliversUmlautsIntact(t *testing.T) {
	mailServer := apitest.StartMailServer(t)

	require.NoError(t, sendMessage(t, mailServer.Config, germanMessage))

	actual, err := mailServer.WaitForMessage(t.Context(), germanMessage.To)
	require.NoError(t, err)
	assert.Equal(t, germanMessage, actual)
}

func TestSendReportsAnIncorrectPassword(t *testing.T) {
	config := apitest.StartMailServer(t).Config
	config.Password = "incorrect-password"

	assert.ErrorContains(t, sendMessage(t, config, germanMessage), "Authentication failed")
}

func TestStartTLSNeverFallsBackToPlainText(t *testing.T) {
	config := apitest.StartMailServer(t).Config
	config.Security = "starttls"

	assert.ErrorContains(t, sendMessage(t, config, germanMessage), "does not support STARTTLS")
}

func TestSendErrorKeepsTheReasonWithoutTheRecipient(t *testing.T) {
	config := apitest.StartMailServer(t).Config

	err := sendMessage(t, config, mail.Message{To: fakesmtp.RejectedRecipient})

	assert.ErrorContains(t, err, "<[recipient]> has no mailbox")
}

func TestNewSMTPMailerNamesTheInvalidSetting(t *testing.T) {
	changeByVariable := map[string]func(*mail.SMTPConfig){
		"SMTP_FROM":     func(config *mail.SMTPConfig) { config.From = "Rundum" },
		"SMTP_PASSWORD": func(config *mail.SMTPConfig) { config.Password = "" },
		"SMTP_PORT":     func(config *mail.SMTPConfig) { config.Port = 70000 },
		"SMTP_SECURITY": func(config *mail.SMTPConfig) { config.Security = "ssl" },
	}
	for expectedVariable, changeConfig := range changeByVariable {
		t.Run(expectedVariable, func(t *testing.T) {
			config := apitest.StartMailServer(t).Config
			changeConfig(&config)

			_, err := mail.NewSMTPMailer(config)

			assert.ErrorContains(t, err, expectedVariable)
		})
	}
}
