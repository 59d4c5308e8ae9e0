package document_test

import (
	"fmt"
	"image"
	"math"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/document"
	"faxroom/server/internal/document/bitmap"
	"faxroom/server/internal/document/documenttest"
)

// fractionBounds is left, top, right and bottom as fractions of a page.
type fractionBounds = []float64

func renderSourcePage(t *testing.T, fax []byte, page document.SourcePage) *image.Gray {
	t.Helper()
	return renderPage(t, compose(t, document.Composition{SourceFax: fax, SourcePages: []document.SourcePage{page}}).PDF, 1)
}

func measureMarkOnBlankPage(t *testing.T, mark document.Mark) fractionBounds {
	t.Helper()
	blankFax := documenttest.BuildTIFF(bitmap.New(image.Pt(1728, 2244)))
	return documenttest.MeasureInk(renderSourcePage(t, blankFax, document.SourcePage{PageNumber: 1, Marks: []document.Mark{mark}}))
}

func TestSignatureLandsWithinOnePercent(t *testing.T) {
	t.Parallel()
	signature := document.Mark{Kind: document.MarkKindSignature, X: 0.55, Y: 0.7, Width: 0.3, Height: 0.1, Strokes: [][]float64{{0, 0, 1, 1}, {0, 1, 1, 0}}}
	for _, testCase := range []struct {
		file     string
		rotation int
	}{{"g4_fine.tif", 0}, {"g4_standard.tif", 0}, {"g4_fine.tif", 180}, {"g4_standard.tif", 90}, {"fax_g3.pdf", 270}} {
		t.Run(fmt.Sprint(testCase), func(t *testing.T) {
			t.Parallel()
			fax := documenttest.ReadFile(t, "inbound/"+testCase.file)
			unsigned := renderSourcePage(t, fax, document.SourcePage{PageNumber: 1, Rotation: testCase.rotation})
			signed := renderSourcePage(t, fax, document.SourcePage{PageNumber: 1, Rotation: testCase.rotation, Marks: []document.Mark{signature}})

			assert.InDeltaSlice(t, fractionBounds{0.55, 0.7, 0.85, 0.8}, documenttest.MeasureDifference(signed, unsigned), 0.01)
		})
	}
}

func TestRotationIsClockwise(t *testing.T) {
	t.Parallel()
	page := bitmap.New(image.Pt(1728, 2200))
	page.FillRectangle(image.Rect(0, 0, 864, 220))
	for rotation, expected := range map[int]fractionBounds{90: {0.9, 0, 1, 0.5}, 180: {0.5, 0.9, 1, 1}, 270: {0, 0.5, 0.1, 1}} {
		actual := documenttest.MeasureInk(renderSourcePage(t, documenttest.BuildTIFF(page), document.SourcePage{PageNumber: 1, Rotation: rotation}))
		assert.InDeltaSlice(t, expected, actual, 0.001, "rotation %d", rotation)
	}
}

func TestTickFollowsItsPolyline(t *testing.T) {
	t.Parallel()
	actual := measureMarkOnBlankPage(t, document.Mark{Kind: document.MarkKindTick, X: 0.2, Y: 0.4, Width: 0.2, Height: 0.2})

	assert.InDeltaSlice(t, fractionBounds{0.22, 0.43, 0.38, 0.57}, actual, 0.005)
}

func TestTextIsLeftAlignedAndVerticallyCentred(t *testing.T) {
	t.Parallel()
	actual := measureMarkOnBlankPage(t, document.Mark{Kind: document.MarkKindText, Text: "THE", X: 0.2, Y: 0.4, Width: 0.6, Height: 0.05})

	const capitalHeight = 0.711 // Of Roboto, in em.
	assert.InDelta(t, 0.2, actual[0], 0.005)
	assert.InDelta(t, 0.425, (actual[1]+actual[3])/2, 0.002)
	assert.InDelta(t, 0.8*0.05*capitalHeight, actual[3]-actual[1], 0.002)
}

func TestWideTextShrinksToItsBox(t *testing.T) {
	t.Parallel()
	actual := measureMarkOnBlankPage(t, document.Mark{Kind: document.MarkKindText, Text: strings.Repeat("Wide", 10), X: 0.2, Y: 0.4, Width: 0.3, Height: 0.05})

	assert.InDelta(t, 0.5, actual[2], 0.005)
}

func TestInvalidSourcePagesAreRefused(t *testing.T) {
	t.Parallel()
	markPage := func(mark document.Mark) document.SourcePage {
		return document.SourcePage{PageNumber: 1, Marks: []document.Mark{mark}}
	}
	for name, testCase := range map[string]struct {
		page            document.SourcePage
		expectedMessage string
	}{
		"page 0":           {document.SourcePage{}, "has no page 0"},
		"page after last":  {document.SourcePage{PageNumber: 2}, "has no page 2"},
		"rotation 45":      {document.SourcePage{PageNumber: 1, Rotation: 45}, "quarter turns"},
		"past right edge":  {markPage(document.Mark{Kind: "tick", X: 0.95, Width: 0.1, Height: 0.1}), "outside the page"},
		"above top edge":   {markPage(document.Mark{Kind: "tick", Y: -0.05, Width: 0.1, Height: 0.1}), "outside the page"},
		"NaN":              {markPage(document.Mark{Kind: "tick", Width: math.NaN(), Height: 0.1}), "outside the page"},
		"unknown kind":     {markPage(document.Mark{Kind: "stamp", Width: 0.1, Height: 0.1}), "isn't a signature"},
		"empty text":       {markPage(document.Mark{Kind: "text", Width: 0.1, Height: 0.1}), "characters of text"},
		"unprintable text": {markPage(document.Mark{Kind: "text", Text: "漢", Width: 0.1, Height: 0.1}), "“漢”"},
		"odd stroke":       {markPage(document.Mark{Kind: "signature", Strokes: [][]float64{{0, 0, 1}}, Width: 0.1, Height: 0.1}), "Draw it again"},
		"stroke outside":   {markPage(document.Mark{Kind: "signature", Strokes: [][]float64{{0, 1e9}}, Width: 0.1, Height: 0.1}), "Draw it again"},
		"too many points":  {markPage(document.Mark{Kind: "signature", Strokes: [][]float64{make([]float64, 200_002)}, Width: 0.1, Height: 0.1}), "too many marks"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			_, err := processor.Compose(t.Context(), document.Composition{
				SourceFax:   documenttest.ReadFile(t, "inbound/g4_fine.tif"),
				SourcePages: []document.SourcePage{testCase.page},
			})
			assertRefusal(t, err, apperror.CodeInvalid, testCase.expectedMessage)
		})
	}
}
