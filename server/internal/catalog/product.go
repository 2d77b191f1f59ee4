package catalog

import (
	"cmp"
	"html"
	"math"
	"regexp"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"
)

// The limits equal those of a user's own food, so that every catalog product can be saved and synced.
const (
	maxTextLength     = 120
	maxKcalPer100     = 900
	maxProteinPer100  = 100
	kilojoulesPerKcal = 4.184
)

// SkipReason says why a line of the export is not in the catalog.
type SkipReason string

// The reasons for skipping a line.
const (
	SkipLineTooLong      SkipReason = "line longer than 1 MiB"
	SkipColumnCount      SkipReason = "column count differs from the header"
	SkipInvalidBarcode   SkipReason = "code is not 8, 12 or 13 digits"
	SkipMissingName      SkipReason = "product_name is empty"
	SkipInvalidText      SkipReason = "product_name or brands is not valid UTF-8"
	SkipDuplicateBarcode SkipReason = "code is repeated on a later line"
)

// entityPattern requires the semicolon, because html.UnescapeString alone turns "Light&regular" into "Light®ular".
var entityPattern = regexp.MustCompile(`&#?\w+;`)

// productFields holds the columns of one line that the import reads.
type productFields struct {
	code, name, brands, energyKcal, energyKj, energy, proteins string
}

// parseProduct returns the catalog entry for fields, or the reason why there is none.
func parseProduct(fields productFields) (Food, SkipReason) {
	barcode, ok := normalizeBarcode(strings.TrimSpace(fields.code))
	if !ok {
		return Food{}, SkipInvalidBarcode
	}
	firstBrand, _, _ := strings.Cut(strings.TrimLeft(fields.brands, ", "), ",")
	name, brand := cleanText(fields.name), cleanText(firstBrand)
	if name == "" {
		return Food{}, SkipMissingName
	}
	if strings.ContainsRune(name+brand, utf8.RuneError) {
		return Food{}, SkipInvalidText
	}

	food := Food{
		Barcode: barcode,
		Name:    name,
		KcalPer100: cmp.Or(
			parseNutrient(fields.energyKcal, 1, maxKcalPer100),
			parseNutrient(fields.energyKj, kilojoulesPerKcal, maxKcalPer100),
			parseNutrient(fields.energy, kilojoulesPerKcal, maxKcalPer100),
		),
		ProteinPer100: parseNutrient(fields.proteins, 1, maxProteinPer100),
	}
	if brand != "" {
		food.Brand = &brand
	}
	return food, ""
}

// cleanText decodes HTML entities, collapses white space and control characters, and cuts to maxTextLength.
func cleanText(text string) string {
	text = entityPattern.ReplaceAllStringFunc(text, html.UnescapeString)
	words := strings.FieldsFunc(text, func(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) })
	codePoints := []rune(strings.Join(words, " "))
	return strings.TrimSpace(string(codePoints[:min(len(codePoints), maxTextLength)]))
}

// parseNutrient returns text divided by divisor and rounded to 1 decimal, or nil unless that is in 0 to maximum.
func parseNutrient(text string, divisor, maximum float64) *float64 {
	value, err := strconv.ParseFloat(strings.TrimSpace(text), 64)
	value = math.Round(value/divisor*10) / 10
	if err != nil || math.IsNaN(value) || math.Signbit(value) || value > maximum {
		return nil
	}
	return &value
}
