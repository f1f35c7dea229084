import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const ERROR_VISIBILITY_MS = 8000;

export function showSuccessToast(message: string): void {
  Toast.show({ type: 'success', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows a failure, with a Retry button if `onRetry` is given. */
export function showErrorToast(message: string, onRetry?: () => void): void {
  Toast.show({
    type: 'error',
    text1: message,
    props: { onRetry },
    visibilityTime: ERROR_VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
