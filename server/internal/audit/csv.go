package audit

import (
	"context"
	"encoding/csv"
	"io"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"faxroom/server/internal/database"
	"faxroom/server/internal/keyset"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/phone"
)

const (
	// exportBatchSize bounds an export's memory. No connection is held while a batch is written.
	exportBatchSize = 2000
	// byteOrderMark makes Excel read the file as UTF-8.
	byteOrderMark = "\uFEFF"
)

// WriteEventsCSV writes the events that match filter, with times in location.
func WriteEventsCSV(ctx context.Context, querier database.Querier, filter Filter, location *time.Location, output io.Writer) error {
	header := []string{"Time (" + location.String() + ")", "Event", "By", "Number", "Pages", "Details", "Fax ID"}
	return eventTable.writeCSV(ctx, querier, filter, output, header, func(event openapi.AuditEvent) []string {
		pageCount := ""
		if event.FaxID != nil {
			pageCount = strconv.Itoa(event.Pages)
		}
		return []string{
			formatTime(event.At, location), describeKind(event), describeActor(event), phone.Format(event.RemoteNumber),
			pageCount, describeDetail(event), formatID(event.FaxID),
		}
	})
}

// WriteDeletedFaxesCSV writes the Deleted Log's entries that match filter, with times in location.
func WriteDeletedFaxesCSV(ctx context.Context, querier database.Querier, filter Filter, location *time.Location, output io.Writer) error {
	zone := " (" + location.String() + ")"
	header := []string{"Deleted" + zone, "Deleted by", "Direction", "Number", "Received or sent" + zone, "Pages", "Category", "Provider's fax ID"}
	return deletedFaxTable.writeCSV(ctx, querier, filter, output, header, func(entry openapi.DeletedFaxLog) []string {
		return []string{
			formatTime(entry.DeletedAt, location), entry.DeletedByName, directionLabels[entry.Direction], phone.Format(entry.RemoteNumber),
			formatTime(entry.ReceivedAt, location), strconv.Itoa(entry.Pages), categoryLabels[entry.Category], entry.ProviderFaxID,
		}
	})
}

func (table logTable[Row]) writeCSV(
	ctx context.Context, querier database.Querier, filter Filter, output io.Writer, header []string, formatRow func(Row) []string,
) error {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	records := [][]string{header}
	for position := keyset.FirstPosition; ; records = records[:0] {
		rows, err := table.queryRows(ctx, querier, filter, position, " LIMIT "+strconv.Itoa(exportBatchSize))
		if err != nil {
			return err
		}
		for _, row := range rows {
			records, position = append(records, escapeFormulas(formatRow(row))), table.getPosition(row)
		}
		if err := writer.WriteAll(records); err != nil || len(rows) < exportBatchSize {
			return err
		}
	}
}

// escapeFormulas puts an apostrophe before each cell that a spreadsheet would evaluate.
func escapeFormulas(cells []string) []string {
	for index, cell := range cells {
		if strings.IndexAny(strings.TrimSpace(cell), "=+-@＝＋－＠") == 0 {
			cells[index] = "'" + cell
		}
	}
	return cells
}

// formatTime uses the layout that spreadsheets read as a date in every locale.
func formatTime(at time.Time, location *time.Location) string {
	return at.In(location).Format(time.DateTime)
}

func formatID(id *uuid.UUID) string {
	if id == nil {
		return ""
	}
	return id.String()
}
