package fax

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/audit"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

const replyEventColumns = `id, fax_id, method, by_member, by_member_name, at, outbound_fax_id, bulk_batch_id, is_failed`

func newReply(actor workspace.Actor, faxID uuid.UUID, method openapi.ReplyMethod, at time.Time) openapi.ReplyEvent {
	return openapi.ReplyEvent{ID: uuid.New(), FaxID: faxID, Method: method, ByMember: actor.MemberID, ByMemberName: actor.DisplayName, At: at}
}

// getAnsweredFax returns the fax that a reply answers, which must be inbound.
func getAnsweredFax(ctx context.Context, querier database.Querier, workspaceID, faxID uuid.UUID) (openapi.Fax, error) {
	fax, err := getFax(ctx, querier, workspaceID, faxID)
	if err == nil && fax.Direction != openapi.FaxDirectionIn {
		return openapi.Fax{}, apperror.New(apperror.CodeInvalid, "You can only reply to a fax that you received.")
	}
	return fax, err
}

// refuseOvertakenReply refuses a reply to faxIDs if a teammate has answered one since seenVersion.
func refuseOvertakenReply(ctx context.Context, change workspace.Change, actor workspace.Actor, faxIDs []uuid.UUID, seenVersion *int) error {
	teammateName, err := database.QueryValue[string](ctx, change, `
		SELECT by_member_name FROM reply_events
		WHERE fax_id = ANY($1) AND version > $2 AND by_member <> $3 AND NOT is_failed LIMIT 1`,
		faxIDs, seenVersion, actor.MemberID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return nil
	case err != nil:
		return err
	case len(faxIDs) > 1:
		return apperror.New(apperror.CodeAlreadyReplied, teammateName+" has already replied to one of these faxes.")
	default:
		return apperror.New(apperror.CodeAlreadyReplied, teammateName+" has already replied to this fax.")
	}
}

// recordReplies stores replies, makes their faxes Replied and ends their authors' reply presence.
func recordReplies(ctx context.Context, change workspace.Change, idempotencyKey *uuid.UUID, replies ...openapi.ReplyEvent) error {
	var rows [][]any
	var faxIDs, memberIDs []uuid.UUID
	for _, reply := range replies {
		faxIDs, memberIDs = append(faxIDs, reply.FaxID), append(memberIDs, reply.ByMember)
		rows = append(rows, []any{
			reply.ID, reply.FaxID, reply.Method, reply.ByMember, reply.ByMemberName, reply.At, reply.OutboundFaxID,
			reply.BulkBatchID, reply.IsFailed, change.WorkspaceID, idempotencyKey, change.Version,
		})
	}
	err := database.InsertRows(ctx, change, "reply_events", replyEventColumns+`, workspace_id, idempotency_key, version`, rows)
	if database.IsForeignKeyViolation(err) {
		return errFaxNotFound
	}
	if err != nil {
		return err
	}
	if _, err := change.Exec(ctx, `DELETE FROM reply_presences WHERE (fax_id, member_id) IN (SELECT * FROM unnest($1::uuid[], $2::uuid[]))`,
		faxIDs, memberIDs); err != nil {
		return err
	}
	return applyReplies(ctx, change, replies, func(reply openapi.ReplyEvent, event *openapi.AuditEvent) {
		event.Kind, event.At, event.ActorID, event.ActorName = openapi.AuditEventKindReplied, reply.At, &reply.ByMember, reply.ByMemberName
	})
}

// withdrawReplies marks the replies that a failed outbound fax carried as failed.
func withdrawReplies(ctx context.Context, change workspace.Change, outboundFaxID uuid.UUID, reason string) error {
	replies, err := setRepliesFailed(ctx, change, outboundFaxID, true)
	if err != nil {
		return err
	}
	return applyReplies(ctx, change, replies, func(_ openapi.ReplyEvent, event *openapi.AuditEvent) {
		event.Kind, event.Detail = openapi.AuditEventKindReplyFailed, reason
	})
}

// reinstateReplies makes the replies of an outbound fax stand again, as it is on its way once more.
func reinstateReplies(ctx context.Context, change workspace.Change, outboundFaxID uuid.UUID) error {
	replies, err := setRepliesFailed(ctx, change, outboundFaxID, false)
	if err != nil {
		return err
	}
	return applyReplies(ctx, change, replies, func(reply openapi.ReplyEvent, event *openapi.AuditEvent) {
		event.Kind, event.ActorID, event.ActorName = openapi.AuditEventKindReplied, &reply.ByMember, reply.ByMemberName
	})
}

func setRepliesFailed(ctx context.Context, change workspace.Change, outboundFaxID uuid.UUID, isFailed bool) ([]openapi.ReplyEvent, error) {
	return database.QueryRows[openapi.ReplyEvent](ctx, change, `
		UPDATE reply_events SET is_failed = $2, version = $3 WHERE outbound_fax_id = $1 AND is_failed <> $2
		RETURNING `+replyEventColumns, outboundFaxID, isFailed, change.Version)
}

// applyReplies derives the status and category of each reply's fax from its newest standing reply,
// and records one audit event per reply, which describe completes. A fax without a standing reply
// returns to Awaiting reply.
func applyReplies(ctx context.Context, change workspace.Change, replies []openapi.ReplyEvent, describe func(openapi.ReplyEvent, *openapi.AuditEvent)) error {
	if len(replies) == 0 {
		return nil
	}
	faxIDs := make([]uuid.UUID, len(replies))
	for index, reply := range replies {
		faxIDs[index] = reply.FaxID
	}
	updatedFaxes, err := database.QueryRows[openapi.Fax](ctx, change, `
		UPDATE faxes SET
			status = CASE WHEN newest.method IS NULL THEN 'Viewed' ELSE 'Replied' END,
			category = CASE WHEN category_manual THEN category
				ELSE coalesce('Replied' || initcap(newest.method), 'NoAction') END,
			archived = archived AND newest.method IS NOT NULL,
			hidden = hidden AND (newest.method IS NOT NULL OR category = 'Spam'),
			version = $2, updated_at = now()
		FROM unnest($1::uuid[]) AS answered (id)
		LEFT JOIN LATERAL (
			SELECT method FROM reply_events WHERE fax_id = answered.id AND NOT is_failed ORDER BY at DESC LIMIT 1
		) AS newest ON true
		WHERE faxes.id = answered.id
		RETURNING faxes.id, remote_number, pages`, faxIDs, change.Version)
	if err != nil {
		return err
	}
	events := make([]openapi.AuditEvent, len(replies))
	for index, fax := range updatedFaxes {
		reply := replies[slices.Index(faxIDs, fax.ID)]
		events[index] = newEvent("", nil, fax)
		events[index].Method, events[index].OutboundFaxID, events[index].BulkBatchID = &reply.Method, reply.OutboundFaxID, reply.BulkBatchID
		describe(reply, &events[index])
	}
	return audit.Record(ctx, change, change.WorkspaceID, events...)
}
