package simulator_test

import (
	"errors"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/efax"
)

func TestFaultAffectsOnlyItsAccount(t *testing.T) {
	f := setup(t, simulator.Options{})
	otherAuth := f.addAccount(simulator.NewAccount("+14155550101"))

	f.setFaults(simulator.Faults{Outage: true})

	assert.ErrorIs(t, f.tryList(f.auth), efax.ErrUncertain)
	assert.NoError(t, f.tryList(otherAuth))
}

func TestRefusedCredentialsFailTokensAndCalls(t *testing.T) {
	f := setup(t, simulator.Options{})

	f.setFaults(simulator.Faults{RefuseCredentials: true})

	_, err := f.client.RequestToken(t.Context(), account.AppID, account.APIKey)
	assert.ErrorIs(t, err, efax.ErrTokenRefused)
	assert.ErrorIs(t, f.tryList(f.auth), efax.ErrUnauthorized)
}

func TestClearingAHangEndsTheHeldRequest(t *testing.T) {
	f := setup(t, simulator.Options{})
	f.setFaults(simulator.Faults{Hang: true})
	result := make(chan error)
	go func() { result <- f.trySend(flatPDF) }()
	for counts := (simulator.RequestCounts{}); counts.Send == 0; {
		var err error
		counts, err = f.control.GetRequestCounts(t.Context(), account.UserID)
		require.NoError(t, err)
	}

	f.setFaults(simulator.Faults{})

	assert.ErrorIs(t, <-result, efax.ErrUncertain)
	assert.Empty(t, f.listTransmissions())
}

type sendOutcome struct {
	class      error
	isAccepted bool
}

func sendUnderRandomFaults(t *testing.T, seed uint64) []sendOutcome {
	f := setup(t, simulator.Options{})
	f.setFaults(simulator.Faults{Random: simulator.RandomFaults{
		Seed: seed, TimeoutRate: 0.15, DropResponseRate: 0.15, RateLimitRate: 0.15, ServerErrorRate: 0.15,
		TokenInvalidationRate: 0.1, TimeoutMilliseconds: 1,
	}})
	classes := []error{nil, efax.ErrUncertain, efax.ErrRateLimited, efax.ErrUnauthorized}
	var outcomes []sendOutcome
	for range 60 {
		countBefore := len(f.listTransmissions())
		err := f.trySend(flatPDF)
		classIndex := slices.IndexFunc(classes, func(class error) bool { return errors.Is(err, class) })
		require.NotEqual(t, -1, classIndex, err)
		outcomes = append(outcomes, sendOutcome{classes[classIndex], len(f.listTransmissions()) > countBefore})
		if errors.Is(err, efax.ErrUnauthorized) {
			// A refresh that meets a fault leaves an empty token, and the next send is another 401.
			token, _ := f.client.RequestToken(t.Context(), account.AppID, account.APIKey)
			f.auth.Token = token.Value
		}
	}
	return outcomes
}

func TestRandomFaultsGiveEveryOutcomeAndNoFalseRefusal(t *testing.T) {
	expected := []sendOutcome{
		{nil, true}, {efax.ErrUncertain, true}, {efax.ErrUncertain, false}, {efax.ErrRateLimited, false}, {efax.ErrUnauthorized, false},
	}

	actual := sendUnderRandomFaults(t, 1)

	assert.Subset(t, actual, expected)
	assert.Subset(t, expected, actual)
}

func TestSameSeedGivesTheSameFaults(t *testing.T) {
	expected := sendUnderRandomFaults(t, 7)

	actual := sendUnderRandomFaults(t, 7)

	assert.Equal(t, expected, actual)
}

func TestInvalidFaultsAreRefused(t *testing.T) {
	control := setup(t, simulator.Options{}).control
	excessiveRates := simulator.RandomFaults{TimeoutRate: 0.6, ServerErrorRate: 0.6}

	assert.ErrorContains(t, control.SetFaults(t.Context(), account.UserID, simulator.Faults{SendFault: "typo"}), "sendFault")
	assert.ErrorContains(t, control.SetFaults(t.Context(), account.UserID, simulator.Faults{Random: excessiveRates}), "at most 1")
}
