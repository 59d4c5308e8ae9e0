import type { ReactElement } from 'react';
import { GroupRow, type GroupRowProps } from './GroupRow';
import type { SwitchProps } from './Switch';
import { SwitchTrack } from './SwitchTrack';

type SwitchRowProps = SwitchProps & Pick<GroupRowProps, 'icon' | 'caption'>;

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  return (
    <GroupRow
      role="switch"
      aria-checked={value}
      trailing={<SwitchTrack isOn={value} />}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}
