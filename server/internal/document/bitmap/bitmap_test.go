package bitmap_test

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/document/bitmap"
)

func buildAsymmetricBitmap() *bitmap.Bitmap {
	page := bitmap.New(image.Pt(21, 5))
	page.FillRun(0, 1, 19)
	page.FillRun(3, 2, 4)
	return page
}

func fillGray(target *image.Gray, rectangle image.Rectangle, level byte) {
	draw.Draw(target, rectangle, image.NewUniform(color.Gray{Y: level}), image.Point{}, draw.Src)
}

func countBlackPixels(page *bitmap.Bitmap) int {
	count := 0
	for range page.BlackPixels {
		count++
	}
	return count
}

func TestFillRunIsClippedToTheBitmap(t *testing.T) {
	t.Parallel()
	actual := bitmap.New(image.Pt(10, 1))
	actual.FillRun(0, -5, 50)
	actual.FillRun(1, 0, 5)

	assert.Equal(t, []byte{0xFF, 0xC0}, actual.Pixels)
}

func TestInvertKeepsPaddingZero(t *testing.T) {
	t.Parallel()
	actual := bitmap.New(image.Pt(10, 1))
	actual.Invert()

	assert.Equal(t, []byte{0xFF, 0xC0}, actual.Pixels)
}

func TestEncodedPNGIsReadByTheStandardLibrary(t *testing.T) {
	t.Parallel()
	expected := buildAsymmetricBitmap()

	actual, err := png.Decode(bytes.NewReader(expected.EncodePNG()))

	require.NoError(t, err)
	assert.Equal(t, expected, bitmap.Halftone(actual.(*image.Gray)))
}

func TestOrientationsMatchAnotherImplementation(t *testing.T) {
	t.Parallel()
	page := buildAsymmetricBitmap()
	// imaging names its rotations counter-clockwise.
	for orientation, transform := range map[bitmap.Orientation]func(image.Image) *image.NRGBA{
		0: imaging.Clone, 1: imaging.Clone, 2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV,
		5: imaging.Transpose, 6: imaging.Rotate270, 7: imaging.Transverse, 8: imaging.Rotate90, 9: imaging.Clone,
	} {
		transformed := transform(page.ResizeToGray(page.Size()))
		expected := bitmap.Halftone(bitmap.ResizeImage(transformed, transformed.Rect.Size()))

		assert.Equal(t, expected, page.Orient(orientation), "orientation %d", orientation)
	}
}

func TestReducingTheHeightKeepsThinLines(t *testing.T) {
	t.Parallel()
	page := bitmap.New(image.Pt(8, 4))
	page.FillRun(1, 0, 8)

	assert.Equal(t, []byte{0xFF, 0}, page.Scale(image.Pt(8, 2)).Pixels)
}

func TestTransparentPixelsBecomeWhite(t *testing.T) {
	t.Parallel()
	picture := image.NewNRGBA(image.Rect(0, 0, 2, 1))
	picture.Set(1, 0, color.Black)

	assert.Equal(t, []byte{0xFF, 0}, bitmap.ResizeImage(picture, image.Pt(2, 1)).Pix)
}

func TestHalftoneDrawsAPaleStrokeSolid(t *testing.T) {
	t.Parallel()
	gray := image.NewGray(image.Rect(0, 0, 32, 32))
	fillGray(gray, gray.Rect, 255)
	fillGray(gray, image.Rect(10, 0, 13, 32), 180)

	assert.Equal(t, 3*32, countBlackPixels(bitmap.Halftone(gray)))
}

func TestHalftoneDithersAFlatMidTone(t *testing.T) {
	t.Parallel()
	gray := image.NewGray(image.Rect(0, 0, 32, 32))
	fillGray(gray, gray.Rect, 134)

	assert.Equal(t, 32*32/2, countBlackPixels(bitmap.Halftone(gray)))
}

func TestShadowBecomesPaperAndInkWithinItRemains(t *testing.T) {
	t.Parallel()
	gray := image.NewGray(image.Rect(0, 0, 1200, 100))
	for x := range 1200 {
		fillGray(gray, image.Rect(x, 0, x+1, 100), byte(240-x/8))
	}
	fillGray(gray, image.Rect(1000, 20, 1040, 60), 20)

	bitmap.NormalizeIllumination(gray)

	assert.Equal(t, 40*40, countBlackPixels(bitmap.Halftone(gray)))
}
