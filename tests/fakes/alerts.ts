import { createFakePushGateway } from '../../dev/services/fakePushGateway';

function createFakeRealtimeClient() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setDeviceToken: jest.fn(),
    sendMessage: jest.fn(),
    emit: event => listeners.forEach(listener => listener(event)),
  };
}

export function createFakeNotifications({ isGranted = true } = {}) {
  const listeners = new Set();
  return {
    checkPermission: jest.fn(async () => isGranted),
    requestPermission: jest.fn(async () => isGranted),
    display: jest.fn(async () => {}),
    subscribeToPresses(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    press: target => listeners.forEach(listener => listener(target)),
  };
}

export function createFakeAlertsServices() {
  const notifications = createFakeNotifications();
  return {
    notifications,
    realtime: createFakeRealtimeClient(),
    pushGateway: createFakePushGateway(notifications),
    backgroundDelivery: {
      mode: 'continuous',
      start: jest.fn(async () => {}),
      stop: jest.fn(async () => {}),
    },
  };
}
