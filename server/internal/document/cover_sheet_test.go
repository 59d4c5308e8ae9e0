package document_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/document"
	"faxroom/server/internal/document/documenttest"
)

func TestAccentsGreekAndCyrillicArePrintable(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"Zoë Müller-Łęcka, Nguyễn, Jose\u0301",
		"Ευχαριστώ πολύ",
		"Спасибо, Ґанна",
		"“£5” – €6…\r\n\t10:30\u202fam \u202d+44\u202c non\u2011breaking",
	} {
		assert.NoError(t, document.CoverSheet{Message: text}.Validate(), text)
	}
}

func TestCharacterThatTheFontLacksIsRefusedByName(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{"Dear 漢": "“漢” (U+6F22)", "Thanks 👍": "“👍” (U+1F44D)", "a\x00b": "character U+0000"} {
		_, err := processor.Compose(t.Context(), document.Composition{CoverSheet: &document.CoverSheet{Message: text}})
		assertRefusal(t, err, apperror.CodeInvalid, expected)
	}
}

func TestMessageOfAThousandCharactersFitsOnOnePage(t *testing.T) {
	t.Parallel()
	composed := compose(t, document.Composition{CoverSheet: &document.CoverSheet{
		FromName: "Harbour Clinic", FromNumber: "+1 212 555 0100",
		ToName: "Dana Reyes", ToOrganisation: "Corvane", ToNumber: "+1 212 555 0147",
		Date:    "11 January 2027",
		Message: strings.Repeat("Please find the signed form enclosed. ", 27)[:1000],
	}})

	assert.Equal(t, 1, composed.PageCount)
}

func TestLongCoverTextContinuesOnFurtherPagesWithinTheMargins(t *testing.T) {
	t.Parallel()
	for name, sheet := range map[string]document.CoverSheet{
		"many lines":    {Message: strings.Repeat("line\n", 40)},
		"one long word": {Message: strings.Repeat("W", 1000)},
		"long names":    {ToName: strings.Repeat("Ш", 400), FromName: strings.Repeat("Wm ", 150)},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			composed := compose(t, document.Composition{CoverSheet: &sheet})

			assert.Equal(t, 2, composed.PageCount)
			for index := range composed.PageCount {
				page := renderPage(t, composed.PDF, index+1)
				assert.True(t, documenttest.FindInkBounds(page).In(page.Rect.Inset(100)))
			}
		})
	}
}

func TestRepeatedBlankLinesDoNotAddPages(t *testing.T) {
	t.Parallel()
	composed := compose(t, document.Composition{CoverSheet: &document.CoverSheet{Message: "a" + strings.Repeat("\n", 998) + "b"}})

	assert.Equal(t, 1, composed.PageCount)
}

func TestUnprintableNameIsNotBlamedOnTheMessage(t *testing.T) {
	t.Parallel()
	for expected, sheet := range map[string]document.CoverSheet{
		"in the recipient's name":          {ToName: "王", Message: "Hello 王"},
		"in your name or your team's name": {FromName: "王, Harbour Clinic", Message: "Hello"},
	} {
		assertRefusal(t, sheet.Validate(), apperror.CodeInvalid, expected)
	}
}
