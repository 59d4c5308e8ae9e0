package ocr

import (
	"bytes"
	"encoding/xml"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"unicode"
)

// textAnglePattern matches a line's counter-clockwise angle, which an equal clockwise turn undoes.
var textAnglePattern = regexp.MustCompile(`textangle (90|180|270)\b`)

// element is a node of hOCR, the XHTML in which Tesseract reports text with its layout.
type element struct {
	Class    string    `xml:"class,attr"`
	Title    string    `xml:"title,attr"`
	Text     string    `xml:",chardata"`
	Children []element `xml:",any"`
}

// parseHOCR takes the page's rotation from most of its text, because the header line that a fax
// machine prints stays upright when the sheet is fed upside down.
func parseHOCR(hocr []byte) (Result, error) {
	hocr = bytes.Map(func(character rune) rune {
		if character == unicode.ReplacementChar || (unicode.IsControl(character) && character != '\n') {
			return -1
		}
		return character
	}, hocr)
	var root element
	if err := xml.Unmarshal(hocr, &root); err != nil {
		return Result{}, fmt.Errorf("parse hOCR: %w", err)
	}

	var lines []string
	byteCountsByRotation := map[int]int{}
	root.visitLines(func(line string, rotation int) {
		lines = append(lines, line)
		byteCountsByRotation[rotation] += len(line)
	})
	result := Result{Text: strings.Join(lines, "\n")}
	for _, rotation := range []int{90, 180, 270} {
		if byteCountsByRotation[rotation] > byteCountsByRotation[result.Rotation] {
			result.Rotation = rotation
		}
	}
	return result, nil
}

func (e element) visitLines(visit func(line string, rotation int)) {
	var words []string
	for _, child := range e.Children {
		if child.Class != "ocrx_word" {
			child.visitLines(visit)
		} else if word := strings.TrimSpace(child.Text); word != "" {
			words = append(words, word)
		}
	}
	if len(words) == 0 {
		return
	}
	rotation := 0
	if match := textAnglePattern.FindStringSubmatch(e.Title); match != nil {
		rotation, _ = strconv.Atoi(match[1]) // The pattern admits only digits.
	}
	visit(strings.Join(words, " "), rotation)
}
