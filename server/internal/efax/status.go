package efax

import "strings"

// Status is the state of an outbound transmission.
type Status string

// StatusUnknown covers an inbound fax and any value that the provider adds later.
const (
	StatusUnknown    Status = "unknown"
	StatusNew        Status = "new"
	StatusInProgress Status = "in_progress"
	StatusComplete   Status = "complete"
	StatusFailed     Status = "failed"
	StatusCanceled   Status = "canceled"
)

// IsFinal reports whether the status can no longer change.
func (s Status) IsFinal() bool {
	return s == StatusComplete || s == StatusFailed || s == StatusCanceled
}

func parseStatus(value string) Status {
	switch strings.ToUpper(strings.NewReplacer(" ", "", "_", "").Replace(value)) {
	case "NEW":
		return StatusNew
	case "INPROGRESS", misspeltInProgress, "PENDINGRETRY":
		return StatusInProgress
	case "COMPLETE", "COMPLETED":
		return StatusComplete
	case "ERROR":
		return StatusFailed
	case "CANCELED", "CANCELLED":
		return StatusCanceled
	}
	return StatusUnknown
}

// misspeltInProgress is how the provider's specification spells the status.
const misspeltInProgress = "INPROGESS" //nolint:misspell // The provider's spelling.

const (
	canceledMessage = "The fax was cancelled."
	personMessage   = "A person answered. This may not be a fax number."
	genericMessage  = "The fax couldn't be delivered."
)

var failureMessages = map[string]string{
	"E06": "The fax service had a problem.",
	"E07": "The fax service couldn't read the pages.",
	"E33": personMessage,
	"E41": "The line was busy.",
	"E42": "There was no answer.",
	"E43": personMessage,
	"E44": "The call was cut off before the last page.",
	"E45": canceledMessage,
	"E46": "The fax expired before it could be delivered.",
	"E49": "The two fax machines couldn't communicate.",
	"E51": "The fax service didn't recognise this number.",
	"E52": "The fax service blocks this destination as high risk.",
	"E53": "Your fax account isn't allowed to send to this number.",
}

// describeFailure ignores errorCode unless status is a failure: a success also has a code.
func describeFailure(status Status, errorCode string) string {
	if status == StatusCanceled {
		return canceledMessage
	}
	if status != StatusFailed {
		return ""
	}
	if message, ok := failureMessages[strings.ToUpper(errorCode)]; ok {
		return message
	}
	return genericMessage
}
