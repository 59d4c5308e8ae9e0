package search

import (
	"encoding/hex"
	"slices"
	"strings"

	"github.com/google/uuid"
)

// MaxTermCount keeps a tsvector of the longest terms under PostgreSQL's limit of 1 MB.
const MaxTermCount = 25_000

// minNumberPartLength is the fewest digits that match inside a number.
const minNumberPartLength = 3

// Markers keep the terms of a fax's number apart from the words of its texts.
const (
	numberPartMarker  = "#"
	exactNumberMarker = "="
)

// getNamespace returns the prefix of a workspace's terms. It keeps a search from reading other
// workspaces' index entries. It is not unique, so a query must also compare the workspace ID.
func getNamespace(workspaceID uuid.UUID) string {
	return hex.EncodeToString(workspaceID[:2])
}

// BuildTextTerms returns a term for each distinct word of text. The result is never nil.
func BuildTextTerms(workspaceID uuid.UUID, text string) []string {
	words := splitWords(text)
	slices.Sort(words)
	words = slices.Compact(words)
	terms := make([]string, min(len(words), MaxTermCount))
	for index := range terms {
		terms[index] = getNamespace(workspaceID) + words[index]
	}
	return terms
}

// BuildNumberTerms returns the terms of an E.164 number: itself and its suffixes, so that a prefix
// query finds any run of its digits. An empty number has none.
func BuildNumberTerms(workspaceID uuid.UUID, number string) []string {
	digits := strings.TrimPrefix(number, "+")
	if digits == "" {
		return nil
	}
	terms := []string{getNamespace(workspaceID) + exactNumberMarker + digits}
	for ; len(digits) >= minNumberPartLength; digits = digits[1:] {
		terms = append(terms, getNamespace(workspaceID)+numberPartMarker+digits)
	}
	return terms
}
