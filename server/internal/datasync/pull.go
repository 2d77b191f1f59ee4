package datasync

import (
	"bufio"
	"context"
	"fmt"
	"io"

	"github.com/jackc/pgx/v5"
)

const (
	// MaxPageChanges is the number of changes that one page may hold.
	MaxPageChanges = 2000
	// maxPagePayloadBytes ends a page of large rows early. That bounds memory, and the time on a slow connection.
	maxPagePayloadBytes = 2 << 20
)

// Page is a part of a user's changes, in sequence order.
type Page struct {
	Changes []Change `json:"changes"`
	Cursor  int64    `json:"cursor"`
	HasMore bool     `json:"hasMore"`
}

// WriteJSON writes the same document as json.Marshal, which would spend a third of a pull's time on checking
// payloads that PostgreSQL has encoded. Table names, ids and operations are validated and need no escaping.
func (p Page) WriteJSON(output io.Writer) error {
	writer := bufio.NewWriterSize(output, 32<<10)
	fmt.Fprintf(writer, `{"cursor":%d,"hasMore":%t,"changes":[`, p.Cursor, p.HasMore)
	separator := ""
	for _, change := range p.Changes {
		fmt.Fprintf(writer, `%s{"table":"%s","rowId":"%s","op":"%s","updatedAt":%d`,
			separator, change.Table, change.RowID, change.Operation, change.UpdatedAt)
		if change.Payload != nil {
			fmt.Fprintf(writer, `,"payload":%s`, []byte(change.Payload))
		}
		fmt.Fprint(writer, "}")
		separator = ","
	}
	fmt.Fprint(writer, "]}")
	return writer.Flush()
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
