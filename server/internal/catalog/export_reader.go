package catalog

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"regexp"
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

var quotedFieldPattern = regexp.MustCompile(`^"((?:[^"]|"")*)"$`)

// exportReader reads the Open Food Facts export: tab-separated, with a header line and without quoting.
// encoding/csv does not fit, because a quotation mark at the start of a field would swallow the following lines.
type exportReader struct {
	lines *bufio.Reader
	// lineNumber belongs to the line that was read last.
	lineNumber      int64
	columnCount     int
	indexByColumn   map[string]int
	hasQuotedHeader bool
}

// newExportReader reads the header line. The error names every required column that is missing.
func newExportReader(input io.Reader) (*exportReader, error) {
	text := transform.NewReader(input, unicode.BOMOverride(unicode.UTF8.NewDecoder()))
	reader := &exportReader{lines: bufio.NewReaderSize(text, maxLineBytes), indexByColumn: map[string]int{}}
	header, err := reader.readNonBlankLine()
	if errors.Is(err, io.EOF) {
		return nil, errors.New("the input is empty")
	}
	if err != nil {
		return nil, fmt.Errorf("read the header line: %w", err)
	}
	if strings.Contains(header, "\r") {
		return nil, errors.New("the input must be uncompressed text with LF or CRLF line ends, got a CR in the header")
	}
	return reader, reader.findColumns(header)
}

func (r *exportReader) findColumns(header string) error {
	names := strings.Split(header, "\t")
	r.columnCount, r.hasQuotedHeader = len(names), strings.HasPrefix(header, `"`)
	var missingColumns []string
	for _, column := range requiredColumns {
		index := slices.IndexFunc(names, func(name string) bool { return strings.EqualFold(r.unquoteField(name), column) })
		if index < 0 {
			missingColumns = append(missingColumns, column)
		}
		r.indexByColumn[column] = index
	}
	if len(missingColumns) > 0 {
		return fmt.Errorf("missing columns: %s; line %d must be an uncompressed, tab-separated header, got %.40q",
			strings.Join(missingColumns, ", "), r.lineNumber, header)
	}
	return nil
}

// readProduct returns the next line's product or the reason for skipping it, and io.EOF after the last line.
func (r *exportReader) readProduct() (Food, SkipReason, error) {
	line, err := r.readNonBlankLine()
	if errors.Is(err, errLineTooLong) {
		return Food{}, SkipLineTooLong, nil
	}
	if err != nil {
		return Food{}, "", err
	}
	fields := strings.Split(line, "\t")
	if len(fields) != r.columnCount {
		return Food{}, SkipColumnCount, nil
	}
	getField := func(column string) string { return r.unquoteField(fields[r.indexByColumn[column]]) }
	food, skipReason := parseProduct(productFields{
		code:       getField("code"),
		name:       getField("product_name"),
		brands:     getField("brands"),
		energyKcal: getField("energy-kcal_100g"),
		energyKj:   getField("energy-kj_100g"),
		energy:     getField("energy_100g"),
		proteins:   getField("proteins_100g"),
	})
	return food, skipReason, nil
}

// unquoteField trims field and removes the quotation marks that a spreadsheet adds on saving: around a field with
// a comma or a quotation mark, or around all fields. Any other quotation mark is part of the text.
func (r *exportReader) unquoteField(field string) string {
	match := quotedFieldPattern.FindStringSubmatch(strings.TrimSpace(field))
	if match != nil && (r.hasQuotedHeader || strings.ContainsAny(match[1], `,"`)) {
		field = strings.ReplaceAll(match[1], `""`, `"`)
	}
	return strings.TrimSpace(field)
}

func (r *exportReader) readNonBlankLine() (string, error) {
	for {
		line, err := r.readLine()
		if err != nil || strings.TrimSpace(line) != "" {
			return line, err
		}
	}
}

// readLine discards a line that exceeds maxLineBytes and returns errLineTooLong.
func (r *exportReader) readLine() (string, error) {
	line, err := r.lines.ReadSlice('\n')
	isTooLong := errors.Is(err, bufio.ErrBufferFull)
	for errors.Is(err, bufio.ErrBufferFull) {
		_, err = r.lines.ReadSlice('\n')
	}
	if err != nil && !errors.Is(err, io.EOF) {
		return "", err
	}
	if len(line) == 0 {
		return "", io.EOF
	}
	r.lineNumber++
	if isTooLong {
		return "", errLineTooLong
	}
	return strings.TrimRight(string(line), "\r\n"), nil
}
