package api

import (
	"context"

	"faxroom/server/internal/openapi"
)

func (s *Server) ListFaxes(ctx context.Context, request openapi.ListFaxesRequestObject) (openapi.ListFaxesResponseObject, error) {
	list, err := s.Faxes.List(ctx, getActor(ctx), request.Params)
	return openapi.ListFaxes200JSONResponse(list), err
}

func (s *Server) GetFaxCounts(ctx context.Context, _ openapi.GetFaxCountsRequestObject) (openapi.GetFaxCountsResponseObject, error) {
	counts, err := s.Faxes.GetCounts(ctx, getActor(ctx))
	return openapi.GetFaxCounts200JSONResponse(counts), err
}

func (s *Server) GetFax(ctx context.Context, request openapi.GetFaxRequestObject) (openapi.GetFaxResponseObject, error) {
	fax, err := s.Faxes.Get(ctx, getActor(ctx), request.ID)
	return openapi.GetFax200JSONResponse(fax), err
}

func (s *Server) UpdateFax(ctx context.Context, request openapi.UpdateFaxRequestObject) (openapi.UpdateFaxResponseObject, error) {
	fax, err := s.Faxes.Update(ctx, getActor(ctx), request.ID, *request.Body)
	return openapi.UpdateFax200JSONResponse(fax), err
}

func (s *Server) DeleteFax(ctx context.Context, request openapi.DeleteFaxRequestObject) (openapi.DeleteFaxResponseObject, error) {
	return openapi.DeleteFax204Response{}, s.Faxes.Delete(ctx, getActor(ctx), request.ID)
}

func (s *Server) GetFaxTimeline(ctx context.Context, request openapi.GetFaxTimelineRequestObject) (openapi.GetFaxTimelineResponseObject, error) {
	timeline, err := s.Faxes.GetTimeline(ctx, getActor(ctx), request.ID, request.Params.Cursor)
	return openapi.GetFaxTimeline200JSONResponse(timeline), err
}

func (s *Server) CreateNote(ctx context.Context, request openapi.CreateNoteRequestObject) (openapi.CreateNoteResponseObject, error) {
	note, err := s.Faxes.CreateNote(ctx, getActor(ctx), request.ID, request.Params.IdempotencyKey, request.Body.Text)
	return openapi.CreateNote201JSONResponse(note), err
}

func (s *Server) AssignFax(ctx context.Context, request openapi.AssignFaxRequestObject) (openapi.AssignFaxResponseObject, error) {
	fax, err := s.Faxes.Assign(ctx, getActor(ctx), request.ID, *request.Body)
	return openapi.AssignFax200JSONResponse(fax), err
}

func (s *Server) StartReplyPresence(ctx context.Context, request openapi.StartReplyPresenceRequestObject) (openapi.StartReplyPresenceResponseObject, error) {
	return openapi.StartReplyPresence204Response{}, s.Faxes.StartReplyPresence(ctx, getActor(ctx), request.ID)
}

func (s *Server) EndReplyPresence(ctx context.Context, request openapi.EndReplyPresenceRequestObject) (openapi.EndReplyPresenceResponseObject, error) {
	return openapi.EndReplyPresence204Response{}, s.Faxes.EndReplyPresence(ctx, getActor(ctx), request.ID)
}
