package bulletin

import (
	"context"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
)

const (
	maxTitleLength = 120
	maxBodyLength  = 10_000
)

// Publish shows a bulletin to every account and returns its ID. Its errors are for the operator.
func (s *Service) Publish(ctx context.Context, kind openapi.BulletinKind, title, body string) (uuid.UUID, error) {
	title, body = strings.TrimSpace(title), strings.TrimSpace(strings.ReplaceAll(body, "\r\n", "\n"))
	if !kind.Valid() {
		return uuid.Nil, fmt.Errorf("kind is %q, expected update, promo, support or guide", kind)
	}
	if length := utf8.RuneCountInString(title); length == 0 || length > maxTitleLength {
		return uuid.Nil, fmt.Errorf("title has %d characters, expected 1 to %d", length, maxTitleLength)
	}
	if length := utf8.RuneCountInString(body); length == 0 || length > maxBodyLength {
		return uuid.Nil, fmt.Errorf("body has %d characters, expected 1 to %d", length, maxBodyLength)
	}
	return database.QueryValue[uuid.UUID](ctx, s.Pool, `
		INSERT INTO bulletins (kind, title, body) VALUES ($1, $2, $3) RETURNING id`, kind, title, body)
}
