package fax

import (
	"context"
	"fmt"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// RotatePage sets the rotation that the whole team sees for a page.
func (s *Service) RotatePage(ctx context.Context, actor workspace.Actor, faxID uuid.UUID, rotation openapi.PageRotation) (openapi.Fax, error) {
	return s.changeFax(ctx, actor.WorkspaceID, faxID, func(change workspace.Change, fax openapi.Fax) ([]openapi.AuditEvent, error) {
		if rotation.PageNumber < 1 || rotation.PageNumber > fax.Pages {
			return nil, apperror.New(apperror.CodeNotFound, fmt.Sprintf("This fax has no page %d.", rotation.PageNumber))
		}
		if degrees, _ := findPageRotation(fax, rotation.PageNumber); degrees == rotation.Degrees {
			return nil, errUnchanged
		}
		return savePageRotation(ctx, change, &actor, fax, rotation)
	})
}

func findPageRotation(fax openapi.Fax, pageNumber int) (degrees int, isSet bool) {
	for _, rotation := range fax.PageRotations {
		if rotation.PageNumber == pageNumber {
			return rotation.Degrees, true
		}
	}
	return 0, false
}

// savePageRotation keeps an entry for 0 degrees too, which tells text recognition that a member chose it.
func savePageRotation(
	ctx context.Context, change workspace.Change, actor *workspace.Actor, fax openapi.Fax, rotation openapi.PageRotation,
) ([]openapi.AuditEvent, error) {
	rotations := slices.DeleteFunc(slices.Clone(fax.PageRotations), func(other openapi.PageRotation) bool {
		return other.PageNumber == rotation.PageNumber
	})
	_, err := change.Exec(ctx, `UPDATE faxes SET page_rotations = $2 WHERE id = $1`, fax.ID, append(rotations, rotation))
	event := newEvent(openapi.AuditEventKindPageRotated, actor, fax)
	event.Detail = strconv.Itoa(rotation.PageNumber)
	return []openapi.AuditEvent{event}, err
}
