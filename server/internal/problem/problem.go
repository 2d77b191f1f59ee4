// Package problem defines the errors that are reported to API clients.
package problem

import (
	"errors"
	"fmt"
	"time"
)

// Code identifies a kind of failure.
type Code string

// The values of ProblemCode in openapi.yaml.
const (
	InvalidRequest     Code = "invalid_request"
	InvalidCode        Code = "invalid_code"
	InvalidCredentials Code = "invalid_credentials"
	Unauthorized       Code = "unauthorized"
	NotFound           Code = "not_found"
	MethodNotAllowed   Code = "method_not_allowed"
	UpgradeRequired    Code = "upgrade_required"
	RequestTooLarge    Code = "request_too_large"
	RateLimited        Code = "rate_limited"
	InternalError      Code = "internal_error"
	Unavailable        Code = "unavailable"
)

// Error is a failure whose Detail is safe to send to the client.
type Error struct {
	Code   Code
	Detail string
	// RetryAfter is set for RateLimited only.
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return e.Detail
}

// Errorf returns an Error with code and a formatted detail.
func Errorf(code Code, format string, arguments ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// GetCode returns the code of the Error in err's chain, or "" if there is none.
func GetCode(err error) Code {
	if problemError, ok := errors.AsType[*Error](err); ok {
		return problemError.Code
	}
	return ""
}
