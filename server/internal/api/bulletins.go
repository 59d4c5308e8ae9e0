package api

import (
	"context"

	"faxroom/server/internal/openapi"
)

func (s *Server) ListBulletins(ctx context.Context, _ openapi.ListBulletinsRequestObject) (openapi.ListBulletinsResponseObject, error) {
	bulletins, err := s.Bulletins.List(ctx, getActor(ctx).AccountID)
	return openapi.ListBulletins200JSONResponse{Bulletins: bulletins}, err
}

func (s *Server) MarkBulletinRead(ctx context.Context, request openapi.MarkBulletinReadRequestObject) (openapi.MarkBulletinReadResponseObject, error) {
	return openapi.MarkBulletinRead204Response{}, s.Bulletins.MarkRead(ctx, getActor(ctx).AccountID, request.ID)
}
