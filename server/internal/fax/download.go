package fax

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/audit"
	"faxroom/server/internal/document"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

var errDownloadsOff = apperror.New(apperror.CodeForbidden, "Downloads are off. The account owner can turn them on in Settings.")

// Download is a file for a user to keep.
type Download struct {
	FileName    string
	ContentType string
	Content     []byte
}

type downloadSettings struct {
	format   document.Format
	location *time.Location
}

// getDownloadSettings returns errDownloadsOff unless the workspace allows downloads.
func (s *Service) getDownloadSettings(ctx context.Context, workspaceID uuid.UUID) (settings downloadSettings, err error) {
	var isEnabled bool
	var timeZone string
	err = s.Pool.QueryRow(ctx, `SELECT downloads_enabled, download_format, time_zone FROM workspaces WHERE id = $1`, workspaceID).
		Scan(&isEnabled, &settings.format, &timeZone)
	if err != nil {
		return settings, err
	}
	if !isEnabled {
		return settings, errDownloadsOff
	}
	settings.location, err = time.LoadLocation(timeZone)
	return settings, err
}

// Download returns a fax in the workspace's download format, and records the download.
func (s *Service) Download(ctx context.Context, actor workspace.Actor, faxID uuid.UUID) (Download, error) {
	fax, err := s.Get(ctx, actor, faxID)
	if err != nil {
		return Download{}, err
	}
	settings, err := s.getDownloadSettings(ctx, actor.WorkspaceID)
	if err != nil {
		return Download{}, err
	}
	content, err := s.loadDocumentPreferring(ctx, fax, settings.format)
	if err != nil {
		return Download{}, err
	}
	// A document that already has the format passes through conversion unchanged.
	download, convert := Download{ContentType: "application/pdf"}, s.Documents.ConvertToPDF
	if settings.format == document.FormatTIFF {
		download, convert = Download{ContentType: "image/tiff"}, s.Documents.ConvertToTIFF
	}
	if download.Content, err = convert(ctx, content); err != nil {
		return Download{}, err
	}
	download.FileName = buildFaxFileName(fax, settings)
	event := newEvent(openapi.AuditEventKindDownloaded, &actor, fax)
	event.Detail = strings.ToUpper(string(settings.format))
	return download, s.recordDownload(ctx, actor.WorkspaceID, event)
}

// buildFaxFileName returns a name such as "fax-2026-03-09-1705-14155550134.pdf".
func buildFaxFileName(fax openapi.Fax, settings downloadSettings) string {
	name := "fax-" + fax.ReceivedAt.In(settings.location).Format("2006-01-02-1504")
	return name + strings.Replace(fax.RemoteNumber, "+", "-", 1) + "." + string(settings.format)
}

// recordDownload needs no Change, because a download alters nothing that clients sync.
func (s *Service) recordDownload(ctx context.Context, workspaceID uuid.UUID, event openapi.AuditEvent) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error { return audit.Record(ctx, tx, workspaceID, event) })
}
