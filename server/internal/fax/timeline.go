package fax

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/audit"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// GetTimeline returns a page of a fax's events, with the text of its notes.
func (s *Service) GetTimeline(ctx context.Context, actor workspace.Actor, faxID uuid.UUID, cursor *string) (openapi.AuditEventList, error) {
	if _, err := s.Get(ctx, actor, faxID); err != nil {
		return openapi.AuditEventList{}, err
	}
	timeline, err := audit.ListFaxEvents(ctx, s.Pool, faxID, cursor)
	if err != nil {
		return openapi.AuditEventList{}, err
	}
	return timeline, s.addNoteTexts(ctx, timeline.Events)
}

func (s *Service) addNoteTexts(ctx context.Context, events []openapi.AuditEvent) error {
	var noteIDs []uuid.UUID
	eventsByID := map[uuid.UUID]*openapi.AuditEvent{}
	for index, event := range events {
		if event.Kind == openapi.AuditEventKindNoted {
			noteIDs, eventsByID[event.ID] = append(noteIDs, event.ID), &events[index]
		}
	}
	if len(noteIDs) == 0 {
		return nil
	}
	var noteID uuid.UUID
	var textCipher []byte
	rows, _ := s.Pool.Query(ctx, `SELECT id, text_cipher FROM notes WHERE id = ANY($1)`, noteIDs)
	_, err := pgx.ForEachRow(rows, []any{&noteID, &textCipher}, func() error {
		text, err := s.Keyring.Decrypt(textCipher)
		eventsByID[noteID].NoteText = new(string(text))
		return err
	})
	return err
}
