package api

import (
	"context"

	"faxroom/server/internal/openapi"
)

func (s *Server) GetSettings(ctx context.Context, _ openapi.GetSettingsRequestObject) (openapi.GetSettingsResponseObject, error) {
	settings, err := s.Workspaces.GetSettings(ctx, getActor(ctx))
	return openapi.GetSettings200JSONResponse(settings), err
}

func (s *Server) UpdateSettings(ctx context.Context, request openapi.UpdateSettingsRequestObject) (openapi.UpdateSettingsResponseObject, error) {
	settings, err := s.Workspaces.UpdateSettings(ctx, getActor(ctx), *request.Body)
	return openapi.UpdateSettings200JSONResponse(settings), err
}
