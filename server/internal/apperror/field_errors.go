package apperror

import (
	"net/http"
	"strings"

	"safarsouq/server/api"
)

// FieldErrors collects the invalid fields of one input. The zero value is ready to use.
type FieldErrors []api.FieldError

// Add records that field, a dotted path such as "segments.0.from", is invalid.
func (f *FieldErrors) Add(field string, code api.FieldErrorCode) {
	*f = append(*f, api.FieldError{Field: field, Code: code})
}

// AddLimit records that field is outside the bound limit.
func (f *FieldErrors) AddLimit(field string, code api.FieldErrorCode, limit int) {
	*f = append(*f, api.FieldError{Field: field, Code: code, Limit: &limit})
}

// RequireText returns text without surrounding white space, and records field as required if that is empty.
func (f *FieldErrors) RequireText(field, text string) string {
	text = strings.TrimSpace(text)
	if text == "" {
		f.Add(field, api.FieldErrorCodeRequired)
	}
	return text
}

// Err returns a 400 that lists the recorded fields, or nil if there are none.
func (f *FieldErrors) Err() error {
	if len(*f) == 0 {
		return nil
	}
	return &Error{Status: http.StatusBadRequest, Code: api.ProblemCodeInvalidInput, Detail: "invalid input", Fields: *f}
}

// NewInvalidField returns a 400 for one field.
func NewInvalidField(field string, code api.FieldErrorCode) error {
	fieldErrors := FieldErrors{{Field: field, Code: code}}
	return fieldErrors.Err()
}
