package fax

import (
	"context"
	"encoding/hex"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/document"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/phone"
	"faxroom/server/internal/workspace"
)

// GetConfirmation returns what the provider reported and the server recorded about a completed fax.
func (s *Service) GetConfirmation(ctx context.Context, actor workspace.Actor, faxID uuid.UUID) (openapi.DeliveryConfirmation, error) {
	fax, attempt, err := getOutboundFax(ctx, s.Pool, actor.WorkspaceID, faxID)
	if err != nil {
		return openapi.DeliveryConfirmation{}, err
	}
	if fax.Status != openapi.FaxStatusCompleted {
		return openapi.DeliveryConfirmation{}, apperror.New(apperror.CodeConflict, "This fax hasn't been delivered, so it has no confirmation.")
	}
	confirmation, err := database.QueryRow[openapi.DeliveryConfirmation](ctx, s.Pool, `
		SELECT fax_id, from_name, from_number, remote_number AS to_number, nullif(station_id, '') AS station_id,
			completed_at, time_zone, duration_seconds, pages, provider_fax_id, sent_by_name
		FROM outbound_faxes JOIN faxes ON faxes.id = fax_id JOIN workspaces ON workspaces.id = workspace_id
		WHERE fax_id = $1`, faxID)
	confirmation.DocumentSHA256 = hex.EncodeToString(attempt.DocumentSHA256)
	return confirmation, err
}

// DownloadConfirmation returns a fax's confirmation as a PDF, and records the download.
func (s *Service) DownloadConfirmation(ctx context.Context, actor workspace.Actor, faxID uuid.UUID) (Download, error) {
	confirmation, err := s.GetConfirmation(ctx, actor, faxID)
	if err != nil {
		return Download{}, err
	}
	settings, err := s.getDownloadSettings(ctx, actor.WorkspaceID)
	if err != nil {
		return Download{}, err
	}
	fax, err := s.Get(ctx, actor, faxID)
	if err != nil {
		return Download{}, err
	}
	transmitted, err := s.loadDocument(ctx, fax)
	if err != nil {
		return Download{}, err
	}
	content, err := s.Documents.RenderConfirmation(ctx, document.Confirmation{
		Title: "Delivery confirmation", Rows: buildConfirmationRows(confirmation, settings.location), Document: transmitted,
	})
	if err != nil {
		return Download{}, err
	}
	settings.format = document.FormatPDF
	download := Download{FileName: "confirmation-" + buildFaxFileName(fax, settings), ContentType: "application/pdf", Content: content}
	event := newEvent(openapi.AuditEventKindDownloaded, &actor, fax)
	event.Detail = "delivery confirmation"
	return download, s.recordDownload(ctx, actor.WorkspaceID, event)
}

// buildConfirmationRows leaves out each fact that the provider did not report.
func buildConfirmationRows(confirmation openapi.DeliveryConfirmation, location *time.Location) []document.ConfirmationRow {
	var rows []document.ConfirmationRow
	addRow := func(label, value string) { rows = append(rows, document.ConfirmationRow{Label: label, Value: value}) }
	addRow("From", confirmation.FromName+", "+phone.Format(confirmation.FromNumber))
	addRow("To", phone.Format(confirmation.ToNumber))
	if confirmation.StationID != nil {
		addRow("Station ID", *confirmation.StationID)
	}
	if confirmation.CompletedAt != nil {
		addRow("Delivered", confirmation.CompletedAt.In(location).Format("2 January 2006, 3:04:05 PM MST (UTC-07:00)"))
	}
	if confirmation.DurationSeconds != nil {
		addRow("Duration", fmt.Sprintf("%d seconds", *confirmation.DurationSeconds))
	}
	addRow("Pages", strconv.Itoa(confirmation.Pages))
	addRow("Sent by", confirmation.SentByName)
	addRow("Provider ID", confirmation.ProviderFaxID)
	addRow("SHA-256", confirmation.DocumentSHA256)
	return rows
}
