package workspace_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"faxroom/server/internal/openapi"
)

type request struct {
	method, path string
	body         any
}

func TestMemberCannotMakeOwnerRequests(t *testing.T) {
	_, team := setup(t)
	invitationPath := getMemberPath(inviteGuest(team).ID)
	for _, request := range []request{
		{http.MethodPatch, "/workspace", openapi.WorkspaceUpdate{Name: new("Mine")}},
		{http.MethodDelete, "/workspace", nil},
		{http.MethodPut, "/workspace/credentials", buildCredentials(team.Account)},
		{http.MethodPut, "/workspace/owner", openapi.OwnerUpdate{MemberID: team.Member.MemberID}},
		{http.MethodPost, "/members", openapi.MemberInvitation{Email: "new@northgate.example"}},
		{http.MethodPost, invitationPath + "/resend", nil},
		{http.MethodDelete, invitationPath, nil},
		{http.MethodDelete, getMemberPath(team.Owner.MemberID), nil},
		{http.MethodPatch, "/settings", openapi.SettingsUpdate{DownloadsEnabled: new(true)}},
		{http.MethodPatch, "/settings", openapi.SettingsUpdate{DownloadFormat: new(openapi.DownloadFormat("tiff"))}},
		{http.MethodPatch, "/settings", openapi.SettingsUpdate{CoverSheetText: new("Hello")}},
		{http.MethodPatch, "/settings", openapi.SettingsUpdate{SmsTemplate: new("Hello")}},
		{http.MethodPost, "/subscription/trial", nil},
		{http.MethodPost, "/subscription/cancel", nil},
	} {
		actual := team.Member.Do(request.method, request.path, request.body)

		assert.Equal(t, http.StatusForbidden, actual.Status, "%+v", request)
	}
}

func TestOwnersChangesReachTeammatesSync(t *testing.T) {
	_, team := setup(t)
	for _, request := range []request{
		{http.MethodPatch, "/me", openapi.AccountUpdate{DisplayName: "Maya C."}},
		{http.MethodPatch, "/workspace", openapi.WorkspaceUpdate{TimeZone: new("Europe/Rome")}},
		{http.MethodPut, "/workspace/credentials", buildCredentials(team.Account)},
		{http.MethodPost, "/members", openapi.MemberInvitation{Email: guestEmail}},
		{http.MethodPatch, "/settings", openapi.SettingsUpdate{DownloadsEnabled: new(true)}},
		{http.MethodPost, "/subscription/cancel", nil},
		{http.MethodPost, "/subscription/trial", nil},
		{http.MethodPut, "/workspace/owner", openapi.OwnerUpdate{MemberID: team.Member.MemberID}},
	} {
		finishSync := startSync(team.Member)

		team.Owner.Do(request.method, request.path, request.body).RequireSuccess()

		assert.True(t, finishSync().IsWorkspaceChanged, "%+v", request)
	}
}
