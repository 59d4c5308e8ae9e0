package bulletin_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

func setup(t *testing.T) (*apitest.Server, apitest.Team) {
	t.Parallel()
	server := apitest.Start(t)
	return server, server.CreateTeam()
}

func listBulletins(client apitest.Client) []openapi.Bulletin {
	return apitest.Decode[openapi.BulletinList](client.Get("/bulletins")).Bulletins
}

func TestNewInstallationHasGuides(t *testing.T) {
	_, team := setup(t)

	actual := listBulletins(team.Member)

	require.Len(t, actual, 5)
	assert.Equal(t, "Welcome to your shared inbox", actual[0].Title)
	assert.Equal(t, openapi.BulletinKindGuide, actual[0].Kind)
}

func TestPublishedBulletinIsFirstAndUnread(t *testing.T) {
	server, team := setup(t)

	bulletinID, err := server.App.Bulletins.Publish(t.Context(), openapi.BulletinKindUpdate, " News ", "One.\r\n\r\nTwo.\r\n")

	require.NoError(t, err)
	actual := listBulletins(team.Member)[0]
	expected := openapi.Bulletin{ID: bulletinID, Kind: openapi.BulletinKindUpdate, Title: "News", Body: "One.\n\nTwo.", PublishedAt: actual.PublishedAt}
	assert.Equal(t, expected, actual)
}

func TestPublishRefusesInvalidInput(t *testing.T) {
	server, _ := setup(t)
	for expected, input := range map[string][3]string{
		"kind is": {"news", "Title", "Body"}, "title has 0": {"update", " ", "Body"}, "body has 0": {"update", "Title", "\n"},
	} {
		_, err := server.App.Bulletins.Publish(t.Context(), openapi.BulletinKind(input[0]), input[1], input[2])

		assert.ErrorContains(t, err, expected)
	}
}

func TestReadStateIsPerAccountAndRepeatable(t *testing.T) {
	_, team := setup(t)
	path := "/bulletins/" + listBulletins(team.Member)[0].ID.String() + "/read"

	team.Member.Post(path, nil).RequireSuccess()
	team.Member.Post(path, nil).RequireSuccess()

	assert.True(t, listBulletins(team.Member)[0].IsRead)
	assert.False(t, listBulletins(team.Owner)[0].IsRead)
}

func TestUnknownBulletinIsNotFound(t *testing.T) {
	_, team := setup(t)

	team.Member.Post("/bulletins/"+uuid.NewString()+"/read", nil).RequireError(http.StatusNotFound)
}
