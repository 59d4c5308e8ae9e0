package api

import (
	"io"
	"net/http"
	"sync"

	"github.com/google/uuid"

	"faxroom/server/internal/apperror"
)

const (
	// Uploads stay in memory until their fax is stored, so their total on an instance is bounded.
	maxTotalUploadBytes = 4 * maxUploadBytes
	// A workspace gets half, so that its uploads cannot block every other workspace's.
	maxWorkspaceUploadBytes = maxTotalUploadBytes / 2
	// minUploadWeight stands for the pages that even a small request renders.
	minUploadWeight = 1 << 20
)

var errTooManyUploads = apperror.New(apperror.CodeRateLimited, "Too many faxes are being uploaded right now. Try again in a moment.")

// uploadBudget counts the bytes of the uploads in progress. The zero value is ready to use.
type uploadBudget struct {
	mutex            sync.Mutex
	totalBytes       int64
	bytesByWorkspace map[uuid.UUID]int64
}

// admitUploads refuses an upload that does not fit in the budget. It needs the request's actor.
func (s *Server) admitUploads(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if limitsByRoute[r.Pattern] != uploadLimits {
			next.ServeHTTP(w, r)
			return
		}
		workspaceID, byteCount := getActor(r.Context()).WorkspaceID, max(r.ContentLength, minUploadWeight)
		if r.ContentLength < 0 {
			byteCount = maxUploadBytes
		}
		if !s.uploads.tryReserve(workspaceID, byteCount) {
			// A client that is still sending would see a broken connection instead of the refusal.
			_, _ = io.Copy(io.Discard, r.Body)
			s.writeError(w, r, errTooManyUploads)
			return
		}
		defer s.uploads.release(workspaceID, byteCount)
		next.ServeHTTP(w, r)
	})
}

func (b *uploadBudget) tryReserve(workspaceID uuid.UUID, byteCount int64) bool {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.totalBytes+byteCount > maxTotalUploadBytes || b.bytesByWorkspace[workspaceID]+byteCount > maxWorkspaceUploadBytes {
		return false
	}
	if b.bytesByWorkspace == nil {
		b.bytesByWorkspace = map[uuid.UUID]int64{}
	}
	b.totalBytes += byteCount
	b.bytesByWorkspace[workspaceID] += byteCount
	return true
}

func (b *uploadBudget) release(workspaceID uuid.UUID, byteCount int64) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.totalBytes -= byteCount
	if b.bytesByWorkspace[workspaceID] -= byteCount; b.bytesByWorkspace[workspaceID] == 0 {
		delete(b.bytesByWorkspace, workspaceID)
	}
}
