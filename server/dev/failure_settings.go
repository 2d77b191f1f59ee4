package main

import (
	"cmp"
	"net/http"
	"sync"

	"rundum/server/internal/account"
	"rundum/server/internal/httpapi"
)

const maxFailureBodyBytes = 1 << 10

type failureMode string

const (
	failureNone            failureMode = "none"
	failureUnauthorized    failureMode = "unauthorized"
	failureServerError     failureMode = "server-error"
	failureSlow            failureMode = "slow"
	failureDropAfterCommit failureMode = "drop-after-commit"
)

// allAccounts is the scope of a failureSetting without an email address.
const allAccounts account.Email = ""

type failureSetting struct {
	Mode  failureMode   `json:"mode" validate:"required,oneof=none unauthorized server-error slow drop-after-commit"`
	Email account.Email `json:"email,omitempty" validate:"omitempty,email"`
}

// failureSettings holds the active failure modes of this process.
type failureSettings struct {
	mutex       sync.Mutex
	modeByEmail map[account.Email]failureMode
}

func newFailureSettings() *failureSettings {
	return &failureSettings{modeByEmail: map[account.Email]failureMode{}}
}

func (s *failureSettings) isEmpty() bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return len(s.modeByEmail) == 0
}

// getMode prefers the account's own mode to the one for all accounts.
func (s *failureSettings) getMode(email account.Email) failureMode {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return cmp.Or(s.modeByEmail[email], s.modeByEmail[allAccounts], failureNone)
}

func (s *failureSettings) setMode(setting failureSetting) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if setting.Mode == failureNone {
		delete(s.modeByEmail, setting.Email)
	} else {
		s.modeByEmail[setting.Email] = setting.Mode
	}
}

func (s *failureSettings) handleGet(w http.ResponseWriter, r *http.Request) {
	email := account.NormalizeEmail(r.URL.Query().Get("email"))
	httpapi.WriteJSON(w, http.StatusOK, failureSetting{Mode: s.getMode(email), Email: email})
}

func (s *failureSettings) handlePut(w http.ResponseWriter, r *http.Request) {
	setting, err := httpapi.ReadJSON[failureSetting](w, r, maxFailureBodyBytes)
	if err != nil {
		httpapi.WriteProblem(w, err)
		return
	}
	s.setMode(setting)
	httpapi.WriteJSON(w, http.StatusOK, setting)
}
