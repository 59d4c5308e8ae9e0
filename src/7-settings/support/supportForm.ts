import { z } from 'zod';
import type { SupportMessageCreation, SupportRegion, SupportTopic } from '../../api';
import type { FieldDefinition } from '../../components/form/fieldDefinition';
import type { SelectOption } from '../../components/form/SelectOptionList';
import { createRequiredTextSchema } from '../../utils/formSchemas';

const MAX_MESSAGE_LENGTH = 4000;

export const TOPIC_LABELS: Record<SupportTopic, string> = { support: 'Support', sales: 'Sales' };

export const REGION_LABELS: Record<SupportRegion, string> = {
  americas: 'Americas',
  europe: 'Europe',
  middle_east_africa: 'Middle East and Africa',
  asia_pacific: 'Asia Pacific',
};

const REGIONS_BY_ZONE_AREA: Partial<Record<string, SupportRegion>> = {
  Europe: 'europe',
  Africa: 'middle_east_africa',
  Asia: 'asia_pacific',
  Australia: 'asia_pacific',
  Pacific: 'asia_pacific',
};

/** Guesses from an IANA name, so that most people never open the picker. */
export function getDefaultRegion(timeZone = ''): SupportRegion {
  return REGIONS_BY_ZONE_AREA[timeZone.replace(/\/.*/, '')] ?? 'americas';
}

function toSelectOptions(labels: Record<string, string>): SelectOption[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

export const supportSchema = z.object({
  topic: z.custom<SupportTopic>(),
  region: z.custom<SupportRegion>(),
  body: createRequiredTextSchema('Write a message.', MAX_MESSAGE_LENGTH),
});

export function createSupportFields(isSending: boolean): FieldDefinition<SupportMessageCreation>[] {
  return [
    { name: 'topic', type: 'select', label: 'Topic', options: toSelectOptions(TOPIC_LABELS) },
    { name: 'region', type: 'select', label: 'Region', options: toSelectOptions(REGION_LABELS) },
    {
      name: 'body',
      type: 'multiline',
      label: 'Message',
      placeholder: 'How can we help?',
      hint: 'Please leave out your API key and anything from a fax.',
      maxLength: MAX_MESSAGE_LENGTH,
      readOnly: isSending,
    },
  ];
}
