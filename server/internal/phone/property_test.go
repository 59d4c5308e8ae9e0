package phone_test

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/nyaruka/phonenumbers"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/phone"
	"faxroom/server/internal/propertytest"
)

const e164Pattern = `^\+[1-9]\d{7,14}$`

var (
	regions = rapid.SampledFrom(slices.Sorted(maps.Keys(phonenumbers.GetSupportedRegions())))
	inputs  = rapid.OneOf(rapid.String(), rapid.StringMatching(`\+?[0-9]{6,16}`), rapid.StringMatching(`[0-9 ()+.x-]{0,24}`))
)

func TestParseGivesStableE164OrARefusal(t *testing.T) {
	propertytest.Check(t, 1000, func(t *rapid.T) {
		expected, err := phone.Parse("number", inputs.Draw(t, "input"), regions.Draw(t, "region"))
		if err != nil {
			require.True(t, apperror.HasCode(err, apperror.CodeInvalid))
			return
		}
		require.Regexp(t, e164Pattern, expected)

		actual, err := phone.Parse("number", phone.Format(expected), regions.Draw(t, "otherRegion"))

		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}

func TestParseCallerIDGivesE164OrNothing(t *testing.T) {
	propertytest.Check(t, 1000, func(t *rapid.T) {
		actual := phone.ParseCallerID(inputs.Draw(t, "callerID"), regions.Draw(t, "region"))

		require.Regexp(t, e164Pattern+`|^$`, actual)
	})
}

func TestNorthAmericanCallerIDFormatsAgree(t *testing.T) {
	propertytest.Check(t, 1000, func(t *rapid.T) {
		expected := rapid.StringMatching(`\+1(212|415|416|650|800)[2-9][0-9]{6}`).Draw(t, "number")
		prefix := rapid.SampledFrom([]string{"", "+", "+1"}).Draw(t, "omittedPrefix")

		require.Equal(t, expected, phone.ParseCallerID(strings.TrimPrefix(expected, prefix), "US"))
	})
}

func TestNationalFormatParsesInEveryRegion(t *testing.T) {
	for region := range phonenumbers.GetSupportedRegions() {
		example := phonenumbers.GetExampleNumber(region)
		expected := phonenumbers.Format(example, phonenumbers.E164)

		actual, err := phone.Parse("number", phonenumbers.Format(example, phonenumbers.NATIONAL), region)

		if len(expected) < len("+12345678") {
			require.Error(t, err, region)
		} else {
			require.Equal(t, expected, actual, region)
		}
	}
}
