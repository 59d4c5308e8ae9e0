package fax

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/audit"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

var errProtectedNumber = apperror.New(apperror.CodeProtectedNumber, "Protected number")

// An organisation's numbers include those of its named senders, so that a restoration covers them.
var selectExclusions = `
	SELECT id, workspace_id, number, organisation, array_remove(numbers, number) AS organisation_numbers,
		` + buildSpamCountColumn(`numbers`) + `
	FROM exclusions, LATERAL (
		SELECT array(SELECT DISTINCT number FROM protected_numbers WHERE exclusion_id = exclusions.id ORDER BY number) AS numbers
	) AS protected
	WHERE workspace_id = $1 `

// refuseProtectedSender returns errProtectedNumber if the exclusion list covers number, the
// organisation of its named sender, or contactOrganisation, which may be nil.
func refuseProtectedSender(ctx context.Context, change workspace.Change, number string, contactOrganisation *string) error {
	if contactOrganisation != nil {
		contactOrganisation = new(workspace.NormalizeName(*contactOrganisation))
	}
	isProtected, err := database.QueryValue[bool](ctx, change, `
		SELECT EXISTS (SELECT FROM protected_numbers WHERE workspace_id = $1 AND number = $2)
			OR EXISTS (SELECT FROM exclusions WHERE workspace_id = $1 AND lower(organisation) = lower($3))`,
		change.WorkspaceID, number, contactOrganisation)
	if err == nil && isProtected {
		return errProtectedNumber
	}
	return err
}

// ListExclusions returns the protected organisations, then the protected numbers.
func (s *Service) ListExclusions(ctx context.Context, actor workspace.Actor) ([]openapi.ExclusionEntry, error) {
	return database.QueryRows[openapi.ExclusionEntry](ctx, s.Pool, selectExclusions+`ORDER BY lower(organisation), number`, actor.WorkspaceID)
}

// AddExclusion protects a number or an organisation. Adding an organisation again adds to its numbers.
func (s *Service) AddExclusion(ctx context.Context, actor workspace.Actor, input openapi.ExclusionCreation) (openapi.ExclusionEntry, error) {
	if err := actor.RequireOwner(); err != nil {
		return openapi.ExclusionEntry{}, err
	}
	entry, err := buildExclusion(actor, input)
	if err != nil {
		return openapi.ExclusionEntry{}, err
	}
	err = s.Workspaces.ApplyMetadataChange(ctx, actor.WorkspaceID, func(change workspace.Change) error {
		storedID, err := database.QueryValue[uuid.UUID](ctx, change, `
			INSERT INTO exclusions (id, workspace_id, number, organisation, organisation_numbers) VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT (workspace_id, coalesce(number, ''), coalesce(lower(organisation), '')) DO UPDATE
			SET organisation_numbers = array(SELECT DISTINCT unnest(exclusions.organisation_numbers || excluded.organisation_numbers))
			RETURNING id`, entry.ID, actor.WorkspaceID, entry.Number, entry.Organisation, entry.OrganisationNumbers)
		if err != nil {
			return err
		}
		isNew := storedID == entry.ID
		entry, err = database.QueryRow[openapi.ExclusionEntry](ctx, change, selectExclusions+`AND id = $2`, actor.WorkspaceID, storedID)
		if err != nil || !isNew {
			return err
		}
		return recordExclusionEvent(ctx, change, openapi.AuditEventKindExclusionAdded, actor, entry)
	})
	return entry, err
}

func buildExclusion(actor workspace.Actor, input openapi.ExclusionCreation) (entry openapi.ExclusionEntry, err error) {
	entry = openapi.ExclusionEntry{ID: uuid.New(), OrganisationNumbers: []string{}}
	if (input.Number == nil) == (input.Organisation == nil) {
		return entry, apperror.NewInvalid("number", "Enter either a number or an organisation.")
	}
	if input.Number != nil {
		entry.Number, err = parseOptionalNumber(actor, "number", input.Number)
		return entry, err
	}
	entry.Organisation = new(workspace.NormalizeName(*input.Organisation))
	for _, contactNumber := range input.OrganisationNumbers {
		// An address book also holds extensions and short codes, which no fax comes from.
		if number, err := actor.ParseNumber("organisationNumbers", contactNumber); err == nil {
			entry.OrganisationNumbers = append(entry.OrganisationNumbers, number)
		}
	}
	return entry, nil
}

// RemoveExclusion stops protecting a number or an organisation.
func (s *Service) RemoveExclusion(ctx context.Context, actor workspace.Actor, entryID uuid.UUID) error {
	if err := actor.RequireOwner(); err != nil {
		return err
	}
	return s.Workspaces.ApplyMetadataChange(ctx, actor.WorkspaceID, func(change workspace.Change) error {
		entry, err := database.QueryRow[openapi.ExclusionEntry](ctx, change,
			`DELETE FROM exclusions WHERE id = $1 AND workspace_id = $2 RETURNING number, organisation`, entryID, actor.WorkspaceID)
		if errors.Is(err, pgx.ErrNoRows) {
			return apperror.New(apperror.CodeNotFound, "This entry is no longer protected.")
		}
		if err != nil {
			return err
		}
		return recordExclusionEvent(ctx, change, openapi.AuditEventKindExclusionRemoved, actor, entry)
	})
}

func recordExclusionEvent(ctx context.Context, change workspace.Change, kind openapi.AuditEventKind, actor workspace.Actor, entry openapi.ExclusionEntry) error {
	event := newWorkspaceEvent(kind, actor, "", "")
	if entry.Number != nil {
		event.RemoteNumber = *entry.Number
	} else {
		event.Detail = *entry.Organisation
	}
	return audit.Record(ctx, change, actor.WorkspaceID, event)
}
