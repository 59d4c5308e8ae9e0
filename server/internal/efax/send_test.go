package efax_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/efax"
)

func TestSendDeliversTheNumberDocumentAndReference(t *testing.T) {
	for _, toNumber := range []string{"+14155550142", "+442079460123"} {
		t.Run(toNumber, func(t *testing.T) {
			f := setup(t)

			faxID, err := f.client.Send(t.Context(), f.auth, efax.SendRequest{ToNumber: toNumber, PDF: flatPDF, Reference: "r1"})

			require.NoError(t, err)
			expected := simulator.Transmission{
				FaxID: faxID, ToNumber: toNumber, PDF: flatPDF, Reference: "r1", Status: "NEW", AcceptedAt: startTime,
			}
			assert.Equal(t, []simulator.Transmission{expected}, f.listTransmissions())
		})
	}
}

func TestFailedSendIsClassifiedAndNeverReplayed(t *testing.T) {
	for fault, expected := range map[simulator.SendFault]struct {
		class         error
		acceptedCount int
	}{
		simulator.SendFaultDropResponse:          {efax.ErrUncertain, 1},
		simulator.SendFaultServerError:           {efax.ErrUncertain, 1},
		simulator.SendFaultServerErrorUnaccepted: {efax.ErrUncertain, 0},
		simulator.SendFaultRateLimit:             {efax.ErrRateLimited, 0},
	} {
		t.Run(string(fault), func(t *testing.T) {
			f := setup(t)
			f.setFaults(simulator.Faults{SendFault: fault})

			_, err := f.trySend("reference")

			assert.ErrorIs(t, err, expected.class)
			assert.Equal(t, fault == simulator.SendFaultRateLimit, efax.IsSafeToResend(err))
			assert.Len(t, f.listTransmissions(), expected.acceptedCount)
			counts, err := f.simulator.GetRequestCounts(f.account.UserID)
			require.NoError(t, err)
			assert.Equal(t, 1, counts.Send)
		})
	}
}

func TestSendWithAReplacedTokenIsSafeToResend(t *testing.T) {
	f := setup(t)
	_, err := f.client.RequestToken(t.Context(), f.account.AppID, f.account.APIKey)
	require.NoError(t, err)

	_, err = f.trySend("reference")

	assert.ErrorIs(t, err, efax.ErrUnauthorized)
	assert.True(t, efax.IsSafeToResend(err))
	assert.Empty(t, f.listTransmissions())
}

func TestSendOnARefusedConnectionIsSafeToResend(t *testing.T) {
	server := httptest.NewServer(http.NotFoundHandler())
	server.Close()

	_, err := efax.NewClient(server.URL).Send(t.Context(), efax.Auth{}, efax.SendRequest{})

	assert.ErrorIs(t, err, efax.ErrUnreachable)
	assert.True(t, efax.IsSafeToResend(err))
}

func TestSendAbandonedAfterUploadIsUncertain(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	client := startServer(t, http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		cancel()
		<-request.Context().Done()
	}))

	_, err := client.Send(ctx, efax.Auth{}, efax.SendRequest{})

	assert.ErrorIs(t, err, efax.ErrUncertain)
}

func TestSendWithAnUnusableSuccessBodyIsUncertain(t *testing.T) {
	for _, body := range []string{"", "<html>", "[]", "[{}]", `{"fax_id": "1"}`} {
		_, err := startFixedServer(t, http.StatusCreated, body).Send(t.Context(), efax.Auth{}, efax.SendRequest{})

		assert.ErrorIs(t, err, efax.ErrUncertain, body)
	}
}

func TestSendDoesNotFollowARedirect(t *testing.T) {
	var requestCount atomic.Int32
	client := startServer(t, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		requestCount.Add(1)
		http.Redirect(writer, request, "/faxes", http.StatusTemporaryRedirect)
	}))

	_, err := client.Send(t.Context(), efax.Auth{}, efax.SendRequest{})

	assert.ErrorIs(t, err, efax.ErrUncertain)
	assert.EqualValues(t, 1, requestCount.Load())
}

func TestFillableAndEncryptedPDFsAreRejected(t *testing.T) {
	f := setup(t)
	for _, document := range []string{"%PDF-1.4 << /AcroForm 2 0 R >>", "%PDF-1.4 trailer << /Encrypt 2 0 R >>", "text"} {
		_, err := f.client.Send(t.Context(), f.auth, efax.SendRequest{ToNumber: "+14155550142", PDF: []byte(document)})

		assert.ErrorIs(t, err, efax.ErrRejected, document)
	}
}

func TestBusyLineIsDescribedInPlainWords(t *testing.T) {
	f := setup(t)
	f.setFaults(simulator.Faults{SendFault: simulator.SendFaultBusy})
	faxID := f.sendFax("reference")
	f.advanceClock(2 * phaseDuration)

	actual := f.getMetadata(faxID)

	assert.Equal(t, efax.StatusFailed, actual.Status)
	assert.Equal(t, "The line was busy.", actual.FailureMessage)
}

func TestCancelOfAFinishedFaxIsAConflict(t *testing.T) {
	f := setup(t)
	faxID := f.sendFax("reference")
	f.advanceClock(2 * phaseDuration)

	assert.ErrorIs(t, f.client.Cancel(t.Context(), f.auth, faxID), efax.ErrConflict)
}

func TestFindSentDuringAnOutageIsNotAMiss(t *testing.T) {
	f := setup(t)
	f.setFaults(simulator.Faults{Outage: true})

	_, err := f.client.FindSent(t.Context(), f.auth, "reference", startTime)

	assert.ErrorIs(t, err, efax.ErrUncertain)
	assert.NotErrorIs(t, err, efax.ErrNotFound)
}
