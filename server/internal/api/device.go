package api

import (
	"context"

	"faxroom/server/internal/openapi"
)

func (s *Server) RegisterDevice(ctx context.Context, request openapi.RegisterDeviceRequestObject) (openapi.RegisterDeviceResponseObject, error) {
	return openapi.RegisterDevice204Response{}, s.Notifications.RegisterDevice(ctx, getActor(ctx).SessionID, *request.Body)
}
