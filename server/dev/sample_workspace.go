package main

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"faxroom/server/dev/environment"
	"faxroom/server/dev/simulator"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
)

var sampleAccount = simulator.Account{
	AppID: "7c1f09e2-55ab-4d10", APIKey: "sample-api-key", UserID: "northgate-frontdesk", Number: environment.FaxNumber,
}

// samplePeople are the test logins. The first is the owner.
var samplePeople = []environment.Person{
	{Email: "maya@northgate.example", DisplayName: "Maya Chen"},
	{Email: "dana@northgate.example", DisplayName: "Dana Ortiz"},
	{Email: "raj@northgate.example", DisplayName: "Raj Patel"},
}

// loadSampleWorkspace creates the sample workspace unless its owner already has an account.
func loadSampleWorkspace(ctx context.Context, running *environment.Environment) error {
	isLoaded, err := database.QueryValue[bool](ctx, running.App.Pool,
		`SELECT EXISTS (SELECT FROM accounts WHERE email = $1)`, samplePeople[0].Email)
	if err != nil {
		return err
	}
	if isLoaded {
		return running.Provider.AddAccount(sampleAccount)
	}
	_, err = running.CreateWorkspace(ctx, sampleAccount, samplePeople...)
	return err
}

func (d routes) getSample(r *http.Request) (any, error) {
	type login struct {
		environment.Person
		Role openapi.Role `json:"role"`
	}
	logins := []login{{samplePeople[0], openapi.RoleOwner}}
	for _, person := range samplePeople[1:] {
		logins = append(logins, login{person, openapi.RoleMember})
	}
	workspaceID, err := database.QueryValue[*uuid.UUID](r.Context(), d.App.Pool,
		`SELECT (SELECT id FROM workspaces WHERE app_id = $1 AND user_id = $2)`, sampleAccount.AppID, sampleAccount.UserID)
	return map[string]any{"workspaceId": workspaceID, "credentials": toCredentials(sampleAccount), "logins": logins}, err
}
