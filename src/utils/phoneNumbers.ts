import {
  AsYouType,
  type CountryCode,
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
  type PhoneNumber,
  validatePhoneNumberLength,
} from 'libphonenumber-js';
import { z } from 'zod';
import { findCountry } from './countries';

/** The value of a phone number field. `country` is an ISO code, and `text` is what was typed. */
export type PhoneNumberInput = { country: string; text: string };

export type PhoneNumberResult =
  { isValid: true; e164: string } | { isValid: false; message: string };

const DEFAULT_COUNTRY = 'US';
const MIN_DIGIT_COUNT = 8;
const MAX_DIGIT_COUNT = 15;
const NO_BREAK_SPACE = '\u00a0';

// Numbers copied from contacts and web pages carry directional marks and typographic hyphens.
const FORMATTING_MARK_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015]/g;
const INTERNATIONAL_PREFIX_PATTERN = /^[\s(]*[+＋]/;

const MESSAGES = {
  EMPTY: 'Enter a number.',
  NOT_A_NUMBER: 'Use digits only, with no letters or extension.',
  INVALID_COUNTRY: "That country code doesn't exist.",
  TOO_SHORT: 'This number is too short. Include the area code.',
  TOO_LONG: 'This number is too long.',
  INVALID_LENGTH: 'This number has the wrong number of digits for its country.',
};

function toCountryCode(iso: string | undefined): CountryCode | undefined {
  return iso !== undefined && isSupportedCountry(iso) ? iso : undefined;
}

function cleanText(text: string): string {
  return text
    .replace(FORMATTING_MARK_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim()
    .replace(/^(tel|fax):?\s*/i, '')
    .replace(INTERNATIONAL_PREFIX_PATTERN, '+');
}

/** Reads a number in any spelling. `country` applies when `text` has no country code. */
export function readPhoneNumber(text: string, country?: string): PhoneNumber | undefined {
  return parsePhoneNumberFromString(cleanText(text), {
    defaultCountry: toCountryCode(country),
    extract: false,
  });
}

function findProblem(text: string, country: string): keyof typeof MESSAGES | undefined {
  if (text === '') {
    return 'EMPTY';
  }
  if (/[\p{L},;#~]/u.test(text)) {
    return 'NOT_A_NUMBER';
  }
  if (parseDigits(text).length < 3) {
    return 'TOO_SHORT';
  }
  return validatePhoneNumberLength(text, { defaultCountry: toCountryCode(country) });
}

/** Converts typed or pasted text to E.164, or returns a message that names the cause. */
export function parsePhoneNumber(text: string, country: string): PhoneNumberResult {
  const problem = findProblem(cleanText(text), country);
  const e164 = readPhoneNumber(text, country)?.number;
  if (problem !== undefined || e164 === undefined) {
    return { isValid: false, message: MESSAGES[problem ?? 'NOT_A_NUMBER'] };
  }
  const digitCount = e164.length - 1;
  if (digitCount < MIN_DIGIT_COUNT) {
    return { isValid: false, message: MESSAGES.TOO_SHORT };
  }
  if (digitCount > MAX_DIGIT_COUNT) {
    return { isValid: false, message: MESSAGES.TOO_LONG };
  }
  return { isValid: true, e164 };
}

/** Validates a `PhoneNumberInput` and outputs E.164. */
export const phoneNumberSchema = z
  .object({ country: z.string(), text: z.string() })
  .transform(({ country, text }, context) => {
    const result = parsePhoneNumber(text, country);
    if (!result.isValid) {
      context.addIssue({ code: 'custom', message: result.message });
      return z.NEVER;
    }
    return result.e164;
  });

/** Returns the ISO code of a number's country, or "US" when it has none. */
export function getPhoneNumberCountry(e164: string | null | undefined): string {
  return readPhoneNumber(e164 ?? '')?.country ?? DEFAULT_COUNTRY;
}

/** Returns the field value for a stored number, or an empty value in `defaultCountry`. */
export function toPhoneNumberInput(
  number: string | null | undefined,
  defaultCountry: string = DEFAULT_COUNTRY,
): PhoneNumberInput {
  const phoneNumber = readPhoneNumber(number ?? '', defaultCountry);
  if (phoneNumber?.country === undefined || findCountry(phoneNumber.country) === undefined) {
    return { country: defaultCountry, text: number ?? '' };
  }
  return { country: phoneNumber.country, text: phoneNumber.formatNational() };
}

/**
 * Applies an edit to a phone number field. Only text added at the end is formatted, so that a
 * deletion or a correction keeps its caret position. A country code in `text` selects the country.
 */
export function formatAsYouType(previous: PhoneNumberInput, text: string): PhoneNumberInput {
  const cleanedText = cleanText(text);
  const formatter = new AsYouType(toCountryCode(previous.country));
  const formattedText = formatter.input(cleanedText);
  const typedCountry = cleanedText.startsWith('+') ? formatter.getCountry() : undefined;
  const country = findCountry(typedCountry ?? '')?.iso ?? previous.country;
  const isAppended = text.length > previous.text.length && text.startsWith(previous.text);
  const isLossless =
    /^\+?[\d ().-]*$/.test(cleanedText) && parseDigits(formattedText) === parseDigits(text);
  return { country, text: isAppended && isLossless ? formattedText : text };
}

/** "+1 415 555 0142", with no-break spaces. Text that is not a number is returned unchanged. */
export function formatPhoneNumber(e164: string): string {
  return readPhoneNumber(e164)?.formatInternational().replace(/[ -]/g, NO_BREAK_SPACE) ?? e164;
}

/** Selects a country. A country code in the text is removed, because it would override `country`. */
export function changeCountry({ text }: PhoneNumberInput, country: string): PhoneNumberInput {
  const formatter = new AsYouType();
  formatter.input(cleanText(text));
  const hasCountryCode = cleanText(text).startsWith('+');
  return { country, text: hasCountryCode ? (formatter.getNumber()?.nationalNumber ?? '') : text };
}
