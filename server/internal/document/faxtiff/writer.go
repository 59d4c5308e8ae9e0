package faxtiff

import (
	"encoding/binary"
	"image"

	"faxroom/server/internal/document/bitmap"
	"faxroom/server/internal/document/ccitt"
)

const (
	subfileTypePage    = 2
	resolutionUnitInch = 2
)

// Writer builds a multi-page Group 4 TIFF file. The zero value is ready to use.
type Writer struct {
	data []byte
	// linkOffset is where the offset of the next directory goes.
	linkOffset int
}

// AddPage appends page, whose pixels are square at dotsPerInch.
func (w *Writer) AddPage(page *bitmap.Bitmap, dotsPerInch int) {
	w.AddEncodedPage(ccitt.EncodeGroup4(page), page.Size(), dotsPerInch)
}

// AddEncodedPage is AddPage for a page of size that ccitt.EncodeGroup4 has encoded as strip.
func (w *Writer) AddEncodedPage(strip []byte, size image.Point, dotsPerInch int) {
	byteOrder := binary.LittleEndian
	if w.data == nil {
		w.data, w.linkOffset = byteOrder.AppendUint32([]byte(littleEndianSignature), 0), len(littleEndianSignature)
	}
	stripOffset := len(w.data)
	w.data = append(w.data, strip...)
	w.data = append(w.data, make([]byte, len(w.data)%2)...) // Offsets must be even.

	resolutionOffset := len(w.data)
	w.data = byteOrder.AppendUint32(byteOrder.AppendUint32(w.data, uint32(dotsPerInch)), 1)

	entries := []struct {
		tag, fieldType uint16
		value          int
	}{
		{tagNewSubfileType, typeLong, subfileTypePage},
		{tagImageWidth, typeLong, size.X},
		{tagImageLength, typeLong, size.Y},
		{tagBitsPerSample, typeShort, 1},
		{tagCompression, typeShort, compressionGroup4},
		{tagPhotometric, typeShort, photometricMinIsWhite},
		{tagStripOffsets, typeLong, stripOffset},
		{tagSamplesPerPixel, typeShort, 1},
		{tagRowsPerStrip, typeLong, size.Y},
		{tagStripByteCounts, typeLong, len(strip)},
		{tagXResolution, typeRational, resolutionOffset},
		{tagYResolution, typeRational, resolutionOffset},
		{tagResolutionUnit, typeShort, resolutionUnitInch},
	}
	byteOrder.PutUint32(w.data[w.linkOffset:], uint32(len(w.data)))
	w.data = byteOrder.AppendUint16(w.data, uint16(len(entries)))
	for _, entry := range entries {
		w.data = byteOrder.AppendUint16(byteOrder.AppendUint16(w.data, entry.tag), entry.fieldType)
		w.data = byteOrder.AppendUint32(byteOrder.AppendUint32(w.data, 1), uint32(entry.value))
	}
	w.linkOffset = len(w.data)
	w.data = byteOrder.AppendUint32(w.data, 0)
}

// Bytes returns the file with the pages added so far.
func (w *Writer) Bytes() []byte {
	return w.data
}
