import type { SwipeAction } from '../api';
import type { ColorName } from '../theme/colors';
import type { IconName } from './Icon';

export interface SwipeActionStyle {
  /** Fits under the icon of a swipe button. */
  shortLabel: string;
  label: string;
  icon: IconName;
  fill: ColorName;
}

export const SWIPE_ACTION_STYLES: Record<SwipeAction, SwipeActionStyle> = {
  fax: { shortLabel: 'Fax', label: 'Reply by fax', icon: 'print', fill: 'primary' },
  call: { shortLabel: 'Call', label: 'Call', icon: 'call', fill: 'solidBlue' },
  text: { shortLabel: 'Text', label: 'Text', icon: 'chatbubble', fill: 'solidGreen' },
  archive: { shortLabel: 'Archive', label: 'Archive', icon: 'archive', fill: 'solidGrey' },
  hide: { shortLabel: 'Hide', label: 'Hide', icon: 'eye-off', fill: 'solidGrey' },
  spam: { shortLabel: 'Spam', label: 'Mark spam', icon: 'ban', fill: 'solidAmber' },
  assign: { shortLabel: 'Assign', label: 'Assign', icon: 'person', fill: 'solidBlue' },
  mark_new: { shortLabel: 'New', label: 'Mark as new', icon: 'mail-unread', fill: 'solidGreen' },
};
