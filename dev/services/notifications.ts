import type {
  LocalNotification,
  NotificationService,
  NotificationTarget,
} from '../../src/services/notifications';
import { recordDeviceAction } from './deviceActions';

/** Set this localStorage entry to `denied` to refuse the notification permission. */
export const NOTIFICATION_PERMISSION_KEY = 'standIn/notificationPermission';

const BANNER_STYLE = `
  position: fixed; inset: 8px 8px auto; z-index: 10000; display: flex; align-items: flex-start;
  border-radius: 18px; background: #1e293b; box-shadow: 0 6px 24px rgb(0 0 0 / 35%);`;
const BUTTON_STYLE = `
  padding: 14px 16px; border: 0; background: none; color: white; cursor: pointer;
  font: 14px/20px system-ui, sans-serif; text-align: left; white-space: pre-line;`;

function createButton(text: string, onClick: () => void): HTMLButtonElement {
  const button = document.createElement('button');
  button.style.cssText = BUTTON_STYLE;
  button.textContent = text;
  button.addEventListener('click', onClick);
  return button;
}

/** Draws the equivalent of a heads-up notification above the app. */
function showBanner({ title, body }: LocalNotification, onPress: () => void): void {
  const banner = document.createElement('aside');
  banner.ariaLabel = 'System notification';
  banner.style.cssText = BANNER_STYLE;
  const openButton = createButton(`${title}\n${body}`, onPress);
  openButton.style.flex = '1';
  const dismissButton = createButton('×', () => {});
  dismissButton.ariaLabel = 'Dismiss notification';
  banner.addEventListener('click', () => banner.remove());
  banner.append(openButton, dismissButton);
  document.querySelector('aside[aria-label="System notification"]')?.remove();
  document.body.append(banner);
}

async function isPermissionGranted(): Promise<boolean> {
  return localStorage.getItem(NOTIFICATION_PERMISSION_KEY) !== 'denied';
}

export function createBrowserNotifications(): NotificationService {
  const pressListeners = new Set<(target: NotificationTarget) => void>();

  return {
    checkPermission: isPermissionGranted,
    requestPermission: isPermissionGranted,
    async display(notification) {
      const { target } = notification;
      showBanner(notification, () =>
        pressListeners.forEach(listener => target && listener(target)),
      );
      await recordDeviceAction('notification', JSON.stringify(notification));
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
