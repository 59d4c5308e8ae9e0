package document_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/document/documenttest"
)

// Each file holds the same dark rectangle on light paper, written by ImageMagick or libtiff.
func TestEveryEncodingOfAPictureGivesTheSamePage(t *testing.T) {
	t.Parallel()
	entries, err := os.ReadDir(documenttest.GetPath("encodings"))
	require.NoError(t, err)
	for _, entry := range entries {
		t.Run(entry.Name(), func(t *testing.T) {
			t.Parallel()

			composed := compose(t, attachSample(t, "encodings/"+entry.Name()))

			assert.InDeltaSlice(t, []float64{0.1, 0.423, 0.7, 0.655}, documenttest.MeasureInk(renderPage(t, composed.TIFF, 1)), 0.01)
		})
	}
}

func TestBigTIFFIsRefusedAsAKindOfTIFF(t *testing.T) {
	t.Parallel()

	_, err := processor.Compose(t.Context(), attachData("scan.tif", []byte("II+\x00\x08\x00\x00\x00")))

	assertRefusal(t, err, apperror.CodeUnreadableDocument, "“scan.tif” is a kind of TIFF")
}
