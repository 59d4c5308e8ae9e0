import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Gutter } from '../screen/Gutter';
import { Text } from '../Text';
import type { ToastContent } from './toastQueue';

type ToastCardProps = { toast: ToastContent; onHide: () => void };

const Container = styled(Row)`
  padding: 0px 14px;
  border-radius: ${({ theme }) => theme.radius}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
  box-shadow: 0px 4px 16px rgba(0, 0, 0, 0.25);
`;

const Message = styled(Text)`
  flex: 1 1 0%;
  padding: 14px 0px;
`;

export function ToastCard({ toast, onHide }: ToastCardProps): ReactElement {
  const { message, isError, action } = toast;

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
  }, [toast]);

  function runAction(): void {
    onHide();
    action?.onPress();
  }

  return (
    <Gutter>
      <Container role={isError ? 'alert' : 'status'} aria-live="polite">
        {isError && <Icon name="alert-circle" color="danger" />}
        <Message>{message}</Message>
        {action && <Button variant="text" label={action.label} onPress={runAction} />}
      </Container>
    </Gutter>
  );
}
