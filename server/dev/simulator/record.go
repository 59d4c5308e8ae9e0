package simulator

import (
	"strings"
	"time"
)

// Every method in this file requires Simulator.mutex.

const secondsPerPage = 20

func (s *Simulator) isVisible(record *fax) bool {
	return !record.IsDeleted || s.behavior.has(DeleteKeepsRecord)
}

func (s *Simulator) buildListRecord(record *fax) object {
	if s.behavior.has(ReferenceInTrackingData) {
		return s.buildRecord(record, "client_tracking_data")
	}
	return s.buildRecord(record, "client_data")
}

func (s *Simulator) buildMetadataRecord(record *fax) object {
	fields := s.buildRecord(record, "client_tracking_data")
	fields["direction"] = "INBOUND"
	if record.IsOutbound {
		fields["direction"] = "OUTBOUND"
	}
	return fields
}

func (s *Simulator) buildRecord(record *fax, referenceKey string) object {
	now := s.getNow()
	fields := object{
		"fax_id":           record.ID,
		"size":             len(s.documents[record.DocumentHash]),
		"duration":         record.PageCount * secondsPerPage,
		"pages":            record.PageCount,
		"image_downloaded": record.IsDownloaded,
		"fax_status":       "STORED",
	}
	if record.IsDeleted {
		fields["fax_status"] = "NOT_STORED"
	}
	if record.isFinished(now) {
		fields["completed_timestamp"] = s.formatTimestamp(record.CompletedAt)
	}
	ownNumber := formatRecordNumber(s.accounts[record.UserID].Number)
	if !record.IsOutbound {
		fields["originating_fax_number"] = s.formatCallerID(record.RemoteNumber)
		fields["originating_fax_tsid"] = string(record.StationID)
		fields["destination_fax_number"] = ownNumber
		return fields
	}
	fields["originating_fax_number"] = ownNumber
	fields["destination_fax_number"] = formatRecordNumber(record.RemoteNumber)
	if record.getStatus(now) == statusComplete {
		fields["destination_fax_csid"] = record.RemoteNumber
	}
	fields["transmission_data"] = s.buildTransmissionData(record, now)
	fields[referenceKey] = object{"client_reference_id": record.Reference}
	return fields
}

func (s *Simulator) buildTransmissionData(record *fax, now time.Time) object {
	status := record.getStatus(now)
	fields := object{"transmission_status": status, "billable_retries": 0, "error_code": "", "error_message": ""}
	switch {
	case status == statusComplete && !s.behavior.has(SuccessCodeEmpty):
		fields["error_code"] = "SFAX"
	case status == statusError || status == statusCanceled:
		fields["error_code"], fields["error_message"] = record.ErrorCode, "simulated failure "+record.ErrorCode
	}
	return fields
}

func (s *Simulator) formatTimestamp(timestamp time.Time) string {
	switch {
	case s.behavior.has(TimestampZ):
		return timestamp.Format("2006-01-02T15:04:05.000Z")
	case s.behavior.has(TimestampColonOffset):
		return timestamp.Format("2006-01-02T15:04:05.000-07:00")
	}
	return timestamp.Format(timestampLayout)
}

// formatCallerID returns a string, or nil for a JSON null.
func (s *Simulator) formatCallerID(callerID string) any {
	switch {
	case s.behavior.has(CallerIDEmpty):
		return ""
	case s.behavior.has(CallerIDNull):
		return nil
	case s.behavior.has(CallerIDText):
		return "unavailable"
	}
	number, isNumber := parseDestination(callerID)
	switch {
	case isNumber && s.behavior.has(CallerIDElevenDigits):
		return formatRecordNumber(number)
	case isNumber && s.behavior.has(CallerIDTenDigits):
		return formatShortNumber(number)
	case isNumber && s.behavior.has(CallerIDPlusSign):
		return number
	}
	return callerID
}

// formatRecordNumber gives the country code without a plus sign.
func formatRecordNumber(number string) string {
	return strings.TrimPrefix(number, "+")
}

// formatShortNumber also leaves out the country code of a North American number.
func formatShortNumber(number string) string {
	return formatRecordNumber(strings.TrimPrefix(number, "+1"))
}
