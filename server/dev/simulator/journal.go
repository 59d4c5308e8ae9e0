package simulator

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
)

const journalFileName = "simulator.jsonl"

// journal is an append-only file of changes, so that saving one costs the same at any state size.
type journal struct {
	file *os.File
}

func openJournal(directory string, applyChange func(change)) (*journal, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create simulator state directory: %w", err)
	}
	file, err := os.OpenFile(filepath.Join(directory, journalFileName), os.O_RDWR|os.O_CREATE|os.O_APPEND, 0o600)
	if err != nil {
		return nil, fmt.Errorf("open simulator state: %w", err)
	}
	if err := replayChanges(file, applyChange); err != nil {
		file.Close()
		return nil, fmt.Errorf("read simulator state %s: %w", file.Name(), err)
	}
	return &journal{file: file}, nil
}

func replayChanges(file *os.File, applyChange func(change)) error {
	decoder := json.NewDecoder(file)
	for {
		var entry change
		validLength := decoder.InputOffset()
		err := decoder.Decode(&entry)
		switch {
		case errors.Is(err, io.EOF):
			return nil
		case errors.Is(err, io.ErrUnexpectedEOF):
			// The process was killed during its last write.
			return file.Truncate(validLength)
		case err != nil:
			return err
		}
		applyChange(entry)
	}
}

func (j *journal) appendChange(entry change) error {
	if err := json.NewEncoder(j.file).Encode(entry); err != nil {
		return fmt.Errorf("save simulator state: %w", err)
	}
	return nil
}
