export const PLACEHOLDERS = [
  { name: 'sender', description: "The other person's name, or their number" },
  { name: 'org', description: 'Their organisation, or their name' },
  { name: 'date', description: 'The day their fax arrived, or today' },
  { name: 'faxNumber', description: "Your team's fax number" },
] as const;

export type PlaceholderName = (typeof PLACEHOLDERS)[number]['name'];

export type PlaceholderValues = Record<PlaceholderName, string>;

export type TemplateSegment = { text: string; placeholder?: PlaceholderName };

/** Splits a template into literal text and known placeholders. The texts join to `template`. */
export function splitTemplate(template: string): TemplateSegment[] {
  return template
    .split(/(\{\w+\})/)
    .filter(text => text !== '')
    .map(text => ({
      text,
      placeholder: PLACEHOLDERS.find(({ name }) => text === `{${name}}`)?.name,
    }));
}

/** Fills each placeholder once: an inserted value is not scanned, and an unknown one is literal. */
export function fillTemplate(template: string, values: PlaceholderValues): string {
  return splitTemplate(template)
    .map(({ text, placeholder }) => (placeholder === undefined ? text : values[placeholder]))
    .join('');
}
