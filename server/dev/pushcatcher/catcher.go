// Package pushcatcher stands in for a gorush gateway with core.sync enabled. It records
// notifications instead of delivering them.
package pushcatcher

import (
	"encoding/json"
	"net/http"
	"slices"
	"sync"
)

const (
	maxBatchSize    = 100
	platformIOS     = 1
	platformAndroid = 2
)

// Notification is one element of a request, in gorush's format.
type Notification struct {
	ID string `json:"notif_id"`
	// Platform is 1 for iOS and 2 for Android.
	Platform int               `json:"platform"`
	Tokens   []string          `json:"tokens"`
	Title    string            `json:"title"`
	Message  string            `json:"message"`
	Topic    string            `json:"topic"`
	Data     map[string]string `json:"data"`
}

// Catcher is an http.Handler. The zero value is ready, and it is safe for concurrent use.
type Catcher struct {
	// BearerToken, if set, is required on every request.
	BearerToken string

	mutex         sync.Mutex
	notifications []Notification
	deadTokens    []string
	isUnavailable bool
}

// MarkTokenDead makes each later notification for token fail as unregistered.
func (c *Catcher) MarkTokenDead(token string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.deadTokens = append(c.deadTokens, token)
}

// SetUnavailable makes the catcher answer 503, or stop doing so.
func (c *Catcher) SetUnavailable(isUnavailable bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.isUnavailable = isUnavailable
}

// ListNotifications returns the notifications for token, oldest first, failed ones included.
// An empty token selects all.
func (c *Catcher) ListNotifications(token string) []Notification {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	matches := []Notification{}
	for _, notification := range c.notifications {
		if token == "" || slices.Contains(notification.Tokens, token) {
			matches = append(matches, notification)
		}
	}
	return matches
}

func (c *Catcher) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	var body struct {
		Notifications []Notification `json:"notifications"`
	}
	err := json.NewDecoder(request.Body).Decode(&body)
	c.mutex.Lock()
	defer c.mutex.Unlock()
	switch {
	case request.Method != http.MethodPost || request.URL.Path != "/api/push":
		writeError(writer, http.StatusNotFound)
	case c.isUnavailable:
		writeError(writer, http.StatusServiceUnavailable)
	case c.BearerToken != "" && request.Header.Get("Authorization") != "Bearer "+c.BearerToken:
		writeError(writer, http.StatusUnauthorized)
	case err != nil || len(body.Notifications) == 0 || len(body.Notifications) > maxBatchSize:
		writeError(writer, http.StatusBadRequest)
	default:
		writeJSON(writer, http.StatusOK, c.recordNotifications(body.Notifications))
	}
}

func (c *Catcher) recordNotifications(notifications []Notification) map[string]any {
	targetCount := 0
	failures := []map[string]string{}
	for _, notification := range notifications {
		platformName, reason := "ios", "Unregistered"
		if notification.Platform == platformAndroid {
			platformName, reason = "android", "Requested entity was not found."
		} else if notification.Platform != platformIOS {
			continue // gorush drops an unknown platform without a log entry.
		}
		c.notifications = append(c.notifications, notification)
		targetCount += len(notification.Tokens)
		for _, token := range notification.Tokens {
			if slices.Contains(c.deadTokens, token) {
				failures = append(failures, map[string]string{
					"notif_id": notification.ID, "type": "failed-push", "platform": platformName,
					"token": "**********", "message": notification.Message, "error": reason,
				})
			}
		}
	}
	return map[string]any{"success": "ok", "counts": targetCount, "logs": failures}
}

func writeError(writer http.ResponseWriter, statusCode int) {
	writeJSON(writer, statusCode, map[string]any{"code": statusCode, "message": http.StatusText(statusCode)})
}

func writeJSON(writer http.ResponseWriter, statusCode int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(statusCode)
	_ = json.NewEncoder(writer).Encode(body) // It fails only when the client has gone.
}
