package document_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/document"
	"faxroom/server/internal/document/documenttest"
)

func renderConfirmation(t *testing.T, rows ...document.ConfirmationRow) []byte {
	t.Helper()
	pdf, err := processor.RenderConfirmation(t.Context(), document.Confirmation{
		Title:    "Delivery confirmation",
		Rows:     rows,
		Document: documenttest.ReadFile(t, "inbound/g4_big_endian.tif"),
	})
	require.NoError(t, err)
	return pdf
}

func TestConfirmationGrowsPagesOnlyWhenItsRowsNeedThem(t *testing.T) {
	t.Parallel()
	for rowCount, expectedPageCount := range map[int]int{12: 1, 40: 2} {
		pdf := renderConfirmation(t, slices.Repeat([]document.ConfirmationRow{{Label: "To", Value: "Ζωή Иванова"}}, rowCount)...)

		actual, err := processor.Inspect(t.Context(), pdf)
		require.NoError(t, err)
		assert.Equal(t, expectedPageCount, actual.PageCount)
	}
}

func TestConfirmationShowsAnUnprintableCharacterAsItsCodePoint(t *testing.T) {
	t.Parallel()
	expected := renderPage(t, renderConfirmation(t, document.ConfirmationRow{Label: "Station ID", Value: "[U+6F22][U+1F44D]"}), 1)

	actual := renderPage(t, renderConfirmation(t, document.ConfirmationRow{Label: "Station ID", Value: "漢👍"}), 1)

	assert.True(t, slices.Equal(expected.Pix, actual.Pix))
}
