package simulator

import (
	"crypto/sha256"
	"encoding/hex"
	"math/rand/v2"
	"slices"
	"sort"
	"time"
)

// Every method in this file requires Simulator.mutex.

const (
	statusNew        = "NEW"
	statusInProgress = "INPROGRESS"
	statusComplete   = "COMPLETE"
	statusError      = "ERROR"
	statusCanceled   = "CANCELED"
)

// app is one app ID, which has one valid token for all of its accounts.
type app struct {
	ID             string
	APIKey         string
	Token          string
	TokenExpiresAt time.Time
	// FirstUserID names the account whose faults apply to token requests, which have no user ID.
	FirstUserID string
}

type account struct {
	Account
	// received is ordered by CompletedAt and sent by acceptance. Both include deleted faxes.
	received []*fax
	sent     []*fax
	counts   RequestCounts

	faults Faults
	random *rand.Rand
	// faultsChanged is closed and replaced by SetFaults, which releases hanging requests.
	faultsChanged chan struct{}
}

type fax struct {
	ID           string
	UserID       string
	IsOutbound   bool
	RemoteNumber string
	// StationID is a byte slice so that invalid UTF-8 survives the journal.
	StationID    []byte
	PageCount    int
	DocumentHash string
	// CompletedAt is in the future while an outbound fax is unfinished.
	CompletedAt  time.Time
	IsDownloaded bool
	IsDeleted    bool

	Reference   string
	AcceptedAt  time.Time
	StartedAt   time.Time
	FinalStatus string
	ErrorCode   string
}

func (f *fax) getStatus(now time.Time) string {
	switch {
	case f.isFinished(now):
		return f.FinalStatus
	case now.Before(f.StartedAt):
		return statusNew
	}
	return statusInProgress
}

func (f *fax) isFinished(now time.Time) bool {
	return !f.IsOutbound || !now.Before(f.CompletedAt)
}

// change is one line of the journal. Each field that is set inserts or replaces its object.
type change struct {
	App      *app     `json:",omitempty"`
	Account  *Account `json:",omitempty"`
	Document []byte   `json:",omitempty"`
	Fax      *fax     `json:",omitempty"`
}

// commitChange is the only way in which persistent state changes.
func (s *Simulator) commitChange(entry change) error {
	if s.journal != nil {
		if err := s.journal.appendChange(entry); err != nil {
			return err
		}
	}
	s.applyChange(entry)
	return nil
}

func (s *Simulator) applyChange(entry change) {
	if entry.App != nil {
		s.apps[entry.App.ID] = entry.App
	}
	if entry.Account != nil {
		if s.accounts[entry.Account.UserID] == nil {
			s.accounts[entry.Account.UserID] = &account{faultsChanged: make(chan struct{})}
		}
		s.accounts[entry.Account.UserID].Account = *entry.Account
	}
	if entry.Fax != nil {
		if entry.Document != nil {
			s.documents[entry.Fax.DocumentHash] = entry.Document
		}
		s.putFax(entry.Fax)
	}
}

func (s *Simulator) putFax(record *fax) {
	if existing := s.faxes[record.ID]; existing != nil {
		*existing = *record
		return
	}
	s.faxes[record.ID] = record
	owner := s.accounts[record.UserID]
	if record.IsOutbound {
		owner.sent = append(owner.sent, record)
		return
	}
	owner.received = slices.Insert(owner.received, countCompletedBy(owner.received, record.CompletedAt), record)
}

// countCompletedBy returns how many of the ordered faxes completed at or before limit.
func countCompletedBy(faxes []*fax, limit time.Time) int {
	return sort.Search(len(faxes), func(index int) bool { return faxes[index].CompletedAt.After(limit) })
}

// addFax stores a copy of document unless an identical one is already stored.
func (s *Simulator) addFax(record *fax, document []byte) error {
	hash := sha256.Sum256(document)
	record.DocumentHash = hex.EncodeToString(hash[:])
	entry := change{Fax: record}
	if s.documents[record.DocumentHash] == nil {
		entry.Document = slices.Clone(document)
	}
	return s.commitChange(entry)
}

func (s *Simulator) updateFax(record *fax, modify func(*fax)) error {
	updated := *record
	modify(&updated)
	return s.commitChange(change{Fax: &updated})
}

func (s *Simulator) updateApp(record *app, modify func(*app)) error {
	updated := *record
	modify(&updated)
	return s.commitChange(change{App: &updated})
}
