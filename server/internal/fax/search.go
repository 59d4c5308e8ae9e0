package fax

import (
	"context"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/database"
	"faxroom/server/internal/keyset"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/phone"
	"faxroom/server/internal/search"
	"faxroom/server/internal/workspace"
)

// recentCandidateCount is enough to fill a page for a word that one fax in ten has.
const recentCandidateCount = 600

const beforePosition = `workspace_id = @workspace_id AND (received_at, fax_id) < (@before_at, @before_id)`

// The full-text index has no order, so it must read every match of a common word to find the newest.
// A search therefore tries the newest entries first, and uses the index only if they do not fill a
// page. OFFSET 0 stops the planner from merging a subquery into the query around it.
var searchCandidateSQL = []string{
	`SELECT fax_id, received_at FROM (
		SELECT * FROM search_entries WHERE ` + beforePosition + `
		ORDER BY received_at DESC, fax_id DESC LIMIT ` + strconv.Itoa(recentCandidateCount) + `
	) AS recent WHERE terms @@ @query::tsquery ORDER BY received_at DESC, fax_id DESC`,

	`SELECT fax_id, received_at FROM (
		SELECT fax_id, workspace_id, received_at FROM search_entries WHERE terms @@ @query::tsquery OFFSET 0
	) AS indexed WHERE ` + beforePosition + ` ORDER BY received_at DESC, fax_id DESC`,
}

// searchFaxes returns the rows of one page of search results, newest first.
func (s *Service) searchFaxes(ctx context.Context, actor workspace.Actor, params openapi.ListFaxesParams, position keyset.Position) ([]openapi.Fax, error) {
	namedNumbers, err := database.QueryRows[search.NamedNumber](ctx, s.Pool,
		`SELECT number, name || ' ' || organisation AS name FROM senders WHERE workspace_id = $1`, actor.WorkspaceID)
	if err != nil {
		return nil, err
	}
	query := search.ParseQuery(actor.WorkspaceID, *params.Query)
	tsQuery := query.BuildTSQuery(phone.GetRegion(actor.FaxNumber), namedNumbers, params.Numbers)
	if tsQuery == "" {
		return []openapi.Fax{}, nil
	}
	arguments := buildListArguments(actor, params, position)
	arguments["query"] = tsQuery
	faxes, err := s.findMatchingFaxes(ctx, getSearchScope(params), arguments)
	if err != nil || len(faxes) == 0 {
		return faxes, err
	}
	faxIDs := make([]uuid.UUID, len(faxes))
	for index, fax := range faxes {
		faxIDs[index] = fax.ID
	}
	matches, err := s.findTextMatches(ctx, query, faxIDs)
	for index, fax := range faxes {
		faxes[index].Match = matches[fax.ID]
	}
	return faxes, err
}

func getSearchScope(params openapi.ListFaxesParams) string {
	switch {
	case params.RemoteNumber != nil:
		return senderCondition
	case params.Filter == nil:
		return `true`
	case *params.Filter == openapi.FaxFilterAll:
		return `direction = 'in'`
	default:
		return filterConditions[*params.Filter]
	}
}

func (s *Service) findMatchingFaxes(ctx context.Context, scope string, arguments pgx.NamedArgs) (faxes []openapi.Fax, err error) {
	for _, candidates := range searchCandidateSQL {
		faxes, err = database.QueryRows[openapi.Fax](ctx, s.Pool, selectFaxes+`
			FROM faxes WHERE id = ANY(array(
				SELECT fax_id FROM (`+candidates+` OFFSET 0) AS candidates
				WHERE (SELECT `+scope+` FROM faxes WHERE id = fax_id)
				ORDER BY received_at DESC, fax_id DESC`+keyset.LimitClause+`
			)) ORDER BY received_at DESC, id DESC`, arguments)
		if err != nil || len(faxes) > keyset.PageSize {
			break
		}
	}
	return faxes, err
}

// findTextMatches returns an excerpt of the page or note with the most words of query, for each
// fax that has one. Only that text is decrypted.
func (s *Service) findTextMatches(ctx context.Context, query search.Query, faxIDs []uuid.UUID) (map[uuid.UUID]*openapi.SearchMatch, error) {
	rows, _ := s.Pool.Query(ctx, `
		SELECT DISTINCT ON (fax_id) fax_id, page_number, text_cipher
		FROM (
			SELECT fax_id, page_number, text_cipher, terms FROM page_texts WHERE fax_id = ANY($1)
			UNION ALL SELECT fax_id, NULL, text_cipher, terms FROM notes WHERE fax_id = ANY($1)
		) AS texts,
		LATERAL (SELECT count(*) AS word_count FROM unnest($2::text[]) AS word WHERE terms @@ word::tsquery) AS matched
		WHERE word_count > 0
		ORDER BY fax_id, word_count DESC, page_number`, faxIDs, query.ListWordTSQueries())
	matches := map[uuid.UUID]*openapi.SearchMatch{}
	var faxID uuid.UUID
	var pageNumber *int
	var textCipher []byte
	_, err := pgx.ForEachRow(rows, []any{&faxID, &pageNumber, &textCipher}, func() error {
		text, err := s.Keyring.Decrypt(textCipher)
		match := openapi.SearchMatch{PageNumber: pageNumber}
		match.Excerpt, match.MatchedWords = query.BuildExcerpt(string(text))
		matches[faxID] = &match
		return err
	})
	return matches, err
}
