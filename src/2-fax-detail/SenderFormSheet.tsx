import type { ReactElement } from 'react';
import { z } from 'zod';
import { useDeleteSender, useSaveSender, useSettings, type Sender } from '../api';
import { Button } from '../components/Button';
import type { Party } from '../components/contacts/party';
import type { FieldDefinition } from '../components/form/fieldDefinition';
import { FormFields } from '../components/form/FormFields';
import { useZodForm } from '../components/form/useZodForm';
import { Note } from '../components/Note';
import { Sheet } from '../components/sheet/Sheet';
import { useDiscardGuard } from '../components/sheet/useDiscardGuard';
import { Text } from '../components/Text';
import { showErrorToast, showToast, showUndoToast } from '../components/toast/toastQueue';
import {
  getPhoneNumberCountry,
  phoneNumberSchema,
  toPhoneNumberInput,
} from '../utils/phoneNumbers';

const optionalNumberSchema = z
  .object({ country: z.string(), text: z.string() })
  .transform(input => (input.text.trim() === '' ? undefined : input))
  .pipe(phoneNumberSchema.optional());

const senderSchema = z
  .object({
    name: z.string().trim().max(100, 'Use at most 100 characters.'),
    organisation: z.string().trim().max(200, 'Use at most 200 characters.'),
    voiceNumber: optionalNumberSchema,
    replyFaxNumber: optionalNumberSchema,
  })
  .refine(({ name, organisation }) => name !== '' || organisation !== '', {
    path: ['name'],
    message: 'Enter a name or an organisation.',
  });

interface SenderFormSheetProps {
  /** E.164. */
  number: string;
  party: Party;
  /** What the team has already saved for `number`. */
  sender?: Sender;
  onClose(): void;
}

export function SenderFormSheet({
  number,
  party,
  sender,
  onClose,
}: SenderFormSheetProps): ReactElement {
  const saveSender = useSaveSender();
  const deleteSender = useDeleteSender();
  const favouriteCountries = useSettings().data?.favouriteCountries;
  const country = getPhoneNumberCountry(number);
  const form = useZodForm(senderSchema, {
    name: (sender ?? party).name,
    organisation: (sender ?? party).organisation,
    voiceNumber: toPhoneNumberInput(sender?.voiceNumber, country),
    replyFaxNumber: toPhoneNumberInput(sender?.replyFaxNumber, country),
  });
  const closeSheet = useDiscardGuard(form.formState.isDirty, 'Discard these details?', onClose);
  const error = saveSender.error ?? deleteSender.error;

  const fields: FieldDefinition<z.input<typeof senderSchema>>[] = [
    { name: 'name', type: 'text', label: 'Name' },
    { name: 'organisation', type: 'text', label: 'Organisation' },
    {
      name: 'voiceNumber',
      type: 'phoneNumber',
      label: 'Phone number',
      hint: 'Optional. Used by Call and Text.',
      favouriteCountries,
    },
    {
      name: 'replyFaxNumber',
      type: 'phoneNumber',
      label: 'Fax number for replies',
      hint: 'Optional. Only if they receive on a different line.',
      favouriteCountries,
    },
  ];

  const submitForm = form.handleSubmit(values =>
    saveSender.mutate(
      { number, ...values },
      {
        onSuccess() {
          showToast('Saved for your team');
          onClose();
        },
      },
    ),
  );

  function removeSender({ voiceNumber, replyFaxNumber, ...names }: Sender): void {
    const savedValues = {
      ...names,
      voiceNumber: voiceNumber ?? undefined,
      replyFaxNumber: replyFaxNumber ?? undefined,
    };
    deleteSender.mutate(number, {
      onSuccess() {
        showUndoToast('Name removed', () =>
          saveSender.mutateAsync(savedValues).catch(({ message }) => showErrorToast(message)),
        );
        onClose();
      },
    });
  }

  return (
    <Sheet
      isOpen
      onClose={closeSheet}
      title="Name this sender"
      footer={
        <>
          {error && <Note icon="alert-circle" color="danger" text={error.message} />}
          <Button
            label="Save for the team"
            isLoading={saveSender.isPending}
            onPress={() => submitForm()}
          />
        </>
      }
    >
      <Text variant="secondary">
        Your whole team sees this name on faxes from {party.formattedNumber}, unless their own
        contacts have one.
      </Text>
      <FormFields form={form} fields={fields} onSubmit={submitForm} />
      {sender && (
        <Button
          variant="text"
          label="Remove the name"
          isDestructive
          isLoading={deleteSender.isPending}
          onPress={() => removeSender(sender)}
        />
      )}
    </Sheet>
  );
}
