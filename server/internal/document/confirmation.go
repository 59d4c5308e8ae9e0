package document

import (
	"bytes"
	"context"
	"image"

	"codeberg.org/go-pdf/fpdf"

	"faxroom/server/internal/document/typeset"
)

// Measurements of a confirmation, in points.
const (
	confirmationMargin     = 60.0
	confirmationLabelWidth = 120.0
	confirmationLineHeight = 14.0
	confirmationRowPadding = 5.0
	minPreviewHeight       = 180.0
)

// maxPreviewSize is in pixels.
var maxPreviewSize = image.Pt(1100, 1100)

// Confirmation is the content of a delivery confirmation.
type Confirmation struct {
	Title string
	Rows  []ConfirmationRow
	// Document is the TIFF or PDF whose first page is pictured.
	Document []byte
}

// ConfirmationRow is one fact. Label is fixed English text; Value may be any text.
type ConfirmationRow struct {
	Label string
	Value string
}

// RenderConfirmation returns a PDF whose text can be selected and searched.
func (p *Processor) RenderConfirmation(ctx context.Context, confirmation Confirmation) ([]byte, error) {
	firstPage, err := p.decodeFaxPage(ctx, confirmation.Document, 1)
	if err != nil {
		return nil, err
	}
	preview, err := encodeGrayPNG(firstPage.Bitmap, maxPreviewSize)
	if err != nil {
		return nil, err
	}

	pdf := fpdf.New(fpdf.OrientationPortrait, fpdf.UnitPoint, fpdf.PageSizeLetter, "")
	for _, font := range []*typeset.Font{typeset.Title, typeset.Label, typeset.Body} {
		pdf.AddUTF8FontFromBytes(font.Name, "", bytes.Clone(font.TTF)) // Subsetting may write to the slice.
	}
	pdf.SetTitle(confirmation.Title, true)
	pdf.SetMargins(confirmationMargin, confirmationMargin, confirmationMargin)
	pdf.SetAutoPageBreak(true, confirmationMargin)
	pdf.SetCellMargin(0)
	pdf.AddPage()

	pdf.SetFont(typeset.Title.Name, "", 28)
	pdf.MultiCell(0, 34, escapeUnprintable(confirmation.Title), "", fpdf.AlignLeft, false)
	pdf.Ln(confirmationRowPadding)
	pdf.SetLineWidth(2)
	drawConfirmationRule(pdf)
	pdf.SetLineWidth(0.5)
	pdf.SetDrawColor(163, 163, 163)
	for _, row := range confirmation.Rows {
		drawConfirmationLabel(pdf, row.Label)
		pdf.SetFont(typeset.Body.Name, "", 10)
		pdf.MultiCell(0, confirmationLineHeight, escapeUnprintable(row.Value), "", fpdf.AlignLeft, false)
		drawConfirmationRule(pdf)
	}
	drawConfirmationPreview(pdf, preview, firstPage.Size())
	return outputPDF(pdf)
}

func drawConfirmationLabel(pdf *fpdf.Fpdf, label string) {
	pdf.SetFont(typeset.Label.Name, "", 12)
	pdf.Cell(confirmationLabelWidth, confirmationLineHeight, escapeUnprintable(label))
}

func drawConfirmationRule(pdf *fpdf.Fpdf) {
	pageWidth, _ := pdf.GetPageSize()
	y := pdf.GetY() + confirmationRowPadding
	pdf.Line(confirmationMargin, y, pageWidth-confirmationMargin, y)
	pdf.SetY(y + confirmationRowPadding)
}

// drawConfirmationPreview fills the rest of the page, or a new page if little is left.
func drawConfirmationPreview(pdf *fpdf.Fpdf, preview []byte, proportions image.Point) {
	pageWidth, pageHeight := pdf.GetPageSize()
	pdf.Ln(confirmationRowPadding)
	if pageHeight-confirmationMargin-pdf.GetY() < minPreviewHeight {
		pdf.AddPage()
	}
	drawConfirmationLabel(pdf, "First page")
	origin := fpdf.PointType{X: pdf.GetX(), Y: pdf.GetY()}
	fitted := fitWithin(proportions, roundSize(pageWidth-confirmationMargin-origin.X, pageHeight-confirmationMargin-origin.Y))
	size := fpdf.SizeType{Wd: float64(fitted.X), Ht: float64(fitted.Y)}
	drawPNG(pdf, "preview", preview, origin, size)
	pdf.Rect(origin.X, origin.Y, size.Wd, size.Ht, "D")
}
