package notification_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/pushcatcher"
	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/config"
	"faxroom/server/internal/job"
	"faxroom/server/internal/openapi"
)

const ownerToken, memberToken = "owner-phone", "member-phone"

func setup(t *testing.T) (*apitest.Server, apitest.Team) {
	t.Parallel()
	server := apitest.Start(t)
	team := server.CreateTeam()
	registerDevice(team.Owner, ownerToken)
	registerDevice(team.Member, memberToken)
	return server, team
}

func registerDevice(client apitest.Client, token string) {
	client.Put("/device", openapi.DeviceRegistration{Token: token, Platform: "ios"}).RequireSuccess()
}

func buildNotify(team apitest.Team) job.Notify {
	return job.Notify{WorkspaceID: team.WorkspaceID, FaxID: uuid.New(), Reason: job.NotificationReasonReceived, PageCount: 2}
}

func listNotifiedTokens(server *apitest.Server) (tokens []string) {
	for _, notification := range server.Push.ListNotifications("") {
		tokens = append(tokens, notification.Tokens...)
	}
	return tokens
}

func TestNotificationHasOnlyPageCountAndFaxID(t *testing.T) {
	server, team := setup(t)
	notify := buildNotify(team)

	server.RunJob(notify)

	expected := []pushcatcher.Notification{{
		ID: team.Member.SessionID.String(), Platform: 1, Tokens: []string{memberToken}, Topic: "com.faxroom.app",
		Title: "New fax", Message: "2 pages", Data: map[string]string{"faxId": notify.FaxID.String()},
	}}
	assert.Equal(t, expected, server.Push.ListNotifications(memberToken))
}

func TestArrivingFaxNotifiesTeam(t *testing.T) {
	server, team := setup(t)

	team.ReceiveFax("+12125550147")

	server.WaitForJobs(job.Notify{})
	assert.ElementsMatch(t, []string{ownerToken, memberToken}, listNotifiedTokens(server))
}

func TestEachTeamDeviceIsNotifiedOnceWhenJobRepeats(t *testing.T) {
	server, team := setup(t)
	registerDevice(server.SignIn(team.Member.Email), "member-tablet")
	registerDevice(server.CreateTeam().Owner, "outsider-phone")
	notify := buildNotify(team)

	server.RunJob(notify)
	server.RunJob(notify)

	assert.ElementsMatch(t, []string{ownerToken, memberToken, "member-tablet"}, listNotifiedTokens(server))
}

func TestNotificationIsSentOnceAfterGatewayOutage(t *testing.T) {
	server, team := setup(t)
	server.Push.SetUnavailable(true)
	_, err := server.App.Jobs.Insert(t.Context(), buildNotify(team), nil)
	require.NoError(t, err)
	server.WaitForJobFailure(job.Notify{})

	server.Push.SetUnavailable(false)

	server.WaitForJobs(job.Notify{})
	assert.ElementsMatch(t, []string{ownerToken, memberToken}, listNotifiedTokens(server))
}

func TestEachAssignmentNotifiesOnlyAssignee(t *testing.T) {
	server, team := setup(t)
	notify := buildNotify(team)
	notify.Reason, notify.MemberID = job.NotificationReasonAssigned, &team.Member.MemberID

	server.RunJob(notify)
	server.RunJob(notify)

	assert.Equal(t, []string{memberToken, memberToken}, listNotifiedTokens(server))
}

func TestMemberIsNotNotifiedAfterOptingOutOrLeaving(t *testing.T) {
	for name, request := range map[string]func(member apitest.Client) apitest.Response{
		"notifications off": func(member apitest.Client) apitest.Response {
			return member.Patch("/settings", openapi.SettingsUpdate{NotificationsEnabled: new(false)})
		},
		"signed out": func(member apitest.Client) apitest.Response { return member.Delete("/auth/session") },
		"left": func(member apitest.Client) apitest.Response {
			return member.Delete("/members/" + member.MemberID.String())
		},
	} {
		t.Run(name, func(t *testing.T) {
			server, team := setup(t)
			request(team.Member).RequireSuccess()

			server.RunJob(buildNotify(team))

			assert.Equal(t, []string{ownerToken}, listNotifiedTokens(server))
		})
	}
}

func TestTokenMovesToNewestSession(t *testing.T) {
	server, team := setup(t)
	registerDevice(server.CreateTeam().Owner, memberToken)

	server.RunJob(buildNotify(team))

	assert.Equal(t, []string{ownerToken}, listNotifiedTokens(server))
}

func TestDeadTokenIsDropped(t *testing.T) {
	server, team := setup(t)
	server.Push.MarkTokenDead(memberToken)

	server.RunJob(buildNotify(team))
	server.RunJob(buildNotify(team))

	assert.ElementsMatch(t, []string{ownerToken, memberToken, ownerToken}, listNotifiedTokens(server))
}

func TestServerWithoutGatewaySaysSoAndSendsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithOptions(t, apitest.Options{Configure: func(settings *config.Config) { settings.Push.URL = "" }})
	team := server.CreateTeam()
	registerDevice(team.Owner, ownerToken)

	server.RunJob(buildNotify(team))

	assert.False(t, apitest.Decode[openapi.Profile](team.Owner.Get("/me")).IsPushAvailable)
	assert.Empty(t, listNotifiedTokens(server))
}
