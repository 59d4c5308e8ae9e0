package documenttest

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"image"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"faxroom/server/internal/document/bitmap"
	"faxroom/server/internal/document/faxtiff"
)

// LetterMediaBox is the mediaBox of a US Letter page.
const LetterMediaBox = "0 0 612 792"

// Tags for SetTIFFTag.
const (
	ImageWidthTag  = 256
	ImageLengthTag = 257
)

var tinyPage = bitmap.New(image.Pt(8, 8))

// BuildPNGHeader returns a tiny PNG that declares pixels which it does not hold.
func BuildPNGHeader(width, height uint32, bitDepth, colorType byte) []byte {
	data := tinyPage.EncodePNG()
	binary.BigEndian.PutUint32(data[16:], width)
	binary.BigEndian.PutUint32(data[20:], height)
	data[24], data[25] = bitDepth, colorType
	binary.BigEndian.PutUint32(data[29:], crc32.ChecksumIEEE(data[12:29]))
	return data
}

// BuildHugeTIFF returns a tiny TIFF that declares the largest possible dimensions.
func BuildHugeTIFF(t *testing.T) []byte {
	data := BuildTIFF(tinyPage)
	SetTIFFTag(t, data, ImageWidthTag, 0xFFFFFFFF)
	SetTIFFTag(t, data, ImageLengthTag, 0xFFFFFFFF)
	return data
}

// BuildLoopingTIFF returns a TIFF whose last directory links to its first.
func BuildLoopingTIFF() []byte {
	data := BuildTIFF(tinyPage, tinyPage)
	copy(data[len(data)-4:], data[4:8])
	return data
}

// BuildTIFF returns a Group 4 TIFF of pages.
func BuildTIFF(pages ...*bitmap.Bitmap) []byte {
	var writer faxtiff.Writer
	for _, page := range pages {
		writer.AddPage(page, 204)
	}
	return writer.Bytes()
}

// SetTIFFTag overwrites the value of a tag in the first directory of a little-endian file.
func SetTIFFTag(t *testing.T, data []byte, tag uint16, value uint32) {
	t.Helper()
	directory := data[binary.LittleEndian.Uint32(data[4:]):]
	for index := range int(binary.LittleEndian.Uint16(directory)) {
		if entry := directory[2+12*index:]; binary.LittleEndian.Uint16(entry) == tag {
			binary.LittleEndian.PutUint32(entry[8:], value)
			return
		}
	}
	require.Failf(t, "missing tag", "directory has no tag %d", tag)
}

// BuildPDF returns a PDF whose pages share one content stream. Its form XObject /Form has formContent.
// PDFium rebuilds the cross-reference table, which is left out.
func BuildPDF(pageCount int, mediaBox, content, formContent string) []byte {
	var kids, pages strings.Builder
	for index := range pageCount {
		fmt.Fprintf(&kids, "%d 0 R ", 5+index)
		fmt.Fprintf(&pages, "%d 0 obj <</Type/Page/Parent 2 0 R/Contents 3 0 R>> endobj\n", 5+index)
	}
	return fmt.Appendf(nil, `%%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Count %d/Kids[%s]/MediaBox[%s]/Resources<</XObject<</Form 4 0 R>>>>>> endobj
3 0 obj <</Length %d>> stream
%s
endstream endobj
4 0 obj <</Subtype/Form/BBox[%s]/Length %d>> stream
%s
endstream endobj
%strailer <</Root 1 0 R>>
%%%%EOF`, pageCount, kids.String(), mediaBox, len(content), content, mediaBox, len(formContent), formContent, pages.String())
}

// BuildMemoryHungryPDF returns a small PDF of one half-black page, whose content stream inflates
// to contentMegabytes.
func BuildMemoryHungryPDF(contentMegabytes int) []byte {
	// The bulk is an inline picture outside the page, which takes memory but no time to draw.
	header := fmt.Appendf(nil, "0 0 612 396 re f 1 0 0 1 -9 -9 cm BI /W 4096 /H %d /BPC 8 /CS /G ID ", 256*contentMegabytes)
	pixels := slices.Repeat([][]byte{make([]byte, 1<<20)}, contentMegabytes)
	content := Deflate(slices.Concat([][]byte{header}, pixels, [][]byte{[]byte(" EI")})...)
	return bytes.Replace(BuildPDF(1, LetterMediaBox, string(content), ""), []byte("3 0 obj <<"), []byte("3 0 obj <</Filter/FlateDecode"), 1)
}

// Deflate returns the zlib stream of the concatenated blocks.
func Deflate(blocks ...[]byte) []byte {
	// Neither a valid level nor a write to a buffer can fail.
	var compressed bytes.Buffer
	writer, _ := zlib.NewWriterLevel(&compressed, zlib.BestSpeed)
	for _, block := range blocks {
		_, _ = writer.Write(block)
	}
	_ = writer.Close()
	return compressed.Bytes()
}
