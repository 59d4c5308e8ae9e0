// Package ccitt decodes and encodes the fax codings of ITU-T T.4 (Group 3) and T.6 (Group 4).
//
// golang.org/x/image/ccitt cannot read received faxes reliably: it lacks two-dimensional Group 3
// and fill bits, and one noisy scan line loses the page. The names a0, a1, a2, b1 and b2 are those
// of T.4, section 4.2.1.3.
package ccitt

import "faxroom/server/internal/document/bitmap"

// Coding selects a variant of the fax coding.
type Coding int

// CodingModifiedHuffman is one-dimensional with byte-aligned rows and no end-of-line codes.
const (
	CodingModifiedHuffman Coding = iota
	CodingGroup3OneDimensional
	CodingGroup3TwoDimensional
	CodingGroup4
)

type decoder struct {
	bitReader
	width             int
	row, referenceRow transitions
	rowBitOffset      int
	hasEndOfLineCodes bool
}

// Decode draws the rows coded in data onto target, which must be white, and returns how many it
// decoded. That is less than target.Height if data ends early, or has an error after which the
// coding cannot resynchronise. Group 3 resynchronises at the next scan line.
func Decode(target *bitmap.Bitmap, data []byte, coding Coding) (rowCount int) {
	d := decoder{bitReader: bitReader{data: data}, width: target.Width}
	for y := range target.Height {
		d.row, d.referenceRow = d.referenceRow[:0], d.row
		if !d.decodeRow(coding) {
			return y
		}
		for index := 0; index < len(d.row); index += 2 {
			target.FillRun(y, d.row[index], d.row.get(index+1, d.width))
		}
	}
	return target.Height
}

func (d *decoder) decodeRow(coding Coding) bool {
	switch coding {
	case CodingGroup4:
		return d.decodeTwoDimensionalRow()
	case CodingModifiedHuffman:
		d.bitOffset = (d.bitOffset + 7) &^ 7
		return d.decodeOneDimensionalRow()
	default:
		return d.decodeGroup3Row(coding == CodingGroup3TwoDimensional)
	}
}

func (d *decoder) decodeGroup3Row(hasTagBit bool) bool {
	if d.hasEndOfLineCodes && !d.isAtEndOfLine() {
		// The previous row was damaged, and decoding it may have run past its end-of-line code.
		d.bitOffset = d.rowBitOffset
	}
	isOneDimensional := true
	for mustSkip := d.hasEndOfLineCodes; mustSkip || d.isAtEndOfLine(); mustSkip = false {
		if !d.skipPastEndOfLine() {
			return false
		}
		d.hasEndOfLineCodes = true
		if hasTagBit {
			isOneDimensional = d.peek(1) == 1
			d.bitOffset++
		}
	}
	d.rowBitOffset = d.bitOffset

	var isValid bool
	if isOneDimensional {
		isValid = d.decodeOneDimensionalRow()
	} else {
		isValid = d.decodeTwoDimensionalRow()
	}
	if !isValid && len(d.row)%2 == 1 {
		d.row = d.row[:len(d.row)-1] // The rest of a damaged row is white, not a black streak.
	}
	return isValid || d.hasEndOfLineCodes
}

func (d *decoder) decodeOneDimensionalRow() bool {
	for x := 0; x < d.width; {
		var isValid bool
		if x, isValid = d.decodeRun(x); !isValid {
			return false
		}
	}
	return true
}

func (d *decoder) decodeTwoDimensionalRow() bool {
	referenceIndex := 0
	for a0 := -1; a0 < d.width; {
		referenceIndex = d.referenceRow.findNext(referenceIndex, a0, len(d.row)&1)
		if offset, isVertical := d.readVerticalOffset(); isVertical {
			a1 := d.referenceRow.get(referenceIndex, d.width) + offset
			if a1 < max(a0, 0) || a1 > d.width {
				return false
			}
			d.row, a0 = d.row.add(a1), a1
		} else if d.skipCode(horizontalCode) {
			a0 = max(a0, 0)
			for range 2 {
				var isValid bool
				if a0, isValid = d.decodeRun(a0); !isValid {
					return false
				}
			}
		} else if d.skipCode(passCode) {
			a0 = d.referenceRow.get(referenceIndex+1, d.width)
		} else {
			return false
		}
	}
	return true
}

func (d *decoder) readVerticalOffset() (offset int, isVertical bool) {
	for _, offset := range [...]int{0, -1, 1, -2, 2, -3, 3} { // Most frequent first.
		if d.skipCode(verticalCodes[3+offset]) {
			return offset, true
		}
	}
	return 0, false
}

// decodeRun reads the run that starts at startX and records its end, clipped to the width.
func (d *decoder) decodeRun(startX int) (endX int, isValid bool) {
	lookup := &runLookup[len(d.row)&1]
	endX = startX
	for {
		entry := lookup[d.peek(maxCodeBitCount)]
		if entry.bitCount == 0 {
			return startX, false
		}
		d.bitOffset += int(entry.bitCount)
		endX = min(endX+int(entry.runLength), d.width)
		if entry.runLength < terminatingCodeCount {
			d.row = d.row.add(endX)
			return endX, true
		}
	}
}
