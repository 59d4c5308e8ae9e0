package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

func TestMalformedBodyIsRefusedAsJSON(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).SignIn("maya@example.com")

	actual := client.Post("/workspaces", apitest.RawBody{ContentType: "application/json", Content: []byte(`{"appId":`)})

	require.Equal(t, openapi.ErrorCodeMalformed, actual.RequireError(http.StatusBadRequest).Code)
}

func TestBlankFieldIsRefusedByItsJSONName(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).SignIn("maya@example.com")

	actual := client.Post("/workspaces", openapi.WorkspaceCreation{AppID: "app", APIKey: " ", UserID: "user", FaxNumber: "+14155550100"})

	require.Equal(t, new("apiKey"), actual.RequireError(http.StatusUnprocessableEntity).Field)
}

func TestUnknownRouteIsRefusedAsJSON(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateTeam().Owner

	actual := client.Get("/unknown")

	require.Equal(t, openapi.ErrorCodeNotFound, actual.RequireError(http.StatusNotFound).Code)
}
