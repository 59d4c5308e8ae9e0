import { useNoticeToasts } from './useNoticeToasts';
import { useNotifications } from './useNotifications';

/** Hosts what runs beside every screen of a subscribed workspace. `useNavigation` works here. */
export function BackgroundTasks(): null {
  useNoticeToasts();
  useNotifications();
  return null;
}
