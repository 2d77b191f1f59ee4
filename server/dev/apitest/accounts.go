package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"rundum/server/dev/apiclient"
	"rundum/server/dev/fakemail"
	"rundum/server/internal/account"
	"rundum/server/internal/mail"
)

// The credentials of the accounts in tests.
const (
	Email      = "ada@example.test"
	OtherEmail = "ben@example.test"
	Password   = "correct-password"
)

// RequestCode calls POST /auth/codes for a mail in English.
func (c Client) RequestCode(t *testing.T, email, purpose string) apiclient.Response {
	t.Helper()
	return c.SendRequest(t, "POST", "/auth/codes", Object{"email": email, "purpose": purpose, "language": "en"})
}

// SignUp calls POST /auth/sign-up.
func (c Client) SignUp(t *testing.T, email, code, password string) apiclient.Response {
	t.Helper()
	return c.SendRequest(t, "POST", "/auth/sign-up", Object{"email": email, "code": code, "password": password})
}

// SignIn calls POST /auth/sign-in.
func (c Client) SignIn(t *testing.T, email, password string) apiclient.Response {
	t.Helper()
	return c.SendRequest(t, "POST", "/auth/sign-in", Object{"email": email, "password": password})
}

// ResetPassword calls POST /auth/reset-password.
func (c Client) ResetPassword(t *testing.T, email, code, password string) apiclient.Response {
	t.Helper()
	return c.SendRequest(t, "POST", "/auth/reset-password", Object{"email": email, "code": code, "password": password})
}

// WithSession returns a client with the token of a response that must have expectedStatus.
func (c Client) WithSession(t *testing.T, expectedStatus int, response apiclient.Response) Client {
	t.Helper()
	c.Token = DecodeBody[account.Session](t, expectedStatus, response).Token
	return c
}

// WaitForMail returns the oldest unread mail to email.
func (s *Server) WaitForMail(t *testing.T, email string) mail.Message {
	t.Helper()
	message, err := s.MailServer.WaitForMessage(t.Context(), email)
	require.NoError(t, err)
	return message
}

// ReceiveCode requests a code and reads it from its mail.
func (s *Server) ReceiveCode(t *testing.T, email, purpose string) string {
	t.Helper()
	require.Equal(t, http.StatusAccepted, s.RequestCode(t, email, purpose).Status)
	return fakemail.FindCode(s.WaitForMail(t, email).Text)
}

// CreateAccount signs up with Password, and returns a client with the account's token.
func (s *Server) CreateAccount(t *testing.T, email string) Client {
	t.Helper()
	return s.WithSession(t, http.StatusCreated, s.SignUp(t, email, s.ReceiveCode(t, email, "sign-up"), Password))
}
