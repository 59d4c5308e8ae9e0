package faxtiff

import (
	"image"
	"math"

	"faxroom/server/internal/document/bitmap"
)

const (
	// maxPixelAspectRatio bounds a plausible ratio of the two resolutions; 408 x 98 dpi is 4.2.
	maxPixelAspectRatio = 5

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
	const grayBits = 2 * 8 // The page, and its scaled copy.
	if p.getValue(tagCompression, compressionNone) != compressionJPEG {
		return grayBits
	}
	// image/jpeg decodes a whole block, and keeps 32 bits for each of up to 4 samples of a progressive one.
	const jpegBits = 4*32 + 64
	pageSize, blockSize := p.StoredSize(), p.getBlockSize()
	blockFraction := float64(blockSize.X) * float64(blockSize.Y) / max(float64(pageSize.X)*float64(pageSize.Y), 1)
	return grayBits + int(math.Ceil(min(jpegBits*blockFraction, math.MaxInt32)))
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
