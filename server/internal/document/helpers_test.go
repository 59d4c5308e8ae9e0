package document_test

import (
	"bytes"
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/document"
	"faxroom/server/internal/document/documenttest"
)

var processor = documenttest.GetProcessor()

func renderPage(t testing.TB, data []byte, pageNumber int) *image.Gray {
	t.Helper()
	page, err := processor.RenderPage(t.Context(), data, pageNumber)
	require.NoError(t, err)
	return documenttest.DecodePage(t, page.PNG)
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
