package bitmap

import "image"

const (
	// Levels from whiteLevel up are paper, and levels up to blackLevel are ink.
	whiteLevel = 212
	blackLevel = 56

	// A pixel is on an edge if the levels within edgeRadius of it differ by edgeContrast or more.
	edgeRadius   = 2
	edgeContrast = 56

	illuminationBlockSize = 10
	// minPaperLevel stops NormalizeIllumination from turning a large dark shape into paper.
	minPaperLevel = 72
)

var bayerMatrix = [4][4]int{{0, 8, 2, 10}, {12, 4, 14, 6}, {3, 11, 1, 9}, {15, 7, 13, 5}}

// Halftone converts gray to black and white. An edge is thresholded between its two sides, so pale
// text and text on a coloured fill stay sharp. A flat mid-tone is dithered, so pictures keep their shading.
func Halftone(gray *image.Gray) *Bitmap {
	result := New(gray.Rect.Size())
	for y := range result.Height {
		row := result.Row(y)
		for x, level := range gray.Pix[y*gray.Stride:][:result.Width] {
			if level <= blackLevel || (level < whiteLevel && int(level) < computeThreshold(gray, x, y)) {
				row[x>>3] |= 0x80 >> (x & 7)
			}
		}
	}
	return result
}

func computeThreshold(gray *image.Gray, x, y int) int {
	window := image.Rect(x-edgeRadius, y-edgeRadius, x+edgeRadius+1, y+edgeRadius+1)
	darkest, lightest := findLevelRange(gray, window)
	if contrast := lightest - darkest; contrast >= edgeContrast {
		// Slightly above the midpoint, because a stroke that is too thin is worse than one too thick.
		return darkest + contrast*9/16
	}
	return blackLevel + (2*bayerMatrix[y&3][x&3]+1)*(whiteLevel-blackLevel)/32
}

func findLevelRange(gray *image.Gray, window image.Rectangle) (darkest, lightest int) {
	window = window.Intersect(gray.Rect)
	darkest = 0xFF
	for y := window.Min.Y; y < window.Max.Y; y++ {
		for _, level := range gray.Pix[y*gray.Stride:][window.Min.X:window.Max.X] {
			darkest, lightest = min(darkest, int(level)), max(lightest, int(level))
		}
	}
	return darkest, lightest
}

// NormalizeIllumination brightens a photo of a page in place, so that its paper is white in light
// and in shadow. The paper's level at a pixel is estimated as the lightest level near it.
func NormalizeIllumination(gray *image.Gray) {
	size := gray.Rect.Size()
	blocks := image.NewGray(image.Rect(0, 0, size.X/illuminationBlockSize+1, size.Y/illuminationBlockSize+1))
	columnCount, rowCount := blocks.Rect.Dx(), blocks.Rect.Dy()
	for y := range rowCount {
		for x := range columnCount {
			block := image.Rect(x*size.X/columnCount, y*size.Y/rowCount, (x+1)*size.X/columnCount, (y+1)*size.Y/rowCount)
			_, lightest := findLevelRange(gray, block)
			blocks.Pix[y*blocks.Stride+x] = byte(max(lightest, minPaperLevel))
		}
	}
	// A morphological closing fills dark shapes up to half an inch wide, such as bold headings, and leaves
	// the outline of a larger shadow where it is.
	blocks = filterBlocks(blocks, func(_, lightest int) int { return lightest })
	blocks = filterBlocks(blocks, func(darkest, _ int) int { return darkest })
	for index, paperLevel := range ResizeImage(blocks, size).Pix {
		gray.Pix[index] = byte(min(uint32(gray.Pix[index])*0xFF/uint32(paperLevel), 0xFF))
	}
}

func filterBlocks(blocks *image.Gray, selectLevel func(darkest, lightest int) int) *image.Gray {
	const radius = 5
	filtered := image.NewGray(blocks.Rect)
	for index := range filtered.Pix {
		x, y := index%filtered.Stride, index/filtered.Stride
		filtered.Pix[index] = byte(selectLevel(findLevelRange(blocks, image.Rect(x-radius, y-radius, x+radius+1, y+radius+1))))
	}
	return filtered
}
