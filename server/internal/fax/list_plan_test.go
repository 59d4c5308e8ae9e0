package fax

import (
	"flag"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/database"
	"faxroom/server/internal/database/databasetest"
	"faxroom/server/internal/keyset"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

var planRowCount = flag.Int("plan-row-count", 20_000, "faxes in the workspace of the query plan tests")

// A row of a page costs a few blocks, and a scan of the workspace costs thousands.
const maxBlocksPerPage = 400

// Each distribution is the status, category, archived, hidden and is-assigned values of the newest
// faxes. Only the oldest 600 faxes differ, so the other filters are rare and their matches are old.
var planDistributions = map[string]string{
	"new":      `'New', 'NoAction', false, false, true`,
	"replied":  `'Replied', 'RepliedFax', false, false, false`,
	"archived": `'New', 'NoAction', true, false, true`,
	"spam":     `'New', 'Spam', false, true, false`,
	"sent":     `'Completed', 'Completed', false, false, false`,
}

func createPlanWorkspace(t *testing.T, pool *pgxpool.Pool, distribution string) workspace.Actor {
	actor := workspace.Actor{WorkspaceID: uuid.New(), MemberID: uuid.New(), WorkspaceVersion: *planRowCount}
	_, err := pool.Exec(t.Context(), `
		WITH account AS (INSERT INTO accounts (email, display_name) VALUES ('maya@example.com', 'Maya') RETURNING id)
		INSERT INTO workspaces (id, name, time_zone, fax_number, app_id, user_id, api_key_cipher, owner_id, webhook_secret)
		SELECT $1, '', 'UTC', '', '', '', '', id, '' FROM account`, actor.WorkspaceID)
	require.NoError(t, err)
	_, err = pool.Exec(t.Context(), `
		INSERT INTO faxes (workspace_id, provider_fax_id, direction, remote_number, pages, received_at, status, category,
			archived, hidden, assignee_id, version)
		SELECT $1, index, CASE WHEN status IN ('New', 'Viewed', 'Replied') THEN 'in' ELSE 'out' END,
			CASE WHEN index <= 600 THEN '+12125550147' ELSE '+14155550134' END, 1, '2020-01-01'::timestamptz + index * interval '1 minute',
			status, category, archived, hidden, CASE WHEN is_assigned THEN $2::uuid END, index
		FROM generate_series(1, $3) AS index, LATERAL (
			SELECT `+distribution+` WHERE index > 600
			UNION ALL
			SELECT (ARRAY['New', 'Viewed', 'Replied', 'Transmitting', 'Completed', 'Failed'])[index % 6 + 1],
				CASE WHEN index % 5 = 0 THEN 'Spam' ELSE 'NoAction' END, index % 7 = 0, index % 5 = 0, index % 11 < 5
			WHERE index <= 600
		) AS state (status, category, archived, hidden, is_assigned)`, actor.WorkspaceID, actor.MemberID, *planRowCount)
	require.NoError(t, err)
	// Many small workspaces make a generic plan expect few rows in the large one.
	_, err = pool.Exec(t.Context(), `
		WITH account AS (
			INSERT INTO accounts (email, display_name) SELECT index || '@example.com', '' FROM generate_series(1, 2000) AS index RETURNING id
		), workspace AS (
			INSERT INTO workspaces (name, time_zone, fax_number, app_id, user_id, api_key_cipher, owner_id, webhook_secret)
			SELECT '', 'UTC', '', '', id, '', id, id FROM account RETURNING id
		)
		INSERT INTO faxes (workspace_id, direction, remote_number, pages, received_at, status, category, assignee_id, version)
		SELECT id, 'in', id, 1, now(), 'Viewed', 'NoAction', id, 1 FROM workspace;
		ANALYZE`)
	require.NoError(t, err)
	return actor
}

func TestListsCountsAndSyncDoNotScanTheWorkspace(t *testing.T) {
	for name, distribution := range planDistributions {
		t.Run("mostly "+name, func(t *testing.T) {
			t.Parallel()
			pool := databasetest.CreatePool(t)
			actor := createPlanWorkspace(t, pool, distribution)
			requireFewBlocks := func(description, sql string, arguments ...any) {
				for _, mode := range databasetest.PlanCacheModes {
					blockCount := databasetest.CountBlocksRead(t, pool, mode, func(querier database.Querier) error {
						_, err := querier.Exec(t.Context(), sql, arguments...)
						return err
					})
					t.Logf("%s under %s read %d blocks", description, mode, blockCount)
					assert.Less(t, blockCount, maxBlocksPerPage, "%s under %s", description, mode)
				}
			}

			lists := map[string]openapi.ListFaxesParams{
				"rare sender": {RemoteNumber: new("+12125550147")}, "common sender": {RemoteNumber: new("+14155550134")},
			}
			for filter := range filterConditions {
				lists[string(filter)] = openapi.ListFaxesParams{Filter: &filter}
			}
			middle := keyset.Position{At: time.Date(2020, time.January, 1, 0, *planRowCount/2, 0, 0, time.UTC)}
			for description, params := range lists {
				for _, position := range []keyset.Position{keyset.FirstPosition, middle} {
					requireFewBlocks(description, buildListSQL(params), buildListArguments(actor, params, position))
				}
			}
			requireFewBlocks("counts", countsSQL, buildListArguments(actor, openapi.ListFaxesParams{}, keyset.FirstPosition))
			requireFewBlocks("recent sync", changesSQL, actor.WorkspaceID, actor.WorkspaceVersion-10, actor.WorkspaceVersion)
			requireFewBlocks("old sync", changesSQL, actor.WorkspaceID, 0, actor.WorkspaceVersion)
		})
	}
}
