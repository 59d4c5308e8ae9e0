import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormFields } from '../../components/form/FormFields';
import { useZodForm } from '../../components/form/useZodForm';
import { Sheet } from '../../components/sheet/Sheet';
import { useDiscardGuard } from '../../components/sheet/useDiscardGuard';
import { MAX_TEXT_LENGTH } from './marks';

interface TextSheetProps {
  /** Empty for a new mark. */
  initialText: string;
  onSave(text: string): void;
  onClose(): void;
}

// SVG draws a run of white space as one space, so the server must receive it that way.
const schema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Type the text to put on the page.')
    .max(MAX_TEXT_LENGTH, `Use at most ${MAX_TEXT_LENGTH} characters.`)
    .transform(text => text.replace(/\s+/g, ' ')),
});

export function TextSheet({ initialText, onSave, onClose }: TextSheetProps): ReactElement {
  const form = useZodForm(schema, { text: initialText });
  const submitForm = form.handleSubmit(({ text }) => onSave(text));
  const closeSheet = useDiscardGuard(form.formState.isDirty, 'Discard this text?', onClose);
  const isNew = initialText === '';

  return (
    <Sheet
      isOpen
      onClose={closeSheet}
      title={isNew ? 'Add text' : 'Edit text'}
      footer={<Button label={isNew ? 'Add to page' : 'Save'} onPress={() => submitForm()} />}
    >
      <FormFields
        form={form}
        fields={[{ name: 'text', type: 'text', label: 'Text', autoFocus: true }]}
        onSubmit={submitForm}
      />
    </Sheet>
  );
}
