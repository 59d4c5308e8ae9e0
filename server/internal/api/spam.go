package api

import (
	"context"

	"faxroom/server/internal/openapi"
)

func (s *Server) ListSpamNumbers(ctx context.Context, _ openapi.ListSpamNumbersRequestObject) (openapi.ListSpamNumbersResponseObject, error) {
	entries, err := s.Faxes.ListSpamNumbers(ctx, getActor(ctx))
	return openapi.ListSpamNumbers200JSONResponse{SpamNumbers: entries}, err
}

func (s *Server) AddSpamNumber(ctx context.Context, request openapi.AddSpamNumberRequestObject) (openapi.AddSpamNumberResponseObject, error) {
	entry, err := s.Faxes.AddSpamNumber(ctx, getActor(ctx), *request.Body)
	return openapi.AddSpamNumber201JSONResponse(entry), err
}

func (s *Server) RemoveSpamNumber(ctx context.Context, request openapi.RemoveSpamNumberRequestObject) (openapi.RemoveSpamNumberResponseObject, error) {
	return openapi.RemoveSpamNumber204Response{}, s.Faxes.RemoveSpamNumber(ctx, getActor(ctx), request.ID)
}

func (s *Server) ListExclusions(ctx context.Context, _ openapi.ListExclusionsRequestObject) (openapi.ListExclusionsResponseObject, error) {
	entries, err := s.Faxes.ListExclusions(ctx, getActor(ctx))
	return openapi.ListExclusions200JSONResponse{Entries: entries}, err
}

func (s *Server) AddExclusion(ctx context.Context, request openapi.AddExclusionRequestObject) (openapi.AddExclusionResponseObject, error) {
	entry, err := s.Faxes.AddExclusion(ctx, getActor(ctx), *request.Body)
	return openapi.AddExclusion201JSONResponse(entry), err
}

func (s *Server) RemoveExclusion(ctx context.Context, request openapi.RemoveExclusionRequestObject) (openapi.RemoveExclusionResponseObject, error) {
	return openapi.RemoveExclusion204Response{}, s.Faxes.RemoveExclusion(ctx, getActor(ctx), request.ID)
}

func (s *Server) RestoreSpamFaxes(ctx context.Context, request openapi.RestoreSpamFaxesRequestObject) (openapi.RestoreSpamFaxesResponseObject, error) {
	return openapi.RestoreSpamFaxes204Response{}, s.Faxes.RestoreSpamFaxes(ctx, getActor(ctx), request.Body.Numbers)
}
