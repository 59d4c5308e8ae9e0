// The limits in server/openapi.yaml that several screens check.
export const MAX_SWIPE_ACTION_COUNT = 4;
export const MAX_FAVOURITE_COUNTRY_COUNT = 7;
export const MAX_COVER_TEXT_LENGTH = 1000;
export const MAX_TEXT_TEMPLATE_LENGTH = 300;
export const MIN_BULK_REPLY_FAX_COUNT = 2;
export const MAX_BULK_REPLY_FAX_COUNT = 50;
