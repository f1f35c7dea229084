import { createAction } from '@reduxjs/toolkit';

import type { Delivery } from '../api/generated/api';

/** Dispatched when a shelter may have changed on the server, and after a reconnect. */
export const sheltersChanged = createAction('realtime/sheltersChanged');

/** Dispatched when an alert may have changed on the server, and after a reconnect. */
export const alertsChanged = createAction('realtime/alertsChanged');

/** Dispatched once for each push delivery that arrives while the app is mounted. */
export const deliveryReceived = createAction<Delivery>('realtime/deliveryReceived');
