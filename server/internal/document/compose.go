package document

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"slices"
	"sync/atomic"
	"time"

	"golang.org/x/sync/errgroup"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/document/pdfrender"
)

const (
	attachmentsField = "attachments"
	// attachmentTimeout bounds the conversion of one whole file, within the app's upload timeout.
	attachmentTimeout = 90 * time.Second
	// maxConcurrentAttachments leaves a PDF renderer free for other requests.
	maxConcurrentAttachments = 3
	// maxComposedBytes covers the PDF and the TIFF together. It bounds their memory, and stays within a
	// 100 MB provider request after base64 encoding.
	maxComposedBytes = 64 << 20
)

// Composition lists the parts of a fax in the order of their pages. At least one must be present.
type Composition struct {
	CoverSheet *CoverSheet
	// SourceFax is the TIFF or PDF that SourcePages are copied from.
	SourceFax   []byte
	SourcePages []SourcePage
	Attachments []Attachment
}

// Attachment is a PDF, TIFF, JPEG, PNG, GIF or WebP file. Name is used only in refusals.
type Attachment struct {
	Name string
	Data []byte
}

// Composed is a fax that is ready to send.
type Composed struct {
	// PDF is what is transmitted.
	PDF []byte
	// TIFF has the same pixels, and renders many times faster.
	TIFF      []byte
	PageCount int
}

// Compose renders composition as one flat black-and-white PDF. It checks the text, the marks and
// every file's format and page count before it renders anything.
func (p *Processor) Compose(ctx context.Context, composition Composition) (Composed, error) {
	var cover coverLayout
	if composition.CoverSheet != nil {
		if err := composition.CoverSheet.Validate(); err != nil {
			return Composed{}, err
		}
		cover = layOutCoverSheet(*composition.CoverSheet)
	}
	if err := validateSourcePages(composition.SourcePages); err != nil {
		return Composed{}, err
	}
	attachmentPageCount, err := p.countAttachmentPages(ctx, composition.Attachments)
	if err != nil {
		return Composed{}, err
	}
	pageCount := len(cover.pages) + len(composition.SourcePages) + attachmentPageCount
	if pageCount == 0 {
		return Composed{}, apperror.NewInvalid(attachmentsField, "Add a cover sheet or an attachment.")
	}
	if pageCount > MaxPageCount {
		return Composed{}, explainError(errTooManyPages, faxSubject, attachmentsField)
	}

	sourcePages, err := p.renderSourcePages(ctx, composition.SourceFax, composition.SourcePages)
	if err != nil {
		return Composed{}, err
	}
	attachmentPages, err := p.renderAttachments(ctx, composition.Attachments)
	if err != nil {
		return Composed{}, err
	}
	pages := slices.Concat(cover.render(pageCount), sourcePages, attachmentPages)
	pdf, err := writeFlatPDF(pages)
	if err != nil {
		return Composed{}, fmt.Errorf("write PDF: %w", err)
	}
	return Composed{PDF: pdf, TIFF: writeTIFF(pages), PageCount: pageCount}, nil
}

func (p *Processor) countAttachmentPages(ctx context.Context, attachments []Attachment) (int, error) {
	pageCount := 0
	for _, attachment := range attachments {
		file, err := p.openSource(ctx, attachment.Data)
		if err != nil {
			return 0, attachment.explainError(err)
		}
		pageCount += file.countPages()
		isTruncated := file.isTruncated()
		file.close()
		if isTruncated {
			return 0, attachment.explainError(errMalformed)
		}
	}
	return pageCount, nil
}

func (p *Processor) renderAttachments(ctx context.Context, attachments []Attachment) ([]encodedPage, error) {
	pagesByAttachment := make([][]encodedPage, len(attachments))
	var byteCount atomic.Int64
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentAttachments)
	for index, attachment := range attachments {
		group.Go(func() (err error) {
			// net/http recovers only the request's own goroutine.
			defer func() {
				if recovered := recover(); recovered != nil {
					err = fmt.Errorf("render attachment %d: panic: %v\n%s", index, recovered, debug.Stack())
				}
			}()
			pagesByAttachment[index], err = p.renderAttachment(ctx, attachment.Data, &byteCount)
			return attachment.explainError(err)
		})
	}
	err := group.Wait()
	return slices.Concat(pagesByAttachment...), err
}

// renderAttachment adds the size of each page to byteCount, which all attachments of a fax share.
func (p *Processor) renderAttachment(ctx context.Context, data []byte, byteCount *atomic.Int64) ([]encodedPage, error) {
	ctx, cancel := context.WithTimeoutCause(ctx, attachmentTimeout, pdfrender.ErrTooComplex)
	defer cancel()
	file, err := p.openSource(ctx, data)
	if err != nil {
		return nil, err
	}
	defer file.close()
	pages := make([]encodedPage, file.countPages())
	for pageIndex := range pages {
		page, err := file.decodePage(ctx, pageIndex, fitPaper)
		if errors.Is(err, errRendererBusy) || errors.Is(err, pdfrender.ErrNoInstance) {
			return nil, err
		}
		if err != nil {
			return nil, cmp.Or(context.Cause(ctx), err)
		}
		if page.isIncomplete {
			return nil, errMalformed
		}
		pages[pageIndex] = encodePage(page.Center(selectPaperSize(page.Size())))
		if byteCount.Add(int64(len(pages[pageIndex].png)+len(pages[pageIndex].group4))) > maxComposedBytes {
			return nil, errComposedTooLarge
		}
	}
	return pages, nil
}

func (a Attachment) explainError(err error) error {
	return explainError(err, "“"+a.Name+"”", attachmentsField)
}
