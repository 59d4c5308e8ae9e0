// Package sample generates the faxes of the sample workspace, an imaging centre. Every name,
// number and record in them is fictitious.
package sample

import (
	"fmt"
	"time"
)

// The recipient of every sample fax.
const (
	WorkspaceName   = "Northgate Imaging"
	WorkspaceNumber = "+14155550100"
)

// State is what the team is meant to have done with a fax. The caller applies it.
type State string

// StateArchived is a fax that was viewed and archived without a reply.
const (
	StateNew            State = "new"
	StateViewed         State = "viewed"
	StateRepliedByFax   State = "replied_fax"
	StateRepliedByPhone State = "replied_phone"
	StateRepliedByText  State = "replied_text"
	StateArchived       State = "archived"
	StateSpam           State = "spam"
)

// Fax is one received fax.
type Fax struct {
	Sender     Sender
	Title      string
	ReceivedAt time.Time
	PageCount  int
	PDF        []byte
	State      State
}

// GenerateFaxes returns the faxes of the two weeks up to now, newest first. Times of day are in
// the location of now, and the same now gives the same result.
func GenerateFaxes(now time.Time) ([]Fax, error) {
	faxes := make([]Fax, 0, len(schedule))
	for index, entry := range schedule {
		fax := Fax{
			Sender:     entry.sender,
			Title:      entry.template.title,
			ReceivedAt: computeReceivedAt(entry, now),
			PageCount:  entry.pageCount,
			State:      entry.state,
		}
		var err error
		if fax.PDF, err = renderFax(fax, entry.template, index); err != nil {
			return nil, fmt.Errorf("render sample fax %d: %w", index, err)
		}
		faxes = append(faxes, fax)
	}
	return faxes, nil
}

func computeReceivedAt(entry scheduleEntry, now time.Time) time.Time {
	scheduled, newest := entry.getTime(now), schedule[0].getTime(now)
	if entry.daysAgo > 0 || newest.Before(now) {
		return scheduled
	}
	// Early in the morning, today's faxes are compressed into the hours that have passed.
	midnight := scheduleEntry{}.getTime(now)
	fraction := scheduled.Sub(midnight).Seconds() / (newest.Sub(midnight) + time.Hour).Seconds()
	return midnight.Add(time.Duration(fraction * float64(now.Sub(midnight)))).Truncate(time.Second)
}
