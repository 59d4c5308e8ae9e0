package workspace_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/job"
	"faxroom/server/internal/openapi"
)

func answerInvitation(client apitest.Client, invitationID uuid.UUID, answer string) apitest.Response {
	return client.Post("/invitations/"+invitationID.String()+"/"+answer, nil)
}

func TestInvitationIsMailedToNormalizedAddress(t *testing.T) {
	server, team := setup(t)

	invited := apitest.Decode[openapi.Member](team.Owner.Post("/members", openapi.MemberInvitation{Email: " Sam@Northgate.example "}))

	assert.Equal(t, guestEmail, invited.InvitedEmail)
	message, err := server.Mail.WaitForMessage(t.Context(), guestEmail, 0)
	require.NoError(t, err)
	assert.Equal(t, "Join Northgate Imaging on Faxroom", message.Subject)
	assert.Contains(t, message.Text, "Maya Chen")
}

func TestInvitedAddressJoinsOnlyByAccepting(t *testing.T) {
	server, team := setup(t)
	invited := inviteGuest(team)
	guest := server.SignIn(guestEmail)
	expected := []openapi.Invitation{{ID: invited.ID, WorkspaceName: "Northgate Imaging", OwnerName: "Maya Chen"}}
	require.Equal(t, expected, getProfile(guest).Invitations)
	guest.Get("/settings").RequireError(http.StatusForbidden)

	actual := apitest.Decode[openapi.Profile](answerInvitation(guest, invited.ID, "accept"))

	assert.Equal(t, team.WorkspaceID, actual.Workspace.ID)
	assert.Equal(t, openapi.RoleMember, actual.Member.Role)
	assert.Equal(t, openapi.SubscriptionPhaseTrial, actual.Subscription.State)
	assert.Empty(t, actual.Invitations)
}

func TestRepeatedAcceptSucceeds(t *testing.T) {
	server, team := setup(t)
	invited, guest := inviteGuest(team), server.SignIn(guestEmail)
	answerInvitation(guest, invited.ID, "accept").RequireSuccess()

	answerInvitation(guest, invited.ID, "accept").RequireSuccess()
}

func TestDeclinedInvitationIsDeleted(t *testing.T) {
	server, team := setup(t)
	invited := inviteGuest(team)

	actual := apitest.Decode[openapi.Profile](answerInvitation(server.SignIn(guestEmail), invited.ID, "decline"))

	assert.Empty(t, actual.Invitations)
	assert.Len(t, apitest.Decode[openapi.MemberList](team.Owner.Get("/members")).Members, 2)
}

func TestRevokedInvitationCannotBeAccepted(t *testing.T) {
	server, team := setup(t)
	invited := inviteGuest(team)

	team.Owner.Delete(getMemberPath(invited.ID)).RequireSuccess()

	answerInvitation(server.SignIn(guestEmail), invited.ID, "accept").RequireError(http.StatusNotFound)
}

func TestCannotAnswerInvitationOfAnotherAddress(t *testing.T) {
	server, team := setup(t)
	invited, stranger := inviteGuest(team), server.SignIn("stranger@elsewhere.example")

	answerInvitation(stranger, invited.ID, "accept").RequireError(http.StatusNotFound)
	answerInvitation(stranger, invited.ID, "decline").RequireError(http.StatusNotFound)
}

func TestOwnerCannotDeclineOwnMembership(t *testing.T) {
	_, team := setup(t)

	answerInvitation(team.Owner, team.Owner.MemberID, "decline").RequireError(http.StatusNotFound)
}

func TestAccountBelongsToOneWorkspace(t *testing.T) {
	server, team := setup(t)
	outsider := server.CreateTeam().Member
	invited := apitest.Decode[openapi.Member](team.Owner.Post("/members", openapi.MemberInvitation{Email: outsider.Email}))

	answerInvitation(outsider, invited.ID, "accept").RequireError(http.StatusConflict)
}

func TestCannotInviteTeammateAgain(t *testing.T) {
	_, team := setup(t)

	actual := team.Owner.Post("/members", openapi.MemberInvitation{Email: strings.ToUpper(team.Member.Email)}).RequireError(http.StatusConflict)

	assert.Equal(t, new("email"), actual.Field)
}

func TestResendMailsAgainUpToLimit(t *testing.T) {
	server, team := setup(t)
	path := getMemberPath(inviteGuest(team).ID) + "/resend"

	actual := apitest.CountStatuses(6, func() apitest.Response { return team.Owner.Post(path, nil) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 4, http.StatusTooManyRequests: 2}, actual)
	server.WaitForJobs(job.SendInvitation{})
	assert.Len(t, server.Mail.ListMessages(guestEmail), 5)
}

func TestCannotResendToJoinedMember(t *testing.T) {
	_, team := setup(t)

	team.Owner.Post(getMemberPath(team.Member.MemberID)+"/resend", nil).RequireError(http.StatusConflict)
}
