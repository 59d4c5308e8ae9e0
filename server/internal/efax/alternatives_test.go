package efax_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/efax"
	"faxroom/server/internal/phone"
)

func TestWrongAppIDOrAPIKeyIsTokenRefused(t *testing.T) {
	runUnderEveryAlternative(t, func(f *fixture, _ simulator.Alternative) {
		_, appIDErr := f.client.RequestToken(f.Context(), "wrong", f.account.APIKey)
		_, apiKeyErr := f.client.RequestToken(f.Context(), f.account.AppID, "wrong")

		assert.ErrorIs(f, appIDErr, efax.ErrTokenRefused)
		assert.ErrorIs(f, apiKeyErr, efax.ErrTokenRefused)
	})
}

func TestTokenExpiresWhenTheProviderSays(t *testing.T) {
	runUnderEveryAlternative(t, func(f *fixture, _ simulator.Alternative) {
		const lifetime = 86399 * time.Second
		earliest := time.Now().Add(lifetime)

		token, err := f.client.RequestToken(f.Context(), f.account.AppID, f.account.APIKey)

		require.NoError(f, err)
		assert.WithinRange(f, token.ExpiresAt, earliest, time.Now().Add(lifetime))
	})
}

func TestEmptyListIsNotAnError(t *testing.T) {
	runUnderEveryAlternative(t, func(f *fixture, _ simulator.Alternative) {
		assert.Equal(f, efax.Page{}, f.listReceived(efax.ListOptions{}))
	})
}

func TestReceivedFaxIsDecoded(t *testing.T) {
	withheld := []simulator.Alternative{simulator.CallerIDEmpty, simulator.CallerIDNull, simulator.CallerIDText}
	runUnderEveryAlternative(t, func(f *fixture, alternative simulator.Alternative) {
		faxID := f.receiveFax(simulator.InboundFax{CallerID: "14155550142", StationID: "HARBOR", PageCount: 3})
		expected := efax.Fax{
			ID: faxID, PageCount: 3, CompletedAt: startTime, CallerID: "+14155550142", DestinationNumber: "14155550100",
			StationID: "HARBOR", DurationSeconds: 60, IsStored: true, Status: efax.StatusUnknown,
		}
		if slices.Contains(withheld, alternative) {
			expected.CallerID = ""
		}

		actual := f.listReceived(efax.ListOptions{}).Faxes[0]

		actual.CallerID = phone.ParseCallerID(actual.CallerID, "US")
		assert.Equal(f, expected, actual)
	})
}

func TestPagesWithinTimeBoundsAreNewestFirst(t *testing.T) {
	runUnderEveryAlternative(t, func(f *fixture, _ simulator.Alternative) {
		var faxIDs []string
		for age := range 5 {
			faxIDs = append(faxIDs, f.receiveFax(simulator.InboundFax{CompletedAt: startTime.Add(-time.Duration(age) * time.Hour)}))
		}
		options := efax.ListOptions{
			MinCompletedAt: startTime.Add(-210 * time.Minute), MaxCompletedAt: startTime.Add(-30 * time.Minute), Limit: 2,
		}

		firstPage := f.listReceived(options)
		options.Offset = 2
		secondPage := f.listReceived(options)

		var actual []string
		for _, fax := range slices.Concat(firstPage.Faxes, secondPage.Faxes) {
			actual = append(actual, fax.ID)
		}
		assert.Equal(f, faxIDs[1:4], actual)
		assert.True(f, firstPage.IsFull)
		assert.False(f, secondPage.IsFull)
	})
}

func TestSentFaxAdvancesToComplete(t *testing.T) {
	runUnderEveryAlternative(t, func(f *fixture, alternative simulator.Alternative) {
		faxID := f.sendFax("reference")

		if alternative == simulator.NewMetadata404 {
			_, err := f.client.GetMetadata(f.Context(), f.auth, faxID)
			assert.ErrorIs(f, err, efax.ErrNotFound)
		} else {
			assert.Equal(f, efax.StatusNew, f.getMetadata(faxID).Status)
		}
		f.advanceClock(phaseDuration)
		assert.Equal(f, efax.StatusInProgress, f.getMetadata(faxID).Status)
		f.advanceClock(phaseDuration)
		assert.Equal(f, efax.StatusComplete, f.getMetadata(faxID).Status)
		assert.Empty(f, f.getMetadata(faxID).FailureMessage)
	})
}

func TestFindSentFindsAFaxInEveryStatus(t *testing.T) {
	runUnderEveryAlternative(t, func(f *fixture, _ simulator.Alternative) {
		faxIDs := map[efax.Status]string{efax.StatusComplete: f.sendFax("complete"), efax.StatusCanceled: f.sendFax("canceled")}
		require.NoError(f, f.client.Cancel(f.Context(), f.auth, faxIDs[efax.StatusCanceled]))
		f.setFaults(simulator.Faults{SendFault: simulator.SendFaultBusy})
		faxIDs[efax.StatusFailed] = f.sendFax("failed")
		f.advanceClock(phaseDuration)
		faxIDs[efax.StatusInProgress] = f.sendFax("in_progress")
		f.advanceClock(phaseDuration)
		faxIDs[efax.StatusNew] = f.sendFax("new")

		for status, faxID := range faxIDs {
			actual, err := f.client.FindSent(f.Context(), f.auth, string(status), startTime)

			require.NoError(f, err, status)
			assert.Equal(f, faxID, actual.ID)
			assert.Equal(f, status, actual.Status)
		}
	})
}

func TestFindSentDoesNotMatchAnotherReference(t *testing.T) {
	runUnderEveryAlternative(t, func(f *fixture, _ simulator.Alternative) {
		f.sendFax("reference-12")
		f.advanceClock(2 * phaseDuration)

		_, err := f.client.FindSent(f.Context(), f.auth, "reference-1", startTime)

		assert.ErrorIs(f, err, efax.ErrNotFound)
	})
}

func TestFindSentSearchesPastTheFirstPage(t *testing.T) {
	f := setup(t, simulator.ReferenceFilterIgnored, simulator.UnfilteredSent400, simulator.ReferenceInTrackingData)
	expected := f.sendFax("oldest")
	for index := range efax.MaxPageSize {
		f.sendFax(fmt.Sprint(index))
	}

	actual, err := f.client.FindSent(t.Context(), f.auth, "oldest", startTime)

	require.NoError(t, err)
	assert.Equal(t, expected, actual.ID)
}

func TestDeleteIsIdempotentAndRemovesTheImage(t *testing.T) {
	runUnderEveryAlternative(t, func(f *fixture, _ simulator.Alternative) {
		faxID := f.receiveFax(simulator.InboundFax{Document: flatPDF})

		require.NoError(f, f.client.Delete(f.Context(), f.auth, faxID))
		require.NoError(f, f.client.Delete(f.Context(), f.auth, faxID))

		_, err := f.client.GetImage(f.Context(), f.auth, faxID, efax.FormatPDF)
		assert.ErrorIs(f, err, efax.ErrNotFound)
		assert.False(f, slices.ContainsFunc(f.listReceived(efax.ListOptions{}).Faxes, func(fax efax.Fax) bool { return fax.IsStored }))
	})
}

func TestRateLimitCarriesRetryAfterWhenGiven(t *testing.T) {
	runUnderEveryAlternative(t, func(f *fixture, alternative simulator.Alternative) {
		f.setFaults(simulator.Faults{SendFault: simulator.SendFaultRateLimit})
		var expected time.Duration
		if alternative == simulator.RateLimitRetryAfter {
			expected = time.Second
		}

		_, err := f.trySend("reference")

		assert.ErrorIs(f, err, efax.ErrRateLimited)
		assert.Equal(f, expected, efax.GetRetryAfter(err))
	})
}
