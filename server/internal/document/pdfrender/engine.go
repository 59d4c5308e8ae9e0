// Package pdfrender rasterises PDF pages with PDFium, sandboxed in WebAssembly with no file system,
// bounded memory and a timeout on every call.
package pdfrender

import (
	"context"
	"errors"
	"fmt"
	"io"
	"sync"
	"time"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/webassembly"
	"github.com/tetratelabs/wazero"
	"github.com/tetratelabs/wazero/api"
	"github.com/tetratelabs/wazero/experimental"
)

// A document starts in a standard instance, and moves to the large one if it runs out of memory.
// Together these sizes bound the engine's memory.
const (
	standardInstanceCount = 4
	// standardMemoryBytes is enough for a page of text or a fax image.
	standardMemoryBytes = 40 << 20
	largeInstanceCount  = 1
	largeMemoryBytes    = 224 << 20
)

// ReserveFunc waits until there is memory for the large instance.
type ReserveFunc func(context.Context) (release func(), err error)

// Engine compiles PDFium on first use, which takes seconds unless the compilation is cached.
type Engine struct {
	cacheDirectory     string
	callTimeout        time.Duration
	reserveLargeMemory ReserveFunc

	compileOnce  sync.Once
	compileErr   error
	cache        wazero.CompilationCache
	standardPool pdfium.Pool
	largePool    pdfium.Pool
}

// NewEngine returns an Engine that caches compiled code in cacheDirectory, unless that is empty,
// and interrupts any one PDFium call after callTimeout.
func NewEngine(cacheDirectory string, callTimeout time.Duration, reserveLargeMemory ReserveFunc) *Engine {
	return &Engine{cacheDirectory: cacheDirectory, callTimeout: callTimeout, reserveLargeMemory: reserveLargeMemory}
}

// Close releases the compiled module. No Document may be open.
func (e *Engine) Close() error {
	e.compileOnce.Do(func() { e.compileErr = errors.New("engine is closed") })
	if e.compileErr != nil {
		return nil
	}
	return errors.Join(e.standardPool.Close(), e.largePool.Close(), e.cache.Close(context.Background()))
}

// Compile returns once PDFium is compiled. Only the first call does the work.
func (e *Engine) Compile() error {
	e.compileOnce.Do(func() { e.compileErr = e.compileModule() })
	if e.compileErr != nil {
		return fmt.Errorf("compile PDFium: %w", e.compileErr)
	}
	return nil
}

func (e *Engine) acquireInstance(ctx context.Context, isLarge bool) (pdfium.Pdfium, error) {
	if err := e.Compile(); err != nil {
		return nil, err
	}
	pool := e.standardPool
	if isLarge {
		pool = e.largePool
	}
	instance, err := pool.GetInstanceWithContext(ctx)
	if err != nil {
		return nil, errors.Join(ErrNoInstance, err, ctx.Err())
	}
	return instance, nil
}

// compileModule gives both pools one cache, so that they share the compiled code.
func (e *Engine) compileModule() (err error) {
	e.cache = wazero.NewCompilationCache()
	if e.cacheDirectory != "" {
		if e.cache, err = wazero.NewCompilationCacheWithDir(e.cacheDirectory); err != nil {
			return err
		}
	}
	if e.standardPool, err = e.newPool(standardInstanceCount, standardMemoryBytes); err != nil {
		return err
	}
	e.largePool, err = e.newPool(largeInstanceCount, largeMemoryBytes)
	return err
}

func (e *Engine) newPool(instanceCount, memoryBytes int) (pdfium.Pool, error) {
	return webassembly.Init(webassembly.Config{
		Context:  experimental.WithMemoryAllocator(context.Background(), newMemoryAllocator(memoryBytes)),
		MaxTotal: instanceCount,
		RuntimeConfig: wazero.NewRuntimeConfig().
			WithCoreFeatures(api.CoreFeaturesV2 | experimental.CoreFeaturesExceptionHandling).
			WithCompilationCache(e.cache).
			WithCloseOnContextDone(true), // Without it, Kill does not interrupt a running call.
		FSConfig: wazero.NewFSConfig(), // The default mounts the host's root directory.
		Stdout:   io.Discard,
		Stderr:   io.Discard,
	})
}
