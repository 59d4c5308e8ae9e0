// Package documenttest gives the tests of any package a shared Processor and the sample documents.
package documenttest

import (
	"encoding/json"
	"os"
	"path/filepath"
	"runtime"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"faxroom/server/internal/document"
)

var getSharedProcessor = sync.OnceValue(func() *document.Processor {
	return document.NewProcessor(document.Config{CompilationCacheDirectory: GetCompilationCacheDirectory()})
})

// GetProcessor returns the one Processor of the test binary. Do not close it.
func GetProcessor() *document.Processor {
	return getSharedProcessor()
}

// GetCompilationCacheDirectory returns the directory that all test binaries share, so that PDFium
// is compiled once per machine. It is empty, for no cache, if the user has no cache directory.
func GetCompilationCacheDirectory() string {
	userCacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return ""
	}
	return filepath.Join(userCacheDirectory, "faxroom-test", "wazero")
}

// GetPath returns the absolute path of a sample, such as "inbound/three_pages.tif" or "outbound/text.pdf".
func GetPath(name string) string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "..", "testdata", name)
}

// ReadFile returns the content of the sample at GetPath(name).
func ReadFile(t testing.TB, name string) []byte {
	t.Helper()
	data, err := os.ReadFile(GetPath(name))
	require.NoError(t, err)
	return data
}

// Sample is a synthetic document with its expected result.
type Sample struct {
	File string
	// RejectCause is empty for a file that renders.
	RejectCause  string
	IsIncomplete bool
	Pages        []SamplePage
}

// SamplePage describes a page as displayed. BlackFraction and PixelSHA256 are absent for some pages.
type SamplePage struct {
	AspectRatio   float64
	Words         []string
	BlackFraction float64
	// PixelSHA256 is the digest of the stored pixels as a bitmap.Bitmap.
	PixelSHA256 string
	// Rotation is the clockwise turn, in degrees, that makes the page upright.
	Rotation int
}

// ListSamples returns the samples in directory, which is "inbound" or "outbound".
func ListSamples(t testing.TB, directory string) []Sample {
	t.Helper()
	var samples []Sample
	require.NoError(t, json.Unmarshal(ReadFile(t, "manifest.json"), &samples))
	return slices.DeleteFunc(samples, func(sample Sample) bool { return !strings.HasPrefix(sample.File, directory+"/") })
}
