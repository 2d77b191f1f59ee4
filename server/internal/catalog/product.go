package catalog

import (
	"errors"
	"html"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

// maxTextLength equals the limit of a user's own food, so that every catalog product can be saved and synced.
const maxTextLength = 120

// SkipReason says why a line of the export is not in the catalog.
type SkipReason string

// The reasons for skipping a line.
const (
	SkipLineTooLong      SkipReason = "line longer than 1 MiB"
	SkipColumnCount      SkipReason = "column count differs from the header"
	SkipInvalidBarcode   SkipReason = "code is not 8, 12 or 13 digits"
	SkipMissingName      SkipReason = "product_name is empty"
	SkipInvalidText      SkipReason = "product_name or brands is not valid UTF-8"
	SkipInvalidEnergy    SkipReason = "energy is not a number"
	SkipAmbiguousEnergy  SkipReason = "energy such as 1.717 may have a thousands separator; write 1717 or 1.7"
	SkipInvalidProtein   SkipReason = "proteins_100g is not a number"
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
	barcode, ok := normalizeBarcode(fields.code)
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

	kcalPer100, err := parseEnergy(fields)
	if errors.Is(err, errAmbiguousNumber) {
		return Food{}, SkipAmbiguousEnergy
	}
	if err != nil {
		return Food{}, SkipInvalidEnergy
	}
	proteinPer100, err := parseNutrient(fields.proteins, 1, maxProteinPer100)
	if err != nil {
		return Food{}, SkipInvalidProtein
	}

	food := Food{Barcode: barcode, Name: name, KcalPer100: kcalPer100, ProteinPer100: proteinPer100}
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
