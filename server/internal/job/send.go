package job

import (
	"github.com/google/uuid"
	"github.com/riverqueue/river"
)

// AdvanceSend follows one send attempt from its queue to its outcome. It snoozes between steps.
type AdvanceSend struct {
	AttemptID uuid.UUID `json:"attemptId"`
}

// Kind implements river.JobArgs.
func (AdvanceSend) Kind() string { return "advance_send" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (AdvanceSend) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: QueueSend} }

// DeleteExpiredPreviews removes the previews of faxes that are over an hour old.
type DeleteExpiredPreviews struct{}

// Kind implements river.JobArgs.
func (DeleteExpiredPreviews) Kind() string { return "delete_expired_previews" }
