// Package fakesmtp runs an SMTP server on loopback that keeps the messages it receives, for tests and benchmarks.
package fakesmtp

import (
	"context"
	"fmt"
	"net"
	"sync"
	"sync/atomic"
	"time"

	"github.com/emersion/go-smtp"

	"rundum/server/internal/mail"
)

// The server requires these credentials, and refuses mail to RejectedRecipient.
const (
	Username          = "rundum"
	Password          = "smtp-password"
	RejectedRecipient = "rejected@example.test"
)

const deliveryTimeout = 30 * time.Second

// FakeServer is a running SMTP server without TLS.
type FakeServer struct {
	// Config makes a mail.SMTPMailer deliver to this server.
	Config mail.SMTPConfig

	listener         net.Listener
	inboxByRecipient sync.Map
	shouldDefer      atomic.Bool
}

// StartServer listens on a free port.
func StartServer() (*FakeServer, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	fake := &FakeServer{listener: listener, Config: mail.SMTPConfig{
		Host:     "127.0.0.1",
		Port:     listener.Addr().(*net.TCPAddr).Port,
		Security: "none",
		Username: Username,
		Password: Password,
		From:     "Rundum <rundum@example.test>",
	}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: fake}, nil
	}))
	server.AllowInsecureAuth = true
	go func() { _ = server.Serve(listener) }() // Serve returns when Close closes the listener.
	return fake, nil
}

// Close stops the server.
func (s *FakeServer) Close() {
	s.listener.Close()
}

// DeferNextMessage makes the server answer the next delivery with a temporary error.
func (s *FakeServer) DeferNextMessage() {
	s.shouldDefer.Store(true)
}

// WaitForMessage returns the oldest unread message to recipient.
func (s *FakeServer) WaitForMessage(ctx context.Context, recipient string) (mail.Message, error) {
	ctx, cancel := context.WithTimeout(ctx, deliveryTimeout)
	defer cancel()
	select {
	case message := <-s.getInbox(recipient):
		return message, nil
	case <-ctx.Done():
		return mail.Message{}, fmt.Errorf("wait for mail to %s: %w", recipient, ctx.Err())
	}
}

func (s *FakeServer) getInbox(recipient string) chan mail.Message {
	inbox, _ := s.inboxByRecipient.LoadOrStore(recipient, make(chan mail.Message, 16))
	return inbox.(chan mail.Message)
}
