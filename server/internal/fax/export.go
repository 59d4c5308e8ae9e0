package fax

import (
	"context"
	"io"
	"strings"
	"time"

	"faxroom/server/internal/audit"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// Export is a CSV file that has been allowed and audited, but not yet read from the database.
type Export struct {
	FileName string
	// WriteCSV streams the file. After an error, what it wrote is incomplete.
	WriteCSV func(io.Writer) error
}

type exportWriter func(context.Context, database.Querier, audit.Filter, *time.Location, io.Writer) error

// ExportActivity exports the audit events that match filter.
func (s *Service) ExportActivity(ctx context.Context, actor workspace.Actor, filter audit.Filter) (Export, error) {
	return s.beginExport(ctx, actor, "Activity", filter, audit.WriteEventsCSV)
}

// ExportDeletedLog exports the Deleted Log's entries that match filter.
func (s *Service) ExportDeletedLog(ctx context.Context, actor workspace.Actor, filter audit.Filter) (Export, error) {
	return s.beginExport(ctx, actor, "Deleted Log", filter, audit.WriteDeletedFaxesCSV)
}

func (s *Service) beginExport(ctx context.Context, actor workspace.Actor, title string, filter audit.Filter, write exportWriter) (Export, error) {
	settings, err := s.getDownloadSettings(ctx, actor.WorkspaceID)
	if err != nil {
		return Export{}, err
	}
	export := Export{
		FileName: strings.ToLower(strings.ReplaceAll(title, " ", "-")) + time.Now().In(settings.location).Format("-2006-01-02") + ".csv",
		WriteCSV: func(output io.Writer) error { return write(ctx, s.Pool, filter, settings.location, output) },
	}
	return export, s.recordDownload(ctx, actor.WorkspaceID, newWorkspaceEvent(openapi.AuditEventKindExported, actor, "", title))
}
