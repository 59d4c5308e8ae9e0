package search

import (
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"faxroom/server/internal/propertytest"
)

func TestWordsAreFolded(t *testing.T) {
	actual := splitWords("Zoë's Straße, ŁÓDŹ; ﬁle e\u0301te\u0301 ４２")

	require.Equal(t, []string{"zoe", "s", "strasse", "lodz", "file", "ete", "42"}, actual)
}

func TestExcerptStartsNearTheFirstMatch(t *testing.T) {
	text := "one two three four five\nRéferral for REFERRED patient" + strings.Repeat(" word", 20)

	excerpt, matchedWords := ParseQuery(uuid.Nil, "refer").BuildExcerpt(text)

	require.Equal(t, "…three four five Réferral for REFERRED patient"+strings.Repeat(" word", 9)+"…", excerpt)
	require.Equal(t, []string{"Réferral", "REFERRED"}, matchedWords)
}

func TestAnyInputGivesAQueryOfQuotedTerms(t *testing.T) {
	quotedTerm := regexp.MustCompile(`'[#=\p{L}\p{Nd}]+'(:\*)?`)
	inputs := rapid.OneOf(rapid.String(), rapid.StringMatching(`[0-9a-c +()'\\&|!:*-]{0,20}`))

	propertytest.Check(t, 2000, func(t *rapid.T) {
		input := inputs.Draw(t, "input")
		tsQuery := ParseQuery(uuid.Nil, input).BuildTSQuery("US", nil, []string{input})
		require.Empty(t, strings.Trim(quotedTerm.ReplaceAllString(tsQuery, ""), " ()&|"), "input %q", input)
	})
}
