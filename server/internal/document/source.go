package document

import (
	"context"
	"errors"
	"fmt"
	"image"
	"runtime/debug"

	"faxroom/server/internal/document/bitmap"
)

const (
	maxPageSideLength = 1 << 16
	// sharedDecodeBytes is the memory that concurrent decodes share. A page that needs more, up to
	// maxPageDecodeBytes, waits in reserveLargeMemory.
	sharedDecodeBytes  = 100 << 20
	maxPageDecodeBytes = 320 << 20
	// workingBytes covers the grey and black-and-white copies of a page at its output size.
	workingBytes = 10 << 20
)

// A source is an open file of any supported format. It is not safe for concurrent use.
type source interface {
	countPages() int
	isTruncated() bool
	// decodePage returns the page at pageIndex, upright, at the size that selectSize gives.
	decodePage(ctx context.Context, pageIndex int, selectSize sizeFunc) (decodedPage, error)
	close()
}

type decodedPage struct {
	*bitmap.Bitmap
	isIncomplete bool
}

// openFax is openSource for the formats that a fax is stored in.
func (p *Processor) openFax(ctx context.Context, data []byte) (source, error) {
	if format := detectFormat(data); len(data) > 0 && format != FormatTIFF && format != FormatPDF {
		return nil, errNotFaxFormat
	}
	return p.openSource(ctx, data)
}

func (p *Processor) openSource(ctx context.Context, data []byte) (source, error) {
	if len(data) == 0 {
		return nil, errEmpty
	}
	switch format := detectFormat(data); format {
	case FormatTIFF:
		return p.openTIFF(data)
	case FormatPDF:
		return p.openPDF(ctx, data)
	case formatJPEG, formatPNG, formatGIF, formatWebP:
		return p.openPicture(data, format)
	default:
		return nil, errUnsupportedFormat
	}
}

func checkPageSize(size image.Point) error {
	if size.X < 1 || size.Y < 1 {
		return wrapMalformed(fmt.Errorf("page size is %v", size))
	}
	if size.X > maxPageSideLength || size.Y > maxPageSideLength || size.X*size.Y > MaxPagePixelCount {
		return errTooManyPixels
	}
	return nil
}

// reserveMemory checks size against the limits, then waits until a page of that size, held at
// bitsPerPixel, fits beside the pages being decoded.
func (p *Processor) reserveMemory(ctx context.Context, size image.Point, bitsPerPixel int) (release func(), err error) {
	if err := checkPageSize(size); err != nil {
		return nil, err
	}
	byteCount := int64(size.X) * int64(size.Y) * int64(bitsPerPixel) / 8
	if byteCount > maxPageDecodeBytes {
		return nil, errTooManyPixels
	}
	weight := byteCount + workingBytes
	if weight > sharedDecodeBytes {
		return p.reserveLargeMemory(ctx)
	}
	if err := p.decodeMemory.Acquire(ctx, weight); err != nil {
		return nil, errors.Join(errRendererBusy, err)
	}
	return func() { p.decodeMemory.Release(weight) }, nil
}

// reserveLargeMemory admits one user at a time of hundreds of megabytes: a page beyond
// sharedDecodeBytes, or the large PDFium instance.
func (p *Processor) reserveLargeMemory(ctx context.Context) (release func(), err error) {
	if err := p.largeMemory.Acquire(ctx, 1); err != nil {
		return nil, errors.Join(errRendererBusy, err)
	}
	// The previous user's memory would otherwise still be resident beside the new one's.
	debug.FreeOSMemory()
	return func() { p.largeMemory.Release(1) }, nil
}

// selectStoredSize applies selectSize to a page whose stored pixels still have to be oriented.
func selectStoredSize(size image.Point, orientation bitmap.Orientation, selectSize sizeFunc) image.Point {
	return orientation.TransformSize(selectSize(orientation.TransformSize(size)))
}
