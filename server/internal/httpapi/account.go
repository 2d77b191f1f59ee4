package httpapi

import (
	"context"
	"net/http"

	"rundum/server/internal/account"
)

const maxAccountBodyBytes = 8 << 10

// newSessionHandler returns the handler for an operation that exchanges credentials for a session.
func newSessionHandler[Request any](
	successStatus int, startSession func(context.Context, Request) (account.Session, error),
) handlerFunc {
	return func(w http.ResponseWriter, r *http.Request) error {
		request, err := ReadJSON[Request](w, r, maxAccountBodyBytes)
		if err != nil {
			return err
		}
		session, err := startSession(r.Context(), request)
		if err != nil {
			return err
		}
		WriteJSON(w, successStatus, session)
		return nil
	}
}

func (a *API) requestCode(w http.ResponseWriter, r *http.Request) error {
	request, err := ReadJSON[account.CodeRequest](w, r, maxAccountBodyBytes)
	if err != nil {
		return err
	}
	if err := a.Accounts.RequestCode(r.Context(), request); err != nil {
		return err
	}
	w.WriteHeader(http.StatusAccepted)
	return nil
}

func (a *API) refreshSession(w http.ResponseWriter, r *http.Request, identity account.Identity) error {
	session, err := a.Accounts.RefreshSession(r.Context(), identity)
	if err != nil {
		return err
	}
	WriteJSON(w, http.StatusOK, session)
	return nil
}

func (a *API) signOut(w http.ResponseWriter, r *http.Request, identity account.Identity) error {
	if err := a.Accounts.SignOut(r.Context(), identity.SessionID); err != nil {
		return err
	}
	w.WriteHeader(http.StatusNoContent)
	return nil
}

func (a *API) deleteAccount(w http.ResponseWriter, r *http.Request, identity account.Identity) error {
	if err := a.Accounts.DeleteUser(r.Context(), identity.User.ID); err != nil {
		return err
	}
	w.WriteHeader(http.StatusNoContent)
	return nil
}
