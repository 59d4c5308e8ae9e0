package search

import (
	"slices"
	"strings"
)

// An excerpt starts close to its first match, because a list row shows only its beginning.
const (
	excerptLeadWordCount = 3
	excerptWordCount     = 16
)

// BuildExcerpt returns one line of text around the first word that matches the query, and the
// matching words as that line spells them. Both are empty if no word matches.
func (q Query) BuildExcerpt(text string) (excerpt string, matchedWords []string) {
	text = strings.Join(strings.Fields(text), " ")
	bounds := wordPattern.FindAllStringIndex(text, -1)
	isMatch := func(bound []int) bool {
		folded := foldWord(text[bound[0]:bound[1]])
		return slices.ContainsFunc(q.words, func(word string) bool { return strings.HasPrefix(folded, word) })
	}
	matchIndex := slices.IndexFunc(bounds, isMatch)
	if matchIndex < 0 {
		return "", []string{}
	}
	startIndex := max(matchIndex-excerptLeadWordCount, 0)
	endIndex := min(startIndex+excerptWordCount, len(bounds))
	for _, bound := range bounds[startIndex:endIndex] {
		if word := text[bound[0]:bound[1]]; isMatch(bound) && !slices.Contains(matchedWords, word) {
			matchedWords = append(matchedWords, word)
		}
	}
	excerpt = text
	if endIndex < len(bounds) {
		excerpt = excerpt[:bounds[endIndex-1][1]] + "…"
	}
	if startIndex > 0 {
		excerpt = "…" + excerpt[bounds[startIndex][0]:]
	}
	return excerpt, matchedWords
}
