package document

import (
	"context"
	"fmt"
	"math"

	"faxroom/server/internal/document/pdfrender"
)

// maxPDFPagePixelCount lowers the resolution of a page much larger than paper, such as a poster.
const maxPDFPagePixelCount = 16_000_000

type pdfSource struct {
	document *pdfrender.Document
}

func (p *Processor) openPDF(ctx context.Context, data []byte) (source, error) {
	document, err := p.pdfEngine.Open(ctx, data)
	if err != nil {
		return nil, err
	}
	if document.PageCount > MaxPageCount {
		document.Close()
		return nil, errTooManyPages
	}
	return pdfSource{document: document}, nil
}

func (s pdfSource) countPages() int   { return s.document.PageCount }
func (s pdfSource) isTruncated() bool { return false }
func (s pdfSource) close()            { s.document.Close() }

func (s pdfSource) decodePage(ctx context.Context, pageIndex int, selectSize sizeFunc) (decodedPage, error) {
	width, height, err := s.document.GetPageSize(ctx, pageIndex)
	if err != nil {
		return decodedPage{}, err
	}
	if area := width * height; !(area > 0) || math.IsInf(area, 0) {
		return decodedPage{}, wrapMalformed(fmt.Errorf("page size is %g x %g points", width, height))
	}
	scale := min(float64(dotsPerInch)/pointsPerInch, math.Sqrt(maxPDFPagePixelCount/(width*height)))
	size := selectSize(roundSize(width*scale, height*scale))
	// The pixels are in the PDFium instance's own memory, so they need no reservation.
	if err := checkPageSize(size); err != nil {
		return decodedPage{}, err
	}
	page, err := s.document.RenderPage(ctx, pageIndex, size)
	return decodedPage{Bitmap: page}, err
}
