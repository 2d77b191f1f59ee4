// Package datasync stores the synced rows of each user, resolves conflicts and announces new changes.
package datasync

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rundum/server/internal/problem"
)

// Store reads and writes synced rows. Every statement is restricted to one user.
type Store struct {
	Pool *pgxpool.Pool
}

// syncState is a user's last sequence number, and the highest schema version that was pushed.
type syncState struct {
	sequence      int64
	schemaVersion int64
}

// GetCursor returns the cursor at which a complete pull would end.
func (s *Store) GetCursor(ctx context.Context, userID string) (int64, error) {
	state, err := scanState(s.Pool.QueryRow(ctx, SelectStateSQL, userID))
	return state.sequence, err
}

// checkSchemaVersion keeps an old app from stripping fields that a newer one has written.
func (s syncState) checkSchemaVersion(schemaVersion int64) error {
	if schemaVersion < s.schemaVersion {
		return problem.Errorf(problem.UpgradeRequired,
			"schemaVersion must be at least %d for this account, got %d", s.schemaVersion, schemaVersion)
	}
	return nil
}

func scanState(row pgx.Row) (syncState, error) {
	var state syncState
	err := row.Scan(&state.sequence, &state.schemaVersion)
	if errors.Is(err, pgx.ErrNoRows) {
		return syncState{}, problem.Errorf(problem.Unauthorized, "the account has been deleted")
	}
	if err != nil {
		return syncState{}, fmt.Errorf("read sync state: %w", err)
	}
	return state, nil
}

func scanChange(row pgx.Row) (change Change, sequence int64, err error) {
	// Scanning into []byte copies the payload; scanning into json.RawMessage would parse it too.
	err = row.Scan(&change.Table, &change.RowID, &change.UpdatedAt, (*[]byte)(&change.Payload), &sequence)
	change.Operation = OperationUpsert
	if change.Payload == nil {
		change.Operation = OperationDelete
	}
	return change, sequence, err
}
