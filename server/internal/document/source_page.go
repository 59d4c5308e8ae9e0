package document

import (
	"context"
	"fmt"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/document/bitmap"
)

const (
	sourcePagesField = "sourcePages"
	// These limits, for a whole fax, bound the time that drawing takes.
	maxMarkCount             = 1000
	maxStrokeCoordinateCount = 200_000
)

var orientationsByRotation = map[int]bitmap.Orientation{
	0:   bitmap.OrientationNormal,
	90:  bitmap.OrientationRotate90,
	180: bitmap.OrientationRotate180,
	270: bitmap.OrientationRotate270,
}

// SourcePage selects a page of Composition.SourceFax. The copy keeps the proportions of the rotated page.
type SourcePage struct {
	// PageNumber counts from 1.
	PageNumber int
	// Rotation is 0, 90, 180 or 270 degrees clockwise. It is applied before Marks.
	Rotation int
	Marks    []Mark
}

func validateSourcePages(pages []SourcePage) error {
	markCount, coordinateCount := 0, 0
	for _, page := range pages {
		if _, ok := orientationsByRotation[page.Rotation]; !ok {
			return apperror.NewInvalid(sourcePagesField, fmt.Sprintf("Page %d can only be turned in quarter turns.", page.PageNumber))
		}
		for _, mark := range page.Marks {
			if err := mark.validate(page.PageNumber); err != nil {
				return err
			}
			markCount++
			for _, stroke := range mark.Strokes {
				coordinateCount += len(stroke)
			}
		}
	}
	if markCount > maxMarkCount || coordinateCount > maxStrokeCoordinateCount {
		return apperror.NewInvalid(sourcePagesField, "There are too many marks on this fax. Remove some and try again.")
	}
	return nil
}

func (p *Processor) renderSourcePages(ctx context.Context, data []byte, pages []SourcePage) ([]encodedPage, error) {
	if len(pages) == 0 {
		return nil, nil
	}
	fax, err := p.openFax(ctx, data)
	if err != nil {
		return nil, explainError(err, faxSubject, sourcePagesField)
	}
	defer fax.close()
	for _, page := range pages {
		if page.PageNumber < 1 || page.PageNumber > fax.countPages() {
			return nil, apperror.NewInvalid(sourcePagesField, describeMissingPage(page.PageNumber))
		}
	}

	encodedPages := make([]encodedPage, len(pages))
	for index, page := range pages {
		decoded, err := fax.decodePage(ctx, page.PageNumber-1, fitFaxLine)
		if err != nil {
			return nil, explainError(err, describeFaxPage(page.PageNumber), sourcePagesField)
		}
		rotated := decoded.Orient(orientationsByRotation[page.Rotation])
		for _, mark := range page.Marks {
			if err := ctx.Err(); err != nil {
				return nil, err
			}
			mark.draw(rotated)
		}
		encodedPages[index] = encodePage(rotated)
	}
	return encodedPages, nil
}
