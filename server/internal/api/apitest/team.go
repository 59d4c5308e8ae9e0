package apitest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/environment"
	"faxroom/server/dev/simulator"
	"faxroom/server/internal/database"
	"faxroom/server/internal/document/documenttest"
	"faxroom/server/internal/openapi"
)

// Team is a workspace on trial with its owner (Maya Chen) and one member (Dana Ortiz).
type Team struct {
	Server      *Server
	WorkspaceID uuid.UUID
	Account     simulator.Account
	Owner       Client
	Member      Client
}

// CreateTeam adds a workspace with its own provider account.
func (s *Server) CreateTeam() Team {
	s.t.Helper()
	account := simulator.NewAccount(environment.FaxNumber)
	owner, member := environment.NewTeam()
	logins, err := s.CreateWorkspace(s.t.Context(), account, owner, member)
	require.NoError(s.t, err)
	return Team{
		Server: s, WorkspaceID: logins[0].WorkspaceID, Account: account,
		Owner: s.newLoginClient(logins[0]), Member: s.newLoginClient(logins[1]),
	}
}

// ReceiveFax delivers a one-page fax from callerID and waits until the server has it.
func (team Team) ReceiveFax(callerID string) openapi.Fax {
	team.Server.t.Helper()
	return team.Receive(simulator.InboundFax{Document: documenttest.ReadFile(team.Server.t, "inbound/g4_fine.tif"), CallerID: callerID})
}

// Receive delivers inbound to the provider and waits until the server has it.
func (team Team) Receive(inbound simulator.InboundFax) openapi.Fax {
	t := team.Server.t
	t.Helper()
	providerFaxID, err := team.Server.Provider.ReceiveFax(team.Account.UserID, inbound)
	require.NoError(t, err)
	team.Owner.Post("/provider-polls", nil).RequireSuccess()
	var faxIDs []uuid.UUID
	WaitUntil(t, "the fax is imported", func() bool {
		faxIDs, err = database.QueryColumn[uuid.UUID](t.Context(), team.Server.App.Pool,
			`SELECT id FROM faxes WHERE workspace_id = $1 AND provider_fax_id = $2`, team.WorkspaceID, providerFaxID)
		require.NoError(t, err)
		return len(faxIDs) > 0
	})
	return team.GetFax(faxIDs[0])
}

// GetFax returns a fax as the owner sees it now.
func (team Team) GetFax(faxID uuid.UUID) openapi.Fax {
	team.Server.t.Helper()
	return Decode[openapi.Fax](team.Owner.Get("/faxes/" + faxID.String()))
}

// SetFaults replaces the faults of the team's provider account.
func (team Team) SetFaults(faults simulator.Faults) {
	team.Server.t.Helper()
	require.NoError(team.Server.t, team.Server.Provider.SetFaults(team.Account.UserID, faults))
}

// ListTransmissions returns what the provider has accepted from the team, oldest first.
func (team Team) ListTransmissions() []simulator.Transmission {
	team.Server.t.Helper()
	transmissions, err := team.Server.Provider.ListTransmissions(team.Account.UserID)
	require.NoError(team.Server.t, err)
	return transmissions
}
