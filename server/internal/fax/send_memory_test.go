package fax_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

func TestLargeFaxesAreSubmittedOneAtATime(t *testing.T) {
	team := startTeam(t)
	sendToBusyLine := func(toNumber string) openapi.Fax {
		return team.sendToBusyLine(apitest.Fields{"toNumber": toNumber, "coverText": "Records"})
	}
	faxes := []openapi.Fax{sendToBusyLine(recipientNumber), sendToBusyLine(otherRecipientNumber)}
	largePDF := append(bytes.Clone(team.ListTransmissions()[0].PDF), bytes.Repeat([]byte("\n"), 8<<20)...)
	team.Server.ExecSQL(`UPDATE fax_documents SET content_cipher = $1`, team.Server.App.Faxes.Keyring.Encrypt(largePDF))
	team.SetFaults(simulator.Faults{Hang: true})
	countAttempts := func(phase string) int { return team.Server.CountRows(`send_attempts WHERE phase = $1`, phase) }

	team.retrySend(faxes[0].ID, openapi.OutboundRetry{}).RequireSuccess()
	apitest.WaitUntil(t, "the first fax is being submitted", func() bool { return countAttempts("submitted") == 1 })
	team.retrySend(faxes[1].ID, openapi.OutboundRetry{}).RequireSuccess()
	apitest.WaitUntil(t, "the second fax's job has run and left it queued", func() bool {
		return team.Server.CountRows(`river_job JOIN send_attempts ON send_attempts.id::text = args->>'attemptId'
			WHERE phase = 'queued' AND metadata ? 'snoozes'`) == 1
	})
	team.sendFax(apitest.Fields{"toNumber": "+14155550177", "coverText": "Small"})
	apitest.WaitUntil(t, "a small fax is being submitted too", func() bool { return countAttempts("submitted") == 2 })

	require.Equal(t, 1, countAttempts("queued"))
	team.SetFaults(simulator.Faults{})
	team.waitForStatus(faxes[1].ID, openapi.FaxStatusCompleted)
}
