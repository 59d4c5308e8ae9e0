import type { Fax, SwipeAction } from '../../api';
import { SWIPE_ACTION_STYLES, type SwipeActionStyle } from '../swipeActions';

/** Returns how `action` is offered for `fax`, or undefined when it does not apply. */
export function describeFaxAction(action: SwipeAction, fax: Fax): SwipeActionStyle | undefined {
  const style = SWIPE_ACTION_STYLES[action];
  if (action === 'archive' && fax.archived) {
    return { ...style, shortLabel: 'Inbox', label: 'Move to Inbox', icon: 'file-tray' };
  }
  if (action === 'hide' && fax.hidden) {
    return { ...style, shortLabel: 'Show', label: 'Show', icon: 'eye' };
  }
  if (action === 'spam' && fax.category === 'Spam') {
    return { ...style, shortLabel: 'Not spam', label: 'Not spam', icon: 'checkmark-circle' };
  }
  return action === 'mark_new' && fax.status !== 'Viewed' ? undefined : style;
}
