package api

import (
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/openapi"
)

func TestUploadOutlastsDefaultTimeouts(t *testing.T) {
	t.Parallel()
	const defaultTimeout = 500 * time.Millisecond
	mux := http.NewServeMux()
	mux.Handle("POST /outbound-faxes", (&Server{}).limitRequests(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		_, err := io.Copy(io.Discard, r.Body)
		assert.NoError(t, err)
		w.WriteHeader(http.StatusCreated)
	})))
	server := httptest.NewUnstartedServer(mux)
	server.Config.ReadTimeout, server.Config.WriteTimeout = defaultTimeout, defaultTimeout
	server.Start()
	defer server.Close()
	body, bodyWriter := io.Pipe()
	time.AfterFunc(2*defaultTimeout, func() { bodyWriter.Close() })

	response, err := http.Post(server.URL+"/outbound-faxes", "multipart/form-data", io.MultiReader(strings.NewReader("first part"), body))

	require.NoError(t, err)
	response.Body.Close()
	assert.Equal(t, http.StatusCreated, response.StatusCode)
}

func TestLimitsAndAccessLevelsNameExistingRoutes(t *testing.T) {
	mux := http.NewServeMux()
	openapi.HandlerFromMux(nil, mux)

	for _, expected := range slices.AppendSeq(slices.Collect(maps.Keys(limitsByRoute)), maps.Keys(accessLevelByRoute)) {
		method, path, _ := strings.Cut(expected, " ")
		_, actual := mux.Handler(httptest.NewRequest(method, path, nil))

		assert.Equal(t, expected, actual)
	}
}
