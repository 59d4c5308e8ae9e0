// Package phone parses and formats telephone numbers. Every number that it returns or formats
// is in E.164, and every region is an ISO 3166-1 alpha-2 code such as "US".
package phone

import (
	"errors"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"

	"faxroom/server/internal/apperror"
)

const (
	minDigitCount = 8
	maxDigitCount = 15
)

// Each refusal is a message for the user.
const (
	refusalEmpty       = "Enter a number."
	refusalCharacters  = "Use digits only, with + before a country code."
	refusalCountryCode = "Start the number with + and a valid country code."
	refusalAreaCode    = "This number needs its area code."
	refusalTooShort    = "This number is too short."
	refusalTooLong     = "This number is too long. For another country, start with + and its code."
	refusalPrefix      = "Check the first digits of this number."
	refusalLength      = "This number has the wrong number of digits for its country."
)

// numberPattern excludes letters and extension marks: libphonenumber would turn letters into
// digits and drop an extension, so the fax would go to a number that nobody entered.
var numberPattern = regexp.MustCompile(`^[( ]*[+＋]?[\p{Nd} ()./\-]+$`)

// placeholderCallerIDs are ANONYMOUS, RESTRICTED, UNAVAILABLE, BLOCKED and UNKNOWN spelt on a
// keypad, which carriers send for a withheld number.
var placeholderCallerIDs = []string{"266696687", "7378742833", "86282452253", "2562533", "8656696"}

// Parse converts a number that a user typed or pasted. A number without a country code belongs
// to region. A refusal is an apperror.CodeInvalid error that names field.
func Parse(field, input, region string) (string, error) {
	number, refusal := parseNumber(cleanInput(input), region)
	if refusal != "" {
		return "", apperror.NewInvalid(field, refusal)
	}
	return formatE164(number), nil
}

// ParseCallerID converts a number that the provider reported, which may have a country code
// without a plus sign. It returns "" for an empty, textual, placeholder or impossible callerID.
func ParseCallerID(callerID, region string) string {
	text := cleanInput(callerID)
	if slices.Contains(placeholderCallerIDs, phonenumbers.NormalizeDigitsOnly(text)) {
		return ""
	}
	// Much of the world dials 00 for +, and a carrier may pass that on to a region that does not.
	candidates := []string{"+" + strings.TrimPrefix(text, "00"), text}
	if strings.HasPrefix(text, "00") || isInNationalFormat(text, region) {
		slices.Reverse(candidates)
	}
	fallback := ""
	for _, candidate := range candidates {
		number, refusal := parseNumber(candidate, region)
		if refusal != "" {
			continue
		}
		if phonenumbers.IsValidNumber(number) {
			return formatE164(number)
		}
		// A number of a possible length may be in a range newer than libphonenumber's metadata.
		if fallback == "" && !isFiller(number) {
			fallback = formatE164(number)
		}
	}
	return fallback
}

// isFiller detects the digits that unrelated machines send when nobody has set their number.
func isFiller(number *phonenumbers.PhoneNumber) bool {
	digits := phonenumbers.GetNationalSignificantNumber(number)
	return strings.Trim(digits, digits[:1]) == "" || strings.HasPrefix("1234567890", digits)
}

// isInNationalFormat requires the trunk prefix where region writes one. Validity is not enough:
// Germany's numbers vary so much in length that 493012345678 is also valid as a national number.
func isInNationalFormat(text, region string) bool {
	number, err := phonenumbers.Parse(text, region)
	return err == nil && phonenumbers.NormalizeDigitsOnly(text) ==
		phonenumbers.NormalizeDigitsOnly(phonenumbers.Format(number, phonenumbers.NATIONAL))
}

// GetRegion returns the region of number. An unassigned number gets the main region of its
// country code, and text that is not a number gets "ZZ", for which Parse requires a plus sign.
func GetRegion(number string) string {
	parsed, err := phonenumbers.Parse(number, phonenumbers.UNKNOWN_REGION)
	if err != nil {
		return phonenumbers.UNKNOWN_REGION
	}
	if phonenumbers.IsValidNumber(parsed) {
		return phonenumbers.GetRegionCodeForNumber(parsed)
	}
	return phonenumbers.GetRegionCodeForCountryCode(int(parsed.GetCountryCode()))
}

// cleanInput removes the invisible direction marks that surround a number pasted from an address
// book, and maps typographic spaces and dashes to ASCII.
func cleanInput(input string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		switch {
		case unicode.Is(unicode.Cf, character):
			return -1
		case unicode.IsSpace(character):
			return ' '
		case unicode.Is(unicode.Pd, character):
			return '-'
		}
		return character
	}, input))
}

func parseNumber(text, region string) (number *phonenumbers.PhoneNumber, refusal string) {
	if text == "" {
		return nil, refusalEmpty
	}
	if !numberPattern.MatchString(text) {
		return nil, refusalCharacters
	}
	number, err := phonenumbers.Parse(text, region)
	switch {
	case errors.Is(err, phonenumbers.ErrInvalidCountryCode):
		return nil, refusalCountryCode
	case errors.Is(err, phonenumbers.ErrNumTooLong):
		return nil, refusalTooLong
	case err != nil:
		return nil, refusalTooShort
	}
	if refusal := checkLength(number); refusal != "" {
		return nil, refusal
	}
	if hasStrayPrefix(number) {
		return nil, refusalPrefix
	}
	return number, ""
}

// hasStrayPrefix detects a repeated trunk prefix. libphonenumber removes one on each parse, so such
// a number could change whenever it was parsed again.
func hasStrayPrefix(number *phonenumbers.PhoneNumber) bool {
	if number.GetItalianLeadingZero() && !phonenumbers.IsValidNumber(number) {
		return true
	}
	reparsed, err := phonenumbers.Parse(formatE164(number), phonenumbers.UNKNOWN_REGION)
	return err != nil || formatE164(reparsed) != formatE164(number)
}

func checkLength(number *phonenumbers.PhoneNumber) (refusal string) {
	digitCount := len(formatE164(number)) - len("+")
	possibility := phonenumbers.IsPossibleNumberWithReason(number)
	switch {
	case possibility == phonenumbers.IS_POSSIBLE_LOCAL_ONLY:
		return refusalAreaCode
	case possibility == phonenumbers.TOO_SHORT || digitCount < minDigitCount:
		return refusalTooShort
	case possibility == phonenumbers.TOO_LONG || digitCount > maxDigitCount:
		return refusalTooLong
	case possibility != phonenumbers.IS_POSSIBLE:
		return refusalLength
	}
	return ""
}

func formatE164(number *phonenumbers.PhoneNumber) string {
	return phonenumbers.Format(number, phonenumbers.E164)
}
