package main

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"faxroom/server/dev/environment"
	"faxroom/server/dev/simulator"
	"faxroom/server/internal/document"
	"faxroom/server/internal/openapi"
)

// routes implements the /dev routes, which docs/development.md lists.
type routes struct {
	*environment.Environment
	documents *document.Processor
}

var emptyObject = struct{}{}

func (d routes) withWorkspace(handle func(*http.Request, openapi.Workspace) (any, error)) jsonHandler {
	return func(r *http.Request) (any, error) {
		workspaceID, err := uuid.Parse(r.PathValue("id"))
		if err != nil {
			return nil, err
		}
		workspace, err := d.App.Workspaces.Get(r.Context(), workspaceID)
		if err != nil {
			return nil, err
		}
		return handle(r, workspace)
	}
}

func (d routes) listMail(r *http.Request) (any, error) {
	messages := d.Mail.ListMessages(r.URL.Query().Get("to"))
	slices.Reverse(messages)
	return toJSONArray(messages), nil
}

func (d routes) listPushes(r *http.Request) (any, error) {
	return toJSONArray(d.Push.ListNotifications(r.URL.Query().Get("token"))), nil
}

func (d routes) createSession(r *http.Request) (any, error) {
	var person environment.Person
	if err := json.NewDecoder(r.Body).Decode(&person); err != nil {
		return nil, err
	}
	person.Email = strings.ToLower(person.Email)
	login, err := d.SignIn(r.Context(), person)
	return openapi.Session{Token: login.Token}, err
}

func (d routes) createProviderAccount(*http.Request) (any, error) {
	account := simulator.NewAccount(environment.FaxNumber)
	return toCredentials(account), d.Provider.AddAccount(account)
}

func (d routes) createWorkspace(r *http.Request) (any, error) {
	owner, member := environment.NewTeam()
	account := simulator.NewAccount(environment.FaxNumber)
	logins, err := d.CreateWorkspace(r.Context(), account, owner, member)
	if err != nil {
		return nil, err
	}
	return map[string]any{
		"workspaceId": logins[0].WorkspaceID, "faxNumber": account.Number, "credentials": toCredentials(account),
		"ownerToken": logins[0].Token, "ownerEmail": owner.Email,
		"memberToken": logins[1].Token, "memberEmail": member.Email,
	}, nil
}

func (d routes) receiveFax(r *http.Request, workspace openapi.Workspace) (any, error) {
	content, err := io.ReadAll(r.Body)
	if err != nil {
		return nil, err
	}
	query := r.URL.Query()
	inbound := simulator.InboundFax{Document: content, CallerID: query.Get("callerId"), StationID: query.Get("stationId")}
	if len(content) == 0 {
		if inbound, err = pickSampleFax(inbound.CallerID); err != nil {
			return nil, err
		}
	}
	// An unreadable document is still delivered, with the simulator's default page count.
	if info, err := d.documents.Inspect(r.Context(), inbound.Document); err == nil {
		inbound.PageCount = info.PageCount
	}
	providerFaxID, err := d.Provider.ReceiveFax(workspace.UserID, inbound)
	return map[string]string{"providerFaxId": providerFaxID}, err
}

func (d routes) listTransmissions(_ *http.Request, workspace openapi.Workspace) (any, error) {
	transmissions, err := d.Provider.ListTransmissions(workspace.UserID)
	return toJSONArray(transmissions), err
}

func (d routes) setFaults(r *http.Request, workspace openapi.Workspace) (any, error) {
	var body struct {
		SendFault           simulator.SendFault `json:"sendFault"`
		IsOutage            bool                `json:"isOutage"`
		IsCredentialRefused bool                `json:"isCredentialRefused"`
	}
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		return nil, err
	}
	faults := simulator.Faults{SendFault: body.SendFault, Outage: body.IsOutage, RefuseCredentials: body.IsCredentialRefused}
	return emptyObject, d.Provider.SetFaults(workspace.UserID, faults)
}

func (d routes) setSubscription(r *http.Request, workspace openapi.Workspace) (any, error) {
	var body struct {
		State       openapi.SubscriptionPhase `json:"state"`
		TrialEndsAt *time.Time                `json:"trialEndsAt"`
	}
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		return nil, err
	}
	if !body.State.Valid() {
		return nil, fmt.Errorf("state is %q, expected none, trial, active or expired", body.State)
	}
	return emptyObject, d.SetSubscription(r.Context(), workspace.ID, body.State, body.TrialEndsAt)
}

func toCredentials(account simulator.Account) openapi.Credentials {
	return openapi.Credentials{AppID: account.AppID, APIKey: account.APIKey, UserID: account.UserID, FaxNumber: account.Number}
}

// toJSONArray keeps a nil slice from encoding as null.
func toJSONArray[T any](values []T) []T {
	return append([]T{}, values...)
}
