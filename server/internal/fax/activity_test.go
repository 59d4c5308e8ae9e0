package fax_test

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

func (team testTeam) insertEvents(count int) {
	team.Server.ExecSQL(`
		INSERT INTO audit_events (id, workspace_id, kind, at, actor_name, remote_number, pages, detail)
		SELECT gen_random_uuid(), $1, 'received', now() - interval '1 day', '', '', 1, '' FROM generate_series(1, $2)`, team.WorkspaceID, count)
}

func parseExport(t *testing.T, response apitest.Response) [][]string {
	t.Helper()
	content, hasByteOrderMark := bytes.CutPrefix(response.RequireSuccess().Body, []byte("\uFEFF"))
	require.True(t, hasByteOrderMark)
	records, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(t, err)
	return records
}

func TestActivityIsFilteredByGroupActorAndTime(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)
	patchFax(team.Owner, fax, jsonObject{"status": "Viewed"})
	notedAt := url.QueryEscape(createNote(team.Member, fax, "Urgent").At.Format(time.RFC3339Nano))
	patchFax(team.Member, fax, jsonObject{"archived": true})
	member := "actorId=" + team.Member.MemberID.String()

	for query, expected := range map[string][]string{
		"group=status": {"archived", "viewed", "received"}, member: {"archived", "noted"}, member + "&group=team": {"noted"},
		"from=" + notedAt: {"archived", "noted"}, "to=" + notedAt: {"viewed", "received"},
	} {
		require.Equal(t, expected, listEventKinds(team.Owner, "/activity?"+query), query)
	}
}

func TestActivityIsPaged(t *testing.T) {
	team := startTeam(t)
	team.insertEvents(70)

	first := apitest.Decode[openapi.AuditEventList](team.Owner.Get("/activity"))

	require.Len(t, first.Events, 50)
	require.Len(t, listEventKinds(team.Owner, "/activity?to=2999-01-01T00:00:00Z&cursor="+url.QueryEscape(*first.NextCursor)), 20)
}

func TestDatabaseRefusesToChangeTheLogs(t *testing.T) {
	team := startTeam(t)

	for _, table := range []string{"audit_events", "deleted_fax_logs"} {
		for _, sql := range []string{"UPDATE %s SET pages = 0", "DELETE FROM %s", "TRUNCATE %s"} {
			_, err := team.Server.App.Pool.Exec(t.Context(), fmt.Sprintf(sql, table))
			require.ErrorContains(t, err, "append-only")
		}
	}
}

func TestActivityExportUsesPlainWordsAndKeepsFormulasAsText(t *testing.T) {
	team := startTeam(t)
	team.enableDownloads("pdf")
	team.Member.Put("/senders/"+harborNumber, jsonObject{"name": `=SUM(1,"2")`, "organisation": ""}).RequireSuccess()

	records := parseExport(t, team.Owner.Get("/activity/export?group=team"))

	require.Equal(t, []string{"Time (America/Los_Angeles)", "Event", "By", "Number", "Pages", "Details", "Fax ID"}, records[0])
	require.Equal(t, []string{"Sender named", "Dana Ortiz", "'+1 415 555 0134", "", `'=SUM(1,"2")`, ""}, records[1][1:])
	require.Equal(t, []string{"exported"}, listEventKinds(team.Owner, "/activity?group=downloads"))
}

func TestActivityExportSpansBatches(t *testing.T) {
	team := startTeam(t)
	team.enableDownloads("pdf")
	team.insertEvents(4500)

	require.Len(t, parseExport(t, team.Owner.Get("/activity/export?group=status")), 1+4500)
}

func TestFailedExportIsNotACompleteResponse(t *testing.T) {
	team := startTeam(t)
	team.enableDownloads("pdf")
	team.insertEvents(4500)
	// A null detail cannot be scanned, so the export fails at its last batch.
	team.Server.ExecSQL(`ALTER TABLE audit_events ALTER detail DROP NOT NULL`)
	team.Server.ExecSQL(`
		INSERT INTO audit_events (id, workspace_id, kind, at, actor_name, remote_number, pages)
		VALUES (gen_random_uuid(), $1, 'received', now() - interval '2 days', '', '', 1)`, team.WorkspaceID)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, team.Server.URL+"/activity/export", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+team.Owner.Token)

	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	_, err = io.ReadAll(response.Body)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestDeletedLogExportIsFilteredByMember(t *testing.T) {
	team := startTeam(t)
	team.enableDownloads("pdf")
	team.Owner.Delete(buildFaxURL(team.ReceiveFax(clinicNumber), "")).RequireSuccess()
	team.Member.Delete(buildFaxURL(team.ReceiveFax(harborNumber), "")).RequireSuccess()

	records := parseExport(t, team.Owner.Get("/deleted-faxes/export?actorId="+team.Member.MemberID.String()))

	require.Len(t, records, 2)
	require.Equal(t, []string{"Dana Ortiz", "Received", "'+1 415 555 0134"}, records[1][1:4])
	require.Equal(t, "No Action", records[1][6])
}
