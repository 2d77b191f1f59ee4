package httpapi

import (
	"context"
	"net/http"
	"time"

	"rundum/server/internal/problem"
)

const healthCheckTimeout = 3 * time.Second

func (a *API) checkHealth(w http.ResponseWriter, r *http.Request) error {
	ctx, cancel := context.WithTimeout(r.Context(), healthCheckTimeout)
	defer cancel()
	if err := a.Pool.Ping(ctx); err != nil {
		a.Logger.ErrorContext(ctx, "health check failed", "error", err)
		return problem.Errorf(problem.Unavailable, "the database does not answer")
	}
	WriteJSON(w, http.StatusOK, map[string]string{"status": "ok"})
	return nil
}
