package fax

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/document"
	"faxroom/server/internal/openapi"
)

var errDocumentUnavailable = apperror.New(apperror.CodeUnreadableDocument, "Your fax provider no longer has the pages of this fax.")

// storeDocument encrypts content and stores it as the fax's document in format, replacing any other.
func (s *Service) storeDocument(ctx context.Context, querier database.Querier, faxID uuid.UUID, format document.Format, content []byte) error {
	_, err := querier.Exec(ctx, `
		INSERT INTO fax_documents (fax_id, format, content_cipher) VALUES ($1, $2, $3)
		ON CONFLICT (fax_id, format) DO UPDATE SET content_cipher = excluded.content_cipher`,
		faxID, format, s.Keyring.Encrypt(content))
	return err
}

// loadDocument returns the bytes that the pages of fax render from. It may call the provider or
// render a cover sheet, so it must not run in a Change.
func (s *Service) loadDocument(ctx context.Context, fax openapi.Fax) ([]byte, error) {
	return s.loadDocumentPreferring(ctx, fax, document.FormatTIFF)
}

// loadDocumentPreferring returns the document in format, unless the other one has more readable pages.
func (s *Service) loadDocumentPreferring(ctx context.Context, fax openapi.Fax, format document.Format) ([]byte, error) {
	if err := s.ensureDocument(ctx, fax, format); err != nil {
		return nil, err
	}
	return s.readDocument(ctx, fax.ID, format)
}

// renderDocumentPage is loadDocument and render, within the memory that page requests share.
func (s *Service) renderDocumentPage(ctx context.Context, fax openapi.Fax, pageNumber int, render pageRenderer) (document.Page, error) {
	if err := s.ensureDocument(ctx, fax, document.FormatTIFF); err != nil {
		return document.Page{}, err
	}
	byteCount, err := s.getDocumentByteCount(ctx, fax.ID)
	if err != nil {
		return document.Page{}, err
	}
	release, err := s.Documents.ReserveFileMemory(ctx, byteCount)
	if err != nil {
		return document.Page{}, err
	}
	defer release()
	content, err := s.readDocument(ctx, fax.ID, document.FormatTIFF)
	if err != nil {
		return document.Page{}, err
	}
	return render(ctx, content, pageNumber)
}

// getDocumentByteCount returns the size of the fax's largest stored document, or 0 if it has none.
func (s *Service) getDocumentByteCount(ctx context.Context, faxID uuid.UUID) (int64, error) {
	return database.QueryValue[int64](ctx, s.Pool,
		`SELECT coalesce(max(octet_length(content_cipher)), 0) FROM fax_documents WHERE fax_id = $1`, faxID)
}

func (s *Service) readDocument(ctx context.Context, faxID uuid.UUID, format document.Format) ([]byte, error) {
	contentCipher, err := database.QueryValue[[]byte](ctx, s.Pool, `
		SELECT content_cipher FROM fax_documents WHERE fax_id = $1 ORDER BY page_count DESC, format = $2 DESC LIMIT 1`,
		faxID, format)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, errFaxNotFound
	}
	if err != nil {
		return nil, err
	}
	return s.Keyring.Decrypt(contentCipher)
}

func (s *Service) ensureDocument(ctx context.Context, fax openapi.Fax, format document.Format) error {
	if fax.Direction == openapi.FaxDirectionOut {
		return s.ensureOutboundDocument(ctx, fax)
	}
	return s.ensureInboundDocument(ctx, fax, format)
}

// isContentError reports whether a document itself caused err, so that a retry would fail too.
func isContentError(err error) bool {
	return apperror.HasCode(err, apperror.CodeUnreadableDocument) || apperror.HasCode(err, apperror.CodeTooLarge)
}
