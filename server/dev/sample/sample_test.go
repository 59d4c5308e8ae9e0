package sample_test

import (
	"bytes"
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/sample"
)

var noon = time.Date(2027, 1, 11, 12, 0, 0, 0, time.FixedZone("PST", -8*60*60))

func generateFaxes(t *testing.T, now time.Time) []sample.Fax {
	faxes, err := sample.GenerateFaxes(now)
	require.NoError(t, err)
	return faxes
}

func TestNewestFaxesKeepTheirTimesOfDay(t *testing.T) {
	expected := []string{
		"Jan 11 09:12 +14155550142 3 new",
		"Jan 11 08:47 +16285550177 1 new",
		"Jan 11 08:05 +14155550163 2 viewed",
		"Jan 10 16:31 +15105550119 12 replied_fax",
		"Jan 10 14:18 +16505550188 2 replied_phone",
	}

	var actual []string
	for _, fax := range generateFaxes(t, noon)[:len(expected)] {
		actual = append(actual, fmt.Sprintf("%s %s %d %s", fax.ReceivedAt.Format("Jan 2 15:04"), fax.Sender.CallerID, fax.PageCount, fax.State))
	}

	assert.Equal(t, expected, actual)
}

func TestFaxesAreNewestFirstAndNeverInTheFuture(t *testing.T) {
	for _, now := range []time.Time{noon, noon.Add(-3 * time.Hour), noon.Add(-719 * time.Minute)} {
		faxes := generateFaxes(t, now)

		assert.True(t, slices.IsSortedFunc(faxes, func(a, b sample.Fax) int { return b.ReceivedAt.Compare(a.ReceivedAt) }), now)
		assert.True(t, faxes[0].ReceivedAt.Before(now), now)
		assert.True(t, faxes[len(faxes)-1].ReceivedAt.After(now.AddDate(0, 0, -14)), now)
	}
}

func TestEachPDFHasItsStatedPageCount(t *testing.T) {
	// September has the longest dates, which wrap the most lines.
	for _, fax := range generateFaxes(t, noon.AddDate(0, 8, 14)) {
		assert.Equal(t, fax.PageCount, bytes.Count(fax.PDF, []byte("/Type /Page\n")), fax.Title)
	}
}

func TestSameTimeGivesTheSameBytes(t *testing.T) {
	expected := generateFaxes(t, noon)

	actual := generateFaxes(t, noon)

	assert.True(t, slices.EqualFunc(expected, actual, func(a, b sample.Fax) bool { return bytes.Equal(a.PDF, b.PDF) }))
}
