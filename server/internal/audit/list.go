package audit

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/database"
	"faxroom/server/internal/keyset"
	"faxroom/server/internal/openapi"
)

const selectEvents = `
	SELECT id, kind, at, actor_id, actor_name, fax_id, remote_number, pages, method, category, detail,
		outbound_fax_id, bulk_batch_id
	FROM audit_events `

// Filter selects a workspace's events or deletions. A nil field matches everything.
type Filter struct {
	WorkspaceID uuid.UUID
	// Group does not apply to the Deleted Log.
	Group   *openapi.AuditEventGroup
	ActorID *uuid.UUID
	// From is inclusive and To is exclusive.
	From, To *time.Time
}

// logTable reads one of the two logs, newest first.
type logTable[Row any] struct {
	// buildSQL returns a query without a limit. Each combination of filters has its own text, so
	// that even a generic plan uses the index for that combination.
	buildSQL    func(Filter) string
	getPosition func(Row) keyset.Position
}

var eventTable = logTable[openapi.AuditEvent]{buildSQL: buildEventsSQL, getPosition: getEventPosition}

var deletedFaxTable = logTable[openapi.DeletedFaxLog]{
	buildSQL: buildDeletedFaxesSQL,
	getPosition: func(entry openapi.DeletedFaxLog) keyset.Position {
		return keyset.Position{At: entry.DeletedAt, ID: entry.ID}
	},
}

// ListEvents returns a page of the events that match filter.
func ListEvents(ctx context.Context, querier database.Querier, filter Filter, cursor *string) (list openapi.AuditEventList, err error) {
	list.Events, list.NextCursor, err = eventTable.listPage(ctx, querier, filter, cursor)
	return list, err
}

// ListDeletedFaxes returns a page of the Deleted Log's entries that match filter.
func ListDeletedFaxes(ctx context.Context, querier database.Querier, filter Filter, cursor *string) (list openapi.DeletedFaxList, err error) {
	list.Entries, list.NextCursor, err = deletedFaxTable.listPage(ctx, querier, filter, cursor)
	return list, err
}

// ListFaxEvents returns a page of the events of one fax. The caller checks the fax's workspace.
func ListFaxEvents(ctx context.Context, querier database.Querier, faxID uuid.UUID, cursor *string) (list openapi.AuditEventList, err error) {
	position, err := keyset.ParseCursor(cursor)
	if err != nil {
		return list, err
	}
	events, err := database.QueryRows[openapi.AuditEvent](ctx, querier,
		selectEvents+`WHERE fax_id = $1 AND (at, id) < ($2, $3) ORDER BY at DESC, id DESC`+keyset.LimitClause, faxID, position.At, position.ID)
	list.Events, list.NextCursor = keyset.CutPage(events, getEventPosition)
	return list, err
}

func (table logTable[Row]) listPage(ctx context.Context, querier database.Querier, filter Filter, cursor *string) ([]Row, *string, error) {
	position, err := keyset.ParseCursor(cursor)
	if err != nil {
		return nil, nil, err
	}
	rows, err := table.queryRows(ctx, querier, filter, position, keyset.LimitClause)
	page, nextCursor := keyset.CutPage(rows, table.getPosition)
	return page, nextCursor, err
}

func (table logTable[Row]) queryRows(ctx context.Context, querier database.Querier, filter Filter, position keyset.Position, limitClause string) ([]Row, error) {
	if filter.To != nil && !filter.To.After(position.At) {
		position = keyset.Position{At: *filter.To}
	}
	var from time.Time
	if filter.From != nil {
		from = *filter.From
	}
	return database.QueryRows[Row](ctx, querier, table.buildSQL(filter)+limitClause, pgx.NamedArgs{
		"workspace_id": filter.WorkspaceID, "group": filter.Group, "actor_id": filter.ActorID,
		"from": from, "before_at": position.At, "before_id": position.ID,
	})
}

func buildEventsSQL(filter Filter) string {
	sql := selectEvents + `WHERE workspace_id = @workspace_id`
	if filter.Group != nil {
		sql += ` AND event_group = @group`
	}
	if filter.ActorID != nil {
		sql += ` AND actor_id = @actor_id`
	}
	return sql + ` AND at >= @from AND (at, id) < (@before_at, @before_id) ORDER BY at DESC, id DESC`
}

func buildDeletedFaxesSQL(filter Filter) string {
	sql := `
		SELECT id, workspace_id, provider_fax_id, direction, remote_number, received_at, pages, category,
			deleted_by, deleted_by_name, deleted_at
		FROM deleted_fax_logs WHERE workspace_id = @workspace_id`
	if filter.ActorID != nil {
		sql += ` AND deleted_by = @actor_id`
	}
	return sql + ` AND deleted_at >= @from AND (deleted_at, id) < (@before_at, @before_id) ORDER BY deleted_at DESC, id DESC`
}

func getEventPosition(event openapi.AuditEvent) keyset.Position {
	return keyset.Position{At: event.At, ID: event.ID}
}
