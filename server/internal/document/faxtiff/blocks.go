package faxtiff

import (
	"bytes"
	"fmt"
	"image"
	"math/bits"
)

const (
	fillOrderLSBFirst = 2

	// maxBlockCount bounds the work on a directory; a page has at most one strip per row.
	maxBlockCount = 1 << 16
	// maxBlockOverlap bounds the blocks' total size, as a multiple of the file's size. Otherwise
	// thousands of blocks could each name the whole file.
	maxBlockOverlap = 8
	// maxTileOverhang is how far a tile may exceed the page's width or height, in pixels.
	maxTileOverhang = 1024
)

// A block is a strip or a tile: a rectangle of the page that is compressed on its own.
type block struct {
	// bounds ends at the page's last row, but a tile's can extend past its last column.
	bounds image.Rectangle
	data   []byte
}

// IsTruncated reports whether the page's pixel data extends past the end of the file.
func (p Page) IsTruncated() bool {
	_, isTruncated := p.getBlockData()
	return isTruncated
}

func (p Page) isTiled() bool {
	return p.getValue(tagTileWidth, 0) != 0
}

// getBlockSize returns the size of a tile, or of every strip but the last.
func (p Page) getBlockSize() image.Point {
	if p.isTiled() {
		return image.Pt(p.getValue(tagTileWidth, 0), p.getValue(tagTileLength, 0))
	}
	size := p.StoredSize()
	if rowsPerStrip := p.getValue(tagRowsPerStrip, 0); rowsPerStrip > 0 && len(p.getValues(tagStripOffsets, 2)) > 1 {
		size.Y = min(rowsPerStrip, size.Y)
	}
	return size
}

// listBlocks returns the blocks that the file has, in reading order. They may not cover the page.
func (p Page) listBlocks() ([]block, error) {
	pageSize, blockSize := p.StoredSize(), p.getBlockSize()
	if overhang := blockSize.Sub(pageSize); min(blockSize.X, blockSize.Y) < 1 || max(overhang.X, overhang.Y) > maxTileOverhang {
		return nil, fmt.Errorf("TIFF page of size %v has blocks of size %v", pageSize, blockSize)
	}
	var blocks []block
	var origin image.Point
	byteCount := 0
	blockData, _ := p.getBlockData()
	for _, data := range blockData {
		if byteCount += len(data); byteCount > maxBlockOverlap*len(p.data) {
			return nil, fmt.Errorf("TIFF blocks exceed %d bytes in a file of %d bytes", byteCount, len(p.data))
		}
		blocks = append(blocks, block{image.Rect(origin.X, origin.Y, origin.X+blockSize.X, min(origin.Y+blockSize.Y, pageSize.Y)), data})
		if origin.X += blockSize.X; origin.X >= pageSize.X {
			origin = image.Pt(0, origin.Y+blockSize.Y)
		}
		if origin.Y >= pageSize.Y {
			break
		}
	}
	return blocks, nil
}

func (p Page) getBlockData() (blockData [][]byte, isTruncated bool) {
	offsets, byteCounts := p.getValues(tagStripOffsets, maxBlockCount), p.getValues(tagStripByteCounts, maxBlockCount)
	if p.isTiled() {
		offsets, byteCounts = p.getValues(tagTileOffsets, maxBlockCount), p.getValues(tagTileByteCounts, maxBlockCount)
	}
	for index, offset := range offsets {
		// Some writers leave the byte count out or at zero, so the block runs up to whatever follows.
		endOffset := max(len(p.data), offset+1)
		if index < len(byteCounts) && byteCounts[index] > 0 {
			endOffset = offset + byteCounts[index]
		} else if index+1 < len(offsets) && offsets[index+1] >= offset {
			endOffset = offsets[index+1]
		}
		isTruncated = isTruncated || endOffset > len(p.data)
		blockData = append(blockData, p.data[min(offset, len(p.data)):min(endOffset, len(p.data))])
	}
	return blockData, isTruncated
}

// applyFillOrder returns data with the most significant bit of each byte first.
func (p Page) applyFillOrder(data []byte) []byte {
	if p.getValue(tagFillOrder, 0) != fillOrderLSBFirst {
		return data
	}
	reversed := bytes.Clone(data)
	for index, value := range data {
		reversed[index] = bits.Reverse8(value)
	}
	return reversed
}
