package fax

import (
	"cmp"
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// CreateBulkReply queues one cover sheet for each unique sender of input.FaxIDs, or nothing if any
// is refused. A repeat of idempotencyKey returns the first batch.
func (s *Service) CreateBulkReply(ctx context.Context, actor workspace.Actor, idempotencyKey uuid.UUID, input openapi.BulkReplyCreation) (openapi.BulkBatch, error) {
	cover, err := s.getCoverContext(ctx, actor.WorkspaceID)
	if err != nil {
		return openapi.BulkBatch{}, err
	}
	var batch openapi.BulkBatch
	err = s.Workspaces.ApplyChange(ctx, actor.WorkspaceID, func(change workspace.Change) error {
		batchID, err := database.QueryValue[uuid.UUID](ctx, change,
			`SELECT id FROM bulk_batches WHERE workspace_id = $1 AND idempotency_key = $2`, actor.WorkspaceID, idempotencyKey)
		if errors.Is(err, pgx.ErrNoRows) {
			batchID, err = s.queueBulkReply(ctx, change, actor, cover, idempotencyKey, input)
		}
		if err != nil {
			return err
		}
		// After the commit, this read would compete with the jobs that render the cover sheets.
		batch, err = getBulkReply(ctx, change, actor.WorkspaceID, batchID)
		return err
	})
	return batch, err
}

func (s *Service) queueBulkReply(
	ctx context.Context, change workspace.Change, actor workspace.Actor, cover coverContext, idempotencyKey uuid.UUID, input openapi.BulkReplyCreation,
) (uuid.UUID, error) {
	batchID := uuid.New()
	faxes, err := getFaxes(ctx, change, actor.WorkspaceID, input.FaxIDs)
	if err != nil {
		return uuid.Nil, err
	}
	outbounds, err := planBulkReply(actor, cover, batchID, faxes, input)
	if err != nil {
		return uuid.Nil, err
	}
	if err := refuseOvertakenReply(ctx, change, actor, input.FaxIDs, input.SeenVersion); err != nil {
		return uuid.Nil, err
	}
	if _, err := change.Exec(ctx, `
		INSERT INTO bulk_batches (id, workspace_id, idempotency_key, created_by, cover_text, fax_ids)
		VALUES ($1, $2, $3, $4, $5, $6)`,
		batchID, actor.WorkspaceID, idempotencyKey, actor.MemberID, input.CoverText, input.FaxIDs); err != nil {
		return uuid.Nil, err
	}
	_, err = s.queueOutboundFaxes(ctx, change, actor, 1, outbounds...)
	return batchID, err
}

// planBulkReply returns one outbound fax for each sender, filled with only that sender's values.
func planBulkReply(actor workspace.Actor, cover coverContext, batchID uuid.UUID, faxes []openapi.Fax, input openapi.BulkReplyCreation) ([]openapi.OutboundFax, error) {
	var outbounds []openapi.OutboundFax
	for _, senderFaxes := range groupBySender(faxes) {
		var answeredFaxIDs []uuid.UUID
		for _, fax := range senderFaxes {
			if fax.Direction != openapi.FaxDirectionIn || fax.Category == openapi.FaxCategorySpam {
				return nil, apperror.NewInvalid("faxIds", "A bulk reply can only answer received faxes that aren't spam.")
			}
			answeredFaxIDs = append(answeredFaxIDs, fax.ID)
		}
		recipient, err := mergeRecipients(actor, input.Recipients, answeredFaxIDs)
		if err != nil {
			return nil, err
		}
		toNumber := cmp.Or(trimOptional(recipient.ToNumber), senderFaxes[0].RemoteNumber)
		if toNumber == "" {
			return nil, apperror.NewInvalid("recipients", "One fax came from an unknown number. Enter a number to reply to.")
		}
		newest := slices.MaxFunc(senderFaxes, func(a, b openapi.Fax) int { return a.ReceivedAt.Compare(b.ReceivedAt) })
		outbound := newOutboundFax(actor, toNumber, recipient.Name, recipient.Organisation)
		outbound.ReplyToFaxIDs, outbound.BulkBatchID = answeredFaxIDs, &batchID
		outbound.CoverText = new(cover.fillPlaceholders(input.CoverText, outbound, newest.ReceivedAt))
		if err := cover.buildCoverSheet(outbound).Validate(); err != nil {
			return nil, err
		}
		outbounds = append(outbounds, outbound)
	}
	return outbounds, nil
}

// mergeRecipients combines the entries for one sender's faxes, with ToNumber in E.164.
func mergeRecipients(actor workspace.Actor, recipients []openapi.BulkRecipient, faxIDs []uuid.UUID) (merged openapi.BulkRecipient, err error) {
	for _, recipient := range recipients {
		if !slices.Contains(faxIDs, recipient.FaxID) {
			continue
		}
		toNumber, err := parseOptionalNumber(actor, "recipients", recipient.ToNumber)
		if err != nil {
			return merged, err
		}
		if toNumber != nil && merged.ToNumber != nil && *toNumber != *merged.ToNumber {
			return merged, apperror.NewInvalid("recipients", "Faxes from one sender get one reply, so they need the same reply number.")
		}
		merged.ToNumber = cmp.Or(merged.ToNumber, toNumber)
		merged.Name, merged.Organisation = cmp.Or(merged.Name, recipient.Name), cmp.Or(merged.Organisation, recipient.Organisation)
	}
	return merged, nil
}

// groupBySender keeps the order of faxes. Each fax from an unknown sender is its own group.
func groupBySender(faxes []openapi.Fax) [][]openapi.Fax {
	var groups [][]openapi.Fax
	for _, fax := range faxes {
		index := slices.IndexFunc(groups, func(group []openapi.Fax) bool { return group[0].RemoteNumber == fax.RemoteNumber })
		if index < 0 || fax.RemoteNumber == "" {
			groups = append(groups, []openapi.Fax{fax})
		} else {
			groups[index] = append(groups[index], fax)
		}
	}
	return groups
}

// GetBulkReply returns a batch, whose state is derived from its outbound faxes.
func (s *Service) GetBulkReply(ctx context.Context, actor workspace.Actor, batchID uuid.UUID) (openapi.BulkBatch, error) {
	return getBulkReply(ctx, s.Pool, actor.WorkspaceID, batchID)
}

func getBulkReply(ctx context.Context, querier database.Querier, workspaceID, batchID uuid.UUID) (openapi.BulkBatch, error) {
	batch, err := database.QueryRow[openapi.BulkBatch](ctx, querier,
		`SELECT id, created_by, cover_text, fax_ids, created_at FROM bulk_batches WHERE id = $1 AND workspace_id = $2`,
		batchID, workspaceID)
	if errors.Is(err, pgx.ErrNoRows) {
		return openapi.BulkBatch{}, apperror.New(apperror.CodeNotFound, "This bulk reply is no longer available.")
	}
	if err != nil {
		return openapi.BulkBatch{}, err
	}
	batch.OutboundFaxes, err = database.QueryRows[openapi.Fax](ctx, querier, selectFaxes+`
		FROM faxes WHERE faxes.id IN (SELECT fax_id FROM outbound_faxes WHERE bulk_batch_id = $1) ORDER BY faxes.id`, batchID)
	batch.State = deriveBatchState(batch.OutboundFaxes)
	return batch, err
}

func deriveBatchState(faxes []openapi.Fax) openapi.BulkBatchState {
	counts := map[openapi.FaxStatus]int{}
	for _, fax := range faxes {
		counts[fax.Status]++
	}
	switch {
	case counts[openapi.FaxStatusCompleted] == len(faxes):
		return openapi.BulkBatchStateDone
	case counts[openapi.FaxStatusNewlySent] == len(faxes):
		return openapi.BulkBatchStateQueued
	case counts[openapi.FaxStatusNewlySent]+counts[openapi.FaxStatusTransmitting] > 0:
		return openapi.BulkBatchStateSending
	default:
		return openapi.BulkBatchStatePartial
	}
}
