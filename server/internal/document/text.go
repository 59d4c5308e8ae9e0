package document

import (
	"fmt"
	"strings"
	"unicode"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/document/typeset"
)

// checkPrintable refuses text that has a character the fonts lack. The refusal names the character,
// the request field, and source, which tells the user where the text comes from.
func checkPrintable(field, source, text string) error {
	for _, character := range typeset.Normalize(text) {
		if typeset.IsPrintable(character) {
			continue
		}
		name := fmt.Sprintf("%U", character)
		if unicode.IsGraphic(character) {
			name = fmt.Sprintf("“%c” (%s)", character, name)
		}
		return apperror.NewInvalid(field, fmt.Sprintf("The character %s in %s can't be printed on a fax. Remove or replace it.", name, source))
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
