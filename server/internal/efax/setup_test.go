package efax_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/efax"
)

const phaseDuration = time.Minute

var (
	startTime = time.Date(2026, 3, 9, 17, 5, 44, 123e6, time.UTC)
	flatPDF   = []byte("%PDF-1.4 << /Type /Page >>")
)

// fixture is a client with a token for one account of a simulator whose clock the test advances.
type fixture struct {
	*testing.T
	client    *efax.Client
	simulator *simulator.Simulator
	account   simulator.Account
	auth      efax.Auth
	elapsed   atomic.Int64
}

func setup(t *testing.T, behavior ...simulator.Alternative) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{T: t, account: simulator.NewAccount("+14155550100")}
	var err error
	f.simulator, err = simulator.New(simulator.Options{
		Behavior:           behavior,
		NewDuration:        phaseDuration,
		InProgressDuration: phaseDuration,
		Now:                func() time.Time { return startTime.Add(time.Duration(f.elapsed.Load())) },
	})
	require.NoError(t, err)
	require.NoError(t, f.simulator.AddAccount(f.account))
	f.client = startServer(t, f.simulator)
	t.Cleanup(f.simulator.Close)
	token, err := f.client.RequestToken(t.Context(), f.account.AppID, f.account.APIKey)
	require.NoError(t, err)
	f.auth = efax.Auth{Token: token.Value, UserID: f.account.UserID}
	return f
}

// runUnderEveryAlternative runs test with the simulator's defaults and then with each alternative.
func runUnderEveryAlternative(t *testing.T, test func(f *fixture, alternative simulator.Alternative)) {
	t.Run("defaults", func(t *testing.T) { test(setup(t), "") })
	for _, alternative := range simulator.ListAlternatives() {
		t.Run(string(alternative), func(t *testing.T) { test(setup(t, alternative), alternative) })
	}
}

func startServer(t *testing.T, handler http.Handler) *efax.Client {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return efax.NewClient(server.URL)
}

// startFixedServer answers every request alike, for responses that the simulator never gives.
func startFixedServer(t *testing.T, statusCode int, body string) *efax.Client {
	return startServer(t, http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(statusCode)
		_, _ = io.WriteString(writer, body)
	}))
}

func (f *fixture) advanceClock(duration time.Duration) {
	f.elapsed.Add(int64(duration))
}

func (f *fixture) setFaults(faults simulator.Faults) {
	require.NoError(f, f.simulator.SetFaults(f.account.UserID, faults))
}

func (f *fixture) receiveFax(inbound simulator.InboundFax) string {
	faxID, err := f.simulator.ReceiveFax(f.account.UserID, inbound)
	require.NoError(f, err)
	return faxID
}

func (f *fixture) listReceived(options efax.ListOptions) efax.Page {
	page, err := f.client.ListReceived(f.Context(), f.auth, options)
	require.NoError(f, err)
	return page
}

func (f *fixture) trySend(reference string) (string, error) {
	return f.client.Send(f.Context(), f.auth, efax.SendRequest{ToNumber: "+14155550142", PDF: flatPDF, Reference: reference})
}

func (f *fixture) sendFax(reference string) string {
	faxID, err := f.trySend(reference)
	require.NoError(f, err)
	return faxID
}

func (f *fixture) getMetadata(faxID string) efax.Fax {
	fax, err := f.client.GetMetadata(f.Context(), f.auth, faxID)
	require.NoError(f, err)
	return fax
}

func (f *fixture) listTransmissions() []simulator.Transmission {
	transmissions, err := f.simulator.ListTransmissions(f.account.UserID)
	require.NoError(f, err)
	return transmissions
}
