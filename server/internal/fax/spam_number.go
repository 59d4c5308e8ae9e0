package fax

import (
	"context"
	"errors"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/audit"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

var selectSpamNumbers = `
	SELECT id, workspace_id, number, added_by, at, ` + buildSpamCountColumn(`ARRAY[spam_numbers.number]`) + `
	FROM spam_numbers WHERE workspace_id = $1 `

// buildSpamCountColumn counts the faxes in Spam of workspace $1 that came from the SQL array numbers.
func buildSpamCountColumn(numbers string) string {
	return `(
		SELECT count(*) FROM (
			SELECT FROM faxes
			WHERE workspace_id = $1 AND remote_number = ANY(` + numbers + `) AND direction = 'in' AND category = 'Spam'
			LIMIT ` + strconv.Itoa(maxFaxCount) + `
		) AS capped
	) AS spam_fax_count`
}

// ListSpamNumbers returns the spam list, newest first.
func (s *Service) ListSpamNumbers(ctx context.Context, actor workspace.Actor) ([]openapi.SpamNumber, error) {
	return database.QueryRows[openapi.SpamNumber](ctx, s.Pool, selectSpamNumbers+`ORDER BY at DESC`, actor.WorkspaceID)
}

// AddSpamNumber sends a number's future faxes to Spam. Adding it again returns the same entry.
func (s *Service) AddSpamNumber(ctx context.Context, actor workspace.Actor, input openapi.SpamNumberCreation) (entry openapi.SpamNumber, err error) {
	number, err := parseSenderNumber(actor, input.Number)
	if err != nil {
		return openapi.SpamNumber{}, err
	}
	err = s.Workspaces.ApplyMetadataChange(ctx, actor.WorkspaceID, func(change workspace.Change) error {
		if err := refuseProtectedSender(ctx, change, number, input.Organisation); err != nil {
			return err
		}
		if err := requireOwnerForUnknownNumber(ctx, change, actor, number); err != nil {
			return err
		}
		insertion, err := change.Exec(ctx, `
			INSERT INTO spam_numbers (workspace_id, number, added_by) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
			actor.WorkspaceID, number, actor.MemberID)
		if err != nil {
			return err
		}
		if entry, err = database.QueryRow[openapi.SpamNumber](ctx, change, selectSpamNumbers+`AND number = $2`, actor.WorkspaceID, number); err != nil {
			return err
		}
		if insertion.RowsAffected() == 0 {
			return errUnchanged
		}
		return audit.Record(ctx, change, actor.WorkspaceID, newWorkspaceEvent(openapi.AuditEventKindSpamNumberAdded, actor, number, ""))
	})
	return entry, ignoreUnchanged(err)
}

// requireOwnerForUnknownNumber limits a member to the numbers that have sent the team a fax.
func requireOwnerForUnknownNumber(ctx context.Context, change workspace.Change, actor workspace.Actor, number string) error {
	hasSentFax, err := database.QueryValue[bool](ctx, change, `
		SELECT EXISTS (SELECT FROM faxes WHERE workspace_id = $1 AND remote_number = $2 AND direction = 'in')`, actor.WorkspaceID, number)
	if err != nil || hasSentFax {
		return err
	}
	return actor.RequireOwner()
}

// RemoveSpamNumber removes an entry for the owner, or for the member who added it.
func (s *Service) RemoveSpamNumber(ctx context.Context, actor workspace.Actor, entryID uuid.UUID) error {
	return s.Workspaces.ApplyMetadataChange(ctx, actor.WorkspaceID, func(change workspace.Change) error {
		entry, err := database.QueryRow[openapi.SpamNumber](ctx, change,
			`DELETE FROM spam_numbers WHERE id = $1 AND workspace_id = $2 RETURNING number, added_by`, entryID, actor.WorkspaceID)
		if errors.Is(err, pgx.ErrNoRows) {
			return apperror.New(apperror.CodeNotFound, "This number is no longer on the spam list.")
		}
		if err != nil {
			return err
		}
		if err := actor.RequireOwner(); err != nil && entry.AddedBy != actor.MemberID {
			return err
		}
		return audit.Record(ctx, change, actor.WorkspaceID, newWorkspaceEvent(openapi.AuditEventKindSpamNumberRemoved, actor, entry.Number, ""))
	})
}
