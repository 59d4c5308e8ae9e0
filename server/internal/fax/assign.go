package fax

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/job"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// Assign gives a fax to a member or to nobody. It refuses to take the fax from an assignee whom the
// client has not seen, so of two simultaneous claims one wins.
func (s *Service) Assign(ctx context.Context, actor workspace.Actor, faxID uuid.UUID, update openapi.AssigneeUpdate) (openapi.Fax, error) {
	return s.changeFax(ctx, actor.WorkspaceID, faxID, func(change workspace.Change, fax openapi.Fax) ([]openapi.AuditEvent, error) {
		if isSameAssignee(fax.AssigneeID, update.AssigneeID) {
			return nil, errUnchanged
		}
		currentName, isAssigned, err := findAssigneeName(ctx, change, fax.AssigneeID)
		if err != nil {
			return nil, err
		}
		if isAssigned && !isSameAssignee(fax.AssigneeID, update.ExpectedAssigneeID) {
			return nil, apperror.New(apperror.CodeAlreadyAssigned, currentName+" already has this fax.")
		}
		event := newEvent(openapi.AuditEventKindUnassigned, &actor, fax)
		event.Detail = currentName
		if update.AssigneeID != nil {
			event.Kind = openapi.AuditEventKindAssigned
			if event.Detail, err = s.notifyAssignee(ctx, change, actor, fax, update.AssigneeID); err != nil {
				return nil, err
			}
		}
		_, err = change.Exec(ctx, `UPDATE faxes SET assignee_id = $2 WHERE id = $1`, faxID, update.AssigneeID)
		return []openapi.AuditEvent{event}, err
	})
}

// notifyAssignee returns the name of the member with assigneeID, and notifies them unless they are the actor.
func (s *Service) notifyAssignee(ctx context.Context, change workspace.Change, actor workspace.Actor, fax openapi.Fax, assigneeID *uuid.UUID) (string, error) {
	name, isMember, err := findAssigneeName(ctx, change, assigneeID)
	switch {
	case err != nil:
		return "", err
	case !isMember:
		return "", apperror.NewInvalid("assigneeId", "This person is no longer on your team.")
	case *assigneeID == actor.MemberID:
		return name, nil
	}
	_, err = s.Jobs.InsertTx(ctx, change, job.Notify{
		WorkspaceID: fax.WorkspaceID, FaxID: fax.ID, Reason: job.NotificationReasonAssigned, PageCount: fax.Pages, MemberID: assigneeID,
	}, nil)
	return name, err
}

// findAssigneeName reports false unless memberID names someone who has joined the workspace.
func findAssigneeName(ctx context.Context, change workspace.Change, memberID *uuid.UUID) (name string, isMember bool, err error) {
	name, err = database.QueryValue[string](ctx, change, `
		SELECT display_name FROM members JOIN accounts ON accounts.id = account_id WHERE members.id = $1 AND workspace_id = $2`,
		memberID, change.WorkspaceID)
	if errors.Is(err, pgx.ErrNoRows) {
		return "", false, nil
	}
	return name, err == nil, err
}

func isSameAssignee(first, second *uuid.UUID) bool {
	return first == second || (first != nil && second != nil && *first == *second)
}
