package main

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"time"

	"rundum/server/internal/account"
	"rundum/server/internal/httpapi"
	"rundum/server/internal/problem"
)

const (
	// slowResponseDelay exceeds the app's timeout of 10 seconds.
	slowResponseDelay = 12 * time.Second
	// maxBufferedBodyBytes exceeds every limit of the API, so the API still rejects a body that was cut here.
	maxBufferedBodyBytes = 4 << 20
)

// injectFailures applies the failure mode of the request's account before or after api handles the request.
func injectFailures(api *httpapi.API, settings *failureSettings) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		if settings.isEmpty() {
			api.ServeHTTP(w, r)
			return
		}
		// The body can name the account, and net/http notices a disconnected client only after it has been read.
		body, err := io.ReadAll(io.LimitReader(r.Body, maxBufferedBodyBytes))
		if err != nil {
			httpapi.WriteProblem(w, problem.Errorf(problem.InvalidRequest, "the body is incomplete"))
			return
		}
		r.Body = io.NopCloser(bytes.NewReader(body))

		switch mode := settings.getMode(identifyAccount(api, r, body)); {
		case mode == failureUnauthorized && r.Header.Get("Authorization") != "" && readBodyEmail(body) == "":
			httpapi.WriteProblem(w, problem.Errorf(problem.Unauthorized, "failure mode %s is active", mode))
		case mode == failureServerError:
			httpapi.WriteProblem(w, problem.Errorf(problem.InternalError, "failure mode %s is active", mode))
		case mode == failureSlow:
			select {
			case <-time.After(slowResponseDelay):
				api.ServeHTTP(w, r)
			case <-r.Context().Done():
			}
		case mode == failureDropAfterCommit && r.URL.Path == "/sync/push":
			api.ServeHTTP(httptest.NewRecorder(), r)
			panic(http.ErrAbortHandler) // net/http closes the connection without a response.
		default:
			api.ServeHTTP(w, r)
		}
	}
}

// identifyAccount returns the email address in the body, or else that of the bearer token, or else allAccounts.
func identifyAccount(api *httpapi.API, r *http.Request, body []byte) account.Email {
	if email := readBodyEmail(body); email != "" {
		return email
	}
	identity, err := api.AuthenticateRequest(r)
	if err != nil {
		return allAccounts
	}
	return identity.User.Email
}

func readBodyEmail(body []byte) account.Email {
	var fields struct {
		Email account.Email `json:"email"`
	}
	if err := json.Unmarshal(body, &fields); err != nil {
		return ""
	}
	return fields.Email
}
