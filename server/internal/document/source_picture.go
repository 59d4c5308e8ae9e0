package document

import (
	"bytes"
	"cmp"
	"context"
	"encoding/binary"
	"image"
	"image/color"
	_ "image/gif" // The blank imports register their formats for image.Decode.
	_ "image/jpeg"
	_ "image/png"
	"io"

	_ "golang.org/x/image/webp"

	"faxroom/server/internal/document/bitmap"
	"faxroom/server/internal/document/faxtiff"
)

const (
	jpegMarkerProgressiveFrame = 0xC2
	jpegMarkerStartOfScan      = 0xDA
	jpegMarkerEXIF             = 0xE1
	pngInterlaceOffset         = 28
)

// pictureSource is a JPEG, PNG, GIF or WebP file. Its one page is an animated GIF's first frame.
type pictureSource struct {
	processor   *Processor
	data        []byte
	size        image.Point
	orientation bitmap.Orientation
	// bitsPerPixel is what the decoder holds at its peak.
	bitsPerPixel int
}

func (p *Processor) openPicture(data []byte, format Format) (source, error) {
	config, _, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return nil, wrapMalformed(err)
	}
	picture := &pictureSource{
		processor:    p,
		data:         data,
		size:         image.Pt(config.Width, config.Height),
		bitsPerPixel: getBitsPerPixel(config.ColorModel),
	}
	switch format {
	case formatJPEG:
		picture.readJPEGSegments()
	case formatPNG:
		if isInterlaced := data[pngInterlaceOffset] != 0; isInterlaced {
			picture.bitsPerPixel *= 2
		}
	case formatWebP:
		// The header does not tell whether the coding is lossless, which is decoded via copies.
		picture.bitsPerPixel = 96
	}
	return picture, checkPageSize(picture.size)
}

func getBitsPerPixel(model color.Model) int {
	if _, isPaletted := model.(color.Palette); isPaletted {
		return 8
	}
	switch model {
	case color.YCbCrModel:
		return 24
	case color.RGBA64Model, color.NRGBA64Model, color.Gray16Model, color.CMYKModel:
		return 64 // 16-bit grey becomes NRGBA64 if it has a transparent level, and CMYK is decoded via a copy.
	default:
		return 32
	}
}

// readJPEGSegments reads what image/jpeg does not report: the orientation, and progressive coding,
// for which the decoder keeps 32 bits for every sample.
func (s *pictureSource) readJPEGSegments() {
	for rest := s.data[2:]; len(rest) >= 4 && rest[1] != jpegMarkerStartOfScan; {
		marker := rest[1]
		if isPadding := rest[0] != 0xFF || marker == 0xFF || marker == 0; isPadding {
			rest = rest[1:]
			continue
		}
		endOffset := min(2+max(int(binary.BigEndian.Uint16(rest[2:])), 2), len(rest))
		if exif, isEXIF := bytes.CutPrefix(rest[4:endOffset], []byte("Exif\x00\x00")); isEXIF && marker == jpegMarkerEXIF {
			s.orientation = faxtiff.ReadEXIFOrientation(exif)
		}
		if marker == jpegMarkerProgressiveFrame {
			s.bitsPerPixel += 3 * 32
		}
		rest = rest[endOffset:]
	}
}

func (s *pictureSource) countPages() int   { return 1 }
func (s *pictureSource) isTruncated() bool { return false }
func (s *pictureSource) close()            {}

func (s *pictureSource) decodePage(ctx context.Context, _ int, selectSize sizeFunc) (decodedPage, error) {
	release, err := s.processor.reserveMemory(ctx, s.size, s.bitsPerPixel)
	if err != nil {
		return decodedPage{}, err
	}
	defer release()
	picture, _, err := image.Decode(contextReader{ctx: ctx, reader: bytes.NewReader(s.data)})
	if err != nil {
		return decodedPage{}, cmp.Or(ctx.Err(), wrapMalformed(err))
	}
	gray := bitmap.ResizeImage(picture, selectStoredSize(s.size, s.orientation, selectSize))
	bitmap.NormalizeIllumination(gray)
	return decodedPage{Bitmap: bitmap.Halftone(gray).Orient(s.orientation)}, nil
}

// contextReader stops a decoder when ctx ends. A progressive JPEG with thousands of scans would
// otherwise run for minutes.
type contextReader struct {
	ctx    context.Context
	reader io.Reader
}

func (r contextReader) Read(buffer []byte) (int, error) {
	if err := r.ctx.Err(); err != nil {
		return 0, err
	}
	return r.reader.Read(buffer)
}
