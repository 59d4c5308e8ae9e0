package documenttest

import (
	"bytes"
	"image"
	"image/png"
	"testing"

	"github.com/stretchr/testify/require"
)

// DecodePage returns the pixels of a page or thumbnail that a Processor rendered.
func DecodePage(t testing.TB, pagePNG []byte) *image.Gray {
	t.Helper()
	decoded, err := png.Decode(bytes.NewReader(pagePNG))
	require.NoError(t, err)
	return decoded.(*image.Gray)
}

// FindInkBounds returns the smallest rectangle that holds every black pixel of page.
func FindInkBounds(page *image.Gray) image.Rectangle {
	var bounds image.Rectangle
	for y := range page.Rect.Dy() {
		row := page.Pix[y*page.Stride:][:page.Rect.Dx()]
		if firstX := bytes.IndexByte(row, 0); firstX >= 0 {
			bounds = bounds.Union(image.Rect(firstX, y, bytes.LastIndexByte(row, 0)+1, y+1))
		}
	}
	return bounds
}

// MeasureInk returns the left, top, right and bottom of FindInkBounds, as fractions of page.
func MeasureInk(page *image.Gray) []float64 {
	ink, width, height := FindInkBounds(page), float64(page.Rect.Dx()), float64(page.Rect.Dy())
	return []float64{float64(ink.Min.X) / width, float64(ink.Min.Y) / height, float64(ink.Max.X) / width, float64(ink.Max.Y) / height}
}

// MeasureDifference is MeasureInk for the pixels in which two pages of the same size differ.
func MeasureDifference(first, second *image.Gray) []float64 {
	difference := image.NewGray(first.Rect)
	for index, level := range first.Pix {
		difference.Pix[index] = ^(level ^ second.Pix[index])
	}
	return MeasureInk(difference)
}
