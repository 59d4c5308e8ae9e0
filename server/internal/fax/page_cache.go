package fax

import (
	"context"
	"time"

	"github.com/google/uuid"

	"faxroom/server/internal/database"
)

const pageCacheCleanInterval = time.Minute

// RunPageCacheCleaner cleans this instance's page cache until ctx ends. It is not a job, because
// a job runs on one instance and each instance has its own cache.
func (s *Service) RunPageCacheCleaner(ctx context.Context) {
	// Pruning removes the pages of faxes that were deleted more than a day ago.
	cleanedAt := time.Now().Add(-24 * time.Hour)
	for {
		startedAt := time.Now()
		// The extra interval covers a deletion that was committing during the last pass.
		if err := s.CleanPageCache(ctx, cleanedAt.Add(-pageCacheCleanInterval)); err == nil {
			cleanedAt = startedAt
		} else if ctx.Err() == nil {
			s.Logger.WarnContext(ctx, "page cache clean-up failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(pageCacheCleanInterval):
		}
	}
}

// CleanPageCache removes the pages of faxes that any instance deleted after deletedAfter, then prunes the rest.
func (s *Service) CleanPageCache(ctx context.Context, deletedAfter time.Time) error {
	faxIDs, err := database.QueryColumn[uuid.UUID](ctx, s.Pool, `SELECT fax_id FROM deleted_fax_logs WHERE deleted_at > $1`, deletedAfter)
	if err != nil {
		return err
	}
	for _, faxID := range faxIDs {
		if err := s.PageCache.DeleteFax(faxID); err != nil {
			return err
		}
	}
	return s.PageCache.Prune()
}
