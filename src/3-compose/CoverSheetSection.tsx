import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { useProfile, type Fax } from '../api';
import { ActionRow } from '../components/ActionRow';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { createPlaceholderValues, type Addressee } from '../components/contacts/placeholderValues';
import { MultilineField } from '../components/form/MultilineField';
import { Row } from '../components/Row';
import { SectionTitle } from '../components/SectionTitle';
import { Switch } from '../components/Switch';
import { Text } from '../components/Text';
import { formatDayAndMonth } from '../utils/dates';
import { MAX_COVER_TEXT_LENGTH } from '../utils/limits';
import { fillTemplate } from '../utils/templates';
import { applyTemplateEdit } from './coverText';
import type { DraftForm } from './useDraftForm';

interface CoverSheetSectionProps {
  form: DraftForm;
  addressee: Addressee;
  answeredFax: Fax | undefined;
  onPreview(): void;
}

const TitleRow = styled(Row)`
  justify-content: space-between;
`;

const SummaryCard = styled(Card)`
  padding: 0px 12px;
`;

/** Shows the text as it will print. The form holds the template, which the server fills. */
export function CoverSheetSection({
  form: { control },
  addressee,
  answeredFax,
  onPreview,
}: CoverSheetSectionProps): ReactElement {
  const workspace = useProfile().data?.workspace;
  const { field: hasCoverSheet } = useController({
    control,
    name: 'hasCoverSheet',
    rules: { deps: 'coverText' },
  });
  const { field: template, fieldState } = useController({ control, name: 'coverText' });
  const [openedAt] = useState(() => new Date());
  const values = createPlaceholderValues(addressee, {
    date: formatDayAndMonth(answeredFax?.receivedAt ?? openedAt, workspace?.timeZone),
    faxNumber: workspace?.faxNumber ?? '',
    fallbackName: '[recipient]',
  });
  const previewButton = <Button variant="text" label="Preview" onPress={onPreview} />;

  return (
    <View>
      <TitleRow>
        <SectionTitle title="Cover sheet" />
        <Switch label="Cover sheet" value={hasCoverSheet.value} onChange={hasCoverSheet.onChange} />
      </TitleRow>
      {hasCoverSheet.value ? (
        <MultilineField
          ref={template.ref}
          label="Cover sheet message"
          isLabelHidden
          placeholder="Write a message"
          value={fillTemplate(template.value, values)}
          onChange={text => template.onChange(applyTemplateEdit(template.value, values, text))}
          maxLength={MAX_COVER_TEXT_LENGTH}
          errorMessage={fieldState.error?.message}
          action={previewButton}
        />
      ) : (
        <SummaryCard>
          <ActionRow content={<Text color="textMuted">No cover sheet</Text>}>
            {previewButton}
          </ActionRow>
        </SummaryCard>
      )}
    </View>
  );
}
