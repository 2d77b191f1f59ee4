package datasync

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/jackc/pgx/v5"

	"rundum/server/internal/problem"
)

// MaxPushChanges is the number of changes that one push may hold.
const MaxPushChanges = 500

// Push merges encodedChanges into the user's rows in one transaction, and returns one result per change.
func (s *Store) Push(
	ctx context.Context, userID string, schemaVersion int64, encodedChanges []json.RawMessage,
) ([]Result, error) {
	if len(encodedChanges) > MaxPushChanges {
		return nil, problem.Errorf(problem.RequestTooLarge,
			"changes must have a length of at most %d, got %d", MaxPushChanges, len(encodedChanges))
	}
	changes := parseChanges(encodedChanges)

	var results []Result
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		state, err := scanState(tx.QueryRow(ctx, LockStateSQL, userID))
		if err != nil {
			return err
		}
		if err := state.checkSchemaVersion(schemaVersion); err != nil {
			return err
		}
		storedRows, err := selectRows(ctx, tx, userID, changes)
		if err != nil {
			return fmt.Errorf("read stored rows: %w", err)
		}
		var writes []Change
		results, writes = mergeChanges(storedRows, changes)
		if len(writes) == 0 {
			return nil
		}
		columns := SplitColumns(writes)
		_, err = tx.Exec(ctx, UpsertRowsSQL,
			userID, state.sequence, columns.Tables, columns.RowIDs, columns.UpdateTimes, columns.Payloads)
		if err != nil {
			return fmt.Errorf("write %d rows: %w", len(writes), err)
		}
		_, err = tx.Exec(ctx, UpdateStateSQL, userID, state.sequence+int64(len(writes)), schemaVersion)
		return err
	})
	if err != nil {
		return nil, err
	}
	return results, nil
}

func selectRows(ctx context.Context, tx pgx.Tx, userID string, changes []pushedChange) ([]Change, error) {
	var tables, rowIDs []string
	for _, change := range changes {
		if change.err == nil {
			tables, rowIDs = append(tables, change.Table), append(rowIDs, change.RowID)
		}
	}
	if _, err := tx.Exec(ctx, PreferIndexesSQL); err != nil {
		return nil, err
	}
	rows, err := tx.Query(ctx, SelectRowsSQL, userID, tables, rowIDs)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, func(row pgx.CollectableRow) (Change, error) {
		change, _, err := scanChange(row)
		return change, err
	})
}
