package sample

import (
	"strings"
	"unicode"
)

const (
	lineHeight = 19.0
	rowHeight  = 26.0
	blockGap   = 14.0
)

// setBodyFont evens out the fonts' different widths.
func (d *document) setBodyFont(style string) {
	if d.Sender.font == fontMono {
		style = "B" // Regular Courier is too thin to survive conversion to black and white.
	}
	d.pdf.SetFont(d.Sender.font, style, map[string]float64{fontSerif: 14, fontSans: 12.5, fontMono: 12}[d.Sender.font])
	d.pdf.SetLineWidth(0.9)
}

func (d *document) writeHeading(text string) {
	d.pdf.SetFont(d.Sender.font, "B", 19)
	d.pdf.CellFormat(0, 30, d.encode(text), "", 1, "L", false, 0, "")
	d.pdf.Ln(6)
}

func (d *document) writeParagraphs(paragraphs ...string) {
	d.setBodyFont("")
	for _, paragraph := range paragraphs {
		d.pdf.MultiCell(0, lineHeight, d.encode(paragraph), "", "L", false)
		d.pdf.Ln(blockGap)
	}
}

func (d *document) writeSection(label, text string) {
	d.setBodyFont("B")
	d.pdf.CellFormat(0, lineHeight, d.encode(strings.ToUpper(label)), "", 1, "L", false, 0, "")
	d.writeParagraphs(text)
}

type field struct{ label, value string }

func (d *document) writeFields(fields []field) {
	const labelWidth = 150
	for _, row := range fields {
		d.setBodyFont("B")
		d.pdf.CellFormat(labelWidth, rowHeight, d.encode(" "+row.label), "1", 0, "L", false, 0, "")
		d.setBodyFont("")
		d.pdf.CellFormat(0, rowHeight, d.encode(" "+row.value), "1", 1, "L", false, 0, "")
	}
	d.pdf.Ln(blockGap)
}

// writeTable takes the column widths as fractions of the page, and the header as the first row.
func (d *document) writeTable(columnFractions []float64, rows [][]string) {
	for rowIndex, row := range rows {
		isHeader := rowIndex == 0
		d.setBodyFont("")
		if isHeader {
			d.setBodyFont("B")
			d.pdf.SetTextColor(255, 255, 255)
		}
		for columnIndex, text := range row {
			d.pdf.CellFormat(columnFractions[columnIndex]*contentWidth, rowHeight, d.encode(text), "B", 0, "L", isHeader, 0, "")
		}
		d.pdf.SetTextColor(0, 0, 0)
		d.pdf.Ln(rowHeight)
	}
	d.pdf.Ln(blockGap)
}

const noneChecked = -1

func (d *document) writeCheckboxes(checkedIndex int, labels ...string) {
	const size = 12
	d.setBodyFont("")
	for index, label := range labels {
		left, top := margin+3, d.pdf.GetY()+4
		d.pdf.Rect(left, top, size, size, "D")
		if index == checkedIndex {
			d.pdf.Line(left, top, left+size, top+size)
			d.pdf.Line(left, top+size, left+size, top)
		}
		d.pdf.SetX(left + size + 6)
		d.pdf.CellFormat(0, lineHeight+2, d.encode(label), "", 1, "L", false, 0, "")
	}
	d.pdf.Ln(blockGap)
}

// writeSignatureLine leaves room for the recipient to sign.
func (d *document) writeSignatureLine(label string) {
	d.pdf.Ln(22)
	d.setBodyFont("")
	d.pdf.CellFormat(d.pdf.GetStringWidth(label)+14, lineHeight, label+":", "", 0, "L", false, 0, "")
	d.pdf.CellFormat(200, lineHeight, "", "B", 0, "L", false, 0, "")
	d.pdf.CellFormat(56, lineHeight, "Date:", "", 0, "R", false, 0, "")
	d.pdf.CellFormat(0, lineHeight, "", "B", 1, "L", false, 0, "")
	d.pdf.Ln(blockGap)
}

// writeSignature draws a pen stroke derived from name, so that one person always signs alike.
func (d *document) writeSignature(name string) {
	x, baseline := margin+8, d.pdf.GetY()+32
	d.pdf.SetLineWidth(1.2)
	d.pdf.MoveTo(x, baseline)
	for _, letter := range name {
		height, advance, loopWidth := 4+float64(letter%4)*3, 6+float64(letter%3)*3, float64(letter%5)*2
		switch {
		case letter == ' ':
			x += 12
			d.pdf.MoveTo(x, baseline)
			continue
		case unicode.IsUpper(letter):
			height, advance, loopWidth = 42, 14, 12+float64(letter%7)*4
		case strings.ContainsRune("bdfhklt", letter):
			height = 26
		case strings.ContainsRune("gjpqy", letter):
			height = -16
		}
		d.pdf.CurveBezierCubicTo(x+advance+loopWidth, baseline-height, x+advance/2-loopWidth, baseline-height, x+advance, baseline)
		x += advance
	}
	d.pdf.CurveTo(x+15, baseline+6, x+45, baseline-10)
	d.pdf.DrawPath("D")
	d.pdf.SetXY(margin, baseline+12)
	d.writeParagraphs(name)
}

func (d *document) writeHeadline(text string, fontSize float64) {
	d.pdf.SetFont(fontSans, "B", fontSize)
	d.pdf.MultiCell(0, fontSize*1.15, d.encode(text), "", "C", false)
	d.pdf.Ln(blockGap)
}
