package fax

import (
	"cmp"
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"faxroom/server/internal/document"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/phone"
)

// coverContext is what a workspace contributes to its cover sheets.
type coverContext struct {
	workspaceName string
	faxNumber     string
	location      *time.Location
}

func (s *Service) getCoverContext(ctx context.Context, workspaceID uuid.UUID) (coverContext, error) {
	team, err := s.Workspaces.Get(ctx, workspaceID)
	if err != nil {
		return coverContext{}, err
	}
	location, err := time.LoadLocation(team.TimeZone)
	return coverContext{workspaceName: team.Name, faxNumber: phone.Format(team.FaxNumber), location: location}, err
}

// fillPlaceholders fills template for the recipient of outbound. date is when the answered fax
// arrived. An inserted value is not scanned again, and an unknown placeholder stays literal.
func (c coverContext) fillPlaceholders(template string, outbound openapi.OutboundFax, date time.Time) string {
	sender := cmp.Or(outbound.RecipientName, phone.Format(outbound.ToNumber))
	return strings.NewReplacer(
		"{sender}", sender,
		"{org}", cmp.Or(outbound.RecipientOrganisation, sender),
		"{date}", date.In(c.location).Format("2 January"),
		"{faxNumber}", c.faxNumber,
	).Replace(template)
}

// buildCoverSheet returns nil if outbound has no cover sheet.
func (c coverContext) buildCoverSheet(outbound openapi.OutboundFax) *document.CoverSheet {
	if outbound.CoverText == nil {
		return nil
	}
	return &document.CoverSheet{
		FromName:       outbound.SentByName + ", " + c.workspaceName,
		FromNumber:     c.faxNumber,
		ToName:         outbound.RecipientName,
		ToOrganisation: outbound.RecipientOrganisation,
		ToNumber:       phone.Format(outbound.ToNumber),
		Date:           outbound.CreatedAt.In(c.location).Format("2 January 2006"),
		Message:        *outbound.CoverText,
	}
}
