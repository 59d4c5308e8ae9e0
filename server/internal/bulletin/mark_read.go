package bulletin

import (
	"context"

	"github.com/google/uuid"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
)

// MarkRead records that accountID has read a bulletin. A repeat changes nothing.
func (s *Service) MarkRead(ctx context.Context, accountID, bulletinID uuid.UUID) error {
	exists, err := database.QueryValue[bool](ctx, s.Pool, `
		WITH inserted AS (
			INSERT INTO bulletin_reads (account_id, bulletin_id) SELECT $1, id FROM bulletins WHERE id = $2
			ON CONFLICT DO NOTHING
		)
		SELECT EXISTS (SELECT FROM bulletins WHERE id = $2)`, accountID, bulletinID)
	if err == nil && !exists {
		return apperror.New(apperror.CodeNotFound, "This bulletin is no longer available.")
	}
	return err
}
