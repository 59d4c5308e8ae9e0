package fax_test

import (
	"encoding/json"
	"path"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/config"
	"faxroom/server/internal/database"
	"faxroom/server/internal/document"
	"faxroom/server/internal/document/documenttest"
	"faxroom/server/internal/openapi"
)

const (
	recipientNumber      = "+14155550142"
	otherRecipientNumber = "+14155550163"
)

// startSlowTeam keeps each fax in progress at the provider until finishTransmissions is called.
// configure may be nil.
func startSlowTeam(t *testing.T, configure func(*config.Config)) (team testTeam, finishTransmissions func()) {
	var clockOffset atomic.Int64
	team = startTeamWithOptions(t, apitest.Options{Configure: configure, Provider: simulator.Options{
		InProgressDuration: time.Hour,
		Now:                func() time.Time { return time.Now().Add(time.Duration(clockOffset.Load())) },
	}})
	return team, func() { clockOffset.Add(int64(time.Hour)) }
}

func buildCoverForm() apitest.RawBody {
	return apitest.BuildForm(apitest.Fields{"toNumber": recipientNumber, "coverText": "Received, thank you."})
}

func buildReplyFields(answered openapi.Fax) apitest.Fields {
	return apitest.Fields{"toNumber": answered.RemoteNumber, "coverText": "Received, thank you.", "replyToFaxId": answered.ID.String()}
}

func (team testTeam) readAttachment(name string) document.Attachment {
	return document.Attachment{Name: path.Base(name), Data: documenttest.ReadFile(team.t, name)}
}

func (team testTeam) encodeJSON(value any) string {
	encoded, err := json.Marshal(value)
	require.NoError(team.t, err)
	return string(encoded)
}

func (team testTeam) postFax(fields apitest.Fields, attachments ...document.Attachment) apitest.Response {
	return team.Owner.Post("/outbound-faxes", apitest.BuildForm(fields, attachments...))
}

func (team testTeam) sendFax(fields apitest.Fields, attachments ...document.Attachment) openapi.Fax {
	team.t.Helper()
	return apitest.Decode[openapi.Fax](team.postFax(fields, attachments...))
}

func (team testTeam) sendCover() openapi.Fax {
	team.t.Helper()
	return apitest.Decode[openapi.Fax](team.Owner.Post("/outbound-faxes", buildCoverForm()))
}

// sendToBusyLine returns the failed fax, and frees the line again.
func (team testTeam) sendToBusyLine(fields apitest.Fields, attachments ...document.Attachment) openapi.Fax {
	team.t.Helper()
	team.SetFaults(simulator.Faults{SendFault: simulator.SendFaultBusy})
	defer team.SetFaults(simulator.Faults{})
	return team.waitForStatus(team.sendFax(fields, attachments...).ID, openapi.FaxStatusFailed)
}

func (team testTeam) retrySend(faxID uuid.UUID, input openapi.OutboundRetry) apitest.Response {
	return team.Owner.Post("/outbound-faxes/"+faxID.String()+"/retry", input)
}

func (team testTeam) waitForStatus(faxID uuid.UUID, expected openapi.FaxStatus) openapi.Fax {
	team.t.Helper()
	var fax openapi.Fax
	apitest.WaitUntil(team.t, "the fax is "+string(expected), func() bool {
		fax = team.GetFax(faxID)
		return fax.Status == expected
	})
	return fax
}

// waitForTransmittedPDF returns what the provider received for a fax.
func (team testTeam) waitForTransmittedPDF(faxID uuid.UUID) []byte {
	team.t.Helper()
	providerFaxID := team.waitForStatus(faxID, openapi.FaxStatusCompleted).ProviderFaxID
	for _, transmission := range team.ListTransmissions() {
		if transmission.FaxID == providerFaxID {
			return transmission.PDF
		}
	}
	require.FailNow(team.t, "provider has no transmission with the fax's provider ID")
	return nil
}

// waitForSendSteps waits until the job of each unfinished send has run stepCount more times.
func (team testTeam) waitForSendSteps(stepCount int) {
	team.t.Helper()
	countSteps := func() int {
		count, err := database.QueryValue[int](team.t.Context(), team.Server.App.Pool, `
			SELECT min(coalesce((metadata->>'snoozes')::int, 0)) FROM river_job WHERE kind = 'advance_send' AND finalized_at IS NULL`)
		require.NoError(team.t, err)
		return count
	}
	expected := countSteps() + stepCount
	apitest.WaitUntil(team.t, "the send job has run", func() bool { return countSteps() >= expected })
}

func (team testTeam) listTimeline(faxID uuid.UUID) []openapi.AuditEvent {
	team.t.Helper()
	return apitest.Decode[openapi.AuditEventList](team.Owner.Get("/faxes/" + faxID.String() + "/timeline")).Events
}

func (team testTeam) listReplies(faxID uuid.UUID) []openapi.ReplyEvent {
	team.t.Helper()
	return apitest.Decode[openapi.ReplyEventList](team.Owner.Get("/faxes/" + faxID.String() + "/replies")).ReplyEvents
}
