package faxtiff_test

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"image"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/image/tiff"

	"faxroom/server/internal/document/bitmap"
	"faxroom/server/internal/document/documenttest"
	"faxroom/server/internal/document/faxtiff"
)

const maxPageCount = 500

func decodePage(t *testing.T, page faxtiff.Page) *bitmap.Bitmap {
	t.Helper()
	if page.IsFaxCoded() {
		decoded, _, err := page.DecodeBitmap()
		require.NoError(t, err)
		return decoded
	}
	picture, err := page.DecodeGray()
	require.NoError(t, err)
	return bitmap.Halftone(picture)
}

func buildSmallFile(dotsPerInch int, size image.Point) (*bitmap.Bitmap, []byte) {
	page := bitmap.New(size)
	page.FillRectangle(image.Rect(3, 2, 17, 9))
	var writer faxtiff.Writer
	writer.AddPage(page, dotsPerInch)
	writer.AddPage(page, dotsPerInch)
	return page, writer.Bytes()
}

func TestUndamagedPagesDecodePixelForPixel(t *testing.T) {
	t.Parallel()
	for _, sample := range documenttest.ListSamples(t, "inbound") {
		if sample.RejectCause != "" || !strings.HasSuffix(sample.File, ".tif") {
			continue
		}
		file, err := faxtiff.Parse(documenttest.ReadFile(t, sample.File), maxPageCount)
		require.NoError(t, err)
		for index, expected := range sample.Pages {
			if expected.PixelSHA256 != "" {
				actual := fmt.Sprintf("%x", sha256.Sum256(decodePage(t, file.Pages[index]).Pixels))
				assert.Equal(t, expected.PixelSHA256, actual, "%s page %d", sample.File, index+1)
			}
		}
	}
}

func TestWrittenFileIsReadByAnotherDecoder(t *testing.T) {
	t.Parallel()
	expected, data := buildSmallFile(204, image.Pt(21, 12))

	actual, err := tiff.Decode(bytes.NewReader(data))

	require.NoError(t, err)
	assert.Equal(t, expected, bitmap.Halftone(actual.(*image.Gray)))
}

func TestMissingResolutionIsInferredFromTheRowCount(t *testing.T) {
	t.Parallel()
	for storedHeight, expectedHeight := range map[int]int{1078: 2244, 2156: 2156} {
		_, data := buildSmallFile(0, image.Pt(1728, storedHeight))
		file, err := faxtiff.Parse(data, maxPageCount)
		require.NoError(t, err)
		assert.Equal(t, image.Pt(1728, expectedHeight), file.Pages[0].SquarePixelSize())
	}
}

func FuzzParse(f *testing.F) {
	_, smallFile := buildSmallFile(204, image.Pt(21, 12))
	f.Add(smallFile)
	for _, name := range []string{"g4_fill_order_2.tif", "truncated_last_strip.tif"} {
		f.Add(documenttest.ReadFile(f, "inbound/"+name)[:600])
	}
	for _, name := range []string{"tiled_g3_2d", "tiled_packbits_lsb", "grey_alpha", "palette", "rgb_predictor", "jpeg_strips"} {
		f.Add(documenttest.ReadFile(f, "encodings/"+name+".tif"))
	}

	f.Fuzz(func(t *testing.T, data []byte) {
		file, err := faxtiff.Parse(data, 4)
		if err != nil {
			return
		}
		require.NotEmpty(t, file.Pages)
		for _, page := range file.Pages {
			page.IsTruncated()
			page.SquarePixelSize()
			require.Positive(t, page.EstimateDecodeBitsPerPixel())
			size := page.StoredSize()
			if min(size.X, size.Y) < 1 || max(size.X, size.Y) > 2200 {
				continue
			}
			if !page.IsFaxCoded() {
				_, _ = page.DecodeGray()
			} else if decoded, _, err := page.DecodeBitmap(); err == nil {
				require.Equal(t, size, decoded.Size())
			}
		}
	})
}
