package document

import (
	"context"
	"slices"

	"faxroom/server/internal/document/bitmap"
	"faxroom/server/internal/document/faxtiff"
)

type tiffSource struct {
	processor *Processor
	file      faxtiff.File
}

func (p *Processor) openTIFF(data []byte) (source, error) {
	file, err := faxtiff.Parse(data, MaxPageCount)
	if err != nil {
		return nil, wrapMalformed(err)
	}
	return tiffSource{processor: p, file: file}, nil
}

func (s tiffSource) countPages() int { return len(s.file.Pages) }
func (s tiffSource) close()          {}

func (s tiffSource) isTruncated() bool {
	return s.file.IsTruncated || slices.ContainsFunc(s.file.Pages, faxtiff.Page.IsTruncated)
}

func (s tiffSource) decodePage(ctx context.Context, pageIndex int, selectSize sizeFunc) (decodedPage, error) {
	page := s.file.Pages[pageIndex]
	squarePixelSize := page.SquarePixelSize()
	if err := checkPageSize(squarePixelSize); err != nil {
		return decodedPage{}, err
	}
	release, err := s.processor.reserveMemory(ctx, page.StoredSize(), page.EstimateDecodeBitsPerPixel())
	if err != nil {
		return decodedPage{}, err
	}
	defer release()

	size := selectStoredSize(squarePixelSize, page.Orientation(), selectSize)
	if page.IsFaxCoded() {
		stored, isIncomplete, err := page.DecodeBitmap()
		if err != nil {
			return decodedPage{}, wrapMalformed(err)
		}
		return decodedPage{Bitmap: stored.Scale(size).Orient(page.Orientation()), isIncomplete: isIncomplete}, nil
	}
	picture, err := page.DecodeGray()
	if err != nil {
		return decodedPage{}, wrapMalformed(err)
	}
	return decodedPage{Bitmap: bitmap.Halftone(bitmap.ResizeImage(picture, size)).Orient(page.Orientation())}, nil
}
