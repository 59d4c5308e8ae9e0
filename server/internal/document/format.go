package document

import (
	"bytes"
	"regexp"

	"faxroom/server/internal/document/bitmap"
	"faxroom/server/internal/document/faxtiff"
)

// Format is a file format, detected from content and never from a name.
type Format string

// The formats of a fax document.
const (
	FormatPDF  Format = "pdf"
	FormatTIFF Format = "tiff"
)

// An attachment can also be a picture.
const (
	formatJPEG    Format = "jpeg"
	formatPNG     Format = "png"
	formatGIF     Format = "gif"
	formatWebP    Format = "webp"
	formatUnknown Format = ""
)

// maxPDFHeaderOffset is how far into a file PDF readers look for the header.
const maxPDFHeaderOffset = 1024

var pdfPageObjectPattern = regexp.MustCompile(`/Type\s*/Page\b`)

// CountVisiblePDFPages counts the page objects of a PDF without the renderer. The result is only
// an estimate, because objects can be compressed or unused. It is 0 for a file that is cut short or
// is not a PDF.
func CountVisiblePDFPages(data []byte) int {
	if detectFormat(data) != FormatPDF || !bytes.HasSuffix(bytes.TrimSpace(data), []byte("%%EOF")) {
		return 0
	}
	return len(pdfPageObjectPattern.FindAllIndex(data, MaxPageCount+1))
}

func detectFormat(data []byte) Format {
	switch {
	case faxtiff.HasSignature(data):
		return FormatTIFF
	case bytes.HasPrefix(data, []byte(bitmap.PNGSignature)):
		return formatPNG
	case bytes.HasPrefix(data, []byte("\xFF\xD8\xFF")):
		return formatJPEG
	case bytes.HasPrefix(data, []byte("GIF87a")), bytes.HasPrefix(data, []byte("GIF89a")):
		return formatGIF
	case bytes.HasPrefix(data, []byte("RIFF")) && bytes.HasPrefix(data[min(len(data), 8):], []byte("WEBP")):
		return formatWebP
	case bytes.Contains(data[:min(len(data), maxPDFHeaderOffset)], []byte("%PDF-")):
		return FormatPDF
	default:
		return formatUnknown
	}
}
