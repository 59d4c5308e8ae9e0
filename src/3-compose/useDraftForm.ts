import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useZodForm } from '../components/form/useZodForm';
import { updateDraft, useAppDispatch, type ComposeDraft } from '../store';
import { phoneNumberSchema } from '../utils/phoneNumbers';
import { coverTextSchema } from './coverText';

const draftSchema = z
  .object({ toNumber: phoneNumberSchema, hasCoverSheet: z.boolean(), coverText: z.string() })
  .superRefine(({ hasCoverSheet, coverText }, context) => {
    const message = coverText.trim()
      ? coverTextSchema.safeParse(coverText).error?.issues[0]?.message
      : 'Write a message, or turn the cover sheet off.';
    if (hasCoverSheet && message) {
      context.addIssue({ code: 'custom', path: ['coverText'], message });
    }
  });

export type DraftFormOutput = z.output<typeof draftSchema>;
export type DraftForm = UseFormReturn<z.input<typeof draftSchema>, unknown, DraftFormOutput>;

/** A form over the draft's typed fields, which saves each change to the draft. */
export function useDraftForm({
  id,
  number,
  country,
  hasCoverSheet,
  coverText,
}: ComposeDraft): DraftForm {
  const dispatch = useAppDispatch();
  const form = useZodForm(draftSchema, {
    toNumber: { country, text: number },
    hasCoverSheet,
    coverText,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values: { toNumber, ...coverFields } }) {
          const changes = { number: toNumber.text, country: toNumber.country, ...coverFields };
          dispatch(updateDraft({ id, changes }));
        },
      }),
    [dispatch, form, id],
  );
  return form;
}
