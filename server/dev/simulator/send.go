package simulator

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"strings"

	"github.com/google/uuid"
)

// maxDestinationCount is the number of recipients after which the provider ignores the rest.
const maxDestinationCount = 50

var destinationPattern = regexp.MustCompile(`^(\+?1\d{10}|\+[2-9]\d{6,14})$`)

type sendRequest struct {
	Destinations []struct {
		FaxNumber string `json:"fax_number"`
	} `json:"destinations"`
	Documents []struct {
		Type    string `json:"document_type"`
		Content []byte `json:"document_content"`
	} `json:"documents"`
	ClientData struct {
		ReferenceID string `json:"client_reference_id"`
	} `json:"client_data"`
}

// parseDestination accepts only the documented forms, and returns E.164.
func parseDestination(number string) (string, bool) {
	return "+" + strings.TrimPrefix(number, "+"), destinationPattern.MatchString(number)
}

func parseSendRequest(current call) (sendRequest, error) {
	var send sendRequest
	if !strings.HasPrefix(current.Header.Get("Content-Type"), "application/json") {
		return send, errors.New("the Content-Type must be application/json")
	}
	if err := json.Unmarshal(current.body, &send); err != nil {
		return send, err
	}
	if len(send.Destinations) == 0 {
		return send, errors.New("destinations is empty")
	}
	send.Destinations = send.Destinations[:min(len(send.Destinations), maxDestinationCount)]
	for _, destination := range send.Destinations {
		if _, isValid := parseDestination(destination.FaxNumber); !isValid {
			return send, fmt.Errorf("invalid fax_number %q", destination.FaxNumber)
		}
	}
	// The provider takes more types and up to 25 documents, but a Transmission holds one PDF.
	if len(send.Documents) != 1 || send.Documents[0].Type != string(FormatPDF) {
		return send, errors.New("the simulator takes exactly one document, with document_type PDF")
	}
	return send, checkSendablePDF(send.Documents[0].Content)
}

// sendFax never deduplicates: the provider has no idempotency key.
func (s *Simulator) sendFax(current call) response {
	send, err := parseSendRequest(current)
	if err != nil {
		return newErrorResponse(http.StatusBadRequest, err.Error())
	}
	document := send.Documents[0].Content
	now := s.getNow()
	var accepted []object
	for _, destination := range send.Destinations {
		toNumber, _ := parseDestination(destination.FaxNumber)
		record := &fax{
			ID:           uuid.NewString(),
			UserID:       current.owner.UserID,
			IsOutbound:   true,
			RemoteNumber: toNumber,
			PageCount:    countPDFPages(document),
			Reference:    send.ClientData.ReferenceID,
			AcceptedAt:   now,
			StartedAt:    now.Add(s.options.NewDuration),
			CompletedAt:  now.Add(s.options.NewDuration + s.options.InProgressDuration),
			FinalStatus:  statusComplete,
		}
		if current.owner.faults.SendFault == SendFaultBusy {
			record.FinalStatus, record.ErrorCode = statusError, "E41"
		}
		if err := s.addFax(record, document); err != nil {
			return newInternalErrorResponse(err)
		}
		accepted = append(accepted, object{"fax_id": record.ID, "destination_fax_number": formatShortNumber(toNumber)})
	}
	return newJSONResponse(http.StatusCreated, accepted)
}

func (s *Simulator) cancelFax(_ call, record *fax) response {
	now := s.getNow()
	if record.isFinished(now) {
		return newErrorResponse(http.StatusConflict, "fax has already completed")
	}
	return s.respondToUpdate(record, http.StatusAccepted, func(updated *fax) {
		updated.CompletedAt, updated.FinalStatus, updated.ErrorCode = now, statusCanceled, "E45"
	})
}
