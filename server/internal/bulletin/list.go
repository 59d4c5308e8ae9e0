package bulletin

import (
	"context"

	"github.com/google/uuid"

	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
)

const maxListLength = 100

// List returns the newest bulletins, each with whether accountID has read it.
func (s *Service) List(ctx context.Context, accountID uuid.UUID) ([]openapi.Bulletin, error) {
	return database.QueryRows[openapi.Bulletin](ctx, s.Pool, `
		SELECT id, title, body, kind, published_at,
			EXISTS (SELECT FROM bulletin_reads WHERE account_id = $1 AND bulletin_id = bulletins.id) AS is_read
		FROM bulletins ORDER BY published_at DESC, id LIMIT $2`, accountID, maxListLength)
}
