package document_test

import (
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/document"
	"faxroom/server/internal/document/documenttest"
)

func TestOutboundSamplesComposeAsTheManifestSays(t *testing.T) {
	t.Parallel()
	messagesByCause := map[string]string{
		"password_required":  "is protected by a password",
		"unsupported_format": "isn't a PDF, JPEG, PNG or TIFF",
		"empty_file":         "is empty",
	}
	for _, sample := range documenttest.ListSamples(t, "outbound") {
		t.Run(sample.File, func(t *testing.T) {
			t.Parallel()
			composed, err := processor.Compose(t.Context(), attachSample(t, sample.File))
			if sample.RejectCause != "" {
				assertRefusal(t, err, apperror.CodeUnreadableDocument, "“"+sample.File+"” "+messagesByCause[sample.RejectCause])
				return
			}
			require.NoError(t, err)

			assert.Equal(t, len(sample.Pages), composed.PageCount)
			for _, feature := range []string{"/AcroForm", "/Encrypt", "/Annots"} {
				assert.NotContains(t, string(composed.PDF), feature)
			}
			page := renderPage(t, composed.PDF, composed.PageCount)
			assert.Equal(t, image.Pt(1734, 2244), page.Rect.Size())
			assert.Greater(t, measureBlackFraction(page, 0, 1), 0.003, "expected text")
			blankArea := page.SubImage(image.Rect(300, 1700, 1400, 1900)).(*image.Gray)
			assert.Empty(t, documenttest.FindInkBounds(blankArea), "expected white paper below the text")
		})
	}
}

func TestComposedTIFFHasThePixelsOfThePDF(t *testing.T) {
	t.Parallel()
	composition := attachData("grey.pdf", documenttest.BuildPDF(1, "0 0 595 842", "0.5 g 100 100 300 300 re f", ""))
	composition.CoverSheet = &document.CoverSheet{Message: "Enclosed."}

	composed := compose(t, composition)

	for pageNumber := 1; pageNumber <= 2; pageNumber++ {
		expected, actual := renderPage(t, composed.PDF, pageNumber), renderPage(t, composed.TIFF, pageNumber)
		assert.True(t, assert.ObjectsAreEqual(expected, actual), "page %d differs", pageNumber)
	}
}

func TestA4PageIsSentOnA4Paper(t *testing.T) {
	t.Parallel()
	composed := compose(t, attachData("a4.pdf", documenttest.BuildPDF(1, "0 0 595 842", "", "")))

	assert.Equal(t, image.Pt(1686, 2385), renderPage(t, composed.PDF, 1).Rect.Size())
}

func TestLandscapePageIsFittedUprightWithoutCropping(t *testing.T) {
	t.Parallel()
	composed := compose(t, attachData("black.pdf", documenttest.BuildPDF(1, "0 0 792 612", "0 0 792 612 re f", "")))

	actual := documenttest.FindInkBounds(renderPage(t, composed.PDF, 1))
	assert.InDelta(t, 1734, actual.Dx(), 1)
	assert.InEpsilon(t, 792.0/612, measureAspectRatio(actual), 0.01)
}

func TestPagesAreCoverSheetThenSourcePagesThenAttachments(t *testing.T) {
	t.Parallel()
	composed := compose(t, document.Composition{
		CoverSheet:  &document.CoverSheet{Message: "Enclosed."},
		SourceFax:   documenttest.ReadFile(t, "inbound/short_last_page.tif"),
		SourcePages: []document.SourcePage{{PageNumber: 2}},
		Attachments: []document.Attachment{
			{Name: "legal.pdf", Data: documenttest.BuildPDF(1, "0 0 612 1008", "", "")},
			{Name: "a4.pdf", Data: documenttest.BuildPDF(1, "0 0 595 842", "", "")},
		},
	})

	var actualHeights []int
	for index := range composed.PageCount {
		actualHeights = append(actualHeights, renderPage(t, composed.PDF, index+1).Rect.Dy())
	}
	assert.Equal(t, []int{2244, 898, 2856, 2385}, actualHeights)
}

func TestTruncatedAttachmentIsRefusedRatherThanSentInPart(t *testing.T) {
	t.Parallel()
	for name, byteCount := range map[string]int{
		"inbound/three_pages.tif":         30_000,
		"outbound/exif_orientation_6.jpg": 100_000,
		"outbound/transparent.png":        50_000,
		"outbound/text.pdf":               200,
	} {
		_, err := processor.Compose(t.Context(), attachData(name, documenttest.ReadFile(t, name)[:byteCount]))
		assertRefusal(t, err, apperror.CodeUnreadableDocument, "“"+name+"” is damaged")
	}
}

func TestEmptyCompositionIsRefused(t *testing.T) {
	t.Parallel()
	_, err := processor.Compose(t.Context(), document.Composition{})

	assertRefusal(t, err, apperror.CodeInvalid, "Add a cover sheet or an attachment")
}
