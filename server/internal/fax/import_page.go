package fax

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/riverqueue/river"

	"faxroom/server/internal/efax"
	"faxroom/server/internal/job"
	"faxroom/server/internal/workspace"
)

const (
	// maxListingDelay is how late the provider may list a fax that is not on its newest page.
	maxListingDelay = 24 * time.Hour
	// offsetStep is less than a page, because a deletion at the provider shifts the later offsets.
	offsetStep = efax.MaxPageSize - 20

	maxProviderRetryDelay = 15 * time.Minute
)

type importResult struct {
	// nextPage is nil if no older page can hold an unknown fax.
	nextPage *job.ImportFaxes
	// isOldestNew means that unknown faxes probably continue on nextPage.
	isOldestNew bool
}

func (s *Service) importFaxes(ctx context.Context, page *river.Job[job.ImportFaxes]) error {
	result, err := s.importPage(ctx, page.Args)
	if err != nil {
		return s.snoozeUntilProviderRecovers(ctx, page.Kind, page.CreatedAt, err)
	}
	if result.nextPage != nil {
		_, err = s.Jobs.Insert(ctx, *result.nextPage, nil)
	}
	return err
}

// importPage lists one page of received faxes and stores the unknown ones.
func (s *Service) importPage(ctx context.Context, current job.ImportFaxes) (importResult, error) {
	var page efax.Page
	err := s.Workspaces.CallProvider(ctx, current.WorkspaceID, func(auth efax.Auth) (err error) {
		page, err = s.Provider.ListReceived(ctx, auth, efax.ListOptions{MaxCompletedAt: current.MaxCompletedAt, Offset: current.Offset})
		return err
	})
	if errors.Is(err, efax.ErrForbidden) {
		err = errors.Join(err, workspace.ErrCredentialsRefused, s.Workspaces.SetCredentialRefused(ctx, current.WorkspaceID, true))
	}
	if err != nil {
		return importResult{}, err
	}
	if page.MalformedCount > 0 {
		s.Logger.WarnContext(ctx, "provider listed faxes without an ID", "workspace_id", current.WorkspaceID, "count", page.MalformedCount)
	}
	storedIDs, err := s.storeReceivedFaxes(ctx, current.WorkspaceID, page.Faxes)
	if err != nil || !page.IsFull || len(page.Faxes) == 0 {
		return importResult{}, err
	}
	isOldestNew := slices.Contains(storedIDs, page.Faxes[len(page.Faxes)-1].ID)
	return importResult{nextPage: getNextImportPage(current, page.Faxes, isOldestNew), isOldestNew: isOldestNew}, nil
}

// getNextImportPage returns the page after a full one, or nil. It pages by timestamp, which new
// arrivals do not shift, and by offset only within a page's worth of equal timestamps.
func getNextImportPage(current job.ImportFaxes, records []efax.Fax, isOldestNew bool) *job.ImportFaxes {
	next := current
	next.Offset += offsetStep
	var oldestAt time.Time
	for _, record := range records {
		if !record.CompletedAt.IsZero() && (oldestAt.IsZero() || record.CompletedAt.Before(oldestAt)) {
			oldestAt = record.CompletedAt
		}
	}
	if oldestAt.IsZero() {
		return &next
	}
	if earlierBound := oldestAt.Add(-maxListingDelay); isOldestNew && earlierBound.Before(next.MinCompletedAt) {
		next.MinCompletedAt = earlierBound
	}
	if oldestAt.Before(next.MinCompletedAt) {
		return nil
	}
	// The extra millisecond keeps the ties of oldestAt in range if the bound is exclusive.
	if bound := oldestAt.Add(time.Millisecond); current.MaxCompletedAt.IsZero() || bound.Before(current.MaxCompletedAt) {
		next.MaxCompletedAt, next.Offset = bound, 0
	}
	return &next
}

// snoozeUntilProviderRecovers is the result of a job that failed with err and must outlast any outage.
// A snooze uses up no attempt, and its delay grows with the job's age.
func (s *Service) snoozeUntilProviderRecovers(ctx context.Context, jobKind string, createdAt time.Time, err error) error {
	switch {
	case errors.Is(err, workspace.ErrClosed):
		return nil
	case errors.Is(err, efax.ErrRejected):
		return err
	}
	s.Logger.WarnContext(ctx, "job postponed", "kind", jobKind, "error", err)
	delay := min(max(time.Since(createdAt)/2, time.Second), maxProviderRetryDelay)
	return river.JobSnooze(max(delay, efax.GetRetryAfter(err)))
}
