package faxtiff

import (
	"image"
	"math"

	"faxroom/server/internal/document/bitmap"
)

const (
	// maxPixelAspectRatio bounds a plausible ratio of the two resolutions; 408 x 98 dpi is 4.2.
	maxPixelAspectRatio = 5
	// maxStripCount bounds the work on a directory; a page has at most one strip per row.
	maxStripCount = 1 << 16

	faxWidth = 1728
	// A legal-size page at standard resolution has 1,372 rows; a letter page at fine has 2,156.
	maxStandardResolutionHeight = 1400
	standardPixelAspectRatio    = 204.0 / 98
)

// StoredSize returns the dimensions that the directory declares. They are not validated.
func (p Page) StoredSize() image.Point {
	return image.Pt(p.getValue(tagImageWidth, 0), p.getValue(tagImageLength, 0))
}

// SquarePixelSize returns StoredSize with its height scaled so that pixels are square.
func (p Page) SquarePixelSize() image.Point {
	size := p.StoredSize()
	aspectRatio := p.getRational(tagXResolution) / p.getRational(tagYResolution)
	if isPlausible := aspectRatio >= 1.0/maxPixelAspectRatio && aspectRatio <= maxPixelAspectRatio; !isPlausible {
		aspectRatio = 1
		if size.X == faxWidth && size.Y <= maxStandardResolutionHeight && p.IsFaxCoded() {
			aspectRatio = standardPixelAspectRatio
		}
	}
	return image.Pt(size.X, int(math.Ceil(float64(size.Y)*aspectRatio-0.01)))
}

// Orientation returns the transform that displays the stored pixels upright.
func (p Page) Orientation() bitmap.Orientation {
	return bitmap.Orientation(p.getValue(tagOrientation, int(bitmap.OrientationNormal)))
}

// EstimateDecodeBitsPerPixel returns the most memory that decoding the page can take, whatever its
// compressed data expands to.
func (p Page) EstimateDecodeBitsPerPixel() int {
	if p.IsFaxCoded() {
		return 4 // The packed page, and its scaled, oriented and encoded copies.
	}
	imageBits := max(min(p.getValue(tagBitsPerSample, 1), 16), 8)
	if p.getValue(tagSamplesPerPixel, 1) > 1 || p.getValue(tagPhotometric, 0) == photometricRGB {
		imageBits *= 4
	}
	// x/image/tiff expands one strip or tile at a time, to at most 64 bits a pixel, in a buffer that doubles.
	blockBits, height := 2*64, p.StoredSize().Y
	if rowsPerStrip := p.getValue(tagRowsPerStrip, 0); rowsPerStrip > 0 && rowsPerStrip < height && p.getValue(tagTileWidth, 0) == 0 {
		blockBits = blockBits*rowsPerStrip/height + 1
	}
	const grayCopyBits = 8
	return imageBits + blockBits + grayCopyBits
}

// IsTruncated reports whether the page's pixel data extends past the end of the file.
func (p Page) IsTruncated() bool {
	_, isTruncated := p.getStrips(p.data)
	return isTruncated
}

// getStrips returns the page's strips as slices of data, which is p.data or a copy of it.
func (p Page) getStrips(data []byte) (strips [][]byte, isTruncated bool) {
	offsets := p.getValues(tagStripOffsets, maxStripCount)
	byteCounts := p.getValues(tagStripByteCounts, maxStripCount)
	for index, offset := range offsets {
		// Some writers leave the byte count out or at zero, so the strip runs up to whatever follows.
		endOffset := max(len(data), offset+1)
		if index < len(byteCounts) && byteCounts[index] > 0 {
			endOffset = offset + byteCounts[index]
		} else if index+1 < len(offsets) && offsets[index+1] >= offset {
			endOffset = offsets[index+1]
		}
		isTruncated = isTruncated || endOffset > len(data)
		strips = append(strips, data[min(offset, len(data)):min(endOffset, len(data))])
	}
	return strips, isTruncated
}

// ReadEXIFOrientation returns the Orientation tag of an EXIF block, which has the layout of a TIFF file.
func ReadEXIFOrientation(exif []byte) bitmap.Orientation {
	const maxDirectoryCount = 8
	file, err := Parse(exif, maxDirectoryCount)
	if err != nil {
		return bitmap.OrientationNormal
	}
	return file.Pages[0].Orientation()
}
