package api

import (
	"context"

	"faxroom/server/internal/openapi"
)

func (s *Server) ListSupportMessages(ctx context.Context, _ openapi.ListSupportMessagesRequestObject) (openapi.ListSupportMessagesResponseObject, error) {
	messages, err := s.Support.ListMessages(ctx, getActor(ctx).AccountID)
	return openapi.ListSupportMessages200JSONResponse{Messages: messages}, err
}

func (s *Server) SendSupportMessage(ctx context.Context, request openapi.SendSupportMessageRequestObject) (openapi.SendSupportMessageResponseObject, error) {
	message, err := s.Support.SendMessage(ctx, getActor(ctx).AccountID, request.Params.IdempotencyKey, *request.Body)
	return openapi.SendSupportMessage201JSONResponse(message), err
}
