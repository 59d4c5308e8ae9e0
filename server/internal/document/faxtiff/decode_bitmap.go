package faxtiff

import (
	"errors"
	"image"

	"faxroom/server/internal/document/bitmap"
	"faxroom/server/internal/document/ccitt"
)

const t4OptionTwoDimensional = 1

// IsFaxCoded reports whether DecodeBitmap applies to the page. Otherwise DecodeGray does.
func (p Page) IsFaxCoded() bool {
	_, isFaxCoded := p.getCoding()
	return isFaxCoded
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
	blocks, err := p.listBlocks()
	if err != nil {
		return nil, false, err
	}
	page = bitmap.New(p.StoredSize())
	decodedPixelCount := 0
	for _, block := range blocks {
		columnCount := min(block.bounds.Max.X, page.Width) - block.bounds.Min.X
		decodedPixelCount += columnCount * p.drawFaxBlock(page, block)
	}
	if decodedPixelCount == 0 {
		return nil, false, errors.New("TIFF page has no decodable row")
	}
	missingRowCount := page.Height - decodedPixelCount/page.Width
	// Line noise can merge two scan lines, so a whole page may be a few rows short.
	return page, missingRowCount > page.Height/100 || (missingRowCount > 0 && p.IsTruncated()), nil
}

func (p Page) drawFaxBlock(page *bitmap.Bitmap, block block) (rowCount int) {
	rows := page.SliceRows(block.bounds.Min.Y, block.bounds.Max.Y)
	if block.bounds.Dx() == page.Width {
		return p.decodeFaxRows(rows, block.data)
	}
	tile := bitmap.New(image.Pt(block.bounds.Dx(), rows.Height))
	rowCount = p.decodeFaxRows(tile, block.data)
	for x, y := range tile.BlackPixels {
		rows.SetBlack(block.bounds.Min.X+x, y)
	}
	return rowCount
}

func (p Page) decodeFaxRows(target *bitmap.Bitmap, data []byte) (rowCount int) {
	coding, _ := p.getCoding()
	rowCount = ccitt.Decode(target, p.applyFillOrder(data), coding)
	if p.getValue(tagPhotometric, photometricMinIsWhite) == photometricMinIsBlack {
		target.SliceRows(0, rowCount).Invert()
	}
	return rowCount
}
