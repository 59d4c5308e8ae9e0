package api_test

import (
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

type route struct {
	method, pattern string
}

func (r route) String() string { return r.method + " " + r.pattern }

// buildPath fills the route's path parameters.
func (r route) buildPath(id uuid.UUID) string {
	return strings.NewReplacer("{id}", id.String(), "{pageNumber}", "1", "{number}", privateNumber).Replace(r.pattern)
}

// listProtectedRoutes reads openapi.yaml, so that a new route cannot escape these tests.
func listProtectedRoutes(t *testing.T) []route {
	content, err := os.ReadFile("../../openapi.yaml")
	require.NoError(t, err)
	var contract struct {
		Paths map[string]map[string]struct{ Security *[]any }
	}
	require.NoError(t, yaml.Unmarshal(content, &contract))
	var routes []route
	for pattern, operations := range contract.Paths {
		for method, operation := range operations {
			if operation.Security == nil {
				routes = append(routes, route{strings.ToUpper(method), pattern})
			}
		}
	}
	require.NotEmpty(t, routes)
	slices.SortFunc(routes, func(a, b route) int { return strings.Compare(a.String(), b.String()) })
	return routes
}

func TestEveryProtectedRouteRefusesAMissingSession(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).NewClient("")

	for _, route := range listProtectedRoutes(t) {
		assert.Equal(t, http.StatusUnauthorized, client.Do(route.method, route.buildPath(uuid.New()), nil).Status, route)
	}
}

func TestEveryFaxRouteRefusesAnExpiredSubscription(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()
	require.NoError(t, team.Server.SetSubscription(t.Context(), team.WorkspaceID, openapi.SubscriptionPhaseExpired, nil))
	paidPrefixes := []string{"/fax", "/outbound-", "/bulk-replies", "/recipients", "/activity", "/deleted-faxes", "/bulletins"}

	for _, route := range listProtectedRoutes(t) {
		if slices.ContainsFunc(paidPrefixes, func(prefix string) bool { return strings.HasPrefix(route.pattern, prefix) }) {
			assert.Equal(t, http.StatusPaymentRequired, team.Owner.Do(route.method, route.buildPath(uuid.New()), nil).Status, route)
		}
	}
}
