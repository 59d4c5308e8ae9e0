package workspace

import (
	"context"

	"github.com/google/uuid"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/audit"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
)

// RemoveMember lets the owner remove a member or revoke an invitation, and lets a member leave.
func (s *Service) RemoveMember(ctx context.Context, actor Actor, memberID uuid.UUID) error {
	remove := func(change Change) error {
		member, err := change.getMember(ctx, memberID)
		if err != nil {
			return err
		}
		if member.Role == openapi.RoleOwner {
			return apperror.New(apperror.CodeConflict, "Make a teammate the owner, or close the workspace, before you leave.")
		}
		if err := unassignFaxes(ctx, change, actor, member); err != nil {
			return err
		}
		_, err = change.Exec(ctx, `DELETE FROM members WHERE id = $1`, memberID)
		return err
	}
	if memberID == actor.MemberID {
		return s.ApplyMetadataChange(ctx, actor.WorkspaceID, remove)
	}
	return s.applyOwnerChange(ctx, actor, remove)
}

func unassignFaxes(ctx context.Context, change Change, actor Actor, member openapi.Member) error {
	events, err := database.QueryRows[openapi.AuditEvent](ctx, change, `
		UPDATE faxes SET assignee_id = NULL, version = $3, updated_at = now()
		WHERE workspace_id = $1 AND assignee_id = $2
		RETURNING id AS fax_id, remote_number, pages`, change.WorkspaceID, member.ID, change.Version)
	if err != nil {
		return err
	}
	for index := range events {
		event := &events[index]
		event.Kind, event.Detail = openapi.AuditEventKindUnassigned, member.DisplayName
		event.ActorID, event.ActorName = &actor.MemberID, actor.DisplayName
	}
	return audit.Record(ctx, change, change.WorkspaceID, events...)
}
