import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { QueueFeedback } from '../components/QueueFeedback';
import { useNotifications } from './useNotifications';

/** Hosts what runs beside every screen of a subscribed workspace. `useNavigation` works here. */
export function BackgroundTasks(): ReactElement {
  const navigation = useNavigation();
  useNotifications();
  return (
    <QueueFeedback
      onOpenDraft={draftId => navigation.navigate('Compose', { draftId })}
      onOpenBulkReply={faxIds => navigation.navigate('BulkReply', { faxIds })}
    />
  );
}
