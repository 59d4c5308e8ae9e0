package simulator

import (
	"cmp"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"time"
)

const (
	maxPageSize     = 100
	timestampLayout = "2006-01-02T15:04:05.000-0700"
	// misspeltInProgress is how the provider's specification spells the filter value.
	misspeltInProgress = "INPROGESS" //nolint:misspell // The provider's spelling.
)

type listQuery struct {
	offset, limit int
	// The bounds are inclusive, and zero when absent.
	minCompletedAt, maxCompletedAt time.Time
	imageDownloaded                string
}

func (s *Simulator) parseListQuery(current call) (listQuery, error) {
	offset, offsetErr := strconv.ParseUint(cmp.Or(current.Header.Get("pagination-offset"), "0"), 10, 31)
	limit, limitErr := strconv.Atoi(cmp.Or(current.Header.Get("pagination-limit"), strconv.Itoa(maxPageSize)))
	if offsetErr != nil || limitErr != nil || limit < 1 || limit > maxPageSize {
		return listQuery{}, fmt.Errorf("pagination-offset must be at least 0, and pagination-limit 1 to %d", maxPageSize)
	}
	var exclusion time.Duration
	if s.behavior.has(TimeBoundsExclusive) {
		exclusion = time.Millisecond
	}
	parameters := current.URL.Query()
	minCompletedAt, minErr := parseBound(parameters.Get("min_completed_timestamp"), exclusion)
	maxCompletedAt, maxErr := parseBound(parameters.Get("max_completed_timestamp"), -exclusion)
	return listQuery{
		offset: int(offset), limit: limit, minCompletedAt: minCompletedAt, maxCompletedAt: maxCompletedAt,
		imageDownloaded: parameters.Get("image_downloaded"),
	}, errors.Join(minErr, maxErr)
}

func parseBound(value string, adjustment time.Duration) (time.Time, error) {
	if value == "" {
		return time.Time{}, nil
	}
	bound, err := time.Parse(timestampLayout, value)
	return bound.Add(adjustment), err
}

func (s *Simulator) listReceived(current call) response {
	query, err := s.parseListQuery(current)
	if err != nil {
		return newErrorResponse(http.StatusBadRequest, err.Error())
	}
	faxes := current.owner.received
	if !query.maxCompletedAt.IsZero() {
		faxes = faxes[:countCompletedBy(faxes, query.maxCompletedAt)]
	}
	faxes = faxes[countCompletedBy(faxes, query.minCompletedAt.Add(-time.Nanosecond)):]
	return s.newListResponse(faxes, query, func(*fax) bool { return true })
}

func (s *Simulator) listSent(current call) response {
	query, err := s.parseListQuery(current)
	if err != nil {
		return newErrorResponse(http.StatusBadRequest, err.Error())
	}
	status, err := s.parseStatusFilter(current.URL.Query().Get("transmission_status"))
	if err != nil {
		return newErrorResponse(http.StatusBadRequest, err.Error())
	}
	reference := current.URL.Query().Get("client_reference_id")
	if s.behavior.has(ReferenceFilterIgnored) {
		reference = ""
	}
	now := s.getNow()
	return s.newListResponse(current.owner.sent, query, func(record *fax) bool {
		return (status == "" || record.getStatus(now) == status) &&
			(reference == "" || record.Reference == reference) &&
			query.matchesBounds(record, now)
	})
}

// matchesBounds is false for an unfinished fax under any bound, since it has no completion time.
func (q listQuery) matchesBounds(record *fax, now time.Time) bool {
	if !record.isFinished(now) {
		return q.minCompletedAt.IsZero() && q.maxCompletedAt.IsZero()
	}
	return !record.CompletedAt.Before(q.minCompletedAt) &&
		(q.maxCompletedAt.IsZero() || !record.CompletedAt.After(q.maxCompletedAt))
}

// parseStatusFilter returns the status to list, or "" for all.
func (s *Simulator) parseStatusFilter(filter string) (string, error) {
	inProgressSpelling := statusInProgress
	if s.behavior.has(StatusFilterMisspelt) {
		inProgressSpelling = misspeltInProgress
	}
	switch filter {
	case statusNew, statusComplete, statusError, statusCanceled:
		return filter, nil
	case inProgressSpelling:
		return statusInProgress, nil
	case "":
		if s.behavior.has(UnfilteredSentOnlyComplete) {
			return statusComplete, nil
		}
		if !s.behavior.has(UnfilteredSent400) {
			return "", nil
		}
	}
	return "", fmt.Errorf("invalid transmission_status %q", filter)
}

// newListResponse pages through faxes from the last to the first.
func (s *Simulator) newListResponse(faxes []*fax, query listQuery, matches func(*fax) bool) response {
	var records []object
	skipCount := query.offset
	for _, record := range slices.Backward(faxes) {
		matchesFlag := query.imageDownloaded == "" || query.imageDownloaded == strconv.FormatBool(record.IsDownloaded)
		if !s.isVisible(record) || !matchesFlag || !matches(record) {
			continue
		}
		if skipCount > 0 {
			skipCount--
			continue
		}
		if records = append(records, s.buildListRecord(record)); len(records) == query.limit {
			break
		}
	}
	if len(records) == 0 {
		return s.newEmptyListResponse()
	}
	firstRecord := query.offset + 1
	if s.behavior.has(FirstRecordZeroBased) {
		firstRecord--
	}
	return newJSONResponse(http.StatusOK, object{
		"first_record": firstRecord, "last_record": firstRecord + len(records) - 1, "faxes": records,
	})
}

func (s *Simulator) newEmptyListResponse() response {
	body := object{"first_record": 0, "last_record": 0, "faxes": []object{}}
	switch {
	case s.behavior.has(EmptyList204):
		return response{statusCode: http.StatusNoContent}
	case s.behavior.has(EmptyList404):
		return newErrorResponse(http.StatusNotFound, "no faxes found")
	case s.behavior.has(EmptyListAbsent):
		delete(body, "faxes")
	case s.behavior.has(EmptyListNull):
		body["faxes"] = nil
	}
	return newJSONResponse(http.StatusOK, body)
}
