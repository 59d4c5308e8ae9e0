package api

import (
	"context"

	"faxroom/server/internal/openapi"
)

func (s *Server) ListMembers(ctx context.Context, _ openapi.ListMembersRequestObject) (openapi.ListMembersResponseObject, error) {
	members, err := s.Workspaces.ListMembers(ctx, getActor(ctx))
	return openapi.ListMembers200JSONResponse{Members: members}, err
}

func (s *Server) InviteMember(ctx context.Context, request openapi.InviteMemberRequestObject) (openapi.InviteMemberResponseObject, error) {
	member, err := s.Workspaces.InviteMember(ctx, getActor(ctx), request.Body.Email)
	return openapi.InviteMember201JSONResponse(member), err
}

func (s *Server) RemoveMember(ctx context.Context, request openapi.RemoveMemberRequestObject) (openapi.RemoveMemberResponseObject, error) {
	return openapi.RemoveMember204Response{}, s.Workspaces.RemoveMember(ctx, getActor(ctx), request.ID)
}

func (s *Server) ResendInvitation(ctx context.Context, request openapi.ResendInvitationRequestObject) (openapi.ResendInvitationResponseObject, error) {
	return openapi.ResendInvitation204Response{}, s.Workspaces.ResendInvitation(ctx, getActor(ctx), request.ID)
}
