package validation

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"reflect"
	"strings"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"

	"rundum/server/internal/problem"
)

var comparisonByTag = map[string]string{"min": "at least", "max": "at most", "len": "exactly", "gt": "greater than"}

var formatByTag = map[string]string{
	"email":          "an email address",
	"uuid":           "a UUID",
	"lowercase":      "lower-case",
	"uppercase":      "upper-case",
	"alpha":          "letters only",
	"number":         "digits only",
	"barcode_length": "8 or 13 digits",
}

var layoutReplacer = strings.NewReplacer("2006", "YYYY", "01", "MM", "02", "DD", "15", "HH", "04", "mm")

// ConvertJSONError turns a decoding error of encoding/json into an InvalidRequest problem without Go type names.
func ConvertJSONError(err error) error {
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return problem.Errorf(problem.InvalidRequest, "%s must be %s, got %.40s",
			cmp.Or(typeError.Field, "the value"), describeJSONType(typeError.Type), typeError.Value)
	}
	return problem.Errorf(problem.InvalidRequest, "invalid JSON: %.100s", strings.TrimPrefix(err.Error(), "json: "))
}

func describeJSONType(goType reflect.Type) string {
	switch goType.Kind() {
	case reflect.String:
		return "a string"
	case reflect.Bool:
		return "a boolean"
	case reflect.Int, reflect.Int64:
		return "an integer"
	case reflect.Float64:
		return "a number"
	case reflect.Slice:
		return "an array"
	default:
		return "an object"
	}
}

func describeViolation(fieldError validator.FieldError) string {
	tag, parameter, value := fieldError.ActualTag(), fieldError.Param(), fieldError.Value()
	if comparison, ok := comparisonByTag[tag]; ok {
		return describeLimit(comparison+" "+parameter, reflect.ValueOf(value))
	}
	if format := cmp.Or(formatByTag[tag], formatByTag[fieldError.Tag()]); format != "" {
		return fmt.Sprintf("must be %s, got %.40q", format, value)
	}
	switch tag {
	case "required", "required_if":
		return "is required"
	case "oneof":
		return fmt.Sprintf("must be one of %s, got %.40q", strings.ReplaceAll(parameter, " ", ", "), value)
	case "datetime":
		return fmt.Sprintf("must be a valid %s, got %.40q", layoutReplacer.Replace(parameter), value)
	case "nefield":
		return fmt.Sprintf("must differ from %s, got %v", strings.ToLower(parameter[:1])+parameter[1:], value)
	case "unique":
		return fmt.Sprintf("must not repeat a value, got %v", value)
	case "excludesrune":
		return fmt.Sprintf("must not contain %q", parameter)
	default:
		return "violates the rule " + tag
	}
}

func describeLimit(limit string, value reflect.Value) string {
	switch value.Kind() {
	case reflect.String:
		return fmt.Sprintf("must have a length of %s, got %d", limit, utf8.RuneCountInString(value.String()))
	case reflect.Slice:
		return fmt.Sprintf("must have a length of %s, got %d", limit, value.Len())
	default:
		return fmt.Sprintf("must be %s, got %v", limit, value)
	}
}
