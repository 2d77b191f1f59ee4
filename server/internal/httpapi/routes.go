// Package httpapi implements openapi.yaml on net/http.
package httpapi

import (
	"log/slog"
	"net/http"
	"net/netip"
	"sync"

	"github.com/jackc/pgx/v5/pgxpool"

	"rundum/server/internal/account"
	"rundum/server/internal/catalog"
	"rundum/server/internal/datasync"
	"rundum/server/internal/problem"
	"rundum/server/internal/ratelimit"
)

// Dependencies holds what the handlers use.
type Dependencies struct {
	Accounts *account.Service
	Sync     *datasync.Store
	Broker   *datasync.Broker
	Catalog  *catalog.Store
	Limiter  *ratelimit.Limiter
	Pool     *pgxpool.Pool
	Logger   *slog.Logger
	// TrustedProxies lists the peers whose X-Forwarded-For header identifies the client.
	TrustedProxies []netip.Prefix
	// WebSocketOrigins lists host patterns that may open a WebSocket, besides the server's own host.
	WebSocketOrigins []string
}

// API is the http.Handler for all routes.
type API struct {
	Dependencies
	http.Handler
	shutdownSignal chan struct{}
	openWebSockets sync.WaitGroup
}

// handlerFunc returns its error, which serveRoute sends as problem details.
type handlerFunc func(w http.ResponseWriter, r *http.Request) error

// New returns the API with every route registered.
func New(dependencies Dependencies) *API {
	mux := http.NewServeMux()
	a := &API{Dependencies: dependencies, Handler: mux, shutdownSignal: make(chan struct{})}
	addRoute := func(method, path string, handler handlerFunc) {
		mux.Handle(method+" "+path, a.serveRoute(handler))
		mux.Handle(path, a.serveRoute(rejectMethod(method)))
	}

	addRoute("POST", "/auth/codes", a.limitClient(ratelimit.CodeRequestsPerClient, a.requestCode))
	addRoute("POST", "/auth/sign-up", a.limitClient(ratelimit.CredentialChecksPerClient,
		newSessionHandler(http.StatusCreated, a.Accounts.SignUp)))
	addRoute("POST", "/auth/sign-in", a.limitClient(ratelimit.CredentialChecksPerClient,
		newSessionHandler(http.StatusOK, a.Accounts.SignIn)))
	addRoute("POST", "/auth/reset-password", a.limitClient(ratelimit.CredentialChecksPerClient,
		newSessionHandler(http.StatusOK, a.Accounts.ResetPassword)))
	addRoute("POST", "/auth/refresh", a.requireToken(a.refreshSession))
	addRoute("POST", "/auth/sign-out", a.requireToken(a.signOut))
	addRoute("DELETE", "/account", a.requireToken(a.deleteAccount))
	addRoute("POST", "/sync/push", a.requireToken(a.pushChanges))
	addRoute("GET", "/sync/pull", a.requireToken(a.pullChanges))
	addRoute("GET", "/sync/events", a.streamSyncEvents)
	addRoute("GET", "/foods/barcode/{code...}", a.limitClient(ratelimit.FoodLookupsPerClient, a.getFood))
	addRoute("GET", "/healthz", a.checkHealth)
	mux.Handle("/", a.serveRoute(rejectPath))
	return a
}

func rejectMethod(allowedMethod string) handlerFunc {
	return func(w http.ResponseWriter, r *http.Request) error {
		w.Header().Set("Allow", allowedMethod)
		return problem.Errorf(problem.MethodNotAllowed, "method must be %s, got %.40s", allowedMethod, r.Method)
	}
}

func rejectPath(_ http.ResponseWriter, r *http.Request) error {
	return problem.Errorf(problem.NotFound, "no route has the path %.100q", r.URL.Path)
}
