package fax

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/audit"
	"faxroom/server/internal/database"
	"faxroom/server/internal/efax"
	"faxroom/server/internal/job"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

var errDeleteInProgress = apperror.New(apperror.CodeConflict, "This fax is still being sent. Cancel it before you delete it.")

// Delete logs a fax and removes it with its documents, notes and search entries. The same
// transaction enqueues its deletion at the provider. Deleting it again succeeds.
func (s *Service) Delete(ctx context.Context, actor workspace.Actor, faxID uuid.UUID) error {
	err := s.Workspaces.ApplyChange(ctx, actor.WorkspaceID, func(change workspace.Change) error {
		isDeleted, err := database.QueryValue[bool](ctx, change,
			`SELECT EXISTS (SELECT FROM deleted_fax_logs WHERE fax_id = $1 AND workspace_id = $2)`, faxID, actor.WorkspaceID)
		if err != nil {
			return err
		}
		if isDeleted {
			return errUnchanged
		}
		fax, err := lockFax(ctx, change, actor.WorkspaceID, faxID)
		if err != nil {
			return err
		}
		if fax.Status == openapi.FaxStatusNewlySent || fax.Status == openapi.FaxStatusTransmitting {
			return errDeleteInProgress
		}
		if err := logDeletion(ctx, change, actor, fax); err != nil {
			return err
		}
		if err := s.enqueueProviderDeletions(ctx, change, fax); err != nil {
			return err
		}
		_, err = change.Exec(ctx, `DELETE FROM faxes WHERE id = $1`, faxID)
		return err
	})
	if err := ignoreUnchanged(err); err != nil {
		return err
	}
	return s.PageCache.DeleteFax(faxID)
}

func logDeletion(ctx context.Context, change workspace.Change, actor workspace.Actor, fax openapi.Fax) error {
	_, err := change.Exec(ctx, `
		INSERT INTO deleted_fax_logs (workspace_id, fax_id, provider_fax_id, direction, remote_number, received_at,
			pages, category, deleted_by, deleted_by_name, version)
		SELECT workspace_id, id, provider_fax_id, direction, remote_number, received_at, pages, category, $2, $3, $4
		FROM faxes WHERE id = $1`, fax.ID, actor.MemberID, actor.DisplayName, change.Version)
	if err != nil {
		return err
	}
	return audit.Record(ctx, change, change.WorkspaceID, newEvent(openapi.AuditEventKindDeleted, &actor, fax))
}

// enqueueProviderDeletions covers every attempt of a sent fax, since the provider keeps a copy of each.
func (s *Service) enqueueProviderDeletions(ctx context.Context, change workspace.Change, fax openapi.Fax) error {
	providerIDs, err := database.QueryColumn[string](ctx, change, `
		SELECT provider_fax_id FROM send_attempts WHERE fax_id = $1 UNION SELECT $2 EXCEPT SELECT ''`, fax.ID, fax.ProviderFaxID)
	if err != nil {
		return err
	}
	var deletions []river.InsertManyParams
	for _, providerID := range providerIDs {
		deletions = append(deletions, river.InsertManyParams{Args: job.DeleteProviderFax{WorkspaceID: fax.WorkspaceID, ProviderFaxID: providerID}})
	}
	return s.enqueueJobs(ctx, change, deletions)
}

func (s *Service) deleteProviderFax(ctx context.Context, deletion *river.Job[job.DeleteProviderFax]) error {
	err := s.Workspaces.CallProvider(ctx, deletion.Args.WorkspaceID, func(auth efax.Auth) error {
		err := s.Provider.Delete(ctx, auth, deletion.Args.ProviderFaxID)
		if errors.Is(err, efax.ErrForbidden) {
			// A 403 means an unknown fax or a refused user ID. If the list works, it was the former.
			_, err = s.Provider.ListReceived(ctx, auth, efax.ListOptions{Limit: 1})
		}
		return err
	})
	if err != nil {
		return s.snoozeUntilProviderRecovers(ctx, deletion.Kind, deletion.CreatedAt, err)
	}
	return nil
}
