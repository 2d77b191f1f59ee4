package catalog

import (
	"errors"
	"math"
	"regexp"
	"strconv"
	"strings"
)

// The limits equal those of a user's own food, so that every catalog product can be saved and synced.
const (
	maxKcalPer100    = 900
	maxProteinPer100 = 100
)

const kilojoulesPerKcal = 4.184

// ambiguousEnergyPattern matches values such as 1.717, which is plausible both for a diet drink and, as 1717, for oats.
var ambiguousEnergyPattern = regexp.MustCompile(`^[1-9][.,]\d{3}$`)

var groupingSpacePattern = regexp.MustCompile(`\p{Zs}(\d{3})`)

var errAmbiguousNumber = errors.New("the separator can be a decimal mark or a thousands separator")

// parseEnergy returns the kcal of the first energy column that has a usable value, or nil if none has.
// It reports an unreadable column only if no other column can replace it.
func parseEnergy(fields productFields) (*float64, error) {
	columns := []struct {
		text         string
		unitsPerKcal float64
	}{{fields.energyKcal, 1}, {fields.energyKj, kilojoulesPerKcal}, {fields.energy, kilojoulesPerKcal}}

	var columnErrors error
	for _, column := range columns {
		if ambiguousEnergyPattern.MatchString(column.text) {
			columnErrors = errors.Join(columnErrors, errAmbiguousNumber)
			continue
		}
		kcal, err := parseNutrient(column.text, column.unitsPerKcal, maxKcalPer100)
		if kcal != nil {
			return kcal, nil
		}
		columnErrors = errors.Join(columnErrors, err)
	}
	return nil, columnErrors
}

// parseNutrient returns text divided by divisor and rounded to 1 decimal.
// The result is nil, which means unknown, if text is empty or the value is not in 0 to maximum.
func parseNutrient(text string, divisor, maximum float64) (nutrient *float64, err error) {
	if text == "" {
		return nil, nil
	}
	value, err := parseDecimal(text)
	if err != nil {
		return nil, err
	}
	if rounded := math.Round(value/divisor*10) / 10; value >= 0 && rounded <= maximum {
		nutrient = &rounded
	}
	return nutrient, nil
}

// parseDecimal also reads numbers as spreadsheets save them: the last point or comma is the decimal mark.
func parseDecimal(text string) (float64, error) {
	text = groupingSpacePattern.ReplaceAllString(text, "$1")
	if strings.LastIndex(text, ",") > strings.LastIndex(text, ".") {
		text = strings.ReplaceAll(text, ".", "")
		return strconv.ParseFloat(strings.ReplaceAll(text, ",", "."), 64)
	}
	return strconv.ParseFloat(strings.ReplaceAll(text, ",", ""), 64)
}
