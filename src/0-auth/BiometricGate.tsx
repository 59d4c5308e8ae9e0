import { useState, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Fill } from '../components/Fill';
import { DialogProvider } from '../components/sheet/DialogProvider';
import { ModalsHiddenContext } from '../components/sheet/ModalWindow';
import { LockScreen } from './LockScreen';

interface BiometricGateProps {
  isLocked: boolean;
  onUnlock(): void;
  children: ReactNode;
}

const Content = styled(Fill)<{ $isHidden: boolean }>`
  display: ${({ $isHidden }) => ($isHidden ? 'none' : 'flex')};
`;

/**
 * Mounts `children` at the first unlock. A later lock only takes them out of the layout, so that
 * navigation state and typed text survive it.
 */
export function BiometricGate({ isLocked, onUnlock, children }: BiometricGateProps): ReactElement {
  const [wasUnlocked, setWasUnlocked] = useState(false);
  const [isWarningAccepted, setIsWarningAccepted] = useState(false);
  if (!isLocked && !wasUnlocked) {
    setWasUnlocked(true);
  }
  return (
    <>
      <Content $isHidden={isLocked}>
        <ModalsHiddenContext value={isLocked}>{wasUnlocked && children}</ModalsHiddenContext>
      </Content>
      {isLocked && (
        <DialogProvider>
          <LockScreen
            isWarningAccepted={isWarningAccepted}
            onAcceptWarning={() => {
              setIsWarningAccepted(true);
              onUnlock();
            }}
            onUnlock={onUnlock}
          />
        </DialogProvider>
      )}
    </>
  );
}
