package bitmap

import (
	"bytes"
	"compress/zlib"
	"crypto/subtle"
	"encoding/binary"
	"hash/crc32"
	"sync"
)

// PNGSignature is the first 8 bytes of a PNG file.
const PNGSignature = "\x89PNG\r\n\x1a\n"

// A zlib.Writer allocates about 1 MB of tables, more than the page that it compresses.
var compressorPool = sync.Pool{New: func() any {
	compressor, _ := zlib.NewWriterLevel(nil, zlib.BestSpeed) // Only an invalid level fails.
	return compressor
}}

// EncodePNG returns b as a 1-bit greyscale PNG. It writes the packed rows as they are, which
// image/png cannot do: that needs one byte per pixel and is several times slower.
func (b *Bitmap) EncodePNG() []byte {
	// Each PNG scanline is a filter byte (0, none) and the pixels, in which 1 is white.
	scanlines := make([]byte, (1+b.Stride)*b.Height)
	whiteRow := bytes.Repeat([]byte{0xFF}, b.Stride)
	for y := range b.Height {
		subtle.XORBytes(scanlines[y*(1+b.Stride)+1:], b.Row(y), whiteRow)
	}

	var compressed bytes.Buffer
	compressor := compressorPool.Get().(*zlib.Writer)
	defer compressorPool.Put(compressor)
	compressor.Reset(&compressed)
	_, _ = compressor.Write(scanlines) // Writes to a bytes.Buffer cannot fail.
	_ = compressor.Close()

	header := binary.BigEndian.AppendUint32(nil, uint32(b.Width))
	header = binary.BigEndian.AppendUint32(header, uint32(b.Height))
	header = append(header, 1, 0, 0, 0, 0) // Bit depth 1, greyscale, deflate, standard filters, not interlaced.

	file := appendChunk([]byte(PNGSignature), "IHDR", header)
	file = appendChunk(file, "IDAT", compressed.Bytes())
	return appendChunk(file, "IEND", nil)
}

func appendChunk(file []byte, chunkType string, content []byte) []byte {
	file = binary.BigEndian.AppendUint32(file, uint32(len(content)))
	typeOffset := len(file)
	file = append(append(file, chunkType...), content...)
	return binary.BigEndian.AppendUint32(file, crc32.ChecksumIEEE(file[typeOffset:]))
}
