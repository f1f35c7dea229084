import { Platform } from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  EventType,
  type Event,
  type IOSNotificationInterruptionLevel,
  type Notification,
} from 'react-native-notify-kit';
import { checkNotifications, requestNotifications, RESULTS } from 'react-native-permissions';

import type { Urgency } from '../../api/generated/api';
import type { LocalNotification, NotificationService, NotificationTarget } from '../notifications';

/** The name of the Android drawable resource. */
export const NOTIFICATION_ICON = 'ic_notification';

interface Presentation {
  importance: AndroidImportance;
  interruptionLevel: IOSNotificationInterruptionLevel;
  vibrationPattern?: number[];
}

const PRESENTATIONS: Record<Urgency, Presentation> = {
  critical: {
    importance: AndroidImportance.HIGH,
    interruptionLevel: 'timeSensitive',
    vibrationPattern: [100, 2000, 500, 1000, 500, 1000],
  },
  high: { importance: AndroidImportance.HIGH, interruptionLevel: 'timeSensitive' },
  moderate: { importance: AndroidImportance.DEFAULT, interruptionLevel: 'active' },
  low: { importance: AndroidImportance.LOW, interruptionLevel: 'passive' },
};

/** The library renders Android notification text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

async function displayNotification(notification: LocalNotification): Promise<void> {
  const { urgency, name } = notification.channel;
  const { importance, interruptionLevel, vibrationPattern } = PRESENTATIONS[urgency];
  const isAudible = urgency !== 'low';
  // The library's validators reject a property that is present but undefined.
  const sound = isAudible ? { sound: 'default' } : {};
  const channelId = `alerts-${urgency}`;
  const body = escapeText(notification.body);

  await notifee.createChannel({
    id: channelId,
    name,
    importance,
    vibration: isAudible,
    bypassDnd: urgency === 'critical',
    ...sound,
    ...(vibrationPattern && { vibrationPattern }),
  });
  await notifee.displayNotification({
    id: notification.id,
    title: escapeText(notification.title),
    body,
    data: { ...notification.target },
    android: {
      channelId,
      importance,
      smallIcon: NOTIFICATION_ICON,
      visibility: AndroidVisibility.PUBLIC,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default' },
      showTimestamp: true,
      ...(urgency === 'critical' && { category: AndroidCategory.ALARM }),
    },
    ios: { interruptionLevel, ...sound },
  });
}

function parseTarget(notification: Notification | undefined): NotificationTarget | null {
  const { type, id } = notification?.data ?? {};
  return (type === 'alert' || type === 'destination') && typeof id === 'string'
    ? { type, id }
    : null;
}

/** Call once, before the app mounts: the library requires its background handler at launch. */
export function createNativeNotifications(): NotificationService {
  let pressListener: ((target: NotificationTarget) => void) | null = null;
  /** A press that arrived before the app mounted. */
  let pendingTarget: NotificationTarget | null = null;

  function reportPress(target: NotificationTarget | null): void {
    if (target && pressListener) {
      pressListener(target);
    } else if (target) {
      pendingTarget = target;
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      reportPress(parseTarget(detail.notification));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    checkPermission: async () => (await checkNotifications()).status === RESULTS.GRANTED,
    requestPermission: async () =>
      (await requestNotifications(['alert', 'sound'])).status === RESULTS.GRANTED,
    display: displayNotification,
    subscribeToPresses(listener) {
      pressListener = listener;
      void notifee.getInitialNotification().then(initial => {
        const target = pendingTarget ?? parseTarget(initial?.notification);
        pendingTarget = null;
        reportPress(target);
      });
      return () => {
        pressListener = null;
      };
    },
  };
}
