package simulator

import (
	"context"

	"faxroom/server/internal/document"
)

// NewConverter returns an Options.Convert that produces real PDFs and TIFFs with processor.
func NewConverter(processor *document.Processor) func(context.Context, []byte, Format) ([]byte, error) {
	return func(ctx context.Context, data []byte, target Format) ([]byte, error) {
		if target == FormatPDF {
			return processor.ConvertToPDF(ctx, data)
		}
		return processor.ConvertToTIFF(ctx, data)
	}
}
