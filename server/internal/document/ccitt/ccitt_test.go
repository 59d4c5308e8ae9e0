package ccitt

import (
	"bytes"
	"image"
	"io"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	referenceccitt "golang.org/x/image/ccitt"

	"faxroom/server/internal/document/bitmap"
)

const seedCount = 200

func generateBitmap(seed int) *bitmap.Bitmap {
	random := rand.New(rand.NewPCG(uint64(seed), 0))
	page := bitmap.New(image.Pt(1+random.IntN(1<<random.IntN(14)), 1+random.IntN(12)))
	for range random.IntN(30) {
		x, y := random.IntN(page.Width), random.IntN(page.Height)
		page.FillRectangle(image.Rect(x, y, x+random.IntN(1<<random.IntN(13)), y+random.IntN(4)))
	}
	return page
}

// encodeRuns writes each row's runs, which alternate from white, after calling startRow.
func encodeRuns(startRow func(writer *bitWriter), rows ...[]int) []byte {
	var writer bitWriter
	for _, runLengths := range rows {
		startRow(&writer)
		for index, runLength := range runLengths {
			writer.writeRun(runLength, index&1)
		}
	}
	return writer.data
}

func writeEndOfLine(writer *bitWriter) { writer.writeCode(endOfLineCode) }

func TestGroup4RoundTrips(t *testing.T) {
	t.Parallel()
	for seed := range seedCount {
		expected := generateBitmap(seed)
		actual := bitmap.New(expected.Size())

		require.Equal(t, expected.Height, Decode(actual, EncodeGroup4(expected), CodingGroup4), "seed %d", seed)
		require.Equal(t, expected, actual, "seed %d", seed)
	}
}

func TestEncodedGroup4IsReadByAnotherDecoder(t *testing.T) {
	t.Parallel()
	for seed := range seedCount {
		expected := generateBitmap(seed)
		actual, err := io.ReadAll(referenceccitt.NewReader(bytes.NewReader(EncodeGroup4(expected)),
			referenceccitt.MSB, referenceccitt.Group4, expected.Width, expected.Height, &referenceccitt.Options{Invert: true}))

		require.NoError(t, err, "seed %d", seed)
		require.Equal(t, expected.Pixels, actual, "seed %d", seed)
	}
}

func TestOneDimensionalRowsDecodeWithEachKindOfSeparator(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		coding   Coding
		startRow func(writer *bitWriter)
	}{
		"end of line":          {CodingGroup3OneDimensional, writeEndOfLine},
		"repeated end of line": {CodingGroup3OneDimensional, func(writer *bitWriter) { writeEndOfLine(writer); writeEndOfLine(writer) }},
		"none":                 {CodingGroup3OneDimensional, func(*bitWriter) {}},
		"byte alignment":       {CodingModifiedHuffman, func(writer *bitWriter) { writer.bitCount = len(writer.data) * 8 }},
	} {
		actual := bitmap.New(image.Pt(8, 2))
		rowCount := Decode(actual, encodeRuns(testCase.startRow, []int{2, 3, 3}, []int{0, 8}), testCase.coding)

		assert.Equal(t, 2, rowCount, name)
		assert.Equal(t, []byte{0b00111000, 0b11111111}, actual.Pixels, name)
	}
}

func TestGroup3ResynchronisesAfterAShortOrLongRow(t *testing.T) {
	t.Parallel()
	actual := bitmap.New(image.Pt(8, 3))

	Decode(actual, encodeRuns(writeEndOfLine, []int{1, 1, 1}, []int{6, 9, 4, 4}, []int{4, 4}), CodingGroup3OneDimensional)

	assert.Equal(t, []byte{0b01000000, 0b00000011, 0b00001111}, actual.Pixels)
}

func FuzzDecodeLeavesUndecodedRowsWhite(f *testing.F) {
	for seed := range seedCount {
		f.Add(EncodeGroup4(generateBitmap(seed)), uint8(seed))
	}
	f.Fuzz(func(t *testing.T, data []byte, coding uint8) {
		page := bitmap.New(image.Pt(77, 9))
		rowCount := Decode(page, data, Coding(coding%4))

		assert.Equal(t, bitmap.New(image.Pt(77, 9-rowCount)).Pixels, page.SliceRows(rowCount, 9).Pixels)
	})
}
