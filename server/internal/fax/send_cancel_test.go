package fax_test

import (
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"faxroom/server/internal/config"
	"faxroom/server/internal/openapi"
)

// startCancelRefusingProxy returns the URL of a provider that answers every cancellation with 400.
func startCancelRefusingProxy(t *testing.T, providerURL string) string {
	target, err := url.Parse(providerURL)
	require.NoError(t, err)
	mux := http.NewServeMux()
	mux.Handle("/", httputil.NewSingleHostReverseProxy(target))
	mux.HandleFunc("POST /faxes/{id}/cancel", func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusBadRequest) })
	proxy := httptest.NewServer(mux)
	t.Cleanup(proxy.Close)
	return proxy.URL
}

func TestRefusedCancellationDoesNotHideTheDelivery(t *testing.T) {
	team, finishTransmissions := startSlowTeam(t, func(settings *config.Config) {
		settings.FaxProviderURL = startCancelRefusingProxy(t, settings.FaxProviderURL)
	})
	sent := team.waitForStatus(team.sendCover().ID, openapi.FaxStatusTransmitting)
	team.Owner.Post("/outbound-faxes/"+sent.ID.String()+"/cancel", nil).RequireSuccess()

	finishTransmissions()

	team.waitForStatus(sent.ID, openapi.FaxStatusCompleted)
}
