package httpapi

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strconv"

	"rundum/server/internal/problem"
	"rundum/server/internal/validation"
)

// ReadJSON decodes and validates a request body of at most maxBytes.
func ReadJSON[T any](w http.ResponseWriter, r *http.Request, maxBytes int64) (T, error) {
	var value T
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxBytes))
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return value, problem.Errorf(problem.RequestTooLarge, "the body must have at most %d bytes", maxBytes)
	}
	if err != nil {
		return value, problem.Errorf(problem.InvalidRequest, "the body is incomplete after %d bytes", len(body))
	}
	if err := json.Unmarshal(body, &value); err != nil {
		return value, validation.ConvertJSONError(err)
	}
	return value, validation.CheckStruct(&value)
}

// readIntegerParameter returns the query parameter name, which defaults to minimum.
func readIntegerParameter(r *http.Request, name string, minimum, maximum int64) (int64, error) {
	text := r.URL.Query().Get(name)
	if text == "" {
		return minimum, nil
	}
	value, err := strconv.ParseInt(text, 10, 64)
	if err != nil || value < minimum || value > maximum {
		return 0, problem.Errorf(problem.InvalidRequest,
			"%s must be an integer between %d and %d, got %.40q", name, minimum, maximum, text)
	}
	return value, nil
}
