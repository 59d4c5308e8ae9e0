package api

import (
	"context"
	"net/http"

	"faxroom/server/internal/audit"
	"faxroom/server/internal/fax"
	"faxroom/server/internal/openapi"
)

func (s *Server) ListActivity(ctx context.Context, request openapi.ListActivityRequestObject) (openapi.ListActivityResponseObject, error) {
	params := request.Params
	filter := audit.Filter{WorkspaceID: getActor(ctx).WorkspaceID, Group: params.Group, ActorID: params.ActorID, From: params.From, To: params.To}
	list, err := audit.ListEvents(ctx, s.Pool, filter, params.Cursor)
	return openapi.ListActivity200JSONResponse(list), err
}

func (s *Server) ListDeletedFaxes(ctx context.Context, request openapi.ListDeletedFaxesRequestObject) (openapi.ListDeletedFaxesResponseObject, error) {
	params := request.Params
	filter := audit.Filter{WorkspaceID: getActor(ctx).WorkspaceID, ActorID: params.ActorID, From: params.From, To: params.To}
	list, err := audit.ListDeletedFaxes(ctx, s.Pool, filter, params.Cursor)
	return openapi.ListDeletedFaxes200JSONResponse(list), err
}

func (s *Server) ExportActivity(ctx context.Context, request openapi.ExportActivityRequestObject) (openapi.ExportActivityResponseObject, error) {
	params := request.Params
	filter := audit.Filter{WorkspaceID: getActor(ctx).WorkspaceID, Group: params.Group, ActorID: params.ActorID, From: params.From, To: params.To}
	export, err := s.Faxes.ExportActivity(ctx, getActor(ctx), filter)
	return csvResponse(export), err
}

func (s *Server) ExportDeletedFaxes(ctx context.Context, request openapi.ExportDeletedFaxesRequestObject) (openapi.ExportDeletedFaxesResponseObject, error) {
	params := request.Params
	filter := audit.Filter{WorkspaceID: getActor(ctx).WorkspaceID, ActorID: params.ActorID, From: params.From, To: params.To}
	export, err := s.Faxes.ExportDeletedLog(ctx, getActor(ctx), filter)
	return csvResponse(export), err
}

// csvResponse streams an export. The generated responses take a reader, which would need a goroutine.
type csvResponse fax.Export

// VisitExportActivityResponse leaves a failure to writeError, which breaks off a started response.
func (r csvResponse) VisitExportActivityResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "text/csv; charset=utf-8")
	w.Header().Set("Content-Disposition", formatAttachmentHeader(r.FileName))
	w.WriteHeader(http.StatusOK)
	return r.WriteCSV(w)
}

func (r csvResponse) VisitExportDeletedFaxesResponse(w http.ResponseWriter) error {
	return r.VisitExportActivityResponse(w)
}
