package fakesmtp

import (
	"io"
	"mime"
	"mime/quotedprintable"
	netmail "net/mail"
	"strings"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"

	"rundum/server/internal/mail"
)

// session implements smtp.AuthSession.
type session struct {
	server          *FakeServer
	isAuthenticated bool
	recipient       string
}

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != Username || password != Password {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == RejectedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "<" + recipient + "> has no mailbox"}
	}
	if s.server.shouldDefer.Swap(false) {
		return &smtp.SMTPError{Code: 451, Message: "try again later"}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	text := strings.TrimSpace(strings.ReplaceAll(string(body), "\r\n", "\n"))
	s.server.getInbox(s.recipient) <- mail.Message{To: s.recipient, Subject: subject, Text: text}
	return nil
}

func (s *session) Reset() { s.recipient = "" }

func (s *session) Logout() error { return nil }
