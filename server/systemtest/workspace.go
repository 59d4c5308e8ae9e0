package systemtest

import (
	"net/url"
	"regexp"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/environment"
	"faxroom/server/dev/mailcatcher"
	"faxroom/server/dev/simulator"
	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

var signInCodePattern = regexp.MustCompile(`(?m)^\d{8}$`)

// Workspace is on trial, and has its own provider account.
type Workspace struct {
	ID         uuid.UUID
	Account    simulator.Account
	OwnerEmail string
	OwnerToken string
}

// ListMail returns the e-mail caught for recipient, oldest first.
func (s *System) ListMail(recipient string) []mailcatcher.Message {
	s.t.Helper()
	catcher := apitest.NewClient(s.t, s.Provider.BaseURL, "")
	return apitest.Decode[[]mailcatcher.Message](catcher.Get("/control/mail?to=" + url.QueryEscape(recipient)))
}

// SignIn requests an e-mail, enters its code, and returns the session token.
func (i *Instance) SignIn(email string) string {
	i.system.t.Helper()
	visitor := i.NewClient("")
	visitor.Post("/auth/email", openapi.SignInRequest{Email: email}).RequireSuccess()
	var code string
	for _, message := range i.system.ListMail(email) {
		if match := signInCodePattern.FindString(message.Text); match != "" {
			code = match
		}
	}
	return apitest.Decode[openapi.Session](visitor.Post("/auth/verify", openapi.SignInVerification{Email: &email, Code: &code})).Token
}

// CreateWorkspace is ConnectWorkspace for a new provider account.
func (i *Instance) CreateWorkspace() Workspace {
	t := i.system.t
	t.Helper()
	account := simulator.NewAccount(environment.FaxNumber)
	require.NoError(t, i.system.Provider.AddAccount(t.Context(), account))
	return i.ConnectWorkspace(account)
}

// ConnectWorkspace signs a new owner in, completes Setup with account and starts the trial.
func (i *Instance) ConnectWorkspace(account simulator.Account) Workspace {
	i.system.t.Helper()
	person, _ := environment.NewTeam()
	token := i.SignIn(person.Email)
	owner := i.NewClient(token)
	owner.Post("/workspaces", openapi.WorkspaceCreation{
		AppID: account.AppID, APIKey: account.APIKey, UserID: account.UserID, FaxNumber: account.Number,
	}).RequireSuccess()
	owner.Post("/subscription/trial", nil).RequireSuccess()
	profile := apitest.Decode[openapi.Profile](owner.Get("/me"))
	return Workspace{ID: profile.Workspace.ID, Account: account, OwnerEmail: person.Email, OwnerToken: token}
}

// AddMember invites a new person, who accepts. It returns their session token.
func (i *Instance) AddMember(workspace Workspace) string {
	i.system.t.Helper()
	_, person := environment.NewTeam()
	i.NewClient(workspace.OwnerToken).Post("/members", openapi.MemberInvitation{Email: person.Email}).RequireSuccess()
	token := i.SignIn(person.Email)
	member := i.NewClient(token)
	invitation := apitest.Decode[openapi.Profile](member.Get("/me")).Invitations[0]
	member.Post("/invitations/"+invitation.ID.String()+"/accept", nil).RequireSuccess()
	return token
}
