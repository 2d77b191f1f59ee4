package catalog

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const validCode = "4001234567890"

func TestEnergyComesFromTheFirstUsableColumn(t *testing.T) {
	cases := []struct {
		name     string
		fields   productFields
		expected *float64
	}{
		{"kcal before kJ", productFields{energyKcal: "45", energyKj: "1717"}, new(45.0)},
		{"only kJ", productFields{energyKj: "1717"}, new(410.4)},
		{"only energy_100g", productFields{energy: "1717"}, new(410.4)},
		{"no energy", productFields{}, nil},
		{"0 kcal", productFields{energyKcal: "0", energyKj: "1717"}, new(0.0)},
		{"900 kcal", productFields{energyKcal: "900"}, new(900.0)},
		{"2400 kcal", productFields{energyKcal: "2400"}, nil},
		{"2400 kcal with usable kJ", productFields{energyKcal: "2400", energyKj: "2400"}, new(573.6)},
		{"2400 kcal with kJ over the limit", productFields{energyKcal: "2400", energyKj: "10042"}, nil},
		{"unreadable kcal with kJ", productFields{energyKcal: "n/a", energyKj: "1717"}, new(410.4)},
		{"ambiguous kcal with kJ", productFields{energyKcal: "1.195", energyKj: "5"}, new(1.2)},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			actual, err := parseEnergy(testCase.fields)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestNutrientIsRoundedToOneDecimal(t *testing.T) {
	for text, expected := range map[string]float64{"8.05": 8.1, "8.04": 8, "1.15": 1.2, "1e-05": 0, "100.04": 100} {
		t.Run(text, func(t *testing.T) {
			actual, err := parseNutrient(text, 1, maxProteinPer100)

			require.NoError(t, err)
			assert.Equal(t, &expected, actual)
		})
	}
}

func TestMissingOrImpossibleProteinIsUnknown(t *testing.T) {
	for _, text := range []string{"", "100.1", "-1", "NaN", "Inf"} {
		t.Run(text, func(t *testing.T) {
			actual, _ := parseProduct(productFields{code: validCode, name: "Oats", proteins: text})

			assert.Equal(t, Food{Barcode: validCode, Name: "Oats"}, actual)
		})
	}
}

func TestParseDecimalReadsSpreadsheetFormats(t *testing.T) {
	for _, text := range []string{"1611.9", "1611,9", "1,611.9", "1.611,9", "1 611,9", "1\u202f611,9", "1,6119E+03"} {
		t.Run(text, func(t *testing.T) {
			actual, err := parseDecimal(text)

			require.NoError(t, err)
			assert.InDelta(t, 1611.9, actual, 0)
		})
	}
}

func TestCleanTextReturnsPlainTextOfAtMost120CodePoints(t *testing.T) {
	expectedByText := map[string]string{
		"Ben &amp; Jerry&#39;s":  "Ben & Jerry's",
		"Light&regular":          "Light&regular",
		" Oat\u00a0 \x00drink ":  "Oat drink",
		strings.Repeat("ä", 121): strings.Repeat("ä", 120),
	}
	for text, expected := range expectedByText {
		assert.Equal(t, expected, cleanText(text))
	}
}

func TestBrandIsTheFirstOfTheList(t *testing.T) {
	actual, _ := parseProduct(productFields{code: validCode, name: "Oats", brands: ", Example Mills, Example Group"})

	assert.Equal(t, new("Example Mills"), actual.Brand)
}

func TestUnusableProductIsSkippedWithItsReason(t *testing.T) {
	fieldsByReason := map[SkipReason]productFields{
		SkipInvalidBarcode:  {code: "4.00123E+12", name: "Oats"},
		SkipMissingName:     {code: validCode, name: "&nbsp;"},
		SkipInvalidText:     {code: validCode, name: "M\ufffdsli"},
		SkipInvalidEnergy:   {code: validCode, name: "Oats", energyKcal: "#VALUE!"},
		SkipAmbiguousEnergy: {code: validCode, name: "Oats", energyKj: "1.717"},
		SkipInvalidProtein:  {code: validCode, name: "Oats", proteins: "9 5"},
	}
	for expected, fields := range fieldsByReason {
		t.Run(string(expected), func(t *testing.T) {
			_, actual := parseProduct(fields)

			assert.Equal(t, expected, actual)
		})
	}
}
