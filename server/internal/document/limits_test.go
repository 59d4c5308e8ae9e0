package document_test

import (
	"context"
	"image"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/document"
	"faxroom/server/internal/document/bitmap"
	"faxroom/server/internal/document/documenttest"
)

const (
	compressionTag  = 259
	compressionJPEG = 7
	compressionLZMA = 34925
)

var tinyPage = bitmap.New(image.Pt(8, 8))

// buildSlowPDF returns a page that takes minutes to draw.
func buildSlowPDF() []byte {
	return documenttest.BuildPDF(1, documenttest.LetterMediaBox, strings.Repeat("/Form Do ", 300), strings.Repeat("0 0 m 612 0 l 612 792 l 0 700 l f ", 300))
}

func TestFilesBeyondTheLimitsAreRefused(t *testing.T) {
	t.Parallel()
	jpegTIFF := documenttest.BuildTIFF(bitmap.New(image.Pt(9000, 9000)))
	documenttest.SetTIFFTag(t, jpegTIFF, compressionTag, compressionJPEG)

	for name, testCase := range map[string]struct {
		data            []byte
		expectedCode    apperror.Code
		expectedMessage string
	}{
		"huge.tif":        {documenttest.BuildHugeTIFF(t), apperror.CodeTooLarge, "is too large"},
		"one_strip.tif":   {jpegTIFF, apperror.CodeTooLarge, "is too large"},
		"huge.png":        {documenttest.BuildPNGHeader(10_001, 10_000, 1, 0), apperror.CodeTooLarge, "is too large"},
		"deep_colour.png": {documenttest.BuildPNGHeader(10_000, 10_000, 16, 6), apperror.CodeTooLarge, "is too large"},
		"loop.tif":        {documenttest.BuildLoopingTIFF(), apperror.CodeUnreadableDocument, "is damaged"},
		"long.tif":        {documenttest.BuildTIFF(slices.Repeat([]*bitmap.Bitmap{tinyPage}, 501)...), apperror.CodeTooLarge, "has more than 500 pages"},
		"long.pdf":        {documenttest.BuildPDF(10_000, documenttest.LetterMediaBox, "", ""), apperror.CodeTooLarge, "has more than 500 pages"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			_, err := processor.Compose(t.Context(), attachData(name, testCase.data))
			assertRefusal(t, err, testCase.expectedCode, "“"+name+"” "+testCase.expectedMessage)
		})
	}
}

func TestPageLimitCoversTheWholeFax(t *testing.T) {
	t.Parallel()
	composition := attachData("long.tif", documenttest.BuildTIFF(slices.Repeat([]*bitmap.Bitmap{tinyPage}, document.MaxPageCount)...))
	composition.CoverSheet = &document.CoverSheet{}

	_, err := processor.Compose(t.Context(), composition)

	assertRefusal(t, err, apperror.CodeTooLarge, "This fax has more than 500 pages")
}

func TestPosterSizedPDFPageIsRenderedAtLowerResolution(t *testing.T) {
	t.Parallel()
	actual := renderPage(t, documenttest.BuildPDF(1, "0 0 14400 14400", "", ""), 1)

	assert.Equal(t, image.Pt(4000, 4000), actual.Rect.Size())
}

func TestSlowPDFIsRefusedAfterTheTimeout(t *testing.T) {
	t.Parallel()
	renderPage(t, documenttest.BuildPDF(1, "0 0 9 9", "", ""), 1) // Fills the compilation cache.
	shortTimeoutProcessor := document.NewProcessor(document.Config{
		CompilationCacheDirectory: documenttest.GetCompilationCacheDirectory(),
		PDFTimeout:                200 * time.Millisecond,
	})
	t.Cleanup(func() { require.NoError(t, shortTimeoutProcessor.Close()) })

	// More attempts than there are PDFium instances, so a leaked instance would block.
	for range 5 {
		_, err := shortTimeoutProcessor.Compose(t.Context(), attachData("slow.pdf", buildSlowPDF()))
		assertRefusal(t, err, apperror.CodeUnreadableDocument, "“slow.pdf” is too complex")
	}
}

func TestPDFThatExhaustsMemoryIsRefused(t *testing.T) {
	t.Parallel()
	data := make([]byte, 256<<20)
	copy(data, documenttest.BuildPDF(1, documenttest.LetterMediaBox, "", ""))

	_, err := processor.Compose(t.Context(), attachData("large.pdf", data))

	assertRefusal(t, err, apperror.CodeUnreadableDocument, "“large.pdf” is too complex")
}

func TestPDFsThatOutgrowAStandardInstanceAreRenderedInTurn(t *testing.T) {
	t.Parallel()
	data := documenttest.BuildMemoryHungryPDF(24)
	attachments := slices.Repeat([]document.Attachment{{Name: "scan.pdf", Data: data}}, 3)

	composed := compose(t, document.Composition{Attachments: attachments})

	require.Equal(t, 3, composed.PageCount)
	assert.InDelta(t, 0.5, measureBlackFraction(renderPage(t, composed.PDF, 3), 0, 1), 0.05)
}

func TestPageThatExhaustsTheLargeInstanceIsRefused(t *testing.T) {
	t.Parallel()
	_, err := processor.Compose(t.Context(), attachData("large.pdf", documenttest.BuildMemoryHungryPDF(240)))

	assertRefusal(t, err, apperror.CodeUnreadableDocument, "“large.pdf” is too complex")
}

func TestUnsupportedTIFFCompressionIsNotCalledDamage(t *testing.T) {
	t.Parallel()
	data := documenttest.BuildTIFF(tinyPage)
	documenttest.SetTIFFTag(t, data, compressionTag, compressionLZMA)

	_, err := processor.Compose(t.Context(), attachData("scan.tif", data))

	assertRefusal(t, err, apperror.CodeUnreadableDocument, "“scan.tif” is a kind of TIFF")
}

func TestCallerDeadlineIsNotReportedAsADamagedFile(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithTimeout(t.Context(), 300*time.Millisecond)
	defer cancel()

	_, err := processor.RenderPage(ctx, buildSlowPDF(), 1)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}
