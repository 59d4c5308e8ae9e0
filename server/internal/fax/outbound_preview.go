package fax

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/job"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// CreatePreview renders the pages that Send would transmit, replacing the actor's earlier preview.
func (s *Service) CreatePreview(ctx context.Context, actor workspace.Actor, form OutboundForm) (openapi.OutboundPreview, error) {
	_, composed, err := s.composeForm(ctx, actor, form)
	if err != nil {
		return openapi.OutboundPreview{}, err
	}
	previewID, err := database.QueryValue[uuid.UUID](ctx, s.Pool, `
		INSERT INTO outbound_previews (member_id, content_cipher) VALUES ($1, $2)
		ON CONFLICT (member_id) DO UPDATE
		SET id = excluded.id, content_cipher = excluded.content_cipher, created_at = excluded.created_at
		RETURNING id`, actor.MemberID, s.Keyring.Encrypt(composed.TIFF))
	return openapi.OutboundPreview{ID: previewID, Pages: composed.PageCount}, err
}

// RenderPreviewPage returns a page of the actor's preview as a PNG.
func (s *Service) RenderPreviewPage(ctx context.Context, actor workspace.Actor, previewID uuid.UUID, pageNumber int) ([]byte, error) {
	byteCount, err := database.QueryValue[int64](ctx, s.Pool,
		`SELECT coalesce(max(octet_length(content_cipher)), 0) FROM outbound_previews WHERE member_id = $1`, actor.MemberID)
	if err != nil {
		return nil, err
	}
	release, err := s.Documents.ReserveFileMemory(ctx, byteCount)
	if err != nil {
		return nil, err
	}
	defer release()
	contentCipher, err := database.QueryValue[[]byte](ctx, s.Pool,
		`SELECT content_cipher FROM outbound_previews WHERE id = $1 AND member_id = $2`, previewID, actor.MemberID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, apperror.New(apperror.CodeNotFound, "This preview has expired. Open it again.")
	}
	if err != nil {
		return nil, err
	}
	content, err := s.Keyring.Decrypt(contentCipher)
	if err != nil {
		return nil, err
	}
	page, err := s.Documents.RenderPage(ctx, content, pageNumber)
	return page.PNG, err
}

func (s *Service) deleteExpiredPreviews(ctx context.Context, _ *river.Job[job.DeleteExpiredPreviews]) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM outbound_previews WHERE created_at < now() - interval '1 hour'`)
	return err
}
