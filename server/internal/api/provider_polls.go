package api

import (
	"context"

	"faxroom/server/internal/openapi"
)

func (s *Server) RequestProviderPoll(ctx context.Context, _ openapi.RequestProviderPollRequestObject) (openapi.RequestProviderPollResponseObject, error) {
	return openapi.RequestProviderPoll202Response{}, s.Faxes.RequestPoll(ctx, getActor(ctx).WorkspaceID)
}

func (s *Server) ReceiveProviderWebhook(ctx context.Context, request openapi.ReceiveProviderWebhookRequestObject) (openapi.ReceiveProviderWebhookResponseObject, error) {
	return openapi.ReceiveProviderWebhook200JSONResponse{}, s.Faxes.ReceiveWebhook(ctx, request.Secret)
}
