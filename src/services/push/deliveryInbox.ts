import type { Delivery } from '../../api/generated/api';
import type { NotificationService } from '../notifications';
import { createSerialQueue } from '../serialQueue';
import { composeNotification } from './notificationContent';
import type { PushStorage } from './pushStorage';

/** Four times the number of deliveries that the server resends at once. */
const MAX_DISPLAYED_KEY_COUNT = 200;

export interface DeliveryInbox {
  /** Resolves when `delivery` may be acknowledged. Rejects if it could not be displayed. */
  receiveDelivery(delivery: Delivery): Promise<void>;
  subscribe(listener: (delivery: Delivery) => void): () => void;
}

/** Turns the server's at-least-once deliveries, from the socket or HTTP, into one notification each. */
export function createDeliveryInbox(
  storage: PushStorage,
  notifications: NotificationService,
): DeliveryInbox {
  const listeners = new Set<(delivery: Delivery) => void>();
  const enqueueTask = createSerialQueue();

  async function displayOnce(delivery: Delivery): Promise<void> {
    const record = await storage.readRecord();
    const displayedKeys = await storage.readDisplayedKeys();
    // A server restored from a backup reuses ids.
    const key = `${delivery.id}@${delivery.createdAt}`;
    const isExpired = Date.parse(delivery.expiresAt) <= Date.now();
    if (!record?.isActive || isExpired || displayedKeys.includes(key)) {
      return;
    }
    await notifications.display(
      composeNotification(delivery, record.registration.locale, record.placeLabels),
    );
    await storage.writeDisplayedKeys([...displayedKeys, key].slice(-MAX_DISPLAYED_KEY_COUNT));
    listeners.forEach(listener => listener(delivery));
  }

  return {
    receiveDelivery: delivery => enqueueTask(() => displayOnce(delivery)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
