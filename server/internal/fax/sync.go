package fax

import (
	"context"
	"strconv"
	"time"

	"github.com/google/uuid"

	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

const (
	// Past maxSyncChangeCount, reloading the lists is cheaper for a client than applying the changes.
	maxSyncChangeCount = 500
	maxProviderPollAge = 5 * time.Minute
)

// One row more than maxSyncChangeCount shows that the limit was exceeded.
var (
	changedSince = `workspace_id = $1 AND version > $2 AND version <= $3 ORDER BY version LIMIT ` + strconv.Itoa(maxSyncChangeCount+1)
	changesSQL   = `
		SELECT metadata_version > $2 AS is_workspace_changed,
			array(SELECT id FROM faxes WHERE ` + changedSince + `) AS fax_ids,
			array(SELECT fax_id FROM deleted_fax_logs WHERE ` + changedSince + `) AS deleted_fax_ids
		FROM workspaces WHERE id = $1`
)

type workspaceChanges struct {
	IsWorkspaceChanged bool
	FaxIDs             []uuid.UUID
	DeletedFaxIDs      []uuid.UUID
}

// newFaxList returns an empty list whose sync cursor is the version that actor was read at.
func newFaxList(actor workspace.Actor) openapi.FaxList {
	list := openapi.FaxList{Faxes: []openapi.Fax{}, DeletedFaxIDs: []uuid.UUID{}, SyncCursor: strconv.Itoa(actor.WorkspaceVersion)}
	if time.Since(actor.LastCheckedAt) > maxProviderPollAge {
		list.ProviderStaleSince = &actor.LastCheckedAt
	}
	return list
}

// syncFaxes returns what changed after the cursor since, waiting up to timeoutSeconds for a change.
// While nothing changes, it runs no query.
func (s *Service) syncFaxes(ctx context.Context, actor workspace.Actor, since string, timeoutSeconds *int) (openapi.FaxList, error) {
	sinceVersion, err := strconv.Atoi(since)
	if err != nil || sinceVersion < 0 || sinceVersion > actor.WorkspaceVersion {
		return newResetList(actor), nil
	}
	if sinceVersion == actor.WorkspaceVersion && timeoutSeconds != nil &&
		s.Versions.WaitForChange(ctx, actor.WorkspaceID, sinceVersion, time.Duration(*timeoutSeconds)*time.Second) {
		if actor, err = s.reloadActor(ctx, actor); err != nil {
			return openapi.FaxList{}, err
		}
	}
	if sinceVersion == actor.WorkspaceVersion {
		return newFaxList(actor), nil
	}
	return s.listChanges(ctx, actor, sinceVersion)
}

// reloadActor refuses an actor who has lost access to the workspace since the request began.
func (s *Service) reloadActor(ctx context.Context, previous workspace.Actor) (workspace.Actor, error) {
	actor, err := s.Workspaces.GetActor(ctx, previous.SessionID)
	if err != nil {
		return workspace.Actor{}, err
	}
	if actor.WorkspaceID != previous.WorkspaceID {
		actor = workspace.Actor{}
	}
	return actor, actor.RequireSubscription()
}

// listChanges covers the versions up to the actor's. A fax that has changed again is left to the next sync.
func (s *Service) listChanges(ctx context.Context, actor workspace.Actor, sinceVersion int) (openapi.FaxList, error) {
	rows, err := database.QueryRows[workspaceChanges](ctx, s.Pool, changesSQL, actor.WorkspaceID, sinceVersion, actor.WorkspaceVersion)
	if err != nil {
		return openapi.FaxList{}, err
	}
	if len(rows) == 0 {
		return openapi.FaxList{}, workspace.ErrClosed
	}
	changes := rows[0]
	if len(changes.FaxIDs)+len(changes.DeletedFaxIDs) > maxSyncChangeCount {
		return newResetList(actor), nil
	}
	list := newFaxList(actor)
	list.IsWorkspaceChanged = changes.IsWorkspaceChanged
	list.DeletedFaxIDs = append(list.DeletedFaxIDs, changes.DeletedFaxIDs...)
	list.Faxes, err = s.getExistingFaxes(ctx, changes.FaxIDs)
	return list, err
}

// getExistingFaxes returns the faxes with faxIDs that have not been deleted, newest first.
func (s *Service) getExistingFaxes(ctx context.Context, faxIDs []uuid.UUID) ([]openapi.Fax, error) {
	if len(faxIDs) == 0 {
		return []openapi.Fax{}, nil
	}
	return database.QueryRows[openapi.Fax](ctx, s.Pool, selectFaxes+`FROM faxes WHERE id = ANY($1) ORDER BY received_at DESC, id DESC`, faxIDs)
}

func newResetList(actor workspace.Actor) openapi.FaxList {
	list := newFaxList(actor)
	list.IsReset, list.IsWorkspaceChanged = true, true
	return list
}
