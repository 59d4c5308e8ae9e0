// Package faxtiff reads and writes multi-page TIFF files as fax equipment writes them: with
// non-square pixels, either bit order, unsorted tags, and sometimes cut short.
package faxtiff

import (
	"bytes"
	"encoding/binary"
	"errors"
	"fmt"
)

const (
	typeByte      = 1
	typeShort     = 3
	typeLong      = 4
	typeRational  = 5
	typeUndefined = 7

	headerSize = 8
	entrySize  = 12

	littleEndianSignature = "II*\x00"
	bigEndianSignature    = "MM\x00*"
)

// valueSizes maps a field type to the size of one value in bytes.
var valueSizes = map[uint16]int{typeByte: 1, typeShort: 2, typeLong: 4, typeRational: 8, typeUndefined: 1}

// ErrTooManyPages is returned by Parse for a file with more than maxPageCount pages.
var ErrTooManyPages = errors.New("TIFF page count exceeds maxPageCount")

// ErrUnsupported means that a file is valid, but uses a feature that this package does not read.
var ErrUnsupported = errors.New("TIFF feature is unsupported")

// File is the list of a TIFF file's pages.
type File struct {
	Pages []Page
	// IsTruncated reports that the chain of directories leads past the end of the file.
	IsTruncated bool
}

// Page is one image file directory (IFD). Its tags are read on demand.
type Page struct {
	data      []byte
	byteOrder binary.ByteOrder
	entries   []byte
}

// HasSignature reports whether data starts with a TIFF or BigTIFF header.
func HasSignature(data []byte) bool {
	return bytes.HasPrefix(data, []byte(littleEndianSignature)) || bytes.HasPrefix(data, []byte(bigEndianSignature)) || isBigTIFF(data)
}

func isBigTIFF(data []byte) bool {
	return bytes.HasPrefix(data, []byte("II+\x00")) || bytes.HasPrefix(data, []byte("MM\x00+"))
}

// Parse walks the chain of directories in data without decoding any pixels.
func Parse(data []byte, maxPageCount int) (File, error) {
	if len(data) < headerSize || !HasSignature(data) {
		return File{}, errors.New("data has no TIFF header")
	}
	if isBigTIFF(data) {
		return File{}, fmt.Errorf("%w: BigTIFF", ErrUnsupported)
	}
	var byteOrder binary.ByteOrder = binary.LittleEndian
	if data[0] == bigEndianSignature[0] {
		byteOrder = binary.BigEndian
	}

	var file File
	visitedOffsets := map[int]bool{}
	for offset := int(byteOrder.Uint32(data[4:])); offset != 0; {
		if visitedOffsets[offset] {
			return File{}, fmt.Errorf("TIFF directory chain loops at offset %d", offset)
		}
		visitedOffsets[offset] = true
		page, nextOffset, ok := readDirectory(data, byteOrder, offset)
		if !ok {
			file.IsTruncated = true
			break
		}
		if isThumbnail := page.getValue(tagNewSubfileType, 0)&1 == 1; !isThumbnail {
			file.Pages = append(file.Pages, page)
		}
		// Each page may have one thumbnail directory.
		if len(file.Pages) > maxPageCount || len(visitedOffsets) > 2*maxPageCount {
			return File{}, ErrTooManyPages
		}
		offset = nextOffset
	}
	if len(file.Pages) == 0 {
		return File{}, errors.New("TIFF has no readable directory")
	}
	return file, nil
}

func readDirectory(data []byte, byteOrder binary.ByteOrder, offset int) (page Page, nextOffset int, ok bool) {
	entriesOffset := offset + 2
	if offset < headerSize || entriesOffset > len(data) {
		return Page{}, 0, false
	}
	endOffset := entriesOffset + entrySize*int(byteOrder.Uint16(data[offset:]))
	if endOffset == entriesOffset || endOffset+4 > len(data) {
		return Page{}, 0, false
	}
	page = Page{data: data, byteOrder: byteOrder, entries: data[entriesOffset:endOffset]}
	return page, int(byteOrder.Uint32(data[endOffset:])), true
}

// getValues returns up to maxCount values of tag, or nil if it is absent or lies outside the file.
// A rational counts as two values, its numerator and its denominator.
func (p Page) getValues(tag uint16, maxCount int) []int {
	content, valueSize := p.findField(tag)
	var values []int
	for ; len(content) > 0 && len(values) < maxCount; content = content[valueSize:] {
		switch valueSize {
		case 1:
			values = append(values, int(content[0]))
		case 2:
			values = append(values, int(p.byteOrder.Uint16(content)))
		default:
			values = append(values, int(p.byteOrder.Uint32(content)))
		}
	}
	return values
}

func (p Page) findField(tag uint16) (content []byte, valueSize int) {
	for entry := p.entries; len(entry) > 0; entry = entry[entrySize:] {
		if p.byteOrder.Uint16(entry) != tag {
			continue
		}
		valueSize = valueSizes[p.byteOrder.Uint16(entry[2:])]
		contentSize := valueSize * int(p.byteOrder.Uint32(entry[4:]))
		if contentSize <= 4 {
			return entry[8 : 8+contentSize], valueSize
		}
		if offset := int(p.byteOrder.Uint32(entry[8:])); offset+contentSize <= len(p.data) {
			return p.data[offset : offset+contentSize], min(valueSize, 4)
		}
	}
	return nil, 0
}

func (p Page) getValue(tag uint16, defaultValue int) int {
	if values := p.getValues(tag, 1); len(values) == 1 {
		return values[0]
	}
	return defaultValue
}

// getRational returns 0 for a tag that is absent or has a zero denominator.
func (p Page) getRational(tag uint16) float64 {
	values := p.getValues(tag, 2)
	if len(values) == 1 {
		return float64(values[0])
	}
	if len(values) == 0 || values[1] == 0 {
		return 0
	}
	return float64(values[0]) / float64(values[1])
}
