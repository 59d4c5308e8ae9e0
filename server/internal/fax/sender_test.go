package fax_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

func TestNamedSenderIsSharedUntilItIsRemoved(t *testing.T) {
	team := startTeam(t)
	listSenders := func() []openapi.Sender { return apitest.Decode[openapi.SenderList](team.Owner.Get("/senders")).Senders }

	for _, name := range []string{"Lee", "Lee Park", "Lee Park"} {
		team.Member.Put("/senders/"+harborNumber, jsonObject{"name": name, "organisation": "", "voiceNumber": "212 555 0147"}).RequireSuccess()
	}
	require.Equal(t, []openapi.Sender{{Number: harborNumber, Name: "Lee Park", VoiceNumber: new(clinicNumber)}}, listSenders())
	team.Member.Delete("/senders/" + harborNumber).RequireSuccess()

	require.Empty(t, listSenders())
	require.Equal(t, []string{"sender_removed", "sender_named", "sender_named"}, listEventKinds(team.Owner, "/activity"))
}

func TestNamedSenderNeedsANameAndValidNumbers(t *testing.T) {
	team := startTeam(t)

	for expectedField, update := range map[string]jsonObject{
		"name": {"name": " "}, "voiceNumber": {"name": "Lee", "voiceNumber": "12"}, "replyFaxNumber": {"name": "Lee", "replyFaxNumber": "fax"},
	} {
		require.Equal(t, expectedField, *team.Owner.Put("/senders/"+harborNumber, update).RequireError(http.StatusUnprocessableEntity).Field)
	}
}
