package simulator

import (
	"cmp"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// Account is the four values that a user enters in Setup. Number is in E.164.
type Account struct {
	AppID  string `json:"appId"`
	APIKey string `json:"apiKey"`
	UserID string `json:"userId"`
	Number string `json:"number"`
}

// InboundFax is a fax for an account to receive.
type InboundFax struct {
	// Document is a PDF or a TIFF. It is not validated, so it can be corrupt.
	Document []byte `json:"document"`
	// CallerID and StationID are reported verbatim.
	CallerID  string `json:"callerId"`
	StationID string `json:"stationId"`
	// CompletedAt defaults to now.
	CompletedAt time.Time `json:"completedAt,omitzero"`
	// PageCount defaults to the number of page objects visible in a PDF, else 1.
	PageCount int `json:"pageCount"`
}

// Transmission is a send that the simulator accepted.
type Transmission struct {
	FaxID string `json:"faxId"`
	// ToNumber is in E.164.
	ToNumber  string `json:"toNumber"`
	PDF       []byte `json:"pdfBase64"`
	Reference string `json:"reference"`
	// Status is NEW, INPROGRESS, COMPLETE, ERROR or CANCELED.
	Status     string    `json:"status"`
	AcceptedAt time.Time `json:"acceptedAt"`
}

// FaxState is what clients have done to a fax.
type FaxState struct {
	IsDownloaded bool `json:"isDownloaded"`
	IsDeleted    bool `json:"isDeleted"`
}

// RequestCounts counts an account's requests since the simulator started, failed ones included.
// Token requests count for the first account of their app ID.
type RequestCounts struct {
	Token int `json:"token"`
	List  int `json:"list"`
	Image int `json:"image"`
	Send  int `json:"send"`
	Other int `json:"other"`
}

// NewAccount returns an Account for number with unique random credentials.
func NewAccount(number string) Account {
	return Account{AppID: uuid.NewString(), APIKey: uuid.NewString(), UserID: uuid.NewString(), Number: number}
}

// AddAccount creates an account, or updates the one with the same UserID and keeps its faxes.
// Accounts with the same AppID share one API key and one token.
func (s *Simulator) AddAccount(added Account) error {
	if added.AppID == "" || added.APIKey == "" || added.UserID == "" || added.Number == "" {
		return errors.New("account needs AppID, APIKey, UserID and Number")
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	entry := change{Account: &added}
	if existing := s.apps[added.AppID]; existing == nil {
		entry.App = &app{ID: added.AppID, APIKey: added.APIKey, FirstUserID: added.UserID}
	} else if existing.APIKey != added.APIKey {
		entry.App = &app{ID: added.AppID, APIKey: added.APIKey, FirstUserID: existing.FirstUserID}
	}
	return s.commitChange(entry)
}

// SetAPIKey replaces the API key of appID and invalidates its token.
func (s *Simulator) SetAPIKey(appID, apiKey string) error {
	return s.modifyApp(appID, func(updated *app) { updated.APIKey, updated.Token = apiKey, "" })
}

// InvalidateToken has the effect of another system requesting a token for appID.
func (s *Simulator) InvalidateToken(appID string) error {
	return s.modifyApp(appID, func(updated *app) { updated.Token = "" })
}

func (s *Simulator) modifyApp(appID string, modify func(*app)) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.apps[appID] == nil {
		return fmt.Errorf("app ID %q: %w", appID, ErrNotFound)
	}
	return s.updateApp(s.apps[appID], modify)
}

// ReceiveFax delivers a fax to the account with userID and returns the provider's ID for it.
func (s *Simulator) ReceiveFax(userID string, inbound InboundFax) (faxID string, err error) {
	record := &fax{
		ID:           uuid.NewString(),
		UserID:       userID,
		RemoteNumber: inbound.CallerID,
		StationID:    []byte(inbound.StationID),
		PageCount:    inbound.PageCount,
	}
	if record.PageCount == 0 {
		record.PageCount = countPDFPages(inbound.Document)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if _, err := s.getAccount(userID); err != nil {
		return "", err
	}
	record.CompletedAt = cmp.Or(inbound.CompletedAt, s.getNow()).UTC().Truncate(time.Millisecond)
	return record.ID, s.addFax(record, inbound.Document)
}

// ListTransmissions returns every send that the account accepted, oldest first, deleted ones
// included. The caller must not modify a PDF.
func (s *Simulator) ListTransmissions(userID string) ([]Transmission, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	owner, err := s.getAccount(userID)
	if err != nil {
		return nil, err
	}
	transmissions := make([]Transmission, 0, len(owner.sent))
	for _, record := range owner.sent {
		transmissions = append(transmissions, Transmission{
			FaxID:      record.ID,
			ToNumber:   record.RemoteNumber,
			PDF:        s.documents[record.DocumentHash],
			Reference:  record.Reference,
			Status:     record.getStatus(s.getNow()),
			AcceptedAt: record.AcceptedAt,
		})
	}
	return transmissions, nil
}

// GetFaxState tells whether a client has downloaded or deleted the fax with faxID.
func (s *Simulator) GetFaxState(faxID string) (FaxState, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	record := s.faxes[faxID]
	if record == nil {
		return FaxState{}, fmt.Errorf("fax %q: %w", faxID, ErrNotFound)
	}
	return FaxState{IsDownloaded: record.IsDownloaded, IsDeleted: record.IsDeleted}, nil
}

// GetRequestCounts returns the RequestCounts of the account with userID.
func (s *Simulator) GetRequestCounts(userID string) (RequestCounts, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	owner, err := s.getAccount(userID)
	if err != nil {
		return RequestCounts{}, err
	}
	return owner.counts, nil
}

// getAccount requires Simulator.mutex.
func (s *Simulator) getAccount(userID string) (*account, error) {
	if s.accounts[userID] == nil {
		return nil, fmt.Errorf("user ID %q: %w", userID, ErrNotFound)
	}
	return s.accounts[userID], nil
}
