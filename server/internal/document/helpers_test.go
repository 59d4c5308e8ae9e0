package document_test

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"image"
	"image/png"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/document"
	"faxroom/server/internal/document/bitmap"
	"faxroom/server/internal/document/documenttest"
	"faxroom/server/internal/document/faxtiff"
)

var processor = documenttest.GetProcessor()

func decodeGrayPNG(t testing.TB, data []byte) *image.Gray {
	t.Helper()
	decoded, err := png.Decode(bytes.NewReader(data))
	require.NoError(t, err)
	return decoded.(*image.Gray)
}

func renderPage(t testing.TB, data []byte, pageNumber int) *image.Gray {
	t.Helper()
	page, err := processor.RenderPage(t.Context(), data, pageNumber)
	require.NoError(t, err)
	return decodeGrayPNG(t, page.PNG)
}

func compose(t testing.TB, composition document.Composition) document.Composed {
	t.Helper()
	composed, err := processor.Compose(t.Context(), composition)
	require.NoError(t, err)
	return composed
}

func attachData(name string, data []byte) document.Composition {
	return document.Composition{Attachments: []document.Attachment{{Name: name, Data: data}}}
}

func attachSample(t testing.TB, name string) document.Composition {
	t.Helper()
	return attachData(name, documenttest.ReadFile(t, name))
}

func assertRefusal(t *testing.T, err error, expectedCode apperror.Code, expectedMessagePart string) {
	t.Helper()
	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	assert.Equal(t, expectedCode, refusal.Code)
	assert.Contains(t, refusal.Message, expectedMessagePart)
}

func measureAspectRatio(bounds image.Rectangle) float64 {
	return float64(bounds.Dx()) / float64(bounds.Dy())
}

// measureBlackFraction covers the part of page between two fractions of its height.
func measureBlackFraction(page *image.Gray, top, bottom float64) float64 {
	height := float64(page.Rect.Dy())
	pixels := page.Pix[int(top*height)*page.Stride : int(bottom*height)*page.Stride]
	return float64(bytes.Count(pixels, []byte{0})) / float64(len(pixels))
}

func findInkBounds(page *image.Gray) image.Rectangle {
	var bounds image.Rectangle
	for y := range page.Rect.Dy() {
		row := page.Pix[y*page.Stride:][:page.Rect.Dx()]
		if firstX := bytes.IndexByte(row, 0); firstX >= 0 {
			bounds = bounds.Union(image.Rect(firstX, y, bytes.LastIndexByte(row, 0)+1, y+1))
		}
	}
	return bounds
}

func buildTIFF(pages ...*bitmap.Bitmap) []byte {
	var writer faxtiff.Writer
	for _, page := range pages {
		writer.AddPage(page, 204)
	}
	return writer.Bytes()
}

// setTIFFTag overwrites the value of a tag in the first directory of a little-endian file.
func setTIFFTag(t *testing.T, data []byte, tag uint16, value uint32) {
	t.Helper()
	directory := data[binary.LittleEndian.Uint32(data[4:]):]
	for index := range int(binary.LittleEndian.Uint16(directory)) {
		if entry := directory[2+12*index:]; binary.LittleEndian.Uint16(entry) == tag {
			binary.LittleEndian.PutUint32(entry[8:], value)
			return
		}
	}
	require.Failf(t, "missing tag", "directory has no tag %d", tag)
}

// buildPDF returns a PDF whose pages share one content stream. Its form XObject /Form has formContent.
// PDFium rebuilds the cross-reference table, which is left out.
func buildPDF(pageCount int, mediaBox, content, formContent string) []byte {
	var kids, pages strings.Builder
	for index := range pageCount {
		fmt.Fprintf(&kids, "%d 0 R ", 5+index)
		fmt.Fprintf(&pages, "%d 0 obj <</Type/Page/Parent 2 0 R/Contents 3 0 R>> endobj\n", 5+index)
	}
	return fmt.Appendf(nil, `%%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Count %d/Kids[%s]/MediaBox[%s]/Resources<</XObject<</Form 4 0 R>>>>>> endobj
3 0 obj <</Length %d>> stream
%s
endstream endobj
4 0 obj <</Subtype/Form/BBox[%s]/Length %d>> stream
%s
endstream endobj
%strailer <</Root 1 0 R>>
%%%%EOF`, pageCount, kids.String(), mediaBox, len(content), content, mediaBox, len(formContent), formContent, pages.String())
}
