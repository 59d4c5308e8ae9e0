// Package audit keeps the append-only timeline and the Deleted Log.
package audit

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
)

// Record appends events in the transaction of the change that they describe.
// It replaces a zero ID with NewEventID, and a zero At with the current time.
func Record(ctx context.Context, tx pgx.Tx, workspaceID uuid.UUID, events ...openapi.AuditEvent) error {
	var rows [][]any
	for _, event := range events {
		if event.At.IsZero() {
			event.At = time.Now()
		}
		if event.ID == uuid.Nil {
			event.ID = NewEventID()
		}
		rows = append(rows, []any{
			event.ID, workspaceID, event.Kind, event.At, event.ActorID, event.ActorName, event.FaxID,
			event.RemoteNumber, event.Pages, event.Method, event.Category, event.Detail, event.OutboundFaxID, event.BulkBatchID,
		})
	}
	return database.InsertRows(ctx, tx, "audit_events", `id, workspace_id, kind, at, actor_id, actor_name, fax_id,
		remote_number, pages, method, category, detail, outbound_fax_id, bulk_batch_id`, rows)
}

// NewEventID returns an ID above every earlier one, which keeps the order of events that share a time.
func NewEventID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
