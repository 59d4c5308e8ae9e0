package faxtiff

import (
	"bytes"
	"compress/zlib"
	"fmt"
	"image"
	"image/jpeg"
	"io"
	"slices"

	"golang.org/x/image/tiff/lzw"

	"faxroom/server/internal/document/bitmap"
)

const (
	planarConfigurationSeparate = 2

	jpegStartOfImage = "\xFF\xD8"
	jpegEndOfImage   = "\xFF\xD9"
	jpegStartOfScan  = "\xFF\xDA"
	// maxJPEGScanCount allows one scan for each component. Thousands would take minutes to decode.
	maxJPEGScanCount = 4
	// maxJPEGTablesBytes bounds what is parsed again for every block.
	maxJPEGTablesBytes = 8 << 10
)

// DecodeGray decodes a page that is not fax-coded at its StoredSize, which the caller must have
// bounded. golang.org/x/image/tiff lacks what scanners commonly write: JPEG compression, 2- and
// 4-bit samples, CMYK, and grey with alpha.
func (p Page) DecodeGray() (*image.Gray, error) {
	if p.getValue(tagSamplesPerPixel, 1) > 1 && p.getValue(tagPlanarConfiguration, 0) == planarConfigurationSeparate {
		return nil, fmt.Errorf("%w: samples are in separate planes", ErrUnsupported)
	}
	blocks, err := p.listBlocks()
	if err != nil {
		return nil, err
	}
	size := p.StoredSize()
	if len(blocks) == 0 || !size.Sub(image.Pt(1, 1)).In(blocks[len(blocks)-1].bounds) {
		return nil, fmt.Errorf("%d TIFF blocks do not cover a page of size %v", len(blocks), size)
	}
	drawBlock := p.drawJPEGBlock
	if p.getValue(tagCompression, compressionNone) != compressionJPEG {
		format, err := p.readSampleFormat()
		if err != nil {
			return nil, err
		}
		drawBlock = func(page *image.Gray, block block) error { return p.drawSampleBlock(page, block, format) }
	}
	page := image.NewGray(image.Rectangle{Max: size})
	for _, block := range blocks {
		if err := drawBlock(page, block); err != nil {
			return nil, err
		}
	}
	return page, nil
}

// drawSampleBlock expands one row at a time, so its memory does not depend on the block's height.
func (p Page) drawSampleBlock(page *image.Gray, block block, format sampleFormat) error {
	reader, err := p.newDecompressor(p.applyFillOrder(block.data))
	if err != nil {
		return err
	}
	row := make([]byte, (block.bounds.Dx()*format.samplesPerPixel*format.bitsPerSample+7)/8)
	for y := block.bounds.Min.Y; y < block.bounds.Max.Y; y++ {
		if _, err := io.ReadFull(reader, row); err != nil {
			return fmt.Errorf("read TIFF row %d: %w", y, err)
		}
		format.convertRow(block.getPageRow(page, y), row)
	}
	return nil
}

func (p Page) newDecompressor(data []byte) (io.Reader, error) {
	switch compression := p.getValue(tagCompression, compressionNone); compression {
	case compressionNone:
		return bytes.NewReader(data), nil
	case compressionLZW:
		return lzw.NewReader(bytes.NewReader(data), lzw.MSB, 8), nil
	case compressionDeflate, compressionLegacyDeflate:
		return zlib.NewReader(bytes.NewReader(data))
	case compressionPackBits:
		return &packBitsReader{data: data}, nil
	default:
		return nil, fmt.Errorf("%w: compression is %d", ErrUnsupported, compression)
	}
}

func (p Page) drawJPEGBlock(page *image.Gray, block block) error {
	// The blocks share their quantisation and Huffman tables, which are stored once.
	data := block.data
	if tables, _ := p.findField(tagJPEGTables); len(tables) > 0 && len(tables) <= maxJPEGTablesBytes {
		data = slices.Concat(bytes.TrimSuffix(tables, []byte(jpegEndOfImage)), bytes.TrimPrefix(data, []byte(jpegStartOfImage)))
	}
	if scanCount := bytes.Count(data, []byte(jpegStartOfScan)); scanCount > maxJPEGScanCount {
		return fmt.Errorf("%w: JPEG block has %d scans", ErrUnsupported, scanCount)
	}
	config, err := jpeg.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return err
	}
	size := image.Pt(config.Width, config.Height)
	if size.X != block.bounds.Dx() || size.Y < block.bounds.Dy() || size.Y > p.getBlockSize().Y {
		return fmt.Errorf("JPEG block has size %v, expected %v", size, block.bounds.Size())
	}
	picture, err := jpeg.Decode(bytes.NewReader(data))
	if err != nil {
		return err
	}
	gray := bitmap.ResizeImage(picture, size)
	if p.getValue(tagPhotometric, photometricMinIsBlack) == photometricMinIsWhite {
		for index := range gray.Pix {
			gray.Pix[index] ^= 0xFF
		}
	}
	for y := range block.bounds.Dy() {
		copy(block.getPageRow(page, block.bounds.Min.Y+y), gray.Pix[y*gray.Stride:])
	}
	return nil
}

// getPageRow returns the pixels of row y of page that b covers.
func (b block) getPageRow(page *image.Gray, y int) []byte {
	return page.Pix[y*page.Stride:][b.bounds.Min.X:min(b.bounds.Max.X, page.Rect.Dx())]
}
