// Package apitest runs the whole server for a test, on a temporary database and a local SMTP server.
// Its Client fails the test if a response deviates from openapi.yaml.
package apitest

import (
	"context"
	"log/slog"
	"net"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"rundum/server/dev/apiclient"
	"rundum/server/dev/fakesmtp"
	"rundum/server/dev/postgrestest"
	"rundum/server/internal/app"
	"rundum/server/internal/mail"
	"rundum/server/internal/ratelimit"
)

// Server is a running instance. The embedded Client calls it without a token.
type Server struct {
	Client
	Pool       *pgxpool.Pool
	Clock      *FakeClock
	MailServer *fakesmtp.FakeServer
	// Stop shuts the instance down gracefully. It also runs when the test ends.
	Stop func()

	logPath string
}

// Option changes the options of an instance, which default to those of production.
type Option func(*app.Options)

// StartServer starts an instance on a new database.
func StartServer(t *testing.T, options ...Option) *Server {
	t.Helper()
	return StartServerOnPool(t, postgrestest.NewPool(t), options...)
}

// StartServerOnPool starts an instance on a migrated database.
func StartServerOnPool(t *testing.T, pool *pgxpool.Pool, options ...Option) *Server {
	t.Helper()
	deployment := Server{Pool: pool, Clock: NewFakeClock(), MailServer: StartMailServer(t)}
	return deployment.StartInstance(t, options...)
}

// StartMailServer starts an SMTP server that stops when the test ends.
func StartMailServer(t *testing.T) *fakesmtp.FakeServer {
	t.Helper()
	mailServer, err := fakesmtp.StartServer()
	require.NoError(t, err)
	t.Cleanup(mailServer.Close)
	return mailServer
}

// StartInstance starts another instance with the same database, clock and mail server.
func (s *Server) StartInstance(t *testing.T, options ...Option) *Server {
	t.Helper()
	instance := &Server{Pool: s.Pool, Clock: s.Clock, MailServer: s.MailServer}
	instance.logPath = filepath.Join(t.TempDir(), "server.log")
	application := instance.buildApp(t, options)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	instance.Client = NewClient("http://" + listener.Addr().String())

	ctx, cancel := context.WithCancel(context.WithoutCancel(t.Context()))
	runErrors := make(chan error)
	go func() { runErrors <- application.Run(ctx, listener) }()
	instance.Stop = sync.OnceFunc(func() {
		// Shutdown waits 5 seconds for a connection that the client has opened in advance and never used.
		apiclient.CloseIdleConnections()
		cancel()
		require.NoError(t, <-runErrors)
	})
	t.Cleanup(instance.Stop)
	return instance
}

// ReadLog returns what the instance has logged so far, at all levels.
func (s *Server) ReadLog(t *testing.T) string {
	t.Helper()
	content, err := os.ReadFile(s.logPath)
	require.NoError(t, err)
	return string(content)
}

func (s *Server) buildApp(t *testing.T, options []Option) *app.App {
	t.Helper()
	mailer, err := mail.NewSMTPMailer(s.MailServer.Config)
	require.NoError(t, err)
	logFile, err := os.Create(s.logPath)
	require.NoError(t, err)
	t.Cleanup(func() { logFile.Close() })

	appOptions := app.Options{
		Pool:        s.Pool,
		Mailer:      mailer,
		Logger:      slog.New(slog.NewTextHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug})),
		Now:         s.Clock.Now,
		TokenSecret: "token-secret-of-the-server-tests",
		Limits:      ratelimit.NewDefaultLimits(),
	}
	for _, applyOption := range options {
		applyOption(&appOptions)
	}
	application, err := app.New(appOptions)
	require.NoError(t, err)
	return application
}

// WaitUntil polls condition, and fails the test if it is still false after 30 seconds.
func WaitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	pollSignals, timeoutSignal := time.Tick(10*time.Millisecond), time.After(30*time.Second)
	for !condition() {
		select {
		case <-pollSignals:
		case <-timeoutSignal:
			t.Fatalf("timed out waiting until %s", description)
		}
	}
}
