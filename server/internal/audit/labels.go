package audit

import "faxroom/server/internal/openapi"

var kindLabels = map[openapi.AuditEventKind]string{
	openapi.AuditEventKindReceived:          "Received",
	openapi.AuditEventKindViewed:            "Viewed",
	openapi.AuditEventKindMarkedNew:         "Marked as new",
	openapi.AuditEventKindArchived:          "Archived",
	openapi.AuditEventKindUnarchived:        "Moved out of the archive",
	openapi.AuditEventKindHidden:            "Hidden",
	openapi.AuditEventKindShown:             "Shown",
	openapi.AuditEventKindCategoryChanged:   "Category changed",
	openapi.AuditEventKindPageRotated:       "Page rotated",
	openapi.AuditEventKindDeleted:           "Deleted",
	openapi.AuditEventKindReplied:           "Replied",
	openapi.AuditEventKindReplyFailed:       "Reply failed",
	openapi.AuditEventKindMarkedSpam:        "Marked as spam",
	openapi.AuditEventKindUnmarkedSpam:      "Marked as not spam",
	openapi.AuditEventKindSpamNumberAdded:   "Added to the spam list",
	openapi.AuditEventKindSpamNumberRemoved: "Removed from the spam list",
	openapi.AuditEventKindExclusionAdded:    "Protected",
	openapi.AuditEventKindExclusionRemoved:  "No longer protected",
	openapi.AuditEventKindAssigned:          "Assigned",
	openapi.AuditEventKindUnassigned:        "Unassigned",
	openapi.AuditEventKindNoted:             "Note added",
	openapi.AuditEventKindSenderNamed:       "Sender named",
	openapi.AuditEventKindSenderRemoved:     "Sender's name removed",
	openapi.AuditEventKindSendQueued:        "Queued for sending",
	openapi.AuditEventKindSendCompleted:     "Delivered",
	openapi.AuditEventKindSendFailed:        "Sending failed",
	openapi.AuditEventKindSendCancelled:     "Sending cancelled",
	openapi.AuditEventKindSendRetried:       "Sent again",
	openapi.AuditEventKindForwarded:         "Forwarded",
	openapi.AuditEventKindDownloaded:        "Downloaded",
	openapi.AuditEventKindExported:          "Exported",
}

var categoryLabels = map[openapi.FaxCategory]string{
	openapi.FaxCategoryNoAction:     "No Action",
	openapi.FaxCategoryRepliedFax:   "Replied by Fax",
	openapi.FaxCategoryRepliedPhone: "Replied by Phone",
	openapi.FaxCategoryRepliedText:  "Replied by Text",
	openapi.FaxCategoryNewlySent:    "Newly Sent",
	openapi.FaxCategoryTransmitting: "Transmitting",
	openapi.FaxCategoryCompleted:    "Completed",
	openapi.FaxCategorySpam:         "Spam",
}

var directionLabels = map[openapi.FaxDirection]string{openapi.FaxDirectionIn: "Received", openapi.FaxDirectionOut: "Sent"}

func describeKind(event openapi.AuditEvent) string {
	if event.Kind == openapi.AuditEventKindReplied && event.Method != nil {
		return "Replied by " + string(*event.Method)
	}
	return kindLabels[event.Kind]
}

func describeActor(event openapi.AuditEvent) string {
	if event.ActorID == nil {
		return "Faxroom"
	}
	return event.ActorName
}

func describeDetail(event openapi.AuditEvent) string {
	switch {
	case event.Kind == openapi.AuditEventKindCategoryChanged && event.Category != nil:
		return categoryLabels[*event.Category]
	case event.Kind == openapi.AuditEventKindPageRotated:
		return "Page " + event.Detail
	default:
		return event.Detail
	}
}
