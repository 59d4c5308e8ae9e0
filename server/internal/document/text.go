package document

import (
	"fmt"
	"strings"
	"unicode"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/document/typeset"
)

// CheckPrintable refuses text that has a character the fonts lack, naming the character and the
// request field. It draws nothing, so it is cheap enough to call on every request.
func CheckPrintable(field, text string) error {
	for _, character := range typeset.Normalize(text) {
		if typeset.IsPrintable(character) {
			continue
		}
		name := fmt.Sprintf("%U", character)
		if unicode.IsGraphic(character) {
			name = fmt.Sprintf("“%c” (%s)", character, name)
		}
		return apperror.NewInvalid(field, fmt.Sprintf("The character %s can't be printed on a fax. Remove or replace it.", name))
	}
	return nil
}

// normalizeLine returns text normalised, on one line.
func normalizeLine(text string) string {
	return strings.TrimSpace(strings.ReplaceAll(typeset.Normalize(text), "\n", " "))
}

// escapeUnprintable is for recorded facts, which can be neither refused nor dropped: it writes a
// character that the fonts lack as its code point.
func escapeUnprintable(text string) string {
	var escaped strings.Builder
	for _, character := range normalizeLine(text) {
		if typeset.IsPrintable(character) {
			escaped.WriteRune(character)
		} else {
			fmt.Fprintf(&escaped, "[%U]", character)
		}
	}
	return escaped.String()
}
