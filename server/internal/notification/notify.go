package notification

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"time"

	"github.com/riverqueue/river"

	"faxroom/server/internal/database"
	"faxroom/server/internal/job"
	"faxroom/server/internal/push"
)

const (
	// maxAge ends the retries, because a notification that late no longer helps.
	maxAge = time.Hour
	// batchSize fits in one gateway request, so a batch is taken or refused as a whole.
	batchSize = 100
)

var titleByReason = map[job.NotificationReason]string{
	job.NotificationReasonReceived:   "New fax",
	job.NotificationReasonAssigned:   "A fax was assigned to you",
	job.NotificationReasonSendFailed: "Your fax didn't go through",
}

func (s *Service) notifyDevices(ctx context.Context, notify *river.Job[job.Notify]) error {
	if s.Gateway == nil || time.Since(notify.CreatedAt) > maxAge {
		return nil
	}
	// A fax arrives once, but can be assigned or fail again, each time with a job of its own.
	eventKey := strconv.FormatInt(notify.ID, 10)
	if notify.Args.Reason == job.NotificationReasonReceived {
		eventKey = notify.Args.FaxID.String()
	}
	notifications, err := s.claimDevices(ctx, eventKey, notify.Args)
	if err != nil {
		return err
	}
	for batch := range slices.Chunk(notifications, batchSize) {
		err = errors.Join(err, s.sendBatch(ctx, eventKey, batch))
	}
	return err
}

// claimDevices records each delivery before it is made, so that a repeated job skips that device.
// The ID of each notification is its device's session ID.
func (s *Service) claimDevices(ctx context.Context, eventKey string, notify job.Notify) ([]push.Notification, error) {
	notifications, err := database.QueryRows[push.Notification](ctx, s.Pool, `
		WITH claimed AS (
			INSERT INTO notification_deliveries (event_key, session_id)
			SELECT $1, devices.session_id
			FROM members
			JOIN sessions ON sessions.account_id = members.account_id AND sessions.expires_at > now()
			JOIN devices ON devices.session_id = sessions.id
			WHERE members.workspace_id = $2 AND members.notifications_enabled AND members.id = coalesce($3, members.id)
			ON CONFLICT DO NOTHING RETURNING session_id
		)
		SELECT session_id::text AS id, platform, token FROM claimed JOIN devices USING (session_id)`,
		eventKey, notify.WorkspaceID, notify.MemberID)
	for index := range notifications {
		notification := &notifications[index]
		notification.Title, notification.Body = titleByReason[notify.Reason], formatPageCount(notify.PageCount)
		notification.Data = map[string]string{"faxId": notify.FaxID.String()}
	}
	return notifications, err
}

// sendBatch drops dead tokens, and releases the claims of failed deliveries for the job's retry.
func (s *Service) sendBatch(ctx context.Context, eventKey string, batch []push.Notification) error {
	result, sendErr := s.Gateway.Send(ctx, batch)
	if errors.Is(sendErr, context.DeadlineExceeded) {
		// The gateway may have delivered the batch, so its claims remain.
		return sendErr
	}
	var deadTokens, failedSessionIDs []string
	for _, notification := range batch {
		switch {
		case slices.Contains(result.DeadTokenIDs, notification.ID):
			deadTokens = append(deadTokens, notification.Token)
		case sendErr != nil || slices.Contains(result.FailedIDs, notification.ID):
			failedSessionIDs = append(failedSessionIDs, notification.ID)
		}
	}
	if sendErr == nil && len(failedSessionIDs) > 0 {
		sendErr = fmt.Errorf("push gateway failed %d of %d notifications", len(failedSessionIDs), len(batch))
	}
	_, err := s.Pool.Exec(context.WithoutCancel(ctx), `
		WITH dead AS (DELETE FROM devices WHERE token = ANY($1))
		DELETE FROM notification_deliveries WHERE event_key = $2 AND session_id = ANY($3::uuid[])`,
		deadTokens, eventKey, failedSessionIDs)
	return errors.Join(sendErr, err)
}

func formatPageCount(pageCount int) string {
	switch pageCount {
	case 0:
		return "Tap to open it"
	case 1:
		return "1 page"
	default:
		return fmt.Sprintf("%d pages", pageCount)
	}
}
