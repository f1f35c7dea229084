import { AppState, Platform } from 'react-native';
import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';

import type { BackgroundDeliveryService, ForegroundServiceText } from '../backgroundDelivery';
import type { PushGateway } from '../pushGateway';
import { NOTIFICATION_ICON } from './notifications';

const SERVICE_NOTIFICATION_ID = 'alert-connection';

const FETCH_CONFIG: BackgroundFetchConfig = {
  // Minutes; the shortest interval that either platform allows.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

type BackgroundGateway = Pick<PushGateway, 'resume' | 'fetchPendingDeliveries'>;

async function startForegroundService({ title, body }: ForegroundServiceText): Promise<void> {
  const channelId = await notifee.createChannel({
    id: SERVICE_NOTIFICATION_ID,
    name: title,
    importance: AndroidImportance.LOW,
    badge: false,
  });
  await notifee.displayNotification({
    id: SERVICE_NOTIFICATION_ID,
    title,
    body,
    android: {
      channelId,
      smallIcon: NOTIFICATION_ICON,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
    },
  });
}

export function createNativeBackgroundDelivery(): BackgroundDeliveryService {
  const isAndroid = Platform.OS === 'android';
  return {
    mode: isAndroid ? 'continuous' : 'periodic',
    async start(text) {
      // Android 12 and later refuse to start a foreground service from the background.
      if (isAndroid && AppState.currentState === 'active') {
        await startForegroundService(text);
      }
    },
    async stop() {
      if (isAndroid) {
        await notifee.stopForegroundService();
      }
    },
  };
}

/** Call once, before the app mounts: the system can launch the process for a task alone. */
export function registerBackgroundTasks(gateway: BackgroundGateway): void {
  async function runFetchTask(taskId: string): Promise<void> {
    try {
      await gateway.fetchPendingDeliveries();
    } catch (error) {
      // Unacknowledged deliveries stay on the server for the next task.
      console.warn(`Background fetch failed: ${String(error)}`);
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  // The service, and with it the JavaScript timers, runs until stopForegroundService is called.
  notifee.registerForegroundService(() => gateway.resume().then(() => new Promise(() => {})));

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout: isTimeout }) =>
    isTimeout ? BackgroundFetch.finish(taskId) : runFetchTask(taskId),
  );
  // Rejects when the user has switched off background refresh; the open app still receives alerts.
  BackgroundFetch.configure(FETCH_CONFIG, runFetchTask, BackgroundFetch.finish).catch(
    (status: unknown) => console.warn(`Background fetch is unavailable: status ${String(status)}`),
  );
}
