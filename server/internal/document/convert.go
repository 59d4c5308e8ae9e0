package document

import (
	"bytes"
	"context"
	"image"
	"strconv"

	"codeberg.org/go-pdf/fpdf"

	"faxroom/server/internal/document/bitmap"
	"faxroom/server/internal/document/ccitt"
	"faxroom/server/internal/document/faxtiff"
)

// imageInset, in points, keeps a page's image inside the page despite rounding. A renderer would
// resample an image that overhangs, however slightly, to one pixel more, and blur it.
const imageInset = 0.01

// encodedPage is a finished page, compressed so that hundreds fit in memory.
type encodedPage struct {
	png, group4 []byte
	size        image.Point
}

func encodePage(page *bitmap.Bitmap) encodedPage {
	return encodedPage{png: page.EncodePNG(), group4: ccitt.EncodeGroup4(page), size: page.Size()}
}

// ConvertToTIFF returns a TIFF or PDF as a multi-page TIFF. A TIFF is returned as it is.
func (p *Processor) ConvertToTIFF(ctx context.Context, data []byte) ([]byte, error) {
	if detectFormat(data) == FormatTIFF {
		return data, nil
	}
	var writer faxtiff.Writer
	if err := p.visitPages(ctx, data, func(page *bitmap.Bitmap) { writer.AddPage(page, dotsPerInch) }); err != nil {
		return nil, err
	}
	return writer.Bytes(), nil
}

// ConvertToPDF returns a TIFF or PDF as a PDF. A PDF is returned as it is.
func (p *Processor) ConvertToPDF(ctx context.Context, data []byte) ([]byte, error) {
	if detectFormat(data) == FormatPDF {
		return data, nil
	}
	var pages []encodedPage
	if err := p.visitPages(ctx, data, func(page *bitmap.Bitmap) { pages = append(pages, encodePage(page)) }); err != nil {
		return nil, err
	}
	return writeFlatPDF(pages)
}

func (p *Processor) visitPages(ctx context.Context, data []byte, visit func(page *bitmap.Bitmap)) error {
	fax, err := p.openFax(ctx, data)
	if err != nil {
		return explainError(err, faxSubject, "")
	}
	defer fax.close()
	for pageIndex := range fax.countPages() {
		page, err := fax.decodePage(ctx, pageIndex, fitFaxLine)
		if err != nil {
			return explainError(err, describeFaxPage(pageIndex+1), "")
		}
		visit(page.Bitmap)
	}
	return nil
}

func writeTIFF(pages []encodedPage) []byte {
	var writer faxtiff.Writer
	for _, page := range pages {
		writer.AddEncodedPage(page.group4, page.size, dotsPerInch)
	}
	return writer.Bytes()
}

// writeFlatPDF returns a PDF in which each page is one image and nothing else.
func writeFlatPDF(pages []encodedPage) ([]byte, error) {
	pdf := fpdf.New(fpdf.OrientationPortrait, fpdf.UnitPoint, fpdf.PageSizeLetter, "")
	for index, page := range pages {
		size := fpdf.SizeType{Wd: convertToPoints(page.size.X), Ht: convertToPoints(page.size.Y)}
		pdf.AddPageFormat(fpdf.OrientationPortrait, size)
		imageSize := fpdf.SizeType{Wd: size.Wd - 2*imageInset, Ht: size.Ht - 2*imageInset}
		drawPNG(pdf, strconv.Itoa(index), page.png, fpdf.PointType{X: imageInset, Y: imageInset}, imageSize)
	}
	return outputPDF(pdf)
}

func drawPNG(pdf *fpdf.Fpdf, name string, png []byte, origin fpdf.PointType, size fpdf.SizeType) {
	options := fpdf.ImageOptions{ImageType: "PNG"}
	pdf.RegisterImageOptionsReader(name, options, bytes.NewReader(png))
	pdf.ImageOptions(name, origin.X, origin.Y, size.Wd, size.Ht, false, options, 0, "")
}

func outputPDF(pdf *fpdf.Fpdf) ([]byte, error) {
	var output bytes.Buffer
	err := pdf.Output(&output)
	return output.Bytes(), err
}
