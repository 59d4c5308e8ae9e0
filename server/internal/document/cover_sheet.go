package document

import (
	"cmp"
	"fmt"
	"image"
	"regexp"
	"slices"
	"strings"

	"faxroom/server/internal/document/bitmap"
	"faxroom/server/internal/document/typeset"
)

// Positions on a cover sheet, in pixels. The margins also fit A4 paper.
const (
	coverLeft      = 190
	coverRight     = 1544
	coverValueLeft = 450
	coverTop       = 200
	coverBottom    = 2010
	coverFooterY   = 2110
	coverRowGap    = 44
)

var repeatedBlankLines = regexp.MustCompile(`\n( *\n){3,}`)

// CoverSheet holds the text of a cover sheet, with placeholders already filled. Empty values are
// left out. Compose adds the total page count, and continues a long Message on further pages.
type CoverSheet struct {
	FromName       string
	FromNumber     string
	ToName         string
	ToOrganisation string
	ToNumber       string
	Date           string
	Message        string
}

// Validate refuses a character that the fonts lack. It draws nothing, so it is cheap. The message
// comes last, because its placeholders repeat the recipient's name and organisation.
func (c CoverSheet) Validate() error {
	return cmp.Or(
		checkPrintable("", "your name or your team's name", c.FromName),
		checkPrintable("recipientName", "the recipient's name", c.ToName),
		checkPrintable("recipientOrganisation", "the recipient's organisation", c.ToOrganisation),
		checkPrintable("coverText", "the message", c.Message),
	)
}

// coverLayout is a cover sheet broken into pages. Drawing comes later, because the sheet shows the
// fax's page count, which includes its own pages.
type coverLayout struct {
	pages [][]drawFunc
	// y is the baseline of the last line, or the bottom of the last rule, on the last page.
	y                           int
	label, name, detail, footer typeset.Face
}

type drawFunc func(page *bitmap.Bitmap, totalPageCount int)

func layOutCoverSheet(sheet CoverSheet) coverLayout {
	layout := coverLayout{
		pages:  make([][]drawFunc, 1),
		y:      coverTop,
		label:  typeset.Label.NewFace(48),
		name:   typeset.Emphasis.NewFace(50),
		detail: typeset.Body.NewFace(39),
		footer: typeset.Label.NewFace(36),
	}
	layout.advance(150)
	layout.addText(typeset.Title.NewFace(190), coverLeft, "Fax")
	layout.addRule(60, 8)
	layout.addRule(8, 2)
	layout.addParty("To", sheet.ToName, sheet.ToOrganisation, sheet.ToNumber)
	layout.addParty("From", sheet.FromName, sheet.FromNumber)
	if date := normalizeLine(sheet.Date); date != "" {
		layout.startRow("Date")
		layout.addParagraph(layout.detail, coverValueLeft, 58, date)
		layout.addRule(coverRowGap, 2)
	}
	layout.addPageCountRow()

	message := repeatedBlankLines.ReplaceAllString(strings.TrimSpace(typeset.Normalize(sheet.Message)), "\n\n\n")
	if message != "" {
		layout.advance(130)
		layout.addParagraph(layout.detail, coverLeft, 60, message)
	}
	return layout
}

// addParty sets the first non-empty value as a heading, and the others beneath it.
func (l *coverLayout) addParty(label string, values ...string) {
	var lines []string
	for _, value := range values {
		if line := normalizeLine(value); line != "" && !slices.Contains(lines, line) {
			lines = append(lines, line)
		}
	}
	if len(lines) == 0 {
		return
	}
	l.startRow(label)
	l.addParagraph(l.name, coverValueLeft, 64, lines[0])
	for _, line := range lines[1:] {
		l.advance(60)
		l.addParagraph(l.detail, coverValueLeft, 54, line)
	}
	l.addRule(coverRowGap, 2)
}

func (l *coverLayout) addPageCountRow() {
	l.startRow("Pages")
	face, origin := l.detail, image.Pt(coverValueLeft, l.y)
	l.add(func(page *bitmap.Bitmap, totalPageCount int) {
		face.DrawText(page, origin, fmt.Sprintf("%d, including this cover sheet", totalPageCount))
	})
	l.addRule(coverRowGap, 2)
}

func (l *coverLayout) startRow(label string) {
	l.advance(coverRowGap + 32)
	l.addText(l.label, coverLeft, label)
}

// addParagraph starts on the current baseline.
func (l *coverLayout) addParagraph(face typeset.Face, x, lineHeight int, text string) {
	for index, line := range face.WrapText(text, coverRight-x) {
		if index > 0 {
			l.advance(lineHeight)
		}
		l.addText(face, x, line)
	}
}

func (l *coverLayout) addText(face typeset.Face, x int, text string) {
	origin := image.Pt(x, l.y)
	l.add(func(page *bitmap.Bitmap, _ int) { face.DrawText(page, origin, text) })
}

func (l *coverLayout) addRule(gap, thickness int) {
	rule := image.Rect(coverLeft, l.y+gap, coverRight, l.y+gap+thickness)
	l.y = rule.Max.Y
	l.add(func(page *bitmap.Bitmap, _ int) { page.FillRectangle(rule) })
}

func (l *coverLayout) add(draw drawFunc) {
	lastIndex := len(l.pages) - 1
	l.pages[lastIndex] = append(l.pages[lastIndex], draw)
}

// advance moves the baseline down, onto a new page if this one is full.
func (l *coverLayout) advance(distance int) {
	if l.y += distance; l.y > coverBottom {
		l.pages, l.y = append(l.pages, nil), coverTop+distance
	}
}

func (l *coverLayout) render(totalPageCount int) []encodedPage {
	encodedPages := make([]encodedPage, len(l.pages))
	for index, draws := range l.pages {
		page := bitmap.New(letterSize)
		for _, draw := range draws {
			draw(page, totalPageCount)
		}
		footer := "If any page is missing or unclear, please tell the sender."
		if index < len(l.pages)-1 {
			footer = "Continued on the next page."
		}
		l.footer.DrawText(page, image.Pt(coverLeft, coverFooterY), footer)
		encodedPages[index] = encodePage(page)
	}
	return encodedPages
}
