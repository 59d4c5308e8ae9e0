import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button, type ButtonProps } from './Button';
import { useToastClearance } from './toast/useToastClearance';

const BOTTOM_MARGIN = 16;

const Container = styled.View`
  position: absolute;
  right: ${({ theme }) => theme.gutter}px;
  bottom: ${BOTTOM_MARGIN}px;
  border-radius: ${({ theme }) => theme.radius}px;
  box-shadow: 0px 6px 16px rgba(0, 0, 0, 0.35);
`;

const PaddedButton = styled(Button)`
  padding: 11px 16px;
`;

/** Render it after a tab screen's list, and set that list's `hasFloatingButton`. */
export function FloatingButton(
  props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>,
): ReactElement {
  const handleLayout = useToastClearance(BOTTOM_MARGIN);
  return (
    <Container onLayout={handleLayout}>
      <PaddedButton {...props} />
    </Container>
  );
}
