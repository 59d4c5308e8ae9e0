import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { usePickOption } from '../components/sheet/usePickOption';
import { showToast } from '../components/toast/toastQueue';
import { useExclusiveAction } from '../components/useExclusiveAction';

interface LeavePromptOptions {
  hasDraft: boolean;
  /** Reads the store, since a send removes the draft and leaves the screen before the next render. */
  isDraftStored?(): boolean;
  onDiscard(): void;
}

/** Asks whether to keep or discard the draft on Cancel, a back swipe or Android's back button. */
export function useLeavePrompt({ hasDraft, isDraftStored, onDiscard }: LeavePromptOptions): void {
  const navigation = useNavigation();
  const pickOption = usePickOption();
  const runExclusively = useExclusiveAction();

  usePreventRemove(hasDraft, ({ data: { action } }) => {
    if (isDraftStored?.() === false) {
      navigation.dispatch(action);
      return;
    }
    runExclusively(async () => {
      const choice = await pickOption({
        title: 'Keep this draft?',
        options: [
          {
            value: 'keep',
            label: 'Keep draft',
            caption: 'Finish it later from Sent',
            icon: 'save-outline',
          },
          { value: 'discard', label: 'Discard draft', icon: 'trash-outline', isDestructive: true },
        ],
      });
      if (choice === undefined) {
        return;
      }
      navigation.dispatch(action);
      if (choice === 'keep') {
        showToast('Draft kept in Sent');
      } else {
        onDiscard();
      }
    });
  });
}
