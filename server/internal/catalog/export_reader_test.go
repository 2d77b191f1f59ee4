package catalog

import (
	"errors"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

const (
	headerLine = "code\tproduct_name\tbrands\tenergy-kcal_100g\tenergy-kj_100g\tenergy_100g\tproteins_100g"
	muesliLine = "2000000000022\tMüsli\tMühle, Group\t\t1717\t\t9.5"
)

// readFoods returns the products of an export in which no line may be skipped.
func readFoods(t *testing.T, export string) []Food {
	t.Helper()
	reader, err := newExportReader(strings.NewReader(export))
	require.NoError(t, err)
	var foods []Food
	for {
		food, skipReason, err := reader.readProduct()
		if errors.Is(err, io.EOF) {
			return foods
		}
		require.NoError(t, err)
		require.Empty(t, skipReason)
		foods = append(foods, food)
	}
}

func quoteAllFields(line string) string {
	return `"` + strings.ReplaceAll(line, "\t", "\"\t\"") + `"`
}

func TestResavedExportGivesTheSameProduct(t *testing.T) {
	expected := []Food{
		{Barcode: "2000000000022", Name: "Müsli", Brand: new("Mühle"), KcalPer100: new(410.4), ProteinPer100: new(9.5)},
	}
	export := headerLine + "\n" + muesliLine + "\n"
	utf16Export, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(export)
	require.NoError(t, err)
	exportByName := map[string]string{
		"original":              export,
		"no final line break":   strings.TrimSuffix(export, "\n"),
		"CRLF":                  strings.ReplaceAll(export, "\n", "\r\n"),
		"byte order mark":       "\ufeff" + export,
		"UTF-16":                utf16Export,
		"blank lines":           "\n" + strings.ReplaceAll(export, "\n", "\n \n\t\t\n"),
		"padded fields":         strings.ReplaceAll(export, "\t", " \t "),
		"additional column":     "url\t" + headerLine + "\nx\t" + muesliLine,
		"upper-case header":     strings.ToUpper(headerLine) + "\n" + muesliLine,
		"decimal comma":         strings.Replace(export, "9.5", "9,5", 1),
		"quoted list of brands": strings.Replace(export, "Mühle, Group", `"Mühle, Group"`, 1),
		"all fields quoted":     quoteAllFields(headerLine) + "\n" + quoteAllFields(muesliLine),
	}
	for name, export := range exportByName {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, readFoods(t, export))
		})
	}
}

func TestQuotationMarksAreTextUnlessASpreadsheetAddedThem(t *testing.T) {
	expectedNameByField := map[string]string{
		`"Unclosed`:       `"Unclosed`,
		`12" pizza`:       `12" pizza`,
		`"Bio"`:           `"Bio"`,
		`"Bio", "vegan"`:  `"Bio", "vegan"`,
		`"Brot, ""Bio"""`: `Brot, "Bio"`,
	}
	for field, expectedName := range expectedNameByField {
		t.Run(field, func(t *testing.T) {
			foods := readFoods(t, headerLine+"\n"+strings.Replace(muesliLine, "Müsli", field, 1)+"\n"+muesliLine)

			require.Len(t, foods, 2)
			assert.Equal(t, expectedName, foods[0].Name)
		})
	}
}

func TestUnusableHeaderNamesTheCause(t *testing.T) {
	exportByExpectedError := map[string]string{
		"the input is empty":                      "",
		"missing columns: proteins_100g;":         strings.Replace(headerLine, "proteins_100g", "fat_100g", 1),
		`tab-separated header, got "code;product`: strings.ReplaceAll(headerLine, "\t", ";"),
		"uncompressed":                            "\x1f\x8b\x08\x00\r\x00",
		"LF or CRLF line ends, got a CR":          headerLine + "\r" + muesliLine,
	}
	for expectedError, export := range exportByExpectedError {
		t.Run(expectedError, func(t *testing.T) {
			_, err := newExportReader(strings.NewReader(export))

			assert.ErrorContains(t, err, expectedError)
		})
	}
}
