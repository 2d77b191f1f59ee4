package datasync_test

import (
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rundum/server/internal/datasync"
)

func notifyBroker(t *testing.T, broker *datasync.Broker, userID string) {
	t.Helper()
	require.NoError(t, broker.HandleNotification(t.Context(), &pgconn.Notification{Payload: userID}, nil))
}

func TestBrokerCoalescesUnreadSignals(t *testing.T) {
	var broker datasync.Broker
	signals, _ := broker.Subscribe("ada")

	notifyBroker(t, &broker, "ada")
	notifyBroker(t, &broker, "ada")

	assert.Len(t, signals, 1)
}

func TestBrokerDoesNotSignalOtherUsers(t *testing.T) {
	var broker datasync.Broker
	signals, _ := broker.Subscribe("ada")

	notifyBroker(t, &broker, "ben")

	assert.Empty(t, signals)
}

func TestUnsubscribeEndsOnlyItsOwnSubscription(t *testing.T) {
	var broker datasync.Broker
	endedSignals, unsubscribe := broker.Subscribe("ada")
	remainingSignals, _ := broker.Subscribe("ada")

	unsubscribe()
	notifyBroker(t, &broker, "ada")

	assert.Empty(t, endedSignals)
	assert.Len(t, remainingSignals, 1)
}
