import {
  createContext,
  type ReactElement,
  useContext,
  useId,
  useLayoutEffect,
  useSyncExternalStore,
} from 'react';
import { Modal, type ModalProps } from 'react-native';
import { createEmitter } from '../../services/emitter';

/** A modal is a native window above every view, so the biometric gate hides modals through this. */
export const ModalsHiddenContext = createContext(false);

const IsNestedContext = createContext(false);

/** The mounted modals that are not inside another, oldest first. */
let modalIds: string[] = [];
const modalChanges = createEmitter<void>();

function pushModal(id: string): () => void {
  modalIds = [...modalIds, id];
  modalChanges.emit();
  return () => {
    modalIds = modalIds.filter(otherId => otherId !== id);
    modalChanges.emit();
  };
}

type ModalWindowProps = Pick<
  ModalProps,
  'aria-label' | 'children' | 'onRequestClose' | 'transparent'
>;

/**
 * Open while it is mounted. iOS never shows a modal that is presented beside another, so only the
 * newest is rendered, and an earlier one returns after it. A nested modal is presented by its parent.
 */
export function ModalWindow({ children, ...props }: ModalWindowProps): ReactElement | null {
  const id = useId();
  const isHidden = useContext(ModalsHiddenContext);
  const isNested = useContext(IsNestedContext);
  const isNewest = useSyncExternalStore(modalChanges.subscribe, () => modalIds.at(-1) === id);

  useLayoutEffect(
    () => (isHidden || isNested ? undefined : pushModal(id)),
    [id, isHidden, isNested],
  );

  if (isHidden || !(isNewest || isNested)) {
    return null;
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      {...props}
    >
      <IsNestedContext value>{children}</IsNestedContext>
    </Modal>
  );
}
