import type { ReactElement } from 'react';
import { Icon } from './Icon';

/** The drawing only: the row around it has the checkbox or radio role. */
export function CheckCircle({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isChecked ? 'accent' : 'textMuted'}
    />
  );
}
