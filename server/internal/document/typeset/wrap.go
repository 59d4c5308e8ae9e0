package typeset

import "strings"

// WrapText splits normalised text into lines at most maxWidth pixels wide. It breaks at line breaks
// and spaces, and inside a word only if the word alone is too wide.
func (f Face) WrapText(text string, maxWidth int) []string {
	var lines []string
	for paragraph := range strings.SplitSeq(text, "\n") {
		line := ""
		for word := range strings.SplitAfterSeq(paragraph, " ") {
			if f.MeasureWidth(line+strings.TrimSuffix(word, " ")) <= maxWidth {
				line += word
				continue
			}
			if strings.TrimSpace(line) != "" {
				lines = append(lines, strings.TrimRight(line, " "))
			}
			line = ""
			for _, character := range word {
				if line != "" && character != ' ' && f.MeasureWidth(line+string(character)) > maxWidth {
					lines, line = append(lines, line), ""
				}
				line += string(character)
			}
		}
		lines = append(lines, strings.TrimRight(line, " "))
	}
	return lines
}
