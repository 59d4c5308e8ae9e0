package fax

import (
	"context"

	"github.com/google/uuid"

	"faxroom/server/internal/audit"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// Send queues a fax. A repeat of idempotencyKey, even a concurrent one, returns the first fax.
func (s *Service) Send(ctx context.Context, actor workspace.Actor, idempotencyKey uuid.UUID, form OutboundForm) (openapi.Fax, error) {
	faxID, err := findRequestedFaxID(ctx, s.Pool, actor.WorkspaceID, idempotencyKey)
	if err != nil {
		return openapi.Fax{}, err
	}
	if faxID != nil {
		return s.Get(ctx, actor, *faxID)
	}
	outbound, composed, err := s.composeForm(ctx, actor, form)
	if err != nil {
		return openapi.Fax{}, err
	}
	outbound.IdempotencyKey = &idempotencyKey

	err = s.Workspaces.ApplyChange(ctx, actor.WorkspaceID, func(change workspace.Change) error {
		if faxID, err = findRequestedFaxID(ctx, change, actor.WorkspaceID, idempotencyKey); err != nil || faxID != nil {
			return err
		}
		if err := refuseOvertakenReply(ctx, change, actor, outbound.ReplyToFaxIDs, form.SeenVersion); err != nil {
			return err
		}
		faxIDs, err := s.queueOutboundFaxes(ctx, change, actor, composed.PageCount, outbound)
		if err != nil {
			return err
		}
		faxID = &faxIDs[0]
		if err := s.storeComposed(ctx, change, *faxID, composed); err != nil {
			return err
		}
		isForward := form.SourceFaxID != nil && (form.ReplyToFaxID == nil || *form.ReplyToFaxID != *form.SourceFaxID)
		if !isForward {
			return nil
		}
		return recordForward(ctx, change, actor, *form.SourceFaxID, *faxID, outbound.ToNumber)
	})
	if err != nil {
		return openapi.Fax{}, err
	}
	return s.Get(ctx, actor, *faxID)
}

// findRequestedFaxID returns the fax that an earlier send or retry with idempotencyKey queued, or nil.
func findRequestedFaxID(ctx context.Context, querier database.Querier, workspaceID, idempotencyKey uuid.UUID) (*uuid.UUID, error) {
	return database.QueryValue[*uuid.UUID](ctx, querier,
		`SELECT (SELECT fax_id FROM send_attempts WHERE workspace_id = $1 AND idempotency_key = $2)`, workspaceID, idempotencyKey)
}

func recordForward(ctx context.Context, change workspace.Change, actor workspace.Actor, sourceFaxID, outboundFaxID uuid.UUID, toNumber string) error {
	source, err := getFax(ctx, change, change.WorkspaceID, sourceFaxID)
	if err != nil {
		return err
	}
	if err := touchFaxes(ctx, change, source.ID); err != nil {
		return err
	}
	event := newEvent(openapi.AuditEventKindForwarded, &actor, source)
	event.Detail, event.OutboundFaxID = toNumber, &outboundFaxID
	return audit.Record(ctx, change, change.WorkspaceID, event)
}
