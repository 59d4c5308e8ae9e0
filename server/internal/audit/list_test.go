package audit

import (
	"flag"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/database"
	"faxroom/server/internal/database/databasetest"
	"faxroom/server/internal/openapi"
)

var planRowCount = flag.Int("plan-row-count", 30_000, "events in the workspace of the query plan test")

func TestActivityFiltersDoNotScanTheWorkspace(t *testing.T) {
	t.Parallel()
	const maxBlocksPerPage = 100
	pool := databasetest.CreatePool(t)
	workspaceID, rareActorID, commonActorID := uuid.New(), uuid.New(), uuid.New()
	// Only the oldest events have the rare actor or the rare group.
	_, err := pool.Exec(t.Context(), `
		INSERT INTO audit_events (id, workspace_id, kind, at, actor_id, actor_name, remote_number, pages, detail)
		SELECT gen_random_uuid(), $1, CASE WHEN index <= 200 AND index % 2 = 0 THEN 'downloaded' ELSE 'viewed' END,
			'2020-01-01'::timestamptz + index * interval '1 minute', CASE WHEN index <= 100 THEN $2::uuid ELSE $3 END, '', '', 1, ''
		FROM generate_series(1, $4) AS index`, workspaceID, rareActorID, commonActorID, *planRowCount)
	require.NoError(t, err)
	// Many small workspaces make a generic plan expect few rows in the large one.
	_, err = pool.Exec(t.Context(), `
		INSERT INTO audit_events (id, workspace_id, kind, at, actor_id, actor_name, remote_number, pages, detail)
		SELECT gen_random_uuid(), gen_random_uuid(), 'noted', now(), gen_random_uuid(), '', '', 1, '' FROM generate_series(1, 2000);
		ANALYZE`)
	require.NoError(t, err)

	for _, mode := range databasetest.PlanCacheModes {
		for groupIndex, group := range []*openapi.AuditEventGroup{nil, new(openapi.AuditEventGroupDownloads), new(openapi.AuditEventGroupStatus)} {
			for actorIndex, actorID := range []*uuid.UUID{nil, &rareActorID, &commonActorID} {
				blockCount := databasetest.CountBlocksRead(t, pool, mode, func(querier database.Querier) error {
					_, err := ListEvents(t.Context(), querier, Filter{WorkspaceID: workspaceID, Group: group, ActorID: actorID}, nil)
					return err
				})
				assert.Less(t, blockCount, maxBlocksPerPage, "%s, group %d, actor %d", mode, groupIndex, actorIndex)
			}
		}
	}
}
