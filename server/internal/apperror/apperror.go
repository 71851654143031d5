// Package apperror defines the errors that are reported to API clients. Any other error is
// logged and reported as a 500 without its text.
package apperror

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"safarsouq/server/api"
)

// Error is a refusal with a stable code. Detail reaches the client, so it holds no submitted value
// other than an id or an enum.
type Error struct {
	Status     int
	Code       api.ProblemCode
	Detail     string
	Limit      *int
	Fields     FieldErrors
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	parts := []string{fmt.Sprintf("%s: %s", e.Code, e.Detail)}
	for _, fieldError := range e.Fields {
		parts = append(parts, fmt.Sprintf("%s: %s", fieldError.Field, fieldError.Code))
	}
	return strings.Join(parts, "; ")
}

// WithLimit returns a copy of e that names the limit which the call exceeded.
func (e *Error) WithLimit(limit int) *Error {
	limited := *e
	limited.Limit = &limit
	return &limited
}

// New returns an error whose detail is formatted as by fmt.Sprintf.
func New(status int, code api.ProblemCode, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Detail: fmt.Sprintf(format, args...)}
}

// NewUnauthorized returns a 401.
func NewUnauthorized(code api.ProblemCode, format string, args ...any) *Error {
	return New(http.StatusUnauthorized, code, format, args...)
}

// NewForbidden returns a 403.
func NewForbidden(code api.ProblemCode, format string, args ...any) *Error {
	return New(http.StatusForbidden, code, format, args...)
}

// NewNotFound returns a 404.
func NewNotFound(format string, args ...any) *Error {
	return New(http.StatusNotFound, api.ProblemCodeNotFound, format, args...)
}

// NewConflict returns a 409.
func NewConflict(code api.ProblemCode, format string, args ...any) *Error {
	return New(http.StatusConflict, code, format, args...)
}

// HasCode reports whether err is an Error with code.
func HasCode(err error, code api.ProblemCode) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}
