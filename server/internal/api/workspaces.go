package api

import (
	"context"

	"faxroom/server/internal/openapi"
)

func (s *Server) CreateWorkspace(ctx context.Context, request openapi.CreateWorkspaceRequestObject) (openapi.CreateWorkspaceResponseObject, error) {
	created, err := s.Workspaces.Create(ctx, getActor(ctx), *request.Body)
	return openapi.CreateWorkspace201JSONResponse(created), err
}
