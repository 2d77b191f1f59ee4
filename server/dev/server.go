package main

import (
	"context"
	"log/slog"
	"net/http"
	"os"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/rs/cors"

	"rundum/server/dev/fakemail"
	"rundum/server/internal/account"
	"rundum/server/internal/app"
	"rundum/server/internal/httpapi"
	"rundum/server/internal/postgres"
	"rundum/server/internal/problem"
	"rundum/server/internal/ratelimit"
)

// devTokenSecret is constant so that sessions survive a restart of the dev server.
const devTokenSecret = "rundum-dev-token-secret-not-for-production"

// newDevServer migrates and seeds the database, and builds the server with the dev routes around it.
func newDevServer(ctx context.Context, pool *pgxpool.Pool) (*app.App, error) {
	if err := postgres.Migrate(ctx, pool); err != nil {
		return nil, err
	}
	if err := seedDatabase(ctx, pool); err != nil {
		return nil, err
	}
	mailer, err := fakemail.New(ctx, pool)
	if err != nil {
		return nil, err
	}
	server, err := app.New(app.Options{
		Pool:             pool,
		Mailer:           mailer,
		Logger:           slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:              time.Now,
		TokenSecret:      devTokenSecret,
		Limits:           newDevLimits(),
		WebSocketOrigins: []string{"localhost", "localhost:*", "127.0.0.1", "127.0.0.1:*"},
	})
	if err != nil {
		return nil, err
	}
	server.Handler = newDevHandler(server.API, mailer)
	return server, nil
}

// newDevLimits raises the per-client limits on account routes, because all end-to-end tests are one client.
func newDevLimits() ratelimit.Limits {
	limits := ratelimit.NewDefaultLimits()
	limits[ratelimit.CodeRequestsPerClient] = ratelimit.Limit{RequestCount: 10_000, Window: time.Minute}
	limits[ratelimit.CredentialChecksPerClient] = ratelimit.Limit{RequestCount: 10_000, Window: time.Minute}
	return limits
}

func newDevHandler(api *httpapi.API, mailer *fakemail.FakeMailer) http.Handler {
	failures := newFailureSettings()
	mux := http.NewServeMux()
	mux.HandleFunc("GET /dev/mail", newMailHandler(mailer))
	mux.HandleFunc("GET /dev/failure", failures.handleGet)
	mux.HandleFunc("PUT /dev/failure", failures.handlePut)
	mux.Handle("/healthz", api)
	mux.Handle("/", injectFailures(api, failures))

	return cors.New(cors.Options{
		AllowedOrigins: []string{"http://localhost", "http://localhost:*", "http://127.0.0.1", "http://127.0.0.1:*"},
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Retry-After"},
		MaxAge:         600,
	}).Handler(mux)
}

func newMailHandler(mailer *fakemail.FakeMailer) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		recipient := account.NormalizeEmail(r.URL.Query().Get("to"))
		if recipient == "" {
			httpapi.WriteProblem(w, problem.Errorf(problem.InvalidRequest, "to is required"))
			return
		}
		messages, err := mailer.ListMessages(r.Context(), string(recipient))
		if err != nil {
			httpapi.WriteProblem(w, err)
			return
		}
		httpapi.WriteJSON(w, http.StatusOK, messages)
	}
}
