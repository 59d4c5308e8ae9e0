package fax

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/document"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// OutboundForm is a decoded request to send or preview a fax.
type OutboundForm struct {
	openapi.OutboundFaxForm
	// Files holds the content of the form's attachments.
	Files []document.Attachment
}

// newOutboundFax returns the details of a fax that actor sends now, without a cover sheet.
func newOutboundFax(actor workspace.Actor, toNumber string, name, organisation *string) openapi.OutboundFax {
	return openapi.OutboundFax{
		ToNumber: toNumber, RecipientName: trimOptional(name), RecipientOrganisation: trimOptional(organisation),
		SentBy: actor.MemberID, SentByName: actor.DisplayName, CreatedAt: time.Now(), AttachmentNames: []string{},
	}
}

func trimOptional(text *string) string {
	if text == nil {
		return ""
	}
	return strings.TrimSpace(*text)
}

// composeForm validates form and renders its pages. It stores nothing.
func (s *Service) composeForm(ctx context.Context, actor workspace.Actor, form OutboundForm) (openapi.OutboundFax, document.Composed, error) {
	toNumber, err := actor.ParseNumber("toNumber", form.ToNumber)
	if err != nil {
		return openapi.OutboundFax{}, document.Composed{}, err
	}
	outbound := newOutboundFax(actor, toNumber, form.RecipientName, form.RecipientOrganisation)
	for _, file := range form.Files {
		outbound.AttachmentNames = append(outbound.AttachmentNames, file.Name)
	}
	placeholderDate := outbound.CreatedAt
	if form.ReplyToFaxID != nil {
		answered, err := getAnsweredFax(ctx, s.Pool, actor.WorkspaceID, *form.ReplyToFaxID)
		if err != nil {
			return openapi.OutboundFax{}, document.Composed{}, err
		}
		outbound.ReplyToFaxIDs, placeholderDate = []uuid.UUID{answered.ID}, answered.ReceivedAt
	}
	cover, err := s.getCoverContext(ctx, actor.WorkspaceID)
	if err != nil {
		return openapi.OutboundFax{}, document.Composed{}, err
	}
	if template := trimOptional(form.CoverText); template != "" {
		outbound.CoverText = new(cover.fillPlaceholders(template, outbound, placeholderDate))
	}
	sourceFax, err := s.loadSourceFax(ctx, actor, form)
	if err != nil {
		return openapi.OutboundFax{}, document.Composed{}, err
	}
	composed, err := s.Documents.Compose(ctx, document.Composition{
		CoverSheet: cover.buildCoverSheet(outbound), SourceFax: sourceFax, SourcePages: toSourcePages(form.SourcePages), Attachments: form.Files,
	})
	return outbound, composed, err
}

// loadSourceFax returns the document that form copies pages from, or nil if it copies none.
func (s *Service) loadSourceFax(ctx context.Context, actor workspace.Actor, form OutboundForm) ([]byte, error) {
	if (form.SourceFaxID == nil) != (len(form.SourcePages) == 0) {
		return nil, apperror.NewInvalid("sourcePages", "Choose a fax and at least one of its pages.")
	}
	if form.SourceFaxID == nil {
		return nil, nil
	}
	source, err := s.Get(ctx, actor, *form.SourceFaxID)
	if err != nil {
		return nil, err
	}
	return s.loadDocument(ctx, source)
}

func toSourcePages(pages []openapi.SourcePage) []document.SourcePage {
	result := make([]document.SourcePage, len(pages))
	for index, page := range pages {
		result[index] = document.SourcePage{PageNumber: page.PageNumber, Rotation: page.Rotation}
		for _, mark := range page.Marks {
			result[index].Marks = append(result[index].Marks, document.Mark{
				Kind: document.MarkKind(mark.Kind), X: mark.X, Y: mark.Y, Width: mark.Width, Height: mark.Height,
				Text: trimOptional(mark.Text), Strokes: mark.Strokes,
			})
		}
	}
	return result
}
