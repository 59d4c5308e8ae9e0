import type { ReactElement } from 'react';
import { useSettings } from '../../api';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { TemplateText } from '../../components/TemplateText';
import { MAX_COVER_TEXT_LENGTH, MAX_TEXT_TEMPLATE_LENGTH } from '../../utils/limits';
import { PendingPage } from '../common/PendingPage';
import { SettingsPage } from '../common/SettingsPage';
import { useOwnerOnlyReason } from '../common/useOwnerOnlyReason';
import { TemplateEditor, type TemplateDefinition } from './TemplateEditor';
import { TemplateGuide } from './TemplateGuide';
import { CoverSheetPreview, TextMessagePreview } from './TemplatePreviews';

const COVER_SHEET: TemplateDefinition = {
  settingName: 'coverSheetText',
  title: 'Cover sheet',
  introduction:
    "The message on your team's cover sheets. Anyone can adjust it before sending a fax.",
  maxLength: MAX_COVER_TEXT_LENGTH,
  Preview: CoverSheetPreview,
};

const TEXT_TEMPLATE: TemplateDefinition = {
  settingName: 'smsTemplate',
  title: 'Text template',
  introduction: "How your team's text replies start. Anyone can adjust it before sending.",
  maxLength: MAX_TEXT_TEMPLATE_LENGTH,
  Preview: TextMessagePreview,
};

function TemplateScreen({ definition }: { definition: TemplateDefinition }): ReactElement {
  const query = useSettings();
  const ownerOnlyReason = useOwnerOnlyReason();
  const { title, settingName } = definition;

  if (query.data === undefined) {
    return <PendingPage title={title} query={query} />;
  }
  const template = query.data[settingName];

  if (ownerOnlyReason === undefined) {
    return <TemplateEditor definition={definition} savedTemplate={template} />;
  }
  return (
    <SettingsPage title={title}>
      <Banner icon="lock-closed-outline" tone="accent" message={ownerOnlyReason} />
      <SectionTitle title="Message" />
      <Card>
        <TemplateText template={template || 'No message is set.'} />
      </Card>
      <TemplateGuide template={template} Preview={definition.Preview} />
    </SettingsPage>
  );
}

export function CoverSheetScreen(): ReactElement {
  return <TemplateScreen definition={COVER_SHEET} />;
}

export function TextTemplateScreen(): ReactElement {
  return <TemplateScreen definition={TEXT_TEMPLATE} />;
}
