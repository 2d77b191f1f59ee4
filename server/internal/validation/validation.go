// Package validation checks structs against their `validate` tags and describes failures with JSON field names.
package validation

import (
	"errors"
	"reflect"
	"strings"

	"github.com/go-playground/validator/v10"

	"rundum/server/internal/problem"
)

// tagAliases names the rules that several fields share.
var tagAliases = map[string]string{
	"id":             "uuid,lowercase",
	"date":           "datetime=2006-01-02",
	"instant":        "min=0,max=8640000000000000", // The upper limit of a JavaScript Date.
	"text":           "excludesrune=\x00",          // PostgreSQL cannot store NUL.
	"title":          "min=1,max=120,text",
	"cents":          "min=1,max=1000000000",
	"goal_value":     "min=-1000000000,max=1000000000",
	"kcal_per_100":   "min=0,max=900",
	"grams_per_100":  "min=0,max=100",
	"barcode_length": "len=8|len=13",
}

var structValidator = newValidator()

func newValidator() *validator.Validate {
	result := validator.New(validator.WithRequiredStructEnabled())
	result.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	for alias, tags := range tagAliases {
		result.RegisterAlias(alias, tags)
	}
	return result
}

// CheckStruct returns an InvalidRequest problem that describes the first invalid field of value.
func CheckStruct(value any) error {
	err := structValidator.Struct(value)
	if fieldErrors, ok := errors.AsType[validator.ValidationErrors](err); ok {
		_, fieldPath, _ := strings.Cut(fieldErrors[0].Namespace(), ".")
		return problem.Errorf(problem.InvalidRequest, "%s %s", fieldPath, describeViolation(fieldErrors[0]))
	}
	return err
}
