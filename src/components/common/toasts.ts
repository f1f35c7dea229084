import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

const ERROR_VISIBILITY_MS = 8000;
const RECENT_TOAST_MS = 1500;

let lastToast: { params: ToastShowParams; shownAt: number } | null = null;

function showToast(message: string, options: ToastShowParams): () => void {
  const toast = { params: { ...options, text1: message }, shownAt: Date.now() };
  lastToast = toast;
  Toast.show(toast.params);
  AccessibilityInfo.announceForAccessibility(message);

  return function dismissToast() {
    if (lastToast === toast) {
      lastToast = null;
      Toast.hide();
    }
  };
}

export function showSuccessToast(message: string): void {
  showToast(message, { type: 'success' });
}

/** Shows a failure, with a Retry button if `onRetry` is given. */
export function showErrorToast(message: string, onRetry?: () => void): void {
  showDismissibleErrorToast(message, onRetry);
}

/** Like `showErrorToast`. Returns a function that dismisses the toast unless another has replaced it. */
export function showDismissibleErrorToast(message: string, onRetry?: () => void): () => void {
  return showToast(message, {
    type: 'error',
    props: { onRetry },
    visibilityTime: ERROR_VISIBILITY_MS,
  });
}

/** A closing modal takes its toast host with it. This moves a toast just shown to the host below. */
export function repeatRecentToast(): void {
  if (lastToast && Date.now() - lastToast.shownAt < RECENT_TOAST_MS) {
    Toast.show(lastToast.params);
  }
}
