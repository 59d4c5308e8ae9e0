package search

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"faxroom/server/internal/phone"
)

// Query is a user's input. Everything in it but letters and digits only separates words.
type Query struct {
	namespace string
	input     string
	words     []string
}

// NamedNumber is an E.164 number with the text that the team knows it by.
type NamedNumber struct {
	Number string
	Name   string
}

// ParseQuery accepts any input.
func ParseQuery(workspaceID uuid.UUID, input string) Query {
	return Query{namespace: getNamespace(workspaceID), input: input, words: splitWords(input)}
}

// BuildTSQuery returns the tsquery for the faxes that match every word, or that are from one of
// extraNumbers. A word also matches through the names in namedNumbers, and a national number is
// read in region. The result is empty if nothing can match.
func (q Query) BuildTSQuery(region string, namedNumbers []NamedNumber, extraNumbers []string) string {
	alternatives := q.quoteExactNumbers(extraNumbers)
	isNumber := len(q.words) > 0 && isDigits(strings.Join(q.words, ""))
	if isNumber {
		for _, digits := range q.listNumberSpellings(region) {
			alternatives = append(alternatives, q.quoteNumberPart(digits)...)
		}
	}
	numbersByWord := q.findNamedNumbers(namedNumbers)
	var conditions []string
	for _, word := range q.words {
		matches := append(q.quoteExactNumbers(numbersByWord[word]), q.quotePrefix(word))
		// The groups of a whole number must be adjacent, which the spellings above require.
		if !isNumber && isDigits(word) {
			matches = append(matches, q.quoteNumberPart(strings.TrimLeft(word, "0"))...)
		}
		conditions = append(conditions, "("+strings.Join(matches, " | ")+")")
	}
	if len(conditions) > 0 {
		alternatives = append(alternatives, strings.Join(conditions, " & "))
	}
	return strings.Join(alternatives, " | ")
}

// ListWordTSQueries returns one tsquery for each word, which matches that word in a text.
func (q Query) ListWordTSQueries() []string {
	tsQueries := make([]string, len(q.words))
	for index, word := range q.words {
		tsQueries[index] = q.quotePrefix(word)
	}
	return tsQueries
}

// listNumberSpellings returns the digits as typed, without a trunk or international prefix, and in E.164.
func (q Query) listNumberSpellings(region string) []string {
	digits := strings.Join(splitWords(strings.Replace(q.input, "(0)", "", 1)), "")
	spellings := []string{digits}
	// Without its zeros, a short input such as 0147 would match too much.
	if trimmed := strings.TrimLeft(digits, "0"); len(trimmed) > minNumberPartLength {
		spellings = append(spellings, trimmed)
	}
	if number, err := phone.Parse("query", q.input, region); err == nil {
		spellings = append(spellings, strings.TrimPrefix(number, "+"))
	}
	return slices.Compact(spellings)
}

func (q Query) findNamedNumbers(namedNumbers []NamedNumber) map[string][]string {
	numbersByWord := map[string][]string{}
	for _, named := range namedNumbers {
		nameWords := splitWords(named.Name)
		for _, word := range q.words {
			if slices.ContainsFunc(nameWords, func(nameWord string) bool { return strings.HasPrefix(nameWord, word) }) {
				numbersByWord[word] = append(numbersByWord[word], named.Number)
			}
		}
	}
	return numbersByWord
}

func (q Query) quotePrefix(term string) string {
	return "'" + q.namespace + term + "':*"
}

func (q Query) quoteNumberPart(digits string) []string {
	if len(digits) < minNumberPartLength {
		return nil
	}
	return []string{q.quotePrefix(numberPartMarker + digits)}
}

// quoteExactNumbers skips anything that is not an E.164 number.
func (q Query) quoteExactNumbers(numbers []string) []string {
	var quoted []string
	for _, number := range numbers {
		// A query string that was not percent-encoded has a space for the plus sign.
		if digits := strings.TrimLeft(number, "+ "); isDigits(digits) && len(digits) <= maxWordBytes {
			quoted = append(quoted, "'"+q.namespace+exactNumberMarker+digits+"'")
		}
	}
	return quoted
}
