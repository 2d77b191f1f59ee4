package catalog

import (
	"fmt"
	"regexp"
	"strings"
)

var barcodePattern = regexp.MustCompile(`^(\d{8}|\d{12,13})$`)

// normalizeBarcode matches the app's function of the same name. It takes 8, 12 or 13 digits, strips leading zeros,
// and pads to 8 digits or, if longer, to 13. It does not test the check digit.
func normalizeBarcode(code string) (barcode string, ok bool) {
	if !barcodePattern.MatchString(code) {
		return "", false
	}
	digits := strings.TrimLeft(code, "0")
	if len(digits) <= 8 {
		return fmt.Sprintf("%08s", digits), true
	}
	return fmt.Sprintf("%013s", digits), true
}
