package ccitt

import "faxroom/server/internal/document/bitmap"

// EncodeGroup4 returns source in the coding of ITU-T T.6.
func EncodeGroup4(source *bitmap.Bitmap) []byte {
	var writer bitWriter
	var row, referenceRow transitions
	for y := range source.Height {
		row, referenceRow = referenceRow[:0], row
		for x := range source.SliceRows(y, y+1).BlackPixels {
			row = row.add(x).add(x + 1)
		}
		writer.writeRow(row, referenceRow, source.Width)
	}
	writer.writeCode(endOfLineCode)
	writer.writeCode(endOfLineCode)
	return writer.data
}

func (w *bitWriter) writeRow(row, referenceRow transitions, width int) {
	index, referenceIndex := 0, 0
	for a0 := -1; a0 < width; {
		color := index & 1
		referenceIndex = referenceRow.findNext(referenceIndex, a0, color)
		a1, a2 := row.get(index, width), row.get(index+1, width)
		b1, b2 := referenceRow.get(referenceIndex, width), referenceRow.get(referenceIndex+1, width)
		switch offset := a1 - b1; {
		case b2 < a1:
			w.writeCode(passCode)
			a0 = b2
		case offset >= -3 && offset <= 3:
			w.writeCode(verticalCodes[3+offset])
			a0, index = a1, index+1
		default:
			w.writeCode(horizontalCode)
			w.writeRun(a1-max(a0, 0), color)
			w.writeRun(a2-a1, 1-color)
			a0, index = a2, index+2
		}
	}
}

func (w *bitWriter) writeRun(runLength, color int) {
	for runLength >= terminatingCodeCount {
		multiple := min(runLength, maxMakeUpRunLength) / terminatingCodeCount
		w.writeCode(runCodes[color][terminatingCodeCount-1+multiple])
		runLength -= multiple * terminatingCodeCount
	}
	w.writeCode(runCodes[color][runLength])
}
