package api

import (
	"context"

	"faxroom/server/internal/openapi"
)

func (s *Server) GetFax(ctx context.Context, request openapi.GetFaxRequestObject) (openapi.GetFaxResponseObject, error) {
	fax, err := s.Faxes.Get(ctx, getActor(ctx), request.ID)
	return openapi.GetFax200JSONResponse(fax), err
}
