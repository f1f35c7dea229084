import fc from 'fast-check';
import { AppState } from 'react-native';

import { createFakeNetworkStatus } from '../../../tests/fakes/core';
import { CONNECT_TIMEOUT_MS, getReconnectDelayMs, IDLE_TIMEOUT_MS } from './reconnectingSocket';
import { createSocketRealtimeClient } from './socketRealtimeClient';

const FIRST_RECONNECT_LIMIT_MS = 1_000;

let sockets;

class FakeWebSocket {
  static OPEN = 1;
  readyState = 0;
  sentMessages = [];
  isClosed = false;

  constructor(public url: string) {
    sockets.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  accept() {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen();
  }

  receive(message) {
    this.onmessage({ data: JSON.stringify(message) });
  }
}

function startClient() {
  const networkStatus = createFakeNetworkStatus();
  const client = createSocketRealtimeClient('https://localhost', networkStatus);
  const setAppState = jest.mocked(AppState.addEventListener).mock.lastCall[1];
  const listener = jest.fn();
  client.subscribe(listener);
  return { client, listener, networkStatus, setAppState };
}

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = FakeWebSocket;
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('all listeners share one connection', () => {
  startClient().client.subscribe(jest.fn());

  expect(sockets.map(socket => socket.url)).toEqual(['wss://localhost/ws']);
});

test('hints arrive without a device token', () => {
  const { listener } = startClient();

  sockets[0].accept();
  sockets[0].receive({ type: 'sheltersChanged' });

  expect(listener).toHaveBeenLastCalledWith({ type: 'sheltersChanged' });
  expect(sockets[0].sentMessages).toEqual([]);
});

test('a reconnect repeats the subscription and is reported as such', () => {
  const { client, listener } = startClient();
  client.setDeviceToken('token');
  sockets[0].accept();

  sockets[0].onclose();
  jest.advanceTimersByTime(FIRST_RECONNECT_LIMIT_MS);
  sockets[1].accept();

  expect(sockets[1].sentMessages).toEqual([{ type: 'subscribe', deviceToken: 'token' }]);
  expect(listener).toHaveBeenLastCalledWith({ type: 'connected', isReconnect: true });
});

test('a connection without heartbeats is replaced', () => {
  startClient();
  sockets[0].accept();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS + FIRST_RECONNECT_LIMIT_MS);

  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('a heartbeat keeps the connection', () => {
  startClient();
  sockets[0].accept();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  sockets[0].receive({ type: 'heartbeat' });
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  expect(sockets[0].isClosed).toBe(false);
});

test('a handshake that never completes is retried', () => {
  startClient();

  jest.advanceTimersByTime(CONNECT_TIMEOUT_MS + FIRST_RECONNECT_LIMIT_MS);

  expect(sockets).toHaveLength(2);
});

test('no attempt is made while offline, and one is made as the network returns', () => {
  const { networkStatus } = startClient();

  networkStatus.setOnline(false);
  jest.advanceTimersByTime(10 * IDLE_TIMEOUT_MS);
  networkStatus.setOnline(true);

  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test.each([
  [null, true],
  ['token', false],
])('in the background with device token %s, closed is %s', (token, expectedIsClosed) => {
  const { client, setAppState } = startClient();
  client.setDeviceToken(token);

  setAppState('background');

  expect(sockets[0].isClosed).toBe(expectedIsClosed);
});

test('a resume replaces a connection that may have died during suspension', () => {
  const { client, setAppState } = startClient();
  client.setDeviceToken('token');

  setAppState('background');
  setAppState('active');

  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('the reconnect delay stays between 0.5 s and 30 s after any number of failures', () => {
  fc.assert(
    fc.property(fc.nat(5_000), failureCount => {
      const delayMs = getReconnectDelayMs(failureCount);
      return delayMs >= 500 && delayMs <= 30_000;
    }),
    { seed: 1 },
  );
});
