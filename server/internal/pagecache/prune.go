package pagecache

import (
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
)

const (
	temporarySuffix = ".tmp"
	// maxIdleAge also bounds how long a deleted fax's pages stay on an instance that did not run DeleteFax.
	maxIdleAge = 24 * time.Hour
)

type cachedFile struct {
	path string
	info fs.FileInfo
}

// Prune removes the pages unused for a day, then the least recently used until the rest fit in maxBytes.
func (c *Cache) Prune() error {
	c.unprunedByteCount.Store(0)
	files, err := c.listFiles()
	if err != nil {
		return err
	}
	slices.SortFunc(files, func(first, second cachedFile) int { return second.info.ModTime().Compare(first.info.ModTime()) })
	var byteCount int64
	for _, file := range files {
		byteCount += file.info.Size()
		isEvicted := byteCount > c.maxBytes && !strings.HasSuffix(file.path, temporarySuffix)
		if isEvicted || time.Since(file.info.ModTime()) > maxIdleAge {
			if err := ignoreNotExist(os.Remove(file.path)); err != nil {
				return err
			}
		}
	}
	return nil
}

// listFiles returns the files of every fax's directory, and removes the directories that have none.
// It ignores anything else in c.directory.
func (c *Cache) listFiles() ([]cachedFile, error) {
	faxEntries, err := os.ReadDir(c.directory)
	if err != nil {
		return nil, ignoreNotExist(err)
	}
	var files []cachedFile
	for _, faxEntry := range faxEntries {
		if !faxEntry.IsDir() || uuid.Validate(faxEntry.Name()) != nil {
			continue
		}
		faxDirectory := filepath.Join(c.directory, faxEntry.Name())
		entries, err := os.ReadDir(faxDirectory)
		if ignoreNotExist(err) != nil {
			return nil, err
		}
		if len(entries) == 0 {
			_ = os.Remove(faxDirectory) // It fails, rightly, if a render has just added a file.
		}
		for _, entry := range entries {
			if info, err := entry.Info(); err == nil {
				files = append(files, cachedFile{path: filepath.Join(faxDirectory, entry.Name()), info: info})
			}
		}
	}
	return files, nil
}
