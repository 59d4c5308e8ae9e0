import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ReplyPromptSheet } from '../3-compose/ReplyPromptSheet';
import { QueueFeedback } from '../components/QueueFeedback';
import { useNotifications } from './useNotifications';

/** Hosts what runs beside every screen of a subscribed workspace. `useNavigation` works here. */
export function BackgroundTasks(): ReactElement {
  const navigation = useNavigation();
  useNotifications();
  return (
    <>
      <ReplyPromptSheet />
      <QueueFeedback
        onOpenDraft={draftId => navigation.navigate('Compose', { draftId })}
        onOpenBulkReply={faxIds => navigation.navigate('BulkReply', { faxIds })}
      />
    </>
  );
}
