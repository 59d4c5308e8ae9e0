package job

import (
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"
)

// uniqueWhileUnfinished omits the completed state, which would make River drop a later job silently.
var uniqueWhileUnfinished = river.UniqueOpts{ByArgs: true, ByState: []rivertype.JobState{
	rivertype.JobStateAvailable, rivertype.JobStatePending, rivertype.JobStateRetryable,
	rivertype.JobStateRunning, rivertype.JobStateScheduled,
}}

// SchedulePolls enqueues a PollProvider for each workspace that has none in progress.
type SchedulePolls struct{}

// Kind implements river.JobArgs.
func (SchedulePolls) Kind() string { return "schedule_polls" }

// InsertOpts allows one attempt, because the next interval brings another job.
func (SchedulePolls) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: QueuePoll, MaxAttempts: 1}
}

// PollProvider stores the newest page of a workspace's received faxes.
type PollProvider struct {
	WorkspaceID uuid.UUID `json:"workspaceId"`
}

// Kind implements river.JobArgs.
func (PollProvider) Kind() string { return "poll_provider" }

// InsertOpts allows one attempt, because the next interval brings another job.
func (PollProvider) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: QueuePoll, MaxAttempts: 1}
}

// ImportFaxes stores one older page of a workspace's received faxes, and enqueues the next.
type ImportFaxes struct {
	WorkspaceID uuid.UUID `json:"workspaceId"`
	// The import ends at the first page that reaches before MinCompletedAt. Zero is the whole history.
	MinCompletedAt time.Time `json:"minCompletedAt"`
	// MaxCompletedAt and Offset select the page.
	MaxCompletedAt time.Time `json:"maxCompletedAt"`
	Offset         int       `json:"offset"`
}

// Kind implements river.JobArgs.
func (ImportFaxes) Kind() string { return "import_faxes" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (ImportFaxes) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: QueueImport} }

// FetchDocuments stores the provider's TIFF and PDF of a received fax.
type FetchDocuments struct {
	WorkspaceID uuid.UUID `json:"workspaceId"`
	FaxID       uuid.UUID `json:"faxId"`
}

// Kind implements river.JobArgs.
func (FetchDocuments) Kind() string { return "fetch_documents" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (FetchDocuments) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: QueueDocument, UniqueOpts: uniqueWhileUnfinished}
}

// RecognizeText makes the words on a fax's pages searchable.
type RecognizeText struct {
	WorkspaceID uuid.UUID `json:"workspaceId"`
	FaxID       uuid.UUID `json:"faxId"`
}

// Kind implements river.JobArgs.
func (RecognizeText) Kind() string { return "recognize_text" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (RecognizeText) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: QueueRecognition, MaxAttempts: 5, UniqueOpts: uniqueWhileUnfinished}
}

// DeleteProviderFax removes the provider's copy of a deleted fax.
type DeleteProviderFax struct {
	WorkspaceID   uuid.UUID `json:"workspaceId"`
	ProviderFaxID string    `json:"providerFaxId"`
}

// Kind implements river.JobArgs.
func (DeleteProviderFax) Kind() string { return "delete_provider_fax" }
