package fax_test

import (
	"image"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/document/documenttest"
	"faxroom/server/internal/openapi"
)

var signature = openapi.Mark{
	Kind: openapi.MarkKindSignature, X: 0.55, Y: 0.7, Width: 0.3, Height: 0.1, Strokes: [][]float64{{0, 0, 1, 1}, {0, 1, 1, 0}},
}

func (team testTeam) buildSourceFields(source openapi.Fax, pages ...openapi.SourcePage) apitest.Fields {
	return apitest.Fields{"toNumber": otherRecipientNumber, "sourceFaxId": source.ID.String(), "sourcePages": team.encodeJSON(pages)}
}

func (team testTeam) transmitSourcePage(source openapi.Fax, page openapi.SourcePage) *image.Gray {
	transmitted := team.waitForTransmittedPDF(team.sendFax(team.buildSourceFields(source, page)).ID)
	return documenttest.DecodePage(team.t, team.renderPage(transmitted, 1))
}

func TestTransmittedMarkIsWithinOnePercentOfItsPosition(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		file     string
		rotation int
	}{
		"fine":     {"inbound/g4_fine.tif", 0},
		"standard": {"inbound/g4_standard.tif", 0},
		"rotated":  {"inbound/g4_standard.tif", 90},
	} {
		t.Run(name, func(t *testing.T) {
			team := startTeam(t)
			source := team.Receive(simulator.InboundFax{Document: documenttest.ReadFile(t, testCase.file), CallerID: recipientNumber})

			signed := team.transmitSourcePage(source, openapi.SourcePage{PageNumber: 1, Rotation: testCase.rotation, Marks: []openapi.Mark{signature}})

			unsigned := team.transmitSourcePage(source, openapi.SourcePage{PageNumber: 1, Rotation: testCase.rotation})
			require.InDeltaSlice(t, []float64{0.55, 0.7, 0.85, 0.8}, documenttest.MeasureDifference(signed, unsigned), 0.01)
		})
	}
}

func TestSigningLeavesTheOriginalUnchanged(t *testing.T) {
	team := startTeam(t)
	source := team.ReceiveFax(recipientNumber)

	team.transmitSourcePage(source, openapi.SourcePage{PageNumber: 1, Marks: []openapi.Mark{signature}})

	expected := team.renderPage(documenttest.ReadFile(t, "inbound/g4_fine.tif"), 1)
	require.Equal(t, expected, team.Owner.Get(buildFaxURL(source, "/pages/1")).RequireSuccess().Body)
}

func TestForwardIsAuditedAndIsNotAReply(t *testing.T) {
	team := startTeam(t)
	source := team.ReceiveFax(recipientNumber)

	team.sendFax(team.buildSourceFields(source, openapi.SourcePage{PageNumber: 1}))

	actual := team.listTimeline(source.ID)[0]
	require.Equal(t, openapi.AuditEventKindForwarded, actual.Kind)
	require.Equal(t, otherRecipientNumber, actual.Detail)
	require.Equal(t, openapi.FaxStatusNew, team.GetFax(source.ID).Status)
}

func TestUnknownSourcePageIsRefused(t *testing.T) {
	team := startTeam(t)

	actual := team.postFax(team.buildSourceFields(team.ReceiveFax(recipientNumber), openapi.SourcePage{PageNumber: 2}))

	require.Contains(t, actual.RequireError(http.StatusUnprocessableEntity).Message, "no page 2")
}

func TestDeletedSourceFaxIsRefused(t *testing.T) {
	team := startTeam(t)
	source := team.ReceiveFax(recipientNumber)
	team.Member.Delete(buildFaxURL(source, "")).RequireSuccess()

	actual := team.postFax(team.buildSourceFields(source, openapi.SourcePage{PageNumber: 1}))

	require.Contains(t, actual.RequireError(http.StatusNotFound).Message, "deleted")
}
