// Package app wires the server's parts together, for the production and the dev entry point.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"rundum/server/internal/account"
	"rundum/server/internal/catalog"
	"rundum/server/internal/datasync"
	"rundum/server/internal/httpapi"
	"rundum/server/internal/mail"
	"rundum/server/internal/ratelimit"
)

// Options holds what an entry point passes in. TrustedProxies and WebSocketOrigins are optional.
type Options struct {
	Pool             *pgxpool.Pool
	Mailer           mail.Mailer
	Logger           *slog.Logger
	Now              func() time.Time
	TokenSecret      string
	Limits           ratelimit.Limits
	TrustedProxies   []netip.Prefix
	WebSocketOrigins []string
}

// App is one instance of the server.
type App struct {
	API *httpapi.API
	// Handler is what Run serves. It is API, unless the entry point wraps it.
	Handler http.Handler
}

// New builds an instance without starting it.
func New(options Options) (*App, error) {
	secret := []byte(options.TokenSecret)
	limiter := &ratelimit.Limiter{Pool: options.Pool, Limits: options.Limits, Secret: secret, Now: options.Now}
	accounts := &account.Service{
		Pool: options.Pool, Limiter: limiter, Mailer: options.Mailer, Secret: secret, Now: options.Now,
	}
	var err error
	if accounts.Jobs, err = account.NewJobClient(accounts, options.Logger); err != nil {
		return nil, fmt.Errorf("create job client: %w", err)
	}
	api := httpapi.New(httpapi.Dependencies{
		Accounts:         accounts,
		Sync:             &datasync.Store{Pool: options.Pool},
		Broker:           &datasync.Broker{},
		Catalog:          &catalog.Store{Pool: options.Pool},
		Limiter:          limiter,
		Pool:             options.Pool,
		Logger:           options.Logger,
		TrustedProxies:   options.TrustedProxies,
		WebSocketOrigins: options.WebSocketOrigins,
	})
	return &App{API: api, Handler: api}, nil
}

// Run serves requests on listener, works jobs and relays sync events.
// When ctx is cancelled, it returns after running requests and jobs have finished.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		jobs := a.API.Accounts.Jobs
		if err := jobs.Start(ctx); err != nil && ctx.Err() == nil {
			return fmt.Errorf("start jobs: %w", err)
		}
		<-jobs.Stopped()
		return nil
	})
	group.Go(func() error {
		return a.API.Broker.Listen(ctx, a.API.Pool.Config().ConnConfig, a.API.Logger)
	})
	group.Go(func() error {
		defer a.API.CloseWebSockets()
		return httpapi.Serve(ctx, listener, a.Handler, a.API.Logger)
	})
	return group.Wait()
}
