package fax

import (
	"context"

	"github.com/google/uuid"

	"faxroom/server/internal/audit"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// restoreBatchSize bounds how long one restoration holds the workspace's lock.
const restoreBatchSize = 200

// RestoreSpamFaxes applies "Not spam" to every fax in Spam from numbers, which are in E.164.
func (s *Service) RestoreSpamFaxes(ctx context.Context, actor workspace.Actor, numbers []string) error {
	for {
		// The spam lists show each number's count of faxes, so clients reload them too.
		err := s.Workspaces.ApplyMetadataChange(ctx, actor.WorkspaceID, func(change workspace.Change) error {
			return restoreSpamBatch(ctx, change, actor, numbers)
		})
		if err != nil {
			return ignoreUnchanged(err)
		}
	}
}

// restoreSpamBatch returns errUnchanged when no fax is left to restore.
func restoreSpamBatch(ctx context.Context, change workspace.Change, actor workspace.Actor, numbers []string) error {
	faxes, err := database.QueryRows[openapi.Fax](ctx, change, selectFaxes+`
		FROM faxes
		WHERE workspace_id = $1 AND remote_number = ANY($2) AND remote_number <> '' AND direction = 'in' AND category = 'Spam'
		LIMIT $3`, actor.WorkspaceID, numbers, restoreBatchSize)
	if err != nil {
		return err
	}
	if len(faxes) == 0 {
		return errUnchanged
	}
	var faxIDs []uuid.UUID
	var events []openapi.AuditEvent
	for _, fax := range faxes {
		edit := faxEdit{Fax: fax, actor: actor}
		edit.resetCategory()
		if err := edit.save(ctx, change); err != nil {
			return err
		}
		faxIDs, events = append(faxIDs, fax.ID), append(events, edit.events...)
	}
	if err := touchFaxes(ctx, change, faxIDs...); err != nil {
		return err
	}
	return audit.Record(ctx, change, actor.WorkspaceID, events...)
}
