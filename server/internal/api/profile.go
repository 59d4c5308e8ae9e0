package api

import (
	"context"

	"faxroom/server/internal/openapi"
)

func (s *Server) GetProfile(ctx context.Context, _ openapi.GetProfileRequestObject) (openapi.GetProfileResponseObject, error) {
	profile, err := s.getActorProfile(ctx)
	return openapi.GetProfile200JSONResponse(profile), err
}

func (s *Server) UpdateAccount(ctx context.Context, request openapi.UpdateAccountRequestObject) (openapi.UpdateAccountResponseObject, error) {
	if err := s.Workspaces.UpdateAccount(ctx, getActor(ctx), *request.Body); err != nil {
		return nil, err
	}
	profile, err := s.getActorProfile(ctx)
	return openapi.UpdateAccount200JSONResponse(profile), err
}

func (s *Server) DeleteAccount(ctx context.Context, _ openapi.DeleteAccountRequestObject) (openapi.DeleteAccountResponseObject, error) {
	return openapi.DeleteAccount204Response{}, s.Workspaces.DeleteAccount(ctx, getActor(ctx))
}

func (s *Server) AcceptInvitation(ctx context.Context, request openapi.AcceptInvitationRequestObject) (openapi.AcceptInvitationResponseObject, error) {
	if err := s.Workspaces.AcceptInvitation(ctx, getActor(ctx), request.ID); err != nil {
		return nil, err
	}
	profile, err := s.getActorProfile(ctx)
	return openapi.AcceptInvitation200JSONResponse(profile), err
}

func (s *Server) DeclineInvitation(ctx context.Context, request openapi.DeclineInvitationRequestObject) (openapi.DeclineInvitationResponseObject, error) {
	if err := s.Workspaces.DeclineInvitation(ctx, getActor(ctx), request.ID); err != nil {
		return nil, err
	}
	profile, err := s.getActorProfile(ctx)
	return openapi.DeclineInvitation200JSONResponse(profile), err
}

func (s *Server) getActorProfile(ctx context.Context) (openapi.Profile, error) {
	profile, err := s.Workspaces.GetProfile(ctx, getActor(ctx).AccountID)
	profile.IsPushAvailable = s.IsPushAvailable
	return profile, err
}
