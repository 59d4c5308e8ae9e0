package workspace

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/auth"
	"faxroom/server/internal/database"
	"faxroom/server/internal/phone"
)

var (
	errNoWorkspace = apperror.New(apperror.CodeNoWorkspace, "You're not part of a team yet.")
	errOwnerOnly   = apperror.New(apperror.CodeForbidden, "Only the account owner can do that.")
)

// Actor is the signed-in account that makes a request, as it was when the request began.
// MemberID and the fields after it are zero for an account without a workspace.
type Actor struct {
	SessionID   uuid.UUID
	AccountID   uuid.UUID
	Email       string
	DisplayName string

	MemberID     uuid.UUID
	WorkspaceID  uuid.UUID
	IsOwner      bool
	IsSubscribed bool
	FaxNumber    string
	// WorkspaceVersion and LastCheckedAt let an idle sync answer without a second query.
	WorkspaceVersion int
	LastCheckedAt    time.Time
}

// GetActor returns the Actor of a session, or auth.ErrUnauthenticated if the session has ended.
func (s *Service) GetActor(ctx context.Context, sessionID uuid.UUID) (Actor, error) {
	actor, err := database.QueryRow[Actor](ctx, s.Pool, `
		SELECT sessions.id AS session_id, accounts.id AS account_id, accounts.email, accounts.display_name,
			coalesce(members.id, $2) AS member_id,
			coalesce(workspaces.id, $2) AS workspace_id,
			(workspaces.owner_id = accounts.id) IS TRUE AS is_owner,
			(greatest(subscriptions.trial_ends_at, subscriptions.period_ends_at) > now()) IS TRUE AS is_subscribed,
			coalesce(workspaces.fax_number, '') AS fax_number,
			coalesce(workspaces.version, 0) AS workspace_version,
			coalesce(workspaces.last_checked_at, workspaces.created_at, $3) AS last_checked_at
		FROM sessions
		JOIN accounts ON accounts.id = sessions.account_id
		LEFT JOIN members ON members.account_id = accounts.id
		LEFT JOIN workspaces ON workspaces.id = members.workspace_id
		LEFT JOIN subscriptions ON subscriptions.account_id = workspaces.owner_id
		WHERE sessions.id = $1 AND sessions.expires_at > now()`,
		sessionID, uuid.Nil, time.Time{})
	if errors.Is(err, pgx.ErrNoRows) {
		return Actor{}, auth.ErrUnauthenticated
	}
	return actor, err
}

// RequireMember refuses an account without a workspace.
func (a Actor) RequireMember() error {
	if a.WorkspaceID == uuid.Nil {
		return errNoWorkspace
	}
	return nil
}

// RequireSubscription refuses an account whose workspace has no current trial or subscription.
func (a Actor) RequireSubscription() error {
	if err := a.RequireMember(); err != nil {
		return err
	}
	if !a.IsSubscribed {
		return apperror.New(apperror.CodeSubscriptionRequired, "Your team needs a subscription to continue. Your faxes are safe.")
	}
	return nil
}

// RequireOwner refuses every member but the owner.
func (a Actor) RequireOwner() error {
	if !a.IsOwner {
		return errOwnerOnly
	}
	return nil
}

// ParseNumber returns the E.164 form of input, a number that the actor typed into the request
// field named field. A number without a country code is in the workspace's country.
func (a Actor) ParseNumber(field, input string) (string, error) {
	return phone.Parse(field, input, phone.GetRegion(a.FaxNumber))
}
