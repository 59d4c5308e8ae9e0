//go:build tesseract

package document_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/document"
	"faxroom/server/internal/document/documenttest"
	"faxroom/server/internal/ocr"
)

func recognizePage(t *testing.T, data []byte, pageNumber int) ocr.Result {
	t.Helper()
	recognizer, err := ocr.NewRecognizer()
	require.NoError(t, err)
	page, err := processor.RenderPage(t.Context(), data, pageNumber)
	require.NoError(t, err)
	result, err := recognizer.RecognizePage(t.Context(), page.PNG)
	require.NoError(t, err)
	return result
}

func assertLegible(t *testing.T, data []byte, expectedPages []documenttest.SamplePage) {
	t.Helper()
	for index, expected := range expectedPages {
		actual := recognizePage(t, data, index+1)
		assert.Equal(t, expected.Rotation, actual.Rotation)
		for _, word := range expected.Words {
			assert.Contains(t, strings.ToLower(actual.Text), strings.ToLower(word), "page %d", index+1)
		}
	}
}

func TestInboundSamplesAreLegible(t *testing.T) {
	t.Parallel()
	for _, sample := range documenttest.ListSamples(t, "inbound") {
		if sample.RejectCause == "" {
			t.Run(sample.File, func(t *testing.T) {
				t.Parallel()
				assertLegible(t, documenttest.ReadFile(t, sample.File), sample.Pages[:min(len(sample.Pages), 3)])
			})
		}
	}
}

func TestComposedAttachmentsAreUprightAndLegible(t *testing.T) {
	t.Parallel()
	for _, sample := range documenttest.ListSamples(t, "outbound") {
		if sample.RejectCause == "" {
			t.Run(sample.File, func(t *testing.T) {
				t.Parallel()
				assertLegible(t, compose(t, attachSample(t, sample.File)).PDF, sample.Pages)
			})
		}
	}
}

func TestCoverSheetShowsItsValuesAndTheTotalPageCount(t *testing.T) {
	t.Parallel()
	composition := attachSample(t, "outbound/text.pdf")
	composition.CoverSheet = &document.CoverSheet{
		FromName: "Harbour Clinic", FromNumber: "555 0100", ToName: "Dana Reyes", ToOrganisation: "Corvane", ToNumber: "555 0147",
		Date: "12 January 2027", Message: "Please confirm receipt.",
	}

	assertLegible(t, compose(t, composition).PDF, []documenttest.SamplePage{{Words: []string{
		"Harbour Clinic", "555 0100", "Dana Reyes", "Corvane", "555 0147", "12 January 2027", "3, including", "Please confirm receipt.",
	}}})
}

func TestRecognizedRotationUndoesAQuarterTurn(t *testing.T) {
	t.Parallel()
	composed := compose(t, document.Composition{
		SourceFax:   documenttest.ReadFile(t, "inbound/g4_fine.tif"),
		SourcePages: []document.SourcePage{{PageNumber: 1, Rotation: 90}, {PageNumber: 1, Rotation: 270}},
	})

	assertLegible(t, composed.PDF, []documenttest.SamplePage{{Rotation: 270, Words: []string{"Thackeray"}}, {Rotation: 90, Words: []string{"Thackeray"}}})
}
