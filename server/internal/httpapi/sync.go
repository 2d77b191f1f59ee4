package httpapi

import (
	"encoding/json"
	"math"
	"net/http"

	"rundum/server/internal/account"
	"rundum/server/internal/datasync"
)

const maxPushBodyBytes = 2 << 20

// pushRequest leaves the changes encoded, so that a malformed one is rejected by itself.
type pushRequest struct {
	Changes []json.RawMessage `json:"changes" validate:"required"`
}

type pushResponse struct {
	Results []datasync.Result `json:"results"`
}

func (a *API) pushChanges(w http.ResponseWriter, r *http.Request, identity account.Identity) error {
	schemaVersion, err := readSchemaVersion(r)
	if err != nil {
		return err
	}
	request, err := ReadJSON[pushRequest](w, r, maxPushBodyBytes)
	if err != nil {
		return err
	}
	results, err := a.Sync.Push(r.Context(), identity.User.ID, schemaVersion, request.Changes)
	if err != nil {
		return err
	}
	WriteJSON(w, http.StatusOK, pushResponse{Results: results})
	return nil
}

func (a *API) pullChanges(w http.ResponseWriter, r *http.Request, identity account.Identity) error {
	schemaVersion, err := readSchemaVersion(r)
	if err != nil {
		return err
	}
	since, err := readIntegerParameter(r, "since", 0, math.MaxInt64)
	if err != nil {
		return err
	}
	page, err := a.Sync.Pull(r.Context(), identity.User.ID, schemaVersion, since)
	if err != nil {
		return err
	}
	writeHeader(w, http.StatusOK, "application/json")
	_ = page.WriteJSON(w) // It fails only when the client has disconnected.
	return nil
}

func readSchemaVersion(r *http.Request) (int64, error) {
	return readIntegerParameter(r, "schemaVersion", 1, math.MaxInt16)
}
