package httpapi

import (
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"strconv"

	"rundum/server/internal/problem"
)

var statusByCode = map[problem.Code]int{
	problem.InvalidRequest:     http.StatusBadRequest,
	problem.InvalidCode:        http.StatusBadRequest,
	problem.InvalidCredentials: http.StatusUnauthorized,
	problem.Unauthorized:       http.StatusUnauthorized,
	problem.NotFound:           http.StatusNotFound,
	problem.MethodNotAllowed:   http.StatusMethodNotAllowed,
	problem.UpgradeRequired:    http.StatusConflict,
	problem.RequestTooLarge:    http.StatusRequestEntityTooLarge,
	problem.RateLimited:        http.StatusTooManyRequests,
	problem.InternalError:      http.StatusInternalServerError,
	problem.Unavailable:        http.StatusServiceUnavailable,
}

// problemDetails is the body that RFC 9457 defines, extended by Code.
type problemDetails struct {
	Type   string       `json:"type"`
	Title  string       `json:"title"`
	Status int          `json:"status"`
	Code   problem.Code `json:"code"`
	Detail string       `json:"detail"`
}

// WriteJSON sends body with status.
func WriteJSON(w http.ResponseWriter, status int, body any) {
	writeBody(w, status, "application/json", body)
}

// WriteProblem sends err as problem details. An error other than a problem.Error becomes a 500 without its text.
func WriteProblem(w http.ResponseWriter, err error) {
	problemError, ok := errors.AsType[*problem.Error](err)
	if !ok {
		problemError = problem.Errorf(problem.InternalError, "the server could not complete the request")
	}
	status := statusByCode[problemError.Code]
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	if problemError.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(problemError.RetryAfter.Seconds()))))
	}
	writeBody(w, status, "application/problem+json", problemDetails{
		Type:   "about:blank",
		Title:  http.StatusText(status),
		Status: status,
		Code:   problemError.Code,
		Detail: problemError.Detail,
	})
}

func writeHeader(w http.ResponseWriter, status int, contentType string) {
	w.Header().Set("Content-Type", contentType)
	w.Header().Set("Cache-Control", "no-store")
	w.Header().Set("X-Content-Type-Options", "nosniff")
	w.WriteHeader(status)
}

func writeBody(w http.ResponseWriter, status int, contentType string, body any) {
	writeHeader(w, status, contentType)
	encoder := json.NewEncoder(w)
	encoder.SetEscapeHTML(false)
	_ = encoder.Encode(body) // It fails only when the client has disconnected.
}
