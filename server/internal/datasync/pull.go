package datasync

import (
	"context"
	"fmt"
	"io"
	"strconv"

	"github.com/jackc/pgx/v5"
)

const (
	// MaxPageChanges is the number of changes that one page may hold.
	MaxPageChanges = 2000
	// maxPagePayloadBytes ends a page of large rows early. That bounds memory, and the time on a slow connection.
	maxPagePayloadBytes = 2 << 20
	writeChunkBytes     = 64 << 10
)

// Page is a part of a user's changes, in sequence order.
type Page struct {
	Changes []Change `json:"changes"`
	Cursor  int64    `json:"cursor"`
	HasMore bool     `json:"hasMore"`
}

// WriteJSON writes the same document as json.Marshal, which would spend a third of a pull's time on checking
// payloads that PostgreSQL has encoded.
func (p Page) WriteJSON(output io.Writer) error {
	buffer := fmt.Appendf(nil, `{"cursor":%d,"hasMore":%t,"changes":[`, p.Cursor, p.HasMore)
	for index, change := range p.Changes {
		if index > 0 {
			buffer = append(buffer, ',')
		}
		buffer = appendChangeJSON(buffer, change)
		if len(buffer) >= writeChunkBytes {
			if _, err := output.Write(buffer); err != nil {
				return err
			}
			buffer = buffer[:0]
		}
	}
	_, err := output.Write(append(buffer, "]}"...))
	return err
}

// appendChangeJSON escapes nothing, because a stored change has a validated table name, id and operation.
func appendChangeJSON(buffer []byte, change Change) []byte {
	for _, text := range []string{
		`{"table":"`, change.Table, `","rowId":"`, change.RowID, `","op":"`, string(change.Operation), `","updatedAt":`,
	} {
		buffer = append(buffer, text...)
	}
	buffer = strconv.AppendInt(buffer, change.UpdatedAt, 10)
	if change.Payload != nil {
		buffer = append(buffer, `,"payload":`...)
		buffer = append(buffer, change.Payload...)
	}
	return append(buffer, '}')
}

// Pull returns the page of changes that follows the cursor since.
func (s *Store) Pull(ctx context.Context, userID string, schemaVersion, since int64) (Page, error) {
	var page Page
	// A batch is one transaction, which is the scope of PreferIndexesSQL.
	var batch pgx.Batch
	batch.Queue(PreferIndexesSQL)
	batch.Queue(SelectPageSQL, userID, since, MaxPageChanges+1).Query(func(rows pgx.Rows) (err error) {
		page, err = scanPage(rows, since)
		return err
	})
	// The schema version is read after the page, so that it covers every row in the page.
	batch.Queue(SelectStateSQL, userID).QueryRow(func(row pgx.Row) error {
		state, err := scanState(row)
		if err != nil {
			return err
		}
		return state.checkSchemaVersion(schemaVersion)
	})
	if err := s.Pool.SendBatch(ctx, &batch).Close(); err != nil {
		return Page{}, err
	}
	return page, nil
}

func scanPage(rows pgx.Rows, since int64) (Page, error) {
	page := Page{Changes: []Change{}, Cursor: since}
	payloadBytes := 0
	for rows.Next() {
		if len(page.Changes) == MaxPageChanges || payloadBytes >= maxPagePayloadBytes {
			page.HasMore = true
			break
		}
		change, sequence, err := scanChange(rows)
		if err != nil {
			return Page{}, err
		}
		page.Changes, page.Cursor = append(page.Changes, change), sequence
		payloadBytes += len(change.Payload)
	}
	return page, rows.Err()
}
