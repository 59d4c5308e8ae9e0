package document

import (
	"bytes"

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
	formatUnknown Format = ""
)

// maxPDFHeaderOffset is how far into a file PDF readers look for the header.
const maxPDFHeaderOffset = 1024

func detectFormat(data []byte) Format {
	switch {
	case faxtiff.HasSignature(data):
		return FormatTIFF
	case bytes.HasPrefix(data, []byte(bitmap.PNGSignature)):
		return formatPNG
	case bytes.HasPrefix(data, []byte("\xFF\xD8\xFF")):
		return formatJPEG
	case bytes.Contains(data[:min(len(data), maxPDFHeaderOffset)], []byte("%PDF-")):
		return FormatPDF
	default:
		return formatUnknown
	}
}
