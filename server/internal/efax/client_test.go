package efax_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/efax"
)

func TestWrongUserIDIsForbidden(t *testing.T) {
	f := setup(t)
	for _, userID := range []string{"wrong", "line\nbreak"} {
		_, err := f.client.ListReceived(t.Context(), efax.Auth{Token: f.auth.Token, UserID: userID}, efax.ListOptions{})

		assert.ErrorIs(t, err, efax.ErrForbidden)
	}
}

func TestOutageIsNotATokenRefusal(t *testing.T) {
	f := setup(t)
	f.setFaults(simulator.Faults{Outage: true})

	_, err := f.client.RequestToken(t.Context(), f.account.AppID, f.account.APIKey)

	assert.ErrorIs(t, err, efax.ErrUncertain)
}

func TestHangingProviderEndsAtTheContextDeadline(t *testing.T) {
	f := setup(t)
	f.setFaults(simulator.Faults{Hang: true})
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	_, err := f.client.ListReceived(ctx, f.auth, efax.ListOptions{})

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestErrorOmitsTheResponseBody(t *testing.T) {
	client := startFixedServer(t, http.StatusUnauthorized, `{"errors": [{"developer_message": "bad key secret-key"}]}`)

	_, err := client.RequestToken(t.Context(), "app", "secret-key")

	assert.EqualError(t, err, "request provider token: app ID or API key refused: HTTP status 401")
}

func TestOversizedResponseIsRefused(t *testing.T) {
	client := startFixedServer(t, http.StatusOK, strings.Repeat(" ", 5<<20)+"{}")

	_, err := client.ListReceived(t.Context(), efax.Auth{}, efax.ListOptions{})

	assert.ErrorContains(t, err, "response exceeds")
}

func TestHTMLPageIsNotAnEmptyList(t *testing.T) {
	_, err := startFixedServer(t, http.StatusOK, "<html>").ListReceived(t.Context(), efax.Auth{}, efax.ListOptions{})

	assert.ErrorIs(t, err, efax.ErrUncertain)
}

func TestMalformedRecordsDoNotFailTheList(t *testing.T) {
	client := startFixedServer(t, http.StatusOK, `{"faxes": [null, 7, {"pages": 2},
		{"fax_id": "a", "pages": "3", "originating_fax_number": 14155550142, "transmission_data": []},
		{"transmission_data": [], "fax_id": "b", "pages": -1, "completed_timestamp": "yesterday", "originating_fax_tsid": {}}]}`)
	expected := efax.Page{MalformedCount: 3, IsFull: true, Faxes: []efax.Fax{
		{ID: "a", PageCount: 3, CallerID: "14155550142", IsStored: true, Status: efax.StatusUnknown},
		{ID: "b", IsStored: true, Status: efax.StatusUnknown},
	}}

	actual, err := client.ListReceived(t.Context(), efax.Auth{}, efax.ListOptions{Limit: 5})

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestProviderTextLosesNULAndInvalidUTF8(t *testing.T) {
	client := startFixedServer(t, http.StatusOK, "{\"fax_id\": \"a\", \"originating_fax_tsid\": \" CAF\xffÉ\\u0000 \\u202e12 \"}")

	actual, err := client.GetMetadata(t.Context(), efax.Auth{}, "a")

	require.NoError(t, err)
	assert.Equal(t, "CAFÉ 12", actual.StationID)
}

func TestStatusSpellingsAreNormalised(t *testing.T) {
	for value, expected := range map[string]efax.Status{
		"IN PROGRESS": efax.StatusInProgress, "in_progress": efax.StatusInProgress, "PENDING RETRY": efax.StatusInProgress,
		"COMPLETED": efax.StatusComplete, "CANCELED": efax.StatusCanceled, "DELIVERED": efax.StatusUnknown,
	} {
		client := startFixedServer(t, http.StatusOK, `{"fax_id": "a", "transmission_data": {"transmission_status": "`+value+`"}}`)

		actual, err := client.GetMetadata(t.Context(), efax.Auth{}, "a")

		require.NoError(t, err)
		assert.Equal(t, expected, actual.Status, value)
	}
}

func TestGetImageReturnsTheDocumentVerbatim(t *testing.T) {
	f := setup(t)
	for _, expected := range [][]byte{[]byte("II*\x00\xff\xfe"), {}} {
		faxID := f.receiveFax(simulator.InboundFax{Document: expected})

		actual, err := f.client.GetImage(t.Context(), f.auth, faxID, efax.FormatTIFF)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}
