package catalog

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const maxLineBytes = 1 << 20

var errLineTooLong = errors.New(string(SkipLineTooLong))

var requiredColumns = []string{
	"code", "product_name", "brands", "energy-kcal_100g", "energy-kj_100g", "energy_100g", "proteins_100g",
}

// exportReader reads the Open Food Facts export: tab-separated, with a header line and without quoting.
// encoding/csv does not fit, because a quotation mark at the start of a field would swallow the following lines.
type exportReader struct {
	lines         *bufio.Reader
	columnCount   int
	indexByColumn map[string]int
}

// newExportReader reads the header line. The error names every required column that is missing.
func newExportReader(input io.Reader) (*exportReader, error) {
	text := transform.NewReader(input, unicode.BOMOverride(unicode.UTF8.NewDecoder()))
	reader := &exportReader{lines: bufio.NewReaderSize(text, maxLineBytes), indexByColumn: map[string]int{}}
	header, err := reader.readFields()
	if errors.Is(err, io.EOF) {
		return nil, errors.New("the input is empty")
	}
	if err != nil {
		return nil, fmt.Errorf("read the header line: %w", err)
	}

	reader.columnCount = len(header)
	var missingColumns []string
	for _, column := range requiredColumns {
		reader.indexByColumn[column] = slices.Index(header, column)
		if reader.indexByColumn[column] < 0 {
			missingColumns = append(missingColumns, column)
		}
	}
	if len(missingColumns) > 0 {
		return nil, fmt.Errorf("missing columns in line 1: %s (expected the uncompressed, tab-separated export)",
			strings.Join(missingColumns, ", "))
	}
	return reader, nil
}

// readProduct returns the next line's product or the reason for skipping it, and io.EOF after the last line.
func (r *exportReader) readProduct() (Food, SkipReason, error) {
	fields, err := r.readFields()
	if errors.Is(err, errLineTooLong) {
		return Food{}, SkipLineTooLong, nil
	}
	if err != nil {
		return Food{}, "", err
	}
	if len(fields) != r.columnCount {
		return Food{}, SkipColumnCount, nil
	}
	food, skipReason := parseProduct(productFields{
		code:       fields[r.indexByColumn["code"]],
		name:       fields[r.indexByColumn["product_name"]],
		brands:     fields[r.indexByColumn["brands"]],
		energyKcal: fields[r.indexByColumn["energy-kcal_100g"]],
		energyKj:   fields[r.indexByColumn["energy-kj_100g"]],
		energy:     fields[r.indexByColumn["energy_100g"]],
		proteins:   fields[r.indexByColumn["proteins_100g"]],
	})
	return food, skipReason, nil
}

// readFields splits the next line. It discards a line that exceeds maxLineBytes and returns errLineTooLong.
func (r *exportReader) readFields() ([]string, error) {
	line, err := r.lines.ReadSlice('\n')
	isTooLong := errors.Is(err, bufio.ErrBufferFull)
	for errors.Is(err, bufio.ErrBufferFull) {
		_, err = r.lines.ReadSlice('\n')
	}
	switch {
	case err != nil && !errors.Is(err, io.EOF):
		return nil, err
	case isTooLong:
		return nil, errLineTooLong
	case len(line) == 0:
		return nil, io.EOF
	default:
		return strings.Split(strings.TrimRight(string(line), "\r\n"), "\t"), nil
	}
}
