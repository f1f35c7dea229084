import { AppState } from 'react-native';

import type { ClientMessage, ServerMessage } from '../../api/generated/api';
import type { NetworkStatusService } from '../networkStatus';
import type { RealtimeClient, RealtimeEvent } from '../realtimeClient';
import { createReconnectingSocket } from './reconnectingSocket';

/**
 * Keeps one socket open while there is a listener and the device is online. In the background it
 * stays open only for a device token, because change hints are of no use to a hidden app.
 */
export function createSocketRealtimeClient(
  apiBaseUrl: string,
  networkStatus: NetworkStatusService,
): RealtimeClient {
  const listeners = new Set<(event: RealtimeEvent) => void>();
  let deviceToken: string | null = null;
  let isOnline = true;
  let isInBackground = AppState.currentState === 'background';
  let isRunning = false;

  const socket = createReconnectingSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/ws`, {
    onOpen(isReconnect) {
      sendSubscription();
      emitEvent({ type: 'connected', isReconnect });
    },
    onMessage(text) {
      emitEvent(JSON.parse(text) as ServerMessage);
    },
  });

  function emitEvent(event: RealtimeEvent): void {
    listeners.forEach(listener => listener(event));
  }

  function sendMessage(message: ClientMessage): void {
    socket.sendText(JSON.stringify(message));
  }

  function sendSubscription(): void {
    if (deviceToken !== null) {
      sendMessage({ type: 'subscribe', deviceToken });
    }
  }

  function updateConnection(): void {
    const shouldRun = listeners.size > 0 && isOnline && (!isInBackground || deviceToken !== null);
    if (shouldRun && !isRunning) {
      socket.openConnection();
    } else if (!shouldRun) {
      socket.closeConnection();
    }
    isRunning = shouldRun;
  }

  networkStatus.subscribe(status => {
    isOnline = status;
    updateConnection();
  });

  AppState.addEventListener('change', state => {
    if (state === 'active' && isInBackground) {
      isInBackground = false;
      // iOS drops the connection of a suspended app without a close event.
      isRunning = false;
    } else if (state === 'background') {
      isInBackground = true;
    }
    updateConnection();
  });

  return {
    sendMessage,
    subscribe(listener) {
      listeners.add(listener);
      updateConnection();
      return () => {
        listeners.delete(listener);
        updateConnection();
      };
    },
    setDeviceToken(token) {
      deviceToken = token;
      sendSubscription();
      updateConnection();
    },
  };
}
