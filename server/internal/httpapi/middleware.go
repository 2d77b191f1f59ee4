package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"

	"github.com/felixge/httpsnoop"
	jwtrequest "github.com/golang-jwt/jwt/v5/request"

	"rundum/server/internal/account"
	"rundum/server/internal/problem"
	"rundum/server/internal/ratelimit"
)

// serveRoute runs handler with a timeout, sends its error and logs the request.
// The log holds the route's pattern and none of the client's values: no URL, header, body or problem detail.
func (a *API) serveRoute(handler handlerFunc) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), handlerTimeout)
		defer cancel()

		var err error
		metrics := httpsnoop.CaptureMetricsFn(w, func(w http.ResponseWriter) {
			if err = callWithRecovery(handler, w, r.WithContext(ctx)); err != nil {
				WriteProblem(w, err)
			}
		})

		level := slog.LevelInfo
		attributes := []any{"route", r.Pattern, "status", metrics.Code, "durationMs", metrics.Duration.Milliseconds()}
		switch code := problem.GetCode(err); {
		case code != "":
			attributes = append(attributes, "code", code)
		case err != nil && r.Context().Err() != nil:
			attributes = append(attributes, "clientDisconnected", true)
		case err != nil:
			level, attributes = slog.LevelError, append(attributes, "error", err)
		}
		a.Logger.Log(ctx, level, "request", attributes...)
	})
}

func callWithRecovery(handler handlerFunc, w http.ResponseWriter, r *http.Request) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	return handler(w, r)
}

// requireToken passes the holder of the request's bearer token to handler.
func (a *API) requireToken(handler func(http.ResponseWriter, *http.Request, account.Identity) error) handlerFunc {
	return func(w http.ResponseWriter, r *http.Request) error {
		identity, err := a.AuthenticateRequest(r)
		if err != nil {
			return err
		}
		return handler(w, r, identity)
	}
}

// AuthenticateRequest returns the holder of the request's bearer token, or an Unauthorized problem.
func (a *API) AuthenticateRequest(r *http.Request) (account.Identity, error) {
	token, err := jwtrequest.BearerExtractor{}.ExtractToken(r)
	if err != nil {
		return account.Identity{}, problem.Errorf(problem.Unauthorized, "Authorization must hold a bearer token")
	}
	return a.Accounts.Authenticate(r.Context(), token)
}

// limitClient counts the request against the client's limit for rule before it runs handler.
func (a *API) limitClient(rule ratelimit.Rule, handler handlerFunc) handlerFunc {
	return func(w http.ResponseWriter, r *http.Request) error {
		if err := a.Limiter.CountRequest(r.Context(), rule, identifyClient(r, a.TrustedProxies)); err != nil {
			return err
		}
		return handler(w, r)
	}
}
