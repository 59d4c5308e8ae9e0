package api

import (
	"context"

	"faxroom/server/internal/openapi"
)

func (s *Server) ListReplies(ctx context.Context, request openapi.ListRepliesRequestObject) (openapi.ListRepliesResponseObject, error) {
	replies, err := s.Faxes.ListReplies(ctx, getActor(ctx), request.ID)
	return openapi.ListReplies200JSONResponse{ReplyEvents: replies}, err
}

func (s *Server) LogReply(ctx context.Context, request openapi.LogReplyRequestObject) (openapi.LogReplyResponseObject, error) {
	reply, err := s.Faxes.LogReply(ctx, getActor(ctx), request.ID, request.Params.IdempotencyKey, *request.Body)
	return openapi.LogReply201JSONResponse(reply), err
}

func (s *Server) CreateBulkReply(ctx context.Context, request openapi.CreateBulkReplyRequestObject) (openapi.CreateBulkReplyResponseObject, error) {
	batch, err := s.Faxes.CreateBulkReply(ctx, getActor(ctx), request.Params.IdempotencyKey, *request.Body)
	return openapi.CreateBulkReply201JSONResponse(batch), err
}

func (s *Server) GetBulkReply(ctx context.Context, request openapi.GetBulkReplyRequestObject) (openapi.GetBulkReplyResponseObject, error) {
	batch, err := s.Faxes.GetBulkReply(ctx, getActor(ctx), request.ID)
	return openapi.GetBulkReply200JSONResponse(batch), err
}
