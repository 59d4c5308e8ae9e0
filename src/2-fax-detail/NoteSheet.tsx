import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '../components/Button';
import type { FieldDefinition } from '../components/form/fieldDefinition';
import { FormFields } from '../components/form/FormFields';
import { useZodForm } from '../components/form/useZodForm';
import { Sheet } from '../components/sheet/Sheet';
import { useDiscardGuard } from '../components/sheet/useDiscardGuard';
import { addNote, useAppDispatch } from '../store';
import { createRequiredTextSchema } from '../utils/formSchemas';

const MAX_NOTE_LENGTH = 2000;

const noteSchema = z.object({
  text: createRequiredTextSchema('Write a note first.', MAX_NOTE_LENGTH),
});

const FIELDS: FieldDefinition<z.input<typeof noteSchema>>[] = [
  {
    name: 'text',
    type: 'multiline',
    label: 'Note',
    isLabelHidden: true,
    hint: 'Only your team sees notes. They are never faxed.',
    maxLength: MAX_NOTE_LENGTH,
    autoFocus: true,
  },
];

export function NoteSheet({ faxId, onClose }: { faxId: string; onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const form = useZodForm(noteSchema, { text: '' });
  const closeSheet = useDiscardGuard(form.formState.isDirty, 'Discard this note?', onClose);
  const submitForm = form.handleSubmit(({ text }) => {
    dispatch(addNote(faxId, text));
    onClose();
  });
  return (
    <Sheet
      isOpen
      onClose={closeSheet}
      title="Add a note"
      footer={<Button label="Save note" onPress={() => submitForm()} />}
    >
      <FormFields form={form} fields={FIELDS} />
    </Sheet>
  );
}
