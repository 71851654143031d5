package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/internal/apperror"
)

func TestExtractDigits_NormalizesTypedCodes(t *testing.T) {
	t.Parallel()
	for _, input := range []string{"123456", "١٢٣٤٥٦", "۱۲۳۴۵۶", "123 456", "\u200f123-456\n"} {
		assert.Equal(t, "123456", extractDigits(input), "input %q", input)
	}
}

func FuzzExtractDigits_ReturnsOnlyASCIIDigits(f *testing.F) {
	f.Add("١٢٣ 456")
	f.Fuzz(func(t *testing.T, input string) {
		assert.Empty(t, strings.Trim(extractDigits(input), "0123456789"))
	})
}

func FuzzParseEmail_AcceptsNoHeaderSyntax(f *testing.F) {
	f.Add(" Name@Example.COM ")
	f.Add("\"a\r\nb\"@example.com")
	f.Fuzz(func(t *testing.T, input string) {
		var fieldErrors apperror.FieldErrors
		if email := parseEmail(input, &fieldErrors); len(fieldErrors) == 0 {
			assert.False(t, strings.ContainsAny(email, "\x00\r\n <>,;"), "accepted %q", email)
		}
	})
}
