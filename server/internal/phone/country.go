package phone

import (
	"slices"

	"github.com/nyaruka/phonenumbers"
)

// unlistedRegions share their dialling codes with other countries, so the app's picker omits them.
var unlistedRegions = []string{"CC", "CX", "EH", "SJ", "TA"}

// IsListedCountry reports whether region is one of the 240 countries in the app's picker.
func IsListedCountry(region string) bool {
	return phonenumbers.GetSupportedRegions()[region] && !slices.Contains(unlistedRegions, region)
}
