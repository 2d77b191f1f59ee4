package httpapi

import "net/http"

func (a *API) getFood(w http.ResponseWriter, r *http.Request) error {
	food, err := a.Catalog.FindFood(r.Context(), r.PathValue("code"))
	if err != nil {
		return err
	}
	WriteJSON(w, http.StatusOK, food)
	return nil
}
