package job

import "github.com/google/uuid"

// NotificationReason says why members are notified about a fax.
type NotificationReason string

// The reasons for a push notification.
const (
	NotificationReasonReceived   NotificationReason = "received"
	NotificationReasonAssigned   NotificationReason = "assigned"
	NotificationReasonSendFailed NotificationReason = "send_failed"
)

// Notify pushes a notification about a fax to the devices of members who have notifications on.
type Notify struct {
	WorkspaceID uuid.UUID          `json:"workspaceId"`
	FaxID       uuid.UUID          `json:"faxId"`
	Reason      NotificationReason `json:"reason"`
	PageCount   int                `json:"pageCount"`
	// MemberID limits the notification to one member. Nil notifies all.
	MemberID *uuid.UUID `json:"memberId,omitempty"`
}

// Kind implements river.JobArgs.
func (Notify) Kind() string { return "notify" }
