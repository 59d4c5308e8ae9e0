package auth_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/auth"
	"faxroom/server/internal/propertytest"
)

func TestParseEmailNormalizesTypedAndPastedForms(t *testing.T) {
	for input, expected := range map[string]string{
		"  Maya@Northgate.Example\n":         "maya@northgate.example",
		"\u202dmaya@northgate.example\u202c": "maya@northgate.example",
		"maya@northgate.example\u00a0":       "maya@northgate.example",
		"Maya Chen <Maya@northgate.example>": "maya@northgate.example",
		"o'brien+fax@mail.northgate.example": "o'brien+fax@mail.northgate.example",
	} {
		actual, err := auth.ParseEmail(input)

		require.NoError(t, err, input)
		assert.Equal(t, expected, actual)
	}
}

func TestParseEmailRefusesAnythingButOneAddress(t *testing.T) {
	for _, input := range []string{
		"maya", "maya@northgate", "maya chen@northgate.example", `"maya chen"@northgate.example`, "maya@northgate.example.",
		"a@northgate.example, b@northgate.example", "a@northgate.example\r\nBcc: b@northgate.example", "a\x00@northgate.example",
	} {
		_, err := auth.ParseEmail(input)

		assert.True(t, apperror.HasCode(err, apperror.CodeInvalid), "input %q", input)
	}
}

func TestParseEmailIsIdempotent(t *testing.T) {
	propertytest.Check(t, 100, func(t *rapid.T) {
		input := rapid.StringMatching(` ?[a-zA-ZéÉ+'." <]{1,6}@[a-zA-Z]{1,4}\.[a-zA-Z]{2}[> ]?`).Draw(t, "input")
		expected, err := auth.ParseEmail(input)
		if err != nil {
			return
		}

		actual, err := auth.ParseEmail(expected)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}
