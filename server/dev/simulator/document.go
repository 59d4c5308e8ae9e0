package simulator

import (
	"bytes"
	"compress/zlib"
	"context"
	"errors"
	"io"
	"regexp"
)

const maxObjectStreamBytes = 16 << 20

var (
	pageObjectPattern   = regexp.MustCompile(`/Type\s*/Page\b`)
	objectStreamPattern = regexp.MustCompile(`(?s)/ObjStm.*?stream\r?\n`)
)

func isPDF(document []byte) bool {
	return bytes.HasPrefix(document, []byte("%PDF-"))
}

// checkSendablePDF searches for the keys that mark a PDF as encrypted or fillable.
func checkSendablePDF(document []byte) error {
	if !isPDF(document) {
		return errors.New("document_content is not a PDF")
	}
	objects := expandObjectStreams(document)
	if bytes.Contains(objects, []byte("/Encrypt")) {
		return errors.New("an encrypted PDF cannot be sent")
	}
	if bytes.Contains(objects, []byte("/AcroForm")) {
		return errors.New("a fillable PDF cannot be sent")
	}
	return nil
}

// countPDFPages returns 1 for a document in which it finds no page object.
func countPDFPages(document []byte) int {
	if !isPDF(document) {
		return 1
	}
	return max(1, len(pageObjectPattern.FindAllIndex(expandObjectStreams(document), -1)))
}

// expandObjectStreams returns document followed by the objects that it holds in compressed form.
func expandObjectStreams(document []byte) []byte {
	expanded := bytes.NewBuffer(bytes.Clone(document))
	for _, match := range objectStreamPattern.FindAllIndex(document, -1) {
		if reader, err := zlib.NewReader(bytes.NewReader(document[match[1]:])); err == nil {
			_, _ = io.CopyN(expanded, reader, maxObjectStreamBytes) // A corrupt stream adds what it can.
		}
	}
	return expanded.Bytes()
}

// convertDocument treats every document that is not a PDF as a TIFF.
func (s *Simulator) convertDocument(ctx context.Context, hash string, document []byte, target Format) []byte {
	if s.options.Convert == nil || isPDF(document) == (target == FormatPDF) {
		return document
	}
	if cached, ok := s.conversions.Load(hash); ok {
		return cached.([]byte)
	}
	converted, err := s.options.Convert(ctx, document, target)
	if err != nil {
		return document
	}
	s.conversions.Store(hash, converted)
	return converted
}
