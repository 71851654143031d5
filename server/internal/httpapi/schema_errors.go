package httpapi

import (
	"errors"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
)

const maxFieldErrors = 100

// collectFieldErrors translates the validator's error for a JSON body.
func collectFieldErrors(err error) apperror.FieldErrors {
	schemaErrors := flattenSchemaErrors(err)
	var fieldErrors apperror.FieldErrors
	for _, schemaError := range schemaErrors[:min(len(schemaErrors), maxFieldErrors)] {
		if field := strings.Join(schemaError.JSONPointer(), "."); field != "" {
			fieldErrors = append(fieldErrors, toFieldError(field, schemaError))
		}
	}
	return fieldErrors
}

func flattenSchemaErrors(err error) []*openapi3.SchemaError {
	switch node := err.(type) { //nolint:errorlint // errors.As would stop at the first leaf of the tree.
	case nil:
		return nil
	case openapi3.MultiError:
		var leaves []*openapi3.SchemaError
		for _, child := range node {
			leaves = append(leaves, flattenSchemaErrors(child)...)
		}
		return leaves
	case *openapi3.SchemaError:
		if node.SchemaField == "allOf" {
			return flattenSchemaErrors(node.Origin)
		}
		return []*openapi3.SchemaError{node}
	default:
		return flattenSchemaErrors(errors.Unwrap(err))
	}
}

func toFieldError(field string, schemaError *openapi3.SchemaError) api.FieldError {
	schema := schemaError.Schema
	switch schemaError.SchemaField {
	case "required":
		return api.FieldError{Field: field, Code: api.FieldErrorCodeRequired}
	case "maxLength":
		return newLimitError(field, api.FieldErrorCodeTooLong, *schema.MaxLength)
	case "maxItems":
		return newLimitError(field, api.FieldErrorCodeTooMany, *schema.MaxItems)
	case "minimum":
		return newLimitError(field, api.FieldErrorCodeTooSmall, *schema.Min)
	case "maximum":
		return newLimitError(field, api.FieldErrorCodeTooLarge, *schema.Max)
	default:
		return api.FieldError{Field: field, Code: api.FieldErrorCodeInvalid}
	}
}

func newLimitError[Limit uint64 | float64](field string, code api.FieldErrorCode, limit Limit) api.FieldError {
	return api.FieldError{Field: field, Code: code, Limit: new(int(limit))}
}
