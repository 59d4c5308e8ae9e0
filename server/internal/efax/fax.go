package efax

import (
	"encoding/json"
	"errors"
	"strconv"
	"strings"
	"time"
	"unicode"
)

const maxTextLength = 256

// Fax is the provider's record of a received or sent fax. Only ID is always set: a field that the
// provider omitted or garbled has its zero value. Every string is safe to store in PostgreSQL.
type Fax struct {
	ID          string
	PageCount   int
	CompletedAt time.Time
	// CallerID and DestinationNumber are in the provider's format; see phone.ParseCallerID.
	CallerID          string
	DestinationNumber string
	// StationID is the name that the sending machine gave itself.
	StationID string
	// DestinationStationID is the name that the receiving machine gave itself.
	DestinationStationID string
	DurationSeconds      int
	// IsStored is false when the provider no longer has the image, as after a deletion.
	IsStored bool
	// Reference is the SendRequest.Reference of a sent fax.
	Reference string
	Status    Status
	// FailureMessage tells a user why the Status is StatusFailed or StatusCanceled.
	FailureMessage string
}

type faxRecord struct {
	FaxID              scalar `json:"fax_id"`
	Pages              scalar `json:"pages"`
	FaxStatus          scalar `json:"fax_status"`
	CompletedTimestamp scalar `json:"completed_timestamp"`
	OriginatingNumber  scalar `json:"originating_fax_number"`
	DestinationNumber  scalar `json:"destination_fax_number"`
	OriginatingTSID    scalar `json:"originating_fax_tsid"`
	DestinationCSID    scalar `json:"destination_fax_csid"`
	Duration           scalar `json:"duration"`
	TransmissionData   struct {
		Status    scalar `json:"transmission_status"`
		ErrorCode scalar `json:"error_code"`
	} `json:"transmission_data"`
	ClientData         clientData `json:"client_data"`
	ClientTrackingData clientData `json:"client_tracking_data"`
}

type clientData struct {
	ReferenceID scalar `json:"client_reference_id"`
}

// decodeFax reports false for a record that has no fax_id.
func decodeFax(data []byte) (Fax, bool) {
	var record faxRecord
	// After a type mismatch, such as an array for transmission_data, the other fields are still set.
	if err := json.Unmarshal(data, &record); err != nil {
		if _, isTypeMismatch := errors.AsType[*json.UnmarshalTypeError](err); !isTypeMismatch {
			return Fax{}, false
		}
	}
	reference := record.ClientData.ReferenceID
	if reference == "" {
		reference = record.ClientTrackingData.ReferenceID
	}
	status := parseStatus(string(record.TransmissionData.Status))
	return Fax{
		ID:                   string(record.FaxID),
		PageCount:            record.Pages.toCount(),
		CompletedAt:          record.CompletedTimestamp.toTime(),
		CallerID:             string(record.OriginatingNumber),
		DestinationNumber:    string(record.DestinationNumber),
		StationID:            string(record.OriginatingTSID),
		DestinationStationID: string(record.DestinationCSID),
		DurationSeconds:      record.Duration.toCount(),
		IsStored:             record.FaxStatus != "NOT_STORED",
		Reference:            string(reference),
		Status:               status,
		FailureMessage:       describeFailure(status, string(record.TransmissionData.ErrorCode)),
	}, record.FaxID != ""
}

// scalar is a JSON string or number as sanitised text. Any other JSON value decodes as "".
type scalar string

func (s *scalar) UnmarshalJSON(data []byte) error {
	var text string
	var number json.Number
	if json.Unmarshal(data, &text) != nil && json.Unmarshal(data, &number) == nil {
		text = number.String()
	}
	*s = scalar(sanitizeText(text))
	return nil
}

// toCount returns 0 unless s is a non-negative integer that fits a PostgreSQL integer.
func (s scalar) toCount() int {
	count, err := strconv.ParseUint(string(s), 10, 31)
	if err != nil {
		return 0
	}
	return int(count)
}

func (s scalar) toTime() time.Time {
	for _, layout := range []string{"2006-01-02T15:04:05Z0700", time.RFC3339} {
		if parsed, err := time.Parse(layout, string(s)); err == nil {
			return parsed.UTC()
		}
	}
	return time.Time{}
}

// sanitizeText removes control and format characters, including NUL and direction overrides, and
// the U+FFFD that encoding/json substitutes for invalid UTF-8.
func sanitizeText(text string) string {
	characters := []rune(strings.Map(func(character rune) rune {
		if unicode.IsControl(character) || unicode.Is(unicode.Cf, character) || character == unicode.ReplacementChar {
			return -1
		}
		return character
	}, text))
	return strings.TrimSpace(string(characters[:min(len(characters), maxTextLength)]))
}
