package subscription_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

func TestTrialLasts30DaysAndCoversTeam(t *testing.T) {
	_, team := setup(t, openapi.SubscriptionPhaseNone)
	team.Member.Get("/bulletins").RequireError(http.StatusPaymentRequired)

	started := apitest.Decode[openapi.SubscriptionState](team.Owner.Post("/subscription/trial", nil))

	assert.Equal(t, openapi.SubscriptionPhaseTrial, started.State)
	assert.WithinDuration(t, time.Now().Add(30*24*time.Hour), *started.TrialEndsAt, time.Hour)
	assert.Equal(t, started, getSubscription(team.Member))
	team.Member.Get("/bulletins").RequireSuccess()
}

func TestRepeatedStartDoesNotExtendTrial(t *testing.T) {
	_, team := setup(t, openapi.SubscriptionPhaseTrial)
	expected := getSubscription(team.Owner)

	assert.Equal(t, expected, apitest.Decode[openapi.SubscriptionState](team.Owner.Post("/subscription/trial", nil)))
}

func TestAccountGetsOneTrial(t *testing.T) {
	_, team := setup(t, openapi.SubscriptionPhaseExpired)

	team.Owner.Post("/subscription/trial", nil).RequireError(http.StatusConflict)
}

func TestExpiryBlocksAllButSettingsSupportAndPaywall(t *testing.T) {
	_, team := setup(t, openapi.SubscriptionPhaseExpired)

	for _, path := range []string{"/faxes", "/fax-counts", "/activity", "/deleted-faxes", "/bulletins"} {
		assert.Equal(t, http.StatusPaymentRequired, team.Member.Get(path).Status, path)
	}
	for _, path := range []string{"/me", "/settings", "/members", "/subscription", "/support"} {
		assert.Equal(t, http.StatusOK, team.Member.Get(path).Status, path)
	}
}

func TestCancellingKeepsAccessUntilEnd(t *testing.T) {
	_, team := setup(t, openapi.SubscriptionPhaseActive)
	expected := getSubscription(team.Owner)
	expected.IsCancelled = true

	actual := apitest.Decode[openapi.SubscriptionState](team.Owner.Post("/subscription/cancel", nil))

	assert.Equal(t, expected, actual)
	team.Member.Get("/bulletins").RequireSuccess()
}

func TestCannotCancelAfterExpiry(t *testing.T) {
	_, team := setup(t, openapi.SubscriptionPhaseExpired)

	team.Owner.Post("/subscription/cancel", nil).RequireError(http.StatusConflict)
}

func TestTrialMovesWithOwnership(t *testing.T) {
	_, team := setup(t, openapi.SubscriptionPhaseTrial)
	expected := getSubscription(team.Owner)
	expected.AccountID = team.Member.AccountID

	transferToMember(team)

	assert.Equal(t, expected, getSubscription(team.Owner))
}

func TestFormerOwnerKeepsNoTrial(t *testing.T) {
	_, team := setup(t, openapi.SubscriptionPhaseTrial)
	transferToMember(team)

	team.Owner.Delete("/members/" + team.Owner.MemberID.String()).RequireSuccess()

	actual := getSubscription(team.Owner)
	assert.Equal(t, openapi.SubscriptionPhaseExpired, actual.State)
	assert.NotNil(t, actual.TrialEndsAt)
}

func TestTransferGivesNoSecondTrial(t *testing.T) {
	_, team := setup(t, openapi.SubscriptionPhaseExpired)

	transferToMember(team)

	team.Member.Post("/subscription/trial", nil).RequireError(http.StatusConflict)
}

func TestTransferDoesNotResetNewOwnersUsedTrial(t *testing.T) {
	server, team := setup(t, openapi.SubscriptionPhaseNone)
	server.ExecSQL(`INSERT INTO subscriptions (account_id, trial_ends_at) VALUES ($1, now())`, team.Member.AccountID)

	transferToMember(team)

	team.Member.Post("/subscription/trial", nil).RequireError(http.StatusConflict)
}
