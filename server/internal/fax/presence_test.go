package fax_test

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestReplyPresenceIsSyncedUntilItEnds(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)
	cursor := getFaxList(team.Owner, "").SyncCursor

	team.Member.Put(buildFaxURL(fax, "/reply-presence"), nil).RequireSuccess()
	started := getFaxList(team.Owner, "since="+cursor)
	team.Member.Delete(buildFaxURL(fax, "/reply-presence")).RequireSuccess()

	require.Equal(t, team.Member.MemberID, started.Faxes[0].ReplyPresences[0].MemberID)
	require.Empty(t, getFaxList(team.Owner, "since="+started.SyncCursor).Faxes[0].ReplyPresences)
}

func TestReplyPresenceExpires(t *testing.T) {
	team := startTeam(t)
	fax := team.ReceiveFax(harborNumber)
	team.Member.Put(buildFaxURL(fax, "/reply-presence"), nil).RequireSuccess()

	team.Server.ExecSQL(`UPDATE reply_presences SET expires_at = expires_at - interval '45 seconds'`)

	require.Empty(t, team.GetFax(fax.ID).ReplyPresences)
}
