package application_test

import (
	"context"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

func TestShutdownAnswersHeldSync(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	member := server.CreateTeam().Member
	cursor := apitest.Decode[openapi.FaxList](member.Get("/faxes")).SyncCursor
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, stop := context.WithCancel(t.Context())
	defer stop()
	serveResult := make(chan error, 1)
	go func() {
		serveResult <- server.App.Serve(ctx, listener, http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			stop()
			// Without the release at shutdown, this context would end before the hold does.
			holdCtx, cancel := context.WithTimeout(r.Context(), 9*time.Second)
			defer cancel()
			server.App.Handler.ServeHTTP(w, r.WithContext(holdCtx))
			assert.NoError(t, holdCtx.Err())
		}))
	}()
	member = apitest.NewClient(t, "http://"+listener.Addr().String(), member.Token)

	actual := apitest.Decode[openapi.FaxList](member.Get("/faxes?timeoutSeconds=10&since=" + cursor))

	assert.Equal(t, cursor, actual.SyncCursor)
	assert.NoError(t, <-serveResult)
}
