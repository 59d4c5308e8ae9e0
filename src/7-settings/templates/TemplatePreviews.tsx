import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Fill } from '../../components/Fill';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { PlaceholderValues } from '../../utils/templates';

interface TemplatePreviewProps {
  /** The template, with its placeholders filled from `values`. */
  text: string;
  values: PlaceholderValues;
  workspaceName: string;
}

export type TemplatePreview = (props: TemplatePreviewProps) => ReactElement;

const Paper = styled(Card)`
  gap: 12px;
  min-height: 220px;
  padding: 20px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.paper};
`;

const Rule = styled(Divider)`
  background-color: ${({ theme }) => theme.colors.ink};
`;

const FieldName = styled(Text)`
  align-self: flex-start;
  min-width: 44px;
`;

const Bubble = styled.View`
  align-self: flex-end;
  max-width: 85%;
  margin-top: 12px;
  padding: 10px 14px;
  border-radius: 18px;
  border-bottom-right-radius: 4px;
  background-color: ${({ theme }) => theme.colors.solidGreen};
`;

export function CoverSheetPreview({
  text,
  values,
  workspaceName,
}: TemplatePreviewProps): ReactElement {
  const fields = [
    ['To', `${values.sender}, ${values.org}`],
    ['From', values.faxNumber],
    ['Date', values.date],
  ];

  return (
    <Paper>
      <Text variant="headerTitle" color="ink">
        {workspaceName}
      </Text>
      <Rule />
      <Stack $gap={2}>
        {fields.map(([name, value]) => (
          <Row key={name}>
            <FieldName variant="label" color="ink">
              {name}
            </FieldName>
            <Fill>
              <Text variant="secondary" color="ink">
                {value}
              </Text>
            </Fill>
          </Row>
        ))}
      </Stack>
      <Rule />
      <Text variant="secondary" color="ink">
        {text}
      </Text>
    </Paper>
  );
}

export function TextMessagePreview({ text, values }: TemplatePreviewProps): ReactElement {
  return (
    <Card>
      <Text variant="caption" align="center">
        {text ? `Text message to ${values.sender}` : 'Text replies will start empty.'}
      </Text>
      {text ? (
        <Bubble>
          <Text color="onPrimary">{text}</Text>
        </Bubble>
      ) : null}
    </Card>
  );
}
