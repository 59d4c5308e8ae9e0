package api

import (
	"context"

	"faxroom/server/internal/openapi"
)

func (s *Server) ListRecentRecipients(ctx context.Context, _ openapi.ListRecentRecipientsRequestObject) (openapi.ListRecentRecipientsResponseObject, error) {
	recipients, err := s.Faxes.ListRecentRecipients(ctx, getActor(ctx))
	return openapi.ListRecentRecipients200JSONResponse{Recipients: recipients}, err
}

func (s *Server) GetRecipient(ctx context.Context, request openapi.GetRecipientRequestObject) (openapi.GetRecipientResponseObject, error) {
	recipient, err := s.Faxes.GetRecipient(ctx, getActor(ctx), request.Number)
	return openapi.GetRecipient200JSONResponse(recipient), err
}
