package faxtiff

import (
	"encoding/binary"
	"fmt"
	"image/color"
	"slices"
)

const (
	maxSamplesPerPixel = 5

	predictorNone       = 1
	predictorHorizontal = 2

	sampleFormatUnsigned = 1

	extraSamplePremultipliedAlpha = 1
	extraSampleStraightAlpha      = 2
)

var colorSampleCountByPhotometric = map[int]int{
	photometricMinIsWhite: 1, photometricMinIsBlack: 1, photometricRGB: 3, photometricPalette: 1, photometricCMYK: 4,
}

// sampleFormat says how an uncompressed row encodes its pixels.
type sampleFormat struct {
	byteOrder                      binary.ByteOrder
	photometric                    int
	bitsPerSample, samplesPerPixel int
	// colorSampleCount is also the index of the extra sample, whose meaning is extraSampleKind.
	colorSampleCount, extraSampleKind int
	hasPredictor                      bool
	// levels is the grey level of each value of a pixel's only colour sample.
	levels [256]byte
}

func (p Page) readSampleFormat() (sampleFormat, error) {
	predictor := p.getValue(tagPredictor, predictorNone)
	format := sampleFormat{
		byteOrder: p.byteOrder, photometric: p.getValue(tagPhotometric, photometricMinIsWhite),
		bitsPerSample: p.getValue(tagBitsPerSample, 1), samplesPerPixel: p.getValue(tagSamplesPerPixel, 1),
	}
	compression := p.getValue(tagCompression, compressionNone)
	format.hasPredictor = predictor == predictorHorizontal && compression != compressionNone && compression != compressionPackBits
	format.colorSampleCount = colorSampleCountByPhotometric[format.photometric]

	hasKnownColors := format.colorSampleCount > 0 && format.samplesPerPixel >= format.colorSampleCount && format.samplesPerPixel <= maxSamplesPerPixel
	hasKnownSamples := slices.Contains([]int{1, 2, 4, 8, 16}, format.bitsPerSample) && p.getValue(tagSampleFormat, sampleFormatUnsigned) == sampleFormatUnsigned
	hasKnownPredictor := predictor <= predictorHorizontal && (!format.hasPredictor || format.bitsPerSample >= 8)
	if !hasKnownColors || !hasKnownSamples || !hasKnownPredictor {
		return format, fmt.Errorf("%w: photometric %d with %d samples of %d bits and predictor %d",
			ErrUnsupported, format.photometric, format.samplesPerPixel, format.bitsPerSample, predictor)
	}
	if format.samplesPerPixel > format.colorSampleCount {
		format.extraSampleKind = p.getValue(tagExtraSamples, 0)
	}
	return format, format.fillLevels(p.getValues(tagColorMap, 3<<8+1))
}

// fillLevels takes the 16-bit reds, greens and blues of a palette, one after the other, in colorMap.
func (f *sampleFormat) fillLevels(colorMap []int) error {
	valueCount := f.getMaxValue() + 1
	if f.photometric == photometricPalette && len(colorMap) != 3*valueCount {
		return fmt.Errorf("%w: palette has %d values, expected %d", ErrUnsupported, len(colorMap), 3*valueCount)
	}
	for value := range valueCount {
		switch f.photometric {
		case photometricPalette:
			f.levels[value] = computeLevel(byte(colorMap[value]>>8), byte(colorMap[valueCount+value]>>8), byte(colorMap[2*valueCount+value]>>8))
		case photometricMinIsWhite:
			f.levels[value] = 0xFF - byte(value*0xFF/f.getMaxValue())
		default:
			f.levels[value] = byte(value * 0xFF / f.getMaxValue())
		}
	}
	return nil
}

// convertRow fills target with the grey levels of row's pixels on white paper. It may modify row.
func (f *sampleFormat) convertRow(target, row []byte) {
	if f.hasPredictor {
		f.undoPredictor(row)
	}
	for x := range target {
		index := x * f.samplesPerPixel
		var level byte
		switch f.photometric {
		case photometricRGB:
			level = computeLevel(f.readByte(row, index), f.readByte(row, index+1), f.readByte(row, index+2))
		case photometricCMYK:
			level = computeLevel(color.CMYKToRGB(f.readByte(row, index), f.readByte(row, index+1), f.readByte(row, index+2), f.readByte(row, index+3)))
		default:
			level = f.levels[f.readValue(row, index)]
		}
		switch f.extraSampleKind {
		case extraSamplePremultipliedAlpha:
			level += min(0xFF-f.readByte(row, index+f.colorSampleCount), 0xFF-level)
		case extraSampleStraightAlpha:
			level = 0xFF - byte(int(0xFF-level)*int(f.readByte(row, index+f.colorSampleCount))/0xFF)
		}
		target[x] = level
	}
}

// undoPredictor adds to each sample the same sample of the previous pixel.
func (f *sampleFormat) undoPredictor(row []byte) {
	sampleBytes := f.bitsPerSample / 8
	pixelBytes := sampleBytes * f.samplesPerPixel
	for offset := pixelBytes; offset < len(row); offset += sampleBytes {
		if sampleBytes == 1 {
			row[offset] += row[offset-pixelBytes]
		} else {
			f.byteOrder.PutUint16(row[offset:], f.byteOrder.Uint16(row[offset:])+f.byteOrder.Uint16(row[offset-pixelBytes:]))
		}
	}
}

// getMaxValue returns the largest result of readValue.
func (f *sampleFormat) getMaxValue() int {
	return 1<<min(f.bitsPerSample, 8) - 1
}

// readValue returns the sample at index, or the high byte of a 16-bit one.
func (f *sampleFormat) readValue(row []byte, index int) int {
	if f.bitsPerSample == 16 {
		return int(f.byteOrder.Uint16(row[2*index:]) >> 8)
	}
	bitOffset := index * f.bitsPerSample
	return int(row[bitOffset>>3] << (bitOffset & 7) >> (8 - f.bitsPerSample))
}

// readByte returns the sample at index, scaled to 8 bits.
func (f *sampleFormat) readByte(row []byte, index int) byte {
	return byte(f.readValue(row, index) * 0xFF / f.getMaxValue())
}

func computeLevel(red, green, blue byte) byte {
	level, _, _ := color.RGBToYCbCr(red, green, blue)
	return level
}
