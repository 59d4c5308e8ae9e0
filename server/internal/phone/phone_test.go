package phone_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/phone"
)

func TestParseConvertsTypedNumbersToE164(t *testing.T) {
	for _, test := range []struct{ input, region, expected string }{
		{"020 7946 0123", "GB", "+442079460123"},
		{"+44 (0)20 7946 0123", "US", "+442079460123"},
		{"(+44) 20 7946 0123", "US", "+442079460123"},
		{"011 44 20 7946 0123", "US", "+442079460123"},
		{"06 1234 5678", "IT", "+390612345678"},
		{"1 (212) 555-0147", "US", "+12125550147"},
		{"212.555.0147\n", "US", "+12125550147"},
		{"\u202d+1\u00a0(212)\u00a0555\u20110147\u202c", "GB", "+12125550147"},
		{"＋１２１２５５５０１４７", "GB", "+12125550147"},
	} {
		actual, err := phone.Parse("toNumber", test.input, test.region)

		require.NoError(t, err, test.input)
		assert.Equal(t, test.expected, actual, test.input)
	}
}

func TestParseRefusalNamesTheFieldAndTheCause(t *testing.T) {
	for input, expected := range map[string]string{
		" ":                      "Enter a number",
		"1-800-FLOWERS":          "digits only",
		"415 555 0142 x12":       "digits only",
		"415 555 0142\x00":       "digits only",
		"+999 1234 5678":         "country code",
		"+90 000 212 555 0147":   "first digits",
		"555-0142":               "area code",
		"415 555":                "too short",
		"+683 4002":              "too short",
		"442079460123":           "too long",
		"+49 30 1234 5678 90123": "too long",
	} {
		_, err := phone.Parse("toNumber", input, "US")

		var actual *apperror.Error
		require.ErrorAs(t, err, &actual, input)
		assert.Equal(t, apperror.CodeInvalid, actual.Code)
		assert.Equal(t, "toNumber", actual.Field)
		assert.Contains(t, actual.Message, expected, input)
	}
}

func TestParseCallerIDReadsEveryProviderFormat(t *testing.T) {
	for _, test := range []struct{ callerID, region, expected string }{
		{"14155550142", "US", "+14155550142"},
		{"4155550142", "US", "+14155550142"},
		{"+14155550142", "US", "+14155550142"},
		{"442079460123", "US", "+442079460123"},
		{"00442079460123", "US", "+442079460123"},
		{"0011442079460123", "AU", "+442079460123"},
		{"447700900123", "US", "+447700900123"},
		{"14155550142", "GB", "+14155550142"},
		{"02079460123", "GB", "+442079460123"},
		{"2079460123", "GB", "+442079460123"},
		{"493012345678", "DE", "+493012345678"},
		{"15105550119", "DE", "+15105550119"},
		{"015105550119", "DE", "+4915105550119"},
		{"442079460123", "ZZ", "+442079460123"},
	} {
		assert.Equal(t, test.expected, phone.ParseCallerID(test.callerID, test.region), test.callerID)
	}
}

func TestParseCallerIDReturnsEmptyForAnUnknownSender(t *testing.T) {
	for _, callerID := range []string{
		"", " ", "anonymous", "unavailable", "1-800-FLOWERS", "+266696687", "266696687", "+7378742833",
		"7378742833", "0000000000", "10000000000", "+10000000000", "4021", "5550142", "1111111111", "9999999999", "1234567890",
	} {
		assert.Empty(t, phone.ParseCallerID(callerID, "US"), callerID)
	}
}

func TestFormatGroupsDigitsWithSpaces(t *testing.T) {
	assert.Equal(t, "+1 415 555 0100", phone.Format("+14155550100"))
	assert.Equal(t, "+44 20 7946 0123", phone.Format("+442079460123"))
}

func TestFormatKeepsAnUnknownSenderEmpty(t *testing.T) {
	assert.Empty(t, phone.Format(""))
}

func TestRegionComesFromTheNumberOrElseItsCountryCode(t *testing.T) {
	for number, expected := range map[string]string{
		"+14155550100": "US", "+14165550100": "CA", "+442079460123": "GB", "+15555550100": "US", "": "ZZ",
	} {
		assert.Equal(t, expected, phone.GetRegion(number), number)
	}
}
