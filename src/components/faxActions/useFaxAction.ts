import { useNavigation } from '@react-navigation/native';
import type { Fax, SwipeAction } from '../../api';
import { useCallAndTextReply } from '../useCallAndTextReply';
import { useLatestCallback } from '../useLatestCallback';
import { useAssignFaxes } from './useAssignFaxes';
import { useSpamActions } from './useSpamActions';
import { useUndoableUpdate } from './useUndoableUpdate';

/** Resolves with true when the action ends the work on the fax, so that an open one closes. */
export type RunFaxAction = (action: SwipeAction, fax: Fax) => Promise<boolean>;

/** Performs the actions that a swipe and Fax Detail share. The result has a constant identity. */
export function useFaxAction(): RunFaxAction {
  const navigation = useNavigation();
  const { replyByCall, replyByText } = useCallAndTextReply();
  const { markSpam, unmarkSpam } = useSpamActions();
  const assignFaxes = useAssignFaxes();
  const updateWithUndo = useUndoableUpdate();

  return useLatestCallback(async (action, fax) => {
    switch (action) {
      case 'fax':
        navigation.navigate('Compose', { replyToFaxId: fax.id });
        return false;
      case 'call':
        await replyByCall(fax);
        return false;
      case 'text':
        await replyByText(fax);
        return false;
      case 'assign':
        await assignFaxes([fax]);
        return false;
      case 'archive':
        updateWithUndo(
          [fax],
          { archived: !fax.archived },
          fax.archived ? 'Moved to the Inbox' : 'Fax archived',
        );
        return !fax.archived;
      case 'hide':
        updateWithUndo(
          [fax],
          { hidden: !fax.hidden },
          fax.hidden ? 'Fax shown again' : 'Fax hidden',
        );
        return !fax.hidden;
      case 'mark_new':
        updateWithUndo([fax], { status: 'New' }, 'Marked as new');
        return true;
      case 'spam':
        if (fax.category !== 'Spam') {
          return markSpam(fax);
        }
        await unmarkSpam(fax);
        return false;
    }
  });
}
