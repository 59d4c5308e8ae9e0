const MAX_DISPLAYED_COUNT = 99;
const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** 1000 → "1,000". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** (2, "fax", "faxes") → "2 faxes". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatPageCount(pageCount: number): string {
  return formatQuantity(pageCount, 'page');
}

export function formatFaxCount(faxCount: number): string {
  return formatQuantity(faxCount, 'fax', 'faxes');
}

/** 100 → "99+". */
export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

/** Returns megabytes to at most one decimal, without the unit: "1.4". */
export function formatMegabytes(byteCount: number): string {
  return String(Number((byteCount / BYTES_PER_MEGABYTE).toFixed(1)));
}

/** "220 KB" or "1.2 MB". A part of a kilobyte is rounded up. */
export function formatByteSize(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobyteCount < 1000 ? `${kilobyteCount} KB` : `${formatMegabytes(byteCount)} MB`;
}

/** Returns the first letters of the first and last words, or "" when `name` has no word. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap(word => word.match(/^\p{L}/u) ?? []);
  return letters
    .filter((_, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Removes case, accents and outer whitespace, for comparing a query with text. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .toLowerCase()
    .trim();
}

/** "Dana Ortiz" → "Dana". */
export function getFirstName(name: string): string {
  return name.trim().replace(/\s.*/s, '');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
