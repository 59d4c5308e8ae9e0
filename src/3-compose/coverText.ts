import { z } from 'zod';
import { MAX_COVER_TEXT_LENGTH } from '../utils/limits';
import { splitTemplate, type PlaceholderValues } from '../utils/templates';
import { formatInteger } from '../utils/text';

const NEW_FAX_TEMPLATE = 'Hello {sender},\nPlease see the following pages.';
const REPLY_WORDING_PATTERN = /\byour fax\b/i;

export const coverTextSchema = z
  .string()
  .max(MAX_COVER_TEXT_LENGTH, `Use at most ${formatInteger(MAX_COVER_TEXT_LENGTH)} characters.`);

/** A template that refers to the recipient's fax suits only a reply. */
export function selectCoverTemplate(teamTemplate: string, isReply: boolean): string {
  return isReply || !REPLY_WORDING_PATTERN.test(teamTemplate) ? teamTemplate : NEW_FAX_TEMPLATE;
}

/**
 * Returns the template for `editedText`, an edit of `template` as filled with `values`. The
 * placeholders before and after the edit are kept, so that they follow a change of recipient.
 */
export function applyTemplateEdit(
  template: string,
  values: PlaceholderValues,
  editedText: string,
): string {
  const segments = splitTemplate(template).flatMap(({ text, placeholder }) =>
    placeholder
      ? [{ source: text, displayed: values[placeholder] }]
      : [...text].map(character => ({ source: character, displayed: character })),
  );
  let prefix = '';
  let suffix = '';
  let changedText = editedText;
  let matchedCount = 0;
  for (const { source, displayed } of segments) {
    if (!changedText.startsWith(displayed)) {
      break;
    }
    prefix += source;
    changedText = changedText.slice(displayed.length);
    matchedCount += 1;
  }
  for (const { source, displayed } of segments.slice(matchedCount).reverse()) {
    if (!changedText.endsWith(displayed)) {
      break;
    }
    suffix = source + suffix;
    changedText = changedText.slice(0, changedText.length - displayed.length);
  }
  return prefix + changedText + suffix;
}
