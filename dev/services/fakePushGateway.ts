import type { AlertSummary, Delivery } from '../../src/api/generated/api';
import type { Hazard } from '../../src/domain/hazards';
import type { NotificationService } from '../../src/services/notifications';
import { composeNotification } from '../../src/services/push/notificationContent';
import type { PushGateway, PushOptions } from '../../src/services/pushGateway';

const DELIVERY_LIFETIME_MS = 60 * 60_000;

export interface RecordedRegistration extends PushOptions {
  token: string;
  hazards: Hazard[];
  lat: number | null;
  lon: number | null;
}

export interface FakePushGateway extends PushGateway {
  /** Every `register` call, oldest first. */
  registrations: RecordedRegistration[];
  /** Returns null before the first `register` and after `unregister`. */
  getActiveRegistration(): RecordedRegistration | null;
  emitAlert(alert: AlertSummary): Promise<void>;
  /** Displays a delivery made of `fields`, provided that the device is registered. */
  emitDelivery(fields: Partial<Delivery>): Promise<void>;
}

/** A gateway without a server: it records registrations and emits test alerts on request. */
export function createFakePushGateway(notifications: NotificationService): FakePushGateway {
  const registrations: RecordedRegistration[] = [];
  const listeners = new Set<(delivery: Delivery) => void>();
  let activeRegistration: RecordedRegistration | null = null;
  let deliveryCount = 0;

  async function emitDelivery(fields: Partial<Delivery>): Promise<void> {
    if (activeRegistration === null) {
      return;
    }
    deliveryCount += 1;
    const delivery: Delivery = {
      id: deliveryCount,
      kind: 'test',
      createdAt: new Date().toISOString(),
      expiresAt: new Date(Date.now() + DELIVERY_LIFETIME_MS).toISOString(),
      alert: null,
      savedPlaceIndex: null,
      destination: null,
      ...fields,
    };
    const { language, savedPlaces } = activeRegistration;
    const placeLabels = savedPlaces.map(place => place.label);
    await notifications.display(composeNotification(delivery, language, placeLabels));
    listeners.forEach(listener => listener(delivery));
  }

  return {
    registrations,
    emitDelivery,
    emitAlert: alert => emitDelivery({ kind: 'alert', alert }),
    getActiveRegistration: () => activeRegistration,
    async register(token, hazards, lat, lon, options) {
      activeRegistration = { token, hazards, lat, lon, ...options };
      registrations.push(activeRegistration);
    },
    async unregister() {
      activeRegistration = null;
    },
    sendTestNotification: () => emitDelivery({ kind: 'test' }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    // Deliveries are displayed as they are emitted, so none is ever pending.
    resume: async () => {},
    fetchPendingDeliveries: async () => {},
  };
}
