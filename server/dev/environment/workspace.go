package environment

import (
	"context"
	"crypto/rand"
	"strings"
	"time"

	"github.com/google/uuid"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// FaxNumber is the number of every development workspace. It is reserved for fiction.
const FaxNumber = "+14155550100"

const trialDuration = 30 * 24 * time.Hour

// Person is someone to sign in as.
type Person struct {
	Email       string `json:"email"`
	DisplayName string `json:"displayName"`
}

// Login is a signed-in Person.
type Login struct {
	workspace.Actor
	Token string
}

// NewTeam returns an owner and a member whose addresses no other workspace uses.
func NewTeam() (owner, member Person) {
	domain := strings.ToLower(rand.Text()[:10]) + ".example"
	return Person{"maya@" + domain, "Maya Chen"}, Person{"dana@" + domain, "Dana Ortiz"}
}

// CreateWorkspace creates a workspace on trial for a new provider account. The first person owns it.
func (e *Environment) CreateWorkspace(ctx context.Context, account simulator.Account, people ...Person) ([]Login, error) {
	if err := e.Provider.AddAccount(account); err != nil {
		return nil, err
	}
	logins := make([]Login, len(people))
	for index, person := range people {
		var err error
		if logins[index], err = e.SignIn(ctx, person); err != nil {
			return nil, err
		}
	}
	created, err := e.App.Workspaces.Create(ctx, logins[0].Actor, openapi.WorkspaceCreation{
		AppID: account.AppID, APIKey: account.APIKey, UserID: account.UserID, FaxNumber: account.Number,
		Name: new("Northgate Imaging"), TimeZone: new("America/Los_Angeles"),
	})
	if err != nil {
		return nil, err
	}
	if err := e.SetSubscription(ctx, created.ID, openapi.SubscriptionPhaseTrial, nil); err != nil {
		return nil, err
	}
	for index, login := range logins {
		if _, err := e.App.Pool.Exec(ctx, `
			INSERT INTO members (workspace_id, account_id, invited_email, joined_at) VALUES ($1, $2, $3, now())
			ON CONFLICT DO NOTHING`, created.ID, login.AccountID, login.Email); err != nil {
			return nil, err
		}
		if logins[index].Actor, err = e.App.Workspaces.GetActor(ctx, login.SessionID); err != nil {
			return nil, err
		}
	}
	return logins, nil
}

// SignIn creates a session without e-mail. An empty DisplayName keeps the account's own.
func (e *Environment) SignIn(ctx context.Context, person Person) (Login, error) {
	token, err := e.App.Auth.CreateSession(ctx, e.App.Pool, person.Email)
	if err != nil {
		return Login{}, err
	}
	if _, err := e.App.Pool.Exec(ctx, `UPDATE accounts SET display_name = $2 WHERE email = $1 AND $2 <> ''`,
		person.Email, person.DisplayName); err != nil {
		return Login{}, err
	}
	sessionID, err := e.App.Auth.ParseToken(token)
	if err != nil {
		return Login{}, err
	}
	actor, err := e.App.Workspaces.GetActor(ctx, sessionID)
	return Login{Actor: actor, Token: token}, err
}

// SetSubscription puts the owner's subscription in phase. trialEndsAt overrides the usual date.
func (e *Environment) SetSubscription(ctx context.Context, workspaceID uuid.UUID, phase openapi.SubscriptionPhase, trialEndsAt *time.Time) error {
	var usualTrialEndsAt, periodEndsAt *time.Time
	switch phase {
	case openapi.SubscriptionPhaseTrial:
		usualTrialEndsAt = new(time.Now().Add(trialDuration))
	case openapi.SubscriptionPhaseActive:
		periodEndsAt = new(time.Now().AddDate(0, 1, 0))
	case openapi.SubscriptionPhaseExpired:
		usualTrialEndsAt = new(time.Now().Add(-time.Hour))
	}
	return e.App.Workspaces.ApplyMetadataChange(ctx, workspaceID, func(change workspace.Change) error {
		_, err := change.Exec(ctx, `
			INSERT INTO subscriptions (account_id, trial_ends_at, period_ends_at)
			SELECT owner_id, coalesce($2::timestamptz, $3), $4 FROM workspaces WHERE id = $1
			ON CONFLICT (account_id) DO UPDATE
			SET trial_ends_at = excluded.trial_ends_at, period_ends_at = excluded.period_ends_at, is_cancelled = false`,
			workspaceID, trialEndsAt, usualTrialEndsAt, periodEndsAt)
		return err
	})
}
