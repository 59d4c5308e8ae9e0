package subscription_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

func TestSignedEventActivatesSubscription(t *testing.T) {
	server, team := setup(t, openapi.SubscriptionPhaseExpired)
	event := buildEvent(team, 30)

	postEvent(t, server, billingSecret, event).RequireSuccess()

	actual := getSubscription(team.Member)
	assert.Equal(t, openapi.SubscriptionPhaseActive, actual.State)
	assert.Equal(t, &event.PeriodEndsAt, actual.PeriodEndsAt)
}

func TestEventIsMetadataChange(t *testing.T) {
	server, team := setup(t, openapi.SubscriptionPhaseTrial)
	cursor := apitest.Decode[openapi.FaxList](team.Member.Get("/faxes")).SyncCursor

	postEvent(t, server, billingSecret, buildEvent(team, 30)).RequireSuccess()

	assert.True(t, apitest.Decode[openapi.FaxList](team.Member.Get("/faxes?since="+cursor)).IsWorkspaceChanged)
}

func TestEventWithoutValidSignatureIsRefused(t *testing.T) {
	server, team := setup(t, openapi.SubscriptionPhaseExpired)

	postEvent(t, server, []byte("another secret"), buildEvent(team, 30)).RequireError(http.StatusUnauthorized)
	team.Owner.Post("/billing/events", buildEvent(team, 30)).RequireError(http.StatusUnauthorized)
}

func TestEventsAreRefusedWithoutConfiguredSecret(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	postEvent(t, server, nil, buildEvent(server.CreateTeam(), 30)).RequireError(http.StatusUnauthorized)
}

func TestOlderEventIsIgnored(t *testing.T) {
	server, team := setup(t, openapi.SubscriptionPhaseExpired)
	purchase, refund := buildEvent(team, 30), buildEvent(team, -1)
	refund.OccurredAt = purchase.OccurredAt.Add(time.Minute)
	postEvent(t, server, billingSecret, refund).RequireSuccess()

	postEvent(t, server, billingSecret, purchase).RequireSuccess()

	assert.Equal(t, openapi.SubscriptionPhaseExpired, getSubscription(team.Owner).State)
}

func TestIncompleteEventNamesField(t *testing.T) {
	server, team := setup(t, openapi.SubscriptionPhaseActive)
	for expectedField, modify := range map[string]func(*openapi.BillingEvent){
		"accountId":    func(event *openapi.BillingEvent) { event.AccountID = uuid.New() },
		"periodEndsAt": func(event *openapi.BillingEvent) { event.PeriodEndsAt = time.Time{} },
		"occurredAt":   func(event *openapi.BillingEvent) { event.OccurredAt = time.Time{} },
	} {
		event := buildEvent(team, 30)
		modify(&event)

		actual := postEvent(t, server, billingSecret, event).RequireError(http.StatusUnprocessableEntity)

		assert.Equal(t, &expectedField, actual.Field)
	}
}

func TestRenewalFollowsSubscriptionToNewOwner(t *testing.T) {
	server, team := setup(t, openapi.SubscriptionPhaseExpired)
	postEvent(t, server, billingSecret, buildEvent(team, 30)).RequireSuccess()
	transferToMember(team)
	team.Owner.Delete("/me").RequireSuccess()
	renewal := buildEvent(team, 60)

	postEvent(t, server, billingSecret, renewal).RequireSuccess()

	assert.Equal(t, &renewal.PeriodEndsAt, getSubscription(team.Member).PeriodEndsAt)
}
