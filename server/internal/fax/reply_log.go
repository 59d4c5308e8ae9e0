package fax

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// LogReply records a reply that was made by phone or text. A repeat of idempotencyKey returns the first.
func (s *Service) LogReply(ctx context.Context, actor workspace.Actor, faxID, idempotencyKey uuid.UUID, input openapi.ReplyLog) (openapi.ReplyEvent, error) {
	if input.Method == openapi.ReplyMethodFax {
		return openapi.ReplyEvent{}, apperror.NewInvalid("method", "A reply by fax is recorded when you send it.")
	}
	var reply openapi.ReplyEvent
	err := s.Workspaces.ApplyChange(ctx, actor.WorkspaceID, func(change workspace.Change) error {
		answered, err := getAnsweredFax(ctx, change, actor.WorkspaceID, faxID)
		if err != nil {
			return err
		}
		reply, err = database.QueryRow[openapi.ReplyEvent](ctx, change,
			`SELECT `+replyEventColumns+` FROM reply_events WHERE workspace_id = $1 AND idempotency_key = $2`,
			actor.WorkspaceID, idempotencyKey)
		if !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		// A device's clock is trusted only between the fax's arrival and now.
		at := time.Now()
		if input.At != nil && input.At.Before(at) && input.At.After(answered.ReceivedAt) {
			at = *input.At
		}
		reply = newReply(actor, faxID, input.Method, at.UTC().Truncate(time.Microsecond))
		return recordReplies(ctx, change, &idempotencyKey, reply)
	})
	return reply, err
}

// ListReplies returns every reply to a fax, failed ones included, newest first.
func (s *Service) ListReplies(ctx context.Context, actor workspace.Actor, faxID uuid.UUID) ([]openapi.ReplyEvent, error) {
	if _, err := s.Get(ctx, actor, faxID); err != nil {
		return nil, err
	}
	return database.QueryRows[openapi.ReplyEvent](ctx, s.Pool,
		`SELECT `+replyEventColumns+` FROM reply_events WHERE fax_id = $1 ORDER BY at DESC`, faxID)
}
