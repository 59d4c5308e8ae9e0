package fax

import (
	"context"

	"github.com/google/uuid"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

var automaticCategoryByMethod = map[openapi.ReplyMethod]openapi.FaxCategory{
	openapi.ReplyMethodFax:   openapi.FaxCategoryRepliedFax,
	openapi.ReplyMethodPhone: openapi.FaxCategoryRepliedPhone,
	openapi.ReplyMethodText:  openapi.FaxCategoryRepliedText,
}

// Update changes a fax's status, category or flags. A write that changes nothing records no event.
func (s *Service) Update(ctx context.Context, actor workspace.Actor, faxID uuid.UUID, update openapi.FaxUpdate) (openapi.Fax, error) {
	if update.Status != nil && *update.Status != openapi.FaxStatusNew && *update.Status != openapi.FaxStatusViewed {
		return openapi.Fax{}, apperror.NewInvalid("status", "A fax can only be marked as new or viewed.")
	}
	return s.changeFax(ctx, actor.WorkspaceID, faxID, func(change workspace.Change, fax openapi.Fax) ([]openapi.AuditEvent, error) {
		if err := checkCategoryUpdate(ctx, change, fax, update); err != nil {
			return nil, err
		}
		edit := faxEdit{Fax: fax, actor: actor}
		edit.apply(update)
		if len(edit.events) == 0 {
			return nil, errUnchanged
		}
		return edit.events, edit.save(ctx, change)
	})
}

func checkCategoryUpdate(ctx context.Context, change workspace.Change, fax openapi.Fax, update openapi.FaxUpdate) error {
	switch {
	case update.Category == nil && update.CategoryManual == nil:
		return nil
	case fax.Direction == openapi.FaxDirectionOut:
		return apperror.NewInvalid("category", "A sent fax's category follows its delivery.")
	case update.Category != nil && *update.Category == openapi.FaxCategorySpam:
		return refuseProtectedSender(ctx, change, fax.RemoteNumber, update.Organisation)
	default:
		return nil
	}
}

// faxEdit is a fax being edited in memory, with an event for each step that changed it.
type faxEdit struct {
	openapi.Fax
	actor  workspace.Actor
	events []openapi.AuditEvent
}

func (e *faxEdit) apply(update openapi.FaxUpdate) {
	if update.Status != nil {
		e.setStatus(*update.Status)
	}
	switch {
	case update.Category != nil:
		e.setCategory(*update.Category, true)
	case update.CategoryManual != nil && *update.CategoryManual:
		e.setCategory(e.Category, true)
	case update.CategoryManual != nil:
		e.resetCategory()
	}
	e.setFlag(&e.Archived, update.Archived, openapi.AuditEventKindArchived, openapi.AuditEventKindUnarchived)
	e.setFlag(&e.Hidden, update.Hidden, openapi.AuditEventKindHidden, openapi.AuditEventKindShown)
}

// setStatus moves only between New and Viewed, so a stale offline write cannot undo a reply.
func (e *faxEdit) setStatus(status openapi.FaxStatus) {
	switch {
	case e.Status == openapi.FaxStatusNew && status == openapi.FaxStatusViewed:
		e.Status, e.ViewedBy = status, &e.actor.MemberID
		e.addEvent(openapi.AuditEventKindViewed)
	case e.Status == openapi.FaxStatusViewed && status == openapi.FaxStatusNew:
		e.Status, e.ViewedBy = status, nil
		e.addEvent(openapi.AuditEventKindMarkedNew)
	}
}

func (e *faxEdit) setCategory(category openapi.FaxCategory, isManual bool) {
	if e.Category == category && e.CategoryManual == isManual {
		return
	}
	switch {
	case category == openapi.FaxCategorySpam:
		e.Hidden = true
		e.addEvent(openapi.AuditEventKindMarkedSpam)
	case e.Category == openapi.FaxCategorySpam:
		e.Hidden = false
		e.addEvent(openapi.AuditEventKindUnmarkedSpam)
	default:
		e.addEvent(openapi.AuditEventKindCategoryChanged)
	}
	e.Category, e.CategoryManual = category, isManual
	e.events[len(e.events)-1].Category = &category
}

// resetCategory returns to the category of the last reply, or NoAction.
func (e *faxEdit) resetCategory() {
	category := openapi.FaxCategoryNoAction
	if e.LastReply != nil {
		category = automaticCategoryByMethod[e.LastReply.Method]
	}
	e.setCategory(category, false)
}

func (e *faxEdit) setFlag(flag, value *bool, setKind, clearedKind openapi.AuditEventKind) {
	if value == nil || *flag == *value {
		return
	}
	if *flag = *value; *flag {
		e.addEvent(setKind)
	} else {
		e.addEvent(clearedKind)
	}
}

func (e *faxEdit) addEvent(kind openapi.AuditEventKind) {
	e.events = append(e.events, newEvent(kind, &e.actor, e.Fax))
}

func (e *faxEdit) save(ctx context.Context, change workspace.Change) error {
	_, err := change.Exec(ctx, `
		UPDATE faxes SET status = $2, viewed_by = $3, category = $4, category_manual = $5, archived = $6, hidden = $7
		WHERE id = $1`, e.ID, e.Status, e.ViewedBy, e.Category, e.CategoryManual, e.Archived, e.Hidden)
	return err
}
