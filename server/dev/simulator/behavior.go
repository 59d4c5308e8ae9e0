package simulator

import (
	"fmt"
	"maps"
	"slices"
)

// Alternative replaces the default reading of one behaviour that the provider leaves undocumented.
type Alternative string

// The alternatives in one group exclude each other. Each comment gives the group's default.
const (
	// A wrong app ID or API key is a 401 with the JSON error body.
	TokenRefusal400     Alternative = "token_refusal_400"
	TokenRefusal403     Alternative = "token_refusal_403"
	TokenRefusalNonJSON Alternative = "token_refusal_non_json"

	// expires_in is a number.
	ExpiresInString Alternative = "expires_in_string"

	// An empty list is a 200 with "faxes": [].
	EmptyListAbsent Alternative = "empty_list_absent"
	EmptyListNull   Alternative = "empty_list_null"
	EmptyList204    Alternative = "empty_list_204"
	EmptyList404    Alternative = "empty_list_404"

	// first_record counts from 1.
	FirstRecordZeroBased Alternative = "first_record_zero_based"

	// A timestamp ends in ".000+0000".
	TimestampZ           Alternative = "timestamp_z"
	TimestampColonOffset Alternative = "timestamp_colon_offset"

	// The time bounds of a list are inclusive.
	TimeBoundsExclusive Alternative = "time_bounds_exclusive"

	// A caller ID is reported as it was given to ReceiveFax.
	CallerIDElevenDigits Alternative = "caller_id_eleven_digits"
	CallerIDTenDigits    Alternative = "caller_id_ten_digits"
	CallerIDPlusSign     Alternative = "caller_id_plus_sign"
	CallerIDEmpty        Alternative = "caller_id_empty"
	CallerIDNull         Alternative = "caller_id_null"
	CallerIDText         Alternative = "caller_id_text"

	// The sent list has the reference under client_data.
	ReferenceInTrackingData Alternative = "reference_in_tracking_data"

	// The client_reference_id filter matches exactly.
	ReferenceFilterIgnored Alternative = "reference_filter_ignored"

	// The sent list without a status filter has every status.
	UnfilteredSentOnlyComplete Alternative = "unfiltered_sent_only_complete"
	UnfilteredSent400          Alternative = "unfiltered_sent_400"

	// The status filter accepts the correct spelling of INPROGRESS only.
	StatusFilterMisspelt Alternative = "status_filter_misspelt"

	// The metadata of a NEW fax is available, without completed_timestamp.
	NewMetadata404 Alternative = "new_metadata_404"

	// A delivered fax has error_code SFAX.
	SuccessCodeEmpty Alternative = "success_code_empty"

	// Deletion removes the record.
	DeleteKeepsRecord Alternative = "delete_keeps_record"

	// A 429 has no Retry-After.
	RateLimitRetryAfter Alternative = "rate_limit_retry_after"
)

var alternativeGroups = map[string][]Alternative{
	"token refusal":    {TokenRefusal400, TokenRefusal403, TokenRefusalNonJSON},
	"expires_in":       {ExpiresInString},
	"empty list":       {EmptyListAbsent, EmptyListNull, EmptyList204, EmptyList404},
	"first_record":     {FirstRecordZeroBased},
	"timestamp":        {TimestampZ, TimestampColonOffset},
	"time bounds":      {TimeBoundsExclusive},
	"caller ID":        {CallerIDElevenDigits, CallerIDTenDigits, CallerIDPlusSign, CallerIDEmpty, CallerIDNull, CallerIDText},
	"reference key":    {ReferenceInTrackingData},
	"reference filter": {ReferenceFilterIgnored},
	"unfiltered sent":  {UnfilteredSentOnlyComplete, UnfilteredSent400},
	"status filter":    {StatusFilterMisspelt},
	"new metadata":     {NewMetadata404},
	"success code":     {SuccessCodeEmpty},
	"delete":           {DeleteKeepsRecord},
	"rate limit":       {RateLimitRetryAfter},
}

// Behavior is the set of alternatives in force for every account. Empty means all defaults.
type Behavior []Alternative

func (b Behavior) has(alternative Alternative) bool {
	return slices.Contains(b, alternative)
}

// ListAlternatives returns every Alternative, in alphabetical order.
func ListAlternatives() []Alternative {
	alternatives := slices.Concat(slices.Collect(maps.Values(alternativeGroups))...)
	slices.Sort(alternatives)
	return alternatives
}

// SetBehavior replaces the alternatives in force.
func (s *Simulator) SetBehavior(behavior Behavior) error {
	for _, alternative := range behavior {
		if !slices.Contains(ListAlternatives(), alternative) {
			return fmt.Errorf("unknown alternative %q; expected one of %v", alternative, ListAlternatives())
		}
	}
	for name, group := range alternativeGroups {
		if first := slices.IndexFunc(group, behavior.has); slices.ContainsFunc(group[first+1:], behavior.has) {
			return fmt.Errorf("behavior has more than one alternative for %s", name)
		}
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.behavior = slices.Clone(behavior)
	return nil
}
