package document

import (
	"fmt"
	"image"
	"math"
	"slices"
	"strings"
	"unicode/utf8"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/document/bitmap"
	"faxroom/server/internal/document/typeset"
)

// MarkKind selects what a Mark draws.
type MarkKind string

// The kinds of Mark.
const (
	MarkKindSignature MarkKind = "signature"
	MarkKindText      MarkKind = "text"
	MarkKindTick      MarkKind = "tick"
)

const (
	// fractionTolerance accepts the rounding error of a mark that was dragged against an edge.
	fractionTolerance = 0.001
	maxMarkTextLength = 500
	// markFontScale is the font size of a text mark as a fraction of its box's height.
	markFontScale = 0.8
	// A pen's radius, in pixels, follows the size of the mark within these bounds.
	minPenRadius = 1.5
	maxPenRadius = 4
)

var tickStroke = []float64{0.1, 0.55, 0.4, 0.85, 0.9, 0.15}

// Mark is drawn in black within a box.
type Mark struct {
	Kind MarkKind
	// X, Y, Width and Height are fractions of the rotated page, from its top left corner.
	X, Y, Width, Height float64
	// Text is the one line of a MarkKindText. It is left-aligned, and shrunk to fit the box's width.
	Text string
	// Strokes are the polylines of a MarkKindSignature, each x0, y0, x1, y1, ... as fractions of the box.
	Strokes [][]float64
}

func (m Mark) validate(pageNumber int) error {
	refuse := func(problem string) error {
		return apperror.NewInvalid(sourcePagesField, fmt.Sprintf("A mark on page %d %s", pageNumber, problem))
	}
	if m.Width <= 0 || m.Height <= 0 || slices.ContainsFunc([]float64{m.X, m.Y, m.X + m.Width, m.Y + m.Height}, isOutOfRange) {
		return refuse("is outside the page. Move it onto the page and try again.")
	}
	switch m.Kind {
	case MarkKindTick:
		return nil
	case MarkKindText:
		if strings.TrimSpace(m.Text) == "" || utf8.RuneCountInString(m.Text) > maxMarkTextLength {
			return refuse(fmt.Sprintf("needs between 1 and %d characters of text.", maxMarkTextLength))
		}
		return checkPrintable(sourcePagesField, fmt.Sprintf("the text on page %d", pageNumber), m.Text)
	case MarkKindSignature:
		if len(m.Strokes) == 0 || slices.ContainsFunc(m.Strokes, isInvalidStroke) {
			return refuse("has a signature that can't be read. Draw it again.")
		}
		return nil
	default:
		return refuse("isn't a signature, text or a tick.")
	}
}

// isOutOfRange is also true for NaN.
func isOutOfRange(fraction float64) bool {
	isInRange := fraction >= -fractionTolerance && fraction <= 1+fractionTolerance
	return !isInRange
}

func isInvalidStroke(stroke []float64) bool {
	return len(stroke) == 0 || len(stroke)%2 != 0 || slices.ContainsFunc(stroke, isOutOfRange)
}

func (m Mark) draw(page *bitmap.Bitmap) {
	pageBounds := image.Rectangle{Max: page.Size()}
	box := image.Rectangle{Min: locatePoint(pageBounds, m.X, m.Y), Max: locatePoint(pageBounds, m.X+m.Width, m.Y+m.Height)}
	shortSide := float64(min(box.Dx(), box.Dy()))
	switch m.Kind {
	case MarkKindText:
		drawFittedText(page, box, normalizeLine(m.Text))
	case MarkKindTick:
		drawStroke(page, box, tickStroke, shortSide/16)
	case MarkKindSignature:
		for _, stroke := range m.Strokes {
			drawStroke(page, box, stroke, shortSide/80)
		}
	}
}

func locatePoint(box image.Rectangle, xFraction, yFraction float64) image.Point {
	return box.Min.Add(image.Pt(int(math.Round(xFraction*float64(box.Dx()))), int(math.Round(yFraction*float64(box.Dy())))))
}

func drawFittedText(page *bitmap.Bitmap, box image.Rectangle, text string) {
	// The box's width also bounds the size, because a lone combining accent measures no width.
	fontSize := min(markFontScale*float64(box.Dy()), 4*float64(box.Dx()), faxLineWidth)
	if width := typeset.Body.NewFace(fontSize).MeasureWidth(text); width > box.Dx() {
		fontSize *= float64(box.Dx()) / float64(width)
	}
	face := typeset.Body.NewFace(fontSize)
	face.DrawText(page, image.Pt(box.Min.X, face.CenterBaseline((box.Min.Y+box.Max.Y)/2)), text)
}

// drawStroke moves a round pen along stroke. A stroke of one point is a dot.
func drawStroke(page *bitmap.Bitmap, box image.Rectangle, stroke []float64, penRadius float64) {
	penRadius = min(max(penRadius, minPenRadius), maxPenRadius)
	start := locatePoint(box, stroke[0], stroke[1])
	for coordinates := range slices.Chunk(stroke, 2) {
		end := locatePoint(box, coordinates[0], coordinates[1])
		delta := end.Sub(start)
		stepCount := max(delta.X, -delta.X, delta.Y, -delta.Y, 1)
		for step := range stepCount + 1 {
			drawDisc(page, start.Add(delta.Mul(step).Div(stepCount)), penRadius)
		}
		start = end
	}
}

func drawDisc(page *bitmap.Bitmap, center image.Point, radius float64) {
	for offsetY := -int(radius); offsetY <= int(radius); offsetY++ {
		halfWidth := int(math.Sqrt(radius*radius - float64(offsetY*offsetY)))
		page.FillRun(center.Y+offsetY, center.X-halfWidth, center.X+halfWidth+1)
	}
}
