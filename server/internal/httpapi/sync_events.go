package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"rundum/server/internal/problem"
)

const (
	webSocketMessageTimeout = 10 * time.Second
	// webSocketPingInterval is below the 60 seconds after which proxies commonly close an idle connection.
	webSocketPingInterval = 30 * time.Second

	closeStatusUnauthorized websocket.StatusCode = 4401
)

var errConnectionClosed = errors.New("the WebSocket is closed")

type syncEventsAuthentication struct {
	Token string `json:"token"`
}

type syncEvent struct {
	Cursor int64 `json:"cursor"`
}

// CloseWebSockets ends all WebSockets, which http.Server.Shutdown leaves open. Call it once, after Shutdown.
func (a *API) CloseWebSockets() {
	close(a.shutdownSignal)
	a.openWebSockets.Wait()
}

func (a *API) streamSyncEvents(w http.ResponseWriter, r *http.Request) error {
	if r.Header.Get("Sec-WebSocket-Key") == "" {
		return problem.Errorf(problem.InvalidRequest, "the request must be a WebSocket handshake")
	}
	a.openWebSockets.Add(1)
	defer a.openWebSockets.Done()
	// Accept sends the error response itself.
	connection, err := websocket.Accept(w, r, &websocket.AcceptOptions{OriginPatterns: a.WebSocketOrigins})
	if err == nil {
		// The connection outlives handlerTimeout.
		a.serveWebSocket(context.WithoutCancel(r.Context()), connection)
	}
	return nil
}

func (a *API) serveWebSocket(ctx context.Context, connection *websocket.Conn) {
	err := a.sendSyncEvents(ctx, connection, readToken(ctx, connection))
	closeStatus := websocket.StatusGoingAway
	switch {
	case problem.GetCode(err) == problem.Unauthorized:
		closeStatus = closeStatusUnauthorized
	case err != nil && !errors.Is(err, errConnectionClosed):
		a.Logger.ErrorContext(ctx, "sync events failed", "error", err)
		closeStatus = websocket.StatusInternalError
	}
	_ = connection.Close(closeStatus, "") // It fails only when the connection is already closed.
}

// readToken returns "" if the first message is late or malformed. wsjson.Read has then closed the connection.
func readToken(ctx context.Context, connection *websocket.Conn) string {
	ctx, cancel := context.WithTimeout(ctx, webSocketMessageTimeout)
	defer cancel()
	var message syncEventsAuthentication
	if err := wsjson.Read(ctx, connection, &message); err != nil {
		return ""
	}
	return message.Token
}

// sendSyncEvents sends the current cursor and then every new one. It returns nil when the server stops.
func (a *API) sendSyncEvents(ctx context.Context, connection *websocket.Conn, token string) error {
	identity, err := a.Accounts.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	// Subscribing before the first read of the cursor leaves no gap in which a push could go unnoticed.
	pushSignals, unsubscribe := a.Broker.Subscribe(identity.User.ID)
	defer unsubscribe()
	closeSignal := connection.CloseRead(ctx).Done()
	pingSignals := time.Tick(webSocketPingInterval)

	sentCursor := int64(-1)
	for {
		if sentCursor, err = a.sendCursorOrPing(ctx, connection, token, sentCursor); err != nil {
			return err
		}
		select {
		case <-pushSignals:
		case <-pingSignals:
		case <-closeSignal:
			return errConnectionClosed
		case <-a.shutdownSignal:
			return nil
		}
	}
}

// sendCursorOrPing returns the user's cursor. It sends the cursor if it differs from sentCursor, and a ping if not.
// It checks token each time, so that a revoked token receives no further event.
func (a *API) sendCursorOrPing(
	ctx context.Context, connection *websocket.Conn, token string, sentCursor int64,
) (int64, error) {
	ctx, cancel := context.WithTimeout(ctx, webSocketMessageTimeout)
	defer cancel()
	identity, err := a.Accounts.Authenticate(ctx, token)
	if err != nil {
		return 0, err
	}
	cursor, err := a.Sync.GetCursor(ctx, identity.User.ID)
	if err != nil {
		return 0, err
	}
	if cursor == sentCursor {
		err = connection.Ping(ctx)
	} else {
		err = wsjson.Write(ctx, connection, syncEvent{Cursor: cursor})
	}
	if err != nil {
		return 0, errConnectionClosed
	}
	return cursor, nil
}
