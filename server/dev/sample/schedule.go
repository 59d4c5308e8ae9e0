package sample

import "time"

type scheduleEntry struct {
	daysAgo, hour, minute int
	sender                Sender
	template              template
	pageCount             int
	state                 State
}

func (e scheduleEntry) getTime(now time.Time) time.Time {
	return time.Date(now.Year(), now.Month(), now.Day()-e.daysAgo, e.hour, e.minute, 0, 0, now.Location())
}

// schedule is ordered newest first.
var schedule = []scheduleEntry{
	{0, 9, 12, clinic, referral, 3, StateNew},
	{0, 8, 47, laboratory, labResults, 1, StateNew},
	{0, 8, 5, pharmacy, refillRequest, 2, StateViewed},
	{1, 16, 31, lawFirm, recordsRequest, 12, StateRepliedByFax},
	{1, 14, 18, supplier, orderConfirmation, 2, StateRepliedByPhone},
	{1, 11, 40, insurer, providerAgreement, 1, StateViewed},
	{1, 9, 26, orthopedist, imagingOrder, 2, StateRepliedByText},
	{1, 3, 14, tonerSeller, tonerOffer, 1, StateSpam},
	{2, 15, 52, clinic, referral, 2, StateRepliedByFax},
	{2, 13, 7, anonymousCaller, patientLetter, 1, StateViewed},
	{2, 10, 33, insurer, priorAuthorization, 2, StateArchived},
	{3, 16, 5, orthopedist, imagingOrder, 4, StateViewed},
	{3, 12, 21, laboratory, labResults, 2, StateRepliedByPhone},
	{3, 8, 58, clinic, imagingOrder, 1, StateRepliedByFax},
	{4, 22, 46, cruiseSeller, cruiseOffer, 1, StateSpam},
	{4, 14, 39, pharmacy, refillRequest, 1, StateRepliedByFax},
	{4, 9, 15, supplier, orderConfirmation, 1, StateArchived},
	{5, 15, 11, insurer, priorAuthorization, 3, StateRepliedByPhone},
	{5, 11, 2, clinic, referral, 4, StateRepliedByText},
	{5, 8, 24, laboratory, labResults, 1, StateArchived},
	{6, 16, 48, lawFirm, recordsRequest, 5, StateRepliedByFax},
	{6, 10, 19, orthopedist, referral, 3, StateRepliedByFax},
	{6, 2, 37, tonerSeller, tonerOffer, 1, StateSpam},
	{7, 13, 44, pharmacy, refillRequest, 1, StateRepliedByPhone},
	{7, 9, 3, clinic, referral, 3, StateRepliedByFax},
	{8, 15, 27, supplier, orderConfirmation, 3, StateRepliedByText},
	{8, 11, 56, insurer, priorAuthorization, 1, StateArchived},
	{8, 8, 41, laboratory, labResults, 2, StateArchived},
	{9, 14, 9, orthopedist, imagingOrder, 2, StateRepliedByFax},
	{9, 10, 50, clinic, imagingOrder, 1, StateRepliedByPhone},
	{10, 23, 18, cruiseSeller, cruiseOffer, 1, StateSpam},
	{10, 12, 35, lawFirm, recordsRequest, 7, StateRepliedByFax},
	{10, 9, 47, pharmacy, refillRequest, 2, StateArchived},
	{11, 16, 13, insurer, providerAgreement, 1, StateRepliedByFax},
	{11, 10, 28, clinic, referral, 2, StateRepliedByFax},
	{12, 13, 22, supplier, orderConfirmation, 1, StateArchived},
	{12, 8, 36, laboratory, labResults, 1, StateArchived},
	{13, 15, 4, orthopedist, referral, 6, StateRepliedByPhone},
	{13, 11, 17, clinic, referral, 3, StateArchived},
	{13, 4, 9, tonerSeller, tonerOffer, 1, StateSpam},
}
