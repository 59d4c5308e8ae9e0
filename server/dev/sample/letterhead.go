package sample

import (
	"fmt"
	"strings"
)

type letterheadStyle int

const (
	letterheadPlain letterheadStyle = iota
	letterheadCentered
	letterheadBanner
	letterheadBoxed
	letterheadEmblem
)

const letterheadHeight = 62.0

func (d *document) writeLetterhead() {
	top := d.pdf.GetY()
	bottom := top + letterheadHeight
	name := d.Sender.Organisation
	switch d.Sender.letterhead {
	case letterheadPlain:
		d.writeNameAndAddress(name, fontSans, margin, "L")
		d.drawRule(bottom, 2.5)
	case letterheadCentered:
		d.writeNameAndAddress(strings.ToUpper(name), fontSerif, margin, "C")
		d.drawRule(bottom-3, 1.5)
		d.drawRule(bottom, 0.6)
	case letterheadBanner:
		d.pdf.Rect(margin, top, contentWidth, letterheadHeight, "F")
		d.pdf.SetTextColor(255, 255, 255)
		d.writeNameAndAddress(name, fontSans, margin+12, "L")
		d.pdf.SetTextColor(0, 0, 0)
	case letterheadBoxed:
		d.pdf.SetLineWidth(3)
		d.pdf.Rect(margin, top, contentWidth, letterheadHeight, "D")
		d.writeNameAndAddress(strings.ToUpper(name), fontSans, margin, "C")
	case letterheadEmblem:
		d.drawEmblem(margin+26, top+28)
		d.writeNameAndAddress(name, d.Sender.font, margin+62, "L")
		d.drawRule(bottom, 1)
	}
	d.pdf.SetXY(margin, bottom+10)
}

func (d *document) writeNameAndAddress(name, nameFont string, left float64, alignment string) {
	d.pdf.SetXY(left, d.pdf.GetY()+6)
	d.pdf.SetFont(nameFont, "B", 26)
	d.pdf.CellFormat(0, 30, d.encode(name), "", 2, alignment, false, 0, "")
	d.setBodyFont("")
	d.pdf.CellFormat(0, 18, d.encode(d.Sender.address), "", 2, alignment, false, 0, "")
}

// drawEmblem draws a white cross on a black disc.
func (d *document) drawEmblem(centerX, centerY float64) {
	d.pdf.Circle(centerX, centerY, 25, "F")
	d.pdf.SetFillColor(255, 255, 255)
	d.pdf.Rect(centerX-15, centerY-5, 30, 10, "F")
	d.pdf.Rect(centerX-5, centerY-15, 10, 30, "F")
	d.pdf.SetFillColor(0, 0, 0)
}

func (d *document) writeRunningHead() {
	d.pdf.SetFont(d.Sender.font, "B", 12)
	d.pdf.CellFormat(contentWidth/2, 18, d.encode(d.Sender.Organisation), "", 0, "L", false, 0, "")
	d.pdf.CellFormat(0, 18, fmt.Sprintf("Page %d of %d", d.pdf.PageNo(), d.PageCount), "", 1, "R", false, 0, "")
	d.drawRule(d.pdf.GetY(), 1)
	d.pdf.Ln(10)
}

func (d *document) writeConfidentialityNotice() {
	const top = pageHeight - 92
	d.drawRule(top, 0.6)
	d.pdf.SetXY(margin, top+5)
	d.pdf.SetFont(fontSans, "", 9.5)
	d.pdf.MultiCell(0, 12, "CONFIDENTIAL: This fax is only for the recipient named in it. If it reached you in error, please call "+
		d.Sender.Organisation+" and destroy every page.", "", "L", false)
}

func (d *document) drawRule(y, thickness float64) {
	d.pdf.SetLineWidth(thickness)
	d.pdf.Line(margin, y, pageWidth-margin, y)
}
