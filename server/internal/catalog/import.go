package catalog

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/jackc/pgx/v5"
)

const progressIntervalRows = 100_000

// ErrNoProducts reports an export in which no line could be imported.
var ErrNoProducts = errors.New("the input has no usable product")

// ImportReport counts the lines of an export, without its header and blank lines.
type ImportReport struct {
	RowCount      int64
	ImportedCount int64
	// UnknownKcalCount and UnknownProteinCount count imported products without a usable value.
	UnknownKcalCount    int64
	UnknownProteinCount int64
	SkippedCounts       map[SkipReason]int64
	// FirstSkippedLines holds a line number for each reason except SkipDuplicateBarcode.
	FirstSkippedLines map[SkipReason]int64
}

func (r *ImportReport) countSkippedLine(reason SkipReason, lineNumber int64) {
	if r.SkippedCounts[reason] == 0 {
		r.FirstSkippedLines[reason] = lineNumber
	}
	r.SkippedCounts[reason]++
}

// mergeStagedFoodsSQL keeps the last line of each barcode, and rewrites only the products that changed.
const mergeStagedFoodsSQL = `
	WITH latest AS (
		SELECT DISTINCT ON (barcode) barcode, name, brand, kcal_per_100, protein_per_100
		FROM staged_foods ORDER BY barcode, line_number DESC
	), merged AS (
		INSERT INTO catalog_foods (barcode, name, brand, kcal_per_100, protein_per_100) SELECT * FROM latest
		ON CONFLICT (barcode) DO UPDATE SET name = excluded.name, brand = excluded.brand,
			kcal_per_100 = excluded.kcal_per_100, protein_per_100 = excluded.protein_per_100
		WHERE catalog_foods IS DISTINCT FROM excluded
	)
	SELECT count(*), count(*) - count(kcal_per_100), count(*) - count(protein_per_100) FROM latest`

// ImportFoods streams an Open Food Facts export into the catalog. It adds and updates products and removes none.
// It runs in one transaction, so lookups see the previous catalog until it succeeds.
// reportProgress receives the number of lines read so far.
func (s *Store) ImportFoods(
	ctx context.Context, input io.Reader, reportProgress func(rowCount int64),
) (ImportReport, error) {
	reader, err := newExportReader(input)
	if err != nil {
		return ImportReport{}, err
	}
	report := ImportReport{SkippedCounts: map[SkipReason]int64{}, FirstSkippedLines: map[SkipReason]int64{}}
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		stagedCount, err := stageFoods(ctx, tx, newCopySource(reader, &report, reportProgress))
		if err != nil {
			return fmt.Errorf("copy products, after line %d: %w", reader.lineNumber, err)
		}
		if stagedCount == 0 {
			return ErrNoProducts
		}
		err = tx.QueryRow(ctx, mergeStagedFoodsSQL).
			Scan(&report.ImportedCount, &report.UnknownKcalCount, &report.UnknownProteinCount)
		if err != nil {
			return fmt.Errorf("merge %d products into the catalog: %w", stagedCount, err)
		}
		if duplicateCount := stagedCount - report.ImportedCount; duplicateCount > 0 {
			report.SkippedCounts[SkipDuplicateBarcode] = duplicateCount
		}
		_, err = tx.Exec(ctx, `ANALYZE catalog_foods`)
		return err
	})
	return report, err
}

func stageFoods(ctx context.Context, tx pgx.Tx, source pgx.CopyFromSource) (stagedCount int64, err error) {
	_, err = tx.Exec(ctx, `CREATE TEMPORARY TABLE staged_foods (line_number bigint, LIKE catalog_foods) ON COMMIT DROP`)
	if err != nil {
		return 0, err
	}
	return tx.CopyFrom(ctx, pgx.Identifier{"staged_foods"},
		[]string{"line_number", "barcode", "name", "brand", "kcal_per_100", "protein_per_100"}, source)
}

// newCopySource yields the usable products of reader, and counts read and skipped lines in report.
func newCopySource(reader *exportReader, report *ImportReport, reportProgress func(int64)) pgx.CopyFromSource {
	return pgx.CopyFromFunc(func() ([]any, error) {
		for {
			food, skipReason, err := reader.readProduct()
			if errors.Is(err, io.EOF) {
				return nil, nil // A nil row ends the COPY.
			}
			if err != nil {
				return nil, err
			}
			report.RowCount++
			if report.RowCount%progressIntervalRows == 0 {
				reportProgress(report.RowCount)
			}
			if skipReason == "" {
				return []any{
					reader.lineNumber, food.Barcode, food.Name, food.Brand, food.KcalPer100, food.ProteinPer100,
				}, nil
			}
			report.countSkippedLine(skipReason, reader.lineNumber)
		}
	})
}
