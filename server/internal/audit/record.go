// Package audit keeps the append-only timeline and the Deleted Log.
package audit

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/openapi"
)

// Record appends events in the transaction of the change that they describe.
// It assigns each ID, and sets a zero At to the current time.
func Record(ctx context.Context, tx pgx.Tx, workspaceID uuid.UUID, events ...openapi.AuditEvent) error {
	var batch pgx.Batch
	for _, event := range events {
		if event.At.IsZero() {
			event.At = time.Now()
		}
		// Version 7 IDs increase, which keeps the order of events that share a time.
		batch.Queue(`
			INSERT INTO audit_events (id, workspace_id, kind, at, actor_id, actor_name, fax_id, remote_number,
				pages, method, category, detail, outbound_fax_id, bulk_batch_id)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)`,
			uuid.Must(uuid.NewV7()), workspaceID, event.Kind, event.At, event.ActorID, event.ActorName, event.FaxID,
			event.RemoteNumber, event.Pages, event.Method, event.Category, event.Detail, event.OutboundFaxID, event.BulkBatchID)
	}
	return tx.SendBatch(ctx, &batch).Close()
}
