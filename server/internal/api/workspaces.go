package api

import (
	"context"

	"faxroom/server/internal/openapi"
)

func (s *Server) CreateWorkspace(ctx context.Context, request openapi.CreateWorkspaceRequestObject) (openapi.CreateWorkspaceResponseObject, error) {
	created, err := s.Workspaces.Create(ctx, getActor(ctx), *request.Body)
	if err == nil {
		s.requestFirstPoll(ctx, created.ID)
	}
	return openapi.CreateWorkspace201JSONResponse(created), err
}

func (s *Server) UpdateWorkspace(ctx context.Context, request openapi.UpdateWorkspaceRequestObject) (openapi.UpdateWorkspaceResponseObject, error) {
	updated, err := s.Workspaces.Update(ctx, getActor(ctx), *request.Body)
	return openapi.UpdateWorkspace200JSONResponse(updated), err
}

func (s *Server) CloseWorkspace(ctx context.Context, _ openapi.CloseWorkspaceRequestObject) (openapi.CloseWorkspaceResponseObject, error) {
	return openapi.CloseWorkspace204Response{}, s.Workspaces.Close(ctx, getActor(ctx))
}

func (s *Server) UpdateCredentials(ctx context.Context, request openapi.UpdateCredentialsRequestObject) (openapi.UpdateCredentialsResponseObject, error) {
	updated, err := s.Workspaces.UpdateCredentials(ctx, getActor(ctx), *request.Body)
	if err == nil {
		s.requestFirstPoll(ctx, updated.ID)
	}
	return openapi.UpdateCredentials200JSONResponse(updated), err
}

func (s *Server) TransferOwnership(ctx context.Context, request openapi.TransferOwnershipRequestObject) (openapi.TransferOwnershipResponseObject, error) {
	return openapi.TransferOwnership204Response{}, s.Workspaces.TransferOwnership(ctx, getActor(ctx), request.Body.MemberID)
}
