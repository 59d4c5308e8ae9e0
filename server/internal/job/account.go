package job

import (
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
)

// MailTimeout is the timeout of a job that sends one e-mail.
const MailTimeout = 30 * time.Second

// With River's backoff of attempt^4 seconds, 10 attempts span about 4 hours.
var mailInsertOptions = river.InsertOpts{MaxAttempts: 10}

// SendInvitation e-mails a pending member.
type SendInvitation struct {
	MemberID uuid.UUID `json:"memberId"`
}

// Kind implements river.JobArgs.
func (SendInvitation) Kind() string { return "send_invitation" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (SendInvitation) InsertOpts() river.InsertOpts { return mailInsertOptions }

// QueueExpiryWarnings enqueues SendExpiryWarning for each warning that has become due.
type QueueExpiryWarnings struct{}

// Kind implements river.JobArgs.
func (QueueExpiryWarnings) Kind() string { return "queue_expiry_warnings" }

// SendExpiryWarning e-mails an owner whose access ends at EndsAt.
type SendExpiryWarning struct {
	AccountID uuid.UUID `json:"accountId"`
	EndsAt    time.Time `json:"endsAt"`
}

// Kind implements river.JobArgs.
func (SendExpiryWarning) Kind() string { return "send_expiry_warning" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (SendExpiryWarning) InsertOpts() river.InsertOpts { return mailInsertOptions }

// ForwardSupportMessage e-mails a message to support or sales.
type ForwardSupportMessage struct {
	MessageID uuid.UUID `json:"messageId"`
}

// Kind implements river.JobArgs.
func (ForwardSupportMessage) Kind() string { return "forward_support_message" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (ForwardSupportMessage) InsertOpts() river.InsertOpts { return mailInsertOptions }

// DeleteExpiredRows removes expired sign-in tokens, sessions, provider tokens and counters.
type DeleteExpiredRows struct{}

// Kind implements river.JobArgs.
func (DeleteExpiredRows) Kind() string { return "delete_expired_rows" }
