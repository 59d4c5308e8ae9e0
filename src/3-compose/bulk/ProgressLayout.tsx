import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/screen/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { TemplateText } from '../../components/TemplateText';
import { Text } from '../../components/Text';

interface ProgressLayoutProps {
  headline: string;
  caption: string;
  /** From 0 to 1. */
  progress: number;
  coverText: string;
  /** Shown between the summary and the recipients. */
  notice?: ReactNode;
  /** The recipients' cards. */
  children: ReactNode;
}

const Summary = styled(Card)`
  padding: 16px;
`;

const Caption = styled(Text)`
  padding: 2px 0px 12px;
`;

export function ProgressLayout({
  headline,
  caption,
  progress,
  coverText,
  notice,
  children,
}: ProgressLayoutProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      title="Bulk reply"
      dismissLabel="Close"
      onDismiss={navigation.goBack}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <Summary>
        <Text variant="headline" role="heading" aria-level={2} aria-live="polite">
          {headline}
        </Text>
        <Caption variant="caption">{caption}</Caption>
        <ProgressBar label="Faxes delivered" progress={progress} />
      </Summary>
      {notice}
      <SectionTitle title="Recipients" />
      {children}
      <SectionTitle title="Message" />
      <Card>
        <TemplateText template={coverText} />
      </Card>
    </Screen>
  );
}
