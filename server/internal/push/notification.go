package push

import "fmt"

// Platform selects APNs or FCM.
type Platform string

// The supported platforms.
const (
	PlatformIOS     Platform = "ios"
	PlatformAndroid Platform = "android"
)

// Notification is one message for one device.
type Notification struct {
	// ID identifies the notification in a Result, since the gateway masks tokens in its response.
	ID       string
	Platform Platform
	Token    string
	Title    string
	Body     string
	Data     map[string]string
}

type payload struct {
	ID       string            `json:"notif_id"`
	Platform int               `json:"platform"`
	Tokens   []string          `json:"tokens"`
	Title    string            `json:"title"`
	Message  string            `json:"message"`
	Priority string            `json:"priority"`
	Sound    string            `json:"sound"`
	Topic    string            `json:"topic,omitempty"`
	Data     map[string]string `json:"data,omitempty"`
}

const (
	gorushPlatformIOS     = 1
	gorushPlatformAndroid = 2
)

func buildPayloads(notifications []Notification, bundleID string) ([]payload, error) {
	payloads := make([]payload, 0, len(notifications))
	for _, notification := range notifications {
		built := payload{
			ID:       notification.ID,
			Tokens:   []string{notification.Token},
			Title:    notification.Title,
			Message:  notification.Body,
			Priority: "high",
			Sound:    "default",
			Data:     notification.Data,
		}
		switch notification.Platform {
		case PlatformIOS:
			built.Platform, built.Topic = gorushPlatformIOS, bundleID
		case PlatformAndroid:
			// On Android a topic would broadcast the notification to every subscribed device.
			built.Platform = gorushPlatformAndroid
		default:
			return nil, fmt.Errorf("notification %q has unknown platform %q", notification.ID, notification.Platform)
		}
		payloads = append(payloads, built)
	}
	return payloads, nil
}
