import type { Delivery } from '../../api/generated/api';
import type { BackgroundDeliveryService } from '../backgroundDelivery';
import type { KeyValueStorage } from '../keyValueStorage';
import type { NotificationService } from '../notifications';
import type { PushGateway } from '../pushGateway';
import type { RealtimeClient, RealtimeEvent } from '../realtimeClient';
import { createSerialQueue } from '../serialQueue';
import { createDeliveryInbox } from './deliveryInbox';
import { composeForegroundServiceText } from './notificationContent';
import { isRegistrationMissing, type PushApi } from './pushApi';
import { createPushStorage, type PushRecord } from './pushStorage';

export interface PushGatewayDependencies {
  api: PushApi;
  storage: KeyValueStorage;
  realtime: RealtimeClient;
  notifications: NotificationService;
  backgroundDelivery: BackgroundDeliveryService;
}

/** Receives deliveries from the app's own server and displays them as local notifications. */
export function createSocketPushGateway(dependencies: PushGatewayDependencies): PushGateway {
  const { api, realtime, notifications, backgroundDelivery } = dependencies;
  const storage = createPushStorage(dependencies.storage);
  const inbox = createDeliveryInbox(storage, notifications);
  /** Orders registration changes, so that a slow request cannot overwrite a later one. */
  const enqueueTask = createSerialQueue();
  let unsubscribeFromSocket: (() => void) | null = null;

  async function readActiveRecord(): Promise<PushRecord | null> {
    const record = await storage.readRecord();
    return record?.isActive ? record : null;
  }

  async function restoreRegistration(): Promise<void> {
    const record = await readActiveRecord();
    if (record) {
      await api.putRegistration(record.token, record.registration);
      realtime.setDeviceToken(record.token);
    }
  }

  async function handleSocketEvent(event: RealtimeEvent): Promise<void> {
    if (event.type === 'delivery') {
      await inbox.receiveDelivery(event.delivery);
      realtime.sendMessage({ type: 'acknowledge', ids: [event.delivery.id] });
    } else if (event.type === 'error' && event.code === 'registration_not_found') {
      await enqueueTask(restoreRegistration);
    }
  }

  function startListening(token: string): void {
    unsubscribeFromSocket ??= realtime.subscribe(event => {
      // The server repeats both events on the next connection, which retries the handler.
      handleSocketEvent(event).catch((error: unknown) =>
        console.warn(`Socket event "${event.type}" failed: ${String(error)}`),
      );
    });
    realtime.setDeviceToken(token);
  }

  function stopListening(): void {
    unsubscribeFromSocket?.();
    unsubscribeFromSocket = null;
    realtime.setDeviceToken(null);
  }

  async function activateRecord(record: PushRecord): Promise<void> {
    const previousRecord = await storage.readRecord();
    if (previousRecord && previousRecord.token !== record.token) {
      // Otherwise the server would keep the previous token's coordinates.
      await deleteRecord();
    }
    await storage.writeRecord(record);
    try {
      await api.putRegistration(record.token, record.registration);
    } finally {
      // If the request failed, the server still delivers for the previous registration.
      startListening(record.token);
      await backgroundDelivery.start(composeForegroundServiceText(record.registration.locale));
    }
  }

  async function deleteRecord(): Promise<void> {
    const record = await storage.readRecord();
    if (record) {
      await storage.writeRecord({ ...record, isActive: false });
      stopListening();
      await backgroundDelivery.stop();
      await api.deleteRegistration(record.token);
      await storage.writeRecord(null);
    }
  }

  async function listDeliveries(token: string): Promise<Delivery[]> {
    try {
      return await api.listDeliveries(token);
    } catch (error) {
      if (!isRegistrationMissing(error)) {
        throw error;
      }
      await enqueueTask(restoreRegistration);
      return api.listDeliveries(token);
    }
  }

  return {
    register(token, hazards, lat, lon, { language, savedPlaces, destinationShelterId }) {
      const registration = {
        hazards,
        locale: language,
        currentLocation: lat === null || lon === null ? null : { lat, lon },
        savedPlaces: savedPlaces.map(place => ({ lat: place.lat, lon: place.lon })),
        destinationShelterId,
      };
      const placeLabels = savedPlaces.map(place => place.label);
      return enqueueTask(() =>
        activateRecord({ token, registration, placeLabels, isActive: true }),
      );
    },
    unregister: () => enqueueTask(deleteRecord),
    subscribe: inbox.subscribe,
    async sendTestNotification() {
      const record = await enqueueTask(readActiveRecord);
      if (!record) {
        throw new Error('sendTestNotification requires an active registration');
      }
      await api.requestTestDelivery(record.token);
    },
    async resume() {
      const record = await enqueueTask(readActiveRecord);
      if (record) {
        startListening(record.token);
      }
    },
    async fetchPendingDeliveries() {
      const record = await readActiveRecord();
      if (!record) {
        return;
      }
      for (const delivery of await listDeliveries(record.token)) {
        await inbox.receiveDelivery(delivery);
        await api.acknowledgeDeliveries(record.token, [delivery.id]);
      }
    },
  };
}
