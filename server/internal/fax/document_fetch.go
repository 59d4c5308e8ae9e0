package fax

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/document"
	"faxroom/server/internal/efax"
	"faxroom/server/internal/job"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

var providerFormats = map[document.Format]efax.Format{document.FormatTIFF: efax.FormatTIFF, document.FormatPDF: efax.FormatPDF}

// storedPageCounts has the number of readable pages for each stored format of a received fax.
type storedPageCounts map[document.Format]int

func (counts storedPageCounts) getMax() int {
	return max(counts[document.FormatTIFF], counts[document.FormatPDF])
}

func (s *Service) fetchDocuments(ctx context.Context, fetch *river.Job[job.FetchDocuments]) error {
	fax, err := getFax(ctx, s.Pool, fetch.Args.WorkspaceID, fetch.Args.FaxID)
	if err != nil {
		return ignoreDeletedFax(err)
	}
	counts, err := s.getStoredPageCounts(ctx, fax.ID)
	if err != nil {
		return err
	}
	err = errors.Join(s.fetchMissingDocument(ctx, fax, document.FormatTIFF, counts), s.fetchMissingDocument(ctx, fax, document.FormatPDF, counts))
	if counts.getMax() > 0 {
		err = errors.Join(err, s.enqueueRecognition(ctx, fax, fetch.Priority))
	}
	return ignoreDeletedFax(err)
}

// ensureInboundDocument fetches, for a waiting user, what the job has not yet stored: the document
// in format, and the other one if that is unreadable or unavailable.
func (s *Service) ensureInboundDocument(ctx context.Context, fax openapi.Fax, format document.Format) error {
	counts, err := s.getStoredPageCounts(ctx, fax.ID)
	if err != nil || counts[format] > 0 {
		return err
	}
	if len(counts) == 0 {
		// The job adds the other format and the recognised text.
		if _, err := s.Jobs.Insert(ctx, job.FetchDocuments{WorkspaceID: fax.WorkspaceID, FaxID: fax.ID}, nil); err != nil {
			return err
		}
	}
	err = s.fetchMissingDocument(ctx, fax, format, counts)
	for otherFormat := range providerFormats {
		if otherFormat != format && counts.getMax() == 0 {
			err = errors.Join(err, s.fetchMissingDocument(ctx, fax, otherFormat, counts))
		}
	}
	if err == nil || counts.getMax() > 0 {
		return nil
	}
	return describeFetchError(err)
}

func describeFetchError(err error) error {
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return err
	}
	if errors.Is(err, efax.ErrNotFound) || errors.Is(err, efax.ErrForbidden) {
		return errDocumentUnavailable
	}
	return errors.Join(apperror.New(apperror.CodeUnavailable, "We couldn't get this fax from your fax provider. Try again in a moment."), err)
}

func (s *Service) getStoredPageCounts(ctx context.Context, faxID uuid.UUID) (storedPageCounts, error) {
	return database.QueryValue[storedPageCounts](ctx, s.Pool, `
		SELECT coalesce(json_object_agg(format, page_count), '{}') FROM fax_documents WHERE fax_id = $1`, faxID)
}

// fetchMissingDocument stores the provider's document in format unless counts has it, and adds it to counts.
func (s *Service) fetchMissingDocument(ctx context.Context, fax openapi.Fax, format document.Format, counts storedPageCounts) error {
	if _, isStored := counts[format]; isStored {
		return nil
	}
	var content []byte
	err := s.Workspaces.CallProvider(ctx, fax.WorkspaceID, func(auth efax.Auth) (err error) {
		content, err = s.Provider.GetImage(ctx, auth, fax.ProviderFaxID, providerFormats[format])
		return err
	})
	if err != nil {
		return err
	}
	info, err := s.inspectReadablePages(ctx, content, counts[document.FormatTIFF])
	if err != nil {
		return err
	}
	// The page count commits first: after a crash between the two steps, the retry repeats both.
	// A file that is cut short does not lower it, so that its missing pages show as missing.
	if info.PageCount > counts.getMax() && (!info.IsIncomplete || info.PageCount > fax.Pages) {
		if err := s.correctPageCount(ctx, fax, info.PageCount); err != nil {
			return err
		}
	}
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if _, err := lockFax(ctx, tx, fax.WorkspaceID, fax.ID); err != nil {
			return err
		}
		if err := s.storeDocument(ctx, tx, fax.ID, format, content); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `UPDATE fax_documents SET page_count = $3 WHERE fax_id = $1 AND format = $2`, fax.ID, format, info.PageCount)
		return err
	})
	if err == nil {
		counts[format] = info.PageCount
	}
	return err
}

// inspectReadablePages counts 0 pages for a document that cannot be opened or has no page that renders.
// tiffPageCount is that of the same fax's stored TIFF, or 0.
func (s *Service) inspectReadablePages(ctx context.Context, content []byte, tiffPageCount int) (document.Info, error) {
	// A PDF that agrees with its TIFF is not opened, which saves a 40 MB renderer for each fax.
	if tiffPageCount > 0 && document.CountVisiblePDFPages(content) == tiffPageCount {
		return document.Info{Format: document.FormatPDF, PageCount: tiffPageCount}, nil
	}
	info, err := s.Documents.Inspect(ctx, content)
	if err == nil && info.Format == document.FormatTIFF {
		// A TIFF with a valid directory can still use a compression that has no decoder.
		for pageNumber := 1; pageNumber <= info.PageCount; pageNumber++ {
			if _, err = s.Documents.RenderPage(ctx, content, pageNumber); !isContentError(err) {
				break
			}
		}
	}
	if isContentError(err) {
		return document.Info{}, nil
	}
	return info, err
}

func (s *Service) correctPageCount(ctx context.Context, fax openapi.Fax, pageCount int) error {
	isWrong, err := database.QueryValue[bool](ctx, s.Pool, `SELECT EXISTS (SELECT FROM faxes WHERE id = $1 AND pages <> $2)`, fax.ID, pageCount)
	if err != nil || !isWrong {
		return err
	}
	return s.Workspaces.ApplyChange(ctx, fax.WorkspaceID, func(change workspace.Change) error {
		if _, err := change.Exec(ctx, `UPDATE faxes SET pages = $2 WHERE id = $1`, fax.ID, pageCount); err != nil {
			return err
		}
		return touchFaxes(ctx, change, fax.ID)
	})
}
