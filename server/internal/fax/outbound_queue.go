package fax

import (
	"context"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"faxroom/server/internal/audit"
	"faxroom/server/internal/database"
	"faxroom/server/internal/job"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// queueOutboundFaxes creates a fax, a first attempt and a job for each of outbounds, and returns
// the faxes' IDs. Every fax in ReplyToFaxIDs becomes Replied.
func (s *Service) queueOutboundFaxes(ctx context.Context, change workspace.Change, actor workspace.Actor, pageCount int, outbounds ...openapi.OutboundFax) ([]uuid.UUID, error) {
	var (
		faxRows, attemptRows, outboundRows [][]any

		faxIDs  []uuid.UUID
		jobs    []river.InsertManyParams
		events  []openapi.AuditEvent
		replies []openapi.ReplyEvent
	)
	for _, outbound := range outbounds {
		// Version 7 IDs keep the faxes of a batch in their order.
		fax := openapi.Fax{ID: uuid.Must(uuid.NewV7()), RemoteNumber: outbound.ToNumber, Pages: pageCount}
		attemptID := uuid.New()
		faxRows = append(faxRows, []any{
			fax.ID, change.WorkspaceID, openapi.FaxDirectionOut, outbound.ToNumber, pageCount, outbound.CreatedAt,
			openapi.FaxStatusNewlySent, openapi.FaxCategoryNewlySent, change.Version,
		})
		attemptRows = append(attemptRows, []any{attemptID, change.WorkspaceID, fax.ID, 1, outbound.IdempotencyKey, outbound.SentBy, outbound.ToNumber})
		outboundRows = append(outboundRows, []any{
			fax.ID, outbound.SentBy, outbound.SentByName, outbound.BulkBatchID, outbound.RecipientName,
			outbound.RecipientOrganisation, outbound.CoverText, outbound.AttachmentNames,
		})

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
	if err := database.InsertRows(ctx, change, "faxes",
		`id, workspace_id, direction, remote_number, pages, received_at, status, category, version`, faxRows); err != nil {
		return nil, err
	}
	if err := database.InsertRows(ctx, change, "send_attempts",
		`id, workspace_id, fax_id, attempt_number, idempotency_key, requested_by, to_number`, attemptRows); err != nil {
		return nil, err
	}
	if err := database.InsertRows(ctx, change, "outbound_faxes", `fax_id, sent_by, sent_by_name, bulk_batch_id, recipient_name,
		recipient_organisation, cover_text, attachment_names`, outboundRows); err != nil {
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
