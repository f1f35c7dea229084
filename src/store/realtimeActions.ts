import { createAction } from '@reduxjs/toolkit';

/** Dispatched when a shelter may have changed on the server, and after a reconnect. */
export const sheltersChanged = createAction('realtime/sheltersChanged');

/** Dispatched when an alert may have changed on the server, and after a reconnect. */
export const alertsChanged = createAction('realtime/alertsChanged');
