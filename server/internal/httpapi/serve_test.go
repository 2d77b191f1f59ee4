package httpapi_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rundum/server/dev/apiclient"
	"rundum/server/internal/httpapi"
)

// observedListener signals its closing, which is the first step of a shutdown.
type observedListener struct {
	net.Listener
	closeSignal chan struct{}
}

func (l observedListener) Close() error {
	close(l.closeSignal)
	return l.Listener.Close()
}

func TestShutdownLetsARunningRequestFinish(t *testing.T) {
	tcpListener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := observedListener{Listener: tcpListener, closeSignal: make(chan struct{})}
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	handler := http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		startShutdown()
		<-listener.closeSignal
		w.WriteHeader(http.StatusNoContent)
	})
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- httpapi.Serve(ctx, listener, handler, slog.New(slog.DiscardHandler)) }()
	client := apiclient.Client{BaseURL: "http://" + listener.Addr().String()}

	response, err := client.SendRequest(t.Context(), "GET", "/", nil)

	require.NoError(t, err)
	assert.Equal(t, http.StatusNoContent, response.Status)
	assert.NoError(t, <-serveErrors)
}
