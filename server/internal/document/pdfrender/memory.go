package pdfrender

import "github.com/tetratelabs/wazero/experimental"

const (
	// typicalMemoryBytes is enough for a page of text or a fax image.
	typicalMemoryBytes = 40 << 20
	maxMemoryBytes     = 224 << 20
)

// instanceMemory is the linear memory of one PDFium instance. It grows in two steps, because
// wazero's own gradual growth leaves several times the final size as garbage.
type instanceMemory struct {
	buffer []byte
}

func allocateMemory(_, _ uint64) experimental.LinearMemory {
	return &instanceMemory{buffer: make([]byte, 0, typicalMemoryBytes)}
}

// Reallocate panics past maxMemoryBytes, which wazero returns as the error of the running call.
// If the allocation merely failed, PDFium would leave a picture out of the page and report success.
func (m *instanceMemory) Reallocate(size uint64) []byte {
	if size > maxMemoryBytes {
		panic(ErrTooComplex)
	}
	if size > uint64(cap(m.buffer)) {
		m.buffer = append(make([]byte, 0, maxMemoryBytes), m.buffer...)
	}
	m.buffer = m.buffer[:size]
	return m.buffer
}

// Free leaves the buffer to the garbage collector, because a killed call may still be reading it.
func (m *instanceMemory) Free() {}
