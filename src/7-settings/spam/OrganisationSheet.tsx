import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import type { ExclusionCreation } from '../../api';
import { useContacts } from '../../components/contacts/ContactsProvider';
import { useZodForm } from '../../components/form/useZodForm';
import { GroupRow } from '../../components/GroupRow';
import { createRequiredTextSchema } from '../../utils/formSchemas';
import { formatQuantity, normalizeSearchText } from '../../utils/text';
import { FormSheet } from '../common/FormSheet';

interface OrganisationSheetProps {
  onSave(exclusion: ExclusionCreation): Promise<void>;
  onClose(): void;
}

const SCHEMA = z.object({
  organisation: createRequiredTextSchema("Enter the organisation's name.", 200),
});
const MAX_NUMBER_COUNT = 1000;
const MAX_SUGGESTION_COUNT = 3;

export function OrganisationSheet({ onSave, onClose }: OrganisationSheetProps): ReactElement {
  const { searchContacts } = useContacts();
  const form = useZodForm(SCHEMA, { organisation: '' });
  const text = useWatch({ control: form.control, name: 'organisation' });
  const query = normalizeSearchText(text);

  const contacts = searchContacts(text, query ? MAX_NUMBER_COUNT : undefined).filter(
    ({ organisation }) => organisation && normalizeSearchText(organisation).includes(query),
  );
  const matchedNumbers = contacts
    .filter(({ organisation }) => normalizeSearchText(organisation) === query)
    .flatMap(({ numbers }) => numbers.map(({ number }) => number));
  const organisationNumbers = [...new Set(matchedNumbers)].slice(0, MAX_NUMBER_COUNT);
  const suggestions = [...new Set(contacts.map(({ organisation }) => organisation))]
    .filter(organisation => organisation !== text)
    .slice(0, MAX_SUGGESTION_COUNT);
  const hint =
    organisationNumbers.length > 0
      ? `Includes ${formatQuantity(organisationNumbers.length, 'number')} from your contacts.`
      : 'Spell it as it is in your contacts, to include its numbers.';

  return (
    <FormSheet
      title="Protect an organisation"
      message="Nobody on your team will be able to mark its faxes as spam."
      form={form}
      field={{ name: 'organisation', type: 'name', label: 'Organisation', autoFocus: true, hint }}
      submitLabel="Protect"
      onSave={({ organisation }) => onSave({ organisation, organisationNumbers })}
      onClose={onClose}
    >
      <View>
        {suggestions.map(organisation => (
          <GroupRow
            key={organisation}
            icon="business-outline"
            label={organisation}
            hasChevron={false}
            onPress={() => form.setValue('organisation', organisation, { shouldValidate: true })}
          />
        ))}
      </View>
    </FormSheet>
  );
}
