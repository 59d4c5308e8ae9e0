package workspace

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
)

// ErrClosed means that the workspace no longer exists.
var ErrClosed = apperror.New(apperror.CodeNoWorkspace, "This workspace has been closed.")

// Change is a transaction that holds its workspace's row lock. Changes to one workspace therefore
// commit one at a time, in the order of their versions, and a sync cursor cannot skip one.
type Change struct {
	pgx.Tx
	WorkspaceID uuid.UUID
	// Version is the workspace's new version. Store it on every fax that the change touches.
	Version int
}

// ApplyChange runs apply in a Change and commits it unless apply fails. The commit wakes held syncs.
// apply must use only the Change for SQL, and must not call the provider or render a document.
func (s *Service) ApplyChange(ctx context.Context, workspaceID uuid.UUID, apply func(Change) error) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		change := Change{Tx: tx, WorkspaceID: workspaceID}
		err := tx.QueryRow(ctx, `UPDATE workspaces SET version = version + 1 WHERE id = $1 RETURNING version`, workspaceID).
			Scan(&change.Version)
		if errors.Is(err, pgx.ErrNoRows) {
			return ErrClosed
		}
		if err != nil {
			return err
		}
		return apply(change)
	})
}

// ApplyMetadataChange is ApplyChange for anything but faxes: it also makes clients reload the
// profile, members, settings, spam lists and named senders.
func (s *Service) ApplyMetadataChange(ctx context.Context, workspaceID uuid.UUID, apply func(Change) error) error {
	return s.ApplyChange(ctx, workspaceID, func(change Change) error {
		if _, err := change.Exec(ctx, `UPDATE workspaces SET metadata_version = version WHERE id = $1`, workspaceID); err != nil {
			return err
		}
		return apply(change)
	})
}

// applyOwnerChange is ApplyMetadataChange for the owner. It checks the role again under the
// workspace's lock, because ownership can move while a request waits for that lock.
func (s *Service) applyOwnerChange(ctx context.Context, actor Actor, apply func(Change) error) error {
	if err := actor.RequireOwner(); err != nil {
		return err
	}
	return s.ApplyMetadataChange(ctx, actor.WorkspaceID, func(change Change) error {
		ownerID, err := change.getOwnerID(ctx)
		if err != nil {
			return err
		}
		if ownerID != actor.AccountID {
			return errOwnerOnly
		}
		return apply(change)
	})
}

// applyAccountChange runs apply in a transaction, which is a metadata change of the account's
// workspace if it has one.
func (s *Service) applyAccountChange(ctx context.Context, accountID uuid.UUID, apply func(pgx.Tx) error) error {
	workspaceID, err := database.QueryValue[uuid.UUID](ctx, s.Pool, `SELECT workspace_id FROM members WHERE account_id = $1`, accountID)
	if errors.Is(err, pgx.ErrNoRows) {
		return pgx.BeginFunc(ctx, s.Pool, apply)
	}
	if err != nil {
		return err
	}
	return s.ApplyMetadataChange(ctx, workspaceID, func(change Change) error { return apply(change) })
}

func (c Change) getOwnerID(ctx context.Context) (uuid.UUID, error) {
	return database.QueryValue[uuid.UUID](ctx, c, `SELECT owner_id FROM workspaces WHERE id = $1`, c.WorkspaceID)
}
