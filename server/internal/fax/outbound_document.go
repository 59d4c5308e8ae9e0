package fax

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"faxroom/server/internal/database"
	"faxroom/server/internal/document"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/phone"
	"faxroom/server/internal/workspace"
)

// ensureOutboundDocument renders and stores the cover sheet of a bulk reply's fax unless it has a
// document. Those covers are rendered on first use, so that accepting a batch is quick.
func (s *Service) ensureOutboundDocument(ctx context.Context, fax openapi.Fax) error {
	const selectIsStored = `SELECT EXISTS (SELECT FROM fax_documents WHERE fax_id = $1)`
	if isStored, err := database.QueryValue[bool](ctx, s.Pool, selectIsStored, fax.ID); err != nil || isStored {
		return err
	}
	cover, err := s.getCoverContext(ctx, fax.WorkspaceID)
	if err != nil {
		return err
	}
	composed, err := s.Documents.Compose(ctx, document.Composition{CoverSheet: cover.buildCoverSheet(*fax.Outbound)})
	if err != nil {
		return err
	}
	return s.Workspaces.ApplyChange(ctx, fax.WorkspaceID, func(change workspace.Change) error {
		if isStored, err := database.QueryValue[bool](ctx, change, selectIsStored, fax.ID); err != nil || isStored {
			return err
		}
		return s.storeComposed(ctx, change, fax.ID, composed)
	})
}

// storeComposed makes composed the document of an outbound fax, and makes the fax searchable.
func (s *Service) storeComposed(ctx context.Context, change workspace.Change, faxID uuid.UUID, composed document.Composed) error {
	if _, err := change.Exec(ctx, `UPDATE faxes SET pages = $2, version = $3, updated_at = now() WHERE id = $1`,
		faxID, composed.PageCount, change.Version); err != nil {
		return err
	}
	if err := s.storeDocument(ctx, change, faxID, document.FormatPDF, composed.PDF); err != nil {
		return err
	}
	if err := s.storeDocument(ctx, change, faxID, document.FormatTIFF, composed.TIFF); err != nil {
		return err
	}
	return s.indexOutboundFax(ctx, change, faxID)
}

// readdressCover returns the cover text and the pages of fax with toNumber in place of its number.
func (s *Service) readdressCover(ctx context.Context, fax openapi.Fax, toNumber string) (string, document.Composed, error) {
	cover, err := s.getCoverContext(ctx, fax.WorkspaceID)
	if err != nil {
		return "", document.Composed{}, err
	}
	previousCover, err := s.Documents.Compose(ctx, document.Composition{CoverSheet: cover.buildCoverSheet(*fax.Outbound)})
	if err != nil {
		return "", document.Composed{}, err
	}
	previousDocument, err := s.loadDocument(ctx, fax)
	if err != nil {
		return "", document.Composed{}, err
	}
	outbound := *fax.Outbound
	outbound.CoverText = new(strings.ReplaceAll(*outbound.CoverText, phone.Format(outbound.ToNumber), phone.Format(toNumber)))
	outbound.ToNumber = toNumber
	composition := document.Composition{CoverSheet: cover.buildCoverSheet(outbound), SourceFax: previousDocument}
	for pageNumber := previousCover.PageCount + 1; pageNumber <= fax.Pages; pageNumber++ {
		composition.SourcePages = append(composition.SourcePages, document.SourcePage{PageNumber: pageNumber})
	}
	composed, err := s.Documents.Compose(ctx, composition)
	return *outbound.CoverText, composed, err
}
