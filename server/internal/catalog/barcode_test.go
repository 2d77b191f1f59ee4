package catalog

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNormalizeBarcodePadsTo8Or13Digits(t *testing.T) {
	expectedByCode := map[string]string{
		"4001234567890": "4001234567890",
		"0737628064502": "0737628064502",
		"737628064502":  "0737628064502",
		"20000059":      "20000059",
		"0000020000059": "20000059",
		"000000001373":  "00001373",
		"0000000000000": "00000000",
	}
	for code, expected := range expectedByCode {
		t.Run(code, func(t *testing.T) {
			actual, _ := normalizeBarcode(code)

			assert.Equal(t, expected, actual)
		})
	}
}
