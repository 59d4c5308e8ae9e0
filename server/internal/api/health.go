package api

import (
	"context"
	"errors"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/openapi"
)

func (s *Server) GetHealth(ctx context.Context, _ openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	if err := s.Pool.Ping(ctx); err != nil {
		return nil, errors.Join(apperror.New(apperror.CodeUnavailable, "The database is unreachable."), err)
	}
	return openapi.GetHealth200Response{}, nil
}
