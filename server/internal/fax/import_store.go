package fax

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"faxroom/server/internal/audit"
	"faxroom/server/internal/database"
	"faxroom/server/internal/efax"
	"faxroom/server/internal/job"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/phone"
	"faxroom/server/internal/workspace"
)

const (
	// History older than this arrives archived, and its documents are fetched on first open.
	maxUnarchivedHistoryAge = 7 * 24 * time.Hour
	// historyJobPriority is below River's default of 1.
	historyJobPriority = 2
)

// importPlan holds what the database knows about one page of provider records.
type importPlan struct {
	FaxNumber   string
	ConnectedAt time.Time
	// UnknownIDs are the provider IDs that are neither stored nor deleted.
	UnknownIDs []string
}

// storeReceivedFaxes stores the unknown records in one change, and returns their provider IDs.
func (s *Service) storeReceivedFaxes(ctx context.Context, workspaceID uuid.UUID, records []efax.Fax) (storedIDs []string, err error) {
	if len(records) == 0 {
		return nil, nil
	}
	// An idle poll ends here, without the workspace's lock or a new version.
	plan, err := getImportPlan(ctx, s.Pool, workspaceID, records)
	if err != nil || len(plan.buildFaxes(workspaceID, records)) == 0 {
		return nil, err
	}
	err = s.Workspaces.ApplyChange(ctx, workspaceID, func(change workspace.Change) error {
		// Another import or a deletion may have committed before the lock was taken.
		plan, err := getImportPlan(ctx, change, workspaceID, records)
		if err != nil {
			return err
		}
		faxes := plan.buildFaxes(workspaceID, records)
		for _, fax := range faxes {
			storedIDs = append(storedIDs, fax.ProviderFaxID)
		}
		if err := applySpamRule(ctx, change, faxes); err != nil {
			return err
		}
		if err := insertReceivedFaxes(ctx, change, faxes); err != nil {
			return err
		}
		return s.enqueueJobs(ctx, change, plan.buildJobs(faxes))
	})
	return storedIDs, err
}

func getImportPlan(ctx context.Context, querier database.Querier, workspaceID uuid.UUID, records []efax.Fax) (importPlan, error) {
	providerIDs := make([]string, len(records))
	for index, record := range records {
		providerIDs[index] = record.ID
	}
	// Scalar subqueries are always index probes. An anti-join could scan the whole workspace.
	plan, err := database.QueryRow[importPlan](ctx, querier, `
		SELECT fax_number, connected_at, array(
			SELECT listed.id FROM unnest($2::text[]) AS listed (id)
			WHERE (SELECT 1 FROM faxes WHERE workspace_id = $1 AND direction = 'in' AND provider_fax_id = listed.id) IS NULL
				AND (SELECT 1 FROM deleted_fax_logs WHERE workspace_id = $1 AND provider_fax_id = listed.id LIMIT 1) IS NULL
		) AS unknown_ids
		FROM workspaces JOIN provider_polls ON workspace_id = id WHERE id = $1`, workspaceID, providerIDs)
	if errors.Is(err, pgx.ErrNoRows) {
		return importPlan{}, workspace.ErrClosed
	}
	return plan, err
}

// isHistory allows for a provider that reports whole seconds.
func (plan importPlan) isHistory(receivedAt time.Time) bool {
	return receivedAt.Before(plan.ConnectedAt.Truncate(time.Second))
}

func (plan importPlan) buildFaxes(workspaceID uuid.UUID, records []efax.Fax) []openapi.Fax {
	var faxes []openapi.Fax
	for _, record := range records {
		receivedAt := record.CompletedAt
		if receivedAt.IsZero() {
			receivedAt = time.Now()
		}
		isRepeat := slices.ContainsFunc(faxes, func(fax openapi.Fax) bool { return fax.ProviderFaxID == record.ID })
		wasDeletedBeforeSetup := !record.IsStored && plan.isHistory(receivedAt)
		if !slices.Contains(plan.UnknownIDs, record.ID) || isRepeat || wasDeletedBeforeSetup {
			continue
		}
		faxes = append(faxes, openapi.Fax{
			ID: uuid.New(), WorkspaceID: workspaceID, ProviderFaxID: record.ID, ReceivedAt: receivedAt,
			RemoteNumber: phone.ParseCallerID(record.CallerID, phone.GetRegion(plan.FaxNumber)), StationID: record.StationID,
			Pages: max(record.PageCount, 1), Category: openapi.FaxCategoryNoAction,
			Archived: plan.isHistory(receivedAt) && time.Since(receivedAt) > maxUnarchivedHistoryAge,
		})
	}
	return faxes
}

func (plan importPlan) buildJobs(faxes []openapi.Fax) []river.InsertManyParams {
	var jobs []river.InsertManyParams
	for _, fax := range faxes {
		if fax.Archived {
			continue
		}
		fetch := river.InsertManyParams{Args: job.FetchDocuments{WorkspaceID: fax.WorkspaceID, FaxID: fax.ID}}
		if plan.isHistory(fax.ReceivedAt) {
			fetch.InsertOpts = &river.InsertOpts{Priority: historyJobPriority}
		} else if fax.Category != openapi.FaxCategorySpam {
			jobs = append(jobs, river.InsertManyParams{Args: job.Notify{
				WorkspaceID: fax.WorkspaceID, FaxID: fax.ID, Reason: job.NotificationReasonReceived, PageCount: fax.Pages,
			}})
		}
		jobs = append(jobs, fetch)
	}
	return jobs
}

// applySpamRule categorises and hides the faxes from spam numbers that are not protected.
func applySpamRule(ctx context.Context, change workspace.Change, faxes []openapi.Fax) error {
	numbers := make([]string, len(faxes))
	for index, fax := range faxes {
		numbers[index] = fax.RemoteNumber
	}
	spamNumbers, err := database.QueryColumn[string](ctx, change, `
		SELECT number FROM spam_numbers WHERE workspace_id = $1 AND number = ANY($2)
			AND number NOT IN (SELECT number FROM protected_numbers WHERE workspace_id = $1)`, change.WorkspaceID, numbers)
	for index, fax := range faxes {
		if slices.Contains(spamNumbers, fax.RemoteNumber) {
			faxes[index].Category, faxes[index].Hidden = openapi.FaxCategorySpam, true
		}
	}
	return err
}

func insertReceivedFaxes(ctx context.Context, change workspace.Change, faxes []openapi.Fax) error {
	var rows [][]any
	var events []openapi.AuditEvent
	for _, fax := range faxes {
		rows = append(rows, []any{
			fax.ID, fax.WorkspaceID, fax.ProviderFaxID, openapi.FaxDirectionIn, fax.RemoteNumber, fax.StationID, fax.Pages,
			fax.ReceivedAt, openapi.FaxStatusNew, fax.Category, fax.Archived, fax.Hidden, change.Version,
		})
		event := newEvent(openapi.AuditEventKindReceived, nil, fax)
		event.At = fax.ReceivedAt
		events = append(events, event)
		if fax.Category == openapi.FaxCategorySpam {
			event.Kind = openapi.AuditEventKindMarkedSpam
			events = append(events, event)
		}
	}
	if err := database.InsertRows(ctx, change, "faxes", `id, workspace_id, provider_fax_id, direction, remote_number, station_id, pages,
		received_at, status, category, archived, hidden, version`, rows); err != nil {
		return err
	}
	if err := indexFaxes(ctx, change, faxes...); err != nil {
		return err
	}
	return audit.Record(ctx, change, change.WorkspaceID, events...)
}
