package subscription_test

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/config"
	"faxroom/server/internal/openapi"
)

var billingSecret = []byte("billing-secret-of-these-tests")

func setup(t *testing.T, phase openapi.SubscriptionPhase) (*apitest.Server, apitest.Team) {
	t.Parallel()
	server := apitest.StartWithOptions(t, apitest.Options{Configure: func(settings *config.Config) {
		settings.BillingWebhookSecret = billingSecret
	}})
	team := server.CreateTeam()
	require.NoError(t, server.SetSubscription(t.Context(), team.WorkspaceID, phase, nil))
	return server, team
}

func getSubscription(client apitest.Client) openapi.SubscriptionState {
	return apitest.Decode[openapi.SubscriptionState](client.Get("/subscription"))
}

func transferToMember(team apitest.Team) {
	team.Owner.Put("/workspace/owner", openapi.OwnerUpdate{MemberID: team.Member.MemberID}).RequireSuccess()
}

// buildEvent returns a purchase by the team's first owner that ends in dayCount days.
func buildEvent(team apitest.Team, dayCount int) openapi.BillingEvent {
	now := time.Now().UTC()
	return openapi.BillingEvent{
		AccountID: team.Owner.AccountID, ProductID: "monthly", OccurredAt: now,
		PeriodEndsAt: now.AddDate(0, 0, dayCount).Truncate(time.Second),
	}
}

func postEvent(t *testing.T, server *apitest.Server, secret []byte, event openapi.BillingEvent) apitest.Response {
	body, err := json.Marshal(event)
	require.NoError(t, err)
	hash := hmac.New(sha256.New, secret)
	hash.Write(body)
	return server.NewClient("").WithHeader("X-Signature", hex.EncodeToString(hash.Sum(nil))).
		Post("/billing/events", apitest.RawBody{ContentType: "application/json", Content: body})
}
