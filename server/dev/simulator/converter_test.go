package simulator_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/document/documenttest"
	"faxroom/server/internal/efax"
)

func TestConverterServesEachDocumentInTheOtherFormat(t *testing.T) {
	f := setup(t, simulator.Options{Convert: simulator.NewConverter(documenttest.GetProcessor())})
	for _, test := range []struct {
		name, expectedSignature string
		format                  efax.Format
	}{
		{"inbound/three_pages.tif", "%PDF-", efax.FormatPDF},
		{"outbound/text.pdf", "II*\x00", efax.FormatTIFF},
	} {
		faxID, err := f.control.ReceiveFax(t.Context(), account.UserID, simulator.InboundFax{Document: documenttest.ReadFile(t, test.name)})
		require.NoError(t, err)

		actual := f.getImage(faxID, test.format)

		assert.Equal(t, test.expectedSignature, string(actual[:len(test.expectedSignature)]))
	}
}
