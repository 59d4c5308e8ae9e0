package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
)

// The private workspace's rows carry these values, so a response that contains one has leaked.
const (
	privateNumber     = "+12125550147"
	privateSpamNumber = "+12125550148"
	privateWord       = "confidential"
)

// privateWorkspace has one of each resource.
type privateWorkspace struct {
	apitest.Team
	// idByPrefix maps the first segment of a path to the ID of that kind of resource.
	idByPrefix map[string]uuid.UUID
	faxIDs     []uuid.UUID
}

func createPrivateWorkspace(t *testing.T, server *apitest.Server) privateWorkspace {
	team := server.CreateTeam()
	owner := team.Owner
	create := func(path string, body any) uuid.UUID {
		return apitest.Decode[struct{ ID uuid.UUID }](owner.Post(path, body)).ID
	}
	faxIDs := []uuid.UUID{team.ReceiveFax(privateNumber).ID, team.ReceiveFax(privateNumber).ID}
	form := apitest.BuildForm(apitest.Fields{"toNumber": privateNumber, "coverText": privateWord, "recipientName": privateWord})
	invitationID := create("/members", openapi.MemberInvitation{Email: privateWord + "@example.com"})
	idByPrefix := map[string]uuid.UUID{
		"faxes":             faxIDs[0],
		"members":           invitationID,
		"invitations":       invitationID,
		"outbound-faxes":    create("/outbound-faxes", form),
		"outbound-previews": create("/outbound-previews", form),
		"bulk-replies":      create("/bulk-replies", openapi.BulkReplyCreation{FaxIDs: faxIDs, CoverText: privateWord}),
		"spam-numbers":      create("/spam-numbers", openapi.SpamNumberCreation{Number: privateSpamNumber}),
		"exclusions":        create("/exclusions", openapi.ExclusionCreation{Organisation: new(privateWord)}),
	}
	team.ReceiveFax(privateSpamNumber)
	create("/faxes/"+faxIDs[0].String()+"/notes", openapi.NoteCreation{Text: privateWord})
	create("/support", openapi.SupportMessageCreation{Topic: openapi.SupportTopicSupport, Region: openapi.SupportRegionEurope, Body: privateWord})
	owner.Put("/senders/"+privateNumber, openapi.SenderUpdate{Name: privateWord}).RequireSuccess()
	owner.Patch("/settings", openapi.SettingsUpdate{SmsTemplate: new(privateWord), DownloadsEnabled: new(true)}).RequireSuccess()
	owner.Delete("/faxes/" + team.ReceiveFax(privateNumber).ID.String()).RequireSuccess()
	apitest.WaitUntil(t, "every send has finished", func() bool {
		return apitest.Decode[openapi.FaxCounts](owner.Get("/fax-counts")).SentInProgress == 0
	})
	return privateWorkspace{Team: team, idByPrefix: idByPrefix, faxIDs: faxIDs}
}

// startTwoWorkspaces returns a private workspace and the owner of another, who has every permission there.
func startTwoWorkspaces(t *testing.T) (privateWorkspace, apitest.Client) {
	t.Parallel()
	server := apitest.Start(t)
	outsider := server.CreateTeam().Owner
	outsider.Patch("/settings", openapi.SettingsUpdate{DownloadsEnabled: new(true)}).RequireSuccess()
	return createPrivateWorkspace(t, server), outsider
}

// validBodies lets a request pass validation, so that its 404 comes from the workspace check.
var validBodies = map[string]any{
	"PATCH /faxes/{id}":                           openapi.FaxUpdate{Archived: new(true)},
	"POST /faxes/{id}/notes":                      openapi.NoteCreation{Text: "Note"},
	"POST /faxes/{id}/replies":                    openapi.ReplyLog{Method: openapi.ReplyMethodPhone},
	"POST /outbound-faxes/{id}/retry":             openapi.OutboundRetry{},
	"PUT /faxes/{id}/assignee":                    openapi.AssigneeUpdate{},
	"PUT /faxes/{id}/pages/{pageNumber}/rotation": openapi.RotationUpdate{Degrees: 90},
}

func TestEveryRouteWithAnIDHidesAnotherWorkspacesResource(t *testing.T) {
	private, outsider := startTwoWorkspaces(t)

	for _, route := range listProtectedRoutes(t) {
		prefix := strings.Split(route.pattern, "/")[1]
		// Bulletins belong to no workspace.
		if !strings.Contains(route.pattern, "{id}") || prefix == "bulletins" {
			continue
		}
		require.Contains(t, private.idByPrefix, prefix)

		actual := outsider.Do(route.method, route.buildPath(private.idByPrefix[prefix]), validBodies[route.String()])

		assert.Equal(t, http.StatusNotFound, actual.Status, route)
	}
}

func TestNoListOrExportShowsAnotherWorkspace(t *testing.T) {
	private, outsider := startTwoWorkspaces(t)
	paths := []string{
		"/faxes?since=0", "/faxes?filter=sent", "/faxes?filter=spam", "/faxes?filter=hidden", "/faxes?query=" + privateWord,
		"/faxes?query=2125550147", "/faxes?query=x&numbers=%2B12125550147", "/faxes?remoteNumber=%2B12125550147",
		"/activity?actorId=" + private.Owner.MemberID.String(),
	}
	for _, route := range listProtectedRoutes(t) {
		if route.method == http.MethodGet && !strings.Contains(route.pattern, "{") {
			paths = append(paths, route.pattern)
		}
	}

	for _, path := range paths {
		actual := strings.ReplaceAll(string(outsider.Get(path).RequireSuccess().Body), " ", "")

		for _, secret := range []string{privateNumber, privateSpamNumber, privateWord, private.WorkspaceID.String(), private.Owner.Email} {
			assert.NotContains(t, actual, secret, path)
		}
	}
	assert.Zero(t, apitest.Decode[openapi.FaxCounts](outsider.Get("/fax-counts")))
	assert.Equal(t, openapi.Recipient{Number: privateNumber}, apitest.Decode[openapi.Recipient](outsider.Get("/recipients/"+privateNumber)))
}

func TestRequestBodyCannotNameAnotherWorkspacesResource(t *testing.T) {
	private, outsider := startTwoWorkspaces(t)
	faxID := private.faxIDs[0].String()
	replyForm := apitest.BuildForm(apitest.Fields{"toNumber": privateNumber, "coverText": "Hello", "replyToFaxId": faxID})
	forwardForm := apitest.BuildForm(apitest.Fields{"toNumber": privateNumber, "sourceFaxId": faxID, "sourcePages": `[{"pageNumber":1}]`})

	for _, actual := range []apitest.Response{
		outsider.Post("/outbound-faxes", replyForm),
		outsider.Post("/outbound-faxes", forwardForm),
		outsider.Post("/outbound-previews", forwardForm),
		outsider.Post("/bulk-replies", openapi.BulkReplyCreation{FaxIDs: private.faxIDs, CoverText: "Hello"}),
		outsider.Put("/workspace/owner", openapi.OwnerUpdate{MemberID: private.Member.MemberID}),
	} {
		actual.RequireError(http.StatusNotFound)
	}
}

func TestWritesByNumberLeaveAnotherWorkspaceUnchanged(t *testing.T) {
	private, outsider := startTwoWorkspaces(t)
	getState := func() string {
		state, err := database.QueryValue[string](t.Context(), private.Server.App.Pool, `
			SELECT concat(
				array(SELECT (id, category, hidden) FROM faxes WHERE workspace_id = $1 ORDER BY id),
				array(SELECT senders FROM senders WHERE workspace_id = $1),
				array(SELECT number FROM spam_numbers WHERE workspace_id = $1))`, private.WorkspaceID)
		require.NoError(t, err)
		return state
	}
	expected := getState()

	outsider.Put("/senders/"+privateNumber, openapi.SenderUpdate{Name: "Other"}).RequireSuccess()
	outsider.Delete("/senders/" + privateNumber).RequireSuccess()
	outsider.Post("/spam-numbers", openapi.SpamNumberCreation{Number: privateNumber}).RequireSuccess()
	outsider.Post("/exclusions", openapi.ExclusionCreation{Number: new(privateSpamNumber)}).RequireSuccess()
	outsider.Post("/spam-restorations", openapi.SpamRestoration{Numbers: []string{privateSpamNumber}}).RequireSuccess()
	outsider.Delete("/workspace").RequireSuccess()

	require.Equal(t, expected, getState())
}
