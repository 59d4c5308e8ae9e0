package ratelimit_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database/databasetest"
	"faxroom/server/internal/ratelimit"
)

var limit = ratelimit.Limit{Name: "test", MaxCount: 3, Window: time.Hour}

func countAllowed(t *testing.T, pool *pgxpool.Pool, subject string) int {
	var allowedCount atomic.Int32
	var group sync.WaitGroup
	for range 20 {
		group.Go(func() {
			if err := limit.Consume(t.Context(), pool, subject); err == nil {
				allowedCount.Add(1)
			} else {
				assert.True(t, apperror.HasCode(err, apperror.CodeRateLimited), err)
			}
		})
	}
	group.Wait()
	return int(allowedCount.Load())
}

func TestEachSubjectGetsExactlyMaxCount(t *testing.T) {
	t.Parallel()
	pool := databasetest.CreatePool(t)

	assert.Equal(t, limit.MaxCount, countAllowed(t, pool, "first"))
	assert.Equal(t, limit.MaxCount, countAllowed(t, pool, "second"))
}

func TestCountRestartsAfterWindow(t *testing.T) {
	t.Parallel()
	pool := databasetest.CreatePool(t)
	countAllowed(t, pool, "subject")
	_, err := pool.Exec(t.Context(), `UPDATE rate_limits SET expires_at = expires_at - $1::interval`, limit.Window)
	require.NoError(t, err)

	assert.Equal(t, limit.MaxCount, countAllowed(t, pool, "subject"))
}
