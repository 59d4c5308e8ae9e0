import type { ReactElement } from 'react';
import { GroupRow, type GroupRowProps } from '../../components/GroupRow';
import { Icon } from '../../components/Icon';

/** Explains a missing device permission, and leads to where it is granted. */
export function PermissionRow(
  props: Pick<GroupRowProps, 'label' | 'caption' | 'onPress'>,
): ReactElement {
  return <GroupRow leading={<Icon name="alert-circle-outline" color="warning" />} {...props} />;
}
