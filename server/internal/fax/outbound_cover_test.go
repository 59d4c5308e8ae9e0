package fax

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"faxroom/server/internal/openapi"
	"faxroom/server/internal/propertytest"
)

var (
	testCover     = coverContext{faxNumber: "+1 415 555 0100", location: time.FixedZone("PST", -8*60*60)}
	testCoverDate = time.Date(2027, time.January, 12, 3, 0, 0, 0, time.UTC)
)

func TestPlaceholdersUseTheWorkspaceTimeZoneAndFallBackToTheNumber(t *testing.T) {
	actual := testCover.fillPlaceholders("{sender}|{org}|{date}|{faxNumber}", openapi.OutboundFax{ToNumber: "+14155550142"}, testCoverDate)

	require.Equal(t, "+1 415 555 0142|+1 415 555 0142|11 January|+1 415 555 0100", actual)
}

func TestPlaceholdersAreFilledOnceAndOtherTextStaysLiteral(t *testing.T) {
	propertytest.Check(t, 100, func(t *rapid.T) {
		name := rapid.SampledFrom([]string{"Imani", "{org}", "{sender}", "$1"}).Draw(t, "name")
		parts := rapid.SliceOf(rapid.SampledFrom([]string{"{sender}", "{unknown}", "{Sender}", "{", "}", "é "})).Draw(t, "parts")
		var expected strings.Builder
		for _, part := range parts {
			if part == "{sender}" {
				part = name
			}
			expected.WriteString(part)
		}

		actual := testCover.fillPlaceholders(strings.Join(parts, ""), openapi.OutboundFax{RecipientName: name}, testCoverDate)

		require.Equal(t, expected.String(), actual)
	})
}
