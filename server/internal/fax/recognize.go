package fax

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/job"
	"faxroom/server/internal/ocr"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/search"
	"faxroom/server/internal/workspace"
)

// recognitionBatchSize is the pages of one turn, after which a long fax lets the others go first.
const recognitionBatchSize = 5

func (s *Service) enqueueRecognition(ctx context.Context, fax openapi.Fax, priority int) error {
	if s.Recognizer == nil {
		return nil
	}
	_, err := s.Jobs.Insert(ctx, job.RecognizeText{WorkspaceID: fax.WorkspaceID, FaxID: fax.ID}, &river.InsertOpts{Priority: priority})
	return err
}

// recognizeText reads the next pages that have no text, and runs again until none is left.
func (s *Service) recognizeText(ctx context.Context, recognition *river.Job[job.RecognizeText]) error {
	if s.Recognizer == nil {
		return ocr.ErrNotInstalled // Another instance enqueued the job, and may take its retry.
	}
	fax, err := getFax(ctx, s.Pool, recognition.Args.WorkspaceID, recognition.Args.FaxID)
	if err != nil {
		return ignoreDeletedFax(err)
	}
	pageNumbers, err := database.QueryColumn[int](ctx, s.Pool, `
		SELECT generate_series(1, $2::integer) EXCEPT SELECT page_number FROM page_texts WHERE fax_id = $1
		ORDER BY 1 LIMIT $3`, fax.ID, fax.Pages, recognitionBatchSize)
	if err != nil || len(pageNumbers) == 0 {
		return err
	}
	content, err := s.loadDocument(ctx, fax)
	if err != nil {
		return ignoreDeletedFax(err)
	}
	for _, pageNumber := range pageNumbers {
		err := s.recognizePage(ctx, fax, content, pageNumber)
		if err != nil && recognition.Attempt == recognition.MaxAttempts {
			s.Logger.WarnContext(ctx, "page skipped by text recognition", "fax_id", fax.ID, "page_number", pageNumber, "error", err)
			err = s.storePageText(ctx, fax, pageNumber, "")
		}
		if err != nil {
			return ignoreDeletedFax(err)
		}
	}
	return river.JobSnooze(0)
}

func (s *Service) recognizePage(ctx context.Context, fax openapi.Fax, content []byte, pageNumber int) error {
	page, err := s.Documents.RenderPage(ctx, content, pageNumber)
	if isContentError(err) || apperror.HasCode(err, apperror.CodeNotFound) {
		// An empty text marks the page as done, so the other pages are still read.
		return s.storePageText(ctx, fax, pageNumber, "")
	}
	if err != nil {
		return err
	}
	result, err := s.Recognizer.RecognizePage(ctx, page.PNG)
	if err != nil {
		return err
	}
	if result.Rotation != 0 && fax.Direction == openapi.FaxDirectionIn {
		if err := s.applyRecognizedRotation(ctx, fax, openapi.PageRotation{PageNumber: pageNumber, Degrees: result.Rotation}); err != nil {
			return err
		}
	}
	return s.storePageText(ctx, fax, pageNumber, result.Text)
}

// applyRecognizedRotation leaves a rotation that a member has set.
func (s *Service) applyRecognizedRotation(ctx context.Context, fax openapi.Fax, rotation openapi.PageRotation) error {
	_, err := s.changeFax(ctx, fax.WorkspaceID, fax.ID, func(change workspace.Change, current openapi.Fax) ([]openapi.AuditEvent, error) {
		if _, isSet := findPageRotation(current, rotation.PageNumber); isSet {
			return nil, errUnchanged
		}
		return savePageRotation(ctx, change, nil, current, rotation)
	})
	return err
}

// storePageText discards text if a retry to another number has replaced the document of fax.
func (s *Service) storePageText(ctx context.Context, fax openapi.Fax, pageNumber int, text string) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		current, err := lockFax(ctx, tx, fax.WorkspaceID, fax.ID)
		if err != nil || current.RemoteNumber != fax.RemoteNumber {
			return err
		}
		_, err = tx.Exec(ctx, `
			INSERT INTO page_texts (fax_id, page_number, text_cipher, terms) VALUES ($1, $2, $3, array_to_tsvector($4))
			ON CONFLICT DO NOTHING`, fax.ID, pageNumber, s.Keyring.Encrypt([]byte(text)), search.BuildTextTerms(fax.WorkspaceID, text))
		if err != nil {
			return err
		}
		return indexFaxes(ctx, tx, current)
	})
}
