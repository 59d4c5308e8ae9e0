import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import styled from 'styled-components/native';
import { useSettings } from '../api';
import { FormField } from '../components/form/FormField';
import { IconButton } from '../components/IconButton';
import { Note } from '../components/Note';
import { toPhoneNumberInput } from '../utils/phoneNumbers';
import { RecipientSheet } from './RecipientSheet';
import type { DraftForm } from './useDraftForm';
import type { DraftRecipient } from './useDraftRecipient';

interface RecipientFieldProps {
  form: DraftForm;
  recipient: DraftRecipient;
  /** The draft answers a fax that has no sender number. */
  isSenderUnknown: boolean;
}

const Container = styled.View`
  padding-top: 4px;
`;

// One line is reserved, so that the form does not move when a number is recognised.
const NoteSlot = styled.View`
  min-height: 26px;
  padding-top: 8px;
`;

export function RecipientField({
  form,
  recipient: { recognisedName, isKnown },
  isSenderUnknown,
}: RecipientFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const favouriteCountries = useSettings().data?.favouriteCountries;
  const { errors, isSubmitted } = useFormState({ control: form.control, name: 'toNumber' });

  function selectNumber(number: string): void {
    setIsSheetOpen(false);
    const value = toPhoneNumberInput(number, form.getValues('toNumber').country);
    form.setValue('toNumber', value, { shouldValidate: isSubmitted });
  }

  function renderNote(): ReactElement | null {
    if (recognisedName) {
      return <Note icon="checkmark-circle" color="success" text={recognisedName} />;
    }
    if (isKnown) {
      return <Note icon="checkmark-circle" color="success" text="Your team has used this number" />;
    }
    if (isKnown === false) {
      return <Note icon="information-circle" text="This number is new to your team" />;
    }
    return isSenderUnknown ? (
      <Note
        icon="information-circle"
        color="warning"
        text="This fax came without a number. Check its pages for one to reply to."
      />
    ) : null;
  }

  return (
    <Container>
      <FormField
        control={form.control}
        definition={{
          name: 'toNumber',
          type: 'phoneNumber',
          label: 'To',
          placeholder: 'Fax number',
          favouriteCountries,
          trailing: (
            <IconButton
              icon="person-circle-outline"
              label="Choose a recipient"
              size={26}
              onPress={() => setIsSheetOpen(true)}
            />
          ),
        }}
      />
      {!errors.toNumber && <NoteSlot aria-live="polite">{renderNote()}</NoteSlot>}
      {isSheetOpen && (
        <RecipientSheet onSelect={selectNumber} onClose={() => setIsSheetOpen(false)} />
      )}
    </Container>
  );
}
