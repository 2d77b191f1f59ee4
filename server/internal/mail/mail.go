// Package mail composes the account mails in German and English, and sends them over SMTP.
package mail

import (
	"context"
	"embed"
	"fmt"
	"strings"
	"text/template"
)

// Message is a plain-text mail to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Mailer delivers messages.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// Template names a file in templates/, without its language. The first line of the file is the subject.
type Template string

// The mails that the server sends.
const (
	SignUpCode        Template = "sign-up-code"
	PasswordResetCode Template = "password-reset-code"
	AccountExists     Template = "account-exists"
	AccountMissing    Template = "account-missing"
)

// Parameters holds the recipient and the values that templates insert.
type Parameters struct {
	To              string
	Language        string
	Code            string
	LifetimeMinutes int
}

//go:embed templates/*.txt
var templateFiles embed.FS

var templates = template.Must(template.ParseFS(templateFiles, "templates/*.txt"))

// ComposeMessage renders the template name in parameters.Language.
func ComposeMessage(name Template, parameters Parameters) (Message, error) {
	var output strings.Builder
	fileName := fmt.Sprintf("%s.%s.txt", name, parameters.Language)
	if err := templates.ExecuteTemplate(&output, fileName, parameters); err != nil {
		return Message{}, fmt.Errorf("render %s: %w", fileName, err)
	}
	subject, text, _ := strings.Cut(output.String(), "\n")
	return Message{To: parameters.To, Subject: strings.TrimSpace(subject), Text: strings.TrimSpace(text)}, nil
}
