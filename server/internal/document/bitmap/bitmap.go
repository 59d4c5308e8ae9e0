// Package bitmap holds black-and-white images as packed rows, and converts grey images to them.
package bitmap

import (
	"image"
	"math/bits"
)

// Bitmap has one bit per pixel, most significant bit first; 1 is black. Each row is padded to a
// whole byte with zero bits.
type Bitmap struct {
	Width, Height int
	Stride        int
	Pixels        []byte
}

// New returns a white Bitmap.
func New(size image.Point) *Bitmap {
	stride := (size.X + 7) / 8
	return &Bitmap{Width: size.X, Height: size.Y, Stride: stride, Pixels: make([]byte, stride*size.Y)}
}

// Size returns the width and height.
func (b *Bitmap) Size() image.Point {
	return image.Pt(b.Width, b.Height)
}

// Row returns the packed pixels of row y, without copying them.
func (b *Bitmap) Row(y int) []byte {
	return b.Pixels[y*b.Stride : (y+1)*b.Stride]
}

// SliceRows returns the rows [startY, endY) as a Bitmap that shares its pixels with b.
func (b *Bitmap) SliceRows(startY, endY int) *Bitmap {
	return &Bitmap{Width: b.Width, Height: endY - startY, Stride: b.Stride, Pixels: b.Pixels[startY*b.Stride : endY*b.Stride]}
}

// SetBlack sets one pixel. A pixel outside the bitmap is ignored.
func (b *Bitmap) SetBlack(x, y int) {
	if x >= 0 && x < b.Width && y >= 0 && y < b.Height {
		b.Pixels[y*b.Stride+x>>3] |= 0x80 >> (x & 7)
	}
}

// FillRun sets the pixels [startX, endX) of row y, clipped to the bitmap.
func (b *Bitmap) FillRun(y, startX, endX int) {
	startX, endX = max(startX, 0), min(endX, b.Width)
	if startX >= endX || y < 0 || y >= b.Height {
		return
	}
	row := b.Row(y)
	firstIndex, lastIndex := startX>>3, (endX-1)>>3
	firstMask, lastMask := byte(0xFF)>>(startX&7), byte(0xFF)<<(7-(endX-1)&7)
	if firstIndex == lastIndex {
		row[firstIndex] |= firstMask & lastMask
		return
	}
	row[firstIndex] |= firstMask
	for index := firstIndex + 1; index < lastIndex; index++ {
		row[index] = 0xFF
	}
	row[lastIndex] |= lastMask
}

// FillRectangle sets the pixels of rectangle, clipped to the bitmap.
func (b *Bitmap) FillRectangle(rectangle image.Rectangle) {
	for y := rectangle.Min.Y; y < rectangle.Max.Y; y++ {
		b.FillRun(y, rectangle.Min.X, rectangle.Max.X)
	}
}

// Invert swaps black and white in place.
func (b *Bitmap) Invert() {
	for index := range b.Pixels {
		b.Pixels[index] ^= 0xFF
	}
	for y := range b.Height {
		b.Row(y)[b.Stride-1] &= 0xFF << (b.Stride*8 - b.Width)
	}
}

// BlackPixels iterates over the x and y of each black pixel, row by row.
func (b *Bitmap) BlackPixels(yield func(x, y int) bool) {
	for y := range b.Height {
		for index, packed := range b.Row(y) {
			for packed != 0 {
				bitIndex := bits.LeadingZeros8(packed)
				packed &^= 0x80 >> bitIndex
				if !yield(index*8+bitIndex, y) {
					return
				}
			}
		}
	}
}
