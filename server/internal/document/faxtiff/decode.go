package faxtiff

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"math/bits"

	"golang.org/x/image/tiff"

	"faxroom/server/internal/document/bitmap"
	"faxroom/server/internal/document/ccitt"
)

const (
	compressionModifiedHuffman = 2
	compressionGroup3          = 3
	compressionGroup4          = 4

	photometricMinIsWhite  = 0
	photometricMinIsBlack  = 1
	photometricRGB         = 2
	fillOrderLSBFirst      = 2
	t4OptionTwoDimensional = 1

	// maxStripOverlap bounds the strips' total size, as a multiple of the file's size. Otherwise
	// thousands of strips could each name the whole file.
	maxStripOverlap = 8
)

// IsFaxCoded reports whether DecodeBitmap applies to the page. Otherwise DecodeImage does.
func (p Page) IsFaxCoded() bool {
	_, isFaxCoded := p.getCoding()
	return isFaxCoded && p.getValue(tagStripOffsets, 0) != 0
}

func (p Page) getCoding() (coding ccitt.Coding, isFaxCoded bool) {
	switch p.getValue(tagCompression, 0) {
	case compressionModifiedHuffman:
		return ccitt.CodingModifiedHuffman, true
	case compressionGroup3:
		if p.getValue(tagT4Options, 0)&t4OptionTwoDimensional != 0 {
			return ccitt.CodingGroup3TwoDimensional, true
		}
		return ccitt.CodingGroup3OneDimensional, true
	case compressionGroup4:
		return ccitt.CodingGroup4, true
	default:
		return 0, false
	}
}

// DecodeBitmap decodes a fax-coded page at its StoredSize, which the caller must have bounded.
// Rows that did not arrive are white, and make the page incomplete.
func (p Page) DecodeBitmap() (page *bitmap.Bitmap, isIncomplete bool, err error) {
	strips, isTruncated := p.getStrips(p.data)
	if err := p.checkStripOverlap(strips); err != nil {
		return nil, false, err
	}
	page = bitmap.New(p.StoredSize())
	coding, _ := p.getCoding()
	isLSBFirst := p.getValue(tagFillOrder, 0) == fillOrderLSBFirst
	isInverted := p.getValue(tagPhotometric, photometricMinIsWhite) == photometricMinIsBlack
	rowsPerStrip := p.getValue(tagRowsPerStrip, 0)
	if rowsPerStrip == 0 || len(strips) == 1 {
		rowsPerStrip = page.Height
	}

	missingRowCount := page.Height
	for index, strip := range strips {
		startY := index * rowsPerStrip
		if startY >= page.Height {
			break
		}
		if isLSBFirst {
			strip = bytes.Clone(strip)
			reverseBits(strip)
		}
		rowCount := ccitt.Decode(page.SliceRows(startY, min(startY+rowsPerStrip, page.Height)), strip, coding)
		if isInverted {
			page.SliceRows(startY, startY+rowCount).Invert()
		}
		missingRowCount -= rowCount
	}
	if missingRowCount == page.Height {
		return nil, false, errors.New("TIFF page has no decodable row")
	}
	// Line noise can merge two scan lines, so a whole page may be a few rows short.
	return page, missingRowCount > page.Height/100 || (isTruncated && missingRowCount > 0), nil
}

// DecodeImage decodes a page that is not fax-coded at its StoredSize, which the caller must have bounded.
func (p Page) DecodeImage() (image.Image, error) {
	// x/image/tiff reads only the first directory and ignores FillOrder, so it gets an edited copy.
	data := bytes.Clone(p.data)
	p.byteOrder.PutUint32(data[4:], uint32(p.offset))
	if _, isFaxCoded := p.getCoding(); !isFaxCoded && p.getValue(tagFillOrder, 0) == fillOrderLSBFirst {
		strips, _ := p.getStrips(data)
		if err := p.checkStripOverlap(strips); err != nil {
			return nil, err
		}
		for _, strip := range strips {
			reverseBits(strip)
		}
	}
	config, err := tiff.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return nil, err
	}
	if size := image.Pt(config.Width, config.Height); size != p.StoredSize() {
		return nil, fmt.Errorf("TIFF directory declares both size %v and size %v", p.StoredSize(), size)
	}
	return tiff.Decode(bytes.NewReader(data))
}

func (p Page) checkStripOverlap(strips [][]byte) error {
	byteCount := 0
	for _, strip := range strips {
		byteCount += len(strip)
	}
	if byteCount > maxStripOverlap*len(p.data) {
		return fmt.Errorf("TIFF strips total %d bytes in a file of %d bytes", byteCount, len(p.data))
	}
	return nil
}

func reverseBits(data []byte) {
	for index, value := range data {
		data[index] = bits.Reverse8(value)
	}
}
