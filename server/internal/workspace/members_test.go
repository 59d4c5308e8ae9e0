package workspace_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/apperror"
	"faxroom/server/internal/openapi"
)

func TestMembersAreListedOwnerFirstAndInvitationsLast(t *testing.T) {
	_, team := setup(t)
	invited := inviteGuest(team)

	actual := apitest.Decode[openapi.MemberList](team.Member.Get("/members")).Members

	assert.Equal(t, []openapi.Member{*getProfile(team.Owner).Member, *getProfile(team.Member).Member, invited}, actual)
}

func TestRemovalIsEffectiveAtOnce(t *testing.T) {
	_, team := setup(t)

	team.Owner.Delete(getMemberPath(team.Member.MemberID)).RequireSuccess()

	assert.Nil(t, getProfile(team.Member).Workspace)
	assert.Equal(t, openapi.ErrorCodeNoWorkspace, team.Member.Get("/faxes").RequireError(http.StatusForbidden).Code)
}

func TestRemovalRefusesHeldSync(t *testing.T) {
	_, team := setup(t)
	cursor := apitest.Decode[openapi.FaxList](team.Member.Get("/faxes")).SyncCursor
	held := make(chan apitest.Response, 1)
	go func() { held <- team.Member.Get("/faxes?timeoutSeconds=10&since=" + cursor) }()

	team.Owner.Delete(getMemberPath(team.Member.MemberID)).RequireSuccess()

	assert.Equal(t, openapi.ErrorCodeNoWorkspace, (<-held).RequireError(http.StatusForbidden).Code)
}

func TestRemovalUnassignsFaxesInSync(t *testing.T) {
	server, team := setup(t)
	fax := team.ReceiveFax("+12125550147")
	server.ExecSQL(`UPDATE faxes SET assignee_id = $1`, team.Member.MemberID)
	finishSync := startSync(team.Owner)

	team.Owner.Delete(getMemberPath(team.Member.MemberID)).RequireSuccess()

	actual := finishSync()
	assert.True(t, actual.IsWorkspaceChanged)
	require.Len(t, actual.Faxes, 1)
	assert.Nil(t, actual.Faxes[0].AssigneeID)
	assert.Equal(t, 1, server.CountRows("audit_events WHERE fax_id = $1 AND kind = 'unassigned'", fax.ID))
}

func TestMemberCanLeave(t *testing.T) {
	_, team := setup(t)

	team.Member.Delete(getMemberPath(team.Member.MemberID)).RequireSuccess()

	assert.Nil(t, getProfile(team.Member).Member)
}

func TestOwnerCannotLeaveOrDeleteAccount(t *testing.T) {
	_, team := setup(t)

	team.Owner.Delete(getMemberPath(team.Owner.MemberID)).RequireError(http.StatusConflict)
	team.Owner.Delete("/me").RequireError(http.StatusConflict)
}

func TestMemberOfAnotherWorkspaceIsNotFound(t *testing.T) {
	server, team := setup(t)
	other := server.CreateTeam()

	team.Owner.Delete(getMemberPath(other.Member.MemberID)).RequireError(http.StatusNotFound)
	team.Owner.Post(getMemberPath(inviteGuest(other).ID)+"/resend", nil).RequireError(http.StatusNotFound)
	team.Owner.Put("/workspace/owner", openapi.OwnerUpdate{MemberID: other.Member.MemberID}).RequireError(http.StatusNotFound)
}

func TestTransferSwapsRoles(t *testing.T) {
	_, team := setup(t)

	team.Owner.Put("/workspace/owner", openapi.OwnerUpdate{MemberID: team.Member.MemberID}).RequireSuccess()

	assert.Equal(t, openapi.RoleOwner, getProfile(team.Member).Member.Role)
	assert.Equal(t, openapi.RoleMember, getProfile(team.Owner).Member.Role)
}

func TestFormerOwnersRequestInProgressIsRefused(t *testing.T) {
	server, team := setup(t)
	actorBeforeTransfer := team.Owner.Actor
	team.Owner.Put("/workspace/owner", openapi.OwnerUpdate{MemberID: team.Member.MemberID}).RequireSuccess()

	err := server.App.Workspaces.Close(t.Context(), actorBeforeTransfer)

	assert.True(t, apperror.HasCode(err, apperror.CodeForbidden), err)
}

func TestCannotTransferToPendingMember(t *testing.T) {
	_, team := setup(t)

	team.Owner.Put("/workspace/owner", openapi.OwnerUpdate{MemberID: inviteGuest(team).ID}).RequireError(http.StatusUnprocessableEntity)
}

func TestDeletedAccountLosesSessionsAndMembership(t *testing.T) {
	server, team := setup(t)
	tablet := server.SignIn(team.Member.Email)

	team.Member.Delete("/me").RequireSuccess()

	tablet.Get("/me").RequireError(http.StatusUnauthorized)
	assert.Len(t, apitest.Decode[openapi.MemberList](team.Owner.Get("/members")).Members, 1)
}

func TestClosingErasesFaxesAndReleasesAccounts(t *testing.T) {
	server, team := setup(t)
	team.ReceiveFax("+12125550147")

	team.Owner.Delete("/workspace").RequireSuccess()

	assert.Zero(t, server.CountRows("faxes")+server.CountRows("fax_documents"))
	assert.Nil(t, getProfile(team.Member).Workspace)
	team.Owner.Delete("/me").RequireSuccess()
}

func TestOnlyOwnerSeesWebhookURL(t *testing.T) {
	server, team := setup(t)

	assert.Regexp(t, "^"+server.URL+`/provider-webhooks/\w{26}$`, *getProfile(team.Owner).Workspace.WebhookURL)
	assert.Nil(t, getProfile(team.Member).Workspace.WebhookURL)
}
