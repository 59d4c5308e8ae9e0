package fax

import (
	"context"

	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// ListRecentRecipients returns up to 20 of the numbers in the newest sends that did not fail.
func (s *Service) ListRecentRecipients(ctx context.Context, actor workspace.Actor) ([]openapi.Recipient, error) {
	return database.QueryRows[openapi.Recipient](ctx, s.Pool, `
		SELECT number, name, organisation, true AS is_known FROM (
			SELECT DISTINCT ON (remote_number) remote_number AS number, recipient_name AS name,
				recipient_organisation AS organisation, received_at
			FROM (
				SELECT id, remote_number, status, received_at FROM faxes
				WHERE workspace_id = $1 AND direction = 'out' ORDER BY received_at DESC, id DESC LIMIT 200
			) AS newest
			JOIN outbound_faxes ON fax_id = newest.id
			WHERE status <> 'Failed'
			ORDER BY remote_number, received_at DESC
		) AS recipients
		ORDER BY received_at DESC LIMIT 20`, actor.WorkspaceID)
}

// GetRecipient tells whether the team has used a number, with the name on its newest send.
// A failed send does not count, because the number may have been mistyped.
func (s *Service) GetRecipient(ctx context.Context, actor workspace.Actor, typedNumber string) (openapi.Recipient, error) {
	number, err := actor.ParseNumber("number", typedNumber)
	if err != nil {
		return openapi.Recipient{}, err
	}
	return database.QueryRow[openapi.Recipient](ctx, s.Pool, `
		WITH newest AS (
			SELECT id, received_at FROM faxes WHERE workspace_id = $1 AND remote_number = $2 AND status <> 'Failed'
			ORDER BY received_at DESC LIMIT 50
		), named AS (
			SELECT recipient_name, recipient_organisation FROM newest JOIN outbound_faxes ON fax_id = newest.id
			ORDER BY received_at DESC LIMIT 1
		)
		SELECT $2 AS number,
			coalesce((SELECT recipient_name FROM named), '') AS name,
			coalesce((SELECT recipient_organisation FROM named), '') AS organisation,
			EXISTS (SELECT FROM newest) OR EXISTS (
				SELECT FROM senders WHERE workspace_id = $1 AND $2 IN (number, reply_fax_number)
			) AS is_known`, actor.WorkspaceID, number)
}
