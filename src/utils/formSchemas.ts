import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;

/** Trims the text. The limits are those of server/openapi.yaml. */
export function createRequiredTextSchema(emptyMessage: string, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

export const emailSchema = createRequiredTextSchema(
  'Enter an e-mail address.',
  MAX_EMAIL_LENGTH,
).regex(z.regexes.unicodeEmail, 'Enter an e-mail address like name@example.com.');

export const displayNameSchema = createRequiredTextSchema('Enter your name.', 60);

export const workspaceNameSchema = createRequiredTextSchema("Enter your organisation's name.", 80);
