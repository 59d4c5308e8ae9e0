package api

import (
	"context"

	"faxroom/server/internal/openapi"
)

func (s *Server) GetSubscription(ctx context.Context, _ openapi.GetSubscriptionRequestObject) (openapi.GetSubscriptionResponseObject, error) {
	state, err := s.Workspaces.GetSubscription(ctx, getActor(ctx))
	return openapi.GetSubscription200JSONResponse(state), err
}

func (s *Server) StartTrial(ctx context.Context, _ openapi.StartTrialRequestObject) (openapi.StartTrialResponseObject, error) {
	state, err := s.Workspaces.StartTrial(ctx, getActor(ctx))
	return openapi.StartTrial200JSONResponse(state), err
}

func (s *Server) CancelSubscription(ctx context.Context, _ openapi.CancelSubscriptionRequestObject) (openapi.CancelSubscriptionResponseObject, error) {
	state, err := s.Workspaces.CancelSubscription(ctx, getActor(ctx))
	return openapi.CancelSubscription200JSONResponse(state), err
}

func (s *Server) ReceiveBillingEvent(ctx context.Context, request openapi.ReceiveBillingEventRequestObject) (openapi.ReceiveBillingEventResponseObject, error) {
	return openapi.ReceiveBillingEvent204Response{}, s.Workspaces.ApplyBillingEvent(ctx, *request.Body)
}
