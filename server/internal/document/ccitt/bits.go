package ccitt

import (
	"encoding/binary"
	"math/bits"
)

// endOfLineZeroCount is the least number of zero bits in an end-of-line code. No other sequence of
// codes has as many in a row.
const endOfLineZeroCount = 11

// bitReader reads most significant bit first, and reads zeros past the end of data.
type bitReader struct {
	data      []byte
	bitOffset int
}

// peek returns the next bitCount bits, at most 25, without consuming them.
func (r *bitReader) peek(bitCount int) uint32 {
	var window [4]byte
	if index := r.bitOffset >> 3; index+len(window) <= len(r.data) {
		window = [4]byte(r.data[index:])
	} else if index < len(r.data) {
		copy(window[:], r.data[index:])
	}
	return binary.BigEndian.Uint32(window[:]) << (r.bitOffset & 7) >> (32 - bitCount)
}

// skipCode consumes expected if it is next.
func (r *bitReader) skipCode(expected code) bool {
	if r.peek(expected.bitCount) != expected.value {
		return false
	}
	r.bitOffset += expected.bitCount
	return true
}

func (r *bitReader) isAtEndOfLine() bool {
	return r.peek(endOfLineZeroCount) == 0
}

// skipPastEndOfLine consumes everything up to and including the next end-of-line code, and
// reports whether there was one.
func (r *bitReader) skipPastEndOfLine() bool {
	zeroCount := 0
	for r.bitOffset < len(r.data)*8 {
		leadingZeroCount := bits.LeadingZeros16(uint16(r.peek(16)))
		zeroCount += leadingZeroCount
		r.bitOffset += leadingZeroCount
		if leadingZeroCount == 16 {
			continue
		}
		r.bitOffset++
		if zeroCount >= endOfLineZeroCount {
			return true
		}
		zeroCount = 0
	}
	return false
}

type bitWriter struct {
	data     []byte
	bitCount int
}

func (w *bitWriter) writeCode(next code) {
	for shift := next.bitCount - 1; shift >= 0; shift-- {
		if w.bitCount&7 == 0 {
			w.data = append(w.data, 0)
		}
		w.data[w.bitCount>>3] |= byte(next.value>>shift&1) << (7 - w.bitCount&7)
		w.bitCount++
	}
}
