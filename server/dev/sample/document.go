package sample

import (
	"bytes"
	"fmt"
	"math/rand/v2"

	"codeberg.org/go-pdf/fpdf"
)

// Lengths are in points, on US Letter.
const (
	pageWidth    = 612.0
	pageHeight   = 792.0
	margin       = 54.0
	contentWidth = pageWidth - 2*margin

	fontSerif = "Times"
	fontSans  = "Helvetica"
	fontMono  = "Courier"
)

// template is one kind of fax.
type template struct {
	title          string
	writeFirstPage func(*document)
	// writeAttachments fill the later pages in order, and the last one repeats.
	writeAttachments []func(*document)
}

// document is a fax being drawn.
type document struct {
	Fax
	pdf *fpdf.Fpdf
	// encode converts UTF-8 to the encoding of the standard PDF fonts.
	encode    func(string) string
	random    *rand.Rand
	patient   patient
	study     study
	reference int
}

func renderFax(fax Fax, kind template, index int) ([]byte, error) {
	pdf := fpdf.New("P", "pt", "Letter", "")
	pdf.SetMargins(margin, margin, margin)
	pdf.SetCatalogSort(true)
	pdf.SetCreationDate(fax.ReceivedAt)
	pdf.SetModificationDate(fax.ReceivedAt)
	d := &document{
		Fax:       fax,
		pdf:       pdf,
		encode:    pdf.UnicodeTranslatorFromDescriptor(""),
		random:    rand.New(rand.NewPCG(uint64(index), 0)),
		patient:   patients[index%len(patients)],
		study:     studies[index%len(studies)],
		reference: 20418 - 37*index,
	}

	d.addPage()
	d.writeLetterhead()
	kind.writeFirstPage(d)
	if fax.State != StateSpam && fax.Sender != anonymousCaller {
		d.writeConfidentialityNotice()
	}
	for attachmentIndex := range fax.PageCount - 1 {
		d.addPage()
		d.writeRunningHead()
		kind.writeAttachments[min(attachmentIndex, len(kind.writeAttachments)-1)](d)
	}
	if pdf.PageCount() != fax.PageCount {
		return nil, fmt.Errorf("%q overflows: %d pages, expected %d", kind.title, pdf.PageCount(), fax.PageCount)
	}
	var output bytes.Buffer
	err := pdf.Output(&output)
	return output.Bytes(), err
}

// addPage starts a page with the line that the sending machine prints, and its scanner's dust.
func (d *document) addPage() {
	d.pdf.AddPage()
	d.pdf.SetFont(fontMono, "B", 11)
	d.pdf.SetY(20)
	for alignment, text := range []string{
		d.ReceivedAt.Format("01/02/2006 15:04"),
		d.Sender.StationID,
		fmt.Sprintf("P.%03d/%03d", d.pdf.PageNo(), d.PageCount),
	} {
		d.pdf.SetX(margin)
		d.pdf.CellFormat(contentWidth, 12, text, "", 0, "LCR"[alignment:alignment+1], false, 0, "")
	}
	for range 25 {
		d.pdf.Circle(d.random.Float64()*pageWidth, d.random.Float64()*pageHeight, 0.2+d.random.Float64()*0.4, "F")
	}
	d.pdf.SetXY(margin, 62)
}

// formatDate returns the date dayCount days after the fax arrived.
func (d *document) formatDate(dayCount int) string {
	return d.ReceivedAt.AddDate(0, 0, dayCount).Format("2 January 2006")
}

func (d *document) formatReference(prefix string) string {
	return fmt.Sprintf("%s-%d", prefix, d.reference)
}
