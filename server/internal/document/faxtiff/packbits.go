package faxtiff

import (
	"bytes"
	"io"
)

const packBitsNoOperation = -128

// packBitsReader expands the run-length coding of TIFF 6.0, section 9.
type packBitsReader struct {
	data []byte
	// run is the unread part of the last run.
	run []byte
}

func (r *packBitsReader) Read(buffer []byte) (int, error) {
	for len(r.run) == 0 {
		if len(r.data) < 2 {
			return 0, io.EOF
		}
		switch header := int(int8(r.data[0])); {
		case header == packBitsNoOperation:
			r.data = r.data[1:]
		case header < 0:
			r.run, r.data = bytes.Repeat(r.data[1:2], 1-header), r.data[2:]
		default:
			endOffset := min(2+header, len(r.data))
			r.run, r.data = r.data[1:endOffset], r.data[endOffset:]
		}
	}
	byteCount := copy(buffer, r.run)
	r.run = r.run[byteCount:]
	return byteCount, nil
}
