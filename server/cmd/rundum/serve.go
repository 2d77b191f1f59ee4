package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"rundum/server/internal/app"
	"rundum/server/internal/config"
	"rundum/server/internal/mail"
	"rundum/server/internal/ratelimit"
)

func runServe(ctx context.Context) error {
	settings, err := config.LoadServer(os.Environ())
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(settings.SMTP)
	if err != nil {
		return err
	}
	pool, err := connectMigratedDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()

	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	server, err := app.New(app.Options{
		Pool:           pool,
		Mailer:         mailer,
		Logger:         logger,
		Now:            time.Now,
		TokenSecret:    settings.TokenSecret,
		Limits:         ratelimit.NewDefaultLimits(),
		TrustedProxies: settings.TrustedProxies,
	})
	if err != nil {
		return err
	}

	ctx, stop := signal.NotifyContext(ctx, os.Interrupt, syscall.SIGTERM)
	defer stop()
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("open LISTEN_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return server.Run(ctx, listener)
}
