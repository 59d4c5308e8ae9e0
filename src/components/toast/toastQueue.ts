import Toast from 'react-native-toast-message';

export type ToastContent = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

const DURATION_MS = 4000;
const EXTENDED_DURATION_MS = 7000;

// The first entry is on screen.
let queue: ToastContent[] = [];

function presentFirstToast(): void {
  const [toast] = queue;
  if (toast === undefined) {
    return;
  }
  Toast.show({
    props: toast,
    visibilityTime: toast.isError || toast.action ? EXTENDED_DURATION_MS : DURATION_MS,
    onHide: () => {
      queue = queue.filter(queuedToast => queuedToast !== toast);
      presentFirstToast();
    },
  });
}

/**
 * Errors wait in order and each is shown in full. Any other toast is replaced by the next one, so
 * that Undo always belongs to the latest action.
 */
function enqueueToast(toast: ToastContent): void {
  const [visibleToast] = queue;
  const errors = queue.filter(({ isError }) => isError);
  if (errors.some(({ message }) => message === toast.message)) {
    return;
  }
  queue = [...errors, toast];
  if (queue[0] !== visibleToast) {
    presentFirstToast();
  }
}

export function showToast(message: string, action?: ToastContent['action']): void {
  enqueueToast({ message, action });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast(message, { label: 'Undo', onPress: onUndo });
}

export function showErrorToast(message: string, action?: ToastContent['action']): void {
  enqueueToast({ message, action, isError: true });
}

/** Hides the visible toast if its text is `message`. */
export function dismissToast(message: string): void {
  if (queue[0]?.message === message) {
    Toast.hide();
  }
}

export function clearToasts(): void {
  queue = [];
  Toast.hide();
}
