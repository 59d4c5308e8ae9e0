package fax

import (
	"context"

	"github.com/google/uuid"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

var errFaxNotFound = apperror.New(apperror.CodeNotFound, "This fax is no longer available. It may have been deleted.")

// selectFaxes yields an openapi.Fax for each row of faxes. Append a FROM clause that names it faxes.
const selectFaxes = `
	SELECT faxes.id, faxes.workspace_id, faxes.provider_fax_id, faxes.direction, faxes.remote_number,
		faxes.station_id, faxes.pages, faxes.received_at, faxes.status, faxes.category, faxes.category_manual,
		faxes.archived, faxes.hidden, faxes.viewed_by, faxes.assignee_id, faxes.page_rotations, faxes.version,
		faxes.updated_at,
		(
			SELECT coalesce(json_agg(json_build_object('memberId', member_id, 'expiresAt', expires_at)), '[]')
			FROM reply_presences WHERE fax_id = faxes.id AND expires_at > now()
		) AS reply_presences,
		(
			SELECT json_build_object('id', id, 'faxId', fax_id, 'method', method, 'byMember', by_member,
				'byMemberName', by_member_name, 'at', at, 'outboundFaxId', outbound_fax_id, 'bulkBatchId', bulk_batch_id)
			FROM reply_events WHERE faxes.status = 'Replied' AND fax_id = faxes.id AND NOT is_failed
			ORDER BY at DESC LIMIT 1
		) AS last_reply,
		(
			SELECT json_build_object('toNumber', faxes.remote_number, 'coverText', cover_text,
				'attachmentNames', attachment_names, 'providerJobId', nullif(faxes.provider_fax_id, ''), 'error', error,
				'createdAt', faxes.received_at, 'recipientName', recipient_name,
				'recipientOrganisation', recipient_organisation, 'sentBy', sent_by, 'sentByName', sent_by_name,
				'replyToFaxIds', array(SELECT fax_id FROM reply_events WHERE outbound_fax_id = faxes.id),
				'bulkBatchId', bulk_batch_id, 'isUnconfirmed', last_attempt.phase = 'unconfirmed',
				'isCancelRequested', last_attempt.is_cancel_requested,
				'idempotencyKey', (SELECT idempotency_key FROM send_attempts WHERE fax_id = faxes.id AND attempt_number = 1))
			FROM outbound_faxes, LATERAL (
				SELECT phase, is_cancel_requested FROM send_attempts WHERE fax_id = faxes.id ORDER BY attempt_number DESC LIMIT 1
			) AS last_attempt
			WHERE faxes.direction = 'out' AND outbound_faxes.fax_id = faxes.id
		) AS outbound `

// Get returns a fax of the actor's workspace.
func (s *Service) Get(ctx context.Context, actor workspace.Actor, faxID uuid.UUID) (openapi.Fax, error) {
	return getFax(ctx, s.Pool, actor.WorkspaceID, faxID)
}

func getFax(ctx context.Context, querier database.Querier, workspaceID, faxID uuid.UUID) (openapi.Fax, error) {
	faxes, err := getFaxes(ctx, querier, workspaceID, []uuid.UUID{faxID})
	if err != nil {
		return openapi.Fax{}, err
	}
	return faxes[0], nil
}

// getFaxes returns the faxes in the order of faxIDs, or errFaxNotFound if the workspace lacks one.
func getFaxes(ctx context.Context, querier database.Querier, workspaceID uuid.UUID, faxIDs []uuid.UUID) ([]openapi.Fax, error) {
	faxes, err := database.QueryRows[openapi.Fax](ctx, querier, selectFaxes+`
		FROM unnest($2::uuid[]) WITH ORDINALITY AS requested (id, position)
		JOIN faxes ON faxes.id = requested.id AND faxes.workspace_id = $1
		ORDER BY requested.position`, workspaceID, faxIDs)
	if err == nil && len(faxes) != len(faxIDs) {
		return nil, errFaxNotFound
	}
	return faxes, err
}

// touchFaxes makes clients sync faxes whose related rows the change has modified.
func touchFaxes(ctx context.Context, change workspace.Change, faxIDs ...uuid.UUID) error {
	_, err := change.Exec(ctx, `UPDATE faxes SET version = $2, updated_at = now() WHERE id = ANY($1)`, faxIDs, change.Version)
	return err
}

// newEvent returns an audit event about fax. A nil actor is the server itself.
func newEvent(kind openapi.AuditEventKind, actor *workspace.Actor, fax openapi.Fax) openapi.AuditEvent {
	event := openapi.AuditEvent{Kind: kind, FaxID: &fax.ID, RemoteNumber: fax.RemoteNumber, Pages: fax.Pages}
	if actor != nil {
		event.ActorID, event.ActorName = &actor.MemberID, actor.DisplayName
	}
	return event
}
