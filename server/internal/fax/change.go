package fax

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/audit"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// errUnchanged rolls back a Change that has nothing to do, so that it wakes no client.
var errUnchanged = errors.New("nothing changed")

func ignoreUnchanged(err error) error {
	if errors.Is(err, errUnchanged) {
		return nil
	}
	return err
}

// ignoreDeletedFax ends a job whose fax or workspace has been deleted.
func ignoreDeletedFax(err error) error {
	if errors.Is(err, errFaxNotFound) || errors.Is(err, workspace.ErrClosed) {
		return nil
	}
	return err
}

// faxChanger modifies fax and returns the events to record, or returns errUnchanged.
type faxChanger func(change workspace.Change, fax openapi.Fax) ([]openapi.AuditEvent, error)

// changeFax runs apply on the current state of a fax, syncs the fax to clients and returns it.
func (s *Service) changeFax(ctx context.Context, workspaceID, faxID uuid.UUID, apply faxChanger) (fax openapi.Fax, err error) {
	err = s.Workspaces.ApplyChange(ctx, workspaceID, func(change workspace.Change) (err error) {
		if fax, err = lockFax(ctx, change, workspaceID, faxID); err != nil {
			return err
		}
		events, err := apply(change, fax)
		if err != nil {
			return err
		}
		if err := audit.Record(ctx, change, workspaceID, events...); err != nil {
			return err
		}
		if err := touchFaxes(ctx, change, faxID); err != nil {
			return err
		}
		fax, err = getFax(ctx, change, workspaceID, faxID)
		return err
	})
	return fax, ignoreUnchanged(err)
}

// lockFax is getFax for a transaction during which the fax must be neither changed nor deleted.
func lockFax(ctx context.Context, tx pgx.Tx, workspaceID, faxID uuid.UUID) (openapi.Fax, error) {
	if _, err := tx.Exec(ctx, `SELECT FROM faxes WHERE id = $1 AND workspace_id = $2 FOR NO KEY UPDATE`, faxID, workspaceID); err != nil {
		return openapi.Fax{}, err
	}
	return getFax(ctx, tx, workspaceID, faxID)
}

// newWorkspaceEvent returns an audit event that is about no single fax.
func newWorkspaceEvent(kind openapi.AuditEventKind, actor workspace.Actor, remoteNumber, detail string) openapi.AuditEvent {
	return openapi.AuditEvent{Kind: kind, ActorID: &actor.MemberID, ActorName: actor.DisplayName, RemoteNumber: remoteNumber, Detail: detail}
}
