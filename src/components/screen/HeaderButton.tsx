import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type HeaderButtonProps = { label: string; onPress: () => void; isDisabled?: boolean };

const Container = styled(Touchable)`
  align-items: center;
  justify-content: center;
  padding: 0px 10px;
`;

/** A text action in a header, such as Close, Cancel or All. */
export function HeaderButton({ label, onPress, isDisabled }: HeaderButtonProps): ReactElement {
  return (
    <Container onPress={() => onPress()} disabled={isDisabled}>
      <Text variant="headerAction" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Container>
  );
}
