package document_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"faxroom/server/internal/document"
	"faxroom/server/internal/document/documenttest"
)

func TestVisiblePagesOfAPDFAreCounted(t *testing.T) {
	t.Parallel()
	composed := compose(t, attachSample(t, "inbound/three_pages.tif"))

	assert.Equal(t, 3, document.CountVisiblePDFPages(composed.PDF))
}

func TestTruncatedPDFHasNoVisiblePages(t *testing.T) {
	t.Parallel()
	data := documenttest.ReadFile(t, "inbound/fax_g4.pdf")

	assert.Zero(t, document.CountVisiblePDFPages(data[:len(data)-100]))
}
