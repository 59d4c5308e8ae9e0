package workspace

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/auth"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/subscription"
)

// GetProfile returns an account with its membership, subscription and invitations.
func (s *Service) GetProfile(ctx context.Context, accountID uuid.UUID) (profile openapi.Profile, err error) {
	profile.Account, err = database.QueryRow[openapi.Account](ctx, s.Pool, `
		SELECT id, email, display_name FROM accounts WHERE id = $1`, accountID)
	if errors.Is(err, pgx.ErrNoRows) {
		return profile, auth.ErrUnauthenticated
	}
	if err != nil {
		return profile, err
	}
	if profile.Subscription, err = subscription.Get(ctx, s.Pool, accountID); err != nil {
		return profile, err
	}
	if profile.Invitations, err = s.listInvitations(ctx, profile.Account.Email); err != nil {
		return profile, err
	}
	member, err := database.QueryRow[openapi.Member](ctx, s.Pool, selectMembers+`WHERE members.account_id = $1`, accountID)
	if errors.Is(err, pgx.ErrNoRows) {
		return profile, nil
	}
	if err != nil {
		return profile, err
	}
	workspace, err := s.getForAccount(ctx, member.WorkspaceID, accountID)
	profile.Member, profile.Workspace = &member, &workspace
	return profile, err
}
