// The limits of `SettingsUpdate` in server/openapi.yaml.
export const MAX_SWIPE_ACTION_COUNT = 4;
export const MAX_FAVOURITE_COUNTRY_COUNT = 7;
export const MAX_COVER_SHEET_LENGTH = 1000;
export const MAX_TEXT_TEMPLATE_LENGTH = 300;
