package api

import (
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
)

// serveObserved answers one GET for target with handler, and returns the response and the log.
func serveObserved(pattern, target string, handler func(*Server, http.ResponseWriter, *http.Request)) (*httptest.ResponseRecorder, string) {
	var log strings.Builder
	server := &Server{Logger: slog.New(slog.NewTextHandler(&log, nil)), Metrics: prometheus.NewRegistry()}
	mux := http.NewServeMux()
	mux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) { handler(server, w, r) })
	response := httptest.NewRecorder()
	server.observeRequests(server.recoverPanics(mux)).ServeHTTP(response, httptest.NewRequest(http.MethodGet, target, nil))
	return response, log.String()
}

func writeOK(_ *Server, w http.ResponseWriter, _ *http.Request) {
	w.WriteHeader(http.StatusOK)
}

func TestLogHasPatternAndRequestIDButNoURL(t *testing.T) {
	response, log := serveObserved("GET /senders/{number}", "/senders/+12125550147?query=biopsy", writeOK)

	assert.Contains(t, log, "request_id="+response.Header().Get("X-Request-Id")+` route="GET /senders/{number}" status=200`)
	assert.NotRegexp(t, "2125550147|biopsy", log)
}

func TestSuccessfulSyncIsNotLogged(t *testing.T) {
	_, log := serveObserved("GET /faxes", "/faxes?since=7&timeoutSeconds=5", writeOK)

	assert.Empty(t, log)
}

func TestResponseForbidsCachingAndSniffing(t *testing.T) {
	response, _ := serveObserved("GET /me", "/me", writeOK)

	assert.Equal(t, "no-store", response.Header().Get("Cache-Control"))
	assert.Equal(t, "nosniff", response.Header().Get("X-Content-Type-Options"))
}

func TestPanicIsLoggedAndAnsweredAsInternalError(t *testing.T) {
	response, log := serveObserved("GET /me", "/me", func(*Server, http.ResponseWriter, *http.Request) { panic("broken invariant") })

	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.NotContains(t, response.Body.String(), "broken invariant")
	assert.Contains(t, log, "broken invariant")
}

func TestErrorAfterResponseStartedAbortsConnection(t *testing.T) {
	assert.PanicsWithValue(t, http.ErrAbortHandler, func() {
		serveObserved("GET /activity/export", "/activity/export", func(server *Server, w http.ResponseWriter, r *http.Request) {
			w.WriteHeader(http.StatusOK)
			server.writeError(w, r, io.ErrUnexpectedEOF)
		})
	})
}
