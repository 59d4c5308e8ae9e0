import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { SwitchTrack } from './SwitchTrack';
import { Touchable } from './Touchable';

export type SwitchProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

const Container = styled(Touchable)`
  justify-content: center;
`;

/** A switch on its own. `label` is the accessible name and is not drawn. */
export function Switch({ label, value, onChange, isDisabled }: SwitchProps): ReactElement {
  return (
    <Container
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <SwitchTrack isOn={value} />
    </Container>
  );
}
