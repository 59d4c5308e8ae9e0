package fax

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/job"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/search"
	"faxroom/server/internal/workspace"
)

// indexFaxes rebuilds the search entry of each fax from its details, notes and page texts.
// tx must have inserted or locked the faxes, so that two rebuilds cannot lose each other's terms.
func indexFaxes(ctx context.Context, tx pgx.Tx, faxes ...openapi.Fax) error {
	var batch pgx.Batch
	for _, fax := range faxes {
		// Past search.MaxTermCount, the terms of the last pages are left out.
		batch.Queue(`
			INSERT INTO search_entries (fax_id, workspace_id, received_at, terms)
			VALUES ($1, $2, $3, array_to_tsvector(array(
				SELECT term FROM (
					SELECT unnest($4::text[]) AS term, 0 AS page_number
					UNION ALL SELECT unnest(tsvector_to_array(terms)), 0 FROM notes WHERE fax_id = $1
					UNION ALL SELECT unnest(tsvector_to_array(terms)), page_number FROM page_texts WHERE fax_id = $1
				) AS all_terms GROUP BY term ORDER BY min(page_number) LIMIT $5
			)))
			ON CONFLICT (fax_id) DO UPDATE SET received_at = excluded.received_at, terms = excluded.terms`,
			fax.ID, fax.WorkspaceID, fax.ReceivedAt, buildDetailTerms(fax), search.MaxTermCount)
	}
	return tx.SendBatch(ctx, &batch).Close()
}

func buildDetailTerms(fax openapi.Fax) []string {
	names := fax.StationID
	if fax.Outbound != nil {
		names += " " + fax.Outbound.RecipientName + " " + fax.Outbound.RecipientOrganisation
	}
	return append(search.BuildTextTerms(fax.WorkspaceID, names), search.BuildNumberTerms(fax.WorkspaceID, fax.RemoteNumber)...)
}

// indexOutboundFax makes a sent fax searchable by its recipient now, and by its pages once they are
// recognised. It runs when the fax gets its document or a new number.
func (s *Service) indexOutboundFax(ctx context.Context, change workspace.Change, faxID uuid.UUID) error {
	fax, err := getFax(ctx, change, change.WorkspaceID, faxID)
	if err != nil {
		return err
	}
	// A new number means a new cover sheet.
	if _, err := change.Exec(ctx, `DELETE FROM page_texts WHERE fax_id = $1 AND page_number = 1`, fax.ID); err != nil {
		return err
	}
	if err := indexFaxes(ctx, change, fax); err != nil || s.Recognizer == nil {
		return err
	}
	_, err = s.Jobs.InsertTx(ctx, change, job.RecognizeText{WorkspaceID: fax.WorkspaceID, FaxID: fax.ID}, nil)
	return err
}
