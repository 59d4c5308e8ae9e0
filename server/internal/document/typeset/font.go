// Package typeset draws text on a bitmap in the app's typefaces.
package typeset

import (
	_ "embed"
	"image"
	"strings"
	"unicode"

	"golang.org/x/image/font"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/image/math/fixed"
	"golang.org/x/text/unicode/norm"

	"faxroom/server/internal/document/bitmap"
)

// minInkAlpha is below half coverage, so that hairlines survive in black and white.
const minInkAlpha = 104

var (
	//go:embed fonts/PlayfairDisplay-Bold.ttf
	playfairDisplayBold []byte
	//go:embed fonts/EBGaramond-SemiBold.ttf
	ebGaramondSemiBold []byte
	//go:embed fonts/Roboto-Regular.ttf
	robotoRegular []byte
	//go:embed fonts/Roboto-Medium.ttf
	robotoMedium []byte
)

// Title and Label are for fixed English text. Body and Emphasis also cover Greek and Cyrillic.
var (
	Title    = mustParseFont("title", playfairDisplayBold)
	Label    = mustParseFont("label", ebGaramondSemiBold)
	Body     = mustParseFont("body", robotoRegular)
	Emphasis = mustParseFont("emphasis", robotoMedium)
)

// Font is an embedded typeface. It is safe for concurrent use.
type Font struct {
	Name string
	// TTF is the font file. It must not be modified.
	TTF    []byte
	parsed *sfnt.Font
}

func mustParseFont(name string, ttf []byte) *Font {
	parsed, err := sfnt.Parse(ttf)
	if err != nil {
		panic(err)
	}
	return &Font{Name: name, TTF: ttf, parsed: parsed}
}

var lineBreakReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\u2028", "\n", "\u2029", "\n", "\u2011", "-", "\u2010", "-")

// Normalize composes accents with their letters, reduces white space to " " and "\n" and hyphens to
// "-", and removes invisible formatting characters, such as the direction marks in a pasted number.
func Normalize(text string) string {
	return norm.NFC.String(strings.Map(func(character rune) rune {
		switch {
		case character != '\n' && unicode.IsSpace(character):
			return ' '
		case unicode.In(character, unicode.Cf, unicode.Variation_Selector):
			return -1
		default:
			return character
		}
	}, lineBreakReplacer.Replace(text)))
}

// IsPrintable reports whether Body and Emphasis can draw a character of normalised text.
func IsPrintable(character rune) bool {
	if character == '\n' || (character >= ' ' && character <= '~') {
		return true
	}
	return !unicode.IsControl(character) && Body.hasGlyph(character) && Emphasis.hasGlyph(character)
}

func (f *Font) hasGlyph(character rune) bool {
	glyphIndex, err := f.parsed.GlyphIndex(nil, character)
	return err == nil && glyphIndex != 0
}

// Face is a Font at one size. It is not safe for concurrent use.
type Face struct {
	face font.Face
}

// NewFace returns the font at an em size of pixelSize.
func (f *Font) NewFace(pixelSize float64) Face {
	face, _ := opentype.NewFace(f.parsed, &opentype.FaceOptions{Size: pixelSize, DPI: 72}) // It has no failure case.
	return Face{face: face}
}

// MeasureWidth returns the width of one line of text in pixels.
func (f Face) MeasureWidth(text string) int {
	return font.MeasureString(f.face, text).Ceil()
}

// CenterBaseline returns the y of the baseline of a line that is vertically centred on centerY.
func (f Face) CenterBaseline(centerY int) int {
	metrics := f.face.Metrics()
	return centerY + ((metrics.Ascent - metrics.Descent) / 2).Round()
}

// DrawText draws one line of text whose baseline starts at origin.
func (f Face) DrawText(target *bitmap.Bitmap, origin image.Point, text string) {
	dot := fixed.P(origin.X, origin.Y)
	previous := rune(-1)
	for _, character := range text {
		if previous >= 0 {
			dot.X += f.face.Kern(previous, character)
		}
		bounds, mask, maskOrigin, advance, _ := f.face.Glyph(dot, character)
		if coverage, ok := mask.(*image.Alpha); ok {
			for y := range bounds.Dy() {
				for x := range bounds.Dx() {
					if coverage.AlphaAt(maskOrigin.X+x, maskOrigin.Y+y).A >= minInkAlpha {
						target.SetBlack(bounds.Min.X+x, bounds.Min.Y+y)
					}
				}
			}
		}
		dot.X += advance
		previous = character
	}
}
