// Package pagecache keeps rendered pages in encrypted files. The directory is disposable, and
// several processes may share it.
package pagecache

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"os"
	"path/filepath"
	"runtime/debug"
	"slices"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/singleflight"

	"faxroom/server/internal/document"
	"faxroom/server/internal/encryption"
)

const (
	directoryMode = 0o700
	renderTimeout = time.Minute
	// pruneDivisor sets how often writes trigger Prune: after each tenth of maxBytes.
	pruneDivisor = 10
)

// Cache stores each page at directory/<fax ID>/<digest of the fax ID and variant>. A file's
// plaintext is that digest, a byte for IsIncomplete and the PNG, so a moved file is never served.
type Cache struct {
	directory         string
	maxBytes          int64
	keyring           *encryption.Keyring
	renders           singleflight.Group
	unprunedByteCount atomic.Int64
}

// RenderFunc renders a page that is not cached.
type RenderFunc func(ctx context.Context) (document.Page, error)

// New creates directory if it is missing. Between prunes, each process can exceed maxBytes by a tenth.
func New(directory string, maxBytes int64, keyring *encryption.Keyring) (*Cache, error) {
	if maxBytes <= 0 {
		return nil, fmt.Errorf("maxBytes is %d, expected a positive value", maxBytes)
	}
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create page cache directory: %w", err)
	}
	return &Cache{directory: directory, maxBytes: maxBytes, keyring: keyring}, nil
}

// GetOrRender returns the page cached for faxID and variant (any text, such as "page-2"), or
// renders and stores it. Concurrent callers share one render and its result, which they must not
// modify. Errors are not cached, and a page that cannot be stored is still returned.
func (c *Cache) GetOrRender(ctx context.Context, faxID uuid.UUID, variant string, render RenderFunc) (document.Page, error) {
	digest := sha256.Sum256(append(faxID[:], variant...))
	path := filepath.Join(c.directory, faxID.String(), hex.EncodeToString(digest[:]))
	if page, ok := c.readPage(path); ok {
		return page, nil
	}
	results := c.renders.DoChan(path, func() (page any, err error) {
		// DoChan would rethrow a panic where nothing can recover it.
		defer func() {
			if recovered := recover(); recovered != nil {
				page, err = document.Page{}, fmt.Errorf("render page: panic: %v\n%s", recovered, debug.Stack())
			}
		}()
		// The render outlives this caller, because others may be waiting for it.
		renderCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), renderTimeout)
		defer cancel()
		return c.renderAndStore(renderCtx, path, render)
	})
	select {
	case result := <-results:
		return result.Val.(document.Page), result.Err
	case <-ctx.Done():
		return document.Page{}, ctx.Err()
	}
}

// DeleteFax removes every page of faxID, and discards those that are being rendered.
func (c *Cache) DeleteFax(faxID uuid.UUID) error {
	return os.RemoveAll(filepath.Join(c.directory, faxID.String()))
}

func (c *Cache) readPage(path string) (document.Page, bool) {
	ciphertext, err := os.ReadFile(path)
	if err != nil {
		return document.Page{}, false
	}
	plaintext, err := c.keyring.Decrypt(ciphertext)
	content, hasDigest := bytes.CutPrefix(plaintext, []byte(filepath.Base(path)))
	if err != nil || !hasDigest || len(content) == 0 {
		return document.Page{}, false
	}
	_ = os.Chtimes(path, time.Time{}, time.Now()) // Marks the page as recently used; it may just have been pruned.
	return document.Page{PNG: content[1:], IsIncomplete: content[0] == 1}, true
}

func (c *Cache) renderAndStore(ctx context.Context, path string, render RenderFunc) (document.Page, error) {
	if page, ok := c.readPage(path); ok {
		return page, nil // Another render finished since the caller's read.
	}
	// The temporary file exists before the render starts. If DeleteFax removes it meanwhile, in any
	// process, the rename fails and no page of the deleted fax is left behind.
	file, err := createTemporaryFile(filepath.Dir(path))
	if err != nil {
		logStoreError(ctx, err)
		return render(ctx)
	}
	defer os.Remove(file.Name())
	defer file.Close()

	page, err := render(ctx)
	if err != nil {
		return document.Page{}, err
	}
	logStoreError(ctx, c.writePage(file, path, page))
	return page, nil
}

func createTemporaryFile(directory string) (*os.File, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, err
	}
	return os.CreateTemp(directory, "*"+temporarySuffix)
}

func (c *Cache) writePage(file *os.File, path string, page document.Page) error {
	var incompleteFlag byte
	if page.IsIncomplete {
		incompleteFlag = 1
	}
	byteCount, err := file.Write(c.keyring.Encrypt(slices.Concat([]byte(filepath.Base(path)), []byte{incompleteFlag}, page.PNG)))
	if err := errors.Join(err, file.Close()); err != nil {
		return err
	}
	if err := os.Rename(file.Name(), path); err != nil {
		return err
	}
	if c.unprunedByteCount.Add(int64(byteCount)) > c.maxBytes/pruneDivisor {
		return c.Prune()
	}
	return nil
}

func logStoreError(ctx context.Context, err error) {
	if ignoreNotExist(err) != nil {
		slog.WarnContext(ctx, "page cache write failed", "error", err)
	}
}

// ignoreNotExist accepts a file that a concurrent Prune or DeleteFax has removed.
func ignoreNotExist(err error) error {
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
