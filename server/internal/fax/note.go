package fax

import (
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/audit"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/search"
	"faxroom/server/internal/workspace"
)

// CreateNote adds a note to a fax's timeline. A repeat of idempotencyKey returns the first note.
func (s *Service) CreateNote(ctx context.Context, actor workspace.Actor, faxID, idempotencyKey uuid.UUID, text string) (note openapi.Note, err error) {
	_, err = s.changeFax(ctx, actor.WorkspaceID, faxID, func(change workspace.Change, fax openapi.Fax) (_ []openapi.AuditEvent, err error) {
		if note, err = s.findNote(ctx, change, faxID, idempotencyKey); err == nil {
			return nil, errUnchanged
		}
		if !errors.Is(err, pgx.ErrNoRows) {
			return nil, err
		}
		note = openapi.Note{ID: audit.NewEventID(), FaxID: faxID, Text: strings.TrimSpace(text), ByMember: actor.MemberID}
		err = change.QueryRow(ctx, `
			INSERT INTO notes (id, fax_id, idempotency_key, by_member, at, text_cipher, terms)
			VALUES ($1, $2, $3, $4, clock_timestamp(), $5, array_to_tsvector($6)) RETURNING at`,
			note.ID, faxID, idempotencyKey, note.ByMember, s.Keyring.Encrypt([]byte(note.Text)), search.BuildTextTerms(fax.WorkspaceID, note.Text)).
			Scan(&note.At)
		if err != nil {
			return nil, err
		}
		event := newEvent(openapi.AuditEventKindNoted, &actor, fax)
		event.ID, event.At = note.ID, note.At
		return []openapi.AuditEvent{event}, indexFaxes(ctx, change, fax)
	})
	return note, err
}

func (s *Service) findNote(ctx context.Context, change workspace.Change, faxID, idempotencyKey uuid.UUID) (openapi.Note, error) {
	note := openapi.Note{FaxID: faxID}
	var textCipher []byte
	err := change.QueryRow(ctx, `SELECT id, by_member, at, text_cipher FROM notes WHERE fax_id = $1 AND idempotency_key = $2`,
		faxID, idempotencyKey).Scan(&note.ID, &note.ByMember, &note.At, &textCipher)
	if err != nil {
		return openapi.Note{}, err
	}
	text, err := s.Keyring.Decrypt(textCipher)
	note.Text = string(text)
	return note, err
}
