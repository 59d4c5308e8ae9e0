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

const maxInstanceCount = 4

// Engine compiles PDFium on first use, which takes seconds unless the compilation is cached.
type Engine struct {
	cacheDirectory string
	callTimeout    time.Duration

	compileOnce sync.Once
	pool        pdfium.Pool
	compileErr  error
}

// NewEngine returns an Engine that caches compiled code in cacheDirectory, unless that is empty,
// and interrupts any one PDFium call after callTimeout.
func NewEngine(cacheDirectory string, callTimeout time.Duration) *Engine {
	return &Engine{cacheDirectory: cacheDirectory, callTimeout: callTimeout}
}

// Close releases the compiled module. No Document may be open.
func (e *Engine) Close() error {
	e.compileOnce.Do(func() { e.compileErr = errors.New("engine is closed") })
	if e.pool == nil {
		return nil
	}
	return e.pool.Close()
}

func (e *Engine) acquireInstance(ctx context.Context) (pdfium.Pdfium, error) {
	e.compileOnce.Do(func() { e.pool, e.compileErr = compileModule(e.cacheDirectory) })
	if e.compileErr != nil {
		return nil, fmt.Errorf("compile PDFium: %w", e.compileErr)
	}
	instance, err := e.pool.GetInstanceWithContext(ctx)
	if err != nil {
		return nil, fmt.Errorf("acquire PDFium instance: %w", errors.Join(err, ctx.Err()))
	}
	return instance, nil
}

func compileModule(cacheDirectory string) (pdfium.Pool, error) {
	runtimeConfig := wazero.NewRuntimeConfig().
		WithCoreFeatures(api.CoreFeaturesV2 | experimental.CoreFeaturesExceptionHandling).
		WithCloseOnContextDone(true) // Without it, Kill does not interrupt a running call.
	if cacheDirectory != "" {
		cache, err := wazero.NewCompilationCacheWithDir(cacheDirectory)
		if err != nil {
			return nil, err
		}
		runtimeConfig = runtimeConfig.WithCompilationCache(cache)
	}
	return webassembly.Init(webassembly.Config{
		Context:       experimental.WithMemoryAllocator(context.Background(), experimental.MemoryAllocatorFunc(allocateMemory)),
		MaxTotal:      maxInstanceCount,
		RuntimeConfig: runtimeConfig,
		FSConfig:      wazero.NewFSConfig(), // The default mounts the host's root directory.
		Stdout:        io.Discard,
		Stderr:        io.Discard,
	})
}
