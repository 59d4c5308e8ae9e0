import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useUpdateSettings } from '../../api';
import { useZodForm } from '../../components/form/useZodForm';
import { formatInteger } from '../../utils/text';
import { FormPage } from '../common/FormPage';
import { TemplateGuide } from './TemplateGuide';
import type { TemplatePreview } from './TemplatePreviews';

export interface TemplateDefinition {
  settingName: 'coverSheetText' | 'smsTemplate';
  title: string;
  introduction: string;
  maxLength: number;
  Preview: TemplatePreview;
}

export function TemplateEditor({
  definition: { settingName, title, introduction, maxLength, Preview },
  savedTemplate,
}: {
  definition: TemplateDefinition;
  savedTemplate: string;
}): ReactElement {
  const { mutateAsync } = useUpdateSettings();
  const schema = z.object({
    template: z.string().max(maxLength, `Use at most ${formatInteger(maxLength)} characters.`),
  });
  const form = useZodForm(schema, { template: savedTemplate });
  const template = useWatch({ control: form.control, name: 'template' });

  return (
    <FormPage
      title={title}
      introduction={introduction}
      form={form}
      fields={[
        {
          name: 'template',
          type: 'multiline',
          label: 'Message',
          isLabelHidden: true,
          maxLength,
          hasPlaceholderButtons: true,
        },
      ]}
      successMessage={`${title} saved`}
      onSave={values => mutateAsync({ [settingName]: values.template })}
    >
      <TemplateGuide template={template} Preview={Preview} />
    </FormPage>
  );
}
