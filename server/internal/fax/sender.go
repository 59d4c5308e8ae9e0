package fax

import (
	"cmp"
	"context"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/audit"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/phone"
	"faxroom/server/internal/workspace"
)

// ListSenders returns the senders that the team has named.
func (s *Service) ListSenders(ctx context.Context, actor workspace.Actor) ([]openapi.Sender, error) {
	return database.QueryRows[openapi.Sender](ctx, s.Pool, `
		SELECT number, name, organisation, voice_number, reply_fax_number FROM senders WHERE workspace_id = $1 ORDER BY number`,
		actor.WorkspaceID)
}

// SaveSender names the sender with number for the whole team, replacing any earlier details.
func (s *Service) SaveSender(ctx context.Context, actor workspace.Actor, number string, update openapi.SenderUpdate) (openapi.Sender, error) {
	sender, err := buildSender(actor, number, update)
	if err != nil {
		return openapi.Sender{}, err
	}
	err = s.Workspaces.ApplyMetadataChange(ctx, actor.WorkspaceID, func(change workspace.Change) error {
		upsert, err := change.Exec(ctx, `
			INSERT INTO senders (workspace_id, number, name, organisation, voice_number, reply_fax_number)
			VALUES ($1, $2, $3, $4, $5, $6)
			ON CONFLICT (workspace_id, number) DO UPDATE SET name = $3, organisation = $4, voice_number = $5, reply_fax_number = $6
			WHERE senders IS DISTINCT FROM excluded`,
			actor.WorkspaceID, sender.Number, sender.Name, sender.Organisation, sender.VoiceNumber, sender.ReplyFaxNumber)
		if err != nil {
			return err
		}
		if upsert.RowsAffected() == 0 {
			return errUnchanged
		}
		return audit.Record(ctx, change, actor.WorkspaceID,
			newWorkspaceEvent(openapi.AuditEventKindSenderNamed, actor, sender.Number, cmp.Or(sender.Name, sender.Organisation)))
	})
	return sender, ignoreUnchanged(err)
}

func buildSender(actor workspace.Actor, number string, update openapi.SenderUpdate) (sender openapi.Sender, err error) {
	sender = openapi.Sender{Name: workspace.NormalizeName(update.Name), Organisation: workspace.NormalizeName(update.Organisation)}
	if sender.Name == "" && sender.Organisation == "" {
		return sender, apperror.NewInvalid("name", "Enter a name or an organisation.")
	}
	if sender.Number, err = parseSenderNumber(actor, number); err != nil {
		return sender, err
	}
	if sender.VoiceNumber, err = parseOptionalNumber(actor, "voiceNumber", update.VoiceNumber); err != nil {
		return sender, err
	}
	sender.ReplyFaxNumber, err = parseOptionalNumber(actor, "replyFaxNumber", update.ReplyFaxNumber)
	return sender, err
}

// DeleteSender removes the team's name for the sender with number, which is in E.164.
func (s *Service) DeleteSender(ctx context.Context, actor workspace.Actor, number string) error {
	return s.Workspaces.ApplyMetadataChange(ctx, actor.WorkspaceID, func(change workspace.Change) error {
		names, err := database.QueryColumn[string](ctx, change, `
			DELETE FROM senders WHERE workspace_id = $1 AND number = $2 RETURNING coalesce(nullif(name, ''), organisation)`,
			actor.WorkspaceID, number)
		if err != nil {
			return err
		}
		if len(names) == 0 {
			return apperror.New(apperror.CodeNotFound, "This sender's name has already been removed.")
		}
		return audit.Record(ctx, change, actor.WorkspaceID, newWorkspaceEvent(openapi.AuditEventKindSenderRemoved, actor, number, names[0]))
	})
}

// parseSenderNumber parses the request field "number", and refuses the placeholder of a withheld number.
func parseSenderNumber(actor workspace.Actor, input string) (string, error) {
	number, err := actor.ParseNumber("number", input)
	if err == nil && phone.ParseCallerID(number, phone.GetRegion(number)) == "" {
		return "", apperror.NewInvalid("number", "This stands for a withheld number, which many senders share.")
	}
	return number, err
}

func parseOptionalNumber(actor workspace.Actor, field string, input *string) (*string, error) {
	if input == nil {
		return nil, nil
	}
	number, err := actor.ParseNumber(field, *input)
	return &number, err
}
