package support

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/database"
	"faxroom/server/internal/job"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/ratelimit"
)

const (
	maxListLength  = 50
	selectMessages = `SELECT id, account_id, topic, region, body, sent_at, delivered, is_failed FROM support_messages `
)

var messageLimit = ratelimit.Limit{
	Name: "support_account", MaxCount: 20, Window: time.Hour,
	Message: "You've sent several messages already. You can send another in an hour.",
}

// ListMessages returns an account's newest messages.
func (s *Service) ListMessages(ctx context.Context, accountID uuid.UUID) ([]openapi.SupportMessage, error) {
	return database.QueryRows[openapi.SupportMessage](ctx, s.Pool, selectMessages+`
		WHERE account_id = $1 ORDER BY sent_at DESC LIMIT $2`, accountID, maxListLength)
}

// SendMessage stores a message and queues its e-mail. A repeated idempotencyKey returns the first message.
func (s *Service) SendMessage(ctx context.Context, accountID, idempotencyKey uuid.UUID, input openapi.SupportMessageCreation) (openapi.SupportMessage, error) {
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		messageID, err := database.QueryValue[uuid.UUID](ctx, tx, `
			INSERT INTO support_messages (account_id, idempotency_key, topic, region, body) VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT DO NOTHING RETURNING id`,
			accountID, idempotencyKey, input.Topic, input.Region, strings.TrimSpace(input.Body))
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := messageLimit.Consume(ctx, tx, accountID.String()); err != nil {
			return err
		}
		_, err = s.Jobs.InsertTx(ctx, tx, job.ForwardSupportMessage{MessageID: messageID}, nil)
		return err
	})
	if err != nil {
		return openapi.SupportMessage{}, err
	}
	return database.QueryRow[openapi.SupportMessage](ctx, s.Pool, selectMessages+`
		WHERE account_id = $1 AND idempotency_key = $2`, accountID, idempotencyKey)
}
