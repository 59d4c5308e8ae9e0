package document_test

import (
	"image"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/document"
	"faxroom/server/internal/document/documenttest"
)

func TestInboundSamplesRenderAsTheManifestSays(t *testing.T) {
	t.Parallel()
	for _, sample := range documenttest.ListSamples(t, "inbound") {
		t.Run(sample.File, func(t *testing.T) {
			t.Parallel()
			data := documenttest.ReadFile(t, sample.File)
			info, err := processor.Inspect(t.Context(), data)
			if sample.RejectCause != "" {
				assertRefusal(t, err, apperror.CodeUnreadableDocument, "isn't a PDF or TIFF")
				return
			}
			require.NoError(t, err)
			require.Equal(t, len(sample.Pages), info.PageCount)
			assert.Equal(t, sample.IsIncomplete, info.IsIncomplete)

			for index, expected := range sample.Pages[:min(len(sample.Pages), 3)] {
				page, err := processor.RenderPage(t.Context(), data, index+1)
				require.NoError(t, err)
				actual := documenttest.DecodePage(t, page.PNG)
				assert.InEpsilon(t, expected.AspectRatio, measureAspectRatio(actual.Rect), 0.02)
				if expected.BlackFraction > 0 {
					assert.InEpsilon(t, expected.BlackFraction, measureBlackFraction(actual, 0, 1), 0.15)
					assert.False(t, page.IsIncomplete)
				}
			}
		})
	}
}

func TestInspectDetectsFormatFromContent(t *testing.T) {
	t.Parallel()
	for name, expected := range map[string]document.Format{"inbound/g4_big_endian.tif": document.FormatTIFF, "inbound/fax_g3.pdf": document.FormatPDF} {
		actual, err := processor.Inspect(t.Context(), documenttest.ReadFile(t, name))
		require.NoError(t, err)
		assert.Equal(t, expected, actual.Format)
	}
}

func TestTruncatedPageShowsWhatArrivedAndIsWhiteBelow(t *testing.T) {
	t.Parallel()
	page, err := processor.RenderPage(t.Context(), documenttest.ReadFile(t, "inbound/truncated_last_strip.tif"), 3)
	require.NoError(t, err)

	actual := documenttest.DecodePage(t, page.PNG)
	assert.True(t, page.IsIncomplete)
	assert.Greater(t, measureBlackFraction(actual, 0, 0.25), 0.02)
	assert.Zero(t, measureBlackFraction(actual, 0.6, 1))
}

func TestUnreadablePageLeavesTheOtherPagesReadable(t *testing.T) {
	t.Parallel()
	data := documenttest.ReadFile(t, "inbound/three_pages.tif")
	documenttest.SetTIFFTag(t, data, documenttest.ImageWidthTag, 0)

	_, err := processor.RenderPage(t.Context(), data, 1)

	assertRefusal(t, err, apperror.CodeUnreadableDocument, "Page 1 of this fax is damaged")
	assert.Equal(t, 1728, renderPage(t, data, 2).Rect.Dx())
}

func TestRenderPageRefusesUnknownPageNumber(t *testing.T) {
	t.Parallel()
	for _, pageNumber := range []int{-1, 0, 4} {
		_, err := processor.RenderPage(t.Context(), documenttest.ReadFile(t, "inbound/three_pages.tif"), pageNumber)
		assertRefusal(t, err, apperror.CodeNotFound, "has no page")
	}
}

func TestThumbnailIsSmallAndGrey(t *testing.T) {
	t.Parallel()
	page, err := processor.RenderThumbnail(t.Context(), documenttest.ReadFile(t, "inbound/g4_standard.tif"), 1)
	require.NoError(t, err)

	actual := documenttest.DecodePage(t, page.PNG)
	assert.Equal(t, image.Pt(200, 260), actual.Rect.Size())
	assert.True(t, slices.ContainsFunc(actual.Pix, func(level byte) bool { return level > 64 && level < 192 }))
}

func TestConversionToPDFAndBackKeepsEveryPixel(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"inbound/short_last_page.tif", "inbound/g4_legal.tif"} {
		original := documenttest.ReadFile(t, name)
		pdf, err := processor.ConvertToPDF(t.Context(), original)
		require.NoError(t, err)
		tiff, err := processor.ConvertToTIFF(t.Context(), pdf)
		require.NoError(t, err)

		expected, err := processor.Inspect(t.Context(), original)
		require.NoError(t, err)
		actual, err := processor.Inspect(t.Context(), tiff)
		require.NoError(t, err)
		require.Equal(t, expected, actual)
		expectedPage, actualPage := renderPage(t, original, expected.PageCount), renderPage(t, tiff, expected.PageCount)
		require.Equal(t, expectedPage.Rect, actualPage.Rect)
		assert.True(t, slices.Equal(expectedPage.Pix, actualPage.Pix), name)
	}
}
