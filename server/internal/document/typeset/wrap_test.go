package typeset_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"faxroom/server/internal/document/typeset"
	"faxroom/server/internal/propertytest"
)

func removeWhiteSpace(text string) string {
	return strings.Join(strings.Fields(text), "")
}

func TestWrappedTextKeepsEveryCharacterWithinTheWidth(t *testing.T) {
	t.Parallel()
	const maxWidth = 200
	face := typeset.Body.NewFace(40)
	generator := rapid.StringOfN(rapid.RuneFrom([]rune("iWШω.  \n")), 0, 120, -1)
	propertytest.Check(t, 200, func(t *rapid.T) {
		text := generator.Draw(t, "text")
		lines := face.WrapText(text, maxWidth)

		require.Equal(t, removeWhiteSpace(text), removeWhiteSpace(strings.Join(lines, "")))
		for _, line := range lines {
			require.LessOrEqual(t, face.MeasureWidth(line), maxWidth, "text %q", text)
		}
	})
}

func TestWrapBreaksAtSpacesAndKeepsBlankLines(t *testing.T) {
	t.Parallel()
	face := typeset.Body.NewFace(40)

	actual := face.WrapText("one two three\n\nfour", face.MeasureWidth("one two th"))

	assert.Equal(t, []string{"one two", "three", "", "four"}, actual)
}
