package fax_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

func createNote(client apitest.Client, fax openapi.Fax, text string) openapi.Note {
	return apitest.Decode[openapi.Note](client.Post(buildFaxURL(fax, "/notes"), jsonObject{"text": text}))
}

func TestNoteIsReadableOnlyOnTheTimeline(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)

	createNote(team.Member, fax, " Call Thackeray ")

	timeline := apitest.Decode[openapi.AuditEventList](team.Owner.Get(buildFaxURL(fax, "/timeline")))
	require.Equal(t, "Call Thackeray", *timeline.Events[0].NoteText)
	require.NotContains(t, string(team.Owner.Get("/activity").RequireSuccess().Body), "Thackeray")
	require.Zero(t, team.Server.CountRows(`notes WHERE position('Thackeray' IN text_cipher) > 0`))
}

func TestRepeatedNoteIsStoredOnce(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)
	client := team.Member.WithKey(uuid.New())

	require.Equal(t, createNote(client, fax, "Urgent"), createNote(client, fax, "Urgent"))
	require.Equal(t, []string{"noted", "received"}, listEventKinds(team.Owner, buildFaxURL(fax, "/timeline")))
}
