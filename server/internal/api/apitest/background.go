package apitest

import (
	"sync"

	"github.com/riverqueue/river"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/database"
)

// CountRows returns the number of rows of source, which is a table with an optional WHERE clause.
func (s *Server) CountRows(source string, arguments ...any) int {
	s.t.Helper()
	rowCount, err := database.QueryValue[int](s.t.Context(), s.App.Pool, "SELECT count(*) FROM "+source, arguments...)
	require.NoError(s.t, err)
	return rowCount
}

// RunJob enqueues args, then calls WaitForJobs.
func (s *Server) RunJob(args river.JobArgs) {
	s.t.Helper()
	_, err := s.App.Jobs.Insert(s.t.Context(), args, nil)
	require.NoError(s.t, err)
	s.WaitForJobs(args)
}

// WaitForJobs waits until every job of the kind of args has finished, retries included.
func (s *Server) WaitForJobs(args river.JobArgs) {
	s.t.Helper()
	WaitUntil(s.t, args.Kind()+" jobs have finished", func() bool {
		return s.CountRows("river_job WHERE kind = $1 AND finalized_at IS NULL", args.Kind()) == 0
	})
}

// WaitForJobFailure waits until a job of the kind of args has recorded a failed attempt.
func (s *Server) WaitForJobFailure(args river.JobArgs) {
	s.t.Helper()
	WaitUntil(s.t, "a "+args.Kind()+" job has failed", func() bool {
		return s.CountRows("river_job WHERE kind = $1 AND errors IS NOT NULL", args.Kind()) > 0
	})
}

// CountStatuses makes requestCount concurrent requests and counts the responses by status.
func CountStatuses(requestCount int, request func() Response) map[int]int {
	responses := make([]Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = request() })
	}
	group.Wait()
	countByStatus := map[int]int{}
	for _, response := range responses {
		countByStatus[response.Status]++
	}
	return countByStatus
}
