package pdfrender

import (
	"context"
	"errors"
	"fmt"
	"image"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/enums"
	pdfiumerrors "github.com/klippa-app/go-pdfium/errors"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"

	"faxroom/server/internal/document/bitmap"
)

// Errors that the content of a PDF causes. Any other error is the caller's context's, or a fault of the engine.
var (
	ErrPasswordRequired = errors.New("PDF requires a password")
	ErrMalformed        = errors.New("PDF is malformed")
	ErrTooComplex       = errors.New("PDF exceeds its time or memory limit")
)

// ErrNoInstance means that the wait for a free instance ended, which says nothing about the PDF.
var ErrNoInstance = errors.New("no PDFium instance became free")

// Document is an open PDF with its own PDFium instance. It is not safe for concurrent use.
type Document struct {
	PageCount int

	engine    *Engine
	data      []byte
	instance  pdfium.Pdfium
	reference references.FPDF_DOCUMENT
	// releaseLargeMemory is nil while the document is in a standard instance.
	releaseLargeMemory func()
}

// Open waits for a free instance and opens data in it. The caller must call Close, and
// nothing else once a method has failed.
func (e *Engine) Open(ctx context.Context, data []byte) (*Document, error) {
	instance, err := e.acquireInstance(ctx, false)
	if err != nil {
		return nil, err
	}
	document := &Document{engine: e, data: data, instance: instance}
	err = document.runWithTimeout(ctx, document.load)
	if errors.Is(err, errOutOfMemory) {
		err = document.moveToLargeInstance(ctx)
	}
	if err != nil {
		document.Close()
		return nil, err
	}
	return document, nil
}

func (d *Document) load() error {
	opened, err := d.instance.OpenDocument(&requests.OpenDocument{File: &d.data})
	if err != nil {
		return err
	}
	counted, err := d.instance.FPDF_GetPageCount(&requests.FPDF_GetPageCount{Document: opened.Document})
	if err != nil {
		return err
	}
	if counted.PageCount < 1 {
		return fmt.Errorf("page count is %d", counted.PageCount)
	}
	d.reference, d.PageCount = opened.Document, counted.PageCount
	return nil
}

// moveToLargeInstance frees the standard instance first, so that the wait delays no ordinary PDF.
func (d *Document) moveToLargeInstance(ctx context.Context) (err error) {
	d.Close()
	if d.releaseLargeMemory, err = d.engine.reserveLargeMemory(ctx); err != nil {
		return errors.Join(ErrNoInstance, err)
	}
	if d.instance, err = d.engine.acquireInstance(ctx, true); err != nil {
		return err
	}
	return d.runWithTimeout(ctx, d.load)
}

// Close discards the instance and all its memory.
func (d *Document) Close() {
	if d.instance != nil {
		_ = d.instance.Kill() // It fails only if a timeout has already killed the instance.
	}
	release := d.releaseLargeMemory
	// Dropping the instance first makes its memory collectable before the next reservation.
	d.instance, d.releaseLargeMemory = nil, nil
	if release != nil {
		release()
	}
}

// GetPageSize returns the displayed size of a page in points.
func (d *Document) GetPageSize(ctx context.Context, pageIndex int) (width, height float64, err error) {
	err = d.runPageCall(ctx, func() error {
		size, err := d.instance.GetPageSize(&requests.GetPageSize{Page: d.referToPage(pageIndex)})
		if err == nil {
			width, height = size.Width, size.Height
		}
		return err
	})
	return width, height, err
}

// RenderPage returns a page with its annotations and form values, at most as large as size.
func (d *Document) RenderPage(ctx context.Context, pageIndex int, size image.Point) (page *bitmap.Bitmap, err error) {
	err = d.runPageCall(ctx, func() error {
		rendered, err := d.instance.RenderPageInPixels(&requests.RenderPageInPixels{
			Page:        d.referToPage(pageIndex),
			Width:       size.X,
			Height:      size.Y,
			RenderFlags: enums.FPDF_RENDER_FLAG_ANNOT,
			RenderForm:  true,
			ImageFormat: requests.RenderImageFormatGrayscale,
		})
		if err != nil {
			return err
		}
		defer rendered.Cleanup()
		page = bitmap.Halftone(rendered.Result.RenderedImage.(*image.Gray))
		return nil
	})
	return page, err
}

func (d *Document) referToPage(pageIndex int) requests.Page {
	return requests.Page{ByIndex: &requests.PageByIndex{Document: d.reference, Index: pageIndex}}
}

// runPageCall repeats call in the large instance if it exhausts a standard one.
func (d *Document) runPageCall(ctx context.Context, call func() error) error {
	if err := d.runWithTimeout(ctx, call); d.releaseLargeMemory != nil || !errors.Is(err, errOutOfMemory) {
		return err
	}
	if err := d.moveToLargeInstance(ctx); err != nil {
		return err
	}
	return d.runWithTimeout(ctx, call)
}

// runWithTimeout runs call, kills the instance if ctx or callTimeout ends first, and classifies the error.
func (d *Document) runWithTimeout(ctx context.Context, call func() error) error {
	ctx, cancel := context.WithTimeoutCause(ctx, d.engine.callTimeout, ErrTooComplex)
	defer cancel()
	killed := make(chan struct{})
	stopKill := context.AfterFunc(ctx, func() {
		defer close(killed)
		_ = d.instance.Kill() // The timeout is the error to report.
	})
	err := call()
	switch {
	case !stopKill():
		<-killed
		return context.Cause(ctx)
	case errors.Is(err, pdfiumerrors.ErrPassword), errors.Is(err, pdfiumerrors.ErrSecurity):
		return ErrPasswordRequired
	case err != nil:
		return fmt.Errorf("%w: %w", ErrMalformed, err)
	default:
		return nil
	}
}
