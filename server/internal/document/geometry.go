package document

import (
	"cmp"
	"image"
	"math"
	"slices"
)

const (
	// dotsPerInch is the horizontal resolution of a fax line, and that of every page that is composed.
	dotsPerInch   = 204
	pointsPerInch = 72
	faxLineWidth  = 1728
	// maxSentPageHeight is 40 inches.
	maxSentPageHeight = 40 * dotsPerInch
)

// Paper sizes in pixels.
var (
	letterSize = image.Pt(1734, 2244)
	a4Size     = image.Pt(1686, 2385)
	legalSize  = image.Pt(1734, 2856)
)

// A sizeFunc maps the upright size of a page, in square pixels, to the size to decode it at.
type sizeFunc func(size image.Point) image.Point

func keepSize(size image.Point) image.Point {
	return size
}

// fitPaper scales a page to fill its paper, upright, so a landscape page is reduced rather than turned.
func fitPaper(size image.Point) image.Point {
	return fitWithin(size, selectPaperSize(size))
}

// fitFaxLine scales a page to the width of a fax line, unless either side is about that long already.
func fitFaxLine(size image.Point) image.Point {
	isPaperWidth := func(length int) bool { return length >= a4Size.X && length <= letterSize.X }
	if (isPaperWidth(size.X) || isPaperWidth(size.Y)) && max(size.X, size.Y) <= maxSentPageHeight {
		return size
	}
	return fitWithin(size, image.Pt(faxLineWidth, maxSentPageHeight))
}

// selectPaperSize returns the portrait paper whose proportions are nearest to those of size.
func selectPaperSize(size image.Point) image.Point {
	measureDifference := func(paperSize image.Point) float64 {
		return math.Abs(float64(paperSize.X)/float64(paperSize.Y) - float64(size.X)/float64(size.Y))
	}
	return slices.MinFunc([]image.Point{letterSize, a4Size, legalSize}, func(first, second image.Point) int {
		return cmp.Compare(measureDifference(first), measureDifference(second))
	})
}

// fitWithin returns the largest size within maxSize that has the proportions of size.
func fitWithin(size, maxSize image.Point) image.Point {
	scale := min(float64(maxSize.X)/float64(size.X), float64(maxSize.Y)/float64(size.Y))
	return roundSize(float64(size.X)*scale, float64(size.Y)*scale)
}

func roundSize(width, height float64) image.Point {
	return image.Pt(max(int(math.Round(width)), 1), max(int(math.Round(height)), 1))
}

func convertToPoints(pixelCount int) float64 {
	return float64(pixelCount) * pointsPerInch / dotsPerInch
}
