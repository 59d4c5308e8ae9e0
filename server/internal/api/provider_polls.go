package api

import (
	"context"

	"github.com/google/uuid"

	"faxroom/server/internal/openapi"
)

func (s *Server) RequestProviderPoll(ctx context.Context, _ openapi.RequestProviderPollRequestObject) (openapi.RequestProviderPollResponseObject, error) {
	return openapi.RequestProviderPoll202Response{}, s.Faxes.RequestPoll(ctx, getActor(ctx).WorkspaceID)
}

func (s *Server) ReceiveProviderWebhook(ctx context.Context, request openapi.ReceiveProviderWebhookRequestObject) (openapi.ReceiveProviderWebhookResponseObject, error) {
	return openapi.ReceiveProviderWebhook200JSONResponse{}, s.Faxes.ReceiveWebhook(ctx, request.Secret)
}

// requestFirstPoll fills the inbox right after credentials are saved. If it fails, the next interval does.
func (s *Server) requestFirstPoll(ctx context.Context, workspaceID uuid.UUID) {
	if err := s.Faxes.RequestPoll(ctx, workspaceID); err != nil {
		s.Logger.WarnContext(ctx, "first poll not requested", "workspace_id", workspaceID, "error", err)
	}
}
