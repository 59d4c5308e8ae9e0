package fax

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"faxroom/server/internal/audit"
	"faxroom/server/internal/job"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// queueOutboundFaxes creates a fax, a first attempt and a job for each of outbounds, and returns
// the faxes' IDs. Every fax in ReplyToFaxIDs becomes Replied.
func (s *Service) queueOutboundFaxes(ctx context.Context, change workspace.Change, actor workspace.Actor, pageCount int, outbounds ...openapi.OutboundFax) ([]uuid.UUID, error) {
	var (
		batch   pgx.Batch
		faxIDs  []uuid.UUID
		jobs    []river.InsertManyParams
		events  []openapi.AuditEvent
		replies []openapi.ReplyEvent
	)
	for _, outbound := range outbounds {
		// Version 7 IDs keep the faxes of a batch in their order.
		fax := openapi.Fax{ID: uuid.Must(uuid.NewV7()), RemoteNumber: outbound.ToNumber, Pages: pageCount}
		attemptID := uuid.New()
		batch.Queue(`
			WITH fax AS (
				INSERT INTO faxes (id, workspace_id, direction, remote_number, pages, received_at, status, category, version)
				VALUES ($1, $2, 'out', $3, $4, $5, 'NewlySent', 'NewlySent', $6)
			), attempt AS (
				INSERT INTO send_attempts (id, workspace_id, fax_id, attempt_number, idempotency_key, requested_by, to_number)
				VALUES ($7, $2, $1, 1, $8, $9, $3)
			)
			INSERT INTO outbound_faxes (fax_id, sent_by, sent_by_name, bulk_batch_id, recipient_name, recipient_organisation,
				cover_text, attachment_names)
			VALUES ($1, $9, $10, $11, $12, $13, $14, $15)`,
			fax.ID, change.WorkspaceID, outbound.ToNumber, pageCount, outbound.CreatedAt, change.Version,
			attemptID, outbound.IdempotencyKey, outbound.SentBy, outbound.SentByName, outbound.BulkBatchID,
			outbound.RecipientName, outbound.RecipientOrganisation, outbound.CoverText, outbound.AttachmentNames)

		event := newEvent(openapi.AuditEventKindSendQueued, &actor, fax)
		event.BulkBatchID = outbound.BulkBatchID
		faxIDs, events = append(faxIDs, fax.ID), append(events, event)
		jobs = append(jobs, river.InsertManyParams{Args: job.AdvanceSend{AttemptID: attemptID}})
		for _, answeredFaxID := range outbound.ReplyToFaxIDs {
			reply := newReply(actor, answeredFaxID, openapi.ReplyMethodFax, outbound.CreatedAt)
			reply.OutboundFaxID, reply.BulkBatchID = &fax.ID, outbound.BulkBatchID
			replies = append(replies, reply)
		}
	}
	if err := change.SendBatch(ctx, &batch).Close(); err != nil {
		return nil, err
	}
	if err := audit.Record(ctx, change, change.WorkspaceID, events...); err != nil {
		return nil, err
	}
	if err := recordReplies(ctx, change, nil, replies...); err != nil {
		return nil, err
	}
	_, err := s.Jobs.InsertManyFastTx(ctx, change.Tx, jobs)
	return faxIDs, err
}
