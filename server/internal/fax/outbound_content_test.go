package fax_test

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/document"
	"faxroom/server/internal/document/documenttest"
	"faxroom/server/internal/openapi"
)

func (team testTeam) renderPage(pdf []byte, pageNumber int) []byte {
	page, err := documenttest.GetProcessor().RenderPage(team.t.Context(), pdf, pageNumber)
	require.NoError(team.t, err)
	return page.PNG
}

func TestEachSampleAttachmentReachesTheProviderOrIsRefusedByName(t *testing.T) {
	team := startTeam(t)
	for index, sample := range documenttest.ListSamples(t, "outbound") {
		attachment := team.readAttachment(sample.File)

		response := team.postFax(apitest.Fields{"toNumber": fmt.Sprintf("+141555501%02d", index+10)}, attachment)

		if sample.RejectCause != "" {
			require.Contains(t, response.RequireError(http.StatusUnprocessableEntity).Message, attachment.Name)
			continue
		}
		// The document package tests that these composed pages are upright and legible.
		expected, err := documenttest.GetProcessor().Compose(t.Context(), document.Composition{Attachments: []document.Attachment{attachment}})
		require.NoError(t, err)
		actual := team.waitForTransmittedPDF(apitest.Decode[openapi.Fax](response).ID)
		require.Equal(t, team.renderPage(expected.PDF, len(sample.Pages)), team.renderPage(actual, len(sample.Pages)), sample.File)
	}
}

func TestInvalidFormsAreRefusedByField(t *testing.T) {
	team := startTeam(t)
	pdf := team.readAttachment("outbound/text.pdf")
	for name, testCase := range map[string]struct {
		fields        apitest.Fields
		attachments   []document.Attachment
		expectedField string
	}{
		"no number":          {apitest.Fields{"coverText": "Hello"}, nil, "toNumber"},
		"short number":       {apitest.Fields{"toNumber": "555", "coverText": "Hello"}, nil, "toNumber"},
		"no pages":           {apitest.Fields{"toNumber": recipientNumber, "coverText": " "}, nil, "attachments"},
		"eleven attachments": {apitest.Fields{"toNumber": recipientNumber}, slices.Repeat([]document.Attachment{pdf}, 11), "attachments"},
		"unprintable cover":  {apitest.Fields{"toNumber": recipientNumber, "coverText": "漢"}, nil, "coverText"},
		"unknown field":      {apitest.Fields{"toNumber": recipientNumber, "coverText": "Hello", "file": "x"}, nil, "file"},
	} {
		actual := team.postFax(testCase.fields, testCase.attachments...).RequireError(http.StatusUnprocessableEntity)

		require.Equal(t, &testCase.expectedField, actual.Field, name)
	}
}

func TestAttachmentsOverTwentyMegabytesAreRefused(t *testing.T) {
	team := startTeam(t)

	actual := team.postFax(apitest.Fields{"toNumber": recipientNumber}, document.Attachment{Name: "scan.pdf", Data: make([]byte, 20<<20+1)})

	require.Contains(t, actual.RequireError(http.StatusRequestEntityTooLarge).Message, "20 MB")
}

func TestTruncatedUploadSendsNothing(t *testing.T) {
	team := startTeam(t)
	form := apitest.BuildForm(coverFields, team.readAttachment("outbound/text.pdf"))
	form.Content = form.Content[:bytes.Index(form.Content, []byte("%PDF"))+100]

	team.Owner.Post("/outbound-faxes", form).RequireError(http.StatusBadRequest)
}

func TestPercentEncodedFileNameIsDecoded(t *testing.T) {
	team := startTeam(t)
	attachment := team.readAttachment("outbound/text.pdf")
	attachment.Name = "Signed%20form%20%C3%A9.pdf"

	actual := team.sendFax(apitest.Fields{"toNumber": recipientNumber}, attachment)

	require.Equal(t, []string{"Signed form é.pdf"}, actual.Outbound.AttachmentNames)
}

func TestPreviewShowsTheTransmittedPages(t *testing.T) {
	team := startTeam(t)
	form := apitest.BuildForm(coverFields, team.readAttachment("outbound/text.pdf"))
	preview := apitest.Decode[openapi.OutboundPreview](team.Owner.Post("/outbound-previews", form))

	transmitted := team.waitForTransmittedPDF(apitest.Decode[openapi.Fax](team.Owner.Post("/outbound-faxes", form)).ID)

	require.Equal(t, 3, preview.Pages)
	for pageNumber := 1; pageNumber <= preview.Pages; pageNumber++ {
		actual := team.Owner.Get(fmt.Sprintf("/outbound-previews/%s/pages/%d", preview.ID, pageNumber)).RequireSuccess().Body
		require.Equal(t, team.renderPage(transmitted, pageNumber), actual)
	}
}

func TestConfirmationHasTheDigestOfTheTransmittedDocument(t *testing.T) {
	team := startTeam(t)
	sent := team.sendCover()
	expectedDigest := sha256.Sum256(team.waitForTransmittedPDF(sent.ID))

	actual := apitest.Decode[openapi.DeliveryConfirmation](team.Member.Get("/outbound-faxes/" + sent.ID.String() + "/confirmation"))

	require.Equal(t, hex.EncodeToString(expectedDigest[:]), actual.DocumentSHA256)
	require.Equal(t, team.ListTransmissions()[0].FaxID, actual.ProviderFaxID)
	require.Equal(t, "Maya Chen", actual.SentByName)
	require.NotNil(t, actual.StationID)
	require.NotNil(t, actual.CompletedAt)
}

func TestFailedFaxHasNoConfirmation(t *testing.T) {
	team := startTeam(t)
	failed := team.sendToBusyLine(coverFields)

	team.Owner.Get("/outbound-faxes/" + failed.ID.String() + "/confirmation").RequireError(http.StatusConflict)
}

func TestConfirmationExportsOnlyWhileDownloadsAreOn(t *testing.T) {
	team := startTeam(t)
	downloadPath := "/outbound-faxes/" + team.waitForStatus(team.sendCover().ID, openapi.FaxStatusCompleted).ID.String() + "/confirmation/download"
	team.Owner.Get(downloadPath).RequireError(http.StatusForbidden)

	team.Owner.Patch("/settings", openapi.SettingsUpdate{DownloadsEnabled: new(true)}).RequireSuccess()

	require.True(t, bytes.HasPrefix(team.Owner.Get(downloadPath).RequireSuccess().Body, []byte("%PDF")))
}
