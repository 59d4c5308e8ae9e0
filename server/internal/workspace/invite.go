package workspace

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/auth"
	"faxroom/server/internal/database"
	"faxroom/server/internal/job"
	"faxroom/server/internal/mail"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/ratelimit"
)

var (
	workspaceInvitationLimit = ratelimit.Limit{
		Name: "invitation_workspace", MaxCount: 200, Window: 24 * time.Hour,
		Message: "You've sent a lot of invitations today. You can send more tomorrow.",
	}
	addressInvitationLimit = ratelimit.Limit{
		Name: "invitation_address", MaxCount: 5, Window: time.Hour,
		Message: "You've invited this address several times already. Try again in an hour.",
	}
)

const invitationText = `Hello,

%s has invited you to join %s on Faxroom, where the team reads and answers its faxes together.

1. Install Faxroom on your phone or tablet.
2. Sign in with this address: %s
3. Accept the invitation that appears.

You don't need any fax account details. If you weren't expecting this, you can ignore this e-mail.
`

// InviteMember adds a pending member and e-mails them. Its result does not reveal whether the
// address has an account or another team.
func (s *Service) InviteMember(ctx context.Context, actor Actor, emailInput string) (member openapi.Member, err error) {
	err = s.applyOwnerChange(ctx, actor, func(change Change) error {
		email, err := auth.ParseEmail(emailInput)
		if err != nil {
			return err
		}
		memberID, err := database.QueryValue[uuid.UUID](ctx, change, `
			INSERT INTO members (workspace_id, invited_email) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING id`,
			actor.WorkspaceID, email)
		if errors.Is(err, pgx.ErrNoRows) {
			return &apperror.Error{Code: apperror.CodeConflict, Field: "email", Message: "This person is already on the team, or invited to it."}
		}
		if err != nil {
			return err
		}
		if member, err = change.getMember(ctx, memberID); err != nil {
			return err
		}
		return s.queueInvitation(ctx, change, member)
	})
	return member, err
}

// ResendInvitation e-mails a pending member again.
func (s *Service) ResendInvitation(ctx context.Context, actor Actor, memberID uuid.UUID) error {
	return s.applyOwnerChange(ctx, actor, func(change Change) error {
		member, err := change.getMember(ctx, memberID)
		if err != nil {
			return err
		}
		if member.AccountID != nil {
			return apperror.New(apperror.CodeConflict, "This person has already joined.")
		}
		return s.queueInvitation(ctx, change, member)
	})
}

func (s *Service) queueInvitation(ctx context.Context, change Change, member openapi.Member) error {
	if err := workspaceInvitationLimit.Consume(ctx, change, member.WorkspaceID.String()); err != nil {
		return err
	}
	if err := addressInvitationLimit.Consume(ctx, change, member.WorkspaceID.String()+member.InvitedEmail); err != nil {
		return err
	}
	_, err := s.Jobs.InsertTx(ctx, change, job.SendInvitation{MemberID: member.ID}, nil)
	return err
}

func (s *Service) sendInvitation(ctx context.Context, invitation *river.Job[job.SendInvitation]) error {
	var email, workspaceName, ownerName, ownerEmail string
	err := s.Pool.QueryRow(ctx, `
		SELECT members.invited_email, workspaces.name, accounts.display_name, accounts.email
		FROM members
		JOIN workspaces ON workspaces.id = members.workspace_id
		JOIN accounts ON accounts.id = workspaces.owner_id
		WHERE members.id = $1 AND members.account_id IS NULL`, invitation.Args.MemberID).
		Scan(&email, &workspaceName, &ownerName, &ownerEmail)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil // The invitation was answered or revoked meanwhile.
	}
	if err != nil {
		return err
	}
	return s.Mail.Send(ctx, mail.Message{
		To:        email,
		ReplyTo:   ownerEmail,
		Subject:   fmt.Sprintf("Join %s on Faxroom", workspaceName),
		Text:      fmt.Sprintf(invitationText, ownerName+" ("+ownerEmail+")", workspaceName, email),
		MessageID: fmt.Sprintf("invitation.%s.%d", invitation.Args.MemberID, invitation.ID),
	})
}
