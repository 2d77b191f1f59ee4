package datasync

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

const (
	notificationChannel = "sync_pushes"
	reconnectDelay      = time.Second
)

// Broker signals this instance's subscribers when any instance commits a push of their user.
// The zero value is ready to use.
type Broker struct {
	mutex           sync.Mutex
	signalsByUserID map[string][]chan struct{}
}

// Listen receives notifications on its own connection until ctx is cancelled, and reconnects after failures.
func (b *Broker) Listen(ctx context.Context, connectionConfig *pgx.ConnConfig, logger *slog.Logger) error {
	listener := pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) { return pgx.ConnectConfig(ctx, connectionConfig) },
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				logger.WarnContext(ctx, "sync notification listener failed", "error", err)
			}
		},
		ReconnectDelay: reconnectDelay,
	}
	listener.Handle(notificationChannel, b)
	if err := listener.Listen(ctx); ctx.Err() == nil {
		return err
	}
	return nil
}

// Subscribe returns a channel that signals that the user's cursor may have moved. Unread signals coalesce.
func (b *Broker) Subscribe(userID string) (signals <-chan struct{}, unsubscribe func()) {
	channel := make(chan struct{}, 1)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.signalsByUserID == nil {
		b.signalsByUserID = map[string][]chan struct{}{}
	}
	b.signalsByUserID[userID] = append(b.signalsByUserID[userID], channel)

	return channel, func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		b.signalsByUserID[userID] = slices.DeleteFunc(b.signalsByUserID[userID],
			func(other chan struct{}) bool { return other == channel })
		if len(b.signalsByUserID[userID]) == 0 {
			delete(b.signalsByUserID, userID)
		}
	}
}

// HandleNotification implements pgxlisten.Handler. The notification's payload is the user's id.
func (b *Broker) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	sendSignals(b.signalsByUserID[notification.Payload])
	return nil
}

// HandleBacklog implements pgxlisten.BacklogHandler. It signals all subscribers after each connect,
// because notifications are lost while there is no connection.
func (b *Broker) HandleBacklog(context.Context, string, *pgx.Conn) error {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, channels := range b.signalsByUserID {
		sendSignals(channels)
	}
	return nil
}

func sendSignals(channels []chan struct{}) {
	for _, channel := range channels {
		select {
		case channel <- struct{}{}:
		default:
		}
	}
}
