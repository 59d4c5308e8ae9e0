package fax

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"faxroom/server/internal/document"
	"faxroom/server/internal/workspace"
)

type pageRenderer func(ctx context.Context, content []byte, pageNumber int) (document.Page, error)

// GetPage returns an unrotated page of a fax, numbered from 1.
func (s *Service) GetPage(ctx context.Context, actor workspace.Actor, faxID uuid.UUID, pageNumber int) (document.Page, error) {
	return s.getPageImage(ctx, actor, faxID, pageNumber, "page", s.Documents.RenderPage)
}

// GetThumbnail returns a small image of a fax's first page.
func (s *Service) GetThumbnail(ctx context.Context, actor workspace.Actor, faxID uuid.UUID) (document.Page, error) {
	return s.getPageImage(ctx, actor, faxID, 1, "thumbnail", s.Documents.RenderThumbnail)
}

func (s *Service) getPageImage(
	ctx context.Context, actor workspace.Actor, faxID uuid.UUID, pageNumber int, sizeName string, render pageRenderer,
) (document.Page, error) {
	fax, err := s.Get(ctx, actor, faxID)
	if err != nil {
		return document.Page{}, err
	}
	// A retry to another number renders a new cover sheet, so the number is part of the variant.
	variant := fmt.Sprintf("%s %d %s", sizeName, pageNumber, fax.RemoteNumber)
	return s.PageCache.GetOrRender(ctx, faxID, variant, func(ctx context.Context) (document.Page, error) {
		return s.renderDocumentPage(ctx, fax, pageNumber, render)
	})
}
