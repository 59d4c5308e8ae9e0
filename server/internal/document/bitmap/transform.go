package bitmap

import (
	"image"
)

// Orientation is a value of the TIFF and EXIF Orientation tag: the transform that displays the
// stored pixels upright. Values outside 1 to 8 mean no transform.
type Orientation int

// The rotations are clockwise.
const (
	OrientationNormal Orientation = iota + 1
	OrientationFlipHorizontal
	OrientationRotate180
	OrientationFlipVertical
	OrientationTranspose
	OrientationRotate90
	OrientationTransverse
	OrientationRotate270
)

// TransformSize returns size with its axes swapped if the orientation swaps them.
func (o Orientation) TransformSize(size image.Point) image.Point {
	if o >= OrientationTranspose && o <= OrientationRotate270 {
		return image.Pt(size.Y, size.X)
	}
	return size
}

// Orient returns b transformed by orientation, or b itself if there is nothing to do.
func (b *Bitmap) Orient(orientation Orientation) *Bitmap {
	if orientation <= OrientationNormal || orientation > OrientationRotate270 {
		return b
	}
	oriented := New(orientation.TransformSize(b.Size()))
	for x, y := range b.BlackPixels {
		flippedX, flippedY := b.Width-1-x, b.Height-1-y
		switch orientation {
		case OrientationFlipHorizontal:
			oriented.SetBlack(flippedX, y)
		case OrientationRotate180:
			oriented.SetBlack(flippedX, flippedY)
		case OrientationFlipVertical:
			oriented.SetBlack(x, flippedY)
		case OrientationTranspose:
			oriented.SetBlack(y, x)
		case OrientationRotate90:
			oriented.SetBlack(flippedY, x)
		case OrientationTransverse:
			oriented.SetBlack(flippedY, flippedX)
		case OrientationRotate270:
			oriented.SetBlack(y, flippedX)
		}
	}
	return oriented
}

// Scale returns b resampled to size. When only the height changes, rows are repeated or merged
// while still packed; merging keeps every black pixel, so that thin lines survive.
func (b *Bitmap) Scale(size image.Point) *Bitmap {
	if size == b.Size() {
		return b
	}
	if size.X != b.Width {
		return Halftone(b.ResizeToGray(size))
	}
	scaled := New(size)
	for y := range size.Y {
		row, startY := scaled.Row(y), y*b.Height/size.Y
		copy(row, b.Row(startY))
		for sourceY := startY + 1; sourceY < (y+1)*b.Height/size.Y; sourceY++ {
			for index, packed := range b.Row(sourceY) {
				row[index] |= packed
			}
		}
	}
	return scaled
}

// Center returns a Bitmap of the given size with b in its centre.
func (b *Bitmap) Center(size image.Point) *Bitmap {
	if size == b.Size() {
		return b
	}
	centered, offset := New(size), size.Sub(b.Size()).Div(2)
	for x, y := range b.BlackPixels {
		centered.SetBlack(x+offset.X, y+offset.Y)
	}
	return centered
}
