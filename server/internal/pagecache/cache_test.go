package pagecache_test

import (
	"bytes"
	"context"
	"errors"
	"os"
	"path/filepath"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/document"
	"faxroom/server/internal/encryption"
	"faxroom/server/internal/pagecache"
)

var (
	faxID      = uuid.New()
	samplePage = document.Page{PNG: bytes.Repeat([]byte("plaintext "), 100), IsIncomplete: true}
)

type fixture struct {
	*pagecache.Cache
	directory   string
	renderCount atomic.Int32
}

func openCache(t *testing.T, directory string, maxBytes int64) *fixture {
	t.Helper()
	keyring, err := encryption.NewKeyring(make([]byte, encryption.KeySize))
	require.NoError(t, err)
	cache, err := pagecache.New(directory, maxBytes, keyring)
	require.NoError(t, err)
	return &fixture{Cache: cache, directory: directory}
}

func setup(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	return openCache(t, t.TempDir(), 1<<20)
}

func (f *fixture) renderSample(context.Context) (document.Page, error) {
	f.renderCount.Add(1)
	return samplePage, nil
}

func (f *fixture) getPage(t *testing.T, faxID uuid.UUID, variant string) {
	t.Helper()
	actual, err := f.GetOrRender(t.Context(), faxID, variant, f.renderSample)
	assert.NoError(t, err)
	assert.Equal(t, samplePage, actual)
}

func (f *fixture) listFiles(t *testing.T) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(f.directory, "*", "*"))
	require.NoError(t, err)
	return paths
}

func (f *fixture) ageFiles(t *testing.T, age time.Duration) {
	t.Helper()
	for _, path := range f.listFiles(t) {
		require.NoError(t, os.Chtimes(path, time.Time{}, time.Now().Add(-age)))
	}
}

func TestEachFaxAndVariantIsRenderedOnce(t *testing.T) {
	cache := setup(t)
	otherFaxID := uuid.New()
	var requests sync.WaitGroup
	for range 20 {
		requests.Go(func() {
			cache.getPage(t, faxID, "page-1")
			cache.getPage(t, faxID, "../page-2")
			cache.getPage(t, otherFaxID, "page-1")
		})
	}
	requests.Wait()

	assert.EqualValues(t, 3, cache.renderCount.Load())
	assert.Len(t, cache.listFiles(t), 3)
}

func TestAnotherCacheInTheSameDirectoryReadsThePage(t *testing.T) {
	cache := setup(t)
	otherCache := openCache(t, cache.directory, 1<<20)

	cache.getPage(t, faxID, "page-1")
	otherCache.getPage(t, faxID, "page-1")

	assert.Zero(t, otherCache.renderCount.Load())
}

func TestFilesAreEncrypted(t *testing.T) {
	cache := setup(t)
	cache.getPage(t, faxID, "page-1")

	actual, err := os.ReadFile(cache.listFiles(t)[0])

	require.NoError(t, err)
	assert.NotContains(t, string(actual), "plaintext")
}

func TestCorruptOrMovedFileIsRenderedAgain(t *testing.T) {
	cache := setup(t)
	cache.getPage(t, faxID, "page-1")
	cache.getPage(t, faxID, "page-2")
	paths := cache.listFiles(t)
	require.NoError(t, os.Rename(paths[0], paths[1]))
	require.NoError(t, os.WriteFile(paths[0], []byte("corrupt"), 0o600))

	cache.getPage(t, faxID, "page-1")
	cache.getPage(t, faxID, "page-2")

	assert.EqualValues(t, 4, cache.renderCount.Load())
}

func TestFailedRenderIsNotCached(t *testing.T) {
	cache := setup(t)
	expected := errors.New("render failed")

	_, actual := cache.GetOrRender(t.Context(), faxID, "page-1", func(context.Context) (document.Page, error) { return document.Page{}, expected })

	assert.ErrorIs(t, actual, expected)
	assert.Empty(t, cache.listFiles(t))
}

func TestPanicInRenderBecomesAnError(t *testing.T) {
	cache := setup(t)

	_, err := cache.GetOrRender(t.Context(), faxID, "page-1", func(context.Context) (document.Page, error) { panic("decoder fault") })

	assert.ErrorContains(t, err, "decoder fault")
}

func TestCancelledCallerDoesNotCancelTheSharedRender(t *testing.T) {
	cache := setup(t)
	ctx, cancel := context.WithCancel(t.Context())
	callerReturned := make(chan struct{})

	_, err := cache.GetOrRender(ctx, faxID, "page-1", func(renderCtx context.Context) (document.Page, error) {
		cancel()
		<-callerReturned
		return samplePage, renderCtx.Err()
	})
	close(callerReturned)
	cache.getPage(t, faxID, "page-1")

	assert.ErrorIs(t, err, context.Canceled)
	assert.Zero(t, cache.renderCount.Load())
}

func TestDeleteFaxKeepsOtherFaxes(t *testing.T) {
	cache := setup(t)
	otherFaxID := uuid.New()
	cache.getPage(t, otherFaxID, "page-1")
	expected := cache.listFiles(t)
	cache.getPage(t, faxID, "page-1")

	require.NoError(t, cache.DeleteFax(faxID))

	assert.Equal(t, expected, cache.listFiles(t))
}

func TestFaxDeletedDuringItsRenderLeavesNoFile(t *testing.T) {
	cache := setup(t)

	_, err := cache.GetOrRender(t.Context(), faxID, "page-1", func(context.Context) (document.Page, error) {
		return samplePage, cache.DeleteFax(faxID)
	})

	require.NoError(t, err)
	assert.Empty(t, cache.listFiles(t))
}

func TestWritesKeepTheCacheWithinItsSize(t *testing.T) {
	t.Parallel()
	cache := openCache(t, t.TempDir(), 3500)
	for index := range 10 {
		cache.getPage(t, faxID, strconv.Itoa(index))
	}

	assert.Len(t, cache.listFiles(t), 3)
}

func TestLeastRecentlyUsedPageIsEvictedFirst(t *testing.T) {
	t.Parallel()
	cache := openCache(t, t.TempDir(), 2500)
	cache.getPage(t, faxID, "used")
	cache.getPage(t, faxID, "unused")
	cache.ageFiles(t, time.Hour)

	cache.getPage(t, faxID, "used")
	cache.getPage(t, faxID, "new")
	cache.getPage(t, faxID, "used")

	assert.EqualValues(t, 3, cache.renderCount.Load())
}

func TestPruneRemovesPagesUnusedForADay(t *testing.T) {
	cache := setup(t)
	cache.getPage(t, faxID, "page-1")
	cache.ageFiles(t, 25*time.Hour)

	require.NoError(t, cache.Prune())

	assert.Empty(t, cache.listFiles(t))
}
