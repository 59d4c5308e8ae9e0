//go:build tesseract

package ocr

import (
	"context"
	"image"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/document/bitmap"
)

func recognizeBlankPage(ctx context.Context, t *testing.T) (Result, error) {
	t.Helper()
	recognizer, err := NewRecognizer()
	require.NoError(t, err)
	return recognizer.RecognizePage(ctx, bitmap.New(image.Pt(1728, 2244)).EncodePNG())
}

func TestBlankPageHasNoTextAndNoRotation(t *testing.T) {
	actual, err := recognizeBlankPage(t.Context(), t)

	require.NoError(t, err)
	assert.Equal(t, Result{}, actual)
}

func TestRecognitionStopsAtTheDeadline(t *testing.T) {
	ctx, cancel := context.WithTimeout(t.Context(), 10*time.Millisecond)
	defer cancel()

	_, err := recognizeBlankPage(ctx, t)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}
