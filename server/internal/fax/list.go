package fax

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/database"
	"faxroom/server/internal/keyset"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// maxFaxCount is where every count stops, so that counting costs the same in any workspace.
const maxFaxCount = 100

const (
	inWorkspace = `workspace_id = @workspace_id AND `
	inInbox     = `NOT archived AND NOT hidden`
)

// filterConditions holds literals, because a generic plan cannot match a parameter with the
// predicate of a partial index. Each condition has such an index; a status implies its direction.
var filterConditions = map[openapi.FaxFilter]string{
	openapi.FaxFilterAll:           inWorkspace + `direction = 'in' AND ` + inInbox,
	openapi.FaxFilterNew:           inWorkspace + `status = 'New' AND ` + inInbox,
	openapi.FaxFilterAwaitingReply: inWorkspace + `status IN ('New', 'Viewed') AND ` + inInbox,
	// A member ID belongs to one workspace.
	openapi.FaxFilterMine:           `assignee_id = @member_id AND direction = 'in' AND ` + inInbox,
	openapi.FaxFilterSpam:           inWorkspace + `direction = 'in' AND category = 'Spam'`,
	openapi.FaxFilterArchived:       inWorkspace + `direction = 'in' AND archived`,
	openapi.FaxFilterHidden:         inWorkspace + `direction = 'in' AND hidden`,
	openapi.FaxFilterSent:           inWorkspace + `direction = 'out'`,
	openapi.FaxFilterSentInProgress: inWorkspace + `status IN ('NewlySent', 'Transmitting')`,
	openapi.FaxFilterSentCompleted:  inWorkspace + `status = 'Completed'`,
	openapi.FaxFilterSentFailed:     inWorkspace + `status = 'Failed' AND NOT archived`,
}

// An empty number would group unrelated unknown senders.
const senderCondition = inWorkspace + `remote_number = @remote_number AND @remote_number <> '' AND direction = 'in'`

// List answers GET /faxes: a sync if params has a since cursor, and otherwise one page of a list or search.
func (s *Service) List(ctx context.Context, actor workspace.Actor, params openapi.ListFaxesParams) (openapi.FaxList, error) {
	if params.Since != nil {
		return s.syncFaxes(ctx, actor, *params.Since, params.TimeoutSeconds)
	}
	if params.Filter != nil && *params.Filter == "" {
		params.Filter = nil
	}
	position, err := keyset.ParseCursor(params.Cursor)
	if err != nil {
		return openapi.FaxList{}, err
	}
	var faxes []openapi.Fax
	if params.Query != nil && strings.TrimSpace(*params.Query) != "" {
		faxes, err = s.searchFaxes(ctx, actor, params, position)
	} else {
		faxes, err = database.QueryRows[openapi.Fax](ctx, s.Pool, buildListSQL(params), buildListArguments(actor, params, position))
	}
	// The actor's version was read before the faxes, so a sync from it repeats changes but misses none.
	list := newFaxList(actor)
	list.Faxes, list.NextCursor = keyset.CutPage(faxes, func(fax openapi.Fax) keyset.Position {
		return keyset.Position{At: fax.ReceivedAt, ID: fax.ID}
	})
	return list, err
}

func buildListSQL(params openapi.ListFaxesParams) string {
	condition := filterConditions[openapi.FaxFilterAll]
	if params.RemoteNumber != nil {
		condition = senderCondition
	} else if params.Filter != nil {
		condition = filterConditions[*params.Filter]
	}
	return selectFaxes + `FROM faxes WHERE ` + condition + ` AND (received_at, id) < (@before_at, @before_id)
		ORDER BY received_at DESC, id DESC` + keyset.LimitClause
}

func buildListArguments(actor workspace.Actor, params openapi.ListFaxesParams, position keyset.Position) pgx.NamedArgs {
	return pgx.NamedArgs{
		"workspace_id": actor.WorkspaceID, "member_id": actor.MemberID, "remote_number": params.RemoteNumber,
		"before_at": position.At, "before_id": position.ID,
	}
}

var countsSQL = `SELECT ` + strings.Join([]string{
	buildCountColumn(openapi.FaxFilterNew), buildCountColumn(openapi.FaxFilterAwaitingReply),
	buildCountColumn(openapi.FaxFilterMine), buildCountColumn(openapi.FaxFilterSpam),
	buildCountColumn(openapi.FaxFilterArchived), buildCountColumn(openapi.FaxFilterHidden),
	buildCountColumn(openapi.FaxFilterSentInProgress), buildCountColumn(openapi.FaxFilterSentFailed),
}, ", ")

// buildCountColumn orders its rows to rule out a sequential scan, which is slow when the matches are old.
func buildCountColumn(filter openapi.FaxFilter) string {
	return fmt.Sprintf(`(SELECT count(*) FROM (SELECT FROM faxes WHERE %s ORDER BY received_at DESC, id DESC LIMIT %d) AS capped) AS "%s"`,
		filterConditions[filter], maxFaxCount, filter)
}

// GetCounts counts the faxes of each filter, up to maxFaxCount.
func (s *Service) GetCounts(ctx context.Context, actor workspace.Actor) (openapi.FaxCounts, error) {
	return database.QueryRow[openapi.FaxCounts](ctx, s.Pool, countsSQL,
		pgx.NamedArgs{"workspace_id": actor.WorkspaceID, "member_id": actor.MemberID})
}
