package api

import (
	"context"

	"faxroom/server/internal/openapi"
)

func (s *Server) ListSenders(ctx context.Context, _ openapi.ListSendersRequestObject) (openapi.ListSendersResponseObject, error) {
	senders, err := s.Faxes.ListSenders(ctx, getActor(ctx))
	return openapi.ListSenders200JSONResponse{Senders: senders}, err
}

func (s *Server) SaveSender(ctx context.Context, request openapi.SaveSenderRequestObject) (openapi.SaveSenderResponseObject, error) {
	sender, err := s.Faxes.SaveSender(ctx, getActor(ctx), request.Number, *request.Body)
	return openapi.SaveSender200JSONResponse(sender), err
}

func (s *Server) DeleteSender(ctx context.Context, request openapi.DeleteSenderRequestObject) (openapi.DeleteSenderResponseObject, error) {
	return openapi.DeleteSender204Response{}, s.Faxes.DeleteSender(ctx, getActor(ctx), request.Number)
}
