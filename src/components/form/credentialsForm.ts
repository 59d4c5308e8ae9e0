import { z } from 'zod';
import { createRequiredTextSchema } from '../../utils/formSchemas';
import { phoneNumberSchema } from '../../utils/phoneNumbers';
import type { FieldDefinition } from './fieldDefinition';

export const credentialsSchema = z.object({
  appId: createRequiredTextSchema('Enter the app ID.', 200),
  apiKey: createRequiredTextSchema('Enter the API key.', 500),
  userId: createRequiredTextSchema('Enter the user ID.', 200),
  faxNumber: phoneNumberSchema,
});

export const CREDENTIALS_FIELDS = [
  {
    name: 'appId',
    type: 'identifier',
    label: 'App ID',
    hint: 'Use one that no other system uses. Faxroom would sign that system out and mark its faxes as downloaded.',
  },
  { name: 'apiKey', type: 'secret', label: 'API key' },
  { name: 'userId', type: 'identifier', label: 'User ID' },
  { name: 'faxNumber', type: 'phoneNumber', label: 'Fax number' },
] as const satisfies FieldDefinition<z.input<typeof credentialsSchema>>[];
