package pdfrender

import (
	"fmt"

	"github.com/tetratelabs/wazero/experimental"
)

var errOutOfMemory = fmt.Errorf("%w: instance memory is exhausted", ErrTooComplex)

// instanceMemory is the linear memory of one PDFium instance. It is allocated once, because
// wazero's own gradual growth leaves several times the final size as garbage.
type instanceMemory struct {
	buffer []byte
}

func newMemoryAllocator(maxByteCount int) experimental.MemoryAllocatorFunc {
	return func(_, _ uint64) experimental.LinearMemory {
		return &instanceMemory{buffer: make([]byte, 0, maxByteCount)}
	}
}

// Reallocate panics past the capacity, which wazero returns as the error of the running call.
// If the allocation merely failed, PDFium would leave a picture out of the page and report success.
func (m *instanceMemory) Reallocate(size uint64) []byte {
	if size > uint64(cap(m.buffer)) {
		panic(errOutOfMemory)
	}
	m.buffer = m.buffer[:size]
	return m.buffer
}

// Free leaves the buffer to the garbage collector, because a killed call may still be reading it.
func (m *instanceMemory) Free() {}
