package bitmap

import (
	"encoding/binary"
	"image"
	"image/color"
	"math"
)

// weightBitCount is the fixed-point precision of a filter weight. Two passes over 8-bit samples
// stay within 32 bits.
const weightBitCount = 12

// A filter computes one output sample from the source samples that begin at startIndex.
type filter struct {
	startIndex int
	weights    []uint32
}

// ResizeToGray returns b resampled to size, with smooth grey edges.
func (b *Bitmap) ResizeToGray(size image.Point) *image.Gray {
	var unpacked [256]uint64
	for packed := range unpacked {
		for bitIndex := range 8 {
			if packed&(1<<bitIndex) == 0 {
				unpacked[packed] |= 0xFF << (8 * bitIndex)
			}
		}
	}
	row := make([]byte, b.Stride*8)
	return resize(b.Size(), size, func(y int) []byte {
		for index, packed := range b.Row(y) {
			binary.BigEndian.PutUint64(row[index*8:], unpacked[packed])
		}
		return row[:b.Width]
	})
}

// ResizeImage returns the luminance of source on a white background, resampled to size. It reads
// source a row at a time, so a large photo is never copied at its full size.
func ResizeImage(source image.Image, size image.Point) *image.Gray {
	bounds := source.Bounds()
	row := make([]byte, bounds.Dx())
	return resize(bounds.Size(), size, func(y int) []byte {
		y += bounds.Min.Y
		switch typed := source.(type) {
		case *image.YCbCr:
			return typed.Y[typed.YOffset(bounds.Min.X, y):][:len(row)]
		case *image.Gray:
			return typed.Pix[typed.PixOffset(bounds.Min.X, y):][:len(row)]
		case image.RGBA64Image:
			for x := range row {
				row[x] = computeLuminance(typed.RGBA64At(bounds.Min.X+x, y))
			}
		default:
			for x := range row {
				row[x] = computeLuminance(color.RGBA64Model.Convert(source.At(bounds.Min.X+x, y)).(color.RGBA64))
			}
		}
		return row
	})
}

// computeLuminance composites an alpha-premultiplied pixel over white, with the weights of color.GrayModel.
func computeLuminance(pixel color.RGBA64) byte {
	luminance := (19595*uint32(pixel.R) + 38470*uint32(pixel.G) + 7471*uint32(pixel.B)) >> 16
	return byte(min(luminance+0xFFFF-uint32(pixel.A), 0xFFFF) >> 8)
}

func resize(sourceSize, size image.Point, readRow func(y int) []byte) *image.Gray {
	resized := image.NewGray(image.Rectangle{Max: size})
	columnFilters := buildFilters(sourceSize.X, size.X)
	columnSums := make([]uint32, sourceSize.X)
	var sourceRow []byte
	sourceRowIndex := -1
	for y, rowFilter := range buildFilters(sourceSize.Y, size.Y) {
		clear(columnSums)
		for offset, weight := range rowFilter.weights {
			if rowIndex := rowFilter.startIndex + offset; rowIndex != sourceRowIndex {
				sourceRow, sourceRowIndex = readRow(rowIndex), rowIndex
			}
			for x, sample := range sourceRow[:len(columnSums)] {
				columnSums[x] += uint32(sample) * weight
			}
		}
		row := resized.Pix[y*resized.Stride:]
		for x, columnFilter := range columnFilters {
			sum := uint32(1 << (2*weightBitCount - 1))
			for offset, weight := range columnFilter.weights {
				sum += columnSums[columnFilter.startIndex+offset] * weight
			}
			row[x] = byte(sum >> (2 * weightBitCount))
		}
	}
	return resized
}

// buildFilters returns box filters at least one source sample wide: an area average when
// reducing, and linear interpolation when enlarging. The weights of each sum to exactly 1.
func buildFilters(sourceLength, length int) []filter {
	scale := float64(sourceLength) / float64(length)
	radius := max(scale, 1) / 2
	filters := make([]filter, length)
	for index := range filters {
		center := (float64(index) + 0.5) * scale
		start, end := max(center-radius, 0), min(center+radius, float64(sourceLength))
		filters[index].startIndex = int(start)
		var previousTotal uint32
		for sourceIndex := math.Floor(start); sourceIndex < end; sourceIndex++ {
			total := uint32(math.Round((min(sourceIndex+1, end) - start) / (end - start) * (1 << weightBitCount)))
			filters[index].weights = append(filters[index].weights, total-previousTotal)
			previousTotal = total
		}
	}
	return filters
}
