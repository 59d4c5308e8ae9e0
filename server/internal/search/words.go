// Package search turns texts into the terms of PostgreSQL's full-text index, and a user's input into
// a query for them. It splits and folds the words itself, so that it needs no extension or locale.
package search

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// maxWordBytes cuts a long word in texts and queries alike, so that it still matches as a prefix.
const maxWordBytes = 32

var wordPattern = regexp.MustCompile(`[\p{L}\p{N}][\p{L}\p{N}\p{M}]*`)

// letterReplacer covers the Latin letters that Unicode does not decompose into a base and an accent.
var letterReplacer = strings.NewReplacer("ø", "o", "ł", "l", "đ", "d", "ð", "d", "ı", "i", "æ", "ae", "œ", "oe", "þ", "th")

// splitWords returns the folded words of text, in order.
func splitWords(text string) []string {
	var words []string
	for _, word := range wordPattern.FindAllString(text, -1) {
		if folded := foldWord(word); folded != "" {
			words = append(words, folded)
		}
	}
	return words
}

// foldWord removes case and accents. The result has only letters and digits, so it needs no escaping.
func foldWord(word string) string {
	folded := letterReplacer.Replace(strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return character
		}
		return -1
	}, cases.Fold().String(norm.NFKD.String(word))))
	return strings.ToValidUTF8(folded[:min(len(folded), maxWordBytes)], "")
}

func isDigits(word string) bool {
	return word != "" && strings.Trim(word, "0123456789") == ""
}
