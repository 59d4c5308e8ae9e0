package api

import (
	"bytes"
	"context"

	"faxroom/server/internal/openapi"
)

func (s *Server) SendFax(ctx context.Context, request openapi.SendFaxRequestObject) (openapi.SendFaxResponseObject, error) {
	form, err := readOutboundForm(request.Body)
	if err != nil {
		return nil, err
	}
	fax, err := s.Faxes.Send(ctx, getActor(ctx), request.Params.IdempotencyKey, form)
	return openapi.SendFax201JSONResponse(fax), err
}

func (s *Server) CancelOutboundFax(ctx context.Context, request openapi.CancelOutboundFaxRequestObject) (openapi.CancelOutboundFaxResponseObject, error) {
	fax, err := s.Faxes.CancelSend(ctx, getActor(ctx), request.ID)
	return openapi.CancelOutboundFax200JSONResponse(fax), err
}

func (s *Server) RetryOutboundFax(ctx context.Context, request openapi.RetryOutboundFaxRequestObject) (openapi.RetryOutboundFaxResponseObject, error) {
	fax, err := s.Faxes.RetrySend(ctx, getActor(ctx), request.ID, request.Params.IdempotencyKey, *request.Body)
	return openapi.RetryOutboundFax200JSONResponse(fax), err
}

func (s *Server) GetDeliveryConfirmation(ctx context.Context, request openapi.GetDeliveryConfirmationRequestObject) (openapi.GetDeliveryConfirmationResponseObject, error) {
	confirmation, err := s.Faxes.GetConfirmation(ctx, getActor(ctx), request.ID)
	return openapi.GetDeliveryConfirmation200JSONResponse(confirmation), err
}

func (s *Server) CreateOutboundPreview(ctx context.Context, request openapi.CreateOutboundPreviewRequestObject) (openapi.CreateOutboundPreviewResponseObject, error) {
	form, err := readOutboundForm(request.Body)
	if err != nil {
		return nil, err
	}
	preview, err := s.Faxes.CreatePreview(ctx, getActor(ctx), form)
	return openapi.CreateOutboundPreview201JSONResponse(preview), err
}

func (s *Server) GetOutboundPreviewPage(ctx context.Context, request openapi.GetOutboundPreviewPageRequestObject) (openapi.GetOutboundPreviewPageResponseObject, error) {
	png, err := s.Faxes.RenderPreviewPage(ctx, getActor(ctx), request.ID, request.PageNumber)
	return openapi.GetOutboundPreviewPage200ImagePngResponse{Body: bytes.NewReader(png), ContentLength: int64(len(png))}, err
}

func (s *Server) DownloadDeliveryConfirmation(ctx context.Context, request openapi.DownloadDeliveryConfirmationRequestObject) (openapi.DownloadDeliveryConfirmationResponseObject, error) {
	download, err := s.Faxes.DownloadConfirmation(ctx, getActor(ctx), request.ID)
	return openapi.DownloadDeliveryConfirmation200ApplicationPdfResponse{
		Body: bytes.NewReader(download.Content), ContentLength: int64(len(download.Content)),
		Headers: openapi.DownloadDeliveryConfirmation200ResponseHeaders{ContentDisposition: formatAttachmentHeader(download.FileName)},
	}, err
}
