// Package fakemail records mail instead of sending it.
package fakemail

import (
	"context"
	"fmt"
	"regexp"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rundum/server/internal/mail"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// FindCode returns the 6-digit code in the text of a mail, or "" if it has none.
func FindCode(text string) string {
	return codePattern.FindString(text)
}

// RecordedMessage is a mail in a recipient's inbox.
type RecordedMessage struct {
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// FakeMailer stores messages in the database, because any instance on that database may work the mail job.
type FakeMailer struct {
	pool *pgxpool.Pool
}

// New returns a FakeMailer, and creates its table if that is missing.
func New(ctx context.Context, pool *pgxpool.Pool) (*FakeMailer, error) {
	// The statements share a transaction. Without the lock, concurrent CREATE TABLE IF NOT EXISTS can fail.
	_, err := pool.Exec(ctx, `
		SELECT pg_advisory_xact_lock(hashtext('dev_mail'));
		CREATE TABLE IF NOT EXISTS dev_mail (
			id bigint GENERATED ALWAYS AS IDENTITY, recipient text, subject text NOT NULL, text text NOT NULL,
			PRIMARY KEY (recipient, id)
		)`)
	if err != nil {
		return nil, fmt.Errorf("create dev_mail: %w", err)
	}
	return &FakeMailer{pool: pool}, nil
}

// Send implements mail.Mailer.
func (m *FakeMailer) Send(ctx context.Context, message mail.Message) error {
	_, err := m.pool.Exec(ctx, `INSERT INTO dev_mail (recipient, subject, text) VALUES ($1, $2, $3)`,
		message.To, message.Subject, message.Text)
	return err
}

// ListMessages returns the messages to recipient, oldest first.
func (m *FakeMailer) ListMessages(ctx context.Context, recipient string) ([]RecordedMessage, error) {
	rows, err := m.pool.Query(ctx, `SELECT subject, text FROM dev_mail WHERE recipient = $1 ORDER BY id`, recipient)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[RecordedMessage])
}
