package main

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"faxroom/server/dev/environment"
	"faxroom/server/dev/sample"
	"faxroom/server/dev/simulator"
	"faxroom/server/internal/database"
	"faxroom/server/internal/fax"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

const sampleReplyText = "Hello {sender},\nThank you for your fax of {date}. It is with our scheduling team."

// sampleHistory gives the sample workspace two weeks of work, through the real features.
type sampleHistory struct {
	*environment.Environment
	logins []environment.Login
}

func (h sampleHistory) load(ctx context.Context) error {
	faxes, err := sample.GenerateFaxes(time.Now())
	if err != nil {
		return err
	}
	// Faxes from before Setup would arrive archived.
	if _, err := h.App.Pool.Exec(ctx, `
		WITH workspace AS (UPDATE workspaces SET created_at = now() - interval '21 days' WHERE id = $1)
		UPDATE provider_polls SET connected_at = now() - interval '21 days' WHERE workspace_id = $1`, h.logins[0].WorkspaceID); err != nil {
		return err
	}
	slices.Reverse(faxes)
	providerFaxIDs := make([]string, len(faxes))
	for index, received := range faxes {
		if providerFaxIDs[index], err = h.Provider.ReceiveFax(sampleAccount.UserID, simulator.InboundFax{
			Document: received.PDF, CallerID: received.Sender.CallerID, StationID: received.Sender.StationID,
			CompletedAt: received.ReceivedAt, PageCount: received.PageCount,
		}); err != nil {
			return err
		}
	}
	if err := h.waitUntil(ctx, `SELECT count(*) = $1 FROM faxes WHERE provider_fax_id = ANY($2)`, len(faxes), providerFaxIDs); err != nil {
		return err
	}
	for index, received := range faxes {
		faxID, err := database.QueryValue[uuid.UUID](ctx, h.App.Pool, `SELECT id FROM faxes WHERE provider_fax_id = $1`, providerFaxIDs[index])
		if err != nil {
			return err
		}
		if err := h.applyState(ctx, h.logins[index%len(h.logins)].Actor, faxID, received); err != nil {
			return err
		}
	}
	if err := h.waitUntil(ctx, `SELECT NOT EXISTS (SELECT FROM send_attempts WHERE workspace_id = $1 AND phase <> 'finished')`,
		h.logins[0].WorkspaceID); err != nil {
		return err
	}
	return h.backdateWork(ctx)
}

func (h sampleHistory) applyState(ctx context.Context, actor workspace.Actor, faxID uuid.UUID, received sample.Fax) error {
	if received.State == sample.StateNew {
		return nil
	}
	faxes := h.App.Faxes
	viewed, err := faxes.Update(ctx, actor, faxID, openapi.FaxUpdate{Status: new(openapi.FaxStatusViewed)})
	if err != nil {
		return err
	}
	switch received.State {
	case sample.StateArchived:
		_, err = faxes.Update(ctx, actor, faxID, openapi.FaxUpdate{Archived: new(true)})
	case sample.StateSpam:
		if _, err = faxes.Update(ctx, actor, faxID, openapi.FaxUpdate{Category: new(openapi.FaxCategorySpam)}); err == nil && viewed.RemoteNumber != "" {
			_, err = faxes.AddSpamNumber(ctx, actor, openapi.SpamNumberCreation{Number: viewed.RemoteNumber})
		}
	case sample.StateRepliedByPhone:
		_, err = faxes.LogReply(ctx, actor, faxID, uuid.New(), openapi.ReplyLog{Method: openapi.ReplyMethodPhone})
	case sample.StateRepliedByText:
		_, err = faxes.LogReply(ctx, actor, faxID, uuid.New(), openapi.ReplyLog{Method: openapi.ReplyMethodText})
	case sample.StateRepliedByFax:
		_, err = faxes.Send(ctx, actor, uuid.New(), fax.OutboundForm{OutboundFaxForm: openapi.OutboundFaxForm{
			ToNumber: viewed.RemoteNumber, CoverText: new(sampleReplyText), ReplyToFaxID: &faxID,
			RecipientName: &received.Sender.Name, RecipientOrganisation: &received.Sender.Organisation,
		}})
	}
	return err
}

// backdateWork moves what the team just did to a few minutes after each fax arrived.
func (h sampleHistory) backdateWork(ctx context.Context) error {
	_, err := h.App.Pool.Exec(ctx, `
		CREATE TEMPORARY TABLE answered ON COMMIT DROP AS
			SELECT faxes.id, outbound_fax_id, received_at, least(interval '4 minutes', (now() - received_at) / 4) AS step
			FROM faxes LEFT JOIN reply_events ON fax_id = faxes.id
			WHERE direction = 'in' AND faxes.workspace_id = '`+h.logins[0].WorkspaceID.String()+`';
		UPDATE reply_events SET at = received_at + 2 * step FROM answered WHERE fax_id = answered.id;
		UPDATE faxes SET received_at = answered.received_at + 2 * step FROM answered WHERE faxes.id = outbound_fax_id;
		UPDATE outbound_faxes SET completed_at = received_at + 3 * step FROM answered WHERE fax_id = outbound_fax_id;
		ALTER TABLE audit_events DISABLE TRIGGER append_only;
		UPDATE audit_events SET at = received_at + step * CASE kind WHEN 'viewed' THEN 1 WHEN 'send_completed' THEN 3 ELSE 2 END
			FROM answered WHERE fax_id IN (answered.id, answered.outbound_fax_id) AND kind <> 'received';
		UPDATE audit_events AS added SET at = (
			SELECT min(at) FROM audit_events WHERE kind = 'marked_spam' AND remote_number = added.remote_number
		) WHERE kind = 'spam_number_added' AND workspace_id = '`+h.logins[0].WorkspaceID.String()+`';
		ALTER TABLE audit_events ENABLE TRIGGER append_only`)
	return err
}

// waitUntil repeats conditionSQL until it is true, for at most two minutes.
func (h sampleHistory) waitUntil(ctx context.Context, conditionSQL string, arguments ...any) error {
	ctx, cancel := context.WithTimeout(ctx, 2*time.Minute)
	defer cancel()
	for {
		if isTrue, err := database.QueryValue[bool](ctx, h.App.Pool, conditionSQL, arguments...); err != nil || isTrue {
			return err
		}
		time.Sleep(100 * time.Millisecond)
	}
}
