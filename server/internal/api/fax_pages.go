package api

import (
	"bytes"
	"context"
	"strconv"

	"faxroom/server/internal/openapi"
)

func (s *Server) GetFaxPage(ctx context.Context, request openapi.GetFaxPageRequestObject) (openapi.GetFaxPageResponseObject, error) {
	page, err := s.Faxes.GetPage(ctx, getActor(ctx), request.ID, request.PageNumber)
	return openapi.GetFaxPage200ImagePngResponse{
		Body: bytes.NewReader(page.PNG), ContentLength: int64(len(page.PNG)),
		Headers: openapi.GetFaxPage200ResponseHeaders{XPageIncomplete: page.IsIncomplete},
	}, err
}

func (s *Server) GetFaxThumbnail(ctx context.Context, request openapi.GetFaxThumbnailRequestObject) (openapi.GetFaxThumbnailResponseObject, error) {
	page, err := s.Faxes.GetThumbnail(ctx, getActor(ctx), request.ID)
	return openapi.GetFaxThumbnail200ImagePngResponse{Body: bytes.NewReader(page.PNG), ContentLength: int64(len(page.PNG))}, err
}

func (s *Server) RotateFaxPage(ctx context.Context, request openapi.RotateFaxPageRequestObject) (openapi.RotateFaxPageResponseObject, error) {
	fax, err := s.Faxes.RotatePage(ctx, getActor(ctx), request.ID, openapi.PageRotation{PageNumber: request.PageNumber, Degrees: request.Body.Degrees})
	return openapi.RotateFaxPage200JSONResponse(fax), err
}

func (s *Server) DownloadFax(ctx context.Context, request openapi.DownloadFaxRequestObject) (openapi.DownloadFaxResponseObject, error) {
	download, err := s.Faxes.Download(ctx, getActor(ctx), request.ID)
	return openapi.DownloadFax200AsteriskResponse{
		Body: bytes.NewReader(download.Content), ContentLength: int64(len(download.Content)), ContentType: download.ContentType,
		Headers: openapi.DownloadFax200ResponseHeaders{ContentDisposition: formatAttachmentHeader(download.FileName)},
	}, err
}

// formatAttachmentHeader returns the Content-Disposition of a download. fileName is printable ASCII.
func formatAttachmentHeader(fileName string) string {
	return "attachment; filename=" + strconv.Quote(fileName)
}
