// Package document reads received faxes, and composes the flat black-and-white PDFs that are sent.
// A problem with a document's content is an *apperror.Error that names the file and the cause.
package document

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"image"
	"image/png"
	"time"

	"golang.org/x/sync/semaphore"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/document/bitmap"
	"faxroom/server/internal/document/pdfrender"
)

// Limits that are checked before any pixel is decoded.
const (
	MaxPageCount      = 500
	MaxPagePixelCount = 100_000_000
)

// MinLargeFileBytes is the size from which a stored file's memory is worth accounting for.
const MinLargeFileBytes = 256 << 10

const (
	// sharedFileBytes is the total size of the large files that are loaded to render a page.
	sharedFileBytes   = 32 << 20
	defaultPDFTimeout = 15 * time.Second
	thumbnailWidth    = 200
	// maxThumbnailHeight narrows the thumbnail of a very long page.
	maxThumbnailHeight = 4 * thumbnailWidth
)

// Config configures a Processor. The zero value is valid.
type Config struct {
	// CompilationCacheDirectory keeps the compiled PDF renderer between runs; empty means no cache.
	// It holds executable code, so only the server's user may be able to write to it.
	CompilationCacheDirectory string
	// PDFTimeout bounds the time to open a PDF or to render one page of it. The default is 15 seconds.
	PDFTimeout time.Duration
}

// Processor is safe for concurrent use. Create one per process, because it bounds the memory of
// all decoding and compiles the PDF renderer when the first PDF is opened.
type Processor struct {
	pdfEngine    *pdfrender.Engine
	decodeMemory *semaphore.Weighted
	fileMemory   *semaphore.Weighted
	largeMemory  *semaphore.Weighted
}

// Info describes a fax document.
type Info struct {
	Format    Format
	PageCount int
	// IsIncomplete reports that the file is cut short: pages, or part of a page, are missing.
	IsIncomplete bool
}

// Page is a rendered page.
type Page struct {
	PNG []byte
	// IsIncomplete reports that only part of the page arrived. The rest is white.
	IsIncomplete bool
}

// NewProcessor returns a Processor without doing any work.
func NewProcessor(config Config) *Processor {
	processor := &Processor{
		decodeMemory: semaphore.NewWeighted(sharedDecodeBytes),
		fileMemory:   semaphore.NewWeighted(sharedFileBytes),
		largeMemory:  semaphore.NewWeighted(1),
	}
	processor.pdfEngine = pdfrender.NewEngine(
		config.CompilationCacheDirectory, cmp.Or(config.PDFTimeout, defaultPDFTimeout), processor.reserveLargeMemory)
	return processor
}

// CompilePDFRenderer does now the seconds of work that the first PDF would otherwise wait for.
func (p *Processor) CompilePDFRenderer() error {
	return p.pdfEngine.Compile()
}

// Close releases the PDF renderer. No call may be in progress.
func (p *Processor) Close() error {
	return p.pdfEngine.Close()
}

// ReserveFileMemory waits until a stored file of byteCount bytes may be loaded. A small file never
// waits. Without it, every request that queues for a renderer would hold its own copy of the file.
func (p *Processor) ReserveFileMemory(ctx context.Context, byteCount int64) (release func(), err error) {
	if byteCount < MinLargeFileBytes {
		return func() {}, nil
	}
	weight := min(byteCount, sharedFileBytes)
	if err := p.fileMemory.Acquire(ctx, weight); err != nil {
		return nil, errors.Join(errRendererBusy, err)
	}
	return func() { p.fileMemory.Release(weight) }, nil
}

// Inspect returns the format and page count of a TIFF or PDF without decoding its pixels.
func (p *Processor) Inspect(ctx context.Context, data []byte) (Info, error) {
	fax, err := p.openFax(ctx, data)
	if err != nil {
		return Info{}, explainError(err, faxSubject, "")
	}
	defer fax.close()
	return Info{Format: detectFormat(data), PageCount: fax.countPages(), IsIncomplete: fax.isTruncated()}, nil
}

// RenderPage returns a page of a TIFF or PDF, numbered from 1, in black and white with square
// pixels. A pageNumber that the document lacks is apperror.CodeNotFound, unless the file is cut short.
func (p *Processor) RenderPage(ctx context.Context, data []byte, pageNumber int) (Page, error) {
	page, err := p.decodeFaxPage(ctx, data, pageNumber)
	if err != nil {
		return Page{}, err
	}
	return Page{PNG: page.EncodePNG(), IsIncomplete: page.isIncomplete}, nil
}

// RenderThumbnail is RenderPage at 200 pixels wide, in smooth grey.
func (p *Processor) RenderThumbnail(ctx context.Context, data []byte, pageNumber int) (Page, error) {
	page, err := p.decodeFaxPage(ctx, data, pageNumber)
	if err != nil {
		return Page{}, err
	}
	thumbnail, err := encodeGrayPNG(page.Bitmap, image.Pt(thumbnailWidth, maxThumbnailHeight))
	return Page{PNG: thumbnail, IsIncomplete: page.isIncomplete}, err
}

func (p *Processor) decodeFaxPage(ctx context.Context, data []byte, pageNumber int) (decodedPage, error) {
	fax, err := p.openFax(ctx, data)
	if err != nil {
		return decodedPage{}, explainError(err, faxSubject, "")
	}
	defer fax.close()
	if pageNumber > fax.countPages() && fax.isTruncated() {
		return decodedPage{}, apperror.New(apperror.CodeUnreadableDocument, describeFaxPage(pageNumber)+" didn't arrive. Ask the sender to fax it again.")
	}
	if pageNumber < 1 || pageNumber > fax.countPages() {
		return decodedPage{}, apperror.New(apperror.CodeNotFound, describeMissingPage(pageNumber))
	}
	page, err := fax.decodePage(ctx, pageNumber-1, keepSize)
	return page, explainError(err, describeFaxPage(pageNumber), "")
}

func encodeGrayPNG(page *bitmap.Bitmap, maxSize image.Point) ([]byte, error) {
	var encoded bytes.Buffer
	err := png.Encode(&encoded, page.ResizeToGray(fitWithin(page.Size(), maxSize)))
	return encoded.Bytes(), err
}
