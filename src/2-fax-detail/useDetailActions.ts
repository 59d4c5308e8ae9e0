import { useNavigation } from '@react-navigation/native';
import { useDownloadFax, useSettings, type Fax, type SwipeAction } from '../api';
import { describeFaxAction } from '../components/faxActions/describeFaxAction';
import { useFaxAction } from '../components/faxActions/useFaxAction';
import type { IconName } from '../components/Icon';
import { SWIPE_ACTION_STYLES } from '../components/swipeActions';
import { showErrorToast, showToast } from '../components/toast/toastQueue';
import { useCallAndTextReply } from '../components/useCallAndTextReply';
import { useDeleteWithConfirmation } from './useDeleteWithConfirmation';
import { usePickCategory } from './usePickCategory';

export interface DetailAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

export type ReplyActions = Record<'fax' | 'call' | 'text', DetailAction>;

/** The actions of a fax, by where they are shown. */
export interface DetailActions {
  replies?: ReplyActions;
  archive?: DetailAction;
  /** Under the page, in one column. */
  quick: DetailAction[];
  /** Beside the page, in two columns. */
  sidebar: DetailAction[];
  menu: DetailAction[];
}

export function useDetailActions(fax: Fax, pageNumber: number, onClose: () => void): DetailActions {
  const navigation = useNavigation();
  const runAction = useFaxAction();
  const { logExternalReply } = useCallAndTextReply();
  const pickCategory = usePickCategory();
  const deleteFax = useDeleteWithConfirmation();
  const downloadFax = useDownloadFax().mutateAsync;
  const settings = useSettings().data;

  function createSharedAction(name: SwipeAction): DetailAction {
    const { label, icon } = describeFaxAction(name, fax) ?? SWIPE_ACTION_STYLES[name];
    return {
      label,
      icon: `${icon}-outline` as IconName,
      onPress: async () => (await runAction(name, fax)) && onClose(),
    };
  }

  function startDownload(): void {
    showToast('Preparing the file…');
    downloadFax(fax).catch(error => showErrorToast(error.message));
  }

  const forward: DetailAction = {
    label: 'Forward',
    icon: 'arrow-redo-outline',
    onPress: () => navigation.navigate('Compose', { forwardFaxId: fax.id }),
  };
  const downloads: DetailAction[] = settings?.downloadsEnabled
    ? [{ label: 'Download', icon: 'download-outline', onPress: startDownload }]
    : [];
  const deletion: DetailAction = {
    label: 'Delete',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: async () => (await deleteFax(fax)) && onClose(),
  };

  if (fax.direction === 'out') {
    const menu = [forward, ...downloads, deletion];
    return { quick: [], sidebar: menu, menu };
  }

  const sign: DetailAction = {
    label: 'Sign and return',
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('Sign', { faxId: fax.id, pageNumber }),
  };
  const assign = createSharedAction('assign');
  const archive = createSharedAction('archive');
  const hide = createSharedAction('hide');
  const spam = createSharedAction('spam');
  return {
    replies: {
      fax: createSharedAction('fax'),
      call: createSharedAction('call'),
      text: createSharedAction('text'),
    },
    archive,
    quick: [sign, assign],
    sidebar: [sign, assign, hide, spam, deletion],
    menu: [
      sign,
      forward,
      {
        label: 'Log a reply',
        icon: 'checkmark-done-outline',
        onPress: () => logExternalReply(fax),
      },
      ...(describeFaxAction('mark_new', fax) ? [createSharedAction('mark_new')] : []),
      { label: 'Set category', icon: 'pricetag-outline', onPress: () => pickCategory(fax) },
      ...downloads,
      hide,
      spam,
      deletion,
    ],
  };
}
