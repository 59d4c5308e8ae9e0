package api_test

import (
	"bufio"
	"encoding/json"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

func TestUploadDeclaredTooLargeIsRefusedBeforeItsBody(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()

	fmt.Fprintf(connection, "POST /outbound-faxes HTTP/1.1\r\nHost: localhost\r\nIdempotency-Key: %s\r\nContent-Length: %d\r\n\r\n", uuid.New(), 22<<20)

	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	var actual openapi.Error
	require.NoError(t, json.NewDecoder(response.Body).Decode(&actual))
	assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
	assert.Contains(t, actual.Message, "20 MB")
}

func TestLargeJSONIsRefusedWithOrWithoutDeclaredLength(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	content := `{"email": "` + strings.Repeat("a", 300<<10) + `"}`
	for name, body := range map[string]io.Reader{"declared": strings.NewReader(content), "chunked": io.MultiReader(strings.NewReader(content))} {
		response, err := http.Post(server.URL+"/auth/email", "application/json", body)

		require.NoError(t, err)
		response.Body.Close()
		assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode, name)
	}
}
