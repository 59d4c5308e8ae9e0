package simulator_test

import (
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/efax"
)

var (
	account = simulator.Account{AppID: "app", APIKey: "key", UserID: "user", Number: "+14155550100"}
	flatPDF = []byte("%PDF-1.4 << /Type /Pages >> << /Type /Page >> << /Type /Page >>")
)

// fixture drives the simulator over HTTP only, so that each test covers its control route too.
type fixture struct {
	testing.TB
	simulator *simulator.Simulator
	control   simulator.Client
	client    *efax.Client
	auth      efax.Auth
}

func startSimulator(t testing.TB, options simulator.Options) *fixture {
	provider, err := simulator.New(options)
	require.NoError(t, err)
	server := httptest.NewServer(provider)
	t.Cleanup(server.Close)
	t.Cleanup(provider.Close)
	return &fixture{TB: t, simulator: provider, control: simulator.Client{BaseURL: server.URL}, client: efax.NewClient(server.URL)}
}

func setup(t testing.TB, options simulator.Options) *fixture {
	f := startSimulator(t, options)
	f.auth = f.addAccount(account)
	return f
}

func (f *fixture) addAccount(added simulator.Account) efax.Auth {
	require.NoError(f, f.control.AddAccount(f.Context(), added))
	token, err := f.client.RequestToken(f.Context(), added.AppID, added.APIKey)
	require.NoError(f, err)
	return efax.Auth{Token: token.Value, UserID: added.UserID}
}

func (f *fixture) receivePDF() string {
	faxID, err := f.control.ReceiveFax(f.Context(), account.UserID, simulator.InboundFax{Document: flatPDF})
	require.NoError(f, err)
	return faxID
}

func (f *fixture) tryList(auth efax.Auth) error {
	_, err := f.client.ListReceived(f.Context(), auth, efax.ListOptions{})
	return err
}

func (f *fixture) trySend(document []byte) error {
	_, err := f.client.Send(f.Context(), f.auth, efax.SendRequest{ToNumber: "+14155550142", PDF: document, Reference: "reference"})
	return err
}

func (f *fixture) getImage(faxID string, format efax.Format) []byte {
	image, err := f.client.GetImage(f.Context(), f.auth, faxID, format)
	require.NoError(f, err)
	return image
}

func (f *fixture) getFaxState(faxID string) simulator.FaxState {
	state, err := f.control.GetFaxState(f.Context(), faxID)
	require.NoError(f, err)
	return state
}

func (f *fixture) listTransmissions() []simulator.Transmission {
	transmissions, err := f.control.ListTransmissions(f.Context(), account.UserID)
	require.NoError(f, err)
	return transmissions
}

func (f *fixture) setFaults(faults simulator.Faults) {
	require.NoError(f, f.control.SetFaults(f.Context(), account.UserID, faults))
}
