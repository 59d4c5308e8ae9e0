package push_test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/pushcatcher"
	"faxroom/server/internal/push"
)

func startGateway(t *testing.T, gateway http.Handler) *push.Client {
	server := httptest.NewServer(gateway)
	t.Cleanup(server.Close)
	return push.NewClient(push.Config{URL: server.URL, BearerToken: "secret", BundleID: "com.example.inbox"})
}

// buildNotifications alternates between iOS and Android.
func buildNotifications(count int) []push.Notification {
	var notifications []push.Notification
	for index := range count {
		notifications = append(notifications, push.Notification{
			ID: fmt.Sprint("device-", index), Token: fmt.Sprint("token-", index),
			Platform: []push.Platform{push.PlatformIOS, push.PlatformAndroid}[index%2],
			Title:    "New fax", Body: "2 pages", Data: map[string]string{"faxId": "42"},
		})
	}
	return notifications
}

func TestOnlyIOSNotificationsHaveATopic(t *testing.T) {
	catcher := &pushcatcher.Catcher{BearerToken: "secret"}
	data := map[string]string{"faxId": "42"}
	expected := []pushcatcher.Notification{
		{ID: "device-0", Platform: 1, Tokens: []string{"token-0"}, Title: "New fax", Message: "2 pages", Data: data, Topic: "com.example.inbox"},
		{ID: "device-1", Platform: 2, Tokens: []string{"token-1"}, Title: "New fax", Message: "2 pages", Data: data},
	}

	_, err := startGateway(t, catcher).Send(t.Context(), buildNotifications(2))

	require.NoError(t, err)
	assert.Equal(t, expected, catcher.ListNotifications(""))
}

func TestDeadTokensAreReportedAcrossBatches(t *testing.T) {
	catcher := &pushcatcher.Catcher{}
	catcher.MarkTokenDead("token-0")
	catcher.MarkTokenDead("token-249")

	actual, err := startGateway(t, catcher).Send(t.Context(), buildNotifications(250))

	require.NoError(t, err)
	assert.Equal(t, push.Result{DeadTokenIDs: []string{"device-0", "device-249"}}, actual)
	assert.Len(t, catcher.ListNotifications(""), 250)
}

func TestMisconfiguredGatewayDoesNotMarkATokenDead(t *testing.T) {
	client := startGateway(t, http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(writer, `{"success": "ok", "logs": [{"notif_id": "device-0", "error": "BadDeviceToken"}]}`)
	}))

	actual, err := client.Send(t.Context(), buildNotifications(1))

	require.NoError(t, err)
	assert.Equal(t, push.Result{FailedIDs: []string{"device-0"}}, actual)
}

func TestWrongBearerTokenIsAnError(t *testing.T) {
	_, err := startGateway(t, &pushcatcher.Catcher{BearerToken: "other"}).Send(t.Context(), buildNotifications(1))

	assert.EqualError(t, err, "post to push gateway: HTTP status 401")
}

func TestNoNotificationsMakeNoRequest(t *testing.T) {
	catcher := &pushcatcher.Catcher{}
	catcher.SetUnavailable(true)

	_, err := startGateway(t, catcher).Send(t.Context(), nil)

	assert.NoError(t, err)
}

func TestUnknownPlatformIsRefused(t *testing.T) {
	_, err := startGateway(t, &pushcatcher.Catcher{}).Send(t.Context(), []push.Notification{{Platform: "web"}})

	assert.ErrorContains(t, err, `unknown platform "web"`)
}
