// Package ocr recognises the text of a page with the Tesseract program.
package ocr

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"image/png"
	"os"
	"os/exec"
	"time"
)

// pageTimeout applies if the caller's context has no earlier deadline.
const pageTimeout = 2 * time.Minute

// ErrNotInstalled is returned by NewRecognizer when a program that it needs is not on PATH.
var ErrNotInstalled = errors.New("text recognition is unavailable")

// Recognizer runs one single-threaded Tesseract process per page, at the lowest priority. It is
// safe for concurrent use.
type Recognizer struct {
	nicePath      string
	tesseractPath string
}

// Result is what was recognised on one page.
type Result struct {
	// Text is valid UTF-8 without NUL, with one line of the page per line.
	Text string
	// Rotation is the clockwise turn that makes the page upright: 0, 90, 180 or 270 degrees.
	Rotation int
}

// NewRecognizer finds the tesseract and nice programs, or returns an error that wraps ErrNotInstalled.
func NewRecognizer() (*Recognizer, error) {
	tesseractPath, tesseractErr := exec.LookPath("tesseract")
	nicePath, niceErr := exec.LookPath("nice")
	if err := cmp.Or(tesseractErr, niceErr); err != nil {
		return nil, fmt.Errorf("%w: %w", ErrNotInstalled, err)
	}
	return &Recognizer{nicePath: nicePath, tesseractPath: tesseractPath}, nil
}

// RecognizePage reads pagePNG, a page at fax resolution. The process is killed when ctx ends.
func (r *Recognizer) RecognizePage(ctx context.Context, pagePNG []byte) (Result, error) {
	// Tesseract takes input that is not an image for a list of files to read.
	if _, err := png.DecodeConfig(bytes.NewReader(pagePNG)); err != nil {
		return Result{}, fmt.Errorf("pagePNG is not a PNG: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, pageTimeout)
	defer cancel()
	// Page segmentation mode 1 detects the orientation and reads the page in one run.
	command := exec.CommandContext(ctx, r.nicePath, "-n", "19", r.tesseractPath, "stdin", "stdout", "--psm", "1", "--dpi", "204", "hocr")
	command.Env = append(os.Environ(), "OMP_THREAD_LIMIT=1")
	command.Stdin = bytes.NewReader(pagePNG)
	hocr, err := command.Output()
	if err != nil {
		return Result{}, fmt.Errorf("run tesseract: %w", cmp.Or(ctx.Err(), err))
	}
	return parseHOCR(hocr)
}
