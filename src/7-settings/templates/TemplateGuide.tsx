import type { ReactElement } from 'react';
import { useProfile } from '../../api';
import { createPlaceholderValues } from '../../components/contacts/placeholderValues';
import { GroupRow } from '../../components/GroupRow';
import { Note } from '../../components/Note';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { formatDayAndMonth } from '../../utils/dates';
import { fillTemplate, PLACEHOLDERS } from '../../utils/templates';
import type { TemplatePreview } from './TemplatePreviews';

const EXAMPLE_ADDRESSEE = {
  name: 'Alex Morgan',
  organisation: 'Riverside Clinic',
  formattedNumber: '',
};

/** Previews `template` with an example recipient, and explains each placeholder. */
export function TemplateGuide({
  template,
  Preview,
}: {
  template: string;
  Preview: TemplatePreview;
}): ReactElement {
  const workspace = useProfile().data?.workspace;
  const values = createPlaceholderValues(EXAMPLE_ADDRESSEE, {
    date: formatDayAndMonth(new Date()),
    faxNumber: workspace?.faxNumber ?? '',
    fallbackName: '',
  });
  const text = fillTemplate(template, values);
  const unknownPlaceholder = /\{\w+\}/.exec(text)?.[0];

  return (
    <>
      {unknownPlaceholder && (
        <Note
          icon="alert-circle-outline"
          color="warning"
          text={`${unknownPlaceholder} isn't a placeholder, so it's sent as typed.`}
        />
      )}
      <SectionTitle title="Preview" detail="With an example recipient" />
      <Preview text={text} values={values} workspaceName={workspace?.name ?? ''} />
      <SectionTitle title="Placeholders" />
      <RowGroup>
        {PLACEHOLDERS.map(({ name, description }) => (
          <GroupRow key={name} label={`{${name}}`} caption={description} />
        ))}
      </RowGroup>
    </>
  );
}
