package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rundum/server/internal/mail"
)

func TestEveryTemplateExistsInBothLanguages(t *testing.T) {
	cases := []struct {
		template               mail.Template
		language, expectedText string
	}{
		{mail.SignUpCode, "de", "Dein Rundum-Code lautet 012345"},
		{mail.SignUpCode, "en", "Your Rundum code is 012345"},
		{mail.PasswordResetCode, "de", "Dein Rundum-Code lautet 012345"},
		{mail.PasswordResetCode, "en", "Your Rundum code is 012345"},
		{mail.AccountExists, "de", "es gibt schon eines"},
		{mail.AccountExists, "en", "it already has one"},
		{mail.AccountMissing, "de", "es gibt kein Konto dazu"},
		{mail.AccountMissing, "en", "it has no account"},
	}
	for _, testCase := range cases {
		t.Run(string(testCase.template)+" "+testCase.language, func(t *testing.T) {
			actual, err := mail.ComposeMessage(testCase.template, mail.Parameters{Language: testCase.language, Code: "012345"})

			require.NoError(t, err)
			assert.Contains(t, actual.Text, testCase.expectedText)
		})
	}
}
