package notification

import (
	"context"

	"github.com/google/uuid"

	"faxroom/server/internal/openapi"
)

// RegisterDevice sets a session's push token. It takes the token from any other session, so that a
// phone gets no notification for an account that it has left.
func (s *Service) RegisterDevice(ctx context.Context, sessionID uuid.UUID, input openapi.DeviceRegistration) error {
	_, err := s.Pool.Exec(ctx, `
		WITH previous AS (DELETE FROM devices WHERE token = $2 AND session_id <> $1)
		INSERT INTO devices (session_id, token, platform) VALUES ($1, $2, $3)
		ON CONFLICT (session_id) DO UPDATE SET token = $2, platform = $3`, sessionID, input.Token, input.Platform)
	return err
}
