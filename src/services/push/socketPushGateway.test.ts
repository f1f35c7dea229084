import { waitFor } from '@testing-library/react-native';

import { createFakeAlertsServices } from '../../../tests/fakes/alerts';
import { createFakeStorage, createFullStorage } from '../../../tests/fakes/core';
import { createProblem, installFakeServer } from '../../../tests/fakes/server';
import { createDelivery, getTimestampInMinutes } from '../../../tests/fixtures/alerts';
import { createPushApi } from './pushApi';
import { createSocketPushGateway } from './socketPushGateway';

const TOKEN = 'test-device-token';
const OPTIONS = {
  language: 'en',
  savedPlaces: [{ lat: 31, lon: -91, label: 'Private label' }],
  destinationShelterId: null,
};

let server;

beforeEach(() => {
  server = installFakeServer({
    'PUT /push/registration': {},
    'DELETE /push/registration': {},
    'POST /push/acknowledgements': {},
    'GET /push/deliveries': { items: [createDelivery()] },
  });
});

/** A second call with the same `storage` is a restart of the process. */
function createGateway(storage = createFakeStorage()) {
  const services = { ...createFakeAlertsServices(), storage };
  const gateway = createSocketPushGateway({ ...services, api: createPushApi('http://127.0.0.1') });
  return { ...services, gateway };
}

async function createRegisteredGateway() {
  const context = createGateway();
  await context.gateway.register(TOKEN, ['flood'], 30, -90, OPTIONS);
  return context;
}

async function deliverUntilAcknowledged(realtime, delivery) {
  realtime.sendMessage.mockClear();
  realtime.emit({ type: 'delivery', delivery });
  await waitFor(() =>
    expect(realtime.sendMessage).toHaveBeenCalledWith({ type: 'acknowledge', ids: [delivery.id] }),
  );
}

function countRequests(route) {
  return server.requests.filter(request => request.route === route).length;
}

test('a registration sends coordinates but no labels', async () => {
  await createRegisteredGateway();

  expect(server.requests[0].body).toEqual({
    hazards: ['flood'],
    locale: 'en',
    currentLocation: { lat: 30, lon: -90 },
    savedPlaces: [{ lat: 31, lon: -91 }],
    destinationShelterId: null,
  });
});

test('a registration subscribes the socket and starts background delivery', async () => {
  const { realtime, backgroundDelivery } = await createRegisteredGateway();

  expect(realtime.setDeviceToken).toHaveBeenCalledWith(TOKEN);
  expect(backgroundDelivery.start).toHaveBeenCalled();
});

test('a delivery that arrives by socket and by HTTP at once is displayed once', async () => {
  const { gateway, realtime, notifications } = await createRegisteredGateway();

  await Promise.all([
    deliverUntilAcknowledged(realtime, createDelivery()),
    gateway.fetchPendingDeliveries(),
  ]);

  expect(notifications.display).toHaveBeenCalledTimes(1);
});

test('a delivery repeated after a restart is acknowledged but not displayed', async () => {
  const { realtime, storage } = await createRegisteredGateway();
  await deliverUntilAcknowledged(realtime, createDelivery());
  const restarted = createGateway(storage);

  await restarted.gateway.resume();
  await deliverUntilAcknowledged(restarted.realtime, createDelivery());

  expect(restarted.notifications.display).not.toHaveBeenCalled();
});

test('a delivery that arrives after its alert has ended is not displayed', async () => {
  const { realtime, notifications } = await createRegisteredGateway();

  await deliverUntilAcknowledged(
    realtime,
    createDelivery({ expiresAt: getTimestampInMinutes(-1) }),
  );

  expect(notifications.display).not.toHaveBeenCalled();
});

test('a delivery that cannot be displayed is not acknowledged', async () => {
  const { gateway, notifications } = await createRegisteredGateway();
  notifications.display.mockRejectedValueOnce(new Error('display failed'));

  await expect(gateway.fetchPendingDeliveries()).rejects.toThrow('display failed');

  expect(countRequests('POST /push/acknowledgements')).toBe(0);
});

test('a headless task displays and acknowledges deliveries from storage alone', async () => {
  const { storage } = await createRegisteredGateway();
  const { gateway, notifications } = createGateway(storage);

  await gateway.fetchPendingDeliveries();

  expect(notifications.display).toHaveBeenCalledTimes(1);
  expect(server.requests.at(-1).body).toEqual({ ids: [1] });
});

test('a registration that the socket reports as missing is sent again', async () => {
  const { realtime } = await createRegisteredGateway();

  realtime.emit({ type: 'error', code: 'registration_not_found' });

  await waitFor(() => expect(countRequests('PUT /push/registration')).toBe(2));
});

test('a registration that a background fetch finds missing is sent again', async () => {
  const { gateway, notifications } = await createRegisteredGateway();
  server.routes['GET /push/deliveries'] = () =>
    countRequests('PUT /push/registration') < 2
      ? createProblem(404, 'registration_not_found')
      : { items: [createDelivery()] };

  await gateway.fetchPendingDeliveries();

  expect(notifications.display).toHaveBeenCalledTimes(1);
});

test('unregistering without a connection stops notifications at once', async () => {
  const { gateway, notifications, backgroundDelivery } = await createRegisteredGateway();
  delete server.routes['DELETE /push/registration'];

  await expect(gateway.unregister()).rejects.toThrow();
  await gateway.fetchPendingDeliveries();

  expect(backgroundDelivery.stop).toHaveBeenCalled();
  expect(notifications.display).not.toHaveBeenCalled();
});

test('a failed deletion is repeated until the server confirms it', async () => {
  const { gateway } = await createRegisteredGateway();
  delete server.routes['DELETE /push/registration'];
  await gateway.unregister().catch(() => {});
  server.routes['DELETE /push/registration'] = createProblem(404, 'registration_not_found');

  await gateway.unregister();
  await gateway.unregister();

  expect(countRequests('DELETE /push/registration')).toBe(2);
});

test('a new token deletes the registration of the previous one', async () => {
  const { gateway } = await createRegisteredGateway();

  await gateway.register('new-device-token', [], 30, -90, OPTIONS);

  const deletion = server.requests.find(request => request.route === 'DELETE /push/registration');
  expect(deletion.headers['X-Device-Token']).toBe(TOKEN);
});

test.each(['{"tok', '{"token":1}'])(
  'the corrupt entry %s does not stop notifications',
  async entry => {
    const { gateway, notifications } = createGateway(
      createFakeStorage({ 'push/registration': entry, 'push/displayedDeliveries': entry }),
    );

    await gateway.register(TOKEN, ['flood'], 30, -90, OPTIONS);
    await gateway.fetchPendingDeliveries();

    expect(notifications.display).toHaveBeenCalledTimes(1);
  },
);

test('with full storage, a repeated delivery is displayed once', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { gateway, notifications } = createGateway(createFullStorage());

  await gateway.register(TOKEN, ['flood'], 30, -90, OPTIONS);
  await gateway.fetchPendingDeliveries();
  await gateway.fetchPendingDeliveries();

  expect(notifications.display).toHaveBeenCalledTimes(1);
});
