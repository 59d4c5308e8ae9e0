package document_test

import (
	"context"
	"encoding/binary"
	"hash/crc32"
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
	letterMediaBox = "0 0 612 792"

	imageWidthTag      = 256
	imageLengthTag     = 257
	compressionTag     = 259
	compressionJPEG    = 7
	compressionDeflate = 8
)

var tinyPage = bitmap.New(image.Pt(8, 8))

func buildPNGHeader(width, height uint32, bitDepth, colorType byte) []byte {
	data := tinyPage.EncodePNG()
	binary.BigEndian.PutUint32(data[16:], width)
	binary.BigEndian.PutUint32(data[20:], height)
	data[24], data[25] = bitDepth, colorType
	binary.BigEndian.PutUint32(data[29:], crc32.ChecksumIEEE(data[12:29]))
	return data
}

// buildSlowPDF returns a page that takes minutes to draw.
func buildSlowPDF() []byte {
	return buildPDF(1, letterMediaBox, strings.Repeat("/Form Do ", 300), strings.Repeat("0 0 m 612 0 l 612 792 l 0 700 l f ", 300))
}

func TestFilesBeyondTheLimitsAreRefused(t *testing.T) {
	t.Parallel()
	hugeTIFF := buildTIFF(tinyPage)
	setTIFFTag(t, hugeTIFF, imageWidthTag, 0xFFFFFFFF)
	setTIFFTag(t, hugeTIFF, imageLengthTag, 0xFFFFFFFF)
	deflateTIFF := buildTIFF(bitmap.New(image.Pt(9000, 9000)))
	setTIFFTag(t, deflateTIFF, compressionTag, compressionDeflate)
	loopingTIFF := buildTIFF(tinyPage, tinyPage)
	copy(loopingTIFF[len(loopingTIFF)-4:], loopingTIFF[4:8])

	for name, testCase := range map[string]struct {
		data            []byte
		expectedCode    apperror.Code
		expectedMessage string
	}{
		"huge.tif":        {hugeTIFF, apperror.CodeTooLarge, "is too large"},
		"one_strip.tif":   {deflateTIFF, apperror.CodeTooLarge, "is too large"},
		"huge.png":        {buildPNGHeader(10_001, 10_000, 1, 0), apperror.CodeTooLarge, "is too large"},
		"deep_colour.png": {buildPNGHeader(10_000, 10_000, 16, 6), apperror.CodeTooLarge, "is too large"},
		"loop.tif":        {loopingTIFF, apperror.CodeUnreadableDocument, "is damaged"},
		"long.tif":        {buildTIFF(slices.Repeat([]*bitmap.Bitmap{tinyPage}, 501)...), apperror.CodeTooLarge, "has more than 500 pages"},
		"long.pdf":        {buildPDF(10_000, letterMediaBox, "", ""), apperror.CodeTooLarge, "has more than 500 pages"},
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
	composition := attachData("long.tif", buildTIFF(slices.Repeat([]*bitmap.Bitmap{tinyPage}, document.MaxPageCount)...))
	composition.CoverSheet = &document.CoverSheet{}

	_, err := processor.Compose(t.Context(), composition)

	assertRefusal(t, err, apperror.CodeTooLarge, "This fax has more than 500 pages")
}

func TestPosterSizedPDFPageIsRenderedAtLowerResolution(t *testing.T) {
	t.Parallel()
	actual := renderPage(t, buildPDF(1, "0 0 14400 14400", "", ""), 1)

	assert.Equal(t, image.Pt(4000, 4000), actual.Rect.Size())
}

func TestSlowPDFIsRefusedAfterTheTimeout(t *testing.T) {
	t.Parallel()
	renderPage(t, buildPDF(1, "0 0 9 9", "", ""), 1) // Fills the compilation cache.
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
	copy(data, buildPDF(1, letterMediaBox, "", ""))

	_, err := processor.Compose(t.Context(), attachData("large.pdf", data))

	assertRefusal(t, err, apperror.CodeUnreadableDocument, "“large.pdf” is too complex")
}

func TestUnsupportedTIFFCompressionIsNotCalledDamage(t *testing.T) {
	t.Parallel()
	data := buildTIFF(tinyPage)
	setTIFFTag(t, data, compressionTag, compressionJPEG)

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
