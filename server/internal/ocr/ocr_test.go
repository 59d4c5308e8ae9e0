package ocr

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNewRecognizerReportsAMissingProgram(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	_, err := NewRecognizer()

	assert.ErrorIs(t, err, ErrNotInstalled)
	assert.ErrorContains(t, err, "tesseract")
}

func TestInputThatIsNotAPNGIsRefused(t *testing.T) {
	_, err := new(Recognizer).RecognizePage(t.Context(), []byte("page.png\n"))

	assert.ErrorContains(t, err, "not a PNG")
}

func TestRotationFollowsMostOfTheText(t *testing.T) {
	actual, err := parseHOCR([]byte(`<html><body>
		<span class="ocr_header" title="bbox 0 0 9 9"><span class="ocrx_word">P.1</span></span>
		<span class="ocr_line" title="bbox 0 0 9 9; textangle 180; x_size 9">
			<span class="ocrx_word">Smith</span> <span class="ocrx_word">&amp;</span> <span class="ocrx_word">Sons</span>
		</span></body></html>`))

	require.NoError(t, err)
	assert.Equal(t, Result{Text: "P.1\nSmith & Sons", Rotation: 180}, actual)
}

func TestNULAndInvalidUTF8AreRemoved(t *testing.T) {
	actual, err := parseHOCR([]byte("<p><span class='ocrx_word'>ca\x00f\xffé</span></p>"))

	require.NoError(t, err)
	assert.Equal(t, Result{Text: "café"}, actual)
}
