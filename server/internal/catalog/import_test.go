package catalog_test

import (
	"errors"
	"io"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rundum/server/dev/postgrestest"
	"rundum/server/internal/catalog"
)

const (
	barcode      = "4001234567890"
	otherBarcode = "0737628064502"
)

func newStore(t *testing.T) *catalog.Store {
	t.Helper()
	return &catalog.Store{Pool: postgrestest.NewPool(t)}
}

// formatLine returns the line of a product with 45 kcal and unknown protein.
func formatLine(code, name string) string {
	return code + "\t" + name + "\tExample\t45\t\t\t\n"
}

func newExport(lines ...string) io.Reader {
	header := "code\tproduct_name\tbrands\tenergy-kcal_100g\tenergy-kj_100g\tenergy_100g\tproteins_100g\n"
	return strings.NewReader(header + strings.Join(lines, ""))
}

func importLines(t *testing.T, store *catalog.Store, lines ...string) catalog.ImportReport {
	t.Helper()
	report, err := store.ImportFoods(t.Context(), newExport(lines...), func(int64) {})
	require.NoError(t, err)
	return report
}

func findName(t *testing.T, store *catalog.Store, code string) string {
	t.Helper()
	food, err := store.FindFood(t.Context(), code)
	assert.NoError(t, err)
	return food.Name
}

func TestImportCountsSkippedLinesByReasonAndContinues(t *testing.T) {
	expected := catalog.ImportReport{
		RowCount: 8, ImportedCount: 1, UnknownProteinCount: 1,
		SkippedCounts: map[catalog.SkipReason]int64{
			catalog.SkipInvalidBarcode: 2, catalog.SkipMissingName: 1, catalog.SkipInvalidText: 1,
			catalog.SkipLineTooLong: 1, catalog.SkipColumnCount: 1, catalog.SkipDuplicateBarcode: 1,
		},
		FirstSkippedLines: map[catalog.SkipReason]int64{
			catalog.SkipInvalidBarcode: 2, catalog.SkipMissingName: 5, catalog.SkipInvalidText: 6,
			catalog.SkipLineTooLong: 7, catalog.SkipColumnCount: 8,
		},
	}

	actual := importLines(t, newStore(t),
		formatLine("123", "Short code"),
		formatLine("", "No code"),
		"\n",
		formatLine(otherBarcode, ""),
		formatLine(otherBarcode, "M\xfcsli"),
		formatLine(otherBarcode, strings.Repeat("x", 3<<20)),
		formatLine(otherBarcode, "Surplus\ttab"),
		formatLine(barcode, "Oat\x00drink"),
		formatLine(barcode, "Oat drink"))

	assert.Equal(t, expected, actual)
}

func TestImportKeepsTheLastLineOfABarcode(t *testing.T) {
	store := newStore(t)

	importLines(t, store, formatLine("0737628064502", "First"), formatLine("737628064502", "Last"))

	assert.Equal(t, "Last", findName(t, store, "0737628064502"))
}

func TestRepeatedImportUpdatesProducts(t *testing.T) {
	store := newStore(t)
	importLines(t, store, formatLine(barcode, "Old name"))

	importLines(t, store, formatLine(barcode, "New name"))

	assert.Equal(t, "New name", findName(t, store, barcode))
}

func TestRepeatedImportKeepsProductsThatItLacks(t *testing.T) {
	store := newStore(t)
	importLines(t, store, formatLine(barcode, "Oat drink"))

	importLines(t, store, formatLine(otherBarcode, "Noodles"))

	assert.Equal(t, "Oat drink", findName(t, store, barcode))
}

func TestFailedImportLeavesTheCatalogUnchanged(t *testing.T) {
	store := newStore(t)
	importLines(t, store, formatLine(barcode, "Old name"))
	input := io.MultiReader(newExport(formatLine(barcode, "New name")), iotest.ErrReader(errors.New("disk failure")))

	_, err := store.ImportFoods(t.Context(), input, func(int64) {})

	require.ErrorContains(t, err, "disk failure")
	assert.Equal(t, "Old name", findName(t, store, barcode))
}

func TestImportWithoutUsableProductFails(t *testing.T) {
	_, err := newStore(t).ImportFoods(t.Context(), newExport(formatLine("123", "Short code")), func(int64) {})

	assert.ErrorIs(t, err, catalog.ErrNoProducts)
}

func TestLookupDuringAnImportReturnsThePreviousProduct(t *testing.T) {
	store := newStore(t)
	importLines(t, store, formatLine(barcode, "Old name"))
	input := newExport(formatLine(barcode, "New name"), strings.Repeat(formatLine("", "No code"), 100_000))
	actualNameByRowCount := map[int64]string{}

	_, err := store.ImportFoods(t.Context(), input, func(rowCount int64) {
		actualNameByRowCount[rowCount] = findName(t, store, barcode)
	})

	require.NoError(t, err)
	assert.Equal(t, map[int64]string{100_000: "Old name"}, actualNameByRowCount)
}
